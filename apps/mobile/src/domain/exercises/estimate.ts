import type { MainLift } from '@rlt/records';

import type { ExerciseInfo } from './catalogue';

export type OneRepMaxes = Partial<Record<MainLift, number>>;

/** An own exercise says little about itself, so its guess is a low one. */
const OWN_SHARE = { barbell: 0.6, machine: 0.5, cable: 0.4, dumbbell: 0.2, other: 0.2 };

/** A first session leaves several reps in hand. */
const FIRST_TIME_SHARE = 0.85;

/** Its likely 1RM, from the main lifts'. It is 0 at bodyweight. */
export function estimateOneRepMax(exercise: ExerciseInfo, maxes: OneRepMaxes): number {
  const { equipment, estimate, lowerBody } = exercise;
  if (equipment === 'bodyweight') return 0;
  const like = estimate?.like ?? (lowerBody ? 'squat' : 'press');
  return (maxes[like] ?? 0) * (estimate?.share ?? OWN_SHARE[equipment]);
}

/** An unrounded first load for sets of so many reps. */
export const estimateLoad = (exercise: ExerciseInfo, maxes: OneRepMaxes, reps: number): number =>
  (estimateOneRepMax(exercise, maxes) / (1 + reps / 30)) * FIRST_TIME_SHARE;
