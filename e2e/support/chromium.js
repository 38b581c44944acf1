const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** `CHROMIUM`, or the first Chromium or Chrome on the PATH. Without one, Playwright uses its own. */
function findChromium() {
  const onPath = ['chromium', 'google-chrome']
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((dir) => join(dir, name)))
    .find((path) => existsSync(path));
  return process.env.CHROMIUM ?? onPath;
}

module.exports = { findChromium };
