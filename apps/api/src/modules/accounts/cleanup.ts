import type { FastifyInstance } from 'fastify';
import type { Knex } from 'knex';

import type { DiskSpace } from '../../db/diskSpace';
import { finishErasures } from './erasure';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

export async function deleteExpiredRows(db: Knex): Promise<void> {
  for (const table of ['attempts', 'sign_ins']) {
    await db(table).where('expires_at', '<=', Date.now()).delete();
  }
}

/** Every copy sweeps; doing it twice is harmless. */
export function scheduleCleanup(app: FastifyInstance, db: Knex, disk: DiskSpace): void {
  const warn = (err: unknown): void => app.log.warn({ err }, 'sweep failed');
  const timer = setInterval(() => {
    deleteExpiredRows(db)
      .then(() => finishErasures(db, disk))
      .catch(warn);
  }, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onListen', async () => void finishErasures(db, disk).catch(warn));
  app.addHook('onClose', async () => clearInterval(timer));
}
