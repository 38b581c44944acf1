import type { Entitlement } from '@rlt/records';

export interface SubscriptionOffer {
  productId: string;
  period: 'month' | 'year';
  /** In the local currency. */
  price: string;
  pricePerMonth: string;
  /** Null once the account has had its trial. */
  trialNotice: string | null;
}

export class BillingFailure extends Error {
  constructor(readonly kind: 'cancelled' | 'unreachable') {
    super(`Billing ${kind}`);
  }
}

/** Every call may reject with a `BillingFailure`. Null means that nothing was ever bought. */
export interface BillingService {
  getOffers(): Promise<SubscriptionOffer[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
  /** Opens the system's subscription settings. False on a device that has none. */
  openManage(): Promise<boolean>;
}
