import type { Knex } from 'knex';

import type { Caller } from '../accounts/signer';
import { validateChange, type StoredChange } from './validateChange';
import { storeChanges } from './store';

const echo = (field: unknown): string =>
  JSON.stringify(typeof field === 'string' ? field.slice(0, 100) : '');

/** Applies a push, and gives the answer as JSON, with results in the order of the changes. */
export async function applyPush(db: Knex, caller: Caller, changes: unknown[]): Promise<string> {
  const now = Date.now();
  const validated = changes.map((raw) => validateChange(raw, now));
  const held = await storeChanges(
    db,
    caller,
    validated.filter((change) => typeof change !== 'string'),
  );

  function outcome(change: StoredChange | string): string {
    if (typeof change === 'string') return `"rejected","reason":${JSON.stringify(change)}`;
    const current = held.get(change.name);
    // A retry finds its own change there, and is told what the lost reply said.
    return current === change.body ? '"applied"' : `"stale","current":${current}`;
  }

  const results = validated.map((change, index) => {
    const { type, id } = (changes[index] ?? {}) as Record<string, unknown>;
    return `{"type":${echo(type)},"id":${echo(id)},"status":${outcome(change)}}`;
  });
  return `{"results":[${results.join()}],"serverTime":"${new Date().toISOString()}"}`;
}
