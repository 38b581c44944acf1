import { RACE_DISTANCES, type CivilDate, type Race, type WeekPreferences } from '@rlt/records';
import { z } from 'zod';

import { distanceRule, optionalRule } from '@/components/forms/fieldRules';
import { runPlansFor } from '@/data/runPlans';
import { earliestRaceFor, planFits, raceDateProblem } from '@/domain/running/fit';
import { figuresOf } from '@/domain/running/volume';
import { t } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { raceDateProblemText, raceWords, weeksText } from '@/i18n/phrases/plans';

import {
  isSameRace,
  planMenuFor,
  targetSecOf,
  type Backdrop,
  type GoalAnswers,
  type PlanMenu,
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
    race: raceWords(distance),
    weeks: weeksText(weeks),
    shorter: raceWords(shorter ?? '5K'),
    date: dateText(earliestRaceFor(weeks, today), 'full'),
  });
}

/** What to change about the race date, or null when a plan can be built for it. */
export function raceDateFault(answers: GoalAnswers, backdrop: Backdrop): string | null {
  const { journal, today } = backdrop;
  const problem = isSameRace(answers, journal) ? null : raceDateProblem(today, answers.raceDate);
  if (problem) return raceDateProblemText(problem, today);
  return planMenuFor(answers, backdrop).chosen ? null : noPlanText(answers, today);
}

export function daysOffFault(answers: GoalAnswers, { chosen, offers }: PlanMenu): string | null {
  if (answers.daysOff.includes(answers.longRunDay)) return t('plans.days.longRunOff');
  if (!chosen || chosen.enoughDays) return null;

  const runs = figuresOf(chosen.plan).runDays;
  const tooFew = t('plans.days.tooFew', { runs, count: runs + answers.daysOff.length - 7 });
  const other = offers.findLast((offer) => offer.enoughDays)?.plan;
  if (!other) return tooFew;
  const level = t(`plans.level.${other.level}`);
  return `${tooFew} ${t('plans.days.orLevel', { level, runs: figuresOf(other).runDays })}`;
}

/** Fails with `message` whatever the field holds, since the fault lies between several answers. */
const unless = (message: string | null): z.ZodType =>
  z.unknown().refine(() => message === null, message ?? undefined);

export const raceRules = (answers: GoalAnswers, backdrop: Backdrop): z.ZodRawShape => ({
  raceDate: unless(raceDateFault(answers, backdrop)),
  targetTime: optionalRule(finishTimeRule(answers.distance)),
  resultTime: optionalRule(finishTimeRule(answers.resultDistance)),
});

export const runningRules = (answers: GoalAnswers, backdrop: Backdrop): z.ZodRawShape => ({
  weeklyDistance: distanceRule(WEEKLY_KM, answers.units.distance),
  longestRun: distanceRule(LONGEST_KM, answers.units.distance),
  daysOff: unless(daysOffFault(answers, planMenuFor(answers, backdrop))),
});

export const raceFrom = (answers: GoalAnswers): Race => ({
  distance: answers.distance,
  date: answers.raceDate,
  targetTimeSec: targetSecOf(answers),
});

export function preferencesFrom(answers: GoalAnswers, { situation }: PlanMenu): WeekPreferences {
  const { longRunDay, daysOff, liftsPerWeek } = answers;
  const { weeklyKm, longestKm } = situation;
  return { longRunDay, daysOff, liftsPerWeek, weeklyKm, longestKm };
}
