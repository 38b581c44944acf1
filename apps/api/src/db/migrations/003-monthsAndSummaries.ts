import type { Knex } from 'knex';

import { monthOfChange } from '../../modules/sync/month';
import { isPostgres } from '../sql';

/** At most 25 MB of records. */
const ROWS_AT_ONCE = 200;

type Row = Record<'account_id' | 'name' | 'body', string>;

/** Not in SQL, since PostgreSQL's JSON functions refuse some of the text that a record may hold. */
async function fillMonths(db: Knex): Promise<void> {
  for (let last = ['', '']; ;) {
    const rows: Row[] = await db('records')
      .whereRaw('(account_id, name) > (?, ?)', last)
      .orderBy(['account_id', 'name'])
      .limit(ROWS_AT_ONCE)
      .select('account_id', 'name', 'body');
    if (rows.length === 0) return;
    await db.raw(
      `update records set month = column3, first_month = column3
        from (values ${rows.map(() => '(?, ?, ?)').join()}) as months
        where account_id = column1 and name = column2`,
      rows.flatMap((row) => [row.account_id, row.name, monthOfChange(JSON.parse(row.body))]),
    );
    last = [rows.at(-1)!.account_id, rows.at(-1)!.name];
  }
}

export async function monthsAndSummaries(db: Knex): Promise<void> {
  const text = isPostgres(db) ? 'text collate "C"' : 'text';
  // `first_month` is the earliest that any version of the record has had.
  for (const column of ['month', 'first_month'])
    await db.raw(`alter table records add column ${column} ${text} not null default ''`);
  await fillMonths(db);
  // The condition holds for every row, but keeps the index to queries that name a month. Without it
  // PostgreSQL reads a new account whole through this smaller index, to find a position.
  await db.raw(
    'create index records_by_month on records (account_id, month) where month is not null',
  );
  await db.raw(`create table summaries (
    account_id ${text} not null primary key references accounts (id) on delete cascade,
    position bigint not null,
    month ${text} not null,
    build ${text} not null,
    body text not null
  )`);
}
