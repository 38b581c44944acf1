import { hash, verify } from '@node-rs/argon2';

/** Argon2id is the library's default algorithm. The work runs off the main thread. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose an accented letter. */
const normalizePassword = (password: string): string => password.normalize('NFKC');

export const digestPassword = (password: string): Promise<string> =>
  hash(normalizePassword(password), COST);

/** Does the same work for an unknown account, so that the time taken does not give it away. */
export async function passwordMatches(password: string, digest?: string): Promise<boolean> {
  if (digest) return verify(digest, normalizePassword(password));
  await digestPassword(password);
  return false;
}
