import { createHmac, createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { z } from 'zod';

import { type TokenReply, uuid } from '@rlt/records';

import { memoize } from '../../support/memoize';

export const ACCESS_TOKEN_TTL_SEC = 15 * 60;

export interface Caller {
  accountId: string;
  signInId: string;
}

/** What a refresh token holds. Each refresh raises the generation. */
export interface RefreshClaims extends Caller {
  generation: number;
}

export interface AccessClaims extends Caller {
  expiresAt: number;
}

export interface Signer {
  issue(claims: RefreshClaims): TokenReply;
  /** Checks the signature, and leaves the expiry to the caller. */
  readAccess(token: string): AccessClaims | undefined;
  readRefresh(token: string): RefreshClaims | undefined;
  /** A keyed hash, for counting tries by email or address without storing either. */
  hmac(text: string): string;
}

const claimsSchema = z.object({
  sub: uuid,
  sid: z.string(),
  gen: z.int32().default(0),
  exp: z.number().default(0),
});

export function createSigner(secret: string): Signer {
  // Given a string, jsonwebtoken would first try it as a public key, on every call.
  const key = createSecretKey(Buffer.from(secret));

  function read(token: string, audience: string): (RefreshClaims & AccessClaims) | undefined {
    try {
      const { sub, sid, gen, exp } = claimsSchema.parse(
        jwt.verify(token, key, { audience, algorithms: ['HS256'], ignoreExpiration: true }),
      );
      return { accountId: sub, signInId: sid, generation: gen, expiresAt: exp * 1000 };
    } catch {
      return undefined;
    }
  }

  return {
    issue: ({ accountId: sub, signInId: sid, generation: gen }) => ({
      userId: sub,
      signInId: sid,
      accessToken: jwt.sign({ sub, sid }, key, {
        audience: 'access',
        expiresIn: ACCESS_TOKEN_TTL_SEC,
      }),
      // With no timestamp, a repeated refresh gives the very same successor.
      refreshToken: jwt.sign({ sub, sid, gen }, key, { audience: 'refresh', noTimestamp: true }),
    }),
    readAccess: memoize((token: string) => read(token, 'access')),
    readRefresh: (token) => read(token, 'refresh'),
    hmac: (text) => createHmac('sha256', key).update(`attempt:${text}`).digest('hex'),
  };
}
