// A missing account was either deleted, or made after the backup that this database came from. The
// phones must wipe the first and keep the second, yet nothing of a deleted account may be stored.
// So sign-ins are numbered, and the database keeps only how far the numbering has come.
import { randomBytes } from 'node:crypto';

import type { Knex } from 'knex';

import { runSql } from '../../db/sql';

const ID_FORMAT = /^([0-9a-f]{24})\.([1-9]\d{0,8})$/;

const TAKE_NUMBER = `
  insert into sign_in_series (id, issued) values (?, 1)
  on conflict (id) do update set issued = sign_in_series.issued + 1
  returning issued`;

/** Each start begins a new series, so that numbers which a restore lost are never used again. */
const seriesOf = new WeakMap<Knex, string>();

export async function nextSignInId(db: Knex): Promise<string> {
  const series = seriesOf.get(db) ?? randomBytes(12).toString('hex');
  seriesOf.set(db, series);
  const { rows } = await runSql<{ issued: number }>(db, TAKE_NUMBER, [series]);
  return `${series}.${rows[0]!.issued}`;
}

/** If so, the sign-in's account has been in this database too. */
export async function wasIssuedHere(db: Knex, signInId: string): Promise<boolean> {
  const [, id, number] = ID_FORMAT.exec(signInId) ?? [];
  if (!id) return false;
  return !!(await db('sign_in_series').where({ id }).where('issued', '>=', Number(number)).first());
}
