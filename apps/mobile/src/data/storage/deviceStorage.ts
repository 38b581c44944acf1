import AsyncStorage from '@react-native-async-storage/async-storage';

import { inProcessLocks, type KeyValue } from './keyValue';

// AsyncStorage's `multiSet` throws on an empty batch.
export const deviceStorage: KeyValue = {
  async read(keys) {
    const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? undefined);
  },
  async write(values) {
    if (values.length > 0) await AsyncStorage.multiSet(values);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: () => AsyncStorage.getAllKeys(),
  exclusive: inProcessLocks(),
};
