import compress from '@fastify/compress';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Knex } from 'knex';

import type { Settings } from './config/settings';
import { requireBearer } from './middlewares/bearer';
import { serveOpenApi, withSchemas } from './middlewares/openApi';
import { addRateLimit } from './middlewares/rateLimit';
import { addApiHeaders, allowOrigins } from './middlewares/headers';
import { acceptJsonOnly } from './middlewares/jsonBody';
import { loggingOptions, type LogSink } from './middlewares/logging';
import { sendError } from './middlewares/errors';
import { createAttemptLimiter, UNLIMITED_ATTEMPTS } from './modules/accounts/attempts';
import { addErasureRoute, addSignInRoutes } from './modules/accounts/routes';
import { createSigner } from './modules/accounts/signer';
import { scheduleCleanup } from './modules/accounts/cleanup';
import { addStatusRoute } from './modules/status/routes';
import { addSyncRoutes } from './modules/sync/routes';
import { addWebRoutes } from './modules/web/routes';

export interface ServerParts {
  /** Closed with the app. */
  db: Knex;
  settings: Settings;
  /** The folder of the browser build. */
  webRoot?: string;
  /** Standard output by default. */
  logTo?: LogSink;
}

async function addApi(api: FastifyInstance, { db, settings }: ServerParts): Promise<void> {
  const signer = await createSigner(db, settings.TOKEN_SECRET);
  const attempts = settings.RATE_LIMIT ? createAttemptLimiter(db, signer) : UNLIMITED_ATTEMPTS;
  addApiHeaders(api);
  await addRateLimit(api, settings);
  await serveOpenApi(api);
  addStatusRoute(withSchemas(api), db);
  addSignInRoutes(withSchemas(api), db, signer, attempts);
  await api.register(async (signedIn) => {
    requireBearer(signedIn, db, signer);
    addErasureRoute(withSchemas(signedIn), db, signer);
    addSyncRoutes(withSchemas(signedIn), db);
  });
}

/** The whole server, not yet listening. */
export async function assembleServer(parts: ServerParts): Promise<FastifyInstance> {
  const { db, settings, webRoot, logTo } = parts;
  const app = fastify({
    ...loggingOptions(settings.LOG_LEVEL, logTo),
    trustProxy: settings.TRUST_PROXY ?? false,
    // Only a push may be larger, and only once its token has been checked.
    bodyLimit: 16 * 1024,
    requestTimeout: 120_000,
    // A request that arrives during a shutdown is served, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.addHook('onClose', () => db.destroy());
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  acceptJsonOnly(app);
  scheduleCleanup(app, db);
  await allowOrigins(app, settings);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register((api) => addApi(api, parts));
  await app.register((web) => addWebRoutes(web, webRoot));
  return app;
}
