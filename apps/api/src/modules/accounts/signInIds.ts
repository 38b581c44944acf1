// A missing account was either deleted, or made after the backup that this database came from. The
// phones must wipe the first and keep the second, yet nothing of a deleted account may be stored.
// So a sign-in's id is `series.number`, and the database keeps each series' highest number.
import { randomBytes } from 'node:crypto';

import type { Knex } from 'knex';

import { runSql } from '../../db/sql';

const ID_FORMAT = /^([0-9a-f]{24})\.([1-9]\d{0,8})$/;

const TAKE_NUMBER = `
  insert into sign_in_series (id, issued) values (?, 1)
  on conflict (id) do update set issued = sign_in_series.issued + 1
  returning issued`;

/** A series is a random id, new at each server start, so no id is issued twice after a restore. */
const seriesOf = new WeakMap<Knex, string>();

export async function nextSignInId(db: Knex): Promise<string> {
  const series = seriesOf.get(db) ?? randomBytes(12).toString('hex');
  seriesOf.set(db, series);
  const { rows } = await runSql<{ issued: number }>(db, TAKE_NUMBER, [series]);
  return `${series}.${rows[0]!.issued}`;
}

/** True if this database issued the id. Its account, if missing, was then deleted, not lost. */
export async function wasIssuedHere(db: Knex, signInId: string): Promise<boolean> {
  const [, id, number] = ID_FORMAT.exec(signInId) ?? [];
  if (!id) return false;
  return !!(await db('sign_in_series').where({ id }).where('issued', '>=', Number(number)).first());
}
