import type { FastifyInstance } from 'fastify';
import type { Knex } from 'knex';

import type { Caller, Signer } from '../modules/accounts/signer';
import { expiredTokenError } from '../modules/accounts/signIns';
import { notSignedIn } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireBearer`. */
    caller: Caller;
  }
}

export const BEARER_SECURITY = [{ bearer: [] }];

/**
 * Checks the token before any body is read. Whether its sign-in is still valid is checked by each
 * route's own statement, so a deletion takes effect at once, on every copy, at no extra query.
 */
export function requireBearer(app: FastifyInstance, db: Knex, signer: Signer): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const access = token && signer.readAccess(token);
    if (!access) throw notSignedIn();
    if (access.expiresAt <= Date.now()) throw await expiredTokenError(db, access);
    request.caller = access;
  });
}
