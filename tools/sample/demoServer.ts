import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Credentials } from '@rlt/records';

import { civilDateOf } from '@/domain/time/civil';

import { serve } from '../../apps/api/src/server';
import { demoAthlete } from './demoAthlete';
import { uploadAccount } from './upload';

const CREDENTIALS: Credentials = { email: 'sample@example.com', password: randomUUID() };

/** The sample's sign-in, in the form that the app's `config/sampleAccount` reads. */
export const SAMPLE_SIGN_IN = `${CREDENTIALS.email} ${CREDENTIALS.password}`;

/** A new folder that is removed when this process exits. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'rlt-demo-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts the server on a throwaway database that holds the sample athlete. Returns its address. */
export async function serveSample(
  address: { HOST?: string; PORT: string },
  webRoot?: string,
): Promise<string> {
  const env = { ...address, DATA_DIR: temporaryFolder(), LOG_LEVEL: 'warn' };
  const { url } = await serve({ webRoot, env });
  await uploadAccount(url, CREDENTIALS, (userId) => demoAthlete(civilDateOf(new Date()), userId));
  return url;
}
