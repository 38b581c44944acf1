import { derivedId, type Entitlement } from '@rlt/records';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { put } from '@/domain/journal/journal';
import { stopAll } from '@/domain/stopAll';
import { isInForce } from '@/domain/subscription/entitlement';
import { createLocalBilling, type BillingMode } from '@/services/billing/localBilling';
import { openSubscriptionSettings } from '@/services/billing/systemSettings';
import { BillingFailure } from '@/services/billing/types';
import { deviceLocale } from '@/services/device';
import { onForeground } from '@/services/lifecycle';

import { saveEdits, useJournalStore } from './journal';
import { syncNow } from './sync';

export { BILLING_MODES } from '@/services/billing/localBilling';
export type { Offer } from '@/services/billing/types';

export type BillingOutcome = 'entitled' | 'nothing' | 'unsaved' | BillingFailure['kind'];

/** The local store's switch. Only development builds can change it. */
export const useBillingMode = create<{ mode: BillingMode }>(() => ({ mode: 'normal' }));

const lastKnown = (): Entitlement | undefined => useJournalStore.getState().journal.Entitlement[0];

export const billing = createLocalBilling({
  stored: lastKnown,
  mode: () => useBillingMode.getState().mode,
  now: () => new Date(),
  locale: deviceLocale,
  openManage: openSubscriptionSettings,
});

export const isEntitled = (): boolean => isInForce(lastKnown(), Date.now());

const rechecks = new Set<() => void>();

function subscribe(recheck: () => void): () => void {
  rechecks.add(recheck);
  const stop = useJournalStore.subscribe(recheck);
  return () => {
    rechecks.delete(recheck);
    stop();
  };
}

export const useEntitled = (): boolean => useSyncExternalStore(subscribe, isEntitled);

/** A lapse by the clock is not stored: one wrong clock would end the subscription on every phone. */
function isNews(next: Entitlement): boolean {
  const known = lastKnown();
  if (next.expiresAt !== known?.expiresAt) return true;
  return next.status !== known.status && Date.now() < Date.parse(next.expiresAt);
}

/** Keeps the store's answer as the last known entitlement. A failure leaves that as it was. */
async function keep(answer: Promise<Entitlement | null>, derived = false): Promise<BillingOutcome> {
  try {
    const next = await answer;
    const isNew = next && isNews(next);
    const edits = isNew ? [put('Entitlement', { ...next, id: derivedId('Entitlement') })] : [];
    if (!(await saveEdits(edits, { derived }))) return 'unsaved';
    return isEntitled() ? 'entitled' : 'nothing';
  } catch (error) {
    if (error instanceof BillingFailure) return error.kind;
    throw error;
  }
}

export const subscribeTo = (productId: string): Promise<BillingOutcome> =>
  keep(billing.purchase(productId));

/** Syncs first, since the purchase may have been made on another phone a moment ago. */
export const restorePurchase = (): Promise<BillingOutcome> => keep(syncNow().then(billing.restore));

function askStore(): void {
  rechecks.forEach((recheck) => recheck());
  // Saved as derived, so that it never overwrites a purchase made on another phone.
  void keep(billing.getEntitlement(), true);
}

const RECHECK_MS = 60_000;

export function followEntitlement(): () => void {
  askStore();
  const timer = setInterval(askStore, RECHECK_MS);
  const stopListening = stopAll([onForeground(askStore), useBillingMode.subscribe(askStore)]);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
