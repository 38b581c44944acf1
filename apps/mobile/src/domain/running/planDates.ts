import {
  LIMITS,
  civilDate,
  type CivilDate,
  type Race,
  type RaceDistance,
  type RunPlanTemplate,
} from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { currentEnrollment, raceOf } from '../schedule/timeline';
import { mondayOf, plusDays, weekdayOf, type DateSpan } from '../time/civil';
import { weekNumberOn } from '../time/weeks';
import { RECOVERY_WEEKS } from './afterRace';
import { hasRaced } from './results';
import { RACE_KM } from './runs';

/** The long-run day, until the athlete or the builder picks another. */
export const SUNDAY = 6;

/** The Monday of week 1, for a plan whose last week holds the race. */
export const weekOneOf = (raceDate: CivilDate, weeks: number): CivilDate =>
  plusDays(mondayOf(raceDate), -7 * (weeks - 1));

/**
 * How many weeks early the plan starts. Plans assume a Sunday race and Sunday long runs. If the race
 * falls two or more weekdays before the athlete's long-run day, the last long runs would be too
 * close to it, so the whole plan moves one week earlier.
 */
export const weeksAheadFor = (raceDate: CivilDate, longRunDay: number): 0 | 1 =>
  longRunDay - weekdayOf(raceDate) >= 2 ? 1 : 0;

export const planFits = (
  plan: Pick<RunPlanTemplate, 'weeks'>,
  raceDate: CivilDate,
  today: CivilDate,
): boolean => weekOneOf(raceDate, plan.weeks) >= today;

/** Part-way through a plan for this distance or a longer one, the athlete can join a plan late. */
export function isUnderWayFor(
  records: RecordSet,
  today: CivilDate,
  distance: RaceDistance,
): boolean {
  const enrollment = currentEnrollment(records, today);
  const race = raceOf(records, enrollment);
  return (
    race !== undefined &&
    RACE_KM[race.distance] >= RACE_KM[distance] &&
    !hasRaced(records, race, today) &&
    (enrollment?.weekOne ?? today) < today
  );
}

/** A race that was given up still tired the legs for a few days. */
const DAYS_AFTER = { notStarted: 0, notFinished: 3 };

/** The last day of the recovery from a race. */
export const recoveryEndOf = ({ date, distance, outcome }: Race): CivilDate =>
  plusDays(date, outcome ? DAYS_AFTER[outcome] : 7 * RECOVERY_WEEKS[distance]);

/** The first day on which a new plan should start: today, or the day after a race's recovery. */
export function recoveredOn(records: RecordSet, today: CivilDate): CivilDate {
  const enrollment = currentEnrollment(records, today);
  const race = raceOf(records, enrollment);
  const recoveryEnd =
    race && hasRaced(records, race, today) ? recoveryEndOf(race) : enrollment?.recoveryEnd;
  return recoveryEnd && recoveryEnd >= today ? plusDays(recoveryEnd, 1) : today;
}

/** The length of the longest plan that would fit. */
export const weeksLeftFor = (raceDate: CivilDate, today: CivilDate): number =>
  Math.max(0, weekNumberOn(today, mondayOf(raceDate)));

/** The first race day that a plan of this length fits. */
export const earliestRaceFor = (weeks: number, today: CivilDate): CivilDate =>
  plusDays(mondayOf(plusDays(today, 6)), 7 * (weeks - 1));

export const raceDateSpan = (today: CivilDate): DateSpan => ({
  from: plusDays(today, 7 * LIMITS.raceWeeks.min),
  to: plusDays(today, 7 * LIMITS.raceWeeks.max),
});

export type RaceDateProblem = 'notADate' | 'tooSoon' | 'tooFar';

export function raceDateProblem(today: CivilDate, date: CivilDate): RaceDateProblem | null {
  if (!civilDate.safeParse(date).success) return 'notADate';
  const { from, to } = raceDateSpan(today);
  return date < from ? 'tooSoon' : date > to ? 'tooFar' : null;
}

/** The days that the goal race can take. One that is still to come can stay, or be put off by any time. */
export function goalDateSpan(records: RecordSet, today: CivilDate): DateSpan {
  const span = raceDateSpan(today);
  const race = raceOf(records, currentEnrollment(records, today));
  const isNear = race && race.date < span.from && !hasRaced(records, race, today);
  return isNear ? { ...span, from: race.date } : span;
}

/** The limits are for a changed date only. */
export function goalDateProblem(
  records: RecordSet,
  today: CivilDate,
  date: CivilDate,
): RaceDateProblem | null {
  if (date === raceOf(records, currentEnrollment(records, today))?.date) return null;
  const problem = raceDateProblem(today, date);
  return problem === 'tooSoon' && date >= goalDateSpan(records, today).from ? null : problem;
}
