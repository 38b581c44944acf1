import type { CivilDate, LiftLog, SessionLog } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { MINUTES_PER_SET } from '../nutrition/targets';
import { logsOf } from '../schedule/timeline';
import { daysBetween, isWithin, plusDays } from '../time/civil';

const EARLIER_WEEKS = 4;
/** Stands in for the effort of a lift in which no set has an RPE. */
const USUAL_LIFT_EFFORT = { normal: 7, eased: 5 };
/** Stands in for the effort of an imported run, most of which are easy. */
const USUAL_RUN_EFFORT = 4;
const STEADY = { from: -0.2, to: 0.3 };

/** An extra lift is neutral too, but only because it has no loads to raise. */
export const wasEased = (log: LiftLog): boolean => !!log.neutral && !!log.plannedSessionId;

/** Effort from 1 to 10, times minutes: one scale for both sports. */
export function loadOf(log: SessionLog): number {
  if (log.kind === 'run') return ((log.run.effort ?? USUAL_RUN_EFFORT) * log.run.durationSec) / 60;
  const rated = log.sets.flatMap((set) => set.rpe ?? []);
  const effort = rated.length
    ? rated.reduce((sum, rpe) => sum + rpe) / rated.length
    : USUAL_LIFT_EFFORT[wasEased(log) ? 'eased' : 'normal'];
  return effort * log.sets.length * MINUTES_PER_SET;
}

export interface WeekLoad {
  monday: CivilDate;
  run: number;
  lift: number;
}

export interface LoadReview {
  /** Oldest first; the last is the week under review. */
  weeks: WeekLoad[];
  total: number;
  /** Null until there is a whole earlier week with training to compare with. */
  comparison: {
    usual: number;
    weeks: number;
    partial: boolean;
    verdict: 'lighter' | 'steady' | 'spike';
  } | null;
}

function weekLoad(logs: RecordSet['SessionLog'], monday: CivilDate, lastDay = 6): WeekLoad {
  const span = { from: monday, to: plusDays(monday, lastDay) };
  const load = { monday, run: 0, lift: 0 };
  for (const log of logs) if (isWithin(log.date, span)) load[log.kind] += loadOf(log);
  return load;
}

const totalOf = ({ run, lift }: WeekLoad): number => run + lift;

/** A week that is under way is compared with the same weekdays of the weeks before it. */
export function reviewLoad(records: RecordSet, monday: CivilDate, today: CivilDate): LoadReview {
  const logs = logsOf(records);
  const earlier = Array.from({ length: EARLIER_WEEKS }, (_, index) =>
    plusDays(monday, (index - EARLIER_WEEKS) * 7),
  );
  const week = weekLoad(logs, monday);
  const total = totalOf(week);

  // Today joins the comparison only once something is logged, or every morning would look light.
  const lastCounted = logs.some((log) => log.date === today) ? today : plusDays(today, -1);
  const lastDay = Math.min(6, daysBetween(monday, lastCounted));
  const trained = earlier.filter((each) =>
    records.Enrollment.some((plan) => plan.startDate <= each),
  );
  const averageUpTo = (day: number): number =>
    trained.reduce((sum, each) => sum + totalOf(weekLoad(logs, each, day)), 0) / trained.length;
  const usual = averageUpTo(lastDay);
  // Measured against a whole week, so that one session more by Tuesday raises no alarm.
  const gap = (total - usual) / averageUpTo(6);
  const verdict = gap < STEADY.from ? 'lighter' : gap > STEADY.to ? 'spike' : 'steady';
  return {
    weeks: [...earlier.map((each) => weekLoad(logs, each)), week],
    total,
    comparison: usual > 0 ? { usual, weeks: trained.length, partial: lastDay < 6, verdict } : null,
  };
}
