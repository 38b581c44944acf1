import compress from '@fastify/compress';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Knex } from 'knex';

import type { Settings } from './config/settings';
import { generatedSecret } from './db/secret';
import { requireBearer } from './middlewares/bearer';
import { describeRoutes, withSchemas } from './middlewares/describe';
import { addSecurityHeaders, limitFloods } from './middlewares/guards';
import { acceptJsonOnly } from './middlewares/jsonBody';
import { loggingOptions, type LogSink } from './middlewares/logging';
import { answerError } from './middlewares/refusals';
import { sharedAttempts, UNLIMITED_ATTEMPTS } from './modules/accounts/attempts';
import { addErasureRoute, addSignInRoutes } from './modules/accounts/routes';
import { createSigner } from './modules/accounts/signer';
import { keepSweeping } from './modules/accounts/sweep';
import { addStatusRoute } from './modules/status/routes';
import { addSyncRoutes } from './modules/sync/routes';
import { addWebRoutes } from './modules/web/routes';

export interface AppParts {
  /** Closed with the app. */
  db: Knex;
  settings: Settings;
  /** The folder of the browser build. */
  webRoot?: string;
  /** Standard output by default. */
  logTo?: LogSink;
}

async function addApi(api: FastifyInstance, { db, settings }: AppParts): Promise<void> {
  const signer = createSigner(settings.TOKEN_SECRET ?? (await generatedSecret(db)));
  const attempts = settings.RATE_LIMIT ? sharedAttempts(db, signer) : UNLIMITED_ATTEMPTS;
  api.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  await limitFloods(api, settings);
  addStatusRoute(withSchemas(api), db);
  addSignInRoutes(withSchemas(api), db, signer, attempts);
  await api.register(async (signedIn) => {
    requireBearer(signedIn, signer);
    addErasureRoute(withSchemas(signedIn), db, signer);
    addSyncRoutes(withSchemas(signedIn), db);
  });
}

/** The whole server, not yet listening. */
export async function assembleServer(parts: AppParts): Promise<FastifyInstance> {
  const { db, settings, webRoot, logTo } = parts;
  const app = fastify({
    ...loggingOptions(settings.LOG_LEVEL, logTo),
    trustProxy: settings.TRUST_PROXY ?? false,
    // Only a push may be larger, and only once its token has been checked.
    bodyLimit: 16 * 1024,
    requestTimeout: 120_000,
    // A request that arrives during a shutdown is served, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.addHook('onClose', () => db.destroy());
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  acceptJsonOnly(app);
  keepSweeping(app, db);
  await addSecurityHeaders(app, settings);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await describeRoutes(app);
  await app.register((api) => addApi(api, parts));
  await addWebRoutes(app, webRoot);
  return app;
}
