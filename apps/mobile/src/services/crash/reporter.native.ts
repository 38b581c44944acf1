import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CrashReporter } from './types';

/** Null in a build without this platform's Google services file, which leaves Firebase out. */
function library(): typeof Crashlytics | null {
  if (!Constants.expoConfig?.extra?.crashReports?.[Platform.OS]) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws when not linked
  return require('@react-native-firebase/crashlytics');
}

export const reporter: CrashReporter = {
  record(error) {
    const crashlytics = library();
    crashlytics?.recordError(crashlytics.getCrashlytics(), error);
  },
  identify(accountId) {
    const crashlytics = library();
    return crashlytics?.setUserId(crashlytics.getCrashlytics(), accountId);
  },
};
