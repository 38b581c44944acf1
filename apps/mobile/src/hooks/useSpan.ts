import { useEffect } from 'react';

import type { DateSpan } from '@/domain/time/civil';
import { journalStart, loadSpan } from '@/store/journal';

/** Brings a span into the journal when it is older than the months that are always there. */
export function useSpan({ from, to }: DateSpan): void {
  useEffect(() => {
    if (from < journalStart()) void loadSpan({ from, to });
  }, [from, to]);
}
