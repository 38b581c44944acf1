import type { CivilDate, Enrollment, PlannedSession, Race, SessionLog } from '@rlt/records';

import type { Edit, Journal, Saved } from '../journal/journal';
import { memoizeLast } from '../journal/memoize';
import { plusDays } from '../time/civil';
import { editsOnCopies } from './copies';
import { pairLogs, type Pairing } from './pairing';

const buildOrder = (enrollment: Saved<Enrollment>): string =>
  `${enrollment.builtAt ?? enrollment.startDate}|${enrollment.id}`;

const newestFirst = memoizeLast((enrollments: Journal['Enrollment']) =>
  [...enrollments].sort((a, b) => (buildOrder(a) < buildOrder(b) ? 1 : -1)),
);

/**
 * The plan that the athlete is on: the one built last, so two phones that both rebuilt agree on it.
 * Given the day, it passes over a build from a clock that was ahead by more than a time zone can be.
 */
export function currentEnrollment(
  journal: Journal,
  today?: CivilDate,
): Saved<Enrollment> | undefined {
  const begun = today ? enrollmentOn(journal.Enrollment, plusDays(today, 1)) : undefined;
  return begun ?? newestFirst(journal.Enrollment)[0];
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

/** The builds that have governed the training for the current race, wherever it lay then. Newest first. */
export function seasonBuilds(journal: Journal, today?: CivilDate): Saved<Enrollment>[] {
  const builds: Saved<Enrollment>[] = [];
  for (let build = currentEnrollment(journal, today); build;) {
    builds.push(build);
    const { raceId, startDate } = build;
    const before = enrollmentOn(journal.Enrollment, plusDays(startDate, -1));
    const race = raceOf(journal, before);
    build = race && (race.id === raceId || race.date > startDate) ? before : undefined;
  }
  return builds;
}

const paired = memoizeLast(
  (
    sessions: Journal['PlannedSession'],
    enrollments: Journal['Enrollment'],
    logs: Journal['SessionLog'],
  ) => pairLogs(sessions, logs, (date) => enrollmentOn(enrollments, date)?.id),
);

const pairingOf = (journal: Journal): Pairing =>
  paired(journal.PlannedSession, journal.Enrollment, journal.SessionLog);

/**
 * The calendar, oldest first and runs before lifts. It leaves out sessions that a later build
 * replaced. A session with a log always stays, on the log's day, whatever a stale move says.
 */
export const calendarOf = (journal: Journal): readonly Saved<PlannedSession>[] =>
  pairingOf(journal).calendar;

/**
 * The logs that count, one for each session, each naming its session in the calendar. Read these,
 * never `journal.SessionLog`, which holds every phone's copy.
 */
export const logsOf = (journal: Journal): Journal['SessionLog'] => pairingOf(journal).logs;

/** The log that counts, by the id of a log or a planned session, also one that it has absorbed. */
export const countedLog = (journal: Journal, id = ''): Saved<SessionLog> | undefined =>
  pairingOf(journal).logAt.get(id);

/** Turns each edit of a log that counts into edits of its stored copies. */
export function onEveryCopy(journal: Journal, edits: readonly Edit[]): Edit[] {
  return edits.flatMap((edit) => {
    if (edit.type !== 'SessionLog') return edit;
    const log = countedLog(journal, edit.id);
    const copies = log && pairingOf(journal).copiesOf.get(log);
    return copies ? editsOnCopies(copies, edit.data) : edit;
  });
}
