import { randomBytes } from 'node:crypto';

import type { Knex } from 'knex';

/** Made on the first start and kept in the database, so every copy and every backup has it. */
export async function generatedSecret(db: Knex): Promise<string> {
  const name = 'signing';
  await db('secrets')
    .insert({ name, secret: randomBytes(32).toString('base64url') })
    .onConflict('name')
    .ignore();
  const { secret } = await db('secrets').where({ name }).first('secret');
  return secret;
}
