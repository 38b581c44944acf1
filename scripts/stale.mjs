import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|testing|.*\.test\.tsx?|expo-env\.d\.ts)$/;

function filesUnder(path) {
  if (!existsSync(join(ROOT, path)) || NOT_SOURCE.test(basename(path))) return [];
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

const stampOf = (output) => join(ROOT, output, '.made-from');

/** Whether the folder `output` was last made from anything but these sources as they are now. */
export const isStale = (output, sources) =>
  !existsSync(stampOf(output)) || readFileSync(stampOf(output), 'utf8') !== fingerprint(sources);

export const markFresh = (output, sources) => writeFileSync(stampOf(output), fingerprint(sources));

export async function rebuildIfStale(output, sources, make) {
  if (!isStale(output, sources)) return;
  console.error(`Building ${output}…`);
  await make();
  markFresh(output, sources);
}
