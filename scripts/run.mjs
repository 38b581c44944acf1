// The npm commands. Each first installs and builds whatever is missing or stale.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ensureBrowser } from './browser.mjs';
import { ensurePackages } from './packages.mjs';
import { ROOT } from './stale.mjs';

/** Runs Node in the foreground, and ends this process with it if it fails. */
async function node(...args) {
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: 'inherit' });
  const forward = (signal) => child.kill(signal);
  process.on('SIGINT', forward).on('SIGTERM', forward);
  const [code] = await once(child, 'exit');
  process.off('SIGINT', forward).off('SIGTERM', forward);
  if (code !== 0) process.exit(code ?? 1);
}

const build = () => node('scripts/build.mjs');
const typeScript = (file, args) => node('--import', 'tsx', file, ...args);

const COMMANDS = {
  async start() {
    await build();
    await node('bin/running-lifting-training.js');
  },
  async demo() {
    await build();
    await typeScript('tools/sample/demo.ts', []);
  },
  dev: () => typeScript('tools/dev/main.ts', []),
  async test() {
    await node('node_modules/jest/bin/jest.js');
    await build();
    ensureBrowser();
    await node('node_modules/@playwright/test/cli.js', 'test');
  },
  async bench(args) {
    await build();
    ensureBrowser();
    await typeScript('bench/main.ts', args);
  },
  inspect: (args) => typeScript('tools/inspect/main.ts', args),
  native: (args) => typeScript('tools/native/main.ts', args),
};

const [command, ...args] = process.argv.slice(2);
ensurePackages();
await COMMANDS[command](args);
