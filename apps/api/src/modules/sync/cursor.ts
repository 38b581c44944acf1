import type { Knex } from 'knex';

import { MARK_SLOTS } from '../../db/migrations/002-limitsAndResets';
import { runSql } from '../../db/sql';
import type { Caller } from '../accounts/signer';
import { CALLERS_ACCOUNT, callerValues, expiredTokenError } from '../accounts/signIns';

/**
 * `position.era.mark`, whose later parts may be missing. A restore changes the era. The mark is the
 * random one of the push that took the position, so it differs in a database that was put back by
 * hand and has given that position out again.
 */
export const CURSOR_FORMAT = /^(\d{1,15}(\.\d{1,15}){0,2})?$/;

/** A position from before the marked pushes has no mark. The oldest one goes with the next push. */
const READ_BOUNDS = `
  select era,
    (select min(position) from records where account_id = accounts.id and position > ?) as next,
    (select max(position) from records where account_id = accounts.id) as newest,
    (select mark from push_marks where account_id = accounts.id and position >= ?
      and (accounts.pushes <= ${MARK_SLOTS} or
        ? > (select min(position) from push_marks where account_id = accounts.id))
      order by position limit 1) as mark
  from accounts where ${CALLERS_ACCOUNT}`;

/** `next` is the first position after `after`. It and `newest` are 0 if there is none. */
export type Bounds = Record<'after' | 'era' | 'next' | 'newest' | 'mark', number>;

export async function boundsAfter(db: Knex, caller: Caller, after: number): Promise<Bounds> {
  const values = [after, after, after, ...callerValues(caller)];
  const [row] = (await runSql<Record<keyof Bounds, unknown>>(db, READ_BOUNDS, values)).rows;
  if (!row) throw await expiredTokenError(db, caller);
  return {
    after,
    era: Number(row.era),
    next: Number(row.next),
    newest: Number(row.newest),
    mark: Number(row.mark),
  };
}

/** Undefined if this database never gave out that cursor: it has been restored from a backup since. */
export async function boundsOfCursor(
  db: Knex,
  caller: Caller,
  cursor: string,
): Promise<Bounds | undefined> {
  const [after = 0, era = 0, mark] = cursor.split('.').map(Number);
  const bounds = await boundsAfter(db, caller, after);
  const isKnown = era === bounds.era && after <= bounds.newest && (!mark || mark === bounds.mark);
  return cursor === '' || isKnown ? bounds : undefined;
}

export const cursorOf = ({ after, era, mark }: Bounds): string =>
  after && mark ? `${after}.${era}.${mark}` : era ? `${after}.${era}` : String(after);
