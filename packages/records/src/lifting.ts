import { z } from 'zod';

import { civilDate, instant, extensibleObject, shortText, uuid, within } from './fields';
import { LIMITS } from './limits';

export const MAIN_LIFTS = ['squat', 'bench', 'deadlift', 'press'] as const;
export type MainLift = (typeof MAIN_LIFTS)[number];

/** The lifts whose load progresses: the main four, and the row of 5×5. */
export const TRACKED_LIFTS = [...MAIN_LIFTS, 'row'] as const;
export type TrackedLift = (typeof TRACKED_LIFTS)[number];

/** The bundled programs. The athlete's routine is `own`. */
export const LIFT_PROGRAM_IDS = ['5/3/1', '5x5', 'RSS'] as const;
export const liftProgramId = z.enum([...LIFT_PROGRAM_IDS, 'own']);
export type LiftProgramId = z.infer<typeof liftProgramId>;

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

const setRole = z.enum(['warmup', 'work', 'accessory']);

/** One exercise of a workout that the athlete wrote. With no load, it starts from an estimate. */
export const routineItemSchema = extensibleObject({
  exercise: shortText,
  sets: within(LIMITS.sets).int(),
  reps: reps.min(1),
  kg: kg.optional(),
  /** Names its run of loads. A new one starts again from `kg`. */
  track: shortText.optional(),
});
export type RoutineItem = z.infer<typeof routineItemSchema>;

const routineItems = z.array(routineItemSchema).max(LIMITS.exercisesPerWorkout.max);

/** What the athlete changed about their lifting. It is part of a build's preferences. */
export const liftPreferencesShape = {
  liftsPerWeek: within(LIMITS.workouts).int().optional(),
  /** Exercises that are replaced in every program, or with null left out. */
  swaps: z.record(shortText, shortText.nullable()).optional(),
  /** The workouts of the `own` program. */
  routine: z.array(routineItems).max(LIMITS.workouts.max).optional(),
  /** In place of a bundled workout's accessories, by program and workout, such as "5x5 0". */
  accessories: z.record(shortText, routineItems).optional(),
  /** The athlete's own exercises that were heavy leg work when the calendar was built. */
  ownLegWork: z.array(shortText).optional(),
};
export type LiftPreferences = z.infer<z.ZodObject<typeof liftPreferencesShape>>;

/** A calendar week's place in a four-week cycle. */
export const cycleWeekSchema = extensibleObject({
  /** The Mondays of this week and of the cycle's first. */
  monday: civilDate,
  start: civilDate,
  /** 4 is the deload. 0 follows logs of format 1: each lift keeps its own week until a deload. */
  week: z.int().min(0).max(4),
  /** The deload came early, to share a week with a running cutback. */
  short: z.boolean().optional(),
  /** The start of the cycle before, if that one ran its four weeks. */
  follows: civilDate.optional(),
});
export type CycleWeek = z.infer<typeof cycleWeekSchema>;

/** Where a session stands in its program. */
export const programPlaceSchema = extensibleObject({
  /** Which workout it is, where they take turns. */
  workout: z.int().min(0).optional(),
  cycle: cycleWeekSchema.optional(),
});
export type ProgramPlace = z.infer<typeof programPlaceSchema>;

/**
 * A load that the athlete set: at the start, or by an edit or a hold. Each is a record of its own,
 * and the logs after it move the load on.
 */
export const trainingMaxSchema = extensibleObject({
  exercise: shortText,
  /** The training max of 5/3/1, or the working load of the other programs. */
  kg,
  since: civilDate.optional(),
  /** Its place among the lift's records of that day. */
  order: z.int().min(0).max(10_000).optional(),
  /** The log of that day that it came after. */
  afterLogId: uuid.optional(),
  program: liftProgramId.optional(),
  /** The 1RM that a starting load was worked out from. An estimate can pass the limit on loads. */
  oneRepMaxKg: z.number().min(0).max(2000).optional(),
  /** Stops the rise at the end of this 5/3/1 cycle, or every rise until the next edit. */
  hold: z.enum(['cycle', 'always']).optional(),
  /** The last day of the hold, when it ends by itself. */
  holdUntil: civilDate.optional(),
  /** The week that it was set in, so that a rise which came before it is not made again. */
  cycle: cycleWeekSchema.optional(),
  track: shortText.optional(),
});
export type TrainingMax = z.infer<typeof trainingMaxSchema>;

export const prescribedSetSchema = extensibleObject({
  exercise: shortText,
  reps,
  kg,
  role: setRole.default('work'),
  /** Tells apart the loads of an exercise that a routine holds more than once. */
  track: shortText.optional(),
  /** The load before rounding, so that an eased load is still rounded only once. */
  exactKg: z.number().min(0).optional(),
  allOut: z.boolean().optional(),
  /** The green day's extra top set. */
  optional: z.boolean().optional(),
  /** The planned exercise that it replaces for one day. Such a set moves no load. */
  standsInFor: shortText.optional(),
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
  /** Marks a warm-up that has no prescribed set. */
  role: z.literal('warmup').optional(),
  at: instant.optional(),
  /** A lift that began on the phone can still have sets from the watch. */
  source: z.literal('watch').optional(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

export const liftProgramTemplateSchema = z.object({
  id: liftProgramId,
  name: shortText,
  cycleDays: z.int().positive(),
  slots: z.array(
    z.object({
      dayIndex: z.int().nonnegative(),
      exercise: shortText,
      sets: z.int().positive(),
      reps,
      /** Of the training max or, in a program that has none, of the working load. */
      pctTM: z.number().nonnegative(),
      role: setRole,
      allOut: z.boolean().optional(),
      /** The slot holds from this many workouts done, or until that many. */
      from: z.int().optional(),
      until: z.int().optional(),
      /** A routine's own first load. */
      kg: kg.optional(),
      track: shortText.optional(),
    }),
  ),
});
export type LiftProgramTemplate = z.infer<typeof liftProgramTemplateSchema>;
