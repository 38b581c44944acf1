import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import identity from '../../apps/mobile/identity.json';
import { filesIn, linkedLibraries, textOf } from './expo';
import { exactly, hasAll, holds, noneOf, type Finding } from './findings';

const { appId, version } = identity;

const keysOf = (plist: string): string[] =>
  [...plist.matchAll(/<key>(.*?)<\/key>/g)].map(([, key]) => key ?? '');

export function checkIosProject(app: string): Finding[] {
  const project = textOf(app, 'ios/RunLift.xcodeproj/project.pbxproj');
  const info = textOf(app, 'ios/RunLift/Info.plist');
  const entitlements = textOf(app, 'ios/RunLift/RunLift.entitlements');
  const widget = filesIn(join(app, 'ios/ExpoWidgetsTarget'), '')
    .filter((file) => /\.(swift|entitlements)$/.test(file))
    .map((file) => textOf(file))
    .join('\n');
  const libraries = linkedLibraries(app, 'ios');
  const pods = [...libraries.values()].flatMap((folder) => readdirSync(folder));
  const watchSettings = project
    .split('isa = XCBuildConfiguration')
    .filter((settings) => settings.includes('SDKROOT = watchos'));

  return [
    exactly('iOS: the entitlements are only those needed', keysOf(entitlements), [
      'com.apple.developer.healthkit',
      'com.apple.developer.healthkit.access',
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]),
    holds('iOS: clinical records are not asked for', !entitlements.includes('health-records')),
    exactly(
      'iOS: the only usage strings are for Health, so none for location or the microphone',
      // The development client's is removed from release builds by its own build step.
      keysOf(info).filter((key) => /UsageDescription$/.test(key) && !/LocalNetwork/.test(key)),
      ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'],
    ),
    hasAll('iOS: the Health strings are our own', info, ['score your recovery', 'never writes']),
    noneOf(
      'iOS: there is no background mode',
      keysOf(info).filter((key) => key === 'UIBackgroundModes'),
    ),
    hasAll('iOS: the link scheme is declared', info, ['<string>runlift</string>']),
    hasAll('iOS: the widget target is embedded', project, [
      `${appId}.widgets`,
      'ExpoWidgetsTarget.appex in ',
    ]),
    hasAll('iOS: the widget has both sizes', widget, [
      'TodayWidget',
      'systemSmall',
      'systemMedium',
    ]),
    holds(
      'iOS: the app and the widget share an app group',
      [entitlements, widget].every((text) => text.includes(`<string>group.${appId}</string>`)),
    ),
    hasAll('iOS: the watch target is embedded', project, [
      'Embed Watch Content',
      '../targets/watch',
    ]),
    hasAll('iOS: the watch target belongs to this app, at its version', watchSettings.join(), [
      `PRODUCT_BUNDLE_IDENTIFIER = ${appId}.watch;`,
      `WKCompanionAppBundleIdentifier = ${appId};`,
      `MARKETING_VERSION = ${version};`,
    ]),
    hasAll(
      'iOS: the native libraries are linked',
      [...libraries.keys()],
      [
        'react-native-health',
        'react-native-watch-connectivity',
        'expo-widgets',
        'expo-notifications',
      ],
    ),
    noneOf(
      "iOS: Android's background libraries are left out",
      [...libraries.keys()].filter((name) => /background-task|task-manager/.test(name)),
    ),
    noneOf(
      "iOS: no pod hides Apple's framework of the same name",
      pods.filter((file) => file === 'WatchConnectivity.podspec'),
    ),
  ];
}
