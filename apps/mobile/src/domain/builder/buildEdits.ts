import {
  derivedId,
  idsUnder,
  type CivilDate,
  type Enrollment,
  type PlannedSession,
  type Race,
} from '@rlt/records';

import { setSessionChoice } from '../day/choices';
import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../records/recordSet';
import { isHardRun, plannedDate, roleOf, type DatedSession } from '../schedule/sessionSpec';
import { calendarOf, countedLog, enrollmentOn } from '../schedule/timeline';
import { daysBetween } from '../time/civil';
import { ANY_MONDAY } from './daySets';

/** A race that changes its day or distance is a new record: the old plan still counts down to its own. */
export function raceToSave(records: RecordSet, race: Saved<Race>): Saved<Race> {
  const stored = records.Race.find(({ id }) => id === race.id);
  const isChanged = stored && (stored.date !== race.date || stored.distance !== race.distance);
  if (!isChanged) return race;
  const { outcome, ...toRun } = race;
  return { ...toRun, id: derivedId('Race', race.id, race.distance, race.date) };
}

/** The newest build governs, so this one must be newest even on a phone whose clock is behind. */
export function buildStamp(builtAt: string, previous?: Enrollment): string {
  const earliest = previous?.builtAt ? Date.parse(previous.builtAt) + 1 : 0;
  return new Date(Math.max(Date.parse(builtAt), earliest)).toISOString();
}

function sessionRecord(
  placed: DatedSession,
  id: string,
  enrollmentId: string,
): Saved<PlannedSession> {
  const { date, movedFrom, editedFrom, lowerBody } = placed;
  const placement = {
    id,
    enrollmentId,
    date,
    lowerBody,
    adjustment: 'none' as const,
    ...(movedFrom ? { status: 'moved' as const, movedFrom } : { status: 'planned' as const }),
  };
  return placed.kind === 'run'
    ? {
        ...placement,
        kind: 'run',
        detail: placed.detail,
        isHard: isHardRun(placed.detail),
        ...(editedFrom && { editedFrom }),
      }
    : { ...placement, kind: 'lift', detail: placed.detail, isHard: false };
}

const COUNTED_DIGITS = 8;

/** Counts on from a derived id by the day. A hash for each session would take 40% of a year's build. */
function idOn(firstId: string, date: CivilDate): string {
  const count =
    (parseInt(firstId.slice(-COUNTED_DIGITS), 16) + daysBetween(ANY_MONDAY, date)) >>> 0;
  return firstId.slice(0, -COUNTED_DIGITS) + count.toString(16).padStart(COUNTED_DIGITS, '0');
}

export function sessionRecords(
  sessions: readonly DatedSession[],
  enrollmentId: string,
): Saved<PlannedSession>[] {
  const idOf = idsUnder(enrollmentId);
  const firstIds = { run: idOf('run'), lift: idOf('lift') };
  return sessions.map((placed) =>
    sessionRecord(placed, idOn(firstIds[placed.kind], plannedDate(placed)), enrollmentId),
  );
}

/**
 * An undone adjustment, or a chosen rest, carries over to the session of the same kind that
 * replaces it.
 */
function carriedChoices(
  records: RecordSet,
  replaced: readonly Saved<PlannedSession>[],
  sessions: readonly Saved<PlannedSession>[],
): Edit[] {
  return records.SessionChoice.flatMap(({ id, plannedSessionId, date, ...decision }) => {
    const old = replaced.find((one) => one.id === plannedSessionId && one.date === date);
    const replacement =
      old && sessions.find((one) => one.date === date && roleOf(one) === roleOf(old));
    return replacement ? setSessionChoice(records, replacement, decision) : [];
  });
}

/** Leaves a session on a day that is past, under the build that governs that day. */
function leftOn(records: RecordSet, session: Saved<PlannedSession>, date: CivilDate): Edit {
  const enrollmentId = enrollmentOn(records.Enrollment, date)?.id ?? session.enrollmentId;
  const movedFrom = plannedDate(session) === date ? undefined : plannedDate(session);
  return putRecord('PlannedSession', { ...session, enrollmentId, date, movedFrom });
}

/**
 * A build leaves out sessions that are already done. This stores a planned session for each, so
 * that it returns if its log is deleted: in the new build, or on the log's day if it was done early.
 */
function placesOfDone(records: RecordSet, { id, startDate }: Saved<Enrollment>): Edit[] {
  const idOf = idsUnder(id);
  return records.PlannedSession.flatMap((session) => {
    const log = session.date >= startDate && countedLog(records, session.id);
    if (!log || log.plannedSessionId !== session.id) return [];
    if (log.date < startDate) {
      const isInPlan = enrollmentOn(records.Enrollment, session.date)?.id === session.enrollmentId;
      return isInPlan ? leftOn(records, session, log.date) : [];
    }
    const movedFrom = plannedDate(session) === log.date ? undefined : plannedDate(session);
    const placed = { ...session, date: log.date, movedFrom };
    return putRecord('PlannedSession', sessionRecord(placed, idOf(`done|${session.id}`), id));
  });
}

/**
 * The edits of a build, in an order that can stop anywhere. New sessions show only once their
 * enrollment is there, and the old ones go only after that. Today's old ones stay stored, out of
 * sight, since another phone or the watch may be logging them.
 */
export function buildEdits(
  records: RecordSet,
  race: Saved<Race> | undefined,
  enrollment: Saved<Enrollment>,
  sessions: readonly Saved<PlannedSession>[],
  givenUp: readonly Saved<PlannedSession>[],
): Edit[] {
  const { startDate } = enrollment;
  const replaced = records.PlannedSession.filter(
    ({ id, date }) => date >= startDate && !countedLog(records, id),
  );
  const shown = new Set(calendarOf(records));
  const gone = replaced.filter((session) => session.date > startDate && !givenUp.includes(session));
  const active = records.Enrollment.filter(({ status }) => status === 'active');
  return [
    ...(race ? [putRecord('Race', race)] : []),
    ...sessions.map((session) => putRecord('PlannedSession', session)),
    ...placesOfDone(records, enrollment),
    ...carriedChoices(
      records,
      replaced.filter((session) => shown.has(session)),
      sessions,
    ),
    putRecord('Enrollment', enrollment),
    ...active.map((old) => putRecord('Enrollment', { ...old, status: 'ended' })),
    ...givenUp.map((session) => leftOn(records, session, plannedDate(session))),
    ...gone.map(({ id }) => deleteRecord('PlannedSession', id)),
  ];
}
