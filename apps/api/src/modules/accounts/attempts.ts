import { normalizeIP } from '@fastify/rate-limit';
import type { Knex } from 'knex';

import { runSql } from '../../db/sql';
import { tooManyRequests } from '../../middlewares/errors';
import type { Signer } from './signer';

export const ATTEMPT_WINDOW_MS = 15 * 60_000;

/** The limit for one email is the loosest, so that a stranger cannot easily lock its owner out. */
export const ATTEMPT_LIMITS = { emailAtAddress: 5, address: 50, email: 50, signUps: 100 } as const;

/** Each has its own count, so wrong passwords do not stand in the way of a reset. */
const TRIES = ['password', 'code', 'mail'] as const;
type Try = (typeof TRIES)[number];

/** Counted in the database, so that more copies of the server allow no more guesses. */
export interface AttemptLimiter {
  countSignUp(ip: string): Promise<void>;
  /** Counts a try as failed before it is checked, so parallel guesses gain nothing. */
  countTry(kind: Try, email: string, ip: string): Promise<void>;
  clearTry(kind: Try, email: string, ip: string): Promise<void>;
  /** Removes every count that is about this email. */
  forget(email: string): Promise<void>;
}

export const UNLIMITED_ATTEMPTS: AttemptLimiter = {
  countSignUp: async () => {},
  countTry: async () => {},
  clearTry: async () => {},
  forget: async () => {},
};

const ANY = '*';

const COUNT_ONE = `
  insert into attempts (subject, address, tally, expires_at) values (?, ?, 1, ?)
  on conflict (subject, address) do update set
    tally = case when attempts.expires_at > ? then attempts.tally + 1 else 1 end,
    expires_at = case when attempts.expires_at > ?
      then attempts.expires_at else excluded.expires_at end
  returning tally, expires_at`;

export function createAttemptLimiter(db: Knex, { hmac }: Signer): AttemptLimiter {
  // One IPv6 customer has a whole /64 of addresses.
  const addressOf = (ip: string): string => hmac(normalizeIP(ip));

  const subjectOf = (kind: Try, email: string): string => hmac(`${kind} ${email}`);

  async function count(subject: string, address: string, limit: number): Promise<void> {
    const now = Date.now();
    const values = [subject, address, now + ATTEMPT_WINDOW_MS, now, now];
    const { rows } = await runSql<{ tally: number; expires_at: unknown }>(db, COUNT_ONE, values);
    const [row] = rows;
    if (row && row.tally > limit) throw tooManyRequests(Number(row.expires_at) - now);
  }

  async function takeBack(subject: string, address: string): Promise<void> {
    await db('attempts').where({ subject, address }).where('tally', '>', 0).decrement('tally');
  }

  return {
    countSignUp: (ip) => count('sign-up', addressOf(ip), ATTEMPT_LIMITS.signUps),
    // Narrowest first: a try that one limit stops does not use up the wider ones.
    async countTry(kind, email, ip) {
      await count(subjectOf(kind, email), addressOf(ip), ATTEMPT_LIMITS.emailAtAddress);
      await count(ANY, addressOf(ip), ATTEMPT_LIMITS.address);
      await count(subjectOf(kind, email), ANY, ATTEMPT_LIMITS.email);
    },
    async clearTry(kind, email, ip) {
      await db('attempts')
        .where({ subject: subjectOf(kind, email), address: addressOf(ip) })
        .delete();
      await takeBack(ANY, addressOf(ip));
      await takeBack(subjectOf(kind, email), ANY);
    },
    async forget(email) {
      const subjects = TRIES.map((kind) => subjectOf(kind, email));
      await db('attempts').whereIn('subject', subjects).delete();
    },
  };
}
