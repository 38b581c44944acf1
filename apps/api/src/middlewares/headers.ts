import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../config/settings';

const YEAR_SEC = 365 * 86_400;

/** JSON needs few headers, and the Helmet plugin works its own out again for every request. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': `max-age=${YEAR_SEC}`,
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

export function addApiHeaders(api: FastifyInstance): void {
  api.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(API_HEADERS);
    done();
  });
}

export async function addPageHeaders(app: FastifyInstance): Promise<void> {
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
    strictTransportSecurity: { maxAge: YEAR_SEC, includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}

export async function allowOrigins(app: FastifyInstance, settings: Settings): Promise<void> {
  if (!settings.CORS_ORIGINS) return;
  await app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
}
