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
import type { PlanOption, PlanCriteria } from '@/domain/running/choosePlan';
import type { Fit } from '@/domain/running/fit';
import { raceDateSpan, weekOneOf, type RaceDateProblem } from '@/domain/running/planDates';
import { METHODS } from '@/domain/running/outline';
import { raceOfLength } from '@/domain/running/runs';
import type { DateSpan } from '@/domain/time/civil';
import type { DistanceUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText, weekdayText } from './dates';
import { joinWithDots } from './day';
import { programName } from './lifting';
import { clockText, distanceFigure, distanceText } from './measures';
import { ownWeekText } from './week';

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

/** "Intermediate marathon", or "Base training" with no race. */
export const planTitle = (
  { level }: RunPlanTemplate,
  race: Pick<Race, 'distance'> | undefined,
): string =>
  race
    ? t('plans.name', { level: t(`plans.level.${level}`), race: raceDistanceText(race.distance) })
    : t('plans.base.title');

/** "18 weeks · 4 runs a week · 32 to 62 km". Base training has no number of weeks. */
export const planSummaryText = (
  { runs, first, peak }: Fit,
  weeks: number | undefined,
  unit: DistanceUnit,
): string =>
  joinWithDots(
    !!weeks && weeksText(weeks),
    t('plans.runsAWeek', { count: runs }),
    t('plans.choose.range', {
      from: distanceFigure(first.km, unit, 1),
      to: volumeText(peak.km, unit),
    }),
  );

export function methodText(plan: RunPlanTemplate): string {
  const method = METHODS.find((name) => name === plan.method);
  return method ? t(`plans.method.${method}`) : '';
}

export function planLengthText({ plan, leadIn, week }: PlanOption): string {
  const weeks = weeksText(plan.weeks);
  if (leadIn > 0) return t('plans.choose.lengthWithLeadIn', { weeks, count: leadIn });
  return week > 1 ? t('plans.choose.lengthJoined', { weeks, week }) : weeks;
}

export function planStartText({ plan, week }: PlanOption, { race, today }: PlanCriteria): string {
  if (!race) return t('plans.base.rolls');
  const weekOne = weekOneOf(race.date, plan.weeks);
  if (weekOne > today) return t('plans.choose.startsOn', { date: dateText(weekOne, 'long') });
  if (weekOne === today) return t('plans.choose.startsToday');
  return t('plans.choose.joins', { week, weeks: plan.weeks });
}

export function raceDateProblemText(
  problem: RaceDateProblem,
  { from, to }: DateSpan,
  today: CivilDate,
): string {
  const date = dateText(problem === 'tooFar' ? to : from, 'full');
  const isNear = problem === 'tooSoon' && from < raceDateSpan(today).from;
  return t(`plans.race.${isNear ? 'notEarlier' : problem}`, { date });
}

/** "Marathon on Sun 16 May 2027". */
export const raceText = (race: Race | undefined): string =>
  race
    ? t('plans.overview.raceOn', {
        race: t(`common.race.${race.distance}`),
        date: dateText(race.date, 'full'),
      })
    : t('plans.base.noRace');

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
  today: CivilDate,
): Record<'race' | 'running' | 'lifting' | 'days', string> {
  const { race, plan, liftProgram, preferences = {} } = choices;
  const targetTimeSec = race?.targetTimeSec;
  const { runsPerWeek, peak } = preferences;
  const count = weeklyLifts(liftProgram, preferences).length;
  return {
    race: joinWithDots(
      raceText(race),
      !!targetTimeSec && t('plans.overview.target', { time: clockText(targetTimeSec) }),
    ),
    running: joinWithDots(
      planTitle(plan, race),
      race ? weeksText(plan.weeks) : t(`plans.level.${plan.level}`),
      !!runsPerWeek && t('plans.runsAWeek', { count: runsPerWeek }),
      !!peak && t(`plans.more.peakNote.${peak}`),
    ),
    lifting: joinWithDots(programName(liftProgram), t('plans.liftsAWeek', { count })),
    days: joinWithDots(daysText(preferences), ownWeekText(preferences, today)),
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
