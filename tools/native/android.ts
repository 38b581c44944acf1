import { existsSync } from 'node:fs';
import { join } from 'node:path';

import identity from '../../apps/mobile/identity.json';
import privacy from '../../apps/mobile/src/i18n/en/privacy.json';
import { filesIn, linkedLibraries, textOf } from './expo';
import { exactly, hasAll, holds, noneOf, type Finding } from './findings';
import { wearMessagePath } from './patches';
import { syntaxErrors } from './syntax';

const MAIN = 'android/app/src/main';

function permissionsIn(manifest: string, removed: boolean): string[] {
  return [...manifest.matchAll(/<uses-permission\b[^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name = '']) => name.replace('android.permission.', ''));
}

/** The app's own and its libraries', less those that it blocks, much as Gradle would merge them. */
function mergedPermissions(manifest: string, libraries: Map<string, string>): string[] {
  const theirs = [...libraries.values()]
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => textOf(file));
  const blocked = permissionsIn(manifest, true);
  const asked = [manifest, ...theirs].flatMap((text) => permissionsIn(text, false));
  return [...new Set(asked)].filter((name) => !blocked.includes(name));
}

/** What the phone app and the Wear OS app must both get right. */
function checkEither(label: string, app: string): { findings: Finding[]; permissions: string[] } {
  const libraries = linkedLibraries(app, 'android');
  const permissions = mergedPermissions(textOf(app, MAIN, 'AndroidManifest.xml'), libraries);
  const findings = [
    noneOf(
      `${label}: no location, microphone, camera or storage permission is asked`,
      permissions.filter((name) => /LOCATION|RECORD_AUDIO|MICROPHONE|CAMERA|STORAGE/.test(name)),
    ),
    hasAll(`${label}: the rest alert has its permissions`, permissions, [
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]),
    hasAll(`${label}: it has the shared app id`, textOf(app, 'android/app/build.gradle'), [
      `applicationId '${identity.appId}'`,
    ]),
    hasAll(
      `${label}: the watch library is linked`,
      [...libraries.keys()],
      ['react-native-wear-connectivity'],
    ),
  ];
  return { findings, permissions };
}

export function checkAndroidProject(app: string): Finding[] {
  const { findings, permissions } = checkEither('Android', app);
  const manifest = textOf(app, MAIN, 'AndroidManifest.xml');
  const kotlin = filesIn(join(app, MAIN), '.kt');
  const component = (name: string): string =>
    new RegExp(`<(activity|service) android:name="[^"]*\\.${name}".*?</\\1>`, 's').exec(
      manifest,
    )?.[0] ?? '';
  const kotlinOf = (name: string): string =>
    kotlin
      .filter((file) => file.endsWith(`${name}.kt`))
      .map((file) => textOf(file))
      .join();
  return [
    ...findings,
    exactly(
      'Android: the health permissions are reads, and only those used',
      permissions.filter((name) => name.startsWith('health.')),
      [
        'HEART_RATE_VARIABILITY',
        'RESTING_HEART_RATE',
        'SLEEP',
        'EXERCISE',
        'DISTANCE',
        'HEART_RATE',
        'HEALTH_DATA_IN_BACKGROUND',
      ].map((kind) => `health.READ_${kind}`),
    ),
    hasAll(
      "Android: Health Connect's privacy link opens an activity of its own, with the privacy text",
      component('PrivacyActivity') +
        kotlinOf('PrivacyActivity') +
        textOf(app, MAIN, 'assets/privacy.html'),
      ['ACTION_SHOW_PERMISSIONS_RATIONALE', 'assets.open("privacy.html")', privacy.health.body],
    ),
    holds(
      'Android: on no version does that link lead to the main activity',
      /targetActivity="[^"]*\.PrivacyActivity"/.test(manifest) &&
        !component('MainActivity').includes('RATIONALE'),
    ),
    hasAll(
      "Android: a watch's message wakes the app",
      component('WatchMessageService') +
        kotlinOf('WatchMessageService') +
        textOf(app, 'android/app/build.gradle'),
      [
        'MESSAGE_RECEIVED',
        `android:path="${wearMessagePath()}"`,
        '"WatchMessage"',
        'play-services-wearable',
      ],
    ),
    hasAll('Android: both widgets are declared', manifest, ['.TodaySmall"', '.TodayMedium"']),
    hasAll('Android: backups are off', manifest, ['android:allowBackup="false"']),
    hasAll(
      'Android: the oldest system and the storage size are set',
      textOf(app, 'android/gradle.properties'),
      ['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=200'],
    ),
    noneOf(
      'Android: the Kotlin parses',
      kotlin.flatMap((file) => syntaxErrors(file, textOf(file))),
    ),
  ];
}

export function checkWearProject(app: string): Finding[] {
  const { findings, permissions } = checkEither('Wear OS', app);
  return [
    ...findings,
    noneOf(
      'Wear OS: no health permission is asked',
      permissions.filter((name) => name.startsWith('health.')),
    ),
    hasAll('Wear OS: it is marked as a watch app', textOf(app, MAIN, 'AndroidManifest.xml'), [
      'android.hardware.type.watch',
      'com.google.android.wearable.standalone',
    ]),
  ];
}
