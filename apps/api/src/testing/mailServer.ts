import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface MailServer {
  url: string;
  messages: { to: string[]; text: string }[];
  /** The code in the latest message to this address. */
  codeFor(email: string): string | undefined;
  close(): Promise<void>;
}

/** A real SMTP server on the loopback address, which keeps what it is sent. */
export async function startMailServer(): Promise<MailServer> {
  const messages: MailServer['messages'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ to, text: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    codeFor: (email) =>
      /^\w{5}-\w{5}/m.exec(messages.findLast(({ to }) => to.includes(email))?.text ?? '')?.[0],
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
