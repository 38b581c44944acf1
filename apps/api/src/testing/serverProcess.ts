import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from '../../../../package.json';
import type { Environment } from '../config/settings';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Signals the process, and gives its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** As it ships: one CommonJS file beside its npm dependencies. */
function bundleServer(): string {
  const outfile = join(__dirname, `../../../../.cache/api-${randomUUID()}.cjs`);
  buildSync({
    entryPoints: [join(__dirname, '../main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    external: Object.keys(dependencies),
  });
  return outfile;
}

/** The production server in a process of its own, on a free port of the loopback address. */
export async function spawnServer(env: Environment): Promise<ServerProcess> {
  const bundle = bundleServer();
  const child = spawn(process.execPath, [bundle], {
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMIT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text: Buffer) => {
      const address = /http:\/\/[\d.:]+/.exec(text.toString());
      if (address) resolve(address[0]);
    });
    void exited.then((code) => reject(new Error(`The server exited with ${code}.`)));
  }).finally(() => rmSync(bundle));
  return {
    url,
    pid: child.pid!,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
