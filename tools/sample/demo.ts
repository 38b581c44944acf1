// Serves the app on a throwaway database that holds one sample athlete.
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_SIGN_IN, serveSample, temporaryFolder } from './demoServer';

// Not the port of `npm start`, so that a browser keeps its real account apart from the sample.
const DEMO_PORT = '3001';

async function demo(): Promise<void> {
  const webRoot = temporaryFolder();
  cpSync(join(__dirname, '../../dist/web'), webRoot, { recursive: true });
  const page = join(webRoot, 'index.html');
  const tag = `<meta name="sample-account" content="${SAMPLE_SIGN_IN}">`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tag}</head>`));

  const { HOST, PORT = DEMO_PORT } = process.env;
  const url = await serveSample({ HOST, PORT }, webRoot);
  console.log(`The demo is at ${url}\nIt holds sample data, and keeps nothing once it stops.`);
}

demo().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
