import type { CivilDate, Enrollment, PlannedSession, Race } from '@rlt/records';

import type { Journal, Saved } from '../journal/journal';
import { memoizeLast } from '../journal/memoize';
import { byDate } from '../time/civil';

const buildOrder = (enrollment: Saved<Enrollment>): string =>
  `${enrollment.builtAt ?? enrollment.startDate}|${enrollment.id}`;

const newestFirst = memoizeLast((enrollments: Journal['Enrollment']) =>
  [...enrollments].sort((a, b) => (buildOrder(a) < buildOrder(b) ? 1 : -1)),
);

/** The plan that the athlete is on. Two phones that both rebuilt agree on it. */
export function currentEnrollment(journal: Journal): Saved<Enrollment> | undefined {
  return newestFirst(journal.Enrollment)[0];
}

export function enrollmentOn(
  enrollments: Journal['Enrollment'],
  date: CivilDate,
): Saved<Enrollment> | undefined {
  return newestFirst(enrollments).find((enrollment) => enrollment.startDate <= date);
}

export function raceOf(journal: Journal, enrollment?: Enrollment): Saved<Race> | undefined {
  return journal.Race.find((race) => race.id === enrollment?.raceId);
}

const liveSessions = memoizeLast(
  (
    sessions: Journal['PlannedSession'],
    enrollments: Journal['Enrollment'],
    logs: Journal['SessionLog'],
  ): readonly Saved<PlannedSession>[] => {
    const loggedOn = new Map(logs.map((log) => [log.plannedSessionId, log.date]));
    return sessions
      .flatMap((session) => {
        const date = loggedOn.get(session.id);
        if (date) return date === session.date ? session : { ...session, date };
        return enrollmentOn(enrollments, session.date)?.id === session.enrollmentId ? session : [];
      })
      .sort((a, b) => byDate(a, b) || (a.kind === b.kind ? 0 : a.kind === 'run' ? -1 : 1));
  },
);

/**
 * The calendar, oldest first and runs before lifts. It leaves out sessions that a later build
 * replaced. A session with a log always stays, on the log's day, whatever a stale move says.
 */
export function calendarOf(journal: Journal): readonly Saved<PlannedSession>[] {
  return liveSessions(journal.PlannedSession, journal.Enrollment, journal.SessionLog);
}
