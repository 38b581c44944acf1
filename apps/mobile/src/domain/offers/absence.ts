import { civilDate, type Absence, type CivilDate } from '@rlt/records';

import { askedOf } from '../day/asLogged';
import { daySessionOf } from '../day/day';
import { lastRampDay, rampDays } from '../day/absenceEffect';
import type { DayContext } from '../day/types';
import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../records/recordSet';
import { isRace } from '../schedule/sessionSpec';
import { logsOf } from '../schedule/timeline';
import { daysBetween, isWithin, plusDays, type DateSpan } from '../time/civil';
import { differs, previewOf, sessionsIn, withEdits, type SessionDiff } from './preview';

export const ABSENCE_LIMITS = { longestDays: 60, daysBack: 28, daysAhead: 365 };

export type AbsenceProblem =
  | { field: 'from' | 'to'; code: 'notADate' }
  | { field: 'from'; code: 'tooFarBack' | 'tooFarAhead' }
  | { field: 'to'; code: 'endsFirst' | 'tooLong' }
  | { field: 'stops'; code: 'nothingStopped' };

const USUAL_DAYS = 3;
const USUAL_INJURY_DAYS = 7;

const isDate = (text: string): boolean => civilDate.safeParse(text).success;

export function newAbsence(
  id: string,
  reason: Absence['reason'],
  today: CivilDate,
): Saved<Absence> {
  const days = reason === 'injured' ? USUAL_INJURY_DAYS : USUAL_DAYS;
  return withReason(
    { id, reason, from: today, to: plusDays(today, days - 1), mode: 'clear' },
    reason,
  );
}

/** An injury leaves the day open for whatever it does not stop, so its mode is never `clear`. */
export function withReason(absence: Saved<Absence>, reason: Absence['reason']): Saved<Absence> {
  if (reason === 'injured') {
    return { ...absence, reason, mode: 'lighten', stops: absence.stops ?? ['running'] };
  }
  const mode = absence.reason === 'injured' ? 'clear' : absence.mode;
  return { ...absence, reason, mode, stops: undefined };
}

/** An illness that ended yesterday. Ill again today is the same one, and earns its longer ramp. */
export const illnessJustEnded = (
  records: RecordSet,
  today: CivilDate,
): Saved<Absence> | undefined =>
  records.Absence.find(({ reason, to }) => reason === 'ill' && to === plusDays(today, -1));

export const extendAbsence = (absence: Saved<Absence>): Saved<Absence> => ({
  ...absence,
  to: plusDays(absence.to, USUAL_DAYS),
});

/** If the new first day is after the last day, the last day moves with it. */
export const withFirstDay = (absence: Saved<Absence>, from: CivilDate): Saved<Absence> => ({
  ...absence,
  from,
  to: isDate(from) && from > absence.to ? from : absence.to,
});

/** `savedFrom` is the first day of an absence that is being edited, which may be long past. */
export function absenceProblem(
  { from, to, stops }: DateSpan & Pick<Absence, 'stops'>,
  today: CivilDate,
  savedFrom?: CivilDate,
): AbsenceProblem | null {
  if (stops?.length === 0) return { field: 'stops', code: 'nothingStopped' };
  if (!isDate(from)) return { field: 'from', code: 'notADate' };
  if (!isDate(to)) return { field: 'to', code: 'notADate' };
  if (from < plusDays(today, -ABSENCE_LIMITS.daysBack) && from !== savedFrom) {
    return { field: 'from', code: 'tooFarBack' };
  }
  if (from > plusDays(today, ABSENCE_LIMITS.daysAhead)) {
    return { field: 'from', code: 'tooFarAhead' };
  }
  if (to < from) return { field: 'to', code: 'endsFirst' };
  const tooLong = daysBetween(from, to) >= ABSENCE_LIMITS.longestDays;
  return tooLong ? { field: 'to', code: 'tooLong' } : null;
}

/** Every day that an absence changes, with its whole ramp back. */
const affectedSpan = (absence: Absence): DateSpan => ({
  from: absence.from,
  to: plusDays(absence.to, rampDays(absence)),
});

/**
 * A format 1 log does not store its session's targets, so they are added before an absence changes
 * them. No score bears on a logged session, and neither does today's date.
 */
function keepingLogs(records: RecordSet, absence: Saved<Absence>, edit: Edit): Edit[] {
  const context: DayContext = { records, today: absence.from, healthAccess: 'unavailable' };
  const edited = withEdits(context, [edit]);
  const spans = [absence, ...records.Absence.filter(({ id }) => id === absence.id)].map(
    affectedSpan,
  );
  const kept = logsOf(records).flatMap((log) => {
    const { plannedSessionId: id, reliefs, date } = log;
    if (!id || reliefs || !spans.some((span) => isWithin(date, span))) return [];
    const [before, after] = [daySessionOf(context, id), daySessionOf(edited, id)];
    const changes = before && after && differs({ before, after });
    return changes ? putRecord('SessionLog', { ...log, ...askedOf(before) }) : [];
  });
  return [edit, ...kept];
}

export function saveAbsence(records: RecordSet, absence: Saved<Absence>): Edit[] {
  const earlier = records.Absence.find(({ id }) => id === absence.id);
  const saved = { ...earlier, ...absence, rampEnd: undefined };
  return keepingLogs(records, absence, putRecord('Absence', saved));
}

export const removeAbsence = (records: RecordSet, absence: Saved<Absence>): Edit[] =>
  keepingLogs(records, absence, deleteRecord('Absence', absence.id));

export interface AbsencePreviewData {
  during: SessionDiff[];
  ramp: SessionDiff[];
  /** The day of a race during the absence or its ramp. A race is never cleared. */
  raceDate?: CivilDate;
}

/** What an absence does, against the plan without it. */
export function previewAbsence(context: DayContext, absence: Saved<Absence>): AbsencePreviewData {
  const without = withEdits(context, removeAbsence(context.records, absence));
  const reach = affectedSpan(absence);
  const diffs = previewOf(without, saveAbsence(context.records, absence), reach);
  return {
    during: diffs.filter(({ after }) => after.date <= absence.to),
    ramp: diffs.filter(({ after }) => after.date > absence.to),
    raceDate: sessionsIn(without, reach).find(({ planned }) => isRace(planned))?.date,
  };
}

/** Back early: the ramp starts today. If it was the ramp already, today is a normal day. */
export function endAbsence(records: RecordSet, absence: Saved<Absence>, today: CivilDate): Edit[] {
  const yesterday = plusDays(today, -1);
  if (absence.from >= today) return removeAbsence(records, absence);
  const ending = absence.to >= today ? { to: yesterday } : { rampEnd: yesterday };
  return keepingLogs(records, absence, putRecord('Absence', { ...absence, ...ending }));
}

/** Those that are under way, being ramped back from, or still to come, soonest first. */
export const currentAbsences = (records: RecordSet, today: CivilDate): Saved<Absence>[] =>
  records.Absence.filter((absence) => lastRampDay(absence) >= today).sort((a, b) =>
    a.from < b.from ? -1 : 1,
  );
