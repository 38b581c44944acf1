import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { logsOf } from '../schedule/timeline';
import { unitsOf } from '../units/units';
import { afterEvent, eventsOf, liftLogsOf } from './history';
import { NO_PROGRESS, type LiftProgress } from './progress';

/** Lifting progress folded from every log before a day, so that daily use reads only recent logs. */
export interface LiftCheckpoint {
  before: CivilDate;
  progress: LiftProgress;
}

/**
 * `logs` must hold every log before that day, and the record set their sessions. Its own logs are
 * not read.
 */
export function checkpointOf(
  records: RecordSet,
  logs: RecordSet['SessionLog'],
  before: CivilDate,
): LiftCheckpoint {
  const defaults = { enrollments: records.Enrollment, unit: unitsOf(records.User[0]).weight };
  const progress = eventsOf(
    liftLogsOf(logsOf({ ...records, SessionLog: logs })),
    records.TrainingMax,
  )
    .filter((event) => event.date < before)
    .reduce((sofar, event) => afterEvent(sofar, event, defaults), NO_PROGRESS);
  return { before, progress };
}
