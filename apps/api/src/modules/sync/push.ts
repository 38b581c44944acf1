import type { Knex } from 'knex';

import { runSql } from '../../db/sql';
import { notSignedIn } from '../../middlewares/refusals';
import type { Caller } from '../accounts/signer';
import { CALLERS_ACCOUNT, callerValues } from '../accounts/signIns';
import { admit, type StoredChange } from './admit';

/**
 * Also locks the account's row until the commit. So one account's pushes commit in the order of
 * their positions, and a pull can never see a position before an earlier one.
 */
const TAKE_POSITIONS = `
  update accounts set last_position = last_position + ? where ${CALLERS_ACCOUNT}
  returning last_position`;

export const upsertOf = (count: number): string => `
  insert into records (account_id, name, version, position, body)
  values ${Array(count).fill('(?, ?, ?, ?, ?)').join()}
  on conflict (account_id, name) do update
    set version = excluded.version, position = excluded.position, body = excluded.body
    where excluded.version > records.version`;

/** One statement may not touch a row twice, so only a record's greatest version goes in. */
function greatestOfEach(changes: StoredChange[]): Map<string, StoredChange> {
  const greatest = new Map<string, StoredChange>();
  for (const change of changes) {
    const rival = greatest.get(change.name);
    if (!rival || change.version > rival.version) greatest.set(change.name, change);
  }
  return greatest;
}

/** Stores the changes that win, and gives what each of their records now holds. */
function store(
  db: Knex,
  caller: Caller,
  changes: StoredChange[],
): Promise<Map<string, StoredChange>> {
  const winners = greatestOfEach(changes);
  return db.transaction(async (trx) => {
    const { rows } = await runSql<{ last_position: unknown }>(trx, TAKE_POSITIONS, [
      winners.size,
      ...callerValues(caller),
    ]);
    if (!rows[0]) throw notSignedIn();
    if (!winners.size) return winners;

    let position = Number(rows[0].last_position) - winners.size;
    const values = [];
    for (const { name, version, body } of winners.values()) {
      values.push(caller.accountId, name, version, ++position, body);
    }
    const { count } = await runSql(trx, upsertOf(winners.size), values);
    if (count === winners.size) return winners;

    const held: StoredChange[] = await trx('records')
      .where({ account_id: caller.accountId })
      .whereIn('name', [...winners.keys()])
      .select('name', 'version', 'body');
    return greatestOfEach(held);
  });
}

const echo = (field: unknown): string =>
  JSON.stringify(typeof field === 'string' ? field.slice(0, 100) : '');

/** Applies a push, and gives its `results` as JSON, in the order of the changes. */
export async function applyPush(db: Knex, caller: Caller, changes: unknown[]): Promise<string> {
  const now = Date.now();
  const admitted = changes.map((raw) => admit(raw, now));
  const held = await store(
    db,
    caller,
    admitted.filter((change) => typeof change !== 'string'),
  );

  function outcome(change: StoredChange | string): string {
    if (typeof change === 'string') return `"rejected","reason":${JSON.stringify(change)}`;
    const current = held.get(change.name)?.body;
    // A retry finds its own change there, and is told what the lost reply said.
    return current === change.body ? '"applied"' : `"stale","current":${current}`;
  }

  const results = admitted.map((change, index) => {
    const { type, id } = (changes[index] ?? {}) as Record<string, unknown>;
    return `{"type":${echo(type)},"id":${echo(id)},"status":${outcome(change)}}`;
  });
  return `[${results.join()}]`;
}
