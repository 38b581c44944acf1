import type { WatchLink } from '@rlt/watch';
import {
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { stopAll } from '@/domain/stopAll';

// Being out of reach is normal, and the application context covers it.
const ignore = (): void => {};

export const watchLink: WatchLink = {
  send(json) {
    // The context waits for a watch app that is closed; the message is quick for one that is open.
    updateApplicationContext({ json });
    sendMessage({ json }, ignore, ignore);
  },
  listen(onMessage) {
    return stopAll([
      watchEvents.on('message', (message) => onMessage(message?.json)),
      watchEvents.on('user-info', (queued) => queued.forEach((item) => onMessage(item?.json))),
    ]);
  },
};
