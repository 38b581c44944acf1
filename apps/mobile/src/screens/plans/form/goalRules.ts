import { LIMITS, RACE_DISTANCES, type CivilDate } from '@rlt/records';
import { z } from 'zod';

import { distanceRule, optionalRule } from '@/components/forms/fieldRules';
import { runPlansFor } from '@/data/runPlans';
import type { BuildProblem } from '@/domain/builder/outcome';
import { seasonOf } from '@/domain/builder/season';
import { tuneUpProblem } from '@/domain/builder/tuneUps';
import { liftingProblem } from '@/domain/lifting/problems';
import type { PlanChoices } from '@/domain/running/changePlan';
import {
  earliestRaceFor,
  goalDateProblem,
  goalDateSpan,
  planFits,
} from '@/domain/running/planDates';
import { t } from '@/i18n';
import { buildProblemText } from '@/i18n/phrases/calendar';
import { dateText } from '@/i18n/phrases/dates';
import { raceDateProblemText, raceDistanceText, weeksText } from '@/i18n/phrases/plans';

import {
  fitRequestFrom,
  planOptionsFrom,
  raceFrom,
  type FormContext,
  type GoalAnswers,
} from './answers';
import { finishTimeRule, resultDateRule } from './finishTime';

function noPlanText({ distance, raceDate }: GoalAnswers, today: CivilDate): string {
  const weeks = Math.min(...runPlansFor(distance).map((plan) => plan.weeks));
  const shorter = RACE_DISTANCES.findLast((other) =>
    runPlansFor(other).some((plan) => planFits(plan, raceDate, today)),
  );
  return t('plans.race.noPlan', {
    race: raceDistanceText(distance),
    weeks: weeksText(weeks),
    shorter: raceDistanceText(shorter ?? '5K'),
    date: dateText(earliestRaceFor(weeks, today), 'full'),
  });
}

/** What to change about the race date, or nothing when a plan can be built for it. */
export function raceDateError(answers: GoalAnswers, formContext: FormContext): string | undefined {
  const { records, today } = formContext;
  if (answers.noRace) return undefined;
  const problem = goalDateProblem(records, today, answers.raceDate);
  if (problem) return raceDateProblemText(problem, goalDateSpan(records, today), today);
  return planOptionsFrom(answers, formContext).chosen ? undefined : noPlanText(answers, today);
}

type WeekField = 'daysOff' | 'liftsPerWeek' | 'runs' | 'fixedRuns';

/** Any other problem is about the fixed runs or the tune-ups. */
const FIELD_OF: Partial<Record<BuildProblem['code'], WeekField>> = {
  tooFewRuns: 'runs',
  longRunOnDayOff: 'daysOff',
  tooFewRunDays: 'daysOff',
  keyRunsTooClose: 'daysOff',
  tooFewLiftDays: 'liftsPerWeek',
  legDaysTooClose: 'liftsPerWeek',
  tooManyLegDays: 'liftsPerWeek',
  tooFewGymDays: 'liftsPerWeek',
  gymDaysTooClose: 'liftsPerWeek',
  tooFewSingleDays: 'liftsPerWeek',
};

/** Why the week cannot be laid out, under the field that can fix it. */
export function weekErrors(
  answers: GoalAnswers,
  formContext: FormContext,
): Partial<Record<WeekField, string>> {
  const { records, today } = formContext;
  const { chosen, criteria } = planOptionsFrom(answers, formContext);
  const season =
    chosen &&
    (tuneUpProblem(records, today, answers.tuneUps, criteria.race?.date) ??
      seasonOf(fitRequestFrom(chosen.plan, criteria, records)));
  if (!season || !('code' in season)) return {};
  return {
    [FIELD_OF[season.code] ?? 'fixedRuns']: buildProblemText(season, answers.units.distance),
  };
}

/** Fails with `message` whatever the field holds, since the fault lies between several answers. */
const failWith = (message?: string): z.ZodType => z.unknown().refine(() => !message, message);

export const raceRules = (answers: GoalAnswers, formContext: FormContext): z.ZodRawShape => ({
  raceDate: failWith(raceDateError(answers, formContext)),
  ...(!answers.noRace && { targetTime: optionalRule(finishTimeRule(answers.distance)) }),
  resultTime: optionalRule(finishTimeRule(answers.resultDistance)),
  ...(answers.resultTime.trim() && { resultDate: resultDateRule(formContext.today) }),
});

export function runningRules(answers: GoalAnswers, formContext: FormContext): z.ZodRawShape {
  const weeklyDistance = distanceRule(LIMITS.weeklyKm, answers.units.distance);
  const { data: weeklyKm = Infinity } = weeklyDistance.safeParse(answers.weeklyDistance);
  // The week is a rounded average, so one run can pass it, but not a whole month of such weeks.
  const monthKm = 4 * (weeklyKm + 1);
  const errors = weekErrors(answers, formContext);
  return {
    weeklyDistance,
    longestRun: distanceRule(LIMITS.longestKm, answers.units.distance).refine(
      (km) => km <= monthKm,
      t('plans.now.tooLong'),
    ),
    runs: failWith(errors.runs),
    fixedRuns: failWith(errors.fixedRuns),
    daysOff: failWith(errors.daysOff),
  };
}

export function liftingError({ program, lifting }: GoalAnswers): string | undefined {
  const problem = liftingProblem(program, lifting);
  return problem ? buildProblemText(problem) : undefined;
}

export const liftDayRules = (answers: GoalAnswers, formContext: FormContext): z.ZodRawShape => ({
  lifting: failWith(liftingError(answers)),
  liftsPerWeek: failWith(weekErrors(answers, formContext).liftsPerWeek),
});

/** What the builder needs, from answers that have passed the rules above. */
export function choicesFrom(
  answers: GoalAnswers,
  formContext: FormContext,
  raceId: string,
): PlanChoices {
  const { chosen, criteria } = planOptionsFrom(answers, formContext);
  if (!chosen) throw new Error('No plan fits: check the race date first.');
  const race = raceFrom(answers);
  const { liftProgram, preferences } = criteria;
  return { race: race && { ...race, id: raceId }, plan: chosen.plan, liftProgram, preferences };
}
