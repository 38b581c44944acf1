import { randomUUID } from 'node:crypto';

import { PUSH_LIMITS, type Change, type Credentials, type PullReply } from '@rlt/records';

import { startStandIn, type StandIn } from '../../../../api/src/testing/standIn';
import { TestPhone, type Network } from './testPhone';

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct horse battery',
});

/** Reaches the real server in this process, with no socket. */
export const networkTo =
  ({ app }: Pick<StandIn, 'app'>): Network =>
  async (url, { method, headers, body }) => {
    const { pathname, search } = new URL(url);
    const reply = await app.inject({
      method: method as 'GET',
      url: pathname + search,
      headers: headers as Record<string, string>,
      payload: body as string | undefined,
    });
    return { status: reply.statusCode, text: async () => reply.body };
  };

/** Speaks to the server directly, as another client would. */
export function directClient({ app }: Pick<StandIn, 'app'>, phone: TestPhone) {
  const headers = () => ({ authorization: `Bearer ${JSON.parse(phone.keychain!).accessToken}` });
  return {
    async push(all: Change[]): Promise<void> {
      for (let at = 0; at < all.length; at += PUSH_LIMITS.changes) {
        const payload = { changes: all.slice(at, at + PUSH_LIMITS.changes) };
        const url = '/sync/push';
        const { body } = await app.inject({ method: 'POST', url, headers: headers(), payload });
        if (!body.includes('"applied"') || body.includes('"rejected"')) throw new Error(body);
      }
    },
    async records(): Promise<Change[]> {
      const changes: Change[] = [];
      for (let page = { cursor: '', more: true } as PullReply; page.more; ) {
        const url = `/sync/pull?since=${page.cursor}`;
        page = (await app.inject({ url, headers: headers() })).json();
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
    standIn = await startStandIn({ listen: false });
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
