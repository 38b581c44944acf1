import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from './types';

/** Null in a build without the Google services files, which leaves Firebase out. */
function library(): typeof Crashlytics | null {
  if (!Constants.expoConfig?.extra?.crashReports) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws when not linked
  return require('@react-native-firebase/crashlytics');
}

export const reporter: CrashReporter = {
  start: () => void library()?.getCrashlytics(),
  record(error) {
    const crashlytics = library();
    crashlytics?.recordError(crashlytics.getCrashlytics(), error);
  },
  identify(accountId) {
    const crashlytics = library();
    return crashlytics?.setUserId(crashlytics.getCrashlytics(), accountId);
  },
};
