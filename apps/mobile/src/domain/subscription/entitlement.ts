import type { Entitlement } from '@rlt/records';

export const TRIAL_LENGTH_DAYS = 7;

/** The last known entitlement holds until it expires, whether or not the store can be reached. */
export function isInForce(entitlement: Entitlement | undefined, nowMs: number): boolean {
  return (
    !!entitlement && entitlement.status !== 'expired' && nowMs < Date.parse(entitlement.expiresAt)
  );
}
