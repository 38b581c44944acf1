import type { Entitlement } from '@rlt/records';

export const TRIAL_LENGTH_DAYS = 7;

/** The moment in ms at which an entitlement ends; 0 when there is none, or it has been ended. */
export const activeUntil = (entitlement: Entitlement | undefined): number =>
  entitlement && entitlement.status !== 'expired' ? Date.parse(entitlement.expiresAt) : 0;

/** The last known entitlement holds until it expires, whether or not the store can be reached. */
export const isEntitlementActive = (entitlement: Entitlement | undefined, nowMs: number): boolean =>
  nowMs < activeUntil(entitlement);
