import type { CivilDate } from '@rlt/records';

import { put, type Edit, type Journal } from '../journal/journal';
import { byDate, datesIn, daysBetween, plusDays, weekOf } from '../time/civil';
import { adviceOn, type MoveAdvice } from './advice';
import { boardOf, refusalOf, type Board, type MoveRefusal, type Session } from './board';
import { conflictsIn, isKeySession, type Conflict } from './conflicts';
import { taperFor } from './liftTaper';

/** A conflict that a move makes, with the two sessions as it would leave them. */
export interface Clash extends Conflict<Session> {
  /** The day after the lift's, when another session keeps the lift from going there. */
  occupied: CivilDate | null;
}

/** A lift that the conflict rule sent to another day. */
export interface Relocation extends Clash {
  to: CivilDate;
}

export interface AllowedMove {
  /** `relocated`: a lift went to a free day. `conflict`: none was free, so ask before saving. */
  verdict: 'clear' | 'relocated' | 'conflict';
  session: Session;
  to: CivilDate;
  relocations: Relocation[];
  /** The conflicts that `edits` would leave. */
  warnings: Clash[];
  advice: MoveAdvice[];
  edits: Edit[];
  /** The move exactly as it was asked for, with no lift relocated. */
  askedEdits: Edit[];
}

export type MoveOutcome = AllowedMove | { verdict: 'refused'; reason: MoveRefusal };

function onDay(board: Board, session: Session, date: CivilDate): Session {
  const { movedFrom: home = session.date, ...rest } = session;
  // The old day's recovery adjustment stays behind.
  const moved = { ...rest, date, enrollmentId: board.enrollmentId, adjustment: 'none' as const };
  return date === home
    ? { ...moved, status: 'planned' }
    : { ...moved, status: 'moved', movedFrom: home };
}

/** What each day would hold with some sessions changed. */
const daysWith =
  (board: Board, changed: readonly Session[]) =>
  (date: CivilDate): Session[] => [
    ...board.on(date).filter(({ id }) => !changed.some((one) => one.id === id)),
    ...changed.filter((session) => session.date === date),
  ];

/**
 * The day nearest to `around`, in its week, that is open, empty, no day off and not after a key run.
 * A tie goes later, and the day that the lift is on never counts.
 */
export function nearestFreeDay(
  board: Board,
  lift: Session,
  around = lift.date,
  on = board.on,
): CivilDate | null {
  const isFree = (date: CivilDate): boolean =>
    !refusalOf(board, lift, date) &&
    on(date).length === 0 &&
    !board.hasLog(date) &&
    !board.isOff(date) &&
    !on(plusDays(date, -1)).some(isKeySession);
  const away = (date: CivilDate): number => Math.abs(daysBetween(around, date));
  const latestFirst = datesIn(weekOf(around)).reverse();
  return latestFirst.filter(isFree).sort((a, b) => away(a) - away(b))[0] ?? null;
}

/** The edits for the changed sessions, and for any lift whose taper they change. */
function editsFor(board: Board, changed: readonly Session[]): Edit[] {
  const isChanged = ({ id }: Session): boolean => changed.some((one) => one.id === id);
  const others = board.season.filter((session) => !isChanged(session));
  const tapered = taperFor([...others, ...changed], board.raceDate);
  const movesLongRun = changed.some(({ kind, detail }) => kind === 'run' && detail.type === 'long');
  const retapered = (movesLongRun ? others : [])
    .filter((session) => session.date >= board.today && !board.isLogged(session.id))
    .flatMap((session) => (tapered(session) === session ? [] : tapered(session)));
  return [...changed.map(tapered), ...retapered]
    .sort(byDate)
    .map((session) => put('PlannedSession', session));
}

function settle(board: Board, session: Session, to: CivilDate) {
  const asked = onDay(board, session, to);
  const around = [-1, 0, 1].map((days) => plusDays(to, days)).flatMap(daysWith(board, [asked]));
  const others = around.filter((one) => one.kind !== asked.kind);

  let changed = [asked];
  const relocations: Relocation[] = [];
  const warnings: Clash[] = [];
  for (const conflict of conflictsIn([asked, ...others])) {
    const on = daysWith(board, changed);
    const lift = board.byId(conflict.lift.id);
    const free = lift && nearestFreeDay(board, lift, conflict.lift.date, on);
    const next = plusDays(conflict.lift.date, 1);
    const clash = { ...conflict, occupied: on(next).length || board.hasLog(next) ? next : null };
    if (!free) {
      warnings.push(clash);
      continue;
    }
    relocations.push({ ...clash, to: free });
    changed = [...changed.filter(({ id }) => id !== lift.id), onDay(board, lift, free)];
  }
  const verdict = warnings.length ? 'conflict' : relocations.length ? 'relocated' : 'clear';
  return { verdict, asked, changed, relocations, warnings } as const;
}

/** What moving a session would do. Nothing changes until the outcome's edits are saved. */
export function proposeMove(
  journal: Journal,
  today: CivilDate,
  sessionId: string,
  to: CivilDate,
): MoveOutcome {
  const board = boardOf(journal, today);
  const session = board?.byId(sessionId);
  if (!board || !session) return { verdict: 'refused', reason: 'gone' };
  const reason = refusalOf(board, session, to);
  if (reason) return { verdict: 'refused', reason };

  const { asked, changed, ...settled } = settle(board, session, to);
  const edits = editsFor(board, changed);
  return {
    ...settled,
    session,
    to,
    advice: adviceOn(changed, daysWith(board, changed), board),
    edits,
    askedEdits: settled.relocations.length ? editsFor(board, [asked]) : edits,
  };
}

/** How a day would take a session: `caution` is allowed, but comes with advice. */
export type DayRating = 'good' | 'caution' | 'conflict' | 'closed';

/** The verdict on a move without its edits, cheap enough for every day of a month. */
export function rateDay(
  journal: Journal,
  today: CivilDate,
  sessionId: string,
  to: CivilDate,
): DayRating {
  const board = boardOf(journal, today);
  const session = board?.byId(sessionId);
  if (!board || !session || refusalOf(board, session, to)) return 'closed';
  const { verdict, changed } = settle(board, session, to);
  if (verdict !== 'clear') return 'conflict';
  return adviceOn(changed, daysWith(board, changed), board).length ? 'caution' : 'good';
}
