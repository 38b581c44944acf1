import type { Knex } from 'knex';
import { z } from 'zod';

import type { DiskSpace } from '../../db/diskSpace';
import { errorResponses, type Routes } from '../../middlewares/openApi';
import { diskFull, HttpError } from '../../middlewares/errors';

export function addStatusRoute(app: Routes, db: Knex, disk: DiskSpace): void {
  const schema = {
    summary: 'Whether the database answers and has room',
    response: { 200: z.object({ status: z.literal('ok') }), ...errorResponses(503) },
  };
  app.get('/health', { schema }, async (request) => {
    try {
      await db.raw('select 1').timeout(5000);
    } catch (err) {
      request.log.error({ err }, 'the database does not answer');
      throw new HttpError(503, 'unavailable', 'The database does not answer.');
    }
    if (!(await disk.isHealthy())) throw diskFull();
    return { status: 'ok' as const };
  });
}
