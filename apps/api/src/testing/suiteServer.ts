import type { Server } from 'node:http';

import type { Knex } from 'knex';

import { assembleServer } from '../app';
import { type Environment, readSettings } from '../config/settings';
import { openDatabase } from '../db/database';
import { type Scratch, scratchDatabase } from './scratch';

export interface SuiteServer {
  url: string;
  http: Server;
  db: Knex;
  scratch: Scratch;
  logLines: string[];
  close(): Promise<void>;
}

export async function startOn(
  scratch: Scratch,
  env: Environment = {},
  webRoot?: string,
): Promise<SuiteServer> {
  const settings = readSettings({ RATE_LIMIT: '0', ...scratch.env, ...env });
  const db = await openDatabase(settings);
  const logLines: string[] = [];
  const logTo = { write: (line: string) => void logLines.push(line) };
  const app = await assembleServer({ db, settings, webRoot, logTo });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function close(): Promise<void> {
    app.server.closeAllConnections();
    await app.close();
  }
  return { url, http: app.server, db, scratch, logLines, close };
}

/** A server on an empty database, for the tests of the enclosing file or `describe`. */
export function suiteServer(env?: Environment, webRoot?: string): SuiteServer {
  const server = {} as SuiteServer;
  beforeAll(async () => {
    Object.assign(server, await startOn(await scratchDatabase(), env, webRoot));
  });
  afterAll(async () => {
    await server.close();
    await server.scratch.remove();
  });
  afterEach(() => jest.restoreAllMocks());
  return server;
}

/** An empty database for each test of the enclosing file or `describe`. */
export function scratchForEach(): Scratch {
  const scratch = {} as Scratch;
  beforeEach(async () => void Object.assign(scratch, await scratchDatabase()));
  afterEach(() => scratch.remove());
  return scratch;
}

/** Moves the server's clock on, until the end of the test. */
export function passTime(ms: number): void {
  const later = Date.now() + ms;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}
