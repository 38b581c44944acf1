import type { CivilDate } from '@rlt/records';

import { readingsIn, readingsOn, seriesOn, type ReadingDays } from '../readings/merge';
import type { HrvSeries, ReadingField } from '../readings/types';
import { plusDays } from '../time/civil';
import type { NormalRange } from './types';

export const BASELINE_DAYS = 14;
export const BASELINE_MINIMUM = 5;

/** The floors keep steady readings from dividing by zero. */
const LN_HRV_SD_FLOOR = 0.01;
const RESTING_HR_SD_FLOOR = 0.5;

/** A reading's normal range, and the z-score of a value against it. */
export interface Baseline {
  range: NormalRange;
  zOf: (value: number) => number;
}

export const meanOf = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const geometricMean = (values: readonly number[]): number =>
  Math.exp(meanOf(values.map(Math.log)));

function spreadOf(values: readonly number[], floor: number): { mean: number; sd: number } {
  const mean = meanOf(values);
  const squares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return { mean, sd: Math.max(floor, Math.sqrt(squares / (values.length - 1))) };
}

/** HRV is skewed, so it is compared on a log scale. The range is `width` deviations each way. */
export function hrvBaseline(values: readonly number[], width = 1): Baseline {
  const { mean, sd } = spreadOf(values.map(Math.log), LN_HRV_SD_FLOOR);
  const at = (z: number): number => Math.exp(mean + z * sd);
  return {
    range: { low: at(-width), middle: at(0), high: at(width) },
    zOf: (value) => (Math.log(value) - mean) / sd,
  };
}

function restingHrBaseline(values: readonly number[]): Baseline {
  const { mean, sd } = spreadOf(values, RESTING_HR_SD_FLOOR);
  return {
    range: { low: mean - sd, middle: mean, high: mean + sd },
    zOf: (value) => (mean - value) / sd,
  };
}

const SLEEP_BASELINE: Baseline = {
  range: { low: 420, middle: 480, high: 540 },
  zOf: (minutes) => (minutes - 480) / 60,
};

export const hrvValues = (days: ReadingDays, series: HrvSeries | undefined): number[] =>
  days.flatMap((day) => day.hrvBySeries[series ?? 0] ?? []);

export const baselineDays = (days: ReadingDays, date: CivilDate): ReadingDays =>
  readingsIn(days, { from: plusDays(date, -BASELINE_DAYS), to: plusDays(date, -1) });

/** A day's baselines. An input with too few baseline days of its own has none. */
export function baselinesOn(
  days: ReadingDays,
  date: CivilDate,
): Record<ReadingField, Baseline | undefined> {
  const baseline = baselineDays(days, date);
  const hrv = hrvValues(baseline, seriesOn(days, date));
  // Wearables differ in resting HR too, so another's readings are no baseline for it.
  const own = readingsOn(days, date)?.restingHrSeries;
  const restingHr = baseline
    .filter(({ restingHrSeries }) => !own || (restingHrSeries ?? own) === own)
    .flatMap((day) => day.restingHr ?? []);
  return {
    hrvMs: hrv.length >= BASELINE_MINIMUM ? hrvBaseline(hrv) : undefined,
    restingHr: restingHr.length >= BASELINE_MINIMUM ? restingHrBaseline(restingHr) : undefined,
    sleepMin: SLEEP_BASELINE,
  };
}
