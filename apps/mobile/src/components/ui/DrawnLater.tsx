import { useDeferredValue, type ReactNode } from 'react';

/** Holds the lower part of a page back until the top is painted, so that the page opens sooner. */
export function DrawnLater({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
