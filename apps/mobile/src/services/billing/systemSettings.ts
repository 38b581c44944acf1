import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const PAGE = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

export const openSubscriptionSettings = async (): Promise<boolean> =>
  PAGE ? openURL(PAGE).catch(() => false) : false;
