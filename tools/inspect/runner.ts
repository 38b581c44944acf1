import {
  LIMITS,
  within,
  type CivilDate,
  type LiftProgramId,
  type Race,
  type RunPlanTemplate,
  type WeekPreferences,
} from '@rlt/records';
import { z } from 'zod';

import { runPlanById, runPlansFor } from '@/data/runPlans';
import { planOptionsFor, recommendPlan, USUAL_VOLUME } from '@/domain/running/choosePlan';
import { volumeOf } from '@/domain/running/runner';

/** What the athlete runs now, and how they want to train. */
export const runnerFields = {
  weeklyKm: within(LIMITS.weeklyKm).nullish(),
  longestKm: within(LIMITS.longestKm).nullish(),
  runsPerWeek: within(LIMITS.runsPerWeek).int().nullish(),
  peak: z.enum(['gentler', 'bigger']).nullish(),
};

interface Request extends z.infer<z.ZodObject<typeof runnerFields>> {
  today: CivilDate;
  race: Pick<Race, 'distance' | 'date'> | null;
  runPlanId?: string | null;
  liftProgram: LiftProgramId;
}

/** The plan that was named, or else the one that onboarding would recommend. */
export function runnerChoices(
  request: Request,
  week: WeekPreferences,
): { plan: RunPlanTemplate; preferences: WeekPreferences } {
  const { today, runPlanId, liftProgram } = request;
  const asked = {
    ...week,
    weeklyKm: request.weeklyKm ?? undefined,
    longestKm: request.longestKm ?? undefined,
    runsPerWeek: request.runsPerWeek ?? undefined,
    peak: request.peak ?? undefined,
  };
  const named = runPlanId && runPlanById(runPlanId);
  if (named) return { plan: named, preferences: asked };

  const race = request.race ?? undefined;
  const preferences = { ...asked, ...(volumeOf(asked) ?? USUAL_VOLUME) };
  const criteria = { today, race, liftProgram, preferences };
  const advice = recommendPlan(planOptionsFor(criteria), criteria);
  // When none fits, the builder's refusal of the shortest one says why.
  const [shortest] = runPlansFor(race?.distance ?? '5K').sort((a, b) => a.weeks - b.weeks);
  return { plan: advice?.offer.plan ?? shortest!, preferences };
}
