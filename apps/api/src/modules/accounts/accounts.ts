import { randomUUID } from 'node:crypto';

import type { Knex } from 'knex';

import { type Credentials, signUpBody } from '@rlt/records';

import { runSql } from '../../db/sql';
import { digestPassword, passwordMatches } from './passwords';
import type { Caller } from './signer';
import { CALLERS_ACCOUNT, callerValues, expiredTokenError } from './signIns';

export interface Account {
  id: string;
  email: string;
  password_hash: string;
  reset_code_hash: string | null;
}

const UNIQUE_VIOLATIONS = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

/** Returns nothing if the email is taken. */
export async function addAccount(
  db: Knex,
  { email, password }: Credentials,
): Promise<Account | undefined> {
  const { rows } = await runSql<Account>(
    db,
    `insert into accounts (id, email, password_hash) values (?, ?, ?)
     on conflict (email) do nothing returning id, email, password_hash, reset_code_hash`,
    [randomUUID(), email, await digestPassword(password)],
  );
  return rows[0];
}

export async function accountByEmail(db: Knex, email: string): Promise<Account | undefined> {
  // What could not have signed up is not looked up: PostgreSQL fails on a NUL character.
  const couldExist = signUpBody.shape.email.safeParse(email).success;
  return couldExist ? db('accounts').where({ email }).first() : undefined;
}

export async function findAccountByCredentials(
  db: Knex,
  { email, password }: Credentials,
): Promise<Account | undefined> {
  const account = await accountByEmail(db, email);
  return (await passwordMatches(password, account?.password_hash)) ? account : undefined;
}

export async function callersAccount(db: Knex, caller: Caller): Promise<Account> {
  const account = await db('accounts').whereRaw(CALLERS_ACCOUNT, callerValues(caller)).first();
  if (!account) throw await expiredTokenError(db, caller);
  return account;
}

/** Only while the password is still the one that was checked. A reset code lapses with the change. */
async function updateChecked(
  db: Knex,
  caller: Caller,
  { id, password_hash }: Account,
  change: Partial<Account>,
): Promise<void> {
  const changed = await db('accounts')
    .where({ id, password_hash })
    .update({ ...change, reset_code_hash: null });
  if (!changed) throw await expiredTokenError(db, caller);
}

/** Ends every sign-in but the caller's. */
export async function changePassword(
  db: Knex,
  caller: Caller,
  account: Account,
  password: string,
): Promise<void> {
  const password_hash = await digestPassword(password);
  await db.transaction(async (trx) => {
    await updateChecked(trx, caller, account, { password_hash });
    await trx('sign_ins')
      .where({ account_id: account.id })
      .whereNot({ id: caller.signInId })
      .delete();
  });
}

/** False if another account has the email. */
export async function changeEmail(
  db: Knex,
  caller: Caller,
  account: Account,
  email: string,
): Promise<boolean> {
  try {
    await updateChecked(db, caller, account, { email });
    return true;
  } catch (error) {
    if (UNIQUE_VIOLATIONS.includes((error as NodeJS.ErrnoException).code ?? '')) return false;
    throw error;
  }
}
