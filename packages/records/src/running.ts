import { z } from 'zod';

import { civilDate, extensibleObject, shortText, uuid, weekday, within } from './fields';
import { LIMITS } from './limits';

export const RACE_DISTANCES = ['5K', '10K', 'HM', 'M'] as const;
export type RaceDistance = (typeof RACE_DISTANCES)[number];

export const RUN_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type RunLevel = (typeof RUN_LEVELS)[number];

const RUN_TYPES = ['easy', 'long', 'tempo', 'interval', 'recovery', 'rest', 'race'] as const;

export const PHASES = ['leadIn', 'base', 'build', 'peak', 'taper', 'recovery'] as const;
export type Phase = (typeof PHASES)[number];

const zone = z.literal([1, 2, 3, 4, 5]);
/** 1 recovery, 2 easy, 3 marathon, 4 threshold, 5 interval. */
export type Zone = z.infer<typeof zone>;

const km = within(LIMITS.runKm);
const seconds = within(LIMITS.durationSec).int();

export const raceSchema = extensibleObject({
  distance: z.enum(RACE_DISTANCES),
  date: civilDate,
  targetTimeSec: seconds.positive().nullish(),
  /** Why it has no result. */
  outcome: z.enum(['notFinished', 'notStarted']).optional(),
});
export type Race = z.infer<typeof raceSchema>;

/** A race or time trial that was typed in, or the copy of one that was logged. */
export const raceResultSchema = extensibleObject({
  date: civilDate,
  km: km.positive(),
  timeSec: seconds.positive(),
  /** Format 1 only: the goal race that it finished. */
  raceId: uuid.optional(),
  /** The run log that it is a copy of. */
  logId: uuid.optional(),
});
export type RaceResult = z.infer<typeof raceResultSchema>;

/** Run at the goal race's pace. Its zone is the nearest one. */
const racePace = z.boolean().optional();

/** New paces that the athlete took after a run of workouts. */
export const paceChangeSchema = extensibleObject({
  date: civilDate,
  vdot: z.number().min(5).max(100),
  /** The workouts that showed it. */
  logIds: z.array(uuid).max(20),
});
export type PaceChange = z.infer<typeof paceChangeSchema>;

const runStepSchema = z.discriminatedUnion('kind', [
  extensibleObject({ kind: z.literal('steady'), km, zone, racePace }),
  extensibleObject({
    kind: z.literal('repeats'),
    count: z.int().positive(),
    km,
    zone,
    jogSec: seconds,
    racePace,
    /** Short efforts that are run by feel, with no pace. */
    drill: z.enum(['strides', 'hills']).optional(),
  }),
  extensibleObject({ kind: z.literal('runWalk'), km, runSec: seconds, walkSec: seconds }),
]);
export type RunStep = z.infer<typeof runStepSchema>;

export const runDetailSchema = extensibleObject({
  type: z.enum(RUN_TYPES),
  /** Warm-up and cool-down included. */
  km,
  zone: zone.default(2),
  steps: z.array(runStepSchema).max(30).optional(),
  /** One of the athlete's fixed weekly runs. */
  fixed: z.boolean().optional(),
  /** A race that is not the goal. */
  tuneUp: z.boolean().optional(),
  /** Its fast step is run all out, and gives a result. */
  timeTrial: z.boolean().optional(),
});
export type RunDetail = z.infer<typeof runDetailSchema>;

export const runPlanTemplateSchema = z.object({
  id: shortText,
  name: shortText,
  distance: z.enum(RACE_DISTANCES),
  level: z.enum(RUN_LEVELS),
  method: shortText,
  weeks: z.int().positive(),
  /** One entry a week. */
  phases: z.array(z.enum(PHASES)),
  sessions: z.array(runDetailSchema.extend({ week: z.int().positive(), dayIndex: weekday })),
});
export type RunPlanTemplate = z.infer<typeof runPlanTemplateSchema>;

export const loggedRunSchema = extensibleObject({
  km,
  durationSec: seconds,
  avgHr: within(LIMITS.avgHr).int().nullish(),
  effort: within(LIMITS.effort).int().optional(),
  /** Seconds a km over a workout's fast part, jogs left out. */
  mainSetPaceSec: within(LIMITS.paceSec).nullish(),
});
export type LoggedRun = z.infer<typeof loggedRunSchema>;
