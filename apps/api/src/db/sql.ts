// The statements on the sync path are written once, in SQL that both databases understand. Knex
// cannot keep a statement prepared, so they go to the driver on a connection from its pool.
import { createHash } from 'node:crypto';
import { once } from 'node:events';

import type Sqlite from 'better-sqlite3';
import type { Knex } from 'knex';
import { type Client, Query } from 'pg';

import { memoize } from '../support/memoize';
import { letOthersRun } from '../support/turns';

export type SqlValue = string | number | null;

export interface SqlResult<Row> {
  rows: Row[];
  /** The number of rows read or written. */
  count: number;
}

export const isPostgres = (db: Knex): boolean => db.client.dialect === 'postgresql';

/** Undefined for PostgreSQL, and for a database in memory. */
export function sqliteFileOf(db: Knex): string | undefined {
  const { filename } = db.client.config.connection as { filename?: string };
  return filename === ':memory:' ? undefined : filename;
}

const postgresStatement = memoize((sql: string) => {
  let number = 0;
  const text = sql.replaceAll('?', () => `$${++number}`);
  // Named by its text, so that copies behind one connection pooler agree on what a name means.
  return { name: createHash('sha256').update(text).digest('base64url'), text };
});

async function runOnPostgres<Row>(
  client: Client,
  sql: string,
  values: SqlValue[],
): Promise<SqlResult<Row>> {
  const { name, text } = postgresStatement(sql);
  const { rows, rowCount } = await client.query({ name, text, values });
  return { rows, count: rowCount ?? 0 };
}

const sqliteStatements = new WeakMap<Sqlite.Database, (sql: string) => Sqlite.Statement>();

function sqliteStatement(connection: Sqlite.Database, sql: string): Sqlite.Statement {
  const prepare =
    sqliteStatements.get(connection) ?? memoize((text: string) => connection.prepare(text));
  sqliteStatements.set(connection, prepare);
  return prepare(sql);
}

function runOnSqlite<Row>(
  connection: Sqlite.Database,
  sql: string,
  values: SqlValue[],
): SqlResult<Row> {
  const statement = sqliteStatement(connection, sql);
  if (!statement.reader) return { rows: [], count: statement.run(values).changes };
  const rows = statement.all(values) as Row[];
  return { rows, count: rows.length };
}

async function withConnection<Result>(
  { client }: Knex,
  work: (connection: Client & Sqlite.Database) => Result | Promise<Result>,
): Promise<Result> {
  const connection = await client.acquireConnection();
  try {
    return await work(connection);
  } finally {
    await client.releaseConnection(connection);
  }
}

/**
 * `sql` stays prepared on each connection, so it must be one of a small, fixed set of texts.
 * PostgreSQL gives a bigint as text and SQLite as a number: read such columns with `Number`.
 */
export function runSql<Row>(db: Knex, sql: string, values: SqlValue[]): Promise<SqlResult<Row>> {
  const run = isPostgres(db) ? runOnPostgres<Row> : runOnSqlite<Row>;
  return withConnection(db, (connection) => run(connection, sql, values));
}

/** Like `runSql`, for a query of one text column, whose values are handed over as they arrive. */
export function streamTextColumn(
  db: Knex,
  sql: string,
  values: SqlValue[],
  take: (text: string) => void,
): Promise<void> {
  return withConnection(db, async (connection) => {
    if (isPostgres(db)) {
      const config = { ...postgresStatement(sql), values, rowMode: 'array' };
      const query = new Query<[string]>(config).on('row', (row) => take(row[0]));
      await once(connection.query(query), 'end');
    } else {
      for (const text of sqliteStatement(connection, sql).pluck().all(values)) take(text as string);
    }
  });
}

/**
 * Empties SQLite's write-ahead log, unless another process, such as a backup, is reading. Waiting
 * for that one would hold up every request.
 */
export async function emptySqliteLog(db: Knex): Promise<void> {
  if (isPostgres(db)) return;
  await withConnection(db, (connection) => {
    const usualWait = connection.pragma('busy_timeout', { simple: true });
    connection.pragma('busy_timeout = 0');
    try {
      connection.pragma('wal_checkpoint(truncate)');
    } finally {
      connection.pragma(`busy_timeout = ${Number(usualWait)}`);
    }
  });
}

const PAUSE_MS = 5;
const SQLITE_CHECKPOINT_PAGES = 1000;

/**
 * SQLite copies its log into the database as part of a large commit, which doubles the time that
 * everyone else waits. This does the copying as a step of its own.
 */
export async function asLargeWrite<Result>(db: Knex, work: () => Promise<Result>): Promise<Result> {
  if (isPostgres(db)) return work();
  await db.raw('pragma wal_autocheckpoint = 0');
  try {
    return await work();
  } finally {
    await letOthersRun(PAUSE_MS);
    await db.raw(`pragma wal_autocheckpoint = ${SQLITE_CHECKPOINT_PAGES}`);
    // As with SQLite's own checkpoint, a failure loses nothing: the commit is in the log.
    await db.raw('pragma wal_checkpoint(passive)').catch(() => {});
    await letOthersRun(PAUSE_MS);
  }
}

/** Returns the number of rows that the second statement wrote. */
export type ChainedWrites = (
  db: Knex,
  firstValues: SqlValue[],
  secondValues: SqlValue[],
) => Promise<number>;

/**
 * Two writes as one transaction. The second reads the row that the first returns, if there is
 * one, from the table `previous`.
 */
export function chainWrites(first: string, second: string): ChainedWrites {
  const secondAfter = (previous: string): string => `with previous as (${previous}) ${second}`;
  const together = secondAfter(first);

  return async (db, firstValues, secondValues) => {
    // One round trip, so a copy that dies or stalls can never be left holding a lock.
    if (isPostgres(db)) return (await runSql(db, together, firstValues.concat(secondValues))).count;

    // SQLite allows no write inside `with`.
    return withConnection(db, (connection) =>
      connection.transaction(() => {
        const [row] = runOnSqlite<Record<string, SqlValue>>(connection, first, firstValues).rows;
        if (!row) return 0;
        const columns = Object.keys(row).map((column) => `? as ${column}`);
        const values = Object.values(row).concat(secondValues);
        return runOnSqlite(connection, secondAfter(`select ${columns.join()}`), values).count;
      })(),
    );
  };
}
