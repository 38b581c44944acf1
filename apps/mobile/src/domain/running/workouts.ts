import type { RaceDistance, RunDetail, RunLevel, RunStep } from '@rlt/records';

import type { Workout } from './outline';
import { withWarmUpAndCoolDown, longRun, steadyStep, stepKm, stepZone } from './runs';

export interface WorkoutSetting {
  distance: RaceDistance;
  level: RunLevel;
  weekKm: number;
  /** How far through the plan's climb the week lies, from 0 to 1. */
  progress: number;
  load: 'full' | 'light' | 'raceWeek';
}

/** Repeats lengthen through a plan. They stay track distances in miles too. */
const INTERVAL_KM: Record<RaceDistance, readonly number[]> = {
  '5K': [0.4, 0.6, 0.8, 1],
  '10K': [0.4, 0.6, 0.8, 1, 1.2],
  HM: [0.4, 0.6, 0.8, 1, 1.2],
  M: [0.6, 0.8, 1, 1.2],
};

/** Threshold running starts in short pieces, and ends as one unbroken stretch. */
const CRUISE_KM = [1, 1.6, 2, Infinity];

/** The most fast running in one run, as a share of the week. */
const WORK_SHARE = { full: 0.1, light: 0.08, raceWeek: 0.1 };
const MARATHON_PACE_SHARE = { first: 0.14, last: 0.2 };
const RACE_WEEK_WORK_KM: Record<Workout, number> = { interval: 2, tempo: 2.5, pace: 4 };
const MAX_WORK_KM = { interval: 6, tempo: 8 };
const MAX_PACE_KM: Record<RunLevel, number> = { beginner: 6, intermediate: 11, advanced: 14 };
const WARM_AND_COOL_KM = 2.8;

/** Floating point must not lose a repeat: 2.4 / 0.8 is 3. */
const wholeTimesIn = (total: number, part: number): number => Math.floor(total / part + 1e-9);

const reached = (ladder: readonly number[], progress: number): number[] =>
  ladder.slice(0, 1 + Math.floor(progress * ladder.length));

function intervals(budgetKm: number, setting: WorkoutSetting): RunStep {
  const options = reached(INTERVAL_KM[setting.distance], setting.progress);
  const fitting = options.findLast((km) => wholeTimesIn(budgetKm, km) >= 3);
  const km = setting.load === 'raceWeek' ? 0.4 : (fitting ?? 0.4);
  const jogSec = km < 0.8 ? 90 : km < 1.2 ? 120 : 180;
  return { kind: 'repeats', count: Math.min(10, wholeTimesIn(budgetKm, km)), km, zone: 5, jogSec };
}

function threshold(budgetKm: number, { progress }: WorkoutSetting): RunStep {
  const unbroken = steadyStep(wholeTimesIn(budgetKm, 0.5) / 2, 4);
  const options = reached(CRUISE_KM, progress);
  if (options.includes(Infinity)) return unbroken;
  // Longer pieces must not cost much of the work that the week allows.
  const km = options.findLast((piece) => {
    const count = wholeTimesIn(budgetKm, piece);
    return count >= 2 && (piece === CRUISE_KM[0] || count * piece >= 0.8 * budgetKm);
  });
  if (!km) return unbroken;
  return {
    kind: 'repeats',
    count: wholeTimesIn(budgetKm, km),
    km,
    zone: 4,
    jogSec: km > 1 ? 90 : 60,
  };
}

function budgetFor(workout: Workout, setting: WorkoutSetting): number {
  const { level, weekKm, progress, load } = setting;
  const { first, last } = MARATHON_PACE_SHARE;
  const paceShare = load === 'light' ? first : first + (last - first) * progress;
  const usualMost = workout === 'pace' ? MAX_PACE_KM[level] : MAX_WORK_KM[workout];
  const most = load === 'raceWeek' ? RACE_WEEK_WORK_KM[workout] : usualMost;
  return Math.min(most, weekKm * (workout === 'pace' ? paceShare : WORK_SHARE[load]));
}

/** The fast part of a hard run. */
export function mainSetOf(workout: Workout, setting: WorkoutSetting): RunStep {
  const budgetKm = budgetFor(workout, setting);
  if (workout === 'pace') return steadyStep(Math.floor(budgetKm), 3);
  return (workout === 'interval' ? intervals : threshold)(budgetKm, setting);
}

/** The shortest run that holds this work with a proper warm-up and cool-down. */
export const minKmFor = (work: RunStep): number => stepKm(work) + WARM_AND_COOL_KM;

export function hardRun(work: RunStep, km: number): RunDetail {
  const zone = stepZone(work);
  return {
    type: zone === 5 ? 'interval' : 'tempo',
    km,
    zone,
    steps: withWarmUpAndCoolDown(work, km),
  };
}

/** A long run that ends at marathon pace: the rehearsal for the race. */
export function fastFinish(km: number, setting: WorkoutSetting): RunDetail {
  const work = mainSetOf('pace', setting);
  return { ...longRun(km), steps: [steadyStep(km - work.km, 2), work] };
}
