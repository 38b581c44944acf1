import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { linkedLibraries, prebuild, textOf } from './expo';
import { hasAll, holds, noneOf, type Finding } from './findings';

const LIBRARIES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const PLATFORMS = ['ios', 'android'] as const;

const buildFiles = (app: string): string =>
  ['android/app/build.gradle', 'ios/Podfile', 'ios/RunLift/AppDelegate.swift']
    .map((file) => textOf(app, file))
    .join('\n');

const linked = (app: string): string[] =>
  PLATFORMS.flatMap((platform) =>
    [...linkedLibraries(app, platform).keys()]
      .filter((name) => LIBRARIES.includes(name))
      .map((name) => `${name} on ${platform}`),
  );

export const checkWithoutFirebase = (app: string): Finding[] => [
  noneOf('Without the Google services files, Firebase is left out', [
    ...linked(app),
    ...(buildFiles(app).match(/firebase|google-services/gi) ?? []),
  ]),
];

/** Prebuild only copies the two files, so empty ones will do. */
export function checkWithFirebase(app: string): Finding[] {
  writeFileSync(join(app, 'google-services.json'), '{}');
  writeFileSync(join(app, 'GoogleService-Info.plist'), '<plist version="1.0"><dict/></plist>');
  prebuild(app, 'all');
  return [
    hasAll(
      'With them, Crashlytics is linked',
      linked(app),
      PLATFORMS.flatMap((platform) => LIBRARIES.map((name) => `${name} on ${platform}`)),
    ),
    holds(
      'With them, a debug build reports too',
      JSON.parse(textOf(app, 'firebase.json'))['react-native'].crashlytics_debug_enabled === true,
    ),
    hasAll('With them, Crashlytics is set up', buildFiles(app), [
      'com.google.firebase.crashlytics',
      'com.google.gms.google-services',
      '$RNFirebaseDisableSPM = true',
      'FirebaseApp.configure()',
    ]),
  ];
}
