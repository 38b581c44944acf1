import type {
  CivilDate,
  LiftProgramId,
  Race,
  RunPlanTemplate,
  WeekPreferences,
} from '@rlt/records';

import { outlineOf } from '@/data/runPlans';

import { weeklyLifts } from '../lifting/rotation';
import { isWithin, mondayOf, plusDays, weekdayOf } from '../time/civil';
import { weeksBetween } from '../time/weeks';
import { writtenFor } from './expand';
import { RACE_NEEDS } from './growth';
import { isFullWeek, loadsOf, type Climb } from './loads';
import type { Load } from './outline';
import { SUNDAY, weekOneOf, weeksAheadFor } from './planDates';
import {
  basePeak,
  fewestRunsFor,
  peakOn,
  racePeak,
  runWalkRung,
  usualRuns,
  volumeOf,
} from './runner';
import type { WeekRun } from './runs';
import { baseStages, raceStages, type Stage } from './stages';
import type { CurrentVolume } from './volume';
import { weeklyRuns, type Style } from './weeklyRuns';

/** What the athlete wants. With no race, the plan gives base training its level. */
export interface FitRequest {
  race?: Pick<Race, 'distance' | 'date'>;
  plan: RunPlanTemplate;
  liftProgram: LiftProgramId;
  preferences: WeekPreferences;
  /** The day on which the athlete ran what `preferences` says, and from which the weeks climb. */
  since: CivilDate;
  /** A day in the last week of base training to make. */
  until?: CivilDate;
  needsTimeTrial?: boolean;
  /** The athlete's days leave no room for two workouts in a week. */
  oneWorkout?: boolean;
}

/** Where a plan falls short of what the athlete asked for, or of what the race needs. */
export type Shortfall =
  | { code: 'lowPeak' | 'noTimeForBigger' | 'noRoomForPeak' | 'tooManyRuns'; peak: Load }
  | { code: 'shortFixedRuns'; km: number }
  | { code: 'lowStart'; km: number; weeklyKm: number }
  | { code: 'fewerRuns'; runs: number; asked: number };

/** A plan's weeks, scaled to one athlete. */
export interface Fit {
  /** The Monday of the first week. */
  start: CivilDate;
  stages: Stage[];
  weeks: WeekRun[][];
  /** The most runs in a week. */
  runs: number;
  first: Load;
  peak: Load;
  shortfalls: Shortfall[];
}

/** Base training is planned this far ahead, and settles after this many full weeks. */
export const BASE_WEEKS = 16;
const BASE_CLIMB_WEEKS = 12;

/** The weekdays that are left for running. */
export function daysToRun({
  liftProgram,
  preferences,
}: Pick<FitRequest, 'liftProgram' | 'preferences'>): number {
  const lifts = preferences.oneSessionADay ? weeklyLifts(liftProgram, preferences).length : 0;
  return 7 - new Set(preferences.daysOff).size - lifts;
}

function stagesFor(request: FitRequest, isAsWritten: boolean): Pick<Fit, 'start' | 'stages'> {
  const { race, plan, preferences, since } = request;
  const startsMidweek = weekdayOf(since) > 0;
  if (!race) {
    const { until = plusDays(since, 7 * BASE_WEEKS - 1) } = request;
    const start = mondayOf(since);
    return { start, stages: baseStages(weeksBetween(start, until) + 1, startsMidweek) };
  }
  const weekOne = weekOneOf(race.date, plan.weeks);
  const ahead = weeksAheadFor(race.date, preferences.longRunDay ?? SUNDAY);
  // A plan as written is never joined higher up, and a fitted one keeps the week that race week starts in.
  const latest = isAsWritten ? plusDays(weekOne, -7 * ahead) : weekOneOf(race.date, 2);
  const start = latest < since ? latest : mondayOf(since);
  const leadIn = weeksBetween(start, weekOne);
  const held = isAsWritten ? leadIn - ahead : startsMidweek ? 1 : 0;
  return {
    start,
    stages: raceStages(outlineOf(plan), {
      weeks: plan.weeks,
      leadIn,
      ahead,
      held,
      startsMidweek,
      isAsWritten,
    }),
  };
}

function climbFor(request: FitRequest, volume: CurrentVolume, stages: readonly Stage[]): Climb {
  const { race, plan, preferences } = request;
  const outline = outlineOf(plan);
  const fixed = preferences.fixedRuns?.filter(({ type }) => type !== 'long').length ?? 0;
  const runs =
    preferences.runsPerWeek ??
    usualRuns(Math.max(outline.runDays, fixed + 1), volume, daysToRun(request));
  const shared = { ...volume, runs, runsAreChosen: preferences.runsPerWeek !== undefined };
  if (!race)
    return { ...shared, peak: basePeak(volume, preferences.peak), fullWeeks: BASE_CLIMB_WEEKS };
  const peak = racePeak(outline, volume, stages.filter(isFullWeek).length, preferences.peak);
  return { ...shared, peak: preferences.peak === 'bigger' ? peak : peakOn(runs, peak, volume) };
}

/** A peak this near to its aim is not worth a word. */
export const NEAR = 0.9;
const AMPLE_WEEKS = 60;
const MANY_RUNS = 6;

function shortfallsOf(
  { race, preferences }: FitRequest,
  climb: Climb,
  fit: Omit<Fit, 'shortfalls'>,
  firstRuns: number,
): Shortfall[] {
  const { weeklyKm, longestKm, runs, peak: aim } = climb;
  const { first, peak } = fit;
  const found: Shortfall[] = [];
  if (fewestRunsFor(climb) > runs) found.push({ code: 'lowStart', km: first.km, weeklyKm });
  if (climb.runsAreChosen && firstRuns < runs) {
    found.push({ code: 'fewerRuns', runs: firstRuns, asked: runs });
  }
  if (!race || !fit.stages.some(isFullWeek)) return found;

  const needs = RACE_NEEDS[race.distance];
  const isLow =
    Math.max(peak.longKm, longestKm) < Math.min(needs.longKm, aim.longKm, aim.km / 2) ||
    peak.km < NEAR * Math.min(needs.km, aim.km);
  if (!isLow && (preferences.peak !== 'bigger' || peak.km >= aim.km - 1)) return found;
  // With every week that it could want, would it get any further?
  const ample = loadsOf(baseStages(AMPLE_WEEKS, false), { ...climb, fullWeeks: 1 });
  const isCramped = ample.every(({ km, longKm }) => km <= peak.km && longKm <= peak.longKm);
  if (!isCramped) return [...found, { code: isLow ? 'lowPeak' : 'noTimeForBigger', peak }];
  // Few runs limit the week, and many limit the long run's share of it.
  return [...found, { code: isLow && runs >= MANY_RUNS ? 'tooManyRuns' : 'noRoomForPeak', peak }];
}

/** A tune-up within this many days gives a result soon enough, in place of a time trial. */
const EARLY_RACE_DAYS = 56;

function racesEarly({ since, preferences: { tuneUps = [] } }: FitRequest): boolean {
  const early = { from: since, to: plusDays(since, EARLY_RACE_DAYS) };
  return tuneUps.some(({ date }) => isWithin(date, early));
}

/**
 * The one source of running weeks: lead-in, plan and base training. Someone who has not said what
 * they run gets the plan as it was written.
 */
export function fitWeeks(request: FitRequest): Fit {
  const { race, plan, preferences, needsTimeTrial } = request;
  const outline = outlineOf(plan);
  const volume = volumeOf(preferences);
  const isAsWritten = !volume && !!race && !preferences.runsPerWeek && !preferences.peak;
  const written = isAsWritten || !volume ? writtenFor(outline, plan.weeks) : undefined;
  const now = volume ?? written!;
  const { start, stages } = stagesFor(request, isAsWritten);
  const climb = (isAsWritten && written) || climbFor(request, now, stages);
  const style: Style = {
    distance: race?.distance ?? '10K',
    level: plan.level,
    workouts: race ? outline.workouts : {},
    weeklyKm: now.weeklyKm,
    runWalkFrom: written ? written.runWalkFrom : runWalkRung(now),
    needsTimeTrial: needsTimeTrial && !written && !racesEarly(request),
    oneWorkout: request.oneWorkout && !isAsWritten,
  };

  const loads = loadsOf(stages, climb);
  const most = (part: keyof (typeof loads)[number]): number =>
    Math.max(...loads.map((load) => load[part]));
  const first =
    loads[
      Math.max(
        0,
        stages.findIndex(({ holds }) => !holds),
      )
    ]!;
  const fit = {
    start,
    stages,
    weeks: weeklyRuns(stages, loads, style),
    runs: most('runs'),
    first,
    peak: { km: most('km'), longKm: most('longKm') },
  };
  return { ...fit, shortfalls: isAsWritten ? [] : shortfallsOf(request, climb, fit, first.runs) };
}
