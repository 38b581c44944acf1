import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Client } from 'pg';

/** Set by `scripts/postgres.mjs`. Not DATABASE_URL, so that tests never meet a real database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface Scratch {
  /** The settings that point a server at this database. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

export async function runOnPostgres(connectionString: string, sql: string): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty database: on PostgreSQL if there is a cluster for tests, else in a new folder. */
export async function scratchDatabase(cluster = POSTGRES_URL): Promise<Scratch> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'rlt-data-'));
  const name = `scratch_${randomBytes(6).toString('hex')}`;
  if (cluster) await runOnPostgres(cluster, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: cluster ? new URL(`/${name}`, cluster).href : undefined },
    async remove() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (cluster) await runOnPostgres(cluster, `drop database ${name} with (force)`);
    },
  };
}
