import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../config/settings';
import type { Signer } from '../modules/accounts/signer';
import { accessOf } from './bearer';
import { tooManyRequests } from './errors';

export const REQUESTS_PER_MINUTE = 3000;

/**
 * A ceiling for each account, or for each address where there is no live token. It is counted in this
 * process: it protects this copy, and must not cost a database write. The limits that protect
 * passwords are shared (see `attempts.ts`).
 */
export async function addRateLimit(
  app: FastifyInstance,
  settings: Settings,
  signer: Signer,
): Promise<void> {
  if (!settings.RATE_LIMIT) return;
  await app.register(rateLimit, {
    global: false,
    allowList: ({ routeOptions }) => routeOptions.url === '/health',
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => {
      const access = accessOf(request, signer);
      // Whoever kept an old token must not be able to use up its owner's requests.
      return access && access.expiresAt > Date.now() ? access.accountId : normalizeIP(request.ip);
    },
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });
  // As a hook of its own it comes before the token check, so refused requests are counted too.
  app.addHook('onRequest', app.rateLimit());
  let shouldWarn = !settings.TRUST_PROXY;
  app.addHook('onRequest', (request, _reply, done) => {
    if (shouldWarn && request.headers['x-forwarded-for']) {
      shouldWarn = false;
      app.log.warn('A proxy seems to be in front. Set TRUST_PROXY, or all share its rate limits.');
    }
    done();
  });
}
