import type { Knex } from 'knex';

import { isPostgres } from '../sql';
import { accountsAndRecords } from './001-accountsAndRecords';
import { limitsAndResets } from './002-limitsAndResets';
import { monthsAndSummaries } from './003-monthsAndSummaries';

/** Append only. They are listed in code because the server ships as one bundled file. */
const MIGRATIONS = {
  '001-accountsAndRecords': accountsAndRecords,
  '002-limitsAndResets': limitsAndResets,
  '003-monthsAndSummaries': monthsAndSummaries,
};
type MigrationName = keyof typeof MIGRATIONS;

const MIGRATIONS_TABLE = 'applied_migrations';
const MIGRATION_LOCK = 0x726c74;

const migrationSource: Knex.MigrationSource<MigrationName> = {
  getMigrations: async () => Object.keys(MIGRATIONS) as MigrationName[],
  getMigrationName: (name) => name,
  getMigration: async (name) => ({
    up: MIGRATIONS[name],
    down: () => Promise.reject(new Error('To go back, restore a backup.')),
  }),
};

async function refuseNewerFormat(db: Knex): Promise<void> {
  if (!(await db.schema.hasTable(MIGRATIONS_TABLE))) return;
  const applied: string[] = await db(MIGRATIONS_TABLE).pluck('name');
  const unknown = applied.find((name) => !(name in MIGRATIONS));
  if (unknown) throw new Error(`a newer version of the server has changed it (${unknown}).`);
}

/** One transaction, so a kill leaves no half-made table, and copies starting together take turns. */
export async function migrateToLatest(db: Knex): Promise<void> {
  await db.transaction(async (trx) => {
    if (isPostgres(trx)) await trx.raw(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    // A write that changes nothing, to take SQLite's lock before the first read.
    else await trx.raw('pragma user_version = 0');
    await refuseNewerFormat(trx);
    await trx.migrate.latest({ migrationSource, tableName: MIGRATIONS_TABLE });
  });
}
