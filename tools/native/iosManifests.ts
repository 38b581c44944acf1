import { join } from 'node:path';

import { textOf } from './expo';
import { hasAll, holds, type Finding } from './findings';

const PRIVACY = 'PrivacyInfo.xcprivacy';
const DEFAULTS = 'NSPrivacyAccessedAPICategoryUserDefaults';

/** The text of the project's object that has the id. */
const objectOf = (project: string, id = 'none'): string =>
  new RegExp(`^\\t\\t${id} .*= {(?:.*};$|[^]*?^\\t\\t};)`, 'm').exec(project)?.[0] ?? '';

const idsIn = (text: string): string[] => text.match(/\b[0-9A-FX]{24}\b/g) ?? [];

/** Follows a target to its resources, their build files and the files that those name. */
function resourcesOf(project: string, target: string): string {
  const follow = (text: string): string[] => idsIn(text).map((id) => objectOf(project, id));
  const own = idsIn(project)
    .filter((id, index, all) => all.indexOf(id) === index)
    .map((id) => objectOf(project, id))
    .find((text) => text.includes('isa = PBXNativeTarget') && text.includes(`name = ${target};`));
  return follow(own ?? '')
    .filter((phase) => phase.includes('isa = PBXResourcesBuildPhase'))
    .flatMap(follow)
    .flatMap(follow)
    .join();
}

export function checkIosManifests(app: string): Finding[] {
  const ios = join(app, 'ios');
  const project = textOf(ios, 'RunLift.xcodeproj/project.pbxproj');
  const bundled = (target: string): string =>
    resourcesOf(project, target).includes(`${target}/${PRIVACY}`)
      ? textOf(ios, target, PRIVACY)
      : '';
  const leftOutOfWatch = /membershipExceptions = \([^)]*\)/.exec(project)?.[0] ?? '';
  return [
    hasAll(
      'iOS: the app starts in a scene',
      textOf(ios, 'RunLift/Info.plist') + textOf(ios, 'RunLift/AppDelegate.swift'),
      [
        '<key>UIApplicationSceneManifest</key>',
        '<string>EXExpoAppSceneDelegate</string>',
        'ExpoReactNativeFactoryProvider',
      ],
    ),
    hasAll("iOS: the app's privacy manifest gives its reasons", bundled('RunLift'), [
      DEFAULTS,
      'CA92.1',
      '1C8F.1',
    ]),
    hasAll("iOS: the widget's privacy manifest gives its reason", bundled('ExpoWidgetsTarget'), [
      DEFAULTS,
      '1C8F.1',
    ]),
    hasAll(
      "iOS: the watch's privacy manifest gives its reason",
      textOf(app, 'targets/watch', PRIVACY),
      [DEFAULTS, 'CA92.1'],
    ),
    holds(
      "iOS: the watch's target takes its manifest from its folder",
      !leftOutOfWatch.includes(PRIVACY),
    ),
  ];
}
