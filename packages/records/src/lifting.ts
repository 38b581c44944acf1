import { z } from 'zod';

import { civilDate, openObject, shortText, within } from './fields';
import { LIMITS } from './limits';

export const MAIN_LIFTS = ['squat', 'bench', 'deadlift', 'press'] as const;
export type MainLift = (typeof MAIN_LIFTS)[number];

export const LIFT_PROGRAM_IDS = ['5/3/1', '5x5', 'RSS'] as const;
export type LiftProgramId = (typeof LIFT_PROGRAM_IDS)[number];

/**
 * How close the race is, mildest first. `noLegMax`: no all-out lower-body set. `noMax`: no all-out
 * set. `upperOnly`: no lower-body lift either. `raceWeek`: one short, light, upper-body session.
 */
export const LIFT_TAPERS = ['noLegMax', 'noMax', 'upperOnly', 'raceWeek'] as const;
export type LiftTaper = (typeof LIFT_TAPERS)[number];

const reps = within(LIMITS.reps).int();
const kg = within(LIMITS.loadKg);

export const trainingMaxSchema = openObject({
  exercise: z.enum(MAIN_LIFTS),
  kg,
  /** Progress is counted from the logs of this day on. */
  since: civilDate.optional(),
});
export type TrainingMax = z.infer<typeof trainingMaxSchema>;

export const prescribedSetSchema = openObject({
  exercise: shortText,
  reps,
  kg,
  role: z.enum(['warmup', 'work', 'accessory']).default('work'),
  allOut: z.boolean().optional(),
  /** The green day's extra top set. */
  optional: z.boolean().optional(),
});
export type PrescribedSet = z.infer<typeof prescribedSetSchema>;

/** A lift's place in the calendar. Its sets follow from the logs, so they are not stored here. */
export const liftDetailSchema = openObject({
  /** The lifts that the day is for; a program that alternates workouts decides from the logs. */
  lifts: z.array(z.enum(MAIN_LIFTS)).max(4).default([]),
  taper: z.enum(LIFT_TAPERS).optional(),
});
export type LiftDetail = z.infer<typeof liftDetailSchema>;

export const loggedSetSchema = openObject({
  exercise: shortText,
  reps,
  kg,
  rpe: within(LIMITS.rpe).nullish(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

export const liftProgramTemplateSchema = z.object({
  id: z.enum(LIFT_PROGRAM_IDS),
  name: shortText,
  cycleDays: z.int().positive(),
  slots: z.array(
    z.object({
      dayIndex: z.int().nonnegative(),
      exercise: shortText,
      sets: z.int().positive(),
      reps,
      pctTM: z.number().nonnegative(),
    }),
  ),
});
export type LiftProgramTemplate = z.infer<typeof liftProgramTemplateSchema>;
