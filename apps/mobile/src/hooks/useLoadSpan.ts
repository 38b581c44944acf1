import { useEffect } from 'react';

import type { DateSpan } from '@/domain/time/civil';
import { firstLoadedDay, loadSpan } from '@/store/records';

/** Brings a span into the record set when it is older than the months that are always there. */
export function useLoadSpan({ from, to }: DateSpan): void {
  useEffect(() => {
    if (from < firstLoadedDay()) void loadSpan({ from, to });
  }, [from, to]);
}
