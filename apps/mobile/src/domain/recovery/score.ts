import type { Band, CivilDate, HealthDaily } from '@rlt/records';
import memoizeOne from 'memoize-one';

import { readingDaysOf, readingsOn, type ReadingDays } from '../readings/merge';
import { READING_FIELDS, type ReadingField } from '../readings/types';
import { roundTo } from '../units/units';
import { baselinesOn } from './baseline';
import { baselineProgressOn } from './baselineProgress';
import type { BuildingRecovery, HealthAccess, Recovery, ScoredRecovery } from './types';

export const STARTING_SCORE = 50;
const POINTS_PER_DEVIATION = 20;
const WEIGHTS: Record<ReadingField, number> = { hrvMs: 0.5, restingHr: 0.3, sleepMin: 0.2 };

export const BAND_SCORES: Record<Band, { min: number; max: number }> = {
  red: { min: 0, max: 33 },
  yellow: { min: 34, max: 66 },
  green: { min: 67, max: 100 },
};

export const bandOf = (score: number): Band =>
  score <= BAND_SCORES.red.max ? 'red' : score <= BAND_SCORES.yellow.max ? 'yellow' : 'green';

const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

/** Whole numbers that add up to `total`: the parts nearest to the next one up are rounded up. */
function roundToSum(parts: number[], total: number): number[] {
  const floors = parts.map(Math.floor);
  const roundedUp = parts
    .map((part, index) => ({ index, rest: part - Math.floor(part) }))
    .sort((a, b) => b.rest - a.rest)
    .slice(0, total - sumOf(floors));
  return floors.map((floor, i) => floor + (roundedUp.some(({ index }) => index === i) ? 1 : 0));
}

export function scoreDay(days: ReadingDays, date: CivilDate): ScoredRecovery | BuildingRecovery {
  const readings = readingsOn(days, date);
  const baselines = baselinesOn(days, date);
  if (!readings?.hrvMs || !baselines.hrvMs) return baselineProgressOn(days, date);

  const measured = READING_FIELDS.flatMap((field) => {
    const value = readings[field];
    const baseline = baselines[field];
    return value && baseline
      ? [{ field, value, range: baseline.range, z: baseline.zOf(value) }]
      : [];
  });
  const presentWeight = sumOf(measured.map(({ field }) => WEIGHTS[field]));
  const weighed = measured.map((input) => ({
    ...input,
    weight: WEIGHTS[input.field] / presentWeight,
  }));
  const exact = weighed.map(({ weight, z }) => POINTS_PER_DEVIATION * weight * z);
  const uncapped = roundTo(STARTING_SCORE + sumOf(exact), 1);
  const score = Math.min(100, Math.max(0, uncapped));
  const points = roundToSum(exact, uncapped - STARTING_SCORE);
  return {
    state: 'scored',
    score,
    band: bandOf(score),
    inputsUsed: weighed.length,
    inputs: weighed.map((input, index) => ({ ...input, points: points[index] ?? 0 })),
    capped: score - uncapped,
  };
}

const DENIED: Recovery = { state: 'denied' };

const knownScores = memoizeOne((_days: ReadingDays) => new Map<CivilDate, Recovery>());

/** The same object comes back for as long as the readings stay the same. */
export function recoveryOn(
  healthDays: readonly HealthDaily[],
  date: CivilDate,
  access: HealthAccess,
): Recovery {
  if (access === 'denied') return DENIED;
  const days = readingDaysOf(healthDays);
  const known = knownScores(days);
  const recovery = known.get(date) ?? scoreDay(days, date);
  known.set(date, recovery);
  return recovery;
}

export const isRed = (recovery: Recovery | null): boolean =>
  recovery?.state === 'scored' && recovery.band === 'red';
