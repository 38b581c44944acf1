import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import type { WakeUps } from './types';

/** Started by `plugins/files/WatchMessageService.kt`. */
const WATCH_TASK = 'WatchMessage';
const INTERVAL_TASK = 'morning-read';
const INTERVAL_MINUTES = 30;

export const wakeUps: WakeUps | null = {
  onWatchMessage(work) {
    // The payload is the watch library's own envelope around our message.
    AppRegistry.registerHeadlessTask(
      WATCH_TASK,
      () =>
        async ({ payload }) =>
          work(JSON.parse(payload).json),
    );
  },
  onInterval: (work) => defineTask(INTERVAL_TASK, work),
  setIntervalOn: (on) =>
    on
      ? registerTaskAsync(INTERVAL_TASK, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(INTERVAL_TASK),
};
