import type { Change } from '@rlt/records';

import type { Network } from './testPhone';

/** Adds to every pull what only a newer app and server could have stored. */
export const alsoPulling =
  (network: Network, changes: Change[]): Network =>
  async (url, init) => {
    const reply = await network(url, init);
    if (!url.includes('/sync/pull')) return reply;
    const page = JSON.parse(await reply.text());
    // The phone skips a page that leaves its cursor where it was.
    const cursor = page.cursor === new URL(url).searchParams.get('since') ? '' : page.cursor;
    const text = JSON.stringify({ ...page, cursor, changes: [...page.changes, ...changes] });
    return { status: reply.status, text: async () => text };
  };
