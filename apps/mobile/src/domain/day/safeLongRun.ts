// After illness or missed weeks, the long run is shortened without being asked. An athlete who does
// not log has shown no gap, so only an absence that they entered shortens theirs.
import type { Absence, CivilDate, PlannedRun, PlannedSession, SessionChoice } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { daysBefore, longestRunIn, runsIn, saidTheyRan } from '../running/recentRuns';
import { totalKm } from '../running/runs';
import { weekDistances } from '../running/weeklyDistance';
import { calendarOf, countedLog } from '../schedule/timeline';
import { daysBetween, isWithin, mondayOf, plusDays, type DateSpan } from '../time/civil';
import { fromKm, toKm, unitsOf } from '../units/units';
import { absenceEffectOn, PARTS_OF } from './absenceEffect';

export const NOTICE_DAYS = 6;
export const LOOKBACK_DAYS = 28;
/** A week with less than this share of its distance was missed. */
export const ENOUGH_OF_WEEK = 0.3;
/** Two of the last eight weeks with this share in the log show a habit of logging. */
const HABIT = { share: 0.6, weeks: 2, of: 8 };
/** Shorter than this, an absence costs no long run. */
const SHORTEST_BREAK_DAYS = 4;
const STEP = { share: 0.1, leastKm: 1.5 };
const AFTER_MISSED_WEEK = 0.9;
const SHORTEST_CAP_KM = 4;
/** With no run to go by, half of the plan, up to this. */
const NO_HISTORY_CAP_KM = 10;

export interface SafeLongRun {
  /** The longest run of the last four weeks; 0 when there was none. */
  longestKm: number;
  capKm: number;
}

/** Null when the planned distance is safe as it is. */
export function safeDistance(
  records: RecordSet,
  plannedKm: number,
  longestKm: number,
  afterMissedWeek: boolean,
): SafeLongRun | null {
  const next = afterMissedWeek
    ? longestKm * AFTER_MISSED_WEEK
    : longestKm + Math.max(STEP.leastKm, longestKm * STEP.share);
  const safeKm = longestKm ? next : Math.min(plannedKm / 2, NO_HISTORY_CAP_KM);
  const unit = unitsOf(records.User[0]).distance;
  const capKm = toKm(Math.floor(fromKm(Math.max(safeKm, SHORTEST_CAP_KM), unit) * 2) / 2, unit);
  return capKm <= plannedKm - 1 ? { longestKm, capKm } : null;
}

const plannedIn = (records: RecordSet, span: DateSpan): Saved<PlannedRun>[] =>
  calendarOf(records).filter(
    (each): each is Saved<PlannedRun> => each.kind === 'run' && isWithin(each.date, span),
  );

const stopsRunning = ({ reason, mode, stops }: Absence): boolean =>
  reason === 'injured' ? !!stops?.includes('running') : reason === 'ill' || mode === 'clear';

const hadAbsence = (records: RecordSet, { from, to }: DateSpan): boolean =>
  records.Absence.some(
    (absence) =>
      stopsRunning(absence) &&
      absence.from <= to &&
      absence.to >= from &&
      daysBetween(absence.from, absence.to) + 1 >= SHORTEST_BREAK_DAYS,
  );

/** With no logs to go by, the runs that no absence touched are taken as done. */
function safeByPlan(records: RecordSet, run: PlannedRun, month: DateSpan): SafeLongRun | null {
  const runs = plannedIn(records, month);
  const isTouched = ({ date }: PlannedRun): boolean =>
    !!absenceEffectOn(records.Absence, date, PARTS_OF.run);
  const lastLong = runs.findLast(({ detail }) => detail.type === 'long');
  if (!lastLong || !isTouched(lastLong) || !hadAbsence(records, month)) return null;
  const done = runs.filter((each) => !isTouched(each)).map(({ detail }) => detail.km);
  return safeDistance(
    records,
    run.detail.km,
    Math.max(longestRunIn(records, month), ...done),
    true,
  );
}

/** The distance that a long run is held to, as known on its day or, before then, today. */
export function safeLongRun(
  records: RecordSet,
  run: PlannedRun,
  today: CivilDate,
): SafeLongRun | null {
  if (run.detail.type !== 'long' || run.date > plusDays(today, NOTICE_DAYS)) return null;
  const known = run.date < today ? run.date : today;
  const month = { from: plusDays(known, -LOOKBACK_DAYS), to: plusDays(run.date, -1) };
  const weeks = weekDistances(records, plusDays(mondayOf(known), -7), HABIT.of).filter(
    ({ plannedKm }) => plannedKm > 0,
  );
  const logged = weeks.filter(({ plannedKm, loggedKm }) => loggedKm >= plannedKm * HABIT.share);
  if (logged.length < HABIT.weeks || saidTheyRan(records, known))
    return safeByPlan(records, run, month);

  const lastWeek = daysBefore(known, 7);
  const isJustBack =
    totalKm(runsIn(records, { ...lastWeek, to: month.to })) <
    totalKm(plannedIn(records, lastWeek).map(({ detail }) => detail)) * ENOUGH_OF_WEEK;
  const missedWeek = weeks.some(
    ({ monday, plannedKm, loggedKm }) =>
      monday >= month.from && loggedKm < plannedKm * ENOUGH_OF_WEEK,
  );
  const lastLong = plannedIn(records, month).findLast(({ detail }) => detail.type === 'long');
  const isBuildingBack =
    !!lastLong && !!countedLog(records, lastLong.id)?.reliefs?.includes('capped');
  return isJustBack || missedWeek || isBuildingBack || hadAbsence(records, month)
    ? safeDistance(records, run.detail.km, longestRunIn(records, month), isJustBack)
    : null;
}

/** The athlete's choice for a session, with the safe distance where they have made none. */
export function withSafeLongRun(
  { records, today }: { records: RecordSet; today: CivilDate },
  session: Saved<PlannedSession>,
  choice: SessionChoice | undefined,
): SessionChoice | undefined {
  if (session.kind !== 'run' || choice?.fullLength || choice?.capKm !== undefined) return choice;
  // A log says for itself what was asked.
  const safe = !countedLog(records, session.id) && safeLongRun(records, session, today);
  return safe
    ? { ...choice, date: session.date, plannedSessionId: session.id, capKm: safe.capKm }
    : choice;
}
