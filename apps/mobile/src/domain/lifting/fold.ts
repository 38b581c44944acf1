import type { CivilDate, LiftProgramId, LoggedSet } from '@rlt/records';

import { isSame } from '../records/diff';
import type { RecordSet } from '../records/recordSet';
import { enrollmentOn, logsOf } from '../schedule/timeline';
import { gymIn, gymOf, type Gym } from './gym';
import { eventsOf, isUnderWay, liftLogsOf, type LiftEvent } from './history';
import { afterMax } from './loadEdits';
import { DEFAULT_PROGRAM } from './programs';
import { NO_PROGRESS, type LiftProgress } from './progress';
import { inProgram } from './switching';
import { afterLog } from './progression';

/**
 * All that the fold reads besides the logs. Give a new rule its input here, as plain JSON: the
 * stored checkpoint is keyed by this value, so it is folded again when any of it changes.
 */
export interface FoldInputs {
  maxes: RecordSet['TrainingMax'];
  enrollments: RecordSet['Enrollment'];
  /** For records that do not name their own program. */
  defaultProgram: LiftProgramId;
  gym: Gym;
}

/** With `before`, it leaves out what took effect on that day or later. */
export function foldInputsOf(records: RecordSet, before?: CivilDate): FoldInputs {
  const isIncluded = (date = ''): boolean => !before || date < before;
  return {
    maxes: records.TrainingMax.filter(({ since }) => isIncluded(since)),
    enrollments: before
      ? records.Enrollment.filter(({ startDate }) => isIncluded(startDate))
      : records.Enrollment,
    defaultProgram: records.Enrollment[0]?.liftProgramId ?? DEFAULT_PROGRAM,
    gym: gymOf(records),
  };
}

/** The result of folding every log before a day, so that daily use reads only recent logs. */
export interface LiftCheckpoint {
  before: CivilDate;
  progress: LiftProgress;
  /** Each exercise's heaviest and best set. */
  bests?: LoggedSet[];
}

export interface FoldStep {
  event: LiftEvent | { date: CivilDate; checkpoint: LiftCheckpoint };
  before: LiftProgress;
  after: LiftProgress;
}

function afterEvent(
  progress: LiftProgress,
  event: FoldStep['event'],
  { enrollments, defaultProgram, gym }: FoldInputs,
): LiftProgress {
  // Older months may be loaded only in part, so the checkpoint replaces what they add up to.
  if ('checkpoint' in event) return event.checkpoint.progress;
  const enrollment = enrollmentOn(enrollments, event.date);
  const program =
    ('log' in event ? event.log : event.max).program ??
    enrollment?.liftProgramId ??
    progress.program ??
    defaultProgram;
  const before = inProgram(progress, program, enrollment);
  if ('max' in event) return afterMax(before, program, event.max, gym);
  return afterLog(before, program, event.log, event.log.unit ? gymIn(event.log.unit, gym) : gym);
}

const sourceOf = (event: FoldStep['event']): object =>
  'checkpoint' in event ? event.checkpoint : 'log' in event ? event.log : event.max;

/** Applies each finished lift and load edit in order, but no imported lift. `logs` come from `logsOf`. */
export function foldLifts(
  logs: RecordSet['SessionLog'],
  inputs: FoldInputs,
  today: CivilDate,
  checkpoint?: LiftCheckpoint,
  known: readonly FoldStep[] = [],
): FoldStep[] {
  const events: FoldStep['event'][] = eventsOf(liftLogsOf(logs), inputs.maxes).filter(
    (event) => !('log' in event && (event.log.importId || isUnderWay(event.log, today))),
  );
  if (checkpoint) {
    const place = events.findLastIndex(({ date }) => date < checkpoint.before) + 1;
    events.splice(place, 0, { date: checkpoint.before, checkpoint });
  }
  let progress = NO_PROGRESS;
  return events.map((event, at) => {
    const [before, step] = [progress, known[at]];
    const isKnown = step?.before === before && sourceOf(step.event) === sourceOf(event);
    progress = isKnown ? step.after : afterEvent(before, event, inputs);
    return { event, before, after: progress };
  });
}

let last: { inputs: FoldInputs; steps: FoldStep[] } | undefined;

/** The record set's fold. A save seldom changes more than the last lift, so earlier steps are reused. */
export function foldOf(
  records: RecordSet,
  today: CivilDate,
  checkpoint?: LiftCheckpoint,
): FoldStep[] {
  const inputs = foldInputsOf(records);
  const known = isSame(last?.inputs, inputs) ? last?.steps : [];
  last = { inputs, steps: foldLifts(logsOf(records), inputs, today, checkpoint, known) };
  return last.steps;
}

/** Progress at the end of a day, or after the last step. */
export const progressAfter = (steps: readonly FoldStep[], date?: CivilDate): LiftProgress =>
  steps.findLast(({ event }) => !date || event.date <= date)?.after ?? NO_PROGRESS;
