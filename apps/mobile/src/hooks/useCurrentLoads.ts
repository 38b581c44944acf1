import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import { currentLoadsOf } from '@/domain/lifting/currentLoads';

import { useDayContext } from './useDay';

/** Each lift's training max or working load, as it stands today. */
export function useCurrentLoads(): LoadOrigin[] {
  const { records, today, liftCheckpoint } = useDayContext();
  return currentLoadsOf(records, today, liftCheckpoint);
}
