// Builds the browser app into dist/web when its sources have changed.
import { execFileSync } from 'node:child_process';
import { rebuildIfStale, ROOT } from './stale.mjs';

const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

await rebuildIfStale('dist/web', ['apps/mobile', 'packages', 'package-lock.json'], () =>
  execFileSync(
    process.execPath,
    [`${ROOT}/node_modules/expo/bin/cli`, 'export', '-p', 'web', '--output-dir', '../../dist/web'],
    { cwd: `${ROOT}/apps/mobile`, env: EXPO_ENV, stdio: ['ignore', 'ignore', 'inherit'] },
  ),
);
