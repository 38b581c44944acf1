import compress from '@fastify/compress';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Knex } from 'knex';

import type { Settings } from './config/settings';
import { DiskSpace } from './db/diskSpace';
import { requireBearer } from './middlewares/bearer';
import { serveOpenApi, withSchemas } from './middlewares/openApi';
import { addRateLimit } from './middlewares/rateLimit';
import { addApiHeaders, allowOrigins } from './middlewares/headers';
import { acceptJsonOnly } from './middlewares/jsonBody';
import { loggingOptions, type LogSink } from './middlewares/logging';
import { sendError } from './middlewares/errors';
import { createAttemptLimiter, UNLIMITED_ATTEMPTS } from './modules/accounts/attempts';
import { addSignInRoutes } from './modules/accounts/routes';
import { addAccountRoutes, addResetRoutes } from './modules/accounts/securityRoutes';
import { tokenSecret } from './modules/accounts/tokenSecret';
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

/** A connection on which nothing has moved for this long is closed, as when a page is never read. */
export const STALL_MS = 30_000;

/** Signing in and deleting an account must work on a full disk. */
function useReserveWhenFull(app: FastifyInstance, disk: DiskSpace): void {
  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = (request, reply) =>
      disk.evenIfFull(async () => handler.call(app, request, reply));
  });
}

async function addApi(api: FastifyInstance, { db, settings }: ServerParts): Promise<void> {
  const disk = new DiskSpace(db);
  await disk.start();
  const signer = createSigner(await tokenSecret(db, settings));
  const attempts = settings.RATE_LIMIT ? createAttemptLimiter(db, signer) : UNLIMITED_ATTEMPTS;
  const services = { db, disk, signer, attempts };
  scheduleCleanup(api, db, disk);
  addApiHeaders(api);
  await addRateLimit(api, settings, signer);
  await serveOpenApi(api);
  addStatusRoute(withSchemas(api), db, disk);
  await api.register(async (accounts) => {
    useReserveWhenFull(accounts, disk);
    addSignInRoutes(withSchemas(accounts), services);
    addResetRoutes(withSchemas(accounts), services, settings);
    await accounts.register(async (signedIn) => {
      requireBearer(signedIn, db, signer);
      addAccountRoutes(withSchemas(signedIn), services);
    });
  });
  await api.register(async (sync) => {
    requireBearer(sync, db, signer);
    await addSyncRoutes(withSchemas(sync), db, disk, settings.QUOTA_MB * 2 ** 20);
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
    connectionTimeout: STALL_MS,
    // A request that arrives during a shutdown is served, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.addHook('onClose', () => db.destroy());
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  acceptJsonOnly(app);
  await allowOrigins(app, settings);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register((api) => addApi(api, parts));
  await app.register((web) => addWebRoutes(web, webRoot));
  return app;
}
