// Builds the server and the browser app into dist/, each only when its sources have changed.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { rebuildIfStale, ROOT } from './stale.mjs';

const SHARED = ['packages', 'package-lock.json', 'scripts/build.mjs'];
const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

function node(folder, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const stdio = ['ignore', 'ignore', 'inherit'];
  execFileSync(process.execPath, args, { cwd: join(ROOT, folder), env, stdio });
}

await rebuildIfStale('dist/server', ['apps/api', ...SHARED], () =>
  build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/api/src/commands.ts'],
    outfile: 'dist/server/index.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  }),
);

await rebuildIfStale('dist/web', ['apps/mobile', 'apps/wear', ...SHARED], () => {
  const expo = join(ROOT, 'node_modules/expo/bin/cli');
  node('apps/mobile', expo, 'export', '--platform', 'web', '--output-dir', join(ROOT, 'dist/web'));
  node('.', 'apps/wear/buildWeb.mjs', 'dist/web/watch');
});
