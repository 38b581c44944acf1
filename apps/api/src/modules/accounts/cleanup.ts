import type { FastifyInstance } from 'fastify';
import type { Knex } from 'knex';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

export async function deleteExpiredRows(db: Knex): Promise<void> {
  for (const table of ['attempts', 'sign_ins']) {
    await db(table).where('expires_at', '<=', Date.now()).delete();
  }
}

/** Every copy sweeps; doing it twice is harmless. */
export function scheduleCleanup(app: FastifyInstance, db: Knex): void {
  const timer = setInterval(() => {
    deleteExpiredRows(db).catch((err: unknown) => app.log.warn({ err }, 'sweep failed'));
  }, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
