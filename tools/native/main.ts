// Checks all that can be checked of the native apps without compiling them.
// Arguments choose stages: `npm run check:native -- projects`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject, checkWearProject } from './android';
import { checkAppleWatchSource } from './appleWatch';
import { checkBundles } from './bundles';
import { copyApps, prebuild } from './expo';
import type { Finding } from './findings';
import { checkWithFirebase, checkWithoutFirebase } from './firebase';
import { checkIosProject } from './ios';
import { checkIosManifests } from './iosManifests';
import { checkPatches } from './patches';

function checkProjects(scratch: string): Finding[] {
  const { mobile, wear } = copyApps(join(scratch, 'plain'));
  prebuild(mobile, 'all');
  prebuild(wear, 'android');
  return [
    ...checkIosProject(mobile),
    ...checkIosManifests(mobile),
    ...checkAndroidProject(mobile),
    ...checkWearProject(wear),
    ...checkWithoutFirebase(mobile),
    ...checkWithFirebase(copyApps(join(scratch, 'firebase')).mobile),
  ];
}

const STAGES: Record<string, (scratch: string) => Finding[]> = {
  sources: () => [...checkAppleWatchSource(), ...checkPatches()],
  projects: checkProjects,
  bundles: checkBundles,
};

function runStage(name: string): Finding[] {
  const stage = STAGES[name];
  const names = Object.keys(STAGES).join(', ');
  if (!stage) return [{ claim: `"${name}" is a stage`, problems: [`choose from ${names}`] }];
  const scratch = mkdtempSync(join(tmpdir(), 'run-lift-native-'));
  try {
    return stage(scratch);
  } catch (error) {
    return [{ claim: `The ${name} stage runs`, problems: [String(error)] }];
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

const wanted = process.argv.slice(2);
for (const name of wanted.length ? wanted : Object.keys(STAGES)) {
  console.log(`Checking ${name}…`);
  for (const { claim, problems } of runStage(name)) {
    console.log(`  ${problems.length ? 'FAIL' : 'ok  '} ${claim}`);
    for (const problem of problems) console.log(`         ${problem}`);
    if (problems.length) process.exitCode = 1;
  }
}
console.log(process.exitCode ? 'Some checks failed.' : 'All passed. Nothing native was compiled.');
