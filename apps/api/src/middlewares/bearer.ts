import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Knex } from 'knex';

import type { AccessClaims, Caller, Signer } from '../modules/accounts/signer';
import { expiredTokenError } from '../modules/accounts/signIns';
import { notSignedIn } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireBearer`. */
    caller: Caller;
  }
}

export const BEARER_SECURITY = [{ bearer: [] }];

/** The claims of a token that we signed, expired or not. */
export function accessOf({ headers }: FastifyRequest, signer: Signer): AccessClaims | undefined {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  return token ? signer.readAccess(token) : undefined;
}

/**
 * Checks the token before any body is read. Whether its sign-in is still valid is checked by each
 * route's own statement, so a deletion takes effect at once, on every copy, at no extra query.
 */
export function requireBearer(app: FastifyInstance, db: Knex, signer: Signer): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const access = accessOf(request, signer);
    if (!access) throw notSignedIn();
    if (access.expiresAt <= Date.now()) throw await expiredTokenError(db, access);
    request.caller = access;
  });
}
