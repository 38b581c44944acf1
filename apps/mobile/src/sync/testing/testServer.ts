import { randomUUID } from 'node:crypto';

import { pullReply, PUSH_LIMITS, type Change, type Credentials, type PullReply } from '@rlt/records';

import { startStandIn, type StandIn } from '../../../../api/src/testing/standIn';
import { TestPhone, type Network } from './testPhone';

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct horse battery',
});

/** Reaches the stand-in, whatever address the phone was built with. */
const networkTo =
  (standIn: StandIn): Network =>
  async (url, init) => {
    const { pathname, search } = new URL(url);
    const reply = await fetch(standIn.url + pathname + search, { ...init, signal: null });
    const text = await reply.text();
    return { status: reply.status, text: async () => text };
  };

/** Speaks to the server directly with a phone's token, as another client would. */
function directClient({ url }: StandIn, phone: TestPhone) {
  const headers = () => ({
    authorization: `Bearer ${JSON.parse(phone.keychain!).accessToken}`,
    'content-type': 'application/json',
  });
  return {
    async push(all: Change[]): Promise<void> {
      for (let at = 0; at < all.length; at += PUSH_LIMITS.changes) {
        const body = JSON.stringify({ changes: all.slice(at, at + PUSH_LIMITS.changes) });
        const reply = await fetch(`${url}/sync/push`, { method: 'POST', headers: headers(), body });
        const text = await reply.text();
        if (!reply.ok || text.includes('"rejected"')) throw new Error(text);
      }
    },
    async records(): Promise<Change[]> {
      const changes: Change[] = [];
      for (let page = { cursor: '', more: true } as PullReply; page.more; ) {
        const reply = await fetch(`${url}/sync/pull?since=${page.cursor}`, { headers: headers() });
        page = pullReply.parse(await reply.json());
        changes.push(...page.changes);
      }
      return changes;
    },
  };
}

/** One server for a test file, and new phones and accounts on it. */
export function withServer() {
  let standIn: StandIn;
  beforeAll(async () => {
    standIn = await startStandIn();
  });
  afterEach(() => {
    standIn.faults.failWith = null;
  });
  afterAll(() => standIn.close());

  const online: Network = (url, init) => networkTo(standIn)(url, init);
  return {
    online,
    faults: () => standIn.faults,
    direct: (phone: TestPhone) => directClient(standIn, phone),
    async signUp() {
      const credentials = newCredentials();
      const phone = await new TestPhone(online).enter('signup', credentials);
      const signIn = () => new TestPhone(online).enter('signin', credentials);
      return { credentials, phone, signIn };
    },
  };
}
