// The Wear OS screen in a browser tab, linked to the phone app in another tab of the same origin.
import { browserLink } from '@rlt/watch';
import { AppRegistry } from 'react-native';

import { WatchApp } from '../src/WatchApp';
import { MEMORY_KEY, REST_OVER_PATTERN, type WatchDevice } from '../src/device/types';
import { createWatchController } from '../src/controller';

const dial = document.getElementById('dial') as HTMLElement;
const inReach = document.getElementById('in-reach') as HTMLInputElement;
const link = browserLink('watch');

const SHAKE = [0, -4, 4, -4, 4, 0].map((x) => ({ transform: `translateX(${x}px)` }));

const device: WatchDevice = {
  link: {
    send: (text) => inReach.checked && link.send(text),
    listen: (onMessage) => link.listen((text) => inReach.checked && onMessage(text)),
  },
  load: async () => localStorage.getItem(MEMORY_KEY),
  save: async (text) => localStorage.setItem(MEMORY_KEY, text),
  newId: () => crypto.randomUUID(),
  buzz() {
    if ('vibrate' in navigator) navigator.vibrate(REST_OVER_PATTERN);
    if (!matchMedia('(prefers-reduced-motion)').matches) dial.animate(SHAKE, 400);
  },
  // A tab's timers keep running, so a rest needs no guard.
  keepAwakeUntil() {},
  // `/watch/?alarms` asks as Android 14 does, though a tab has no such setting to open.
  ...(location.search === '?alarms' && { openAlarmSettings() {} }),
};

AppRegistry.registerComponent('watch', () => WatchApp);
AppRegistry.runApplication('watch', {
  rootTag: dial,
  initialProps: { controller: createWatchController(device) },
});
