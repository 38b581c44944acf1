import { civilDate, type CivilDate, type PlannedSession } from '@rlt/records';
import memoizeOne from 'memoize-one';

import { clearedBy } from '../day/conditions';
import { absenceEffectOn, PARTS_OF } from '../day/absenceEffect';
import type { RecordSet, Saved } from '../records/recordSet';
import { isWithin, weekdayOf, weekOf } from '../time/civil';
import { dayProblem, type DayProblem } from './dayProblem';
import { legWorkIn } from './legWork';
import { datedRace, loggedRaces, type DatedRace } from './raceRest';
import { groupByDate, isRace } from './sessionSpec';
import {
  calendarOf,
  currentEnrollment,
  enrollmentOn,
  logsOf,
  raceOf,
  seasonBuilds,
} from './timeline';

export type Session = Saved<PlannedSession>;

/** The calendar, indexed for checking moves. */
export interface CalendarIndex {
  today: CivilDate;
  /** The id of the build that governs a day. */
  buildOn: (date: CivilDate) => string;
  /** Absent in base training. */
  raceDate?: CivilDate;
  /** The tune-ups, and every race that was run. */
  tuneUps: readonly DatedRace[];
  oneSessionADay: boolean;
  /** The Sunday of the calendar's last week. */
  lastDay: CivilDate;
  /** The sessions that were planned for the current race. */
  season: readonly Session[];
  byId: (id: string) => Session | undefined;
  /** A day's sessions, without those that were missed, skipped or cleared. */
  on: (date: CivilDate) => readonly Session[];
  /** The session as the conflict rule should see it: with its day's swaps, and without leg work that an injury stops. */
  asTrained: (session: Session) => Session;
  isLogged: (id: string) => boolean;
  hasLog: (date: CivilDate) => boolean;
  /** A weekly day off, or a day that an absence has cleared. */
  isOff: (date: CivilDate) => boolean;
  isGymDay: (date: CivilDate) => boolean;
  /** Whether a session comes from a race or a lifting program that the athlete has left. */
  isOutdated: (session: Session) => boolean;
}

export const calendarIndexOf = memoizeOne(
  (records: RecordSet, today: CivilDate): CalendarIndex | null => {
    const enrollment = currentEnrollment(records, today);
    const race = raceOf(records, enrollment);
    if (!enrollment) return null;
    const { daysOff = [], liftDays = [], tuneUps = [], oneSessionADay } = enrollment.preferences;

    const calendar = calendarOf(records);
    const byId = new Map(calendar.map((session) => [session.id, session]));
    const logged = new Set(logsOf(records).map((log) => log.plannedSessionId));
    const logDays = new Set(logsOf(records).map((log) => log.date));
    const byDay = groupByDate(calendar);
    const takesPlace = (session: Session): boolean => {
      const { id, date } = session;
      if (logged.has(id)) return true;
      if (date < today) return false;
      const choice = records.SessionChoice.find(
        (c) => c.plannedSessionId === id && c.date === date,
      );
      return (
        isRace(session) ||
        !clearedBy({
          absenceEffect: absenceEffectOn(records.Absence, date, PARTS_OF[session.kind]),
          choice,
        })
      );
    };
    const holdsLegs = legWorkIn(records, today);
    const stopsLegs = ({ id, date }: Session): boolean => {
      const effect = absenceEffectOn(records.Absence, date, ['legs']);
      return !logged.has(id) && effect?.absence.reason === 'injured' && !effect.ramp;
    };
    const builds = new Map(records.Enrollment.map((one) => [one.id, one]));
    const raceIds = new Set(seasonBuilds(records, today).map(({ raceId }) => raceId));
    const isForRace = (session: Session): boolean => {
      const build = builds.get(session.enrollmentId);
      return !!build && raceIds.has(build.raceId);
    };

    return {
      today,
      buildOn: (date) =>
        (date < today && enrollmentOn(records.Enrollment, date)?.id) || enrollment.id,
      raceDate: race?.date,
      tuneUps: [...tuneUps.map(datedRace), ...loggedRaces(records)],
      oneSessionADay: !!oneSessionADay,
      lastDay: weekOf(calendar.at(-1)?.date ?? today).to,
      season: calendar.filter(isForRace),
      byId: (id) => byId.get(id),
      on: (date) => byDay.get(date)?.filter(takesPlace) ?? [],
      asTrained(session) {
        const lowerBody = holdsLegs(session) && !stopsLegs(session);
        return lowerBody === session.lowerBody ? session : { ...session, lowerBody };
      },
      isLogged: (id) => logged.has(id),
      hasLog: (date) => logDays.has(date),
      isOff: (date) =>
        daysOff.includes(weekdayOf(date)) ||
        records.Absence.some((absence) => absence.mode === 'clear' && isWithin(date, absence)),
      isGymDay: (date) => liftDays.length === 0 || liftDays.includes(weekdayOf(date)),
      isOutdated: (session) =>
        !isForRace(session) ||
        (session.kind === 'lift' &&
          builds.get(session.enrollmentId)?.liftProgramId !== enrollment.liftProgramId),
    };
  },
);

type LockReason = 'logged' | 'isRace' | 'oldPlan';
export type MoveRefusal =
  LockReason | DayProblem | 'notFound' | 'sameDay' | 'past' | 'beyondPlan' | 'badDistance';

/** Why a session cannot move to any day; null when it can. */
export function lockReasonOf(calendar: CalendarIndex, session: Session): LockReason | null {
  if (calendar.isLogged(session.id)) return 'logged';
  if (isRace(session)) return 'isRace';
  return calendar.isOutdated(session) ? 'oldPlan' : null;
}

/** Why a day of the plan cannot hold a session; null when it can. */
export const dayRefusalOf = (
  { today, raceDate, tuneUps }: CalendarIndex,
  session: Session,
  date: CivilDate,
): MoveRefusal | null => (date < today ? 'past' : dayProblem(session, date, raceDate, tuneUps));

export function moveRefusalOf(
  calendar: CalendarIndex,
  session: Session,
  to: CivilDate,
): MoveRefusal | null {
  const lockReason = lockReasonOf(calendar, session);
  if (lockReason) return lockReason;
  if (to === session.date) return 'sameDay';
  if (to > calendar.lastDay || !civilDate.safeParse(to).success) return 'beyondPlan';
  return dayRefusalOf(calendar, session, to);
}

export function isMovable(records: RecordSet, today: CivilDate, sessionId: string): boolean {
  const calendar = calendarIndexOf(records, today);
  const session = calendar?.byId(sessionId);
  return !!calendar && !!session && today <= calendar.lastDay && !lockReasonOf(calendar, session);
}
