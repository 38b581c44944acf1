import { LIMITS, type RaceDistance, type RunLevel, type WeekPreferences } from '@rlt/records';

import { longRunsInWeek, MAX_LONG_KM, nextLongestKm, RACE_NEEDS, weekCapacity } from './growth';
import type { Load, PlanOutline } from './outline';
import type { CurrentVolume } from './volume';

/** Someone who says only how far they run in a week is taken to have a long run of this share. */
const USUAL_LONG_SHARE = 0.35;

/** What the athlete runs now; undefined if they have not said. */
export function volumeOf({ weeklyKm, longestKm }: WeekPreferences): CurrentVolume | undefined {
  if (weeklyKm === undefined) {
    return longestKm === undefined ? undefined : { weeklyKm: longestKm * 2.5, longestKm };
  }
  const usual = Math.min(30, Math.max(weeklyKm * USUAL_LONG_SHARE, Math.min(4, weeklyKm / 2)));
  return { weeklyKm, longestKm: longestKm ?? usual };
}

/** The fewest runs that hold nearly all of the athlete's week with no spike; 8 if none do. */
export function fewestRunsFor({ weeklyKm, longestKm }: CurrentVolume): number {
  const longKm = Math.min(MAX_LONG_KM, nextLongestKm(longestKm));
  let runs: number = LIMITS.runsPerWeek.min;
  while (runs <= LIMITS.runsPerWeek.max) {
    if (weekCapacity(runs, longKm) >= Math.min(weeklyKm * 0.9, weeklyKm - 3)) break;
    runs++;
  }
  return runs;
}

/** The weekly distances from which people run four, five, six and seven times a week. */
const MORE_RUNS_FROM_KM = [30, 50, 75, 115];

/** The runs a week for someone who has not chosen, within the days that they have. */
export function usualRuns(least: number, volume: CurrentVolume, daysToRun: number): number {
  const byVolume = 3 + MORE_RUNS_FROM_KM.filter((km) => volume.weeklyKm >= km).length;
  const wanted = Math.max(least, byVolume, fewestRunsFor(volume));
  return Math.max(LIMITS.runsPerWeek.min, Math.min(wanted, daysToRun));
}

/** How much a plan adds to a week that is already big enough for the race. */
const GAIN: Record<RunLevel, number> = { beginner: 0.12, intermediate: 0.2, advanced: 0.25 };
const MAX_GAIN_KM = 15;
/** From here on, there is little to win from more distance. */
const HIGH_WEEK = { km: 120, gainKm: 8 };
/** A long run-up adds at least this a week, and a short one at most this share. */
const GAIN_KM_A_WEEK = 0.4;
const GAIN_A_WEEK = 0.05;
const WISH = { gentler: 0.85, usual: 1, bigger: 1.15 };
const MAX_EXTRA_KM = 15;
/** With this many full weeks, even the smallest plan grows to what its race asks for. */
const AMPLE_WEEKS = 12;

/** The long run of a big week, up to what each race has use for. */
const BIG_WEEK_LONG_SHARE = 0.3;
const USEFUL_LONG_KM: Record<RaceDistance, number> = { '5K': 22, '10K': 24, HM: 26, M: 34 };

const SMALL_WEEK_LONG = { share: 0.4, km: 10 };

const asWished = (usualKm: number, weeklyKm: number, wish: WeekPreferences['peak']): number =>
  Math.round(Math.max(weeklyKm, Math.min(usualKm * WISH[wish ?? 'usual'], usualKm + MAX_EXTRA_KM)));

/** The peak to aim for, with so many full weeks to reach it. */
export function racePeak(
  outline: PlanOutline,
  { weeklyKm }: CurrentVolume,
  fullWeeks: number,
  wish: WeekPreferences['peak'],
): Load {
  const { distance, level, peak } = outline;
  const need = RACE_NEEDS[distance].km;
  const gain = Math.min(
    Math.max(weeklyKm * GAIN[level], fullWeeks * GAIN_KM_A_WEEK),
    weeklyKm < HIGH_WEEK.km ? MAX_GAIN_KM : HIGH_WEEK.gainKm,
  );
  const aim = Math.max(peak.km, weeklyKm + gain, fullWeeks >= AMPLE_WEEKS ? need : 0);
  const inTime = weeklyKm * (1 + GAIN_A_WEEK * Math.max(0, fullWeeks - 1));
  const most = Math.max(need, Math.min(1.5 * weeklyKm, weeklyKm + 30, inTime));
  const km = asWished(Math.floor(Math.min(aim, most)), weeklyKm, wish);
  const inBigWeek = Math.min(USEFUL_LONG_KM[distance], Math.round(km * BIG_WEEK_LONG_SHARE));
  const inSmallWeek = Math.min(SMALL_WEEK_LONG.km, km * SMALL_WEEK_LONG.share);
  return { km, longKm: Math.max(peak.longKm, inBigWeek, Math.round(inSmallWeek)) };
}

const FEW_RUNS = 3;

/** On few runs a week, a usual peak stops where every run would be nearly as long as the long one. */
export function peakOn(runs: number, peak: Load, { weeklyKm }: CurrentVolume): Load {
  const roomKm = Math.round(Math.max(weeklyKm, peak.longKm * longRunsInWeek(runs)));
  return runs > FEW_RUNS ? peak : { ...peak, km: Math.min(peak.km, roomKm) };
}

const LEAST_BASE_KM = 15;
const BASE_GAIN = { share: 0.1, km: 6 };
const BASE_LONG = { share: 0.4, km: 16, mostKm: 26 };

/** The level at which base training settles: a little over the athlete's week. */
export function basePeak({ weeklyKm }: CurrentVolume, wish: WeekPreferences['peak']): Load {
  const gain = Math.min(BASE_GAIN.km, weeklyKm * BASE_GAIN.share);
  const km = asWished(Math.max(LEAST_BASE_KM, weeklyKm + gain), weeklyKm, wish);
  const inBigWeek = Math.min(BASE_LONG.mostKm, km * BIG_WEEK_LONG_SHARE);
  return {
    km,
    longKm: Math.round(Math.max(Math.min(BASE_LONG.km, km * BASE_LONG.share), inBigWeek)),
  };
}

/** The rung of run-walk for someone who cannot yet run 3 km. */
export const runWalkRung = ({ longestKm }: CurrentVolume): number | undefined =>
  longestKm >= 3 ? undefined : longestKm >= 2 ? 3 : longestKm >= 1 ? 2 : 0;
