import {
  civilDate,
  cycleWeekSchema,
  liftProgramId,
  loggedSetSchema,
  trainingMaxSchema,
} from '@rlt/records';
import { z } from 'zod';

import type { LiftCheckpoint } from './fold';

const { exercise, track, hold, holdUntil } = trainingMaxSchema.shape;

const liftState = z.strictObject({
  ...{ exercise, track, hold, holdUntil },
  kg: z.number(),
  cause: z.enum(['start', 'estimate', 'edit', 'rise', 'cut']),
  fromKg: z.number(),
  oneRepMaxKg: z.number(),
  heaviestKg: z.number().optional(),
  fullSessions: z.number(),
  step: z.number(),
  failures: z.number(),
  grinding: z.boolean().optional(),
  touchedOn: civilDate.optional(),
});

const programProgress = z.strictObject({
  lifts: z.record(z.string(), liftState),
  workoutsDone: z.number(),
  turns: z.array(z.number()),
});

/** Strict, so that a checkpoint with a field that this code would pass over is refused. */
const checkpoint: z.ZodType<LiftCheckpoint> = z.strictObject({
  before: civilDate,
  progress: programProgress.extend({
    program: liftProgramId.optional(),
    cycle: cycleWeekSchema.optional(),
    parked: z.partialRecord(liftProgramId, programProgress),
    accessoryKg: z.record(z.string(), z.number()),
  }),
  bests: z.array(loggedSetSchema).optional(),
});

/** Whether this code can fold on from a checkpoint that another build made. */
export const hasCheckpointShape = (value: unknown): boolean => checkpoint.safeParse(value).success;
