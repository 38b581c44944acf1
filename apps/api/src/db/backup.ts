// A backup is a SQLite file with the server's own tables, whichever database it was taken from.
import { chmodSync, copyFileSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';
import type { Knex } from 'knex';

import { type DatabaseSettings, makeDataFolder, openDatabase, SQLITE_FILE } from './database';
import { isPostgres } from './sql';

/** Each table with its key, parents first. Secrets, counters of tries and summaries are left out. */
const TABLES = {
  accounts: ['id'],
  sign_in_series: ['id'],
  sign_ins: ['id'],
  records: ['account_id', 'name'],
};

/** At most 25 MB of records. */
const ROWS_AT_ONCE = 200;

type Row = Record<string, string | number>;

/** Replaces what `to` holds with what `from` held at one moment. Returns the number of accounts. */
function copyTables(from: Knex, to: Knex): Promise<number> {
  const snapshot = isPostgres(from) ? { isolationLevel: 'repeatable read' as const } : {};
  // A new era voids every cursor, so each phone sends back what the copy lacks.
  const fresh = { stored_bytes: 0, era: Date.now(), reset_code_hash: null };

  async function copy(source: Knex, target: Knex): Promise<number> {
    for (const table of Object.keys(TABLES).reverse()) await target(table).delete();
    for (const [table, key] of Object.entries(TABLES)) {
      const isAfter = `(${key.join()}) > (${key.map(() => '?').join()})`;
      for (let last = key.map(() => ''); ;) {
        const rows: Row[] = await source(table)
          .whereRaw(isAfter, last)
          .orderBy(key)
          .limit(ROWS_AT_ONCE);
        if (rows.length === 0) break;
        await target(table).insert(
          table === 'accounts' ? rows.map((row) => ({ ...row, ...fresh })) : rows,
        );
        last = key.map((column) => String(rows.at(-1)![column]));
      }
    }
    return (await target('accounts').where({ erasing: 0 }).pluck('id')).length;
  }
  return from.transaction((source) => to.transaction((target) => copy(source, target)), snapshot);
}

async function copyDatabase(from: DatabaseSettings, to: DatabaseSettings): Promise<number> {
  const source = await openDatabase(from);
  try {
    const target = await openDatabase(to);
    return await copyTables(source, target).finally(() => target.destroy());
  } finally {
    await source.destroy();
  }
}

async function inScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = mkdtempSync(join(parent, '.partial-'));
  return work(folder).finally(() => rmSync(folder, { recursive: true, force: true }));
}

/** Safe while the server runs. The file appears only once it is whole. Returns the number of accounts. */
export async function backUp(settings: DatabaseSettings, file: string): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} already exists. Name a new file.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  if (!hasDatabase(settings)) {
    throw new Error(`There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
  return inScratchFolder(dirname(file), async (DATA_DIR) => {
    const accounts = await copyDatabase(settings, { DATA_DIR });
    renameSync(join(DATA_DIR, SQLITE_FILE), file);
    return accounts;
  });
}

export const hasDatabase = ({ DATABASE_URL, DATA_DIR }: DatabaseSettings): boolean =>
  !!DATABASE_URL || existsSync(join(DATA_DIR, SQLITE_FILE));

function requireWholeBackup(file: string, name: string): void {
  const db = new Sqlite(file);
  try {
    const verdict = db.pragma('quick_check', { simple: true });
    if (verdict !== 'ok') throw new Error(String(verdict));
    db.prepare('select 1 from accounts, records, applied_migrations limit 1').get();
  } catch (cause) {
    throw new Error(`${name} is not a whole backup of this server. Nothing was changed.`, {
      cause,
    });
  } finally {
    db.close();
  }
}

const isDamage = (error: unknown): boolean => {
  const { code = '', cause } = (error ?? {}) as NodeJS.ErrnoException;
  return /^SQLITE_(CORRUPT|NOTADB)/.test(code) || (!!cause && isDamage(cause));
};

/** Keeps what a restore is about to replace. A damaged SQLite file is moved aside as it is. */
async function setAside(settings: DatabaseSettings): Promise<string | undefined> {
  if (!hasDatabase(settings)) return undefined;
  const file = join(settings.DATA_DIR, `before-restore-${Date.now()}.sqlite`);
  try {
    if ((await backUp(settings, file)) > 0) return file;
    rmSync(file);
    return undefined;
  } catch (error) {
    if (!isDamage(error)) throw error;
    for (const suffix of ['', '-wal', '-shm']) {
      const damaged = join(settings.DATA_DIR, SQLITE_FILE + suffix);
      if (existsSync(damaged)) renameSync(damaged, file + suffix);
    }
    return file;
  }
}

/** One transaction. `replaced` is the file that holds what the database had before. */
export async function restore(
  settings: DatabaseSettings,
  file: string,
): Promise<{ accounts: number; replaced?: string }> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  makeDataFolder(settings.DATA_DIR);
  return inScratchFolder(settings.DATA_DIR, async (DATA_DIR) => {
    // Opening an older backup migrates it, so that is done to a copy.
    const copy = join(DATA_DIR, SQLITE_FILE);
    copyFileSync(file, copy);
    chmodSync(copy, 0o600);
    requireWholeBackup(copy, file);
    const replaced = await setAside(settings);
    return { accounts: await copyDatabase({ DATA_DIR }, settings), replaced };
  });
}
