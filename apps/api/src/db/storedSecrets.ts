import { randomBytes } from 'node:crypto';

import type { Knex } from 'knex';

/** Made on the first start and kept in the database, so every copy and every backup has it. */
export async function storedSecret(db: Knex, name: string, bytes: number): Promise<string> {
  await db('generated_values')
    .insert({ name, content: randomBytes(bytes).toString('base64url') })
    .onConflict('name')
    .ignore();
  const { content } = await db('generated_values').where({ name }).first('content');
  return content;
}
