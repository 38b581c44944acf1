import { z } from 'zod';

import { civilDate, instant, extensibleObject, shortText, uuid, weekday, within } from './fields';
import { liftDetailSchema, liftPreferencesShape, liftProgramId } from './lifting';
import { LIMITS } from './limits';
import { PHASES, RACE_DISTANCES, runDetailSchema } from './running';

export const ADJUSTMENTS = ['none', 'eased', 'pushed'] as const;
export type Adjustment = (typeof ADJUSTMENTS)[number];

export const OWN_RUN_TYPES = ['easy', 'tempo', 'interval', 'long'] as const;
/** The types that an athlete can give a run. */
export type OwnRunType = (typeof OWN_RUN_TYPES)[number];

/** A run that the athlete does every week, such as a club night. */
export const fixedRunSchema = extensibleObject({
  weekday,
  type: z.enum([...OWN_RUN_TYPES, 'recovery']),
  km: within(LIMITS.ownRunKm),
});
export type FixedRun = z.infer<typeof fixedRunSchema>;

/** A race on the way to the goal. */
export const tuneUpSchema = extensibleObject({ distance: z.enum(RACE_DISTANCES), date: civilDate });
export type TuneUp = z.infer<typeof tuneUpSchema>;

const weekPreferencesSchema = extensibleObject({
  longRunDay: weekday.optional(),
  daysOff: z.array(weekday).max(7).optional(),
  /** The weekdays on which the athlete can lift. None means any. */
  liftDays: z.array(weekday).max(7).optional(),
  oneSessionADay: z.boolean().optional(),
  fixedRuns: z.array(fixedRunSchema).max(7).optional(),
  tuneUps: z.array(tuneUpSchema).max(200).optional(),
  ...liftPreferencesShape,
  /** What the athlete ran when the plan was fitted to them. */
  weeklyKm: z.number().min(0).max(500).optional(),
  longestKm: z.number().min(0).max(500).optional(),
  runsPerWeek: within(LIMITS.runsPerWeek).int().optional(),
  /** A peak below or above the usual one for their weekly distance. */
  peak: z.enum(['gentler', 'bigger']).optional(),
});
export type WeekPreferences = z.infer<typeof weekPreferencesSchema>;

/**
 * One build of the calendar. Every rebuild is a new enrollment, which governs the days from its
 * `startDate` on. Of two that cover a day, the one built later wins.
 */
export const enrollmentSchema = extensibleObject({
  /** Left out in base training, which has no race. */
  raceId: uuid.optional(),
  runPlanId: shortText,
  liftProgramId: liftProgramId,
  startDate: civilDate,
  status: z.enum(['active', 'ended']),
  builtAt: instant.optional(),
  preferences: weekPreferencesSchema.default({}),
  /** The Monday of the plan's week 1. */
  weekOne: civilDate.optional(),
  /** The last day of the recovery from the race before, when this build began inside it. */
  recoveryEnd: civilDate.optional(),
  /** The phase of each numbered week. */
  phases: z.array(z.enum(PHASES)).max(60).default([]),
  /** The Mondays of the lighter running weeks, the taper included. */
  cutbacks: z.array(civilDate).max(1000).optional(),
  /** The day on which the athlete ran what `preferences` says. Plans of format 1 were not fitted. */
  fittedOn: civilDate.optional(),
  /** The athlete was told that this plan could be fitted, and kept it. */
  keptUnfitted: z.boolean().optional(),
  /** The enrollment after whose race this base training began by itself. */
  follows: uuid.optional(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

const placement = {
  enrollmentId: uuid,
  date: civilDate,
  /** Tempo and interval runs. */
  isHard: z.boolean(),
  lowerBody: z.boolean(),
  adjustment: z.enum(ADJUSTMENTS),
  status: z.enum(['planned', 'done', 'skipped', 'moved']),
  /** The day that the builder chose, once the athlete has moved the session. */
  movedFrom: civilDate.optional(),
};

export const plannedSessionSchema = z.discriminatedUnion('kind', [
  extensibleObject({
    ...placement,
    kind: z.literal('run'),
    detail: runDetailSchema,
    /** The run that the builder chose, once the athlete has changed its type or distance. */
    editedFrom: runDetailSchema.optional(),
  }),
  extensibleObject({ ...placement, kind: z.literal('lift'), detail: liftDetailSchema }),
]);
export type PlannedSession = z.infer<typeof plannedSessionSchema>;
export type PlannedRun = Extract<PlannedSession, { kind: 'run' }>;
export type PlannedLift = Extract<PlannedSession, { kind: 'lift' }>;
