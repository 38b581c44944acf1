import type { RaceDistance } from '@rlt/records';

/** A run is compared with the longest of this many days before it. */
export const SPIKE_DAYS = 30;

/** The longest run that is no spike after one of `km`. */
export const longestAfter = (km: number): number => Math.max(km * 1.1, km + 1.5);

/** The biggest week that may follow a highest one of `km`. */
export const biggestWeekAfter = (km: number): number => km + Math.min(10, Math.max(3, km * 0.15));

/** Floating point must not lose a step: 1.1 × 20 is 22. */
export const downToHalf = (km: number): number => Math.floor(km * 2 + 1e-9) / 2;
export const upToHalf = (km: number): number => Math.ceil(km * 2 - 1e-9) / 2;

export const nextLongestKm = (km: number): number => downToHalf(longestAfter(km));

/** The least longest run from which `km` is no spike. */
export const longestBefore = (km: number): number => upToHalf(Math.min(km - 1.5, km / 1.1));

/** A plan stays a little inside `biggestWeekAfter`. */
export const nextWeekKm = (km: number): number =>
  downToHalf(km + Math.min(8, Math.max(3, km * 0.12)));

export const weekBefore = (km: number): number =>
  upToHalf(Math.max(km - 8, Math.min(km - 3, km / 1.12)));

/** The most for the first full week of someone who runs `km` a week. */
export const firstWeekKm = (km: number): number =>
  downToHalf(km + Math.min(10, Math.max(3, km * 0.1)));

/** The week and the long run that a race asks for, whatever the athlete runs now. */
export const RACE_NEEDS: Record<RaceDistance, { km: number; longKm: number }> = {
  '5K': { km: 18, longKm: 5 },
  '10K': { km: 25, longKm: 8 },
  HM: { km: 40, longKm: 16 },
  M: { km: 60, longKm: 29 },
};

export const MAX_LONG_KM = 35;
const MAX_OTHER_KM = 25;
export const SHORTEST_RUN_KM = 1.5;

/** The most for any other run in the week of a long run. */
export const mostBeside = (longKm: number): number => Math.min(longKm, MAX_OTHER_KM);

/** The most that a week of so many runs can hold. */
export const weekCapacity = (runs: number, longKm: number): number =>
  longKm + (runs - 1) * mostBeside(longKm);

/** How many times its long run a week comfortably holds. */
export const longRunsInWeek = (runs: number): number => 1 + 0.8 * (runs - 1);

/** The shortest long run that still stands out in its week. */
export const leastLongKm = (runs: number, weekKm: number): number =>
  Math.max(weekKm / longRunsInWeek(runs), weekKm - (runs - 1) * MAX_OTHER_KM);

const LONG_SHARES: Record<number, number> = { 2: 0.65, 3: 0.55, 6: 0.42, 7: 0.36 };

/** The most of its week that a long run may be. */
export const longShare = (runs: number): number => LONG_SHARES[runs] ?? 0.5;
