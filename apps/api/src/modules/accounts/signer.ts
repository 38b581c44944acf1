import { createHmac, createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { z } from 'zod';

import { type TokenReply, uuid } from '@rlt/records';

export const ACCESS_LIFE_SEC = 15 * 60;

export interface Caller {
  accountId: string;
  signInId: string;
}

/** One link in a sign-in's chain of refresh tokens. */
export interface Grant extends Caller {
  generation: number;
}

export interface Signer {
  issue(grant: Grant): TokenReply;
  readAccess(token: string): Caller | undefined;
  readRefresh(token: string): Grant | undefined;
  /** A keyed hash, for counting tries by email or address without storing either. */
  disguise(text: string): string;
}

const claimsSchema = z.object({ sub: uuid, sid: uuid, gen: z.int32().default(0) });

export function createSigner(secret: string): Signer {
  // Given a string, jsonwebtoken would first try it as a public key, on every call.
  const key = createSecretKey(Buffer.from(secret));

  function read(token: string, audience: string): Grant | undefined {
    try {
      const claims = claimsSchema.parse(
        jwt.verify(token, key, { audience, algorithms: ['HS256'] }),
      );
      return { accountId: claims.sub, signInId: claims.sid, generation: claims.gen };
    } catch {
      return undefined;
    }
  }

  return {
    issue: ({ accountId: sub, signInId: sid, generation: gen }) => ({
      userId: sub,
      accessToken: jwt.sign({ sub, sid }, key, { audience: 'access', expiresIn: ACCESS_LIFE_SEC }),
      // With no timestamp, a repeated refresh gives the very same successor.
      refreshToken: jwt.sign({ sub, sid, gen }, key, { audience: 'refresh', noTimestamp: true }),
    }),
    readAccess: (token) => read(token, 'access'),
    readRefresh: (token) => read(token, 'refresh'),
    disguise: (text) => createHmac('sha256', key).update(`attempt:${text}`).digest('hex'),
  };
}
