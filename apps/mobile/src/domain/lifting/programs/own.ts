import type { RoutineItem } from '@rlt/records';

import { work, type LiftProgram } from './program';

const DAY_COUNTS = [1, 2, 3, 4, 5, 6];

/** Like items share their load, and a heavy and a light day of one exercise each keep their own. */
export const trackOf = ({ track, reps, kg }: RoutineItem): string => track ?? `${reps}×${kg ?? ''}`;

export const ownProgram = (routine: readonly RoutineItem[][] = []): LiftProgram => ({
  template: {
    id: 'own',
    name: 'own',
    cycleDays: 7,
    slots: routine.flatMap((items, dayIndex) =>
      items.map((item) => ({
        ...work(100, item.reps, item.sets),
        dayIndex,
        exercise: item.exercise,
        kg: item.kg,
        track: trackOf(item),
      })),
    ),
  },
  progression: 'linear',
  liftsPerWeek: [...new Set([routine.length || 1, ...DAY_COUNTS])],
  startShare: 0.7,
  switchShare: 0.7,
  smallSteps: true,
  missesBeforeCut: 3,
});
