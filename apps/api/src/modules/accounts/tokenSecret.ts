import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Knex } from 'knex';

import type { Settings } from '../../config/settings';
import { makeDataFolder } from '../../db/database';
import { isPostgres } from '../../db/sql';

export const SECRET_FILE = 'token-secret';

/** Where format 1 kept the secret itself. */
const OLD_SECRET = { name: 'signing secret' };
const SECRET_HASH = { name: 'signing secret hash' };

/** Linked into place, so that copies which start together all read one whole secret. */
function secretInFile(folder: string, first: string): string {
  const file = join(folder, SECRET_FILE);
  if (!existsSync(file)) {
    makeDataFolder(folder);
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, first, { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
}

/** Copies with different secrets would each refuse the other's tokens. */
async function requireSameAsOtherCopies(db: Knex, secret: string): Promise<void> {
  const content = createHash('sha256').update(secret).digest('hex');
  await db('generated_values')
    .insert({ ...SECRET_HASH, content })
    .onConflict('name')
    .ignore();
  if (
    await db('generated_values')
      .where({ ...SECRET_HASH, content })
      .first()
  )
    return;
  throw new Error(
    'Another copy of the server made the secret for this database. Set TOKEN_SECRET on every ' +
      `copy: to what that copy has in DATA_DIR/${SECRET_FILE}, or to a new one.`,
  );
}

/** The secret is never left in the database, so that a backup cannot sign tokens. */
export async function tokenSecret(db: Knex, settings: Settings): Promise<string> {
  const old = await db('generated_values').where(OLD_SECRET).first('content');
  const secret =
    settings.TOKEN_SECRET ??
    secretInFile(settings.DATA_DIR, old?.content ?? randomBytes(32).toString('base64url'));
  if (!settings.TOKEN_SECRET && isPostgres(db)) await requireSameAsOtherCopies(db, secret);
  if (old) await db('generated_values').where(OLD_SECRET).delete();
  return secret;
}
