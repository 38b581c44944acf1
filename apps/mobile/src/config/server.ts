import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { chooseServerUrl } from './serverUrl';

/** Undefined in a phone build that has no usable address; Welcome then says so. */
export const SERVER_URL = chooseServerUrl({
  setting: process.env.EXPO_PUBLIC_API_URL,
  pageOrigin: Platform.OS === 'web' ? globalThis.location?.origin : undefined,
  devServerHost: Constants.expoConfig?.hostUri,
  release: !__DEV__,
});
