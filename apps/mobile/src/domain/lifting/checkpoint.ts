import type { CivilDate } from '@rlt/records';

import type { Journal } from '../journal/journal';
import { unitsOf } from '../units/units';
import { afterEvent, eventsOf, liftLogsOf } from './history';
import { NO_PROGRESS, type LiftProgress } from './progress';

/** Lifting progress folded from every log before a day, so that daily use reads only recent logs. */
export interface LiftCheckpoint {
  before: CivilDate;
  progress: LiftProgress;
}

/** `logs` must hold every log before that day; the journal's own are not read. */
export function checkpointOf(
  journal: Journal,
  logs: Journal['SessionLog'],
  before: CivilDate,
): LiftCheckpoint {
  const defaults = { enrollments: journal.Enrollment, unit: unitsOf(journal.User[0]).weight };
  const progress = eventsOf(liftLogsOf(logs), journal.TrainingMax)
    .filter((event) => event.date < before)
    .reduce((sofar, event) => afterEvent(sofar, event, defaults), NO_PROGRESS);
  return { before, progress };
}
