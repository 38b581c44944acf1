import {
  LIMITS,
  routineItemSchema,
  type LiftPreferences,
  type PlannedLift,
  type PrescribedSet,
} from '@rlt/records';
import { z } from 'zod';

import { isBundled } from '@/domain/exercises/bundled';
import type { LiftPrescription } from '@/domain/lifting/prescribe';

const exercise = z
  .string()
  .refine(isBundled, 'No exercise has this id. "inspect exercises" lists them.');

/** The fields of `inspect build` that change what is lifted. */
export const liftingFields = {
  swaps: z
    .record(z.string(), exercise.nullable())
    .refine(
      (swaps) => Object.keys(swaps).every(isBundled),
      'A key is not an id of "inspect exercises".',
    )
    .nullish(),
  routine: z
    .array(z.array(routineItemSchema.extend({ exercise })).max(LIMITS.exercisesPerWorkout.max))
    .max(LIMITS.workouts.max, `A routine has 1 to ${LIMITS.workouts.max} workouts.`)
    .nullish(),
};

export const liftPreferences = ({
  swaps,
  routine,
}: z.infer<z.ZodObject<typeof liftingFields>>): LiftPreferences => ({
  ...(swaps && { swaps }),
  ...(routine && { routine }),
});

type SetLine = Required<Pick<PrescribedSet, 'exercise' | 'reps' | 'kg' | 'role' | 'allOut'>>;

export interface LiftLine {
  lifts: string[];
  sets: SetLine[];
  cycleWeek?: number;
}

/** A lift's detail, with what it really holds in place of what its slot is named by. */
export function liftLine(
  { detail }: PlannedLift,
  { sets, origins, place }: LiftPrescription,
): LiftLine {
  return {
    ...detail,
    lifts: origins.map((origin) => origin.exercise),
    cycleWeek: place.cycle?.week,
    sets: sets.map(({ exercise, reps, kg, role, allOut = false }) => ({
      exercise,
      reps,
      kg,
      role,
      allOut,
    })),
  };
}
