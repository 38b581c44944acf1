import { randomUUID } from 'node:crypto';

import type { Knex } from 'knex';

import { type Credentials, signUpBody } from '@rlt/records';

import { isPostgres, runSql } from '../../db/sql';
import { digestPassword, passwordMatches } from './passwords';
import type { Caller, Signer } from './signer';
import { CALLERS_ACCOUNT, callerValues } from './signIns';

/** Returns the new account's id, or nothing if the email is taken. */
export async function addAccount(
  db: Knex,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const id = randomUUID();
  const { count } = await runSql(
    db,
    'insert into accounts (id, email, password_hash) values (?, ?, ?) on conflict (email) do nothing',
    [id, email, await digestPassword(password)],
  );
  return count ? id : undefined;
}

export async function findAccountByCredentials(
  db: Knex,
  { email, password }: Credentials,
): Promise<string | undefined> {
  // What could not have signed up is not looked up: PostgreSQL fails on a NUL character.
  const couldExist = signUpBody.shape.email.safeParse(email).success;
  const account = couldExist
    ? await db('accounts').where({ email }).first('id', 'password_hash')
    : undefined;
  return (await passwordMatches(password, account?.password_hash)) ? account.id : undefined;
}

/** Removes the account; its records and sign-ins cascade. False if the caller is not signed in. */
export async function eraseAccount(db: Knex, signer: Signer, caller: Caller): Promise<boolean> {
  const erased = await db.transaction(async (trx) => {
    const { rows } = await runSql<{ email: string }>(
      trx,
      `delete from accounts where ${CALLERS_ACCOUNT} returning email`,
      callerValues(caller),
    );
    const [account] = rows;
    if (account)
      await trx('attempts')
        .where({ subject: signer.hmac(account.email) })
        .delete();
    return account !== undefined;
  });
  // SQLite has zeroed the rows, but its write-ahead log still holds earlier copies of them.
  if (erased && !isPostgres(db)) await db.raw('pragma wal_checkpoint(truncate)');
  return erased;
}
