import { randomUUID } from 'node:crypto';

import {
  pullReply,
  PUSH_LIMITS,
  type Change,
  type Credentials,
  type PullReply,
} from '@rlt/records';

import type { StandIn } from '../../../../api/src/testing/standIn';
import type { Network, TestPhone } from './testPhone';

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct horse battery',
});

/** Reaches the stand-in, whatever address the phone was built with. */
export const networkTo =
  (standIn: StandIn): Network =>
  async (url, init) => {
    const { pathname, search } = new URL(url);
    const reply = await fetch(standIn.url + pathname + search, { ...init, signal: null });
    const text = await reply.text();
    return { status: reply.status, text: async () => text };
  };

/** Speaks to the server directly with a phone's token, as another client would. */
export function directClient({ url }: StandIn, phone: TestPhone) {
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
      for (let page = { cursor: '', more: true } as PullReply; page.more;) {
        const reply = await fetch(`${url}/sync/pull?since=${page.cursor}`, { headers: headers() });
        page = pullReply.parse(await reply.json());
        changes.push(...page.changes);
      }
      return changes;
    },
  };
}
