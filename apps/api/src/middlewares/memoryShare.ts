import type { FastifyReply } from 'fastify';

import { createAllowance } from '../support/turns';

/** What one account's pushes and unread pages may hold at once. Its further requests wait. */
export const ACCOUNT_MEMORY_BYTES = 24 * 2 ** 20;

/** Resolves once the account has room for this many bytes, and holds them until the answer has gone. */
export type HoldMemory = (reply: FastifyReply, bytes: number) => Promise<void>;

export function createMemoryShare(): HoldMemory {
  const take = createAllowance(ACCOUNT_MEMORY_BYTES);
  return async ({ raw, request }, bytes) => {
    const giveBack = await take(request.caller.accountId, bytes);
    if (raw.closed) giveBack();
    else raw.once('close', giveBack);
  };
}
