import type { Knex } from 'knex';

import { OVER_QUOTA, PUSH_LIMITS } from '@rlt/records';

import { tooLarge } from '../../middlewares/errors';
import { letOthersRun } from '../../support/turns';
import type { Caller } from '../accounts/signer';
import { piecesOf } from './pushBody';
import { storeChanges, storedBodies, type StoredVersion } from './store';
import { validateChange, type StoredChange } from './validateChange';

/** Past this, a stale result goes without `current`, and the phone gets the winner by pulling. */
export const MAX_CURRENT_BYTES = 2 * 2 ** 20;

interface Pushed {
  /** The start of its result, which names it as it was sent. */
  head: string;
  /** Or the reason that it is rejected. */
  change: StoredChange | string;
}

const echo = (field: unknown): string =>
  JSON.stringify(typeof field === 'string' ? field.slice(0, 100) : '');

async function readPush(json: Buffer): Promise<Pushed[]> {
  const now = Date.now();
  const pushed: Pushed[] = [];
  for (const { changes, isLast } of piecesOf(json)) {
    if (pushed.length + changes.length > PUSH_LIMITS.changes) throw tooLarge();
    for (const raw of changes) {
      const { type, id } = (raw ?? {}) as Record<string, unknown>;
      const head = `{"type":${echo(type)},"id":${echo(id)},"status":`;
      pushed.push({ head, change: validateChange(raw, now) });
    }
    if (!isLast) await letOthersRun();
  }
  return pushed;
}

const rejected = (reason: string): string => `"rejected","reason":${JSON.stringify(reason)}`;

/** The status of each change, when the database did not take them all. */
async function statusesOf(
  db: Knex,
  caller: Caller,
  changes: StoredChange[],
  stored: Map<string, StoredVersion>,
): Promise<Map<StoredChange, string>> {
  let room = MAX_CURRENT_BYTES;
  const verdicts = changes.map((change) => {
    const { version = '', bytes = 0 } = stored.get(change.name) ?? {};
    const mayBeStored = version === change.version && bytes === change.bytes;
    const isOverQuota = version < change.version;
    // A body that may be the change itself is no larger than what was sent.
    const isRead = mayBeStored || (!isOverQuota && (room -= bytes) >= 0);
    return { change, isOverQuota, isRead };
  });
  const names = verdicts.flatMap(({ change, isRead }) => (isRead ? change.name : []));
  const bodies = await storedBodies(db, caller, [...new Set(names)]);

  return new Map(
    verdicts.map(({ change, isOverQuota, isRead }) => {
      if (isOverQuota) return [change, rejected(`${OVER_QUOTA}: the account is full`)];
      const current = isRead && bodies.get(change.name);
      // A retry finds its own change there, and is told what the lost reply said.
      if (current === change.body) return [change, '"applied"'];
      // A body that was replaced between the two reads was not counted in the answer's size.
      const isCounted = current && Buffer.byteLength(current) <= stored.get(change.name)!.bytes;
      return [change, isCounted ? `"stale","current":${current}` : '"stale"'];
    }),
  );
}

/** Applies a push, and gives the answer as JSON, with results in the order of the changes. */
export async function applyPush(
  db: Knex,
  caller: Caller,
  json: Buffer,
  quotaBytes: number,
): Promise<string> {
  const pushed = await readPush(json);
  const changes = pushed.flatMap(({ change }) => (typeof change === 'string' ? [] : change));
  const stored = await storeChanges(db, caller, changes, quotaBytes);
  const statuses = stored === 'all' ? undefined : await statusesOf(db, caller, changes, stored);
  const results = pushed.map(({ head, change }) => {
    if (typeof change === 'string') return `${head}${rejected(change)}}`;
    return `${head}${statuses?.get(change) ?? '"applied"'}}`;
  });
  return `{"results":[${results.join()}],"serverTime":"${new Date().toISOString()}"}`;
}
