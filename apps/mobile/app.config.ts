import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.runninglifting.training';
const NAVY = '#0D1B2A';

const config: ExpoConfig = {
  name: 'Run + Lift',
  slug: 'running-lifting-training',
  version: '0.1.0',
  scheme: 'runlift',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
  },
  web: { output: 'single', favicon: './assets/favicon.png', name: 'Running Lifting Training' },
  plugins: [
    'expo-router',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
