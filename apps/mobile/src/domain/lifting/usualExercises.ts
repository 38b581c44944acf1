import type { CivilDate } from '@rlt/records';

import {
  allExercises,
  exerciseOf,
  exerciseRecordOf,
  type ExerciseInfo,
} from '../exercises/catalogue';
import type { RecordSet } from '../records/recordSet';
import { currentEnrollment } from '../schedule/timeline';
import { liftsIn, workoutsOf } from './workouts';

/** The program's main lifts, then its accessories, then the exercises that the athlete added. */
export function usualExercises(records: RecordSet, today: CivilDate): ExerciseInfo[] {
  const enrollment = currentEnrollment(records, today);
  const workouts = enrollment ? workoutsOf(enrollment.liftProgramId, enrollment.preferences) : [];
  const entries = [...liftsIn(workouts), ...workouts.flatMap((workout) => workout.entries)];
  const own = allExercises(records).filter(({ id }) => exerciseRecordOf(records, id)?.name);
  const ids = new Set([...entries.map(({ exercise }) => exercise), ...own.map(({ id }) => id)]);
  return [...ids].map((id) => exerciseOf(records, id));
}
