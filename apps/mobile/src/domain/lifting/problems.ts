import type { LiftPreferences, LiftProgramId, WeekPreferences } from '@rlt/records';

import { ownExercises, type ExerciseRecords } from '../exercises/catalogue';
import { isOwnRoutine } from './programs';
import { workoutsOf } from './workouts';

/** `workout` counts from 1. */
export type LiftingProblem = { code: 'lifting' } & (
  | { problem: 'emptyRoutine' | 'nothingToLift' }
  | { problem: 'emptyWorkout'; workout: number }
  | { problem: 'repeatedExercise'; workout: number; exercise: string }
);

/** Why these choices make no program that can be lifted. */
export function liftingProblem(
  program: LiftProgramId,
  preferences: LiftPreferences = {},
): LiftingProblem | null {
  const code = 'lifting';
  const { routine = [] } = preferences;
  if (isOwnRoutine(program)) {
    if (routine.flat().length === 0) return { code, problem: 'emptyRoutine' };
    for (const [index, items] of routine.entries()) {
      const workout = index + 1;
      if (items.length === 0) return { code, problem: 'emptyWorkout', workout };
      const exercise = items
        .map((item) => item.exercise)
        .find((id, at, ids) => ids.indexOf(id) < at);
      if (exercise) return { code, problem: 'repeatedExercise', workout, exercise };
    }
  }
  const hasWork = workoutsOf(program, preferences).some((workout) => workout.hasWork);
  return hasWork ? null : { code, problem: 'nothingToLift' };
}

/** Notes which of the athlete's own exercises are heavy leg work, since the builder reads no records. */
export function withOwnLegWork(
  records: ExerciseRecords,
  asked: WeekPreferences = {},
): WeekPreferences {
  const { ownLegWork: before = [], ...preferences } = asked;
  const own = ownExercises(records);
  const ownLegWork = [
    // One that was deleted may still be in a workout.
    ...before.filter((id) => !own.some((exercise) => exercise.id === id)),
    ...own.filter(({ lowerBody }) => lowerBody).map(({ id }) => id),
  ];
  return ownLegWork.length > 0 ? { ...preferences, ownLegWork } : preferences;
}
