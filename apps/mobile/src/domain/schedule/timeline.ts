import type { CivilDate, Enrollment, PlannedSession, Race, SessionLog } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { Edit, RecordSet, Saved } from '../records/recordSet';
import { plusDays } from '../time/civil';
import { editsOnCopies } from './duplicateLogs';
import { matchLogs, type LogMatches } from './matchLogs';

const buildOrder = (enrollment: Saved<Enrollment>): string =>
  `${enrollment.builtAt ?? enrollment.startDate}|${enrollment.id}`;

const newestFirst = memoizeOne((enrollments: RecordSet['Enrollment']) =>
  [...enrollments].sort((a, b) => (buildOrder(a) < buildOrder(b) ? 1 : -1)),
);

/**
 * The athlete's current plan: the one built last, so two phones that both rebuilt agree on it.
 * With `today`, a build that starts after tomorrow is ignored, as that phone's clock was wrong.
 */
export function currentEnrollment(
  records: RecordSet,
  today?: CivilDate,
): Saved<Enrollment> | undefined {
  const begun = today ? enrollmentOn(records.Enrollment, plusDays(today, 1)) : undefined;
  return begun ?? newestFirst(records.Enrollment)[0];
}

export function enrollmentOn(
  enrollments: RecordSet['Enrollment'],
  date: CivilDate,
): Saved<Enrollment> | undefined {
  return newestFirst(enrollments).find((enrollment) => enrollment.startDate <= date);
}

export function raceOf(records: RecordSet, enrollment?: Enrollment): Saved<Race> | undefined {
  return records.Race.find((race) => race.id === enrollment?.raceId);
}

/** Every build for the current race, even if its date has changed since, or of the current base training. Newest first. */
export function seasonBuilds(records: RecordSet, today?: CivilDate): Saved<Enrollment>[] {
  const builds: Saved<Enrollment>[] = [];
  for (let build = currentEnrollment(records, today); build;) {
    builds.push(build);
    const { raceId, startDate } = build;
    const before = enrollmentOn(records.Enrollment, plusDays(startDate, -1));
    const race = raceOf(records, before);
    const carriesOn = before?.raceId === raceId || (!!raceId && !!race && race.date > startDate);
    build = carriesOn ? before : undefined;
  }
  return builds;
}

const cachedMatches = memoizeOne(
  (
    sessions: RecordSet['PlannedSession'],
    enrollments: RecordSet['Enrollment'],
    logs: RecordSet['SessionLog'],
  ) => matchLogs(sessions, logs, (date) => enrollmentOn(enrollments, date)?.id),
);

const logMatchesOf = (records: RecordSet): LogMatches =>
  cachedMatches(records.PlannedSession, records.Enrollment, records.SessionLog);

/**
 * The calendar, oldest first and runs before lifts. It leaves out sessions that a later build
 * replaced. A session with a log always stays, on the log's day, whatever a stale move says.
 */
export const calendarOf = (records: RecordSet): readonly Saved<PlannedSession>[] =>
  logMatchesOf(records).calendar;

/**
 * The logs that count, one for each session, each naming its session in the calendar. Read these,
 * never `records.SessionLog`, which holds every phone's copy.
 */
export const logsOf = (records: RecordSet): RecordSet['SessionLog'] => logMatchesOf(records).logs;

/** The merged log, found by the id of any of its duplicates or of their planned sessions. */
export const countedLog = (records: RecordSet, id = ''): Saved<SessionLog> | undefined =>
  logMatchesOf(records).logAt.get(id);

/** Turns each edit of a log that counts into edits of its stored copies. */
export function applyToDuplicates(records: RecordSet, edits: readonly Edit[]): Edit[] {
  return edits.flatMap((edit) => {
    if (edit.type !== 'SessionLog') return edit;
    const log = countedLog(records, edit.id);
    const copies = log && logMatchesOf(records).copiesOf.get(log);
    return copies ? editsOnCopies(copies, edit.data) : edit;
  });
}
