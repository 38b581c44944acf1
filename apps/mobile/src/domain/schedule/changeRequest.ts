import { LIMITS, type CivilDate, type OwnRunType, type RunDetail } from '@rlt/records';

import { ownRun, resizedRun } from '../running/ownRun';
import {
  dayRefusalOf,
  lockReasonOf,
  moveRefusalOf,
  type CalendarIndex,
  type MoveRefusal,
  type Session,
} from './calendarIndex';
import { isHardRun, plannedDate } from './sessionSpec';

/** What the athlete can ask of a planned session. `swap` exchanges its whole day with another. */
export type ChangeRequest =
  | { kind: 'move' | 'swap'; to: CivilDate }
  | { kind: 'edit'; type: OwnRunType; km: number }
  | { kind: 'putBack' };

export function onDay(calendar: CalendarIndex, session: Session, date: CivilDate): Session {
  const { movedFrom: home = session.date, ...rest } = session;
  const enrollmentId = calendar.buildOn(date);
  // The old day's recovery adjustment stays behind.
  const moved = { ...rest, date, enrollmentId, adjustment: 'none' as const };
  return date === home
    ? { ...moved, status: 'planned' }
    : { ...moved, status: 'moved', movedFrom: home };
}

/** The session with another run in it; with none, the run that the builder chose. */
function withRun(session: Session, run?: RunDetail): Session {
  if (session.kind !== 'run') return session;
  const { editedFrom = session.detail, ...rest } = session;
  const detail = run ?? editedFrom;
  return { ...rest, detail, isHard: isHardRun(detail), ...(run && { editedFrom }) };
}

function edited(session: Session, type: OwnRunType, km: number): Session | MoveRefusal {
  if (session.kind !== 'run') return 'notFound';
  if (!(km >= LIMITS.ownRunKm.min && km <= LIMITS.ownRunKm.max)) return 'badDistance';
  const planned = session.editedFrom ?? session.detail;
  if (planned.type === type && planned.km === km) return withRun(session);
  return withRun(
    session,
    (planned.type === type && resizedRun(planned, km)) || ownRun({ type, km }),
  );
}

/** A day's sessions that are still to do. */
const openOn = (calendar: CalendarIndex, date: CivilDate): Session[] =>
  calendar.on(date).filter(({ id }) => !calendar.isLogged(id));

function moved(
  calendar: CalendarIndex,
  moves: readonly (readonly [Session, CivilDate])[],
): Session[] | MoveRefusal {
  const refusal = moves.map(([session, to]) => moveRefusalOf(calendar, session, to)).find(Boolean);
  return refusal ?? moves.map(([session, to]) => onDay(calendar, session, to));
}

function swapped(calendar: CalendarIndex, session: Session, to: CivilDate) {
  const others = openOn(calendar, session.date).filter(({ id }) => id !== session.id);
  return moved(calendar, [
    ...[session, ...others].map((one) => [one, to] as const),
    ...openOn(calendar, to).map((one) => [one, session.date] as const),
  ]);
}

/** Days that were swapped go back together. A session whose own day is past is missed again. */
function putBack(calendar: CalendarIndex, session: Session): Session[] | MoveRefusal {
  const home = plannedDate(session);
  const cameFrom = (date: CivilDate, from: CivilDate): Session[] =>
    openOn(calendar, date).filter(({ id, movedFrom }) => movedFrom === from && id !== session.id);
  const swaps = cameFrom(home, session.date);
  const others = swaps.length ? [...swaps, ...cameFrom(session.date, home)] : [];
  const back = [withRun(session), ...others].map((one) => onDay(calendar, one, plannedDate(one)));
  const ahead = back.filter(({ date }) => date >= calendar.today);
  return ahead.map((one) => dayRefusalOf(calendar, one, one.date)).find(Boolean) ?? back;
}

/** The sessions as a request would leave them, the one that it names first; or why it cannot be. */
export function sessionsAskedFor(
  calendar: CalendarIndex,
  session: Session,
  request: ChangeRequest,
): Session[] | MoveRefusal {
  const lockReason = lockReasonOf(calendar, session);
  if (lockReason) return lockReason;
  switch (request.kind) {
    case 'move':
      return moved(calendar, [[session, request.to]]);
    case 'swap':
      return swapped(calendar, session, request.to);
    case 'putBack':
      return putBack(calendar, session);
    case 'edit': {
      const run = edited(session, request.type, request.km);
      return typeof run === 'string' ? run : (dayRefusalOf(calendar, run, run.date) ?? [run]);
    }
  }
}
