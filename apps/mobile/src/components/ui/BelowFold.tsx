import { useDeferredValue, type ReactNode } from 'react';

/** Draws what needs a scroll to be seen just after the rest, so that a page opens sooner. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
