import type { Knex } from 'knex';

export type SqlValue = string | number;

export const isPostgres = (db: Knex): boolean => db.client.dialect === 'postgresql';

/** Runs SQL that both databases understand, and evens out how the two drivers answer. */
export async function runSql<Row>(
  db: Knex,
  sql: string,
  values: SqlValue[],
): Promise<{ rows: Row[]; count: number }> {
  const answer = await db.raw(sql, values);
  if (isPostgres(db)) return { rows: answer.rows, count: answer.rowCount };
  return Array.isArray(answer)
    ? { rows: answer, count: answer.length }
    : { rows: [], count: answer.changes };
}
