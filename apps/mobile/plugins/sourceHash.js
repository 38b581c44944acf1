const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const APP = join(require.resolve('../package.json'), '..');
const SOURCES = [join(APP, 'src'), join(APP, '../../packages/records/src')];
const PLACEHOLDER = join(APP, 'src/store/sourceHash.ts');
// A file, because Metro caches inlined environment variables from one build to the next.
const GENERATED = join(APP, '.cache/sourceHash.js');

function hashOfSources() {
  const hash = createHash('sha256').update(readFileSync(join(APP, '../../package-lock.json')));
  for (const folder of SOURCES) {
    const names = readdirSync(folder, { recursive: true }).filter((name) =>
      /\.(tsx?|json)$/.test(name),
    );
    for (const name of names.sort()) hash.update(readFileSync(join(folder, name)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Makes Metro bundle a hash of the app's sources in place of `src/store/sourceHash.ts`. */
function withSourceHash(config) {
  // In development the code changes while Metro runs, so each start counts as new code.
  const code = `export const SOURCE_HASH = __DEV__ ? String(Date.now()) : '${hashOfSources()}';\n`;
  mkdirSync(dirname(GENERATED), { recursive: true });
  if (!existsSync(GENERATED) || readFileSync(GENERATED, 'utf8') !== code)
    writeFileSync(GENERATED, code);

  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = (resolveRequest ?? context.resolveRequest)(context, name, platform);
    return found.filePath === PLACEHOLDER ? { ...found, filePath: GENERATED } : found;
  };
  return config;
}

module.exports = { withSourceHash };
