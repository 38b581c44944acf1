import { derivedId, type Entitlement } from '@rlt/records';
import { useState, useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { putRecord } from '@/domain/records/recordSet';
import { stopAll } from '@/domain/stopAll';
import type { FailureCause } from '@/services/api/request';
import { createLocalBilling, type BillingMode } from '@/services/billing/localBilling';
import { openSubscriptionSettings } from '@/services/billing/systemSettings';
import { BillingFailure } from '@/services/billing/types';
import { deviceLocale } from '@/services/device';
import { onForeground } from '@/services/lifecycle';

import { entitledUntil, onEntitlementChange } from './entitledUntil';
import { saveEdits, useRecordStore } from './records';
import { syncNow, useSyncState } from './sync';

export { BILLING_MODES } from '@/services/billing/localBilling';
export type { SubscriptionOffer } from '@/services/billing/types';

export type BillingOutcome =
  'entitled' | 'nothing' | 'unsaved' | BillingFailure['kind'] | `unchecked.${FailureCause}`;

/** The local store's switch. Only development builds can change it. */
export const useBillingMode = create<{ mode: BillingMode }>(() => ({ mode: 'normal' }));

const lastKnown = (): Entitlement | undefined => useRecordStore.getState().records.Entitlement[0];

export const billing = createLocalBilling({
  stored: lastKnown,
  mode: () => useBillingMode.getState().mode,
  now: () => new Date(),
  locale: deviceLocale,
  openManage: openSubscriptionSettings,
});

export const isEntitled = (): boolean => Date.now() < entitledUntil();

const rechecks = new Set<() => void>();

function subscribe(recheck: () => void): () => void {
  rechecks.add(recheck);
  const stop = stopAll([useRecordStore.subscribe(recheck), onEntitlementChange(recheck)]);
  return () => {
    rechecks.delete(recheck);
    stop();
  };
}

export const useEntitled = (): boolean => useSyncExternalStore(subscribe, isEntitled);

/** Stays true once it has been, so that an expiry never takes away a form that is being filled in. */
export function useWasEntitled(): boolean {
  const entitled = useEntitled();
  const [was, setWas] = useState(entitled);
  if (entitled && !was) setWas(true);
  return was;
}

/**
 * An expiry seen only by this phone's clock is not stored: one wrong clock would end the
 * subscription on every phone.
 */
function shouldStore(next: Entitlement): boolean {
  const known = lastKnown();
  if (next.expiresAt !== known?.expiresAt) return true;
  return next.status !== known.status && Date.now() < Date.parse(next.expiresAt);
}

/** Keeps the store's answer as the last known entitlement. A failure leaves that as it was. */
async function storeEntitlement(
  answer: Promise<Entitlement | null>,
  derived = false,
): Promise<BillingOutcome> {
  try {
    const next = await answer;
    const isNew = next && shouldStore(next);
    const edits = isNew
      ? [putRecord('Entitlement', { ...next, id: derivedId('Entitlement') })]
      : [];
    if (!(await saveEdits(edits, { derived }))) return 'unsaved';
    return isEntitled() ? 'entitled' : 'nothing';
  } catch (error) {
    if (error instanceof BillingFailure) return error.kind;
    throw error;
  }
}

export const subscribeTo = (productId: string): Promise<BillingOutcome> =>
  storeEntitlement(billing.purchase(productId));

/** Syncs first, since the purchase may have been made on another phone a moment ago. */
export async function restorePurchase(): Promise<BillingOutcome> {
  await syncNow();
  const { failureCause } = useSyncState.getState();
  const outcome = await storeEntitlement(billing.restore());
  return outcome === 'nothing' && failureCause ? `unchecked.${failureCause}` : outcome;
}

function refreshEntitlement(): void {
  rechecks.forEach((recheck) => recheck());
  // Saved as derived, so that it never overwrites a purchase made on another phone.
  void storeEntitlement(billing.getEntitlement(), true);
}

const RECHECK_MS = 60_000;

export function startEntitlementChecks(): () => void {
  refreshEntitlement();
  const timer = setInterval(refreshEntitlement, RECHECK_MS);
  const stopListening = stopAll([
    onForeground(refreshEntitlement),
    useBillingMode.subscribe(refreshEntitlement),
  ]);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
