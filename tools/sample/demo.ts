// Serves the app on a throwaway database that holds one sample athlete.
import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { civilDateOf } from '@/domain/time/civil';

import { serve } from '../../apps/api/src/server';
import { demoAthlete } from './demoAthlete';
import { uploadAccount } from './upload';

// Not the port of `npm start`, so that a browser keeps its real account apart from the sample.
const DEMO_PORT = '3001';

async function demo(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'rlt-demo-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  const credentials = { email: 'sample@example.com', password: randomUUID() };

  const webRoot = join(folder, 'web');
  cpSync(join(__dirname, '../../dist/web'), webRoot, { recursive: true });
  const page = join(webRoot, 'index.html');
  const tag = `<meta name="sample-account" content="${credentials.email} ${credentials.password}">`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tag}</head>`));

  const { HOST, PORT = DEMO_PORT } = process.env;
  const env = { HOST, PORT, DATA_DIR: join(folder, 'data'), LOG_LEVEL: 'warn' };
  const { url } = await serve({ webRoot, env });
  await uploadAccount(url, credentials, (userId) => demoAthlete(civilDateOf(new Date()), userId));
  console.log(`The demo is at ${url}\nIt holds sample data, and keeps nothing once it stops.`);
}

demo().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
