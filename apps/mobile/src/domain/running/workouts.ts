import type { RaceDistance, RunDetail, RunLevel, RunStep } from '@rlt/records';

import { roundTo } from '../units/units';
import { downToHalf } from './growth';
import type { Workout } from './outline';
import { withWarmUpAndCoolDown, longRun, RACE_ZONE, steadyStep, stepsKm, stepZone } from './runs';
import { MOST_WORK_SHARE, wholeTimesIn } from './workShare';

export interface WorkoutSetting {
  distance: RaceDistance;
  level: RunLevel;
  weekKm: number;
  /** How far through the plan's climb the week lies, from 0 to 1. */
  progress: number;
  load: 'full' | 'light' | 'raceWeek';
  /** The longest that the whole run can be. */
  roomKm: number;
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

/** The fast running in a light workout, as a share of the week. */
const LIGHT_WORK_SHARE = 0.08;
/** At race pace, from the start of a plan to its peak. A half is run much nearer to threshold. */
const PACE_SHARE = { M: { first: 0.14, last: 0.2 }, other: { first: 0.12, last: 0.15 } };
const MAX_PACE_KM: Record<RunLevel, number> = { beginner: 6, intermediate: 12, advanced: 16 };
const MAX_HALF_PACE_KM = 10;
/** However big the week, the stretch starts at this share of its most, and gains this through a plan. */
const PACE_RAMP = { first: 0.45, gain: 0.6 };
const RACE_WEEK_WORK_KM = { pace: 4, faster: 2.5 };
const WARM_AND_COOL_KM = 2.8;
const HILL_KM = 0.2;
const STRIDE_KM = 0.1;

/** The rungs that a plan has reached, the highest first. */
const reached = (ladder: readonly number[], progress: number): number[] =>
  ladder.slice(0, 1 + Math.floor(progress * ladder.length)).reverse();

/** The main sets that fit in so much fast running, the best first. */
type Choices = (budgetKm: number, setting: WorkoutSetting) => RunStep[][];

const intervals: Choices = (budgetKm, { distance, progress, load }) => {
  const lengths = load === 'raceWeek' ? [] : reached(INTERVAL_KM[distance], progress);
  // The last sharpening for a short race is at its own pace.
  const isRacePace = load === 'raceWeek' && (distance === '5K' || distance === '10K');
  const pace = isRacePace ? { zone: RACE_ZONE[distance], racePace: true } : { zone: 5 as const };
  return [...lengths, 0.4, 0.2].flatMap((km) => {
    const count = Math.min(10, wholeTimesIn(Math.min(8, budgetKm), km));
    const jogSec = km < 0.8 ? 90 : km < 1.2 ? 120 : 180;
    return count < (km < 0.4 ? 4 : 3) ? [] : [[{ kind: 'repeats', count, km, jogSec, ...pace }]];
  });
};

/** Threshold work grows through a plan to 10 km at most. A big week starts higher. */
const steadyBudget = (budgetKm: number, { progress, weekKm }: WorkoutSetting): number =>
  Math.min(budgetKm, 10, (weekKm < 90 ? 6 : 8) + 4 * progress);

const threshold: Choices = (budget, setting) => {
  const { progress } = setting;
  const budgetKm = steadyBudget(budget, setting);
  const pieces = reached(CRUISE_KM, progress).flatMap((km): RunStep[][] => {
    if (km === Infinity) return [[steadyStep(downToHalf(Math.min(8, budgetKm)), 4)]];
    const count = wholeTimesIn(budgetKm, km);
    // Longer pieces must not cost much of the work that the week allows.
    const fits = count >= 2 && (km === CRUISE_KM[0] || count * km >= 0.8 * budgetKm);
    return fits ? [[{ kind: 'repeats', count, km, zone: 4, jogSec: km > 1 ? 90 : 60 }]] : [];
  });
  return [...pieces, [steadyStep(downToHalf(Math.min(5, budgetKm)), 4)]];
};

const hills: Choices = (budgetKm, { progress }) => {
  const count = Math.min(wholeTimesIn(budgetKm * 0.6, HILL_KM), 8 + Math.floor(progress * 8), 12);
  return count < 4
    ? []
    : [[{ kind: 'repeats', count, km: HILL_KM, zone: 5, jogSec: 90, drill: 'hills' }]];
};

const progression: Choices = (budget, setting) => {
  const budgetKm = steadyBudget(budget, setting);
  const fastKm = Math.max(0.5, downToHalf(budgetKm * 0.4));
  return [[steadyStep(downToHalf(budgetKm) - fastKm, 3), steadyStep(fastKm, 4)]];
};

const racePaceStep = (km: number): RunStep => ({ kind: 'steady', km, zone: 3, racePace: true });

const pace: Choices = (budgetKm) => [[racePaceStep(Math.floor(budgetKm))]];

/** It is run all out, so it is the one workout that its share of the week does not shorten. */
const timeTrial: Choices = (_, { weekKm, roomKm }) =>
  (weekKm < 50 ? [3] : [5, 3])
    .map((km) => [steadyStep(km, 5)])
    .filter((work) => minKmFor(work) <= roomKm);

const CHOICES: Record<Workout, Choices> = {
  interval: intervals,
  tempo: threshold,
  hills,
  progression,
  pace,
  timeTrial,
};

function budgetFor(workout: Workout, setting: WorkoutSetting): number {
  const { distance, level, weekKm, progress, load } = setting;
  const speed = workout === 'pace' ? 'pace' : 'faster';
  const mostKm = weekKm * MOST_WORK_SHARE[speed];
  if (load === 'raceWeek') return Math.min(RACE_WEEK_WORK_KM[speed], mostKm);
  if (workout !== 'pace') return load === 'light' ? weekKm * LIGHT_WORK_SHARE : mostKm;
  const { first, last } = PACE_SHARE[distance === 'M' ? 'M' : 'other'];
  const share = load === 'light' ? first : first + (last - first) * progress;
  const longestKm = Math.min(MAX_PACE_KM[level], distance === 'M' ? Infinity : MAX_HALF_PACE_KM);
  const ramp = Math.min(1, PACE_RAMP.first + PACE_RAMP.gain * progress);
  return Math.min(longestKm * ramp, weekKm * share);
}

const LEAST_WORK_KM = 1;

/** The fast part of a hard run, unlike any in `recent`; undefined if the week has no room for one. */
export function mainSetOf(
  workout: Workout,
  setting: WorkoutSetting,
  recent: readonly (readonly RunStep[])[],
): RunStep[] | undefined {
  const most = Math.min(budgetFor(workout, setting), setting.roomKm - WARM_AND_COOL_KM);
  const used = recent.map((work) => JSON.stringify(work));
  for (let budgetKm = most; budgetKm >= LEAST_WORK_KM; budgetKm -= 0.5) {
    const work = CHOICES[workout](budgetKm, setting).find(
      (steps) => !used.includes(JSON.stringify(steps)),
    );
    if (work) return work;
  }
  return undefined;
}

/** The shortest run that holds this work with a proper warm-up and cool-down. */
export const minKmFor = (work: readonly RunStep[]): number => stepsKm(work) + WARM_AND_COOL_KM;

export function hardRun(work: RunStep | readonly RunStep[], km: number): RunDetail {
  const last = [work].flat().at(-1);
  const zone = last ? stepZone(last) : 2;
  const isRepeats = last?.kind === 'repeats';
  return {
    type: zone === 5 || (isRepeats && last.racePace) ? 'interval' : 'tempo',
    km,
    zone,
    steps: withWarmUpAndCoolDown(work, km),
    ...(zone === 5 && !isRepeats && { timeTrial: true }),
  };
}

/** A long run that ends at race pace: the rehearsal for the race. */
export function rehearsal(km: number, setting: WorkoutSetting): RunDetail {
  const fastKm = Math.floor(Math.min(budgetFor('pace', setting), km / 2));
  return { ...longRun(km), steps: [steadyStep(km - fastKm, 2), racePaceStep(fastKm)] };
}

/** An easy run that ends with a few short, relaxed bursts. */
export const withStrides = <Run extends RunDetail>(run: Run, count: number): Run => ({
  ...run,
  steps: [
    steadyStep(roundTo(run.km - count * STRIDE_KM, 0.01), 2),
    { kind: 'repeats', count, km: STRIDE_KM, zone: 5, jogSec: 60, drill: 'strides' },
  ],
});
