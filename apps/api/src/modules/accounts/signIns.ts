import type { Knex } from 'knex';

import { ACCOUNT_GONE } from '@rlt/records';

import { isPostgres, runSql } from '../../db/sql';
import { notSignedIn, type HttpError } from '../../middlewares/errors';
import type { Caller, RefreshClaims } from './signer';
import { nextSignInId, wasIssuedHere } from './signInIds';

/** A phone that has not been opened for this long must sign in again. */
export const IDLE_EXPIRY_MS = 180 * 86_400_000;

/** Without a ceiling, signing in over and over would fill the disk. */
export const MAX_SIGN_INS = 100;

const END_LONGEST_UNUSED = `
  delete from sign_ins where account_id = ? and id not in
    (select id from sign_ins where account_id = ? order by expires_at desc limit ${MAX_SIGN_INS})`;

/** Picks the caller's row in `accounts`, and none once the sign-in has ended. */
export const CALLERS_ACCOUNT =
  'accounts.id = (select account_id from sign_ins where sign_ins.id = ? and account_id = ?)';

export const callerValues = (caller: Caller): string[] => [caller.signInId, caller.accountId];

export const accountExists = async (db: Knex, id: string): Promise<boolean> =>
  (await db('accounts').where({ id, erasing: 0 }).first('id')) !== undefined;

/** False for an account that this database never knew, whose phones may hold its only copy. */
const wasDeleted = async (db: Knex, { accountId, signInId }: Caller): Promise<boolean> =>
  !(await accountExists(db, accountId)) && wasIssuedHere(db, signInId);

/** The 401 for a token that we signed, and that is no longer good. */
export async function expiredTokenError(db: Knex, caller: Caller): Promise<HttpError> {
  if (!(await wasDeleted(db, caller))) return notSignedIn();
  return notSignedIn(ACCOUNT_GONE, 'The account has been deleted.');
}

/** Returns nothing if the account has just been deleted, or its password changed. */
export async function beginSignIn(
  db: Knex,
  { id: accountId, password_hash }: { id: string; password_hash: string },
): Promise<RefreshClaims | undefined> {
  const signInId = await nextSignInId(db);
  const { count } = await runSql(
    db,
    `insert into sign_ins (id, account_id, generation, expires_at)
     select ?, id, 0, ? from accounts where id = ? and password_hash = ?
     ${isPostgres(db) ? 'for share' : ''}`,
    [signInId, Date.now() + IDLE_EXPIRY_MS, accountId, password_hash],
  );
  if (!count) return undefined;
  await runSql(db, END_LONGEST_UNUSED, [accountId, accountId]);
  return { accountId, signInId, generation: 0 };
}

export async function endSignIn(db: Knex, { signInId }: Caller): Promise<void> {
  await db('sign_ins').where({ id: signInId }).delete();
}

/**
 * The row holds the newest generation that has been used. That one stays good, so a lost reply
 * signs no one out. An older one means that someone else has the token too, and ends the sign-in.
 */
export async function rotateSignIn(db: Knex, claims: RefreshClaims): Promise<RefreshClaims> {
  const now = Date.now();
  const { count } = await runSql(
    db,
    `update sign_ins set generation = ?, expires_at = ?
     where id = ? and account_id = ? and generation <= ? and expires_at > ?`,
    [claims.generation, now + IDLE_EXPIRY_MS, ...callerValues(claims), claims.generation, now],
  );
  if (count) return { ...claims, generation: claims.generation + 1 };
  await endSignIn(db, claims);
  throw await expiredTokenError(db, claims);
}
