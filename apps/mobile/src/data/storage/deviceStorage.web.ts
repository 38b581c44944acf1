import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import { inProcessLocks, type KeyValue } from './keyValue';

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
  // A page has Web Locks only over HTTPS or on localhost.
  exclusive: navigator.locks
    ? async (name, work) => await navigator.locks.request(name, work)
    : inProcessLocks(),
  onOutsideWrite(listener) {
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
