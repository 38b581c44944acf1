import type { CivilDate } from '@rlt/records';

import type { Journal } from '../journal/journal';
import { logsOf } from '../schedule/timeline';
import { unitsOf } from '../units/units';
import { afterEvent, eventsOf, liftLogsOf } from './history';
import { NO_PROGRESS, type LiftProgress } from './progress';

/** Lifting progress folded from every log before a day, so that daily use reads only recent logs. */
export interface LiftCheckpoint {
  before: CivilDate;
  progress: LiftProgress;
}

/** `logs` must hold every log before that day, and the journal their sessions. Its own logs are not read. */
export function checkpointOf(
  journal: Journal,
  logs: Journal['SessionLog'],
  before: CivilDate,
): LiftCheckpoint {
  const defaults = { enrollments: journal.Enrollment, unit: unitsOf(journal.User[0]).weight };
  const progress = eventsOf(
    liftLogsOf(logsOf({ ...journal, SessionLog: logs })),
    journal.TrainingMax,
  )
    .filter((event) => event.date < before)
    .reduce((sofar, event) => afterEvent(sofar, event, defaults), NO_PROGRESS);
  return { before, progress };
}
