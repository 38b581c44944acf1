import {
  fixedRunSchema,
  tuneUpSchema,
  weekday,
  type LiftProgramId,
  type WeekPreferences,
} from '@rlt/records';
import { z } from 'zod';

import { liftsForGymDays } from '@/domain/builder/ownDays';

/** The fields of a build request for the athlete's own week and tune-ups. */
export const ownWeekFields = {
  tuneUps: z.array(tuneUpSchema).max(200).nullish(),
  fixedRuns: z.array(fixedRunSchema).max(7).nullish(),
  liftDays: z.array(weekday).nullish(),
  oneSessionADay: z.boolean().nullish(),
};

type Request = z.infer<z.ZodObject<typeof ownWeekFields>> & {
  liftProgram: LiftProgramId;
};

/** Adds those fields. Unless the lifts a week are given, they are as many as the gym days hold. */
export function withOwnWeekFields(request: Request, others: WeekPreferences): WeekPreferences {
  const preferences = {
    ...others,
    tuneUps: request.tuneUps ?? undefined,
    fixedRuns: request.fixedRuns ?? undefined,
    liftDays: request.liftDays?.length ? [...new Set(request.liftDays)].sort() : undefined,
    oneSessionADay: request.oneSessionADay ?? undefined,
  };
  if (!preferences.liftDays || others.liftsPerWeek !== undefined) return preferences;
  return { ...preferences, liftsPerWeek: liftsForGymDays(request.liftProgram, preferences) };
}
