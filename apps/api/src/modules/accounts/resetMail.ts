import { createTransport } from 'nodemailer';

import type { Settings } from '../../config/settings';
import { RESET_CODE_MINUTES } from './resetCodes';

export type SendResetCode = (email: string, code: string) => Promise<unknown>;

/** Most mail servers take mail only from the address that signed in to them. */
function defaultSender({ username, hostname }: URL): string {
  const user = decodeURIComponent(username);
  return user.includes('@') ? user : `no-reply@${hostname}`;
}

/** Undefined when the operator has named no mail server. */
export function resetMailer({ SMTP_URL, MAIL_FROM }: Settings): SendResetCode | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport(SMTP_URL);
  const from = MAIL_FROM ?? defaultSender(new URL(SMTP_URL));
  return (email, code) =>
    transport.sendMail({
      from,
      to: { name: '', address: email },
      subject: 'Your Running Lifting Training reset code',
      text:
        `Enter this code in the app to set a new password:\n\n${code}\n\n` +
        `It works once, within ${RESET_CODE_MINUTES} minutes.\n` +
        'If you did not ask for it, ignore this message. Your password stays as it is.\n',
    });
}
