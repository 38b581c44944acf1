import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { t } from '@/i18n';

import type { Notifier, PushPermission, SystemPages } from './types';

const ANDROID_12 = 31;

function permissionOf(answer: Notifications.NotificationPermissionsStatus): PushPermission {
  if (answer.granted) return 'granted';
  // Android 13 says "denied" before it has ever asked, so go by whether it can still ask.
  return answer.canAskAgain ? 'notAsked' : 'denied';
}

export const notifier: Notifier = {
  async prepare() {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const show = request.content.data?.channel !== 'rest';
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: show,
          shouldSetBadge: false,
        };
      },
    });
    if (Platform.OS !== 'android') return;
    // Android shows no permission prompt until the app has a channel.
    await Notifications.setNotificationChannelAsync('rest', {
      name: t('companions.channel.rest'),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    await Notifications.setNotificationChannelAsync('plan', {
      name: t('companions.channel.plan'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  ask: async () =>
    permissionOf(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),
  async post({ id, title, body, at, channel = 'plan' }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { channel },
        interruptionLevel: channel === 'rest' ? 'timeSensitive' : 'active',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: channel,
      },
    });
  },
  withdraw: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async withdrawAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

export const systemPages: SystemPages = {
  notifications: () => Linking.openSettings(),
  exactAlarms:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
};
