import { useEffect } from 'react';

import type { DateSpan } from '@/domain/time/civil';
import { firstLoadedDay, loadSpan } from '@/store/records';

/** Loads a span of days into the record set, if it is older than the months loaded at start. */
export function useLoadSpan({ from, to }: DateSpan): void {
  useEffect(() => {
    if (from < firstLoadedDay()) void loadSpan({ from, to });
  }, [from, to]);
}
