// Runs Expo's development server, with the API and the sample athlete behind the same port.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SAMPLE_SIGN_IN, serveSample } from '../sample/demoServer';
import { expoAddress } from './address';

/** The API's paths, so that Metro passes a new route on with no list to keep. */
async function pathsOf(api: string): Promise<string[]> {
  const { paths } = (await (await fetch(`${api}/openapi.json`)).json()) as { paths: object };
  return ['/openapi.json', ...Object.keys(paths)];
}

async function announceWhenUp(url: string): Promise<void> {
  const isUp = (): Promise<boolean> => fetch(`${url}/health`).then(Boolean, () => false);
  while (!(await isUp())) await sleep(200);
  console.log(`The app is at ${url}\nIt holds sample data, and keeps nothing once it stops.`);
}

async function dev(): Promise<number> {
  const { host, port } = await expoAddress(process.env);
  const api = await serveSample({ PORT: '0' });
  const env = {
    ...process.env,
    // With CI set, Metro does not watch files.
    CI: undefined,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // No debugger download, and no announcement on the local network.
    EXPO_UNSTABLE_HEADLESS: '1',
    // Empty, so that no shell or `.env` setting sends the sample to a real server.
    EXPO_PUBLIC_API_URL: '',
    EXPO_PUBLIC_SAMPLE_ACCOUNT: SAMPLE_SIGN_IN,
    DEV_API: JSON.stringify({ url: api, paths: await pathsOf(api) }),
  };
  const args = [require.resolve('expo/bin/cli'), 'start', '--host', host, '--port', String(port)];
  const cwd = join(__dirname, '../../apps/mobile');
  const expo = spawn(process.execPath, args, { cwd, env, stdio: 'inherit' });

  let isStopping = false;
  const stop = (): void => {
    isStopping = true;
    expo.kill();
  };
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, stop);
  void announceWhenUp(`http://127.0.0.1:${port}`);
  const [code] = (await once(expo, 'exit')) as [number | null];
  return isStopping ? 0 : (code ?? 1);
}

// The API runs in this process, so it ends when Expo does.
dev().then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
