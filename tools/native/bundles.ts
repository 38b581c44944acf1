import { join } from 'node:path';

import { bundle, ROOT } from './expo';
import { hasAll, noneOf, type Finding } from './findings';

// Each is a text that only a native adapter, or the library behind it, brings into a bundle.
const EVERY_PHONE = ['ExpoNotificationScheduler', 'NativeRNFBTurboCrashlytics', 'ExpoSecureStore'];
const IOS_ONLY = ['getHeartRateVariabilitySamples', 'WatchUserInfoReceived', 'TodayWidget'];
const ANDROID_ONLY = [
  'HeartRateVariabilityRmssd',
  'WearConnectivityTask',
  'RNWidgetBackgroundTask',
];
const WEAR = ['WearConnectivityTask', 'ExpoNotificationScheduler', 'Subscription needed'];

const found = (code: string, texts: string[]): string[] =>
  texts.filter((text) => code.includes(text));

export function checkBundles(scratch: string): Finding[] {
  const ios = bundle(join(ROOT, 'apps/mobile'), 'ios', scratch);
  const android = bundle(join(ROOT, 'apps/mobile'), 'android', scratch);
  const wear = bundle(join(ROOT, 'apps/wear'), 'android', scratch);
  return [
    hasAll('The iOS bundle holds its native adapters', ios, [...EVERY_PHONE, ...IOS_ONLY]),
    noneOf("The iOS bundle holds none of Android's", found(ios, ANDROID_ONLY)),
    // Once compiled as ordinary code, these names would be minified away.
    hasAll("The iOS bundle holds the widget's layout as text", ios, ['widgetURL(look.link)']),
    hasAll('The Android bundle holds its native adapters', android, [
      ...EVERY_PHONE,
      ...ANDROID_ONLY,
    ]),
    noneOf("The Android bundle holds none of iOS's", found(android, IOS_ONLY)),
    hasAll('The Wear OS bundle holds its screen and its adapters', wear, WEAR),
  ];
}
