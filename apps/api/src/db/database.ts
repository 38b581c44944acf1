import { accessSync, closeSync, constants, existsSync, mkdirSync, openSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type BetterSqlite3 from 'better-sqlite3';
import { knex, type Knex } from 'knex';

import type { Settings } from '../config/settings';
import { isDiskFull, RESERVE_FILE } from './diskSpace';
import { migrateToLatest } from './migrations';
import { isPostgres } from './sql';

export const SQLITE_FILE = 'training.sqlite';
export const POOL_SIZE = 10;

export const SQLITE_PRAGMAS = [
  'journal_mode = WAL',
  // A change that has been acknowledged must survive a power cut.
  'synchronous = FULL',
  'foreign_keys = ON',
  // Deleted rows are overwritten, not just unlinked.
  'secure_delete = ON',
];

const COMMON: Knex.Config = {
  // Knex would otherwise put the bound values, health readings among them, in error messages.
  compileSqlOnError: false,
  acquireConnectionTimeout: 10_000,
  // Every failure also reaches the caller, who logs it safely.
  log: { warn: () => {}, error: () => {} },
};

function prepareSqlite(connection: BetterSqlite3.Database, done: (error?: unknown) => void): void {
  try {
    for (const pragma of SQLITE_PRAGMAS) connection.pragma(pragma);
    done();
  } catch (error) {
    connection.close();
    done(error);
  }
}

function sqlite(filename: string): Knex.Config {
  return {
    client: 'better-sqlite3',
    connection: { filename },
    useNullAsDefault: true,
    pool: { min: 1, max: 1, afterCreate: prepareSqlite },
  };
}

function postgres(connectionString: string): Knex.Config {
  return {
    client: 'pg',
    connection: { connectionString, connectionTimeoutMillis: 5000, keepAlive: true },
    pool: { min: 0, max: POOL_SIZE },
  };
}

/** In another encoding, one emoji in a record would fail its push on every retry. */
async function requireUtf8(db: Knex): Promise<void> {
  const [{ server_encoding: encoding }] = (await db.raw('show server_encoding')).rows;
  if (encoding === 'UTF8' || encoding === 'SQL_ASCII') return;
  throw new Error(`its encoding is ${encoding}, and it must be UTF8.`);
}

async function connect(config: Knex.Config): Promise<Knex> {
  const db = knex({ ...COMMON, ...config });
  try {
    if (isPostgres(db)) await requireUtf8(db);
    await migrateToLatest(db);
    return db;
  } catch (cause) {
    await db.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`The database cannot be opened: ${message || code}`, { cause });
  }
}

export type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

export function makeDataFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (cause) {
    throw new Error(`DATA_DIR must be a folder that can be written: ${(cause as Error).message}`, {
      cause,
    });
  }
}

export async function openDatabase(settings: DatabaseSettings): Promise<Knex> {
  if (settings.DATABASE_URL) return connect(postgres(settings.DATABASE_URL));
  const file = join(settings.DATA_DIR, SQLITE_FILE);
  makeDataFolder(settings.DATA_DIR);
  // SQLite would create the file readable by everyone.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  return connect(sqlite(file)).catch((error: Error) => {
    if (!isDiskFull(error.cause)) throw error;
    rmSync(join(settings.DATA_DIR, RESERVE_FILE), { force: true });
    return connect(sqlite(file));
  });
}

export const openMemoryDatabase = (): Promise<Knex> => connect(sqlite(':memory:'));
