// npm runs this after an install in the checkout, and before it packs the checkout or a git URL.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { ensurePackages, INSTALLED } from './packages.mjs';
import { markFresh, ROOT } from './stale.mjs';

const run = (command) => execSync(command, { cwd: ROOT, stdio: ['ignore', 2, 2] });

if (existsSync(`${ROOT}/node_modules/patch-package`)) {
  run('patch-package --error-on-fail');
  markFresh(...INSTALLED);
} else {
  ensurePackages();
}
// The commands that call `npm ci` build only what they need; a package has to hold the build.
if (process.env.npm_command !== 'ci') run('node scripts/build.mjs');
