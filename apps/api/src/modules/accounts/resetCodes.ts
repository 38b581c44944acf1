import { randomInt } from 'node:crypto';

import type { Knex } from 'knex';

import type { PasswordReset } from '@rlt/records';

import { accountByEmail, type Account } from './accounts';
import { digestPassword, passwordMatches } from './passwords';

export const RESET_CODE_MINUTES = 60;

/** No letter or digit that can be read as another. Ten of them are 49 bits. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 5;

const randomGroup = (): string =>
  Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const normalizeCode = (code: string): string => code.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** Replaces any earlier code. Returns nothing if no account has the email. */
export async function issueResetCode(db: Knex, email: string): Promise<string | undefined> {
  const code = `${randomGroup()}-${randomGroup()}`;
  const reset_code_hash = await digestPassword(normalizeCode(code));
  const account = await accountByEmail(db, email);
  if (!account) return undefined;
  const reset_expires_at = Date.now() + RESET_CODE_MINUTES * 60_000;
  await db('accounts').where({ id: account.id }).update({ reset_code_hash, reset_expires_at });
  return code;
}

/** Sets the password and ends every sign-in. Returns nothing for a wrong, used or expired code. */
export async function useResetCode(
  db: Knex,
  { email, code, password }: PasswordReset,
): Promise<Account | undefined> {
  const account = await accountByEmail(db, email);
  const hash = account?.reset_code_hash ?? undefined;
  if (!(await passwordMatches(normalizeCode(code), hash)) || !account) return undefined;
  const change = { password_hash: await digestPassword(password), reset_code_hash: null };
  return db.transaction(async (trx) => {
    const changed = await trx('accounts')
      .where({ id: account.id, reset_code_hash: hash })
      .where('reset_expires_at', '>', Date.now())
      .update(change);
    if (!changed) return undefined;
    await trx('sign_ins').where({ account_id: account.id }).delete();
    return { ...account, ...change };
  });
}
