import { join } from 'node:path';
import { runInNewContext } from 'node:vm';

import { MEDIUM_TEXTS, textsIn, TIMELINE } from '@/services/widgets/testing/timeline';

import { bundle, ROOT, textOf, widgetRuntime } from './expo';
import { exactly, hasAll, noneOf, type Finding } from './findings';
import { checkWithHermes } from './hermes';

// Each is a text that only a native adapter, or the library behind it, brings into a bundle.
const EVERY_PHONE = ['ExpoNotificationScheduler', 'NativeRNFBTurboCrashlytics', 'ExpoSecureStore'];
const IOS_ONLY = ['getHeartRateVariabilitySamples', 'WatchUserInfoReceived', 'TodayWidget'];
const ANDROID_ONLY = [
  'HeartRateVariabilityRmssd',
  'WearConnectivityTask',
  'RNWidgetBackgroundTask',
  'ExpoBackgroundTask',
  'ExpoIntentLauncher',
  '"WatchMessage"',
];
// From the libraries that decode a file's text and remember the builder's layouts.
const PLAIN_LIBRARIES = ['windows-1252', '`maxSize` must be'];
const WEAR = [
  'REQUEST_SCHEDULE_EXACT_ALARM',
  'WearConnectivityTask',
  'ExpoNotificationScheduler',
  'Subscription needed',
];

const found = (code: string, texts: string[]): string[] =>
  texts.filter((text) => code.includes(text));

/** The layout is in the bundle as a string, which the widget's process evaluates. */
function checkWidgetLayout(iosBundle: string, runtime: string): Finding {
  const literal = /(["'`])function\(props,environment\)(?:\\.|(?!\1).)*\1/.exec(iosBundle)?.[0];
  if (!literal) throw new Error("The iOS bundle does not hold the widget's layout as text.");
  const look = {
    link: 'runlift:///',
    ground: 'navy',
    ink: 'white',
    muted: 'grey',
    run: 'blue',
    lift: 'red',
  };
  const props = JSON.stringify({ content: TIMELINE[0]?.content, look });
  const tree = runInNewContext(`${runtime};
    globalThis.__expoWidgetLayout = eval('(' + ${literal} + ')');
    __expoWidgetRender(${props}, { widgetFamily: 'systemMedium' })`);
  return exactly(
    "The iOS bundle's widget draws in the widget runtime",
    textsIn(tree),
    MEDIUM_TEXTS,
  );
}

export function checkBundles(scratch: string): Finding[] {
  const ios = bundle(join(ROOT, 'apps/mobile'), 'ios', scratch);
  const android = bundle(join(ROOT, 'apps/mobile'), 'android', scratch);
  const wear = bundle(join(ROOT, 'apps/wear'), 'android', scratch);
  const sourceHash =
    /'(\w+)';/.exec(textOf(ROOT, 'apps/mobile/.cache/sourceHash.js'))?.[1] ?? 'a hash';
  return [
    ...Object.entries({ iOS: ios, Android: android }).map(([name, code]) =>
      hasAll(`The ${name} bundle holds the source hash and the plain libraries`, code, [
        sourceHash,
        ...PLAIN_LIBRARIES,
      ]),
    ),
    ...Object.entries({ iOS: ios, Android: android, 'Wear OS': wear }).flatMap(([name, code]) =>
      checkWithHermes(`The ${name} bundle`, code, scratch),
    ),
    hasAll('The iOS bundle holds its native adapters', ios, [...EVERY_PHONE, ...IOS_ONLY]),
    noneOf("The iOS bundle holds none of Android's", found(ios, ANDROID_ONLY)),
    checkWidgetLayout(ios, widgetRuntime(join(ROOT, 'apps/mobile'), scratch)),
    hasAll('The Android bundle holds its native adapters', android, [
      ...EVERY_PHONE,
      ...ANDROID_ONLY,
    ]),
    noneOf("The Android bundle holds none of iOS's", found(android, IOS_ONLY)),
    hasAll('The Wear OS bundle holds its screen and its adapters', wear, WEAR),
  ];
}
