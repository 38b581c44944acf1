import type { CivilDate, LiftLog, LoggedSet } from '@rlt/records';

import type { Saved } from '@/domain/journal/journal';
import {
  finishLift,
  freeLift,
  isLiveAt,
  liftEdit,
  nextIndex,
  startLift,
  withSet,
  withSkipped,
} from '@/domain/logging/liftLog';
import { restLengthsOf, restSecAfter } from '@/domain/logging/rest';
import { findLift, liftLogAt, type LogTarget } from '@/domain/logging/target';
import { civilDateOf } from '@/domain/time/civil';
import { newId } from '@/services/device';
import { afterPaint } from '@/services/lifecycle/afterPaint';

import { dayContext } from './day';
import { saveEdits, saveWithUndo } from './journal';
import { skipRest, startRest, useRestTimer } from './restTimer';

type Log = Saved<LiftLog>;

export interface SetReport extends Pick<LoggedSet, 'reps' | 'kg' | 'rpe'> {
  id: string;
  /** Which of the prescribed sets it is. */
  index: number;
  source: LiftLog['source'];
  /** When it was done, in ms or ISO 8601. The default is now. */
  at?: number | string;
  /** Lets the set be kept even if its session has left the calendar or has changed. */
  exercise?: string;
}

/** The log that is there, or a new one. Only a lift that is logged as it happens has a start time. */
function logFor(target: LogTarget, source: LiftLog['source'], at: Date): Log {
  const context = dayContext();
  const log = liftLogAt(context.journal, target);
  if (log) return log;
  const { session } = findLift(context, target);
  const doneOn = civilDateOf(at);
  const plannedOn: CivilDate = session?.date ?? target.date ?? doneOn;
  const isLive = source === 'watch' || plannedOn >= doneOn;
  const start = {
    id: target.logId ?? newId(),
    date: isLive ? doneOn : plannedOn,
    source,
    startedAt: isLive ? at.toISOString() : undefined,
  };
  if (session) return startLift(context.journal, session, start);
  return { ...freeLift(start), plannedSessionId: target.sessionId };
}

/** Saves a change to a lift's log, and starts the log if there is none. A message offers Undo. */
export function changeLift(
  target: LogTarget,
  change: (log: Log) => Log,
  message?: string,
): Promise<boolean> {
  const edits = [liftEdit(change(logFor(target, 'manual', new Date())))];
  return message ? saveWithUndo(edits, message) : saveEdits(edits);
}

/** Logs one planned set and starts the rest. Gives true once the set is stored. */
async function logSet(target: LogTarget, report: SetReport): Promise<boolean> {
  const { id, index, reps, kg, rpe, source } = report;
  const at = new Date(report.at ?? Date.now());
  const before = logFor(target, source, at);
  const planned = before.prescribed?.[index]?.exercise;
  const exercise = report.exercise ?? planned;
  if (!exercise) return false;
  const place = exercise === planned ? index : undefined;
  const isLive = isLiveAt(before, at);
  const doneAt = isLive ? at.toISOString() : undefined;
  const set: LoggedSet = { id, index: place, exercise, reps, kg, rpe, at: doneAt };
  const withIt = (log: Log): Log => withSet(log, source === 'watch' ? { ...set, source } : set);
  const store = (): Promise<boolean> => saveEdits([liftEdit(withIt(logFor(target, source, at)))]);
  const log = withIt(before);
  // A repeat is written again, so that its answer also waits for the storage.
  if (log === before || !log.inProgress || !isLive) return store();

  // The rest shows first, and the set is stored first. Its log is read again after the wait,
  // since the watch may have added to it.
  const stored = source === 'watch' ? store() : afterPaint().then(store);
  if (nextIndex(log) === undefined) skipRest();
  else startRest(restSecAfter(exercise, restLengthsOf(dayContext().journal.User[0])), +at);
  const { endsAt } = useRestTimer.getState();
  if (await stored) return true;
  if (useRestTimer.getState().endsAt === endsAt) skipRest();
  return false;
}

export const completeSet = (sessionId: string, report: SetReport): Promise<boolean> =>
  logSet({ sessionId }, report);

export const skipSet = (target: LogTarget, index: number): Promise<boolean> =>
  changeLift(target, (log) => withSkipped(log, index));

/** A lift in which no set was done leaves no log. */
export async function endLift(target: LogTarget): Promise<boolean> {
  skipRest();
  return liftLogAt(dayContext().journal, target) ? changeLift(target, finishLift) : true;
}

export const logTypedSet = (
  target: LogTarget,
  index: number,
  { reps, kg, rpe }: Pick<SetReport, 'reps' | 'kg' | 'rpe'>,
): Promise<boolean> => logSet(target, { id: newId(), index, reps, kg, rpe, source: 'manual' });
