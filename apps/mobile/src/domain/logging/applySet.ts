import type { LiftLog, LoggedSet } from '@rlt/records';

import type { DayContext } from '../day/types';
import { putRecord, type Edit, type Saved } from '../records/recordSet';
import { civilDateOf } from '../time/civil';
import {
  unplannedLiftLog,
  asLoadable,
  isLiveAt,
  liftLogEdit,
  nextIndex,
  startLift,
  withSet,
} from './liftLog';
import { restLengthsOf, restSecAfter, roleOf } from './rest';
import { findLift, liftLogAt, type LogTarget } from './logTarget';

type Log = Saved<LiftLog>;

/** When the athlete acted, in ms, and a new UUID. A log that the action starts takes that id too. */
export interface UserAction {
  id: string;
  at: number;
}

export interface LiftOutcome {
  edits: Edit[];
  /** Once the edits are stored, a rest of this length runs from the action. 0 ends the rest. */
  restSec?: number;
}

/** The log that is there, or a new one. Only a lift that is logged as it happens has a start time. */
function logFor(context: DayContext, target: LogTarget, { id, at }: UserAction): Log {
  const log = liftLogAt(context.records, target);
  if (log) return asLoadable(log, context.records);
  const { session } = findLift(context, target);
  const doneOn = civilDateOf(new Date(at));
  const plannedOn = session?.date ?? target.date ?? doneOn;
  const isLive = plannedOn >= doneOn;
  const start = {
    id: target.logId ?? id,
    date: isLive ? doneOn : plannedOn,
    startedAt: isLive ? new Date(at).toISOString() : undefined,
  };
  if (session) return startLift(context.records, session, start);
  return { ...unplannedLiftLog(start), plannedSessionId: target.sessionId };
}

/** Changes a lift's log, and starts the log if there is none. */
export const applyChange = (
  context: DayContext,
  target: LogTarget,
  act: UserAction,
  change: (log: Log) => Log,
): LiftOutcome => ({ edits: [liftLogEdit(change(logFor(context, target, act)))] });

/** Starts a lift before its first set, so that a rebuild leaves it on its day and as it is. */
export const applyStart = (
  context: DayContext,
  target: LogTarget,
  act: UserAction,
): LiftOutcome => ({
  edits: [putRecord('SessionLog', logFor(context, target, act))],
});

/** Adds a set to a log. A lift that is filled in afterwards has no times and no rests. */
export function addSet(context: DayContext, before: Log, set: LoggedSet, at: number): LiftOutcome {
  const moment = new Date(at);
  const isLive = isLiveAt(before, moment);
  const log = withSet(before, { ...set, at: isLive ? moment.toISOString() : undefined });
  if (log === before) return { edits: [] };
  const edits = [liftLogEdit(log)];
  if (!log.inProgress || !isLive) return { edits };
  const restSec = restSecAfter(roleOf(log, set), restLengthsOf(context.records.User[0]));
  return { edits, restSec: nextIndex(log) === undefined ? 0 : restSec };
}

export type SetReport = UserAction & Pick<LoggedSet, 'reps' | 'kg' | 'rpe'> & { index: number };

/** Completes a prescribed set on the phone. Returns nothing if the lift has no such set. */
export function applySet(
  context: DayContext,
  target: LogTarget,
  report: SetReport,
): LiftOutcome | undefined {
  const { id, index, reps, kg, rpe, at } = report;
  const log = logFor(context, target, report);
  const exercise = log.prescribed?.[index]?.exercise;
  return exercise ? addSet(context, log, { id, index, exercise, reps, kg, rpe }, at) : undefined;
}
