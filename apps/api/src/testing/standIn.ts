import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { assembleServer } from '../app';
import { readSettings, type Environment } from '../config/settings';
import { openMemoryDatabase } from '../db/database';
import { HttpError } from '../middlewares/errors';
import { API_PATH } from '../modules/web/routes';
import type { RunningServer } from '../server';

/** Change these at any time. They touch the API's routes only, so the browser build still loads. */
export interface Faults {
  latencyMs: number;
  /** While set, every API request gets this status and does nothing. */
  failWith?: number | null;
}

export interface StandIn extends RunningServer {
  app: FastifyInstance;
  faults: Faults;
}

/**
 * The real server on an in-memory database, with no rate limits. With `listen: false` it opens no
 * port and has an empty `url`: call `app.inject`, which Jest cannot load (it needs an ES module).
 */
export async function startStandIn({
  webRoot,
  listen = true,
  env,
}: { webRoot?: string; listen?: boolean; env?: Environment } = {}): Promise<StandIn> {
  const faults: Faults = { latencyMs: 0 };
  const settings = readSettings({
    RATE_LIMIT: '0',
    LOG_LEVEL: 'error',
    TOKEN_SECRET: randomUUID(),
    ...env,
  });
  const app = await assembleServer({ db: await openMemoryDatabase(), settings, webRoot });
  app.addHook('onRequest', async ({ url }) => {
    if (!API_PATH.test(url)) return;
    if (faults.latencyMs) await sleep(faults.latencyMs);
    if (faults.failWith) throw new HttpError(faults.failWith, 'fault', 'The test asked for this.');
  });
  await app.ready();
  return {
    url: listen ? await app.listen({ host: '127.0.0.1', port: 0 }) : '',
    app,
    faults,
    async close() {
      app.server.closeAllConnections();
      await app.close();
    },
  };
}
