import { randomUUID } from 'node:crypto';

import type { Knex } from 'knex';

import { runSql } from '../../db/sql';
import type { Caller, Grant } from './signer';

/** A phone that has not been opened for this long must sign in again. */
export const IDLE_LIFE_MS = 180 * 86_400_000;

/** Picks the caller's row in `accounts`, and none once the sign-in has ended. */
export const CALLERS_ACCOUNT =
  'accounts.id = (select account_id from sign_ins where sign_ins.id = ? and account_id = ?)';

export const callerValues = (caller: Caller): string[] => [caller.signInId, caller.accountId];

/** Gives nothing if the account has just been deleted. */
export async function beginSignIn(db: Knex, accountId: string): Promise<Grant | undefined> {
  const signInId = randomUUID();
  try {
    await db('sign_ins').insert({
      id: signInId,
      account_id: accountId,
      generation: 0,
      expires_at: Date.now() + IDLE_LIFE_MS,
    });
  } catch (error) {
    if (await db('accounts').where({ id: accountId }).first('id')) throw error;
    return undefined;
  }
  return { accountId, signInId, generation: 0 };
}

export async function endSignIn(db: Knex, { signInId }: Caller): Promise<void> {
  await db('sign_ins').where({ id: signInId }).delete();
}

/**
 * The row holds the newest generation that has been used. That one stays good, so a lost reply
 * signs no one out. An older one means that two parties hold the chain, and ends the sign-in.
 */
export async function rotateSignIn(db: Knex, grant: Grant): Promise<Grant | undefined> {
  const now = Date.now();
  const { count } = await runSql(
    db,
    `update sign_ins set generation = ?, expires_at = ?
     where id = ? and account_id = ? and generation <= ? and expires_at > ?`,
    [grant.generation, now + IDLE_LIFE_MS, ...callerValues(grant), grant.generation, now],
  );
  if (count) return { ...grant, generation: grant.generation + 1 };
  await endSignIn(db, grant);
  return undefined;
}
