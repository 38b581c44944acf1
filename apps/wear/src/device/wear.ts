import AsyncStorage from '@react-native-async-storage/async-storage';
import { wearLink } from '@rlt/watch';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { Linking, Platform, Vibration } from 'react-native';
import { sendMessage, watchEvents } from 'react-native-wear-connectivity';

import { strings } from '../strings';
import { MEMORY_KEY, REST_OVER_PATTERN, type WatchDevice } from './types';

/** From this version on, exact alarms start out refused. */
const ANDROID_14 = 34;
const REST = 'rest';
/** Android's patterns begin with a pause. */
const PATTERN = [0, ...REST_OVER_PATTERN];

/** Timers stop when the app leaves the screen, so keep it on, and leave a notification in case. */
async function keepAwakeUntil(endsAt: number | null): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(REST);
  if (endsAt === null) return deactivateKeepAwake(REST);
  await activateKeepAwakeAsync(REST);
  await Notifications.setNotificationChannelAsync(REST, {
    name: strings.rest,
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: PATTERN,
  });
  if (!(await Notifications.requestPermissionsAsync()).granted) return;
  // With no handler set, it stays silent while the app is in front and buzzes for itself.
  await Notifications.scheduleNotificationAsync({
    identifier: REST,
    content: { title: strings.restOver },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: endsAt,
      channelId: REST,
    },
  });
}

function openAlarmSettings(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    // Not every watch has that page.
    .catch(() => Linking.openSettings())
    .catch(console.warn);
}

let guarding = Promise.resolve();

export const wearDevice: WatchDevice = {
  link: wearLink({ sendMessage, watchEvents }),
  load: () => AsyncStorage.getItem(MEMORY_KEY),
  save: (text) => AsyncStorage.setItem(MEMORY_KEY, text),
  openAlarmSettings: Number(Platform.Version) >= ANDROID_14 ? openAlarmSettings : undefined,
  newId: randomUUID,
  buzz: () => Vibration.vibrate(PATTERN),
  keepAwakeUntil(endsAt) {
    guarding = guarding.then(() => keepAwakeUntil(endsAt)).catch(console.warn);
  },
};
