import type { ReactNode } from 'react';

import { useEntitled } from '@/store/entitlement';

import { PaywallScreen } from './PaywallScreen';

interface Props {
  /** Lets history, or a lift in progress, through without a subscription. */
  open?: boolean;
  children: ReactNode;
}

/** The one guard of every paid screen. It sits in the screen, so a deep link meets it too. */
export function SubscriptionGate({ open, children }: Props): ReactNode {
  return useEntitled() || open ? children : <PaywallScreen />;
}
