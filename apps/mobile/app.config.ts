import type { ConfigContext, ExpoConfig } from 'expo/config';

import identity from './identity.json';
import { firebaseFiles } from './plugins/firebaseFiles';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const { appId, name, version, navy } = identity;

const HEALTH_READS = [
  'HEART_RATE_VARIABILITY',
  'RESTING_HEART_RATE',
  'SLEEP',
  'EXERCISE',
  'DISTANCE',
  'HEART_RATE',
  'HEALTH_DATA_IN_BACKGROUND',
];

const healthPlugins: Plugins = [
  [
    'react-native-health',
    {
      healthSharePermission: `${name} reads your heart rate variability, resting heart rate and sleep to score your recovery, and your runs and their heart rate so that you need not type them.`,
      // The App Store wants this text from any app that links HealthKit's write calls.
      healthUpdatePermission: `${name} never writes to Health.`,
    },
  ],
  './plugins/withHealthRationale',
];

const WIDGET_DESCRIPTION = "Today's sessions, and the countdown to your race.";

const androidWidget = (widget: object): object => ({
  minHeight: '110dp',
  targetCellHeight: 2,
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
  ...widget,
});

/** The names here are the ones that `src/services/widgets` draws to. */
const widgetPlugins: Plugins = [
  './plugins/withWidgetPrivacy',
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appId}.widgets`,
      groupIdentifier: `group.${appId}`,
      widgets: [
        {
          name: 'TodayWidget',
          displayName: 'Today',
          description: WIDGET_DESCRIPTION,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        androidWidget({
          name: 'TodaySmall',
          label: 'Today',
          description: "Today's sessions.",
          minWidth: '110dp',
          targetCellWidth: 2,
        }),
        androidWidget({
          name: 'TodayMedium',
          label: 'Today and race',
          description: WIDGET_DESCRIPTION,
          minWidth: '250dp',
          targetCellWidth: 4,
        }),
      ],
    },
  ],
];

// An export makes no Xcode project, and would only print this plugin's warning about a team id.
const watchPlugins: Plugins = process.argv.includes('export') ? [] : ['@bacons/apple-targets'];

const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const FIREBASE_PODS = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const firebase = firebaseFiles(projectRoot);
  return {
    name,
    slug: 'running-lifting-training',
    version,
    scheme: 'runlift',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      appleTeamId: process.env.APPLE_TEAM_ID,
      googleServicesFile: firebase?.ios,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      privacyManifests: {
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            // Its own values, and those shared with the widget.
            NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
          },
        ],
      },
    },
    android: {
      package: appId,
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: navy },
      googleServicesFile: firebase?.android,
      // A restored backup would give two phones one device id, and health data stays off Google's.
      allowBackup: false,
      permissions: [
        ...HEALTH_READS.map((kind) => `android.permission.health.READ_${kind}`),
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      // Asked for by a library or by the project template, and never needed.
      blockedPermissions: identity.blockedPermissions,
    },
    web: { output: 'single', favicon: './assets/favicon.png', name: 'Running Lifting Training' },
    plugins: [
      './plugins/withoutUnusedRights',
      'expo-router',
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 240, backgroundColor: navy },
      ],
      [
        'expo-build-properties',
        {
          android: { minSdkVersion: 26 },
          // An app built with the iOS 27 SDK is stopped at launch without scenes.
          ios: { enableSceneSupport: true, ...(firebase && FIREBASE_PODS) },
        },
      ],
      ['./plugins/withStorageSize', { megabytes: 200 }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-notifications', { icon: './assets/mark.png', color: identity.coral }],
      '@react-native-community/datetimepicker',
      ...healthPlugins,
      ...widgetPlugins,
      ...watchPlugins,
      './plugins/withWatchMessageService',
      ...(firebase ? firebasePlugins : []),
    ],
    extra: { crashReports: firebase !== null },
    experiments: { typedRoutes: true, reactCompiler: true },
  };
}
