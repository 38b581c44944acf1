import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../config/settings';
import { tooManyRequests } from './refusals';

export const REQUESTS_A_MINUTE = 3000;

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults would upgrade requests to HTTPS, which breaks a server on the LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web and the font loader write style elements as the app runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Browsers report these two as errors on plain http, and the app opens no other window.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  if (settings.CORS_ORIGINS) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: 7200,
    });
  }
}

/**
 * A ceiling for each address, counted in this process: it protects this copy, and must not cost a
 * database write. The limits that protect passwords are shared (see `attempts.ts`).
 */
export async function limitFloods(app: FastifyInstance, settings: Settings): Promise<void> {
  if (!settings.RATE_LIMIT) return;
  await app.register(rateLimit, {
    max: REQUESTS_A_MINUTE,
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
