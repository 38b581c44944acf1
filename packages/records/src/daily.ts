import { z } from 'zod';

import { standInSchema } from './exercise';
import { civilDate, extensibleObject, shortText, uuid, within } from './fields';
import { LIMITS } from './limits';

const amount = z.int().min(0).max(100_000);

export const nutritionTargetSchema = extensibleObject({
  date: civilDate,
  kcal: amount,
  proteinG: amount,
  carbsG: amount,
  fatG: amount,
  /** What it was worked out from. */
  weightKg: within(LIMITS.weightKg).optional(),
  trainingKcal: z.number().min(0).optional(),
});
export type NutritionTarget = z.infer<typeof nutritionTargetSchema>;

/** What the athlete decided about one session on one day. It lapses if the session moves. */
export const sessionChoiceSchema = extensibleObject({
  date: civilDate,
  plannedSessionId: uuid,
  /** The recovery adjustment was taken back. */
  undone: z.boolean().optional(),
  /** Which adjustment that was. Format 1 does not say, and takes back either. */
  undoneFor: z.enum(['eased', 'pushed']).optional(),
  /** On a mild red day, a shorter version of the workout in place of the easy run. */
  shorter: z.boolean().optional(),
  /** `cut`: a red day's long run at 70%. `sore`: lighter leg work. `rest`: left out on purpose. */
  relief: z.enum(['cut', 'sore', 'rest']).optional(),
  /** The leg work was eased because of an unplanned run, not by the check-in. */
  afterRun: z.boolean().optional(),
  /** The most that a run may be: a long one after missed training, or one moved to a red day. */
  capKm: within(LIMITS.runKm).optional(),
  /** The athlete chose the planned long run over the safe one. */
  fullLength: z.boolean().optional(),
  /** By planned exercise, what replaces it on this day. */
  swaps: z.record(shortText, z.union([standInSchema, z.literal('leftOut')])).optional(),
});
export type SessionChoice = z.infer<typeof sessionChoiceSchema>;

export const TRAINING_PARTS = ['running', 'legs', 'upper'] as const;
export type TrainingPart = (typeof TRAINING_PARTS)[number];

export const absenceSchema = extensibleObject({
  /** `slump` is the lighter week that a run of low HRV earns. */
  reason: z.enum(['ill', 'away', 'injured', 'slump']),
  /** What an injury stops, whatever the mode. The rest carries on. */
  stops: z.array(z.enum(TRAINING_PARTS)).max(TRAINING_PARTS.length).optional(),
  from: civilDate,
  to: civilDate,
  mode: z.enum(['clear', 'lighten']),
  /** The last day of a ramp that the athlete cut short. */
  rampEnd: civilDate.optional(),
  /** Format 1 only: sessions that were already logged when this was saved. */
  spared: z.array(uuid).max(200).optional(),
});
export type Absence = z.infer<typeof absenceSchema>;

/** The day's check-in, and the offers that were turned down on it. */
export const dayNoteSchema = extensibleObject({
  date: civilDate,
  soreLegs: z.boolean().optional(),
  feeling: z.enum(['fresh', 'fine', 'drained']).optional(),
  /** The athlete felt drained, and chose to ease the day as if it were red. */
  eased: z.boolean().optional(),
  declined: z.array(shortText).max(100).optional(),
});
export type DayNote = z.infer<typeof dayNoteSchema>;
