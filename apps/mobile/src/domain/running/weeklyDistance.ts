import type { CivilDate, Race } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet } from '../records/recordSet';
import { isRace } from '../schedule/sessionSpec';
import { calendarOf, enrollmentOn, logsOf } from '../schedule/timeline';
import { mondayOf, plusDays } from '../time/civil';

/** The middle runner of those that the prediction was fitted to. */
export const TYPICAL_WEEKLY_KM = 48;
const WEEKS = 10;
/** Race week and the one before it are too light to say anything. */
const TAPER_WEEKS = 2;

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

interface DatedKm {
  date: CivilDate;
  km: number;
}

const plannedRuns = memoizeOne((calendar: ReturnType<typeof calendarOf>): DatedKm[] =>
  calendar.flatMap((session) =>
    session.kind === 'run' && !(isRace(session) && !session.detail.tuneUp)
      ? { date: session.date, km: session.detail.km }
      : [],
  ),
);

const loggedRuns = memoizeOne((logs: RecordSet['SessionLog']): DatedKm[] =>
  logs.flatMap((log) => (log.kind === 'run' ? { date: log.date, km: log.run.km } : [])),
);

const kmBetween = (runs: readonly DatedKm[], from: CivilDate, before: CivilDate): number =>
  runs.reduce((sum, { date, km }) => (date >= from && date < before ? sum + km : sum), 0);

export interface WeekDistance {
  monday: CivilDate;
  plannedKm: number;
  loggedKm: number;
}

/** The weeks that end with the one of `lastMonday`, oldest first. */
export function weekDistances(
  records: RecordSet,
  lastMonday: CivilDate,
  weeks: number,
): WeekDistance[] {
  const [planned, logged] = [plannedRuns(calendarOf(records)), loggedRuns(logsOf(records))];
  const mondays = Array.from({ length: weeks + 1 }, (_, index) =>
    plusDays(lastMonday, (index + 1 - weeks) * 7),
  );
  return mondays.slice(0, -1).map((monday, index) => ({
    monday,
    plannedKm: kmBetween(planned, monday, mondays[index + 1]!),
    loggedKm: kmBetween(logged, monday, mondays[index + 1]!),
  }));
}

/**
 * A typical week of the ten before the race's taper, as known on `date`: logged where a week is over
 * and has logs, else planned. With no race ahead, the ten weeks up to the latest run.
 */
export function typicalWeeklyKm(records: RecordSet, date: CivilDate, race?: Race): number {
  const lastRun = loggedRuns(logsOf(records)).reduce(
    (last, run) => (run.date <= date && run.date > last ? run.date : last),
    '',
  );
  const enrollment = enrollmentOn(records.Enrollment, date);
  const end = race ? plusDays(race.date, -7 * TAPER_WEEKS) : lastRun;
  const overBefore = lastRun && mondayOf(plusDays(lastRun, 1));
  const weeks = (end ? weekDistances(records, mondayOf(end), WEEKS) : [])
    .map(({ monday, plannedKm, loggedKm }) => (monday < overBefore && loggedKm) || plannedKm)
    .filter(Boolean);
  return weeks.length ? median(weeks) : (enrollment?.preferences.weeklyKm ?? TYPICAL_WEEKLY_KM);
}
