import type { Knex } from 'knex';

import { isPostgres } from '../sql';
import { accountsAndRecords } from './001-accountsAndRecords';

/** Append only. They are listed in code because the server ships as one bundled file. */
const STEPS = { '001-accountsAndRecords': accountsAndRecords };
type StepName = keyof typeof STEPS;

const LEDGER = 'applied_migrations';
const MIGRATION_LOCK = 0x726c74;

const migrationSource: Knex.MigrationSource<StepName> = {
  getMigrations: async () => Object.keys(STEPS) as StepName[],
  getMigrationName: (name) => name,
  getMigration: async (name) => ({
    up: STEPS[name],
    down: () => Promise.reject(new Error('To go back, restore a backup.')),
  }),
};

async function refuseNewerFormat(db: Knex): Promise<void> {
  if (!(await db.schema.hasTable(LEDGER))) return;
  const applied: string[] = await db(LEDGER).pluck('name');
  const unknown = applied.find((name) => !(name in STEPS));
  if (unknown) throw new Error(`a newer version of the server has changed it (${unknown}).`);
}

/** One transaction, so a kill leaves no half-made table, and copies starting together take turns. */
export async function bringUpToDate(db: Knex): Promise<void> {
  await db.transaction(async (trx) => {
    if (isPostgres(trx)) await trx.raw(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    // A write that changes nothing, to take SQLite's lock before the first read.
    else await trx.raw('pragma user_version = 0');
    await refuseNewerFormat(trx);
    await trx.migrate.latest({ migrationSource, tableName: LEDGER });
  });
}
