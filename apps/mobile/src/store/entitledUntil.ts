import { stopAll } from '@/domain/stopAll';
import { inForceUntil } from '@/domain/subscription/entitlement';

import { useJournalStore } from './journal';
import { useSyncState } from './sync';

const NO_KNOWN_END = Date.parse('9999-12-31');

/** In epoch ms. An entitlement that only a newer app can read is taken to hold. */
export const entitledUntil = (): number =>
  useSyncState.getState().unreadable.includes('Entitlement')
    ? NO_KNOWN_END
    : inForceUntil(useJournalStore.getState().journal.Entitlement[0]);

export function onEntitlementChange(listener: () => void): () => void {
  let seen = entitledUntil();
  function look(): void {
    if (seen === entitledUntil()) return;
    seen = entitledUntil();
    listener();
  }
  return stopAll([useJournalStore.subscribe(look), useSyncState.subscribe(look)]);
}
