import { derivedId, type Entitlement } from '@rlt/records';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { put } from '@/domain/journal/journal';
import { isInForce } from '@/domain/subscription/entitlement';
import { createLocalBilling, type BillingMode } from '@/services/billing/localBilling';
import { openSubscriptionSettings } from '@/services/billing/systemSettings';
import { BillingFailure } from '@/services/billing/types';
import { deviceLocale } from '@/services/device';
import { onForeground } from '@/services/lifecycle';

import { saveEdits, useJournalStore } from './journal';

export { BILLING_MODES } from '@/services/billing/localBilling';
export type { Offer } from '@/services/billing/types';

export type BillingOutcome = 'entitled' | 'nothing' | BillingFailure['kind'];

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

export const useEntitled = (): boolean =>
  useSyncExternalStore(useJournalStore.subscribe, isEntitled);

/** Keeps the store's answer as the last known entitlement. A failure leaves that as it was. */
async function keep(answer: Promise<Entitlement | null>, derived = false): Promise<BillingOutcome> {
  try {
    const next = await answer;
    const known = lastKnown();
    if (next && (next.status !== known?.status || next.expiresAt !== known.expiresAt)) {
      await saveEdits([put('Entitlement', { ...next, id: derivedId('Entitlement') })], { derived });
    }
    return isEntitled() ? 'entitled' : 'nothing';
  } catch (error) {
    if (error instanceof BillingFailure) return error.kind;
    throw error;
  }
}

export const subscribeTo = (productId: string): Promise<BillingOutcome> =>
  keep(billing.purchase(productId));

export const restorePurchase = (): Promise<BillingOutcome> => keep(billing.restore());

// Saved as derived, so that a lapse seen here never overwrites a renewal made on another phone.
const askStore = (): void => void keep(billing.getEntitlement(), true);

const RECHECK_MS = 60_000;

export function followEntitlement(): () => void {
  askStore();
  const timer = setInterval(askStore, RECHECK_MS);
  const stops = [onForeground(askStore), useBillingMode.subscribe(askStore)];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
