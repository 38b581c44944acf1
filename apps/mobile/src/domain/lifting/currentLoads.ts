import type { CivilDate, TrainingMax } from '@rlt/records';

import type { Edit, RecordSet } from '../records/recordSet';
import { currentEnrollment, logsOf } from '../schedule/timeline';
import { foldOf, progressAfter, type LiftCheckpoint } from './fold';
import { gymOf } from './gym';
import { liftLogsOf } from './history';
import { loadOriginOf, type LoadOrigin } from './loadOrigins';
import { putMax } from './maxes';
import type { LiftProgress } from './progress';
import { progressOnFor } from './progressOn';
import { liftsIn, workoutsOf } from './workouts';

/** Where the athlete stands today, in the program of their current build. */
export function currentProgress(
  records: RecordSet,
  today: CivilDate,
  checkpoint?: LiftCheckpoint,
): LiftProgress {
  const progress = progressAfter(foldOf(records, today, checkpoint));
  const build = currentEnrollment(records, today);
  return build ? progressOnFor(records, today, gymOf(records))(progress, build, today) : progress;
}

/** Today's load for each lift of the athlete's program. */
export function currentLoadsOf(
  records: RecordSet,
  today: CivilDate,
  checkpoint?: LiftCheckpoint,
): LoadOrigin[] {
  const build = currentEnrollment(records, today);
  if (!build) return [];
  const { liftProgramId: program, preferences } = build;
  const [progress, gym] = [currentProgress(records, today, checkpoint), gymOf(records)];
  return liftsIn(workoutsOf(program, preferences)).map((lift) =>
    loadOriginOf(progress, program, lift, gym),
  );
}

export type MaxChange = Pick<
  LoadOrigin,
  'exercise' | 'track' | 'program' | 'cycle' | 'kg' | 'hold' | 'holdUntil'
>;

/** Sets a training max or a working load, and its hold, from now on. */
export function changeMax(records: RecordSet, today: CivilDate, change: MaxChange): Edit {
  const { exercise, track, program, cycle, kg, hold, holdUntil } = change;
  const orders = records.TrainingMax.filter((max) => max.since === today).map(
    (max) => max.order ?? 0,
  );
  const lastLog = liftLogsOf(logsOf(records).filter((log) => log.date === today)).at(-1);
  const max: TrainingMax = {
    exercise,
    program,
    kg,
    since: today,
    order: Math.max(0, ...orders) + 1,
  };
  return putMax({
    ...max,
    ...(track && { track }),
    ...(cycle && { cycle }),
    ...(hold && { hold }),
    ...(hold && holdUntil && { holdUntil }),
    ...(lastLog && { afterLogId: lastLog.id }),
  });
}
