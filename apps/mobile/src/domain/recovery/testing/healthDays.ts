import type { HealthDaily } from '@rlt/records';

import { plusDays } from '../../time/civil';
import { recoveryOn } from '../score';
import type { ScoredRecovery } from '../types';

export const TODAY = '2027-02-10';

export const dayAgo = (daysAgo: number, fields: Partial<HealthDaily>): HealthDaily => ({
  date: plusDays(TODAY, -daysAgo),
  source: 'file',
  ...fields,
});

/** HRV alternates 60 and 70 ms, resting HR 48 and 52 bpm, and sleep is 8 hours. */
export const usualDays = (count: number, fields: Partial<HealthDaily> = {}, newest = 1) =>
  Array.from({ length: count }, (_, index) =>
    dayAgo(newest + index, {
      hrvMs: index % 2 ? 60 : 70,
      restingHr: index % 2 ? 48 : 52,
      sleepMin: 480,
      ...fields,
    }),
  );

/** The sample deviation of 14 values that alternate one unit either side of their mean. */
const SPREAD = Math.sqrt(14 / 13);

export const hrvAt = (z: number) => Math.sqrt(60 * 70) * Math.sqrt(70 / 60) ** (z * SPREAD);
export const restingHrAt = (z: number) => 50 - 2 * SPREAD * z;

export function scored(table: HealthDaily[], date = TODAY): ScoredRecovery {
  const recovery = recoveryOn(table, date, 'granted');
  if (recovery.state !== 'scored') throw new Error(`No score: ${JSON.stringify(recovery)}`);
  return recovery;
}

/** A morning after 14 usual days; what is not given is at its mean. */
export const morning = (fields: Partial<HealthDaily>): HealthDaily[] => [
  ...usualDays(14),
  dayAgo(0, { hrvMs: hrvAt(0), restingHr: 50, sleepMin: 480, ...fields }),
];
