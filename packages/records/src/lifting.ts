import { z } from 'zod';

import { civilDate, instant, extensibleObject, shortText, uuid, within } from './fields';
import { LIMITS } from './limits';

export const MAIN_LIFTS = ['squat', 'bench', 'deadlift', 'press'] as const;
export type MainLift = (typeof MAIN_LIFTS)[number];

/** The lifts whose load progresses: the main four, and the row of 5×5. */
export const TRACKED_LIFTS = [...MAIN_LIFTS, 'row'] as const;
export type TrackedLift = (typeof TRACKED_LIFTS)[number];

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

export const MAX_SETS = 200;
export const setIndex = z.int().min(0).max(MAX_SETS);

/**
 * A load that the athlete set: at the start, or by an edit or a hold. Each is a record of its own,
 * and the logs after it move the load on.
 */
export const trainingMaxSchema = extensibleObject({
  exercise: z.enum(TRACKED_LIFTS),
  /** The training max of 5/3/1, or the working load of the other programs. */
  kg,
  since: civilDate.optional(),
  /** Its place among the lift's records of that day. */
  order: z.int().min(0).max(10_000).optional(),
  /** The log of that day that it came after. */
  afterLogId: uuid.optional(),
  program: z.enum(LIFT_PROGRAM_IDS).optional(),
  /** The 1RM that a starting load was worked out from. An estimate can pass the limit on loads. */
  oneRepMaxKg: z.number().min(0).max(2000).optional(),
  /** Stops the rise at the end of this 5/3/1 cycle, or every rise until the next edit. */
  hold: z.enum(['cycle', 'always']).optional(),
});
export type TrainingMax = z.infer<typeof trainingMaxSchema>;

export const prescribedSetSchema = extensibleObject({
  exercise: shortText,
  reps,
  kg,
  role: z.enum(['warmup', 'work', 'accessory']).default('work'),
  /** The load before rounding, so that an eased load is still rounded only once. */
  exactKg: z.number().min(0).optional(),
  allOut: z.boolean().optional(),
  /** The green day's extra top set. */
  optional: z.boolean().optional(),
});
export type PrescribedSet = z.infer<typeof prescribedSetSchema>;

/** A lift's place in the calendar. Its sets follow from the logs, so they are not stored here. */
export const liftDetailSchema = extensibleObject({
  /** The lifts that the day is for; a program that alternates workouts decides from the logs. */
  lifts: z.array(z.enum(MAIN_LIFTS)).max(4).default([]),
  taper: z.enum(LIFT_TAPERS).optional(),
});
export type LiftDetail = z.infer<typeof liftDetailSchema>;

export const loggedSetSchema = extensibleObject({
  exercise: shortText,
  reps,
  kg,
  rpe: within(LIMITS.rpe).nullish(),
  /** Lets a set that the watch sends twice be logged once. */
  id: shortText.optional(),
  /** Which of the log's prescribed sets it was. A set that the athlete added has none. */
  index: setIndex.optional(),
  at: instant.optional(),
  /** A lift that began on the phone can still have sets from the watch. */
  source: z.literal('watch').optional(),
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
