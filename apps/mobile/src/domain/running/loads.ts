import { roundTo } from '../units/units';
import {
  downToHalf,
  firstWeekKm,
  leastLongKm,
  longestBefore,
  longShare,
  MAX_LONG_KM,
  nextLongestKm,
  nextWeekKm,
  SHORTEST_RUN_KM,
  upToHalf,
  weekBefore,
  weekCapacity,
} from './growth';
import type { Load } from './outline';
import type { Stage } from './stages';
import type { CurrentVolume } from './volume';

/** Where a climb starts, and where it would like to end. */
export interface Climb extends CurrentVolume {
  peak: Load;
  /** Runs a week. A small week has fewer, unless the athlete asked for them. */
  runs: number;
  runsAreChosen?: boolean;
  /** The full weeks in which to reach the peak; by default, all that there are. */
  fullWeeks?: number;
}

export interface WeekLoad extends Load {
  runs: number;
}

const CUTBACK: Load = { km: 0.8, longKm: 0.79 };
/** A plan that is joined on a cutback starts only a little under the athlete's week. */
const OPENING_CUTBACK: Load = { km: 0.88, longKm: 0.85 };
/** A lead-in moves briskly up to this share of the peak, and its long runs stay under it. */
const ENTRY_SHARE = 0.72;
/** Base training has no peak to save itself for, so its long runs start nearly where they settle. */
const SETTLED_SHARE = 0.9;
const BRISK = { km: 1.5, share: 0.1 };
const SMALLEST_WEEK_KM = 6;
const USUAL_RUN_KM = 4;
/** Someone who does not run at all starts on three run-walks of this length. */
const FIRST_RUN_KM = 1;
const MOST_RACE_WEEK_RUN_KM = 11;
/** In a big week, even the lead-in's long run is this share of it. */
const BIG_WEEK_LONG_SHARE = 0.25;

const tidy = (km: number): number => roundTo(km, km < 12 ? 0.5 : 1);

function runsIn(weekKm: number, longKm: number, { runs, runsAreChosen }: Climb): number {
  const roomFor = Math.floor(weekKm / (runsAreChosen ? SHORTEST_RUN_KM : USUAL_RUN_KM));
  return Math.min(runs, Math.max(3, roomFor, Math.ceil(weekKm / longKm)));
}

/** The week that comes nearest to `wanted` with a long run of `mostLong` at most. */
function balanced(wanted: Load, mostLong: number, runs: number): WeekLoad {
  const least = upToHalf(leastLongKm(runs, wanted.km));
  const inShare = Math.max(downToHalf(wanted.km * longShare(runs)), upToHalf(wanted.km / runs));
  const leftKm = wanted.km - (runs - 1) * FIRST_RUN_KM;
  const longKm = Math.min(Math.max(wanted.longKm, least), inShare, leftKm, mostLong, MAX_LONG_KM);
  return { km: Math.min(wanted.km, weekCapacity(runs, longKm)), longKm, runs };
}

/** The least that each of `count` weeks must hold, if the last is to reach `peak`. */
function neededFor(peak: Load, count: number, runs: number): Load[] {
  const last = { ...peak, longKm: Math.min(peak.longKm, downToHalf(peak.km * longShare(runs))) };
  const needed = [last];
  for (let next = last; needed.length < count; needed.push(next)) {
    const longKm = longestBefore(next.longKm);
    next = { km: Math.max(weekBefore(next.km), upToHalf(longKm / longShare(runs))), longKm };
  }
  return needed.reverse();
}

/**
 * The full weeks. They rise evenly, or faster where the peak needs it, but never past the limits:
 * when time is short they end lower.
 */
function climbOf(stages: readonly Stage[], climb: Climb): WeekLoad[] {
  const { weeklyKm, longestKm, peak, fullWeeks = stages.length } = climb;
  const needed = neededFor(peak, fullWeeks, climb.runs);
  const from = Math.max(weeklyKm, SMALLEST_WEEK_KM);
  const entry = {
    km: peak.km * ENTRY_SHARE,
    longKm: Math.max(
      peak.longKm * (climb.fullWeeks ? SETTLED_SHARE : ENTRY_SHARE),
      peak.longKm - (fullWeeks - 1),
      Math.min(peak.longKm * 0.85, weeklyKm * BIG_WEEK_LONG_SHARE),
    ),
  };
  const even = { km: from, longKm: Math.min(longestKm, entry.longKm) };
  const most = { km: firstWeekKm(weeklyKm), longKm: nextLongestKm(longestKm) };

  return stages.map(({ phase }, index) => {
    const left = Math.max(1, fullWeeks - index);
    if (index > 0) {
      const step = Math.max((peak.km - even.km) / left, Math.min(BRISK.km, entry.km - even.km));
      even.km +=
        phase === 'leadIn' ? Math.min(step, Math.max(BRISK.km, even.km * BRISK.share)) : step;
      even.longKm += (peak.longKm - even.longKm) / left;
      if (phase === 'leadIn') even.longKm = Math.min(even.longKm, entry.longKm);
    }
    const least = needed[index] ?? peak;
    const km = Math.min(most.km, Math.max(tidy(even.km), least.km));
    const longKm = Math.max(tidy(even.longKm), least.longKm);
    const week = balanced({ km, longKm }, most.longKm, runsIn(km, most.longKm, climb));
    most.km = nextWeekKm(week.km);
    most.longKm = nextLongestKm(week.longKm);
    even.longKm = Math.max(even.longKm, Math.min(week.longKm, peak.longKm) - 0.5);
    return week;
  });
}

function lighter(full: WeekLoad, share: Load): WeekLoad {
  const km = Math.max(tidy(full.km * share.km), Math.min(full.km, 3 * FIRST_RUN_KM));
  const fitting = Math.max(2, Math.floor(km / SHORTEST_RUN_KM));
  if (!share.longKm) {
    // Race week gives the race its long run's place, and rests on one more day.
    const runs = Math.min(full.runs - 1, fitting, 5);
    return {
      km: Math.min(km, runs * Math.min(MOST_RACE_WEEK_RUN_KM, upToHalf(full.longKm * 0.7))),
      longKm: 0,
      runs,
    };
  }
  const runs = Math.min(full.runs, Math.max(3, fitting));
  return balanced({ km, longKm: tidy(full.longKm * share.longKm) }, full.longKm, runs);
}

export const isFullWeek = ({ isCutback, taper, holds }: Stage): boolean =>
  !isCutback && !taper && !holds;

/** Each stage's distance, long run and number of runs. */
export function loadsOf(stages: readonly Stage[], climb: Climb): WeekLoad[] {
  const full = climbOf(stages.filter(isFullWeek), climb);
  // Before the climb, or in a taper that is joined late, the athlete's own week is the measure.
  const km = tidy(Math.max(climb.weeklyKm, 3 * FIRST_RUN_KM));
  const longKm = Math.max(downToHalf(climb.longestKm), SHORTEST_RUN_KM);
  const wanted = { km, longKm: Math.min(full[0]?.longKm ?? climb.peak.longKm, longKm) };
  let level = balanced(wanted, longKm, runsIn(km, longKm, climb));

  let climbed = 0;
  return stages.map((stage) => {
    if (isFullWeek(stage)) level = full[climbed++] ?? level;
    if (stage.taper) return lighter(level, stage.taper);
    return stage.isCutback ? lighter(level, climbed ? CUTBACK : OPENING_CUTBACK) : level;
  });
}
