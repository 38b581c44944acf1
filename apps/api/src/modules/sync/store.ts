import type { Knex } from 'knex';

import { chainWrites, type SqlValue } from '../../db/sql';
import { memoize } from '../../support/memoize';
import type { Caller } from '../accounts/signer';
import { CALLERS_ACCOUNT, callerValues, expiredTokenError } from '../accounts/signIns';
import type { StoredChange } from './validateChange';

/**
 * Also locks the account's row until the commit. So one account's pushes commit in the order of
 * their positions, and a pull can never see a position before an earlier one.
 */
const TAKE_POSITIONS = `
  update accounts set last_position = last_position + ? where ${CALLERS_ACCOUNT}
  returning id, last_position`;

const COLUMNS = 4;

const upsertOf = (rows: number): string => `
  insert into records (account_id, name, version, position, body)
  select id, column1, column2, last_position + column3, column4
  from previous, (values ${Array(rows).fill('(?, ?, cast(? as integer), ?)').join()}) as pushed
  where column1 is not null
  on conflict (account_id, name) do update
    set version = excluded.version, position = excluded.position, body = excluded.body
    where excluded.version > records.version`;

const pushOf = memoize((rows: number) => chainWrites(TAKE_POSITIONS, upsertOf(rows)));

/** A push is padded with empty rows to a power of two, so a dozen prepared statements serve all. */
const paddedSize = (rows: number): number => 2 ** Math.ceil(Math.log2(rows));

/** One statement may not touch a row twice, so only a record's greatest version goes in. */
function newestOfEach(changes: StoredChange[]): Map<string, StoredChange> {
  const greatest = new Map<string, StoredChange>();
  for (const change of changes) {
    const rival = greatest.get(change.name);
    if (!rival || change.version > rival.version) greatest.set(change.name, change);
  }
  return greatest;
}

function upsert(db: Knex, caller: Caller, changes: StoredChange[]): Promise<number> {
  const taken = changes.reduce((sum, { span }) => sum + span, 0);
  const rows = paddedSize(changes.length);
  const values: SqlValue[] = [];
  let offset = -taken;
  for (const { name, version, span, body } of changes) {
    values.push(name, version, (offset += span), body);
  }
  while (values.length < rows * COLUMNS) values.push(null);
  return pushOf(rows)(db, [taken, ...callerValues(caller)], values);
}

/** With the left join a valid sign-in always gets a row, so no rows means that it has ended. */
async function storedBodies(
  db: Knex,
  caller: Caller,
  names: string[],
): Promise<Map<string, string>> {
  const rows: { name: string; body: string }[] = await db('accounts')
    .leftJoin('records', (join) => join.on('account_id', 'accounts.id').onIn('name', names))
    .whereRaw(CALLERS_ACCOUNT, callerValues(caller))
    .select('name', 'body');
  if (!rows.length) throw await expiredTokenError(db, caller);
  return new Map(rows.map(({ name, body }) => [name, body]));
}

/** Stores the changes that win, and returns the stored body of each record. */
export async function storeChanges(
  db: Knex,
  caller: Caller,
  changes: StoredChange[],
): Promise<Map<string, string>> {
  const winners = [...newestOfEach(changes).values()];
  if (winners.length && (await upsert(db, caller, winners)) === winners.length) {
    return new Map(winners.map(({ name, body }) => [name, body]));
  }
  return storedBodies(
    db,
    caller,
    winners.map(({ name }) => name),
  );
}
