import memoizeOne from 'memoize-one';

import { SERVER_URL } from '@/config/server';
import { deviceStorage } from '@/data/storage/deviceStorage';
import { parseStored } from '@/data/storage/keyValue';
import { hasCheckpointShape } from '@/domain/lifting/checkpointShape';
import { recordError } from '@/services/crash';
import { newId } from '@/services/device';
import { isForeground } from '@/services/lifecycle';
import { tokenVault } from '@/services/tokens';
import { Device } from '@/sync/device';

import { SOURCE_HASH } from './sourceHash';

/**
 * The storage and sync engine, wired to this phone's storage, keychain and network. Screens reach
 * it through the other stores.
 */
export const thisDevice = new Device({
  storage: deviceStorage,
  vault: tokenVault,
  serverUrl: SERVER_URL,
  build: SOURCE_HASH,
  canReadSummary: memoizeOne((value: string) => hasCheckpointShape(parseStored(value))),
  fetch: (url, init) => fetch(url, init),
  now: () => Date.now(),
  random: Math.random,
  later(work, ms) {
    const timer = setTimeout(work, ms);
    return () => clearTimeout(timer);
  },
  newId,
  isForeground,
  report: recordError,
});
