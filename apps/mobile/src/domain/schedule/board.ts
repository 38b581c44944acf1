import { civilDate, type CivilDate, type PlannedSession } from '@rlt/records';

import { clearedBy } from '../day/circumstances';
import { disruptionOn } from '../day/disruption';
import type { Journal, Saved } from '../journal/journal';
import { memoizeLast } from '../journal/memoize';
import { isWithin, weekdayOf, weekOf } from '../time/civil';
import { dayProblem, type DayProblem } from './dayProblem';
import { groupByDate, isRace } from './placed';
import { calendarOf, currentEnrollment, logsOf, raceOf } from './timeline';

export type Session = Saved<PlannedSession>;

/** The calendar, indexed for the questions that a move asks. */
export interface Board {
  today: CivilDate;
  enrollmentId: string;
  raceDate: CivilDate;
  /** The Sunday of the calendar's last week. */
  lastDay: CivilDate;
  /** The sessions that were planned for the current race. */
  season: readonly Session[];
  byId: (id: string) => Session | undefined;
  /** A day's sessions, without those that were missed, skipped or cleared. */
  on: (date: CivilDate) => readonly Session[];
  isLogged: (id: string) => boolean;
  hasLog: (date: CivilDate) => boolean;
  /** A weekly day off, or a day that an absence has cleared. */
  isOff: (date: CivilDate) => boolean;
  /** Whether a session comes from a race or a lifting program that the athlete has left. */
  isOutdated: (session: Session) => boolean;
}

export const boardOf = memoizeLast((journal: Journal, today: CivilDate): Board | null => {
  const enrollment = currentEnrollment(journal, today);
  const race = raceOf(journal, enrollment);
  if (!enrollment || !race) return null;

  const calendar = calendarOf(journal);
  const byId = new Map(calendar.map((session) => [session.id, session]));
  const logged = new Set(logsOf(journal).map((log) => log.plannedSessionId));
  const logDays = new Set(logsOf(journal).map((log) => log.date));
  const byDay = groupByDate(calendar);
  const takesPlace = (session: Session): boolean => {
    const { id, date } = session;
    if (logged.has(id)) return true;
    if (date < today) return false;
    const choice = journal.SessionChoice.find((c) => c.plannedSessionId === id && c.date === date);
    return (
      isRace(session) || !clearedBy({ disruption: disruptionOn(journal.Absence, date), choice })
    );
  };
  const builds = new Map(journal.Enrollment.map((one) => [one.id, one]));
  const isForRace = (session: Session): boolean =>
    builds.get(session.enrollmentId)?.raceId === race.id;

  return {
    today,
    enrollmentId: enrollment.id,
    raceDate: race.date,
    lastDay: weekOf(calendar.at(-1)?.date ?? race.date).to,
    season: calendar.filter(isForRace),
    byId: (id) => byId.get(id),
    on: (date) => byDay.get(date)?.filter(takesPlace) ?? [],
    isLogged: (id) => logged.has(id),
    hasLog: (date) => logDays.has(date),
    isOff: (date) =>
      (enrollment.preferences.daysOff?.includes(weekdayOf(date)) ?? false) ||
      journal.Absence.some((absence) => absence.mode === 'clear' && isWithin(date, absence)),
    isOutdated: (session) =>
      !isForRace(session) ||
      (session.kind === 'lift' &&
        builds.get(session.enrollmentId)?.liftProgramId !== enrollment.liftProgramId),
  };
});

type Pinned = 'logged' | 'isRace' | 'oldPlan';
export type MoveRefusal = Pinned | DayProblem | 'gone' | 'sameDay' | 'past' | 'beyondPlan';

/** Why a session cannot move to any day; null when it can. */
export function pinOf(board: Board, session: Session): Pinned | null {
  if (board.isLogged(session.id)) return 'logged';
  if (isRace(session)) return 'isRace';
  return board.isOutdated(session) ? 'oldPlan' : null;
}

export function refusalOf(board: Board, session: Session, to: CivilDate): MoveRefusal | null {
  const pin = pinOf(board, session);
  if (pin) return pin;
  if (to === session.date) return 'sameDay';
  if (to > board.lastDay || !civilDate.safeParse(to).success) return 'beyondPlan';
  return to < board.today ? 'past' : dayProblem(session, to, board.raceDate);
}

export function isMovable(journal: Journal, today: CivilDate, sessionId: string): boolean {
  const board = boardOf(journal, today);
  const session = board?.byId(sessionId);
  return !!board && !!session && today <= board.lastDay && !pinOf(board, session);
}
