import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../config/settings';
import { tooManyRequests } from './errors';

export const REQUESTS_PER_MINUTE = 3000;

/**
 * A ceiling for each address, counted in this process: it protects this copy, and must not cost a
 * database write. The limits that protect passwords are shared (see `attempts.ts`).
 */
export async function addRateLimit(app: FastifyInstance, settings: Settings): Promise<void> {
  if (!settings.RATE_LIMIT) return;
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });
  let shouldWarn = !settings.TRUST_PROXY;
  app.addHook('onRequest', (request, _reply, done) => {
    if (shouldWarn && request.headers['x-forwarded-for']) {
      shouldWarn = false;
      app.log.warn('A proxy seems to be in front. Set TRUST_PROXY, or all share its rate limits.');
    }
    done();
  });
}
