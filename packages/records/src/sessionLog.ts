import { z } from 'zod';

import { civilDate, instant, openObject, uuid } from './fields';
import { loggedSetSchema, prescribedSetSchema } from './lifting';
import { loggedRunSchema } from './running';
import { ADJUSTMENTS } from './schedule';

const logged = {
  plannedSessionId: uuid.nullish(),
  date: civilDate,
  source: z.enum(['manual', 'health', 'watch']),
  /** As it stood when the session started; later health data does not change it. */
  adjustment: z.enum(ADJUSTMENTS).optional(),
  startedAt: instant.optional(),
};

export const sessionLogSchema = z.discriminatedUnion('kind', [
  openObject({ ...logged, kind: z.literal('run'), run: loggedRunSchema }),
  openObject({
    ...logged,
    kind: z.literal('lift'),
    sets: z.array(loggedSetSchema).max(200),
    /** The sets that were asked for when the lift started. */
    prescribed: z.array(prescribedSetSchema).max(200).optional(),
    inProgress: z.boolean().optional(),
    /** Counts neither as a rise nor as a failure: an eased or lightened session. */
    neutral: z.boolean().optional(),
  }),
]);
export type SessionLog = z.infer<typeof sessionLogSchema>;
export type RunLog = Extract<SessionLog, { kind: 'run' }>;
export type LiftLog = Extract<SessionLog, { kind: 'lift' }>;
