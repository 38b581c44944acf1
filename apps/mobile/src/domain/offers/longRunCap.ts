import type { CivilDate } from '@rlt/records';

import { isChangeable } from '../day/choices';
import { daySessionOf } from '../day/day';
import type { DayContext, DayRun } from '../day/types';
import type { RecordSet } from '../records/recordSet';
import { calendarOf, logsOf } from '../schedule/timeline';
import { isWithin, plusDays, type DateSpan } from '../time/civil';
import { fromKm, toKm, unitsOf } from '../units/units';

const NOTICE_DAYS = 6;
const LOOKBACK_DAYS = 28;
/** A long run that covered this share of its plan was not missed. */
const ENOUGH_OF_LONG_RUN = 0.85;
/** A week with less than this share of its distance was missed. */
const ENOUGH_OF_WEEK = 0.3;
const STEP = { share: 0.1, leastKm: 1.5 };
const AFTER_MISSED_WEEK = 0.9;
const SHORTEST_CAP_KM = 4;
/** With no run to go by, half of the plan, up to this. */
const NO_HISTORY_CAP_KM = 10;

export interface LongRunCap {
  session: DayRun;
  /** `easedLongRun`: it was run as asked, but a ramp, a cap or a cut had asked for less. */
  cause: 'missedLongRun' | 'shortLongRun' | 'easedLongRun' | 'missedWeek';
  /** The long run that has no log, in case it was run after all. */
  unloggedId?: string;
  /** The longest run of the last four weeks; 0 when there was none. */
  longestKm: number;
  capKm: number;
}

const kmRun = (records: RecordSet, span: DateSpan): number[] =>
  logsOf(records).flatMap((log) =>
    log.kind === 'run' && isWithin(log.date, span) ? log.run.km : [],
  );

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const daysBefore = (date: CivilDate, days: number): DateSpan => ({
  from: plusDays(date, -days),
  to: plusDays(date, -1),
});

const longestRun = (records: RecordSet, span: DateSpan): number =>
  Math.max(0, ...kmRun(records, span));

/** What was missed lately, if it bears on the next long run. */
export function trainingGap(context: DayContext): Pick<LongRunCap, 'cause' | 'unloggedId'> | null {
  const { records, today } = context;
  const [week, month] = [daysBefore(today, 7), daysBefore(today, LOOKBACK_DAYS)];
  const runs = calendarOf(records)
    .filter((session) => session.kind === 'run')
    .filter((run) => isWithin(run.date, month));
  const longRuns = runs.filter((run) => run.detail.type === 'long');
  const lastLong = longRuns.at(-1);
  if (!lastLong) return null;

  // A run that was cleared on purpose is not one whose log was forgotten.
  const unlogged = (id: string): string | undefined => {
    const session = daySessionOf(context, id);
    return session?.log || session?.cleared ? undefined : id;
  };

  const weekKm = sum(runs.filter((run) => run.date >= week.from).map((run) => run.detail.km));
  if (sum(kmRun(records, { ...week, to: today })) < weekKm * ENOUGH_OF_WEEK) {
    return { cause: 'missedWeek', unloggedId: unlogged(lastLong.id) };
  }
  // Any long enough run since then covers a long run, on whatever day and however it was logged.
  // A cutback week's long run may be too short to cover an earlier one, which then stays missed.
  const isCovered = (date: CivilDate, km: number): boolean =>
    longestRun(records, { from: plusDays(date, -2), to: today }) >= km * ENOUGH_OF_LONG_RUN;
  const missed = longRuns.findLast(({ date, detail }) => !isCovered(date, detail.km));
  if (!missed) return null;
  const session = daySessionOf(context, missed.id);
  if (session?.kind === 'run' && isCovered(missed.date, session.run.km)) {
    return { cause: 'easedLongRun' };
  }
  const begun = !!session?.log;
  return { cause: begun ? 'shortLongRun' : 'missedLongRun', unloggedId: unlogged(missed.id) };
}

function safeDistance(cause: LongRunCap['cause'], longestKm: number, plannedKm: number): number {
  if (longestKm === 0) return Math.min(plannedKm / 2, NO_HISTORY_CAP_KM);
  if (cause === 'missedWeek') return longestKm * AFTER_MISSED_WEEK;
  return longestKm + Math.max(STEP.leastKm, longestKm * STEP.share);
}

/** After missed training, how far the coming long run can safely go; null if it is fine as it is. */
export function longRunCap(context: DayContext): LongRunCap | null {
  const { records, today } = context;
  const soon = { from: today, to: plusDays(today, NOTICE_DAYS) };
  const next = calendarOf(records).find(
    (each) => each.kind === 'run' && each.detail.type === 'long' && isWithin(each.date, soon),
  );
  const session = next && daySessionOf(context, next.id);
  if (session?.kind !== 'run' || !isChangeable(session) || session.reliefs.includes('capped'))
    return null;
  const gap = trainingGap(context);
  if (!gap) return null;

  const longestKm = longestRun(records, { ...daysBefore(today, LOOKBACK_DAYS), to: today });
  const safeKm = safeDistance(gap.cause, longestKm, session.run.km);
  const unit = unitsOf(records.User[0]).distance;
  const capKm = toKm(Math.floor(fromKm(Math.max(safeKm, SHORTEST_CAP_KM), unit) * 2) / 2, unit);
  return capKm <= session.run.km - 1 ? { session, ...gap, longestKm, capKm } : null;
}
