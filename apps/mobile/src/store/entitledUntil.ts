import { stopAll } from '@/domain/stopAll';
import { activeUntil } from '@/domain/subscription/entitlement';

import { useRecordStore } from './records';
import { useSyncState } from './sync';

const NO_KNOWN_END = Date.parse('9999-12-31');

/** In epoch ms. An entitlement that only a newer app can read is taken to hold. */
export const entitledUntil = (): number =>
  useSyncState.getState().unreadable.includes('Entitlement')
    ? NO_KNOWN_END
    : activeUntil(useRecordStore.getState().records.Entitlement[0]);

export function onEntitlementChange(listener: () => void): () => void {
  let seen = entitledUntil();
  function look(): void {
    if (seen === entitledUntil()) return;
    seen = entitledUntil();
    listener();
  }
  return stopAll([useRecordStore.subscribe(look), useSyncState.subscribe(look)]);
}
