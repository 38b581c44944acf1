import type { RaceDistance } from '@rlt/records';

import { toKm, type DistanceUnit } from '../units/units';
import { RACE_KM } from './runs';

export interface Split {
  kind: 'marker' | 'halfway' | 'finish';
  km: number;
  /** The clock at this point. */
  seconds: number;
}

/** Few enough markers to write on a wrist. */
const MARKER_EVERY: Record<RaceDistance, Record<DistanceUnit, number>> = {
  '5K': { km: 1, mi: 1 },
  '10K': { km: 2, mi: 1 },
  HM: { km: 5, mi: 3 },
  M: { km: 5, mi: 4 },
};

/** Even splits at the course's markers, in the athlete's unit. */
export function splitsFor(distance: RaceDistance, secPerKm: number, unit: DistanceUnit): Split[] {
  const raceKm = RACE_KM[distance];
  const every = toKm(MARKER_EVERY[distance][unit], unit);
  const at = (kind: Split['kind'], km: number): Split => ({ kind, km, seconds: km * secPerKm });
  const markers = Array.from({ length: Math.ceil(raceKm / every) - 1 }, (_, index) =>
    at('marker', every * (index + 1)),
  );
  const halfway = distance === 'M' ? [at('halfway', raceKm / 2)] : [];
  return [...markers, ...halfway, at('finish', raceKm)].sort((a, b) => a.km - b.km);
}
