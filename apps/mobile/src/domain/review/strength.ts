import {
  MAIN_LIFTS,
  type CivilDate,
  type LiftLog,
  type MainLift,
  type TrainingMax,
} from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { estimateOneRepMax } from '../lifting/maxes';
import { hasCycle } from '../lifting/programs';
import { logsOf } from '../schedule/timeline';
import { isWithin, plusDays } from '../time/civil';
import { weeksBetween } from '../time/weeks';
import { wasEased } from './load';

export const TREND_WEEKS = 12;
/** One cycle of 5/3/1, so that its light and heavy weeks are never compared with each other. */
const RECENT_WEEKS = 4;
const NOISE = 0.025;
/** Of the known 1RM. */
const WARM_UP_SHARE = 0.7;

export interface StrengthTrend {
  exercise: MainLift;
  /** Each week's best estimated 1RM in kg, oldest first; null for a week that showed none. */
  weeks: (number | null)[];
  /** The best of the last four weeks. */
  recentKg: number | null;
  /** Against the best of the eight weeks before those. */
  change: { kg: number; verdict: 'rising' | 'holding' | 'slipping' } | null;
}

/** The lowest estimate that a set outside the plan must give to be more than a warm-up. */
function warmUpLimit(records: RecordSet, exercise: MainLift, date: CivilDate): number {
  const maxes = records.TrainingMax.filter(
    (max) => max.exercise === exercise && (max.since ?? '') <= date,
  );
  const place = ({ since = '', order = 0 }: TrainingMax): string =>
    since + String(order).padStart(5, '0');
  const latest = maxes.sort((a, b) => (place(a) < place(b) ? -1 : 1)).at(-1);
  return (latest?.oneRepMaxKg ?? latest?.kg ?? 0) * WARM_UP_SHARE;
}

/** The 1RMs that a log shows. Warm-ups, and sessions that were light on purpose, show none. */
function estimatesIn(records: RecordSet, log: LiftLog, exercise: MainLift): number[] {
  if (wasEased(log) || log.taper === 'raceWeek') return [];
  const sets = log.sets
    .filter((set) => set.exercise === exercise)
    .map(({ kg, reps, index = -1 }) => ({
      estimate: estimateOneRepMax(kg, reps),
      asked: log.prescribed?.[index],
    }));
  const isWave =
    log.program && hasCycle(log.program) && log.prescribed?.some((s) => s.exercise === exercise);
  if (isWave && !sets.some(({ asked }) => asked?.allOut)) return [];
  return sets
    .filter(({ asked, estimate }) =>
      asked ? asked.role !== 'warmup' : estimate >= warmUpLimit(records, exercise, log.date),
    )
    .map(({ estimate }) => estimate);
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
export function strengthTrends(records: RecordSet, monday: CivilDate): StrengthTrend[] {
  const span = { from: plusDays(monday, -7 * (TREND_WEEKS - 1)), to: plusDays(monday, 6) };
  const logs = logsOf(records)
    .filter((log) => log.kind === 'lift')
    .filter((log) => isWithin(log.date, span))
    .map((log) => ({ log, week: weeksBetween(span.from, log.date) }));

  return MAIN_LIFTS.map((exercise) => {
    const weeks = Array<number | null>(TREND_WEEKS).fill(null);
    for (const { log, week } of logs) {
      weeks[week] = bestOf([weeks[week] ?? null, ...estimatesIn(records, log, exercise)]);
    }
    const recentKg = bestOf(weeks.slice(-RECENT_WEEKS));
    const change = changeOf(recentKg, bestOf(weeks.slice(0, -RECENT_WEEKS)));
    return { exercise, weeks, recentKg, change };
  });
}
