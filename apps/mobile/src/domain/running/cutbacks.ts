import type { CivilDate, Enrollment } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet } from '../records/recordSet';
import { enrollmentOn } from '../schedule/timeline';
import { plusDays } from '../time/civil';
import { SUNDAY, weeksAheadFor } from './planDates';

/** The cutbacks of format 1's plans, in weeks before race week. Its builds stored none. */
const UNFITTED_CUTBACKS: Record<string, readonly number[]> = {
  '5k-beginner': [4],
  '5k-intermediate': [6, 3],
  '5k-advanced': [8, 5, 2],
  '10k-beginner': [6, 3],
  '10k-intermediate': [8, 4],
  '10k-advanced': [8, 5, 2],
  'hm-beginner': [9, 5],
  'hm-intermediate': [8, 5],
  'hm-advanced': [12, 8, 5],
  'm-beginner': [15, 12, 8, 5],
  'm-intermediate': [15, 12, 8, 5],
  'm-advanced': [15, 12, 8, 5],
};

function unfittedCutbacks(enrollment: Enrollment, raceDate?: CivilDate): CivilDate[] {
  const { runPlanId, weekOne, phases, preferences } = enrollment;
  if (!weekOne || !raceDate) return [];
  const ahead = weeksAheadFor(raceDate, preferences.longRunDay ?? SUNDAY);
  const cutbacks = UNFITTED_CUTBACKS[runPlanId.replace(/-\d+$/, '')] ?? [];
  return phases.flatMap((phase, week) =>
    phase === 'taper' || cutbacks.includes(phases.length - 1 - week - ahead)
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
