import type { FastifyInstance } from 'fastify';

import type { Caller, Signer } from '../modules/accounts/signer';
import { notSignedIn } from './refusals';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireBearer`. */
    caller: Caller;
  }
}

export const BEARER_SECURITY = [{ bearer: [] }];

/**
 * Checks the token before any body is read. Whether its sign-in still stands is checked by each
 * route's own statement, so a deletion takes effect at once, on every copy, at no extra query.
 */
export function requireBearer(app: FastifyInstance, signer: Signer): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', (request, _reply, done) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && signer.readAccess(token);
    if (!caller) return done(notSignedIn());
    request.caller = caller;
    done();
  });
}
