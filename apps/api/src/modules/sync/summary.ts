// A new phone can open on the recent months alone, given another phone's summary of the older ones.
import type { Readable } from 'node:stream';

import type { Knex } from 'knex';

import type { CivilDate, SummaryBody } from '@rlt/records';

import { runSql } from '../../db/sql';
import type { Caller } from '../accounts/signer';
import { CALLERS_ACCOUNT, callerValues } from '../accounts/signIns';
import { boundsAfter, boundsOfCursor } from './cursor';
import { PAGE_POSITIONS, streamPage, type HoldMemory } from './pull';
import { BYTES_PER_POSITION } from './validateChange';

/** A page's bytes, but more records, since each rebuild of a plan leaves many small tombstones. */
const RECENT = { bytes: PAGE_POSITIONS * BYTES_PER_POSITION, records: 3 * PAGE_POSITIONS };

const KEEP = `
  insert into summaries (account_id, position, month, build, body)
  select id, cast(? as bigint), ?, ?, ? from accounts where ${CALLERS_ACCOUNT}
  on conflict (account_id) do update set position = excluded.position, month = excluded.month,
    build = excluded.build, body = excluded.body`;

const READ_SUMMARY = `
  select position, month, body from summaries where account_id = ? and build = ? and month <= ?`;

const READ_RECENT = `
  select body from records where account_id = ? and month = ''
  union all select body from records where account_id = ? and month >= ?`;

const MEASURE_RECENT = `
  select count(*) as records, sum(octet_length(body)) as bytes
  from (${READ_RECENT} limit ${RECENT.records + 1}) as recent`;

const FIND_LATER_CHANGE = `
  select position from records where account_id = ? and position > ? and first_month < ?
  order by position limit 1`;

/** One from a cursor that this database never gave out is dropped. */
export async function keepSummary(
  db: Knex,
  caller: Caller,
  { cursor, ...summary }: SummaryBody,
): Promise<void> {
  const bounds = await boundsOfCursor(db, caller, cursor);
  if (!bounds) return;
  const row = [bounds.after, summary.before.slice(0, 7), summary.build, JSON.stringify(summary)];
  await runSql(db, KEEP, [...row, ...callerValues(caller)]);
}

/**
 * The summary, with every record that it does not stand for. Undefined if there is none of that
 * build, if a record that it was worked out from has changed, or if the rest is too much for a page.
 */
export async function recentPage(
  db: Knex,
  caller: Caller,
  { from, build }: { from: CivilDate; build: string },
  holdMemory: HoldMemory,
): Promise<Readable | undefined> {
  const { accountId } = caller;
  const first = async <Row>(sql: string, values: (string | number)[]): Promise<Row | undefined> =>
    (await runSql<Row>(db, sql, values)).rows[0];

  // Read first, so that whatever changes from here on is after the page's cursor.
  const { newest } = await boundsAfter(db, caller, 0);
  const summary = await first<Record<'position' | 'month' | 'body', string>>(READ_SUMMARY, [
    accountId,
    build,
    from.slice(0, 7),
  ]);
  if (!summary) return undefined;

  const values = [accountId, accountId, summary.month];
  const size = await first<Record<keyof typeof RECENT, unknown>>(MEASURE_RECENT, values);
  const bytes = Number(size?.bytes);
  if (Number(size?.records) > RECENT.records || bytes > RECENT.bytes) return undefined;
  if (await first(FIND_LATER_CHANGE, [accountId, summary.position, summary.month]))
    return undefined;

  await holdMemory(bytes);
  // The wait for memory can be long, and the page must be the one that was measured.
  if ((await boundsAfter(db, caller, newest)).newest > newest + PAGE_POSITIONS) return undefined;
  const extra = `,"summary":${summary.body}`;
  return streamPage(db, caller, { sql: READ_RECENT, values, reached: newest, extra });
}
