import type { CivilDate, Enrollment } from '@rlt/records';
import memoizeOne from 'memoize-one';

import { runPlanById } from '@/data/runPlans';

import type { RecordSet } from '../records/recordSet';
import { enrollmentOn } from '../schedule/timeline';
import { plusDays } from '../time/civil';
import { weeksAheadFor } from './planDates';
import { weeklyKmOf } from './volume';

const SUNDAY = 6;

/** A build of format 1 stored none, and followed its bundled plan week by week. */
function unfittedCutbacks(enrollment: Enrollment, raceDate?: CivilDate): CivilDate[] {
  const { runPlanId, weekOne, phases, preferences } = enrollment;
  const plan = runPlanById(runPlanId);
  if (!plan || !weekOne || !raceDate) return [];
  const ahead = weeksAheadFor(raceDate, preferences.longRunDay ?? SUNDAY);
  const km = weeklyKmOf(plan);
  return phases.flatMap((phase, week) =>
    phase === 'taper' || (km[week + ahead] ?? 0) < (km[week + ahead - 1] ?? 0)
      ? plusDays(weekOne, 7 * week)
      : [],
  );
}

const cutbacksOf = memoizeOne((enrollments: RecordSet['Enrollment'], races: RecordSet['Race']) => {
  const mondays = enrollments.flatMap((enrollment) => {
    const race = races.find(({ id }) => id === enrollment.raceId);
    return (enrollment.cutbacks ?? unfittedCutbacks(enrollment, race?.date)).filter(
      (monday) => enrollmentOn(enrollments, plusDays(monday, SUNDAY)) === enrollment,
    );
  });
  return mondays.sort();
});

/** The Mondays of the lighter running weeks, oldest first, each from the build that ends that week. */
export const cutbackWeeks = (records: RecordSet): readonly CivilDate[] =>
  cutbacksOf(records.Enrollment, records.Race);
