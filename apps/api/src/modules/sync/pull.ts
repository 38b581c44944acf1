import { Readable } from 'node:stream';

import type { Knex } from 'knex';

import { streamTextColumn, runSql } from '../../db/sql';
import type { Caller } from '../accounts/signer';
import { CALLERS_ACCOUNT, callerValues, expiredTokenError } from '../accounts/signIns';
import { BYTES_PER_POSITION } from './validateChange';

/** A page is a range of this many positions. */
export const PAGE_POSITIONS = 5000;

/** Small enough for the allocator to reuse; a page built whole costs more than reading it. */
const CHUNK_CHARACTERS = 100_000;

/**
 * `position.era.mark`, whose later parts may be missing. A restore changes the era. The mark is the
 * random one of the push that took the position, so it differs in a database that was put back by
 * hand and has given that position out again.
 */
export const CURSOR_FORMAT = /^(\d{1,15}(\.\d{1,15}){0,2})?$/;

const READ_BOUNDS = `
  select era,
    (select min(position) from records where account_id = accounts.id and position > ?) as next,
    (select max(position) from records where account_id = accounts.id) as newest,
    (select mark from push_marks where account_id = accounts.id and position >= ?
      order by position limit 1) as mark
  from accounts where ${CALLERS_ACCOUNT}`;

/**
 * The position range sets the page's size. The limit never drops a row: it is a subquery, whose
 * value PostgreSQL's planner cannot see, and that makes it walk the index instead of sorting.
 */
const READ_BODIES = `
  select body from records where account_id = ? and position between ? and ?
  order by position limit (select ${PAGE_POSITIONS})`;

/** `next` is the first position after the cursor. Either position is 0 if there is none. */
type Bounds = Record<'era' | 'next' | 'newest' | 'mark', number>;

async function boundsAfter(db: Knex, caller: Caller, after: number): Promise<Bounds> {
  const values = [after, after, ...callerValues(caller)];
  const [row] = (await runSql<Record<keyof Bounds, unknown>>(db, READ_BOUNDS, values)).rows;
  if (!row) throw await expiredTokenError(db, caller);
  return {
    era: Number(row.era),
    next: Number(row.next),
    newest: Number(row.newest),
    mark: Number(row.mark),
  };
}

const PAGE_PREFIX = '{"changes":[';

function pageSuffix(reached: number, { era, next, mark }: Bounds, restarted: boolean): string {
  const rest = JSON.stringify({
    cursor:
      reached && mark ? `${reached}.${era}.${mark}` : era ? `${reached}.${era}` : String(reached),
    more: next > 0,
    serverTime: new Date().toISOString(),
    restarted: restarted || undefined,
  });
  return `],${rest.slice(1)}`;
}

/**
 * Sends the stored JSON as it arrives, unparsed. It never waits for the phone, so a slow one holds
 * at most a page of memory and no database connection.
 */
async function fillPage(
  page: Readable,
  db: Knex,
  caller: Caller,
  { next, newest }: Bounds,
  restarted: boolean,
): Promise<void> {
  // Every position up to `newest` is committed, so none can appear in this range later.
  const reached = Math.min(next + PAGE_POSITIONS - 1, newest);
  let chunk = PAGE_PREFIX;
  let separator = '';
  await streamTextColumn(db, READ_BODIES, [caller.accountId, next, reached], (body) => {
    chunk += separator + body;
    separator = ',';
    if (chunk.length < CHUNK_CHARACTERS) return;
    page.push(chunk);
    chunk = '';
  });
  // Read again, because a record that was edited just now has moved out of the range.
  page.push(chunk + pageSuffix(reached, await boundsAfter(db, caller, reached), restarted));
  page.push(null);
}

/** The answer to a pull, as JSON. */
export async function pullPage(
  db: Knex,
  caller: Caller,
  since: string,
  holdMemory: (bytes: number) => Promise<void>,
): Promise<string | Readable> {
  const [after = 0, era = 0, mark] = since.split('.').map(Number);
  const asked = await boundsAfter(db, caller, after);
  // This database never gave out that cursor: it has been restored from a backup since.
  const isKnown = era === asked.era && after <= asked.newest && (!mark || mark === asked.mark);
  const restarted = since !== '' && !isKnown;
  const bounds = restarted ? await boundsAfter(db, caller, 0) : asked;
  if (!bounds.next) return PAGE_PREFIX + pageSuffix(bounds.newest, bounds, restarted);

  await holdMemory(Math.min(PAGE_POSITIONS, bounds.newest - bounds.next + 1) * BYTES_PER_POSITION);
  const page = new Readable({ read() {} });
  fillPage(page, db, caller, bounds, restarted).catch((error: Error) => page.destroy(error));
  return page;
}
