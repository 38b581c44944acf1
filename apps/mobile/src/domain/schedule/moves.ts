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
import { onDay, sessionsAskedFor, type ChangeRequest } from './changeRequest';
import { conflictsIn, isKeySession, type Conflict } from './conflicts';
import { taperFor } from './liftTaper';
import { roleOf } from './sessionSpec';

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
  request: ChangeRequest;
  /** The day that was asked for. */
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

/** What each day would hold with some sessions changed. */
const daysWith =
  (calendar: CalendarIndex, changed: readonly Session[]) =>
  (date: CivilDate): Session[] =>
    [
      ...calendar.on(date).filter(({ id }) => !changed.some((one) => one.id === id)),
      ...changed.filter((session) => session.date === date),
    ].map(calendar.asTrained);

/**
 * The day nearest to `around`, in its week, that is open, empty, a gym day and not after a key run.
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
    calendar.isGymDay(date) &&
    !on(plusDays(date, -1)).some(isKeySession);
  const away = (date: CivilDate): number => Math.abs(daysBetween(around, date));
  const latestFirst = datesIn(weekOf(around)).reverse();
  return latestFirst.filter(isFree).sort((a, b) => away(a) - away(b))[0] ?? null;
}

/** The edits for the changed sessions, and for any lift whose taper they change. */
function editsFor(calendar: CalendarIndex, changed: readonly Session[]): Edit[] {
  const { season, raceDate, today } = calendar;
  const others = season.filter(({ id }) => !changed.some((one) => one.id === id));
  const tapered = taperFor([...others, ...changed], raceDate);
  const mayBeLongest = (one?: Session): boolean =>
    !!one && (roleOf(one) === 'long' || (one.kind === 'run' && !!one.editedFrom));
  const movesPeak = changed.some((one) => mayBeLongest(one) || mayBeLongest(calendar.byId(one.id)));
  const retapered = (movesPeak ? others : [])
    .filter((session) => session.date >= today && !calendar.isLogged(session.id))
    .flatMap((session) => (tapered(session) === session ? [] : tapered(session)));
  return [...changed.map(tapered), ...retapered]
    .sort(byDate)
    .map((session) => putRecord('PlannedSession', session));
}

/** The conflicts in which the changed sessions have a part, one for each lift. */
function conflictsOf(calendar: CalendarIndex, asked: readonly Session[]): Conflict<Session>[] {
  const on = daysWith(calendar, asked);
  const conflicts = asked
    .filter(({ date }) => date >= calendar.today)
    .map(calendar.asTrained)
    .flatMap((session) => {
      const around = [-1, 1].flatMap((days) => on(plusDays(session.date, days)));
      return conflictsIn([session, ...around.filter(({ kind }) => kind !== session.kind)]);
    });
  return [...new Map(conflicts.map((conflict) => [conflict.lift.id, conflict])).values()];
}

function resolveConflicts(calendar: CalendarIndex, asked: readonly Session[]) {
  let changed = asked;
  const relocations: Relocation[] = [];
  const warnings: MoveConflict[] = [];
  for (const conflict of conflictsOf(calendar, asked)) {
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
  const ahead = changed.filter(({ date }) => date >= calendar.today).map(calendar.asTrained);
  const advice = moveAdviceFor(ahead, daysWith(calendar, changed), calendar);
  return { verdict, changed, relocations, warnings, advice } as const;
}

/** What a change to a session would do. Nothing changes until the outcome's edits are saved. */
export function proposeChange(
  records: RecordSet,
  today: CivilDate,
  sessionId: string,
  request: ChangeRequest,
): MoveOutcome {
  const calendar = calendarIndexOf(records, today);
  const session = calendar?.byId(sessionId);
  if (!calendar || !session) return { verdict: 'refused', reason: 'notFound' };
  const asked = sessionsAskedFor(calendar, session, request);
  if (typeof asked === 'string') return { verdict: 'refused', reason: asked };

  const { changed, ...settled } = resolveConflicts(calendar, asked);
  const edits = editsFor(calendar, changed);
  const askedEdits = settled.relocations.length ? editsFor(calendar, asked) : edits;
  return { ...settled, session, request, to: asked[0]!.date, edits, askedEdits };
}

export const proposeMove = (
  records: RecordSet,
  today: CivilDate,
  sessionId: string,
  to: CivilDate,
): MoveOutcome => proposeChange(records, today, sessionId, { kind: 'move', to });

/** How a day would take a session: `caution` is allowed, but comes with advice. */
export type DayRating = 'good' | 'caution' | 'conflict' | 'unavailable';

/** The verdict on a move without its edits, cheap enough for every day of a month. */
export function rateDay(
  records: RecordSet,
  today: CivilDate,
  sessionId: string,
  to: CivilDate,
  kind: 'move' | 'swap' = 'move',
): DayRating {
  const calendar = calendarIndexOf(records, today);
  const session = calendar?.byId(sessionId);
  const asked = calendar && session && sessionsAskedFor(calendar, session, { kind, to });
  if (!asked || typeof asked === 'string') return 'unavailable';
  const { verdict, advice } = resolveConflicts(calendar, asked);
  return verdict !== 'clear' ? 'conflict' : advice.length ? 'caution' : 'good';
}
