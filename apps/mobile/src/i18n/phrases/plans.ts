import {
  RACE_DISTANCES,
  type CivilDate,
  type Race,
  type RaceDistance,
  type WeekPreferences,
  type RunPlanTemplate,
} from '@rlt/records';

import { weeklyLifts } from '@/domain/lifting/rotation';
import {
  longRunDayOf,
  type PlanChoices,
  type RemainingTraining,
} from '@/domain/running/changePlan';
import type {
  PlanAdvice,
  PlanOption,
  CurrentVolume,
  PlanCriteria,
} from '@/domain/running/choosePlan';
import { raceDateSpan, weekOneOf, type RaceDateProblem } from '@/domain/running/planDates';
import { METHODS } from '@/domain/running/outline';
import { raceOfLength } from '@/domain/running/runs';
import { planStats } from '@/domain/running/volume';
import type { DistanceUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText, weekdayText } from './dates';
import { joinWithDots } from './day';
import { programName } from './lifting';
import { clockText, distanceFigure, distanceText } from './measures';

export const weeksText = (count: number): string => t('plans.weeks', { count });

/** A week's distance, which needs no decimals. */
export const volumeText = (km: number, unit: DistanceUnit): string => distanceText(km, unit, 1);

/** As it reads inside a sentence: "half marathon". */
export const raceDistanceText = (distance: RaceDistance): string =>
  t(`plans.raceInName.${distance}`);

export const raceDistanceOptions = (): { value: RaceDistance; label: string }[] =>
  RACE_DISTANCES.map((value) => ({ value, label: t(`common.race.${value}`) }));

/** "18 weeks and 4 days from today." */
export function timeToRaceText(days: number): string {
  const parts = {
    weeks: weeksText(Math.floor(days / 7)),
    days: t('common.days', { count: days % 7 }),
  };
  return t(days % 7 ? 'plans.race.weeksAndDaysAway' : 'plans.race.weeksAway', parts);
}

/** "Intermediate marathon". */
export const planTitle = ({ level, distance }: RunPlanTemplate): string =>
  t('plans.name', { level: t(`plans.level.${level}`), race: raceDistanceText(distance) });

/** "18 weeks · 4 runs a week · 32 to 62 km". */
export function planSummaryText(plan: RunPlanTemplate, unit: DistanceUnit): string {
  const { runDays, firstWeekKm, peakKm } = planStats(plan);
  return t('plans.choose.summary', {
    weeks: weeksText(plan.weeks),
    runs: t('plans.runsAWeek', { count: runDays }),
    from: distanceFigure(firstWeekKm, unit, 1),
    to: volumeText(peakKm, unit),
  });
}

export function methodText(plan: RunPlanTemplate): string {
  const method = METHODS.find((name) => name === plan.method);
  return method ? t(`plans.method.${method}`) : '';
}

export function planLengthText({ plan, leadIn, start }: PlanOption): string {
  const weeks = weeksText(plan.weeks);
  if (leadIn > 0) return t('plans.choose.lengthWithLeadIn', { weeks, count: leadIn });
  return start.week > 1 ? t('plans.choose.lengthJoined', { weeks, week: start.week }) : weeks;
}

export function planStartText(
  { plan, start }: PlanOption,
  { raceDate, today }: PlanCriteria,
): string {
  const weekOne = weekOneOf(raceDate, plan.weeks);
  if (weekOne > today) return t('plans.choose.startsOn', { date: dateText(weekOne, 'long') });
  if (weekOne === today) return t('plans.choose.startsToday');
  return t('plans.choose.joins', { week: start.week, weeks: plan.weeks });
}

export const planAdviceText = (
  { offer, reason }: PlanAdvice,
  now: CurrentVolume,
  unit: DistanceUnit,
): string =>
  t(`plans.choose.reason.${reason}`, {
    start: volumeText(offer.start.weeklyKm, unit),
    now: volumeText(now.weeklyKm, unit),
  });

/** Null unless the plan starts far above what the athlete runs now. */
export function stepUpText(
  offer: PlanOption,
  now: CurrentVolume,
  unit: DistanceUnit,
): string | null {
  const { start, step } = offer;
  if (step !== 'steep' && step !== 'needsLeadIn') return null;
  const gap = t('plans.choose.step', {
    week: start.week,
    start: volumeText(start.weeklyKm, unit),
    long: distanceText(start.longestKm, unit),
    now: volumeText(now.weeklyKm, unit),
    longest: distanceText(now.longestKm, unit),
  });
  return `${gap} ${t(`plans.choose.${step}`)}`;
}

export function raceDateProblemText(problem: RaceDateProblem, today: CivilDate): string {
  const { from, to } = raceDateSpan(today);
  return t(`plans.race.${problem}`, { date: dateText(problem === 'tooFar' ? to : from, 'full') });
}

/** "Marathon on Sun 16 May 2027". */
export const raceText = ({ distance, date }: Race): string =>
  t('plans.overview.raceOn', { race: t(`common.race.${distance}`), date: dateText(date, 'full') });

function daysText(preferences: WeekPreferences): string {
  const { daysOff = [] } = preferences;
  const off = daysOff.map((day) => weekdayText(day, 'weekdayShort')).join(', ');
  return joinWithDots(
    t('plans.overview.longOn', { day: weekdayText(longRunDayOf(preferences)) }),
    off ? t('plans.overview.offOn', { days: off }) : t('plans.overview.noDaysOff'),
  );
}

/** Each choice in a line, by the page that changes it. */
export function choiceTexts(
  choices: PlanChoices,
): Record<'race' | 'running' | 'lifting' | 'days', string> {
  const { race, plan, liftProgram, preferences = {} } = choices;
  const { targetTimeSec } = race;
  const count = weeklyLifts(liftProgram, preferences).length;
  return {
    race: joinWithDots(
      raceText(race),
      !!targetTimeSec && t('plans.overview.target', { time: clockText(targetTimeSec) }),
    ),
    running: joinWithDots(planTitle(plan), weeksText(plan.weeks)),
    lifting: joinWithDots(programName(liftProgram), t('plans.liftsAWeek', { count })),
    days: daysText(preferences),
  };
}

export const remainingTrainingText = (
  { runs, km, lifts }: RemainingTraining,
  unit: DistanceUnit,
): string => t('plans.change.aheadText', { runs, lifts, distance: volumeText(km, unit) });

/** "10K", or the distance of a result that was no standard race. */
export function resultDistanceText(km: number, unit: DistanceUnit): string {
  const race = raceOfLength(km);
  return race ? raceDistanceText(race) : distanceText(km, unit);
}
