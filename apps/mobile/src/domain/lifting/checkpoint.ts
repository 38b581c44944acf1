import type { CivilDate } from '@rlt/records';

import { bestsIn } from '../exercises/history';
import { EMPTY_RECORDS, type RecordSet } from '../records/recordSet';
import { logsOf } from '../schedule/timeline';
import { foldInputsOf, foldLifts, progressAfter, type LiftCheckpoint } from './fold';

export type { LiftCheckpoint };

/** The daily records that a checkpoint is folded from. Sessions decide which logs are duplicates. */
export const CHECKPOINT_TYPES = ['SessionLog', 'PlannedSession'] as const;

/**
 * Folds what happened before a day. `logs` must hold every log before it, and `records` their
 * sessions. Only `foldInputsOf` and `CHECKPOINT_TYPES` get through, since they make the cache key.
 * An `earlier` checkpoint stands for the logs before its own day.
 */
export function checkpointOf(
  records: RecordSet,
  logs: RecordSet['SessionLog'],
  before: CivilDate,
  earlier?: LiftCheckpoint,
): LiftCheckpoint {
  const inputs = foldInputsOf(records, before);
  const history: Pick<RecordSet, (typeof CHECKPOINT_TYPES)[number]> = {
    SessionLog: logs,
    PlannedSession: records.PlannedSession,
  };
  const matched = logsOf({ ...EMPTY_RECORDS, ...history, Enrollment: inputs.enrollments });
  const counted = matched.filter(({ date }) => date < before);
  const progress = progressAfter(foldLifts(counted, inputs, before, earlier));
  const olderBests = earlier ? earlier.bests : [];
  return { before, progress, bests: olderBests && bestsIn(counted, olderBests) };
}
