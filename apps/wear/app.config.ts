import type { ExpoConfig } from 'expo/config';

import identity from '../mobile/identity.json';

const config: ExpoConfig = {
  name: identity.name,
  slug: 'running-lifting-training-wear',
  version: identity.version,
  platforms: ['android'],
  backgroundColor: '#000000',
  icon: '../mobile/assets/icon.png',
  android: {
    // Wear OS passes messages only between apps with the same id and the same signing key.
    package: identity.appId,
    // The store needs a code that no phone build has.
    versionCode: 1_000_001,
    adaptiveIcon: { foregroundImage: '../mobile/assets/mark.png', backgroundColor: identity.navy },
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: identity.blockedPermissions,
  },
  plugins: [
    './plugins/withWearManifest',
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
  ],
};

export default config;
