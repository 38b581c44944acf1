import type { LoadOrigin } from '@/domain/lifting/origins';
import { standingsOf } from '@/domain/lifting/standings';

import { useDayContext } from './useDay';

/** Each lift's training max or working load, as it stands today. */
export function useStandings(): LoadOrigin[] {
  const { journal, today, liftCheckpoint } = useDayContext();
  return standingsOf(journal, today, liftCheckpoint);
}
