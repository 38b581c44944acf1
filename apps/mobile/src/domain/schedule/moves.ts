import type { CivilDate } from '@rlt/records';

import { putRecord, type Edit, type RecordSet } from '../records/recordSet';
import { byDate, datesIn, daysBetween, plusDays, weekOf } from '../time/civil';
import { moveAdviceFor, type MoveAdvice } from './moveAdvice';
import {
  calendarIndexOf,
  moveRefusalOf,
  type CalendarIndex,
  type MoveRefusal,
  type Session,
} from './calendarIndex';
import { conflictsIn, isKeySession, type Conflict } from './conflicts';
import { taperFor } from './liftTaper';

/** A conflict that a move makes, with the two sessions as it would leave them. */
export interface MoveConflict extends Conflict<Session> {
  /** The day after the lift's, when another session keeps the lift from going there. */
  occupied: CivilDate | null;
}

/** A lift that the conflict rule sent to another day. */
export interface Relocation extends MoveConflict {
  to: CivilDate;
}

export interface AllowedMove {
  /** `relocated`: a lift went to a free day. `conflict`: none was free, so ask before saving. */
  verdict: 'clear' | 'relocated' | 'conflict';
  session: Session;
  to: CivilDate;
  relocations: Relocation[];
  /** The conflicts that `edits` would leave. */
  warnings: MoveConflict[];
  advice: MoveAdvice[];
  edits: Edit[];
  /** The move exactly as it was asked for, with no lift relocated. */
  askedEdits: Edit[];
}

export type MoveOutcome = AllowedMove | { verdict: 'refused'; reason: MoveRefusal };

function onDay(calendar: CalendarIndex, session: Session, date: CivilDate): Session {
  const { movedFrom: home = session.date, ...rest } = session;
  // The old day's recovery adjustment stays behind.
  const moved = { ...rest, date, enrollmentId: calendar.enrollmentId, adjustment: 'none' as const };
  return date === home
    ? { ...moved, status: 'planned' }
    : { ...moved, status: 'moved', movedFrom: home };
}

/** What each day would hold with some sessions changed. */
const daysWith =
  (calendar: CalendarIndex, changed: readonly Session[]) =>
  (date: CivilDate): Session[] => [
    ...calendar.on(date).filter(({ id }) => !changed.some((one) => one.id === id)),
    ...changed.filter((session) => session.date === date),
  ];

/**
 * The day nearest to `around`, in its week, that is open, empty, no day off and not after a key run.
 * A tie goes later, and the day that the lift is on never counts.
 */
export function nearestFreeDay(
  calendar: CalendarIndex,
  lift: Session,
  around = lift.date,
  on = calendar.on,
): CivilDate | null {
  const isFree = (date: CivilDate): boolean =>
    !moveRefusalOf(calendar, lift, date) &&
    on(date).length === 0 &&
    !calendar.hasLog(date) &&
    !calendar.isOff(date) &&
    !on(plusDays(date, -1)).some(isKeySession);
  const away = (date: CivilDate): number => Math.abs(daysBetween(around, date));
  const latestFirst = datesIn(weekOf(around)).reverse();
  return latestFirst.filter(isFree).sort((a, b) => away(a) - away(b))[0] ?? null;
}

/** The edits for the changed sessions, and for any lift whose taper they change. */
function editsFor(calendar: CalendarIndex, changed: readonly Session[]): Edit[] {
  const isChanged = ({ id }: Session): boolean => changed.some((one) => one.id === id);
  const others = calendar.season.filter((session) => !isChanged(session));
  const tapered = taperFor([...others, ...changed], calendar.raceDate);
  const movesLongRun = changed.some(({ kind, detail }) => kind === 'run' && detail.type === 'long');
  const retapered = (movesLongRun ? others : [])
    .filter((session) => session.date >= calendar.today && !calendar.isLogged(session.id))
    .flatMap((session) => (tapered(session) === session ? [] : tapered(session)));
  return [...changed.map(tapered), ...retapered]
    .sort(byDate)
    .map((session) => putRecord('PlannedSession', session));
}

function resolveConflicts(calendar: CalendarIndex, session: Session, to: CivilDate) {
  const asked = onDay(calendar, session, to);
  const around = [-1, 0, 1].map((days) => plusDays(to, days)).flatMap(daysWith(calendar, [asked]));
  const others = around.filter((one) => one.kind !== asked.kind);

  let changed = [asked];
  const relocations: Relocation[] = [];
  const warnings: MoveConflict[] = [];
  for (const conflict of conflictsIn([asked, ...others])) {
    const on = daysWith(calendar, changed);
    const lift = calendar.byId(conflict.lift.id);
    const free = lift && nearestFreeDay(calendar, lift, conflict.lift.date, on);
    const next = plusDays(conflict.lift.date, 1);
    const moveConflict = {
      ...conflict,
      occupied: on(next).length || calendar.hasLog(next) ? next : null,
    };
    if (!free) {
      warnings.push(moveConflict);
      continue;
    }
    relocations.push({ ...moveConflict, to: free });
    changed = [...changed.filter(({ id }) => id !== lift.id), onDay(calendar, lift, free)];
  }
  const verdict = warnings.length ? 'conflict' : relocations.length ? 'relocated' : 'clear';
  return { verdict, asked, changed, relocations, warnings } as const;
}

/** What moving a session would do. Nothing changes until the outcome's edits are saved. */
export function proposeMove(
  records: RecordSet,
  today: CivilDate,
  sessionId: string,
  to: CivilDate,
): MoveOutcome {
  const calendar = calendarIndexOf(records, today);
  const session = calendar?.byId(sessionId);
  if (!calendar || !session) return { verdict: 'refused', reason: 'notFound' };
  const reason = moveRefusalOf(calendar, session, to);
  if (reason) return { verdict: 'refused', reason };

  const { asked, changed, ...settled } = resolveConflicts(calendar, session, to);
  const edits = editsFor(calendar, changed);
  return {
    ...settled,
    session,
    to,
    advice: moveAdviceFor(changed, daysWith(calendar, changed), calendar),
    edits,
    askedEdits: settled.relocations.length ? editsFor(calendar, [asked]) : edits,
  };
}

/** How a day would take a session: `caution` is allowed, but comes with advice. */
export type DayRating = 'good' | 'caution' | 'conflict' | 'unavailable';

/** The verdict on a move without its edits, cheap enough for every day of a month. */
export function rateDay(
  records: RecordSet,
  today: CivilDate,
  sessionId: string,
  to: CivilDate,
): DayRating {
  const calendar = calendarIndexOf(records, today);
  const session = calendar?.byId(sessionId);
  if (!calendar || !session || moveRefusalOf(calendar, session, to)) return 'unavailable';
  const { verdict, changed } = resolveConflicts(calendar, session, to);
  if (verdict !== 'clear') return 'conflict';
  return moveAdviceFor(changed, daysWith(calendar, changed), calendar).length ? 'caution' : 'good';
}
