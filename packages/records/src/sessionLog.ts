import { z } from 'zod';

import { civilDate, instant, extensibleObject, uuid, within } from './fields';
import {
  LIFT_TAPERS,
  liftProgramId,
  loggedSetSchema,
  MAX_SETS,
  prescribedSetSchema,
  programPlaceSchema,
  setIndex,
} from './lifting';
import { LIMITS } from './limits';
import { loggedRunSchema, runDetailSchema } from './running';
import { ADJUSTMENTS } from './schedule';

/** Why a session is lighter than planned, apart from the recovery score. */
const RELIEFS = ['ill', 'away', 'ramp', 'capped', 'cut', 'sore'] as const;
export type Relief = (typeof RELIEFS)[number];

const logged = {
  plannedSessionId: uuid.nullish(),
  date: civilDate,
  source: z.enum(['manual', 'health', 'watch']),
  /** As it stood when the session started; later health data does not change it. */
  adjustment: z.enum(ADJUSTMENTS).optional(),
  reliefs: z.array(z.enum(RELIEFS)).max(RELIEFS.length).optional(),
  startedAt: instant.optional(),
  /** The import that brought it from another app. */
  importId: uuid.optional(),
};

export const sessionLogSchema = z.discriminatedUnion('kind', [
  extensibleObject({
    ...logged,
    kind: z.literal('run'),
    run: loggedRunSchema,
    /** It was a race or a time trial over this official distance. Its time is the run's. */
    race: extensibleObject({ km: within(LIMITS.runKm).positive() }).optional(),
    /** The run that the day asked for when this was logged. */
    asked: runDetailSchema.optional(),
    /** The health store's workout that it came from. */
    workout: extensibleObject({ id: z.string().max(200), start: instant, end: instant }).optional(),
  }),
  extensibleObject({
    ...logged,
    kind: z.literal('lift'),
    sets: z.array(loggedSetSchema).max(MAX_SETS),
    /** The sets that were asked for when the lift started. */
    prescribed: z.array(prescribedSetSchema).max(MAX_SETS).optional(),
    /** Indexes of prescribed sets that the athlete passed over. */
    skipped: z.array(setIndex).max(MAX_SETS).optional(),
    inProgress: z.boolean().optional(),
    /** Counts neither as a rise nor as a failure: an eased or lightened session. */
    neutral: z.boolean().optional(),
    /** As they stood at the start, so that a later change of plan or unit leaves progress as it was. */
    program: liftProgramId.optional(),
    place: programPlaceSchema.optional(),
    taper: z.enum(LIFT_TAPERS).optional(),
    unit: z.enum(['kg', 'lb']).optional(),
  }),
]);
export type SessionLog = z.infer<typeof sessionLogSchema>;
export type RunLog = Extract<SessionLog, { kind: 'run' }>;
export type LiftLog = Extract<SessionLog, { kind: 'lift' }>;
