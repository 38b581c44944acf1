import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './expo';
import { noneOf, type Finding } from './findings';

const COMPILERS: Record<string, string> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

/**
 * These compile, and then fail on a phone. The linter bars them in our code, but not in a library.
 * Intl is left out: i18next names formatters that our texts never ask for.
 */
const MISSING = /\.toSorted\(|\b(?:Object|Map)\.groupBy\(|\bArray\.fromAsync\(/g;

export function checkWithHermes(label: string, code: string, scratch: string): Finding[] {
  const calls = noneOf(`${label} calls nothing that Hermes is known to lack`, [
    ...new Set(code.match(MISSING)),
  ]);
  const compiler = COMPILERS[`${process.platform} ${process.arch}`];
  if (!compiler) {
    console.log(`  skip ${label} is not compiled: Hermes has no compiler for this CPU`);
    return [calls];
  }
  const source = join(scratch, 'hermes.js');
  writeFileSync(source, code);
  const { status, stderr, error } = spawnSync(
    join(ROOT, 'node_modules/hermes-compiler/hermesc', compiler),
    ['-emit-binary', '-w', '-out', join(scratch, 'hermes.hbc'), source],
    { encoding: 'utf8' },
  );
  const problems = status === 0 ? [] : [String(error ?? stderr).slice(0, 500)];
  return [calls, { claim: `${label} compiles to Hermes bytecode`, problems }];
}
