import { Readable } from 'node:stream';

import type { Knex } from 'knex';

import { streamTextColumn, type SqlValue } from '../../db/sql';
import type { Caller } from '../accounts/signer';
import { boundsAfter, boundsOfCursor, cursorOf, type Bounds } from './cursor';
import { BYTES_PER_POSITION } from './validateChange';

/** A page is a range of at most this many positions. */
export const PAGE_POSITIONS = 5000;

/** Small enough for the allocator to reuse; a page built whole costs more than reading it. */
const CHUNK_CHARACTERS = 100_000;

/**
 * The position range sets the page's size. The limit never drops a row: it is a subquery, whose
 * value PostgreSQL's planner cannot see, and that makes it walk the index instead of sorting.
 */
const READ_BODIES = `
  select body from records where account_id = ? and position between ? and ?
  order by position limit (select ${PAGE_POSITIONS})`;

const PAGE_PREFIX = '{"changes":[';

/** `extra` holds further fields, as JSON that starts with a comma. */
const pageSuffix = (bounds: Bounds, extra: string): string =>
  `],"cursor":"${cursorOf(bounds)}","more":${bounds.next > 0},` +
  `"serverTime":"${new Date().toISOString()}"${extra}}`;

interface PageQuery {
  sql: string;
  values: SqlValue[];
  /** The position that the page's cursor names. */
  reached: number;
  extra: string;
}

/**
 * Sends the stored JSON as it arrives, unparsed. It never waits for the phone, so a slow one holds
 * at most a page of memory and no database connection.
 */
export function streamPage(db: Knex, caller: Caller, query: PageQuery): Readable {
  const page = new Readable({ read() {} });
  async function fill(): Promise<void> {
    let chunk = PAGE_PREFIX;
    let separator = '';
    await streamTextColumn(db, query.sql, query.values, (body) => {
      chunk += separator + body;
      separator = ',';
      if (chunk.length < CHUNK_CHARACTERS) return;
      page.push(chunk);
      chunk = '';
    });
    // Read again, because a record that was edited just now has moved out of the range.
    page.push(chunk + pageSuffix(await boundsAfter(db, caller, query.reached), query.extra));
    page.push(null);
  }
  fill().catch((error: Error) => page.destroy(error));
  return page;
}

export type HoldMemory = (bytes: number) => Promise<void>;

/** The answer to a pull, as JSON. */
export async function pullPage(
  db: Knex,
  caller: Caller,
  { since, limit }: { since: string; limit: number },
  holdMemory: HoldMemory,
): Promise<string | Readable> {
  const asked = await boundsOfCursor(db, caller, since);
  const extra = asked ? '' : ',"restarted":true';
  const bounds = asked ?? (await boundsAfter(db, caller, 0));
  const { next, newest } = bounds;
  if (!next) return PAGE_PREFIX + pageSuffix(bounds, extra);

  // Every position up to `newest` is committed, so none can appear in this range later.
  const reached = Math.min(next + limit - 1, newest);
  await holdMemory((reached - next + 1) * BYTES_PER_POSITION);
  const values = [caller.accountId, next, reached];
  return streamPage(db, caller, { sql: READ_BODIES, values, reached, extra });
}
