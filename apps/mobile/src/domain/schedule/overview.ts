import type { CivilDate } from '@rlt/records';

import { trainingDayOn } from '../day/day';
import type { DayContext, DayRun, DaySession, TrainingDay } from '../day/types';
import type { RecordSet } from '../records/recordSet';
import { datesIn, mondayOf, plusDays, weekOf, type DateSpan } from '../time/civil';
import { isKeyRun } from './conflicts';
import type { PlanPosition } from './position';
import { calendarOf, raceOf, seasonBuilds } from './timeline';

/** From the day on which the current training began, to the last session of it or of the base training after it. */
export function planSpan(records: RecordSet, today?: CivilDate): DateSpan | null {
  const builds = seasonBuilds(records, today);
  const [current, first] = [builds[0], builds.at(-1)];
  if (!current || !first) return null;
  const next = records.Enrollment.find(({ follows }) => follows === current.id);
  const last = calendarOf(records).findLast(({ enrollmentId }) =>
    [current.id, next?.id].includes(enrollmentId),
  );
  const end = raceOf(records, current)?.date ?? current.startDate;
  return { from: first.startDate, to: last && last.date > end ? last.date : end };
}

export const daysOfWeek = (context: DayContext, date: CivilDate): TrainingDay[] =>
  datesIn(weekOf(date)).map((each) => trainingDayOn(context, each));

/** Where a week lies in the plan. Race week keeps its number, and an empty week after it has none. */
export function weekPosition(days: readonly TrainingDay[]): PlanPosition | null {
  const training = days.findLast(({ position }) => position && position.phase !== 'recovery');
  return (training ?? days.findLast(({ sessions }) => sessions.length > 0))?.position ?? null;
}

/** The key run of the day before a date, as it now stands. */
export const keyRunBefore = (context: DayContext, date: CivilDate): DayRun | undefined =>
  trainingDayOn(context, plusDays(date, -1))
    .sessions.filter((other) => other.kind === 'run')
    .find(({ run, status }) => isKeyRun(run) && status !== 'skipped');

/** The key run on the day before a leg day that is still to do, as both now stand. */
export function conflictingRun(context: DayContext, session: DaySession): DayRun | undefined {
  if (session.kind !== 'lift' || session.status !== 'planned') return undefined;
  const run = keyRunBefore(context, session.date);
  return run && session.lowerBody ? run : undefined;
}

/** The Mondays of the weeks that a span touches. */
export function mondaysIn({ from, to }: DateSpan): CivilDate[] {
  const mondays: CivilDate[] = [];
  for (let monday = mondayOf(from); monday <= to; monday = plusDays(monday, 7))
    mondays.push(monday);
  return mondays;
}
