import type { CivilDate } from '@rlt/records';
import { useEffect, useState } from 'react';

import type { HealthWorkout } from '@/domain/readings/workouts';
import { onForeground } from '@/services/lifecycle';
import { readWorkouts } from '@/store/health';
import { loadSpan } from '@/store/records';

export interface HealthWorkouts {
  /** Undefined while the store is being read. */
  workouts?: HealthWorkout[] | 'failed';
  retry: () => void;
}

/** A day's runs in the health store. They are read again on return, when a watch may have synced. */
export function useHealthWorkouts(date: CivilDate): HealthWorkouts {
  const [read, setRead] = useState<{ date: CivilDate } & Pick<HealthWorkouts, 'workouts'>>();
  const [attempt, setAttempt] = useState(0);
  const retry = (): void => setAttempt((count) => count + 1);

  useEffect(() => onForeground(() => setAttempt((count) => count + 1)), []);
  useEffect(() => {
    let wanted = true;
    const span = { from: date, to: date };
    // The day's logs must be in the record set first, or a run could be offered twice.
    void loadSpan(span)
      .then(() => readWorkouts(span))
      .catch(() => 'failed' as const)
      .then((workouts) => wanted && setRead({ date, workouts }));
    return () => {
      wanted = false;
    };
  }, [date, attempt]);

  return { workouts: read?.date === date ? read.workouts : undefined, retry };
}
