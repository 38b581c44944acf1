import { RACE_DISTANCES, type CivilDate, type Race } from '@rlt/records';
import { z } from 'zod';

import { distanceRule, optionalRule } from '@/components/forms/fieldRules';
import { runPlansFor } from '@/data/runPlans';
import { findRoutine } from '@/domain/builder/routine';
import type { PlanChoices } from '@/domain/running/changePlan';
import { earliestRaceFor, planFits, raceDateProblem } from '@/domain/running/planDates';
import { t } from '@/i18n';
import { buildProblemText } from '@/i18n/phrases/calendar';
import { dateText } from '@/i18n/phrases/dates';
import { raceDateProblemText, raceDistanceText, weeksText } from '@/i18n/phrases/plans';

import {
  isSameRace,
  planOptionsFrom,
  targetSecOf,
  type FormContext,
  type GoalAnswers,
} from './answers';
import { finishTimeRule } from './finishTime';

const WEEKLY_KM = { min: 0, max: 300 };
const LONGEST_KM = { min: 0, max: 100 };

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
  const problem = isSameRace(answers, { records, today })
    ? null
    : raceDateProblem(today, answers.raceDate);
  if (problem) return raceDateProblemText(problem, today);
  return planOptionsFrom(answers, formContext).chosen ? undefined : noPlanText(answers, today);
}

const LIFT_PROBLEMS = ['tooFewLiftDays', 'legDaysTooClose'];

/** Why the week cannot be laid out, under the field that can fix it. */
export function weekErrors(
  answers: GoalAnswers,
  formContext: FormContext,
): Partial<Record<'daysOff' | 'liftsPerWeek', string>> {
  const plan = planOptionsFrom(answers, formContext).chosen?.plan;
  const routine = plan && findRoutine(plan, answers.program, answers);
  if (!routine || !('code' in routine)) return {};
  const field = LIFT_PROBLEMS.includes(routine.code) ? 'liftsPerWeek' : 'daysOff';
  return { [field]: buildProblemText(routine) };
}

/** Fails with `message` whatever the field holds, since the fault lies between several answers. */
const failWith = (message?: string): z.ZodType => z.unknown().refine(() => !message, message);

export const raceRules = (answers: GoalAnswers, formContext: FormContext): z.ZodRawShape => ({
  raceDate: failWith(raceDateError(answers, formContext)),
  targetTime: optionalRule(finishTimeRule(answers.distance)),
  resultTime: optionalRule(finishTimeRule(answers.resultDistance)),
});

export function runningRules(answers: GoalAnswers, formContext: FormContext): z.ZodRawShape {
  const weeklyDistance = distanceRule(WEEKLY_KM, answers.units.distance);
  const { data: weeklyKm = Infinity } = weeklyDistance.safeParse(answers.weeklyDistance);
  // The week is a rounded average, so one run can pass it, but not a whole month of such weeks.
  const monthKm = 4 * (weeklyKm + 1);
  return {
    weeklyDistance,
    longestRun: distanceRule(LONGEST_KM, answers.units.distance).refine(
      (km) => km <= monthKm,
      t('plans.now.tooLong'),
    ),
    daysOff: failWith(weekErrors(answers, formContext).daysOff),
  };
}

export const liftDayRules = (answers: GoalAnswers, formContext: FormContext): z.ZodRawShape => ({
  liftsPerWeek: failWith(weekErrors(answers, formContext).liftsPerWeek),
});

export const raceFrom = (answers: GoalAnswers): Race => ({
  distance: answers.distance,
  date: answers.raceDate,
  targetTimeSec: targetSecOf(answers),
});

/** What the builder needs, from answers that have passed the rules above. */
export function choicesFrom(
  answers: GoalAnswers,
  formContext: FormContext,
  raceId: string,
): PlanChoices {
  const { chosen, criteria } = planOptionsFrom(answers, formContext);
  if (!chosen) throw new Error('No plan fits: check the race date first.');
  const { longRunDay, daysOff, liftsPerWeek } = answers;
  const { weeklyKm, longestKm } = criteria;
  return {
    race: { ...raceFrom(answers), id: raceId },
    plan: chosen.plan,
    liftProgram: answers.program,
    preferences: { longRunDay, daysOff, liftsPerWeek, weeklyKm, longestKm },
  };
}
