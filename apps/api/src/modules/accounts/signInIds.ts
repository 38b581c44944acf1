// A missing account was either deleted, or made after the backup that this database came from. The
// phones must wipe the first and keep the second, yet nothing of a deleted account may be stored.
// So a sign-in's id is `series.number`, and the database keeps each series' highest number.
import { randomBytes } from 'node:crypto';

import type { Knex } from 'knex';

import { runSql } from '../../db/sql';

const ID_FORMAT = /^([0-9a-f]{24})\.([1-9]\d{0,8})$/;

const TAKE_NUMBER =
  'update sign_in_series set issued = issued + 1 where id = ? and issued >= ? returning issued';

/**
 * A series is a random id. A new one begins at each server start, and whenever the database is
 * behind what this server has issued, so no id is issued twice after a restore.
 */
const seriesOf = new WeakMap<Knex, { id: string; issued: number }>();

export async function nextSignInId(db: Knex): Promise<string> {
  const known = seriesOf.get(db);
  const taken = known && (await runSql<typeof known>(db, TAKE_NUMBER, [known.id, known.issued]));
  const issued = taken?.rows[0]?.issued;
  const series = issued
    ? { id: known!.id, issued }
    : { id: randomBytes(12).toString('hex'), issued: 1 };
  if (!issued) await db('sign_in_series').insert(series);
  seriesOf.set(db, series);
  return `${series.id}.${series.issued}`;
}

/** True if this database issued the id. Its account, if missing, was then deleted, not lost. */
export async function wasIssuedHere(db: Knex, signInId: string): Promise<boolean> {
  const [, id, number] = ID_FORMAT.exec(signInId) ?? [];
  if (!id) return false;
  return !!(await db('sign_in_series').where({ id }).where('issued', '>=', Number(number)).first());
}
