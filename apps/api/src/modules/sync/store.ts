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
  update accounts set last_position = last_position + ?, pushes = pushes + 1
  where ${CALLERS_ACCOUNT} and stored_bytes <= ?
  returning id, last_position`;

const COLUMNS = 6;

/** As a deletion's `first_month`, it sorts after every real one, and so changes nothing. */
const NO_MONTH = 'none';

const upsertOf = (rows: number): string => `
  insert into records (account_id, name, version, position, body, month, first_month)
  select id, column1, column2, last_position + column3, column4, column5, column6
  from previous, (values ${Array(rows).fill('(?, ?, cast(? as integer), ?, ?, ?)').join()}) as pushed
  where column1 is not null
  on conflict (account_id, name) do update
    set version = excluded.version, position = excluded.position, body = excluded.body,
      month = case excluded.first_month when '${NO_MONTH}' then records.month else excluded.month end,
      first_month = case when excluded.first_month < records.first_month
        then excluded.first_month else records.first_month end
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

/** Stores nothing if the account already holds more than `mostBytes`. */
function upsert(
  db: Knex,
  caller: Caller,
  changes: StoredChange[],
  mostBytes: number,
): Promise<number> {
  const taken = changes.reduce((sum, { span }) => sum + span, 0);
  const rows = paddedSize(changes.length);
  const values: SqlValue[] = [];
  let offset = -taken;
  for (const { name, version, span, body, month, isDeletion } of changes) {
    values.push(name, version, (offset += span), body, month, isDeletion ? NO_MONTH : month);
  }
  while (values.length < rows * COLUMNS) values.push(null);
  return pushOf(rows)(db, [taken, ...callerValues(caller), mostBytes], values);
}

export interface StoredVersion {
  version: string;
  bytes: number;
}

/** With the left join a valid sign-in always gets a row, so no rows means that it has ended. */
async function storedVersions(
  db: Knex,
  caller: Caller,
  names: string[],
): Promise<{ usedBytes: number; versions: Map<string, StoredVersion> }> {
  const rows: (StoredVersion & { name: string; stored_bytes: unknown })[] = await db('accounts')
    .leftJoin('records', (join) => join.on('account_id', 'accounts.id').onIn('name', names))
    .whereRaw(CALLERS_ACCOUNT, callerValues(caller))
    .select('stored_bytes', 'name', 'version', db.raw('octet_length(body) as bytes'));
  if (!rows[0]) throw await expiredTokenError(db, caller);
  const versions = new Map(rows.map((row) => [row.name, row]));
  return { usedBytes: Number(rows[0].stored_bytes), versions };
}

export async function storedBodies(
  db: Knex,
  { accountId }: Caller,
  names: string[],
): Promise<Map<string, string>> {
  const rows: { name: string; body: string }[] = await db('records')
    .where({ account_id: accountId })
    .whereIn('name', names)
    .select('name', 'body');
  return new Map(rows.map(({ name, body }) => [name, body]));
}

/** The winning changes that a nearly full account has room for. A deletion always fits. */
function withinRoom(
  changes: StoredChange[],
  versions: Map<string, StoredVersion>,
  room: number,
): { fitting: StoredChange[]; growth: number } {
  let growth = 0;
  const fitting = changes.filter(({ name, version, bytes, span, isDeletion }) => {
    const old = versions.get(name);
    if (old && old.version >= version) return false;
    const added = isDeletion && old && span === 1 ? 0 : Math.max(0, bytes - (old?.bytes ?? 0));
    if (added > 0 && growth + added > room) return false;
    growth += added;
    return true;
  });
  return { fitting, growth };
}

/** Stores the changes that win and fit. Unless that is all of them, it says what each record holds. */
export async function storeChanges(
  db: Knex,
  caller: Caller,
  changes: StoredChange[],
  quotaBytes: number,
): Promise<'all' | Map<string, StoredVersion>> {
  const winners = [...newestOfEach(changes).values()];
  const bytes = winners.reduce((sum, change) => sum + change.bytes, 0);
  const count = winners.length && (await upsert(db, caller, winners, quotaBytes - bytes));
  if (count > 0 && count === changes.length) return 'all';

  const names = winners.map(({ name }) => name);
  const { usedBytes, versions } = await storedVersions(db, caller, names);
  const { fitting, growth } = withinRoom(winners, versions, quotaBytes - usedBytes);
  if (fitting.length === 0) return versions;
  await upsert(db, caller, fitting, growth > 0 ? quotaBytes - growth : Number.MAX_SAFE_INTEGER);
  return (await storedVersions(db, caller, names)).versions;
}
