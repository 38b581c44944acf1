import { MAIN_LIFTS, type CivilDate, type LiftLog, type MainLift } from '@rlt/records';

import type { Journal } from '../journal/journal';
import { estimateOneRepMax } from '../lifting/maxes';
import { logsOf } from '../schedule/timeline';
import { daysBetween, isWithin, plusDays } from '../time/civil';

export const TREND_WEEKS = 12;
/** One cycle of 5/3/1, so that its light and heavy weeks are never compared with each other. */
const RECENT_WEEKS = 4;
const NOISE = 0.025;

export interface StrengthTrend {
  exercise: MainLift;
  /** Each week's best estimated 1RM in kg, oldest first; null for a week that showed none. */
  weeks: (number | null)[];
  /** The best of the last four weeks. */
  recentKg: number | null;
  /** Against the best of the eight weeks before those. */
  change: { kg: number; verdict: 'rising' | 'holding' | 'slipping' } | null;
}

/** A session that was light on purpose says nothing about strength. */
function showsStrength(log: LiftLog, exercise: MainLift): boolean {
  if (log.neutral || log.taper === 'raceWeek') return false;
  if (log.program !== '5/3/1' || !log.prescribed) return true;
  return log.prescribed.some((set) => set.exercise === exercise && set.allOut);
}

const bestOf = (weeks: (number | null)[]): number | null =>
  Math.max(0, ...weeks.map((kg) => kg ?? 0)) || null;

function changeOf(recent: number | null, earlier: number | null): StrengthTrend['change'] {
  if (!recent || !earlier) return null;
  const kg = recent - earlier;
  const verdict = Math.abs(kg) <= earlier * NOISE ? 'holding' : kg > 0 ? 'rising' : 'slipping';
  return { kg, verdict };
}

/** The twelve weeks that end with the week of `monday`. */
export function strengthTrends(journal: Journal, monday: CivilDate): StrengthTrend[] {
  const span = { from: plusDays(monday, -7 * (TREND_WEEKS - 1)), to: plusDays(monday, 6) };
  const logs = logsOf(journal)
    .filter((log) => log.kind === 'lift')
    .filter((log) => isWithin(log.date, span))
    .map((log) => ({ log, week: Math.floor(daysBetween(span.from, log.date) / 7) }));

  return MAIN_LIFTS.map((exercise) => {
    const weeks = Array<number | null>(TREND_WEEKS).fill(null);
    for (const { log, week } of logs.filter((each) => showsStrength(each.log, exercise))) {
      const estimates = log.sets
        .filter((set) => set.exercise === exercise)
        .map((set) => estimateOneRepMax(set.kg, set.reps));
      weeks[week] = bestOf([weeks[week] ?? null, ...estimates]);
    }
    const recentKg = bestOf(weeks.slice(-RECENT_WEEKS));
    const change = changeOf(recentKg, bestOf(weeks.slice(0, -RECENT_WEEKS)));
    return { exercise, weeks, recentKg, change };
  });
}
