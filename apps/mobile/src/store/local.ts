import { recordError } from '@/services/crash';

import { thisDevice } from './device';

/** A value of the open account that stays on this device, and is wiped with the account. */
export function readLocal<Value>(key: string): Value | undefined {
  return thisDevice.state.account?.local.get(key) as Value | undefined;
}

/** Takes anything that JSON holds; `undefined` removes the key. False if it could not be stored. */
export async function writeLocal(key: string, value: unknown): Promise<boolean> {
  const { account } = thisDevice.state;
  try {
    await account?.local.set(key, value);
    return !!account;
  } catch (error) {
    recordError(error);
    return false;
  }
}
