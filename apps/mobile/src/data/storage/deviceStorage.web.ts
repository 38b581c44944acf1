import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValue } from './keyValue';
import { tabLocks } from './tabLocks';

const NAME = 'running-lifting-training';

// AsyncStorage would use localStorage here, which holds only 5 MB.
const database = createStore(NAME, 'values');
const otherTabs = new BroadcastChannel(NAME);
const tellOtherTabs = (): void => otherTabs.postMessage(null);

export const deviceStorage: KeyValue = {
  read: (wanted) => getMany<string>(wanted, database),
  write: (values) => setMany(values, database).then(tellOtherTabs),
  remove: (unwanted) => delMany(unwanted, database).then(tellOtherTabs),
  keys: () => keys<string>(database),
  exclusive: tabLocks(NAME),
  onOtherTabWrite(listener) {
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
