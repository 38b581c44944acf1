import type { CivilDate, Enrollment, WeekPreferences } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { BASE_WEEKS, type FitRequest } from '../running/fit';
import { weekOneOf } from '../running/planDates';
import { latestResult } from '../running/results';
import { currentEnrollment } from '../schedule/timeline';
import { mondayOf, plusDays } from '../time/civil';
import { firstDayToPlan } from './carryOver';
import type { BuildRequest } from './enroll';

const FITTED_TO = ['weeklyKm', 'longestKm', 'runsPerWeek', 'peak'] as const;

export const isSameFit = (a: WeekPreferences, b: WeekPreferences): boolean =>
  FITTED_TO.every((name) => a[name] === b[name]);

/** The last day to plan, for base training as it stands on `date`. It takes in every tune-up and its rest. */
export const baseHorizon = (date: CivilDate, { tuneUps = [] }: WeekPreferences): CivilDate =>
  tuneUps
    .map((tuneUp) => plusDays(tuneUp.date, 7))
    .reduce((last, day) => (day > last ? day : last), plusDays(mondayOf(date), 7 * BASE_WEEKS - 1));

/** Format 1 stored no such day, so it is the day on which the plan was first taken up. */
export const climbStartOf = (records: RecordSet, enrollment: Enrollment): CivilDate =>
  enrollment.fittedOn ??
  records.Enrollment.filter(
    ({ runPlanId, weekOne }) =>
      runPlanId === enrollment.runPlanId && weekOne === enrollment.weekOne,
  ).reduce((first, { startDate }) => (startDate < first ? startDate : first), enrollment.startDate);

/** A climb that is under way carries on, where a new one would start from the bottom again. */
export function fitRequestOf(
  records: RecordSet,
  request: Omit<BuildRequest, 'builtAt' | 'race'> & Pick<FitRequest, 'race'>,
): FitRequest {
  const { today, race, plan, liftProgram, preferences = {}, refits } = request;
  const weekOne = race && weekOneOf(race.date, plan.weeks);
  const from = firstDayToPlan(records, today, { raceDate: race?.date, weekOne });
  const old = currentEnrollment(records, today);
  const carriesOn =
    old?.runPlanId === plan.id &&
    old.weekOne === weekOne &&
    isSameFit(old.preferences, preferences);
  const began = carriesOn && !refits ? climbStartOf(records, old) : from;
  return {
    race,
    plan,
    liftProgram,
    preferences,
    since: began < from ? began : from,
    until: baseHorizon(from, preferences),
    needsTimeTrial: !latestResult(records),
  };
}
