import { createHmac, createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';
import type { Knex } from 'knex';
import { z } from 'zod';

import { type TokenReply, uuid } from '@rlt/records';

import { lastingRandom } from '../../db/generated';
import { remembering } from '../../support/remembering';

export const ACCESS_LIFE_SEC = 15 * 60;

export interface Caller {
  accountId: string;
  signInId: string;
}

/** One link in a sign-in's chain of refresh tokens. */
export interface Grant extends Caller {
  generation: number;
}

export interface Access extends Caller {
  expiresAt: number;
}

export interface Signer {
  issue(grant: Grant): TokenReply;
  /** Checks the signature, and leaves the expiry to the caller. */
  readAccess(token: string): Access | undefined;
  readRefresh(token: string): Grant | undefined;
  /** A keyed hash, for counting tries by email or address without storing either. */
  disguise(text: string): string;
}

const claimsSchema = z.object({
  sub: uuid,
  sid: z.string(),
  gen: z.int32().default(0),
  exp: z.number().default(0),
});

export async function createSigner(db: Knex, givenSecret?: string): Promise<Signer> {
  const secret = givenSecret ?? (await lastingRandom(db, 'signing secret', 32));
  // Given a string, jsonwebtoken would first try it as a public key, on every call.
  const key = createSecretKey(Buffer.from(secret));

  function read(token: string, audience: string): (Grant & Access) | undefined {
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
      accessToken: jwt.sign({ sub, sid }, key, { audience: 'access', expiresIn: ACCESS_LIFE_SEC }),
      // With no timestamp, a repeated refresh gives the very same successor.
      refreshToken: jwt.sign({ sub, sid, gen }, key, { audience: 'refresh', noTimestamp: true }),
    }),
    readAccess: remembering((token: string) => read(token, 'access')),
    readRefresh: (token) => read(token, 'refresh'),
    disguise: (text) => createHmac('sha256', key).update(`attempt:${text}`).digest('hex'),
  };
}
