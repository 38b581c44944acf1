import type { LiftLog } from '@rlt/records';
import type { Tap } from '@rlt/watch';

import type { DayContext } from '@/domain/day/types';
import { swapToday } from '@/domain/exercises/swapToday';
import type { Saved } from '@/domain/records/recordSet';
import {
  applyChange,
  applySet,
  applyStart,
  type UserAction,
  type LiftOutcome,
  type SetReport,
} from '@/domain/logging/applySet';
import { finishLift, withSkipped } from '@/domain/logging/liftLog';
import type { LogTarget } from '@/domain/logging/logTarget';
import { applyTap } from '@/domain/watch/applyTap';
import { newId } from '@/services/device';

import { dayContext } from './day';
import { saveEdits, saveWithUndo } from './records';
import { endRestBegunBy, skipRest, startRest } from './restTimer';
import { useTypedLoad } from './typedLoad';

type Log = Saved<LiftLog>;
type Rule = (context: DayContext) => LiftOutcome | undefined;

let queue: Promise<unknown> = Promise.resolve();

/** One at a time, so that each rule reads the log that the one before it stored. */
function runInOrder(rule: Rule, at: number, message?: string): Promise<boolean> {
  const turn = queue.then(async () => {
    const outcome = rule(dayContext());
    if (!outcome) return false;
    const { edits, restSec } = outcome;
    if (!(await (message ? saveWithUndo(edits, message) : saveEdits(edits)))) return false;
    if (restSec) startRest(restSec, at);
    else if (restSec === 0) endRestBegunBy(at);
    return true;
  });
  queue = turn.catch(() => {});
  return turn;
}

const newUserAction = (): UserAction => ({ id: newId(), at: Date.now() });

/** Saves a change to a lift's log, and starts the log if there is none. A message offers Undo. */
export function changeLift(
  target: LogTarget,
  change: (log: Log) => Log,
  message?: string,
): Promise<boolean> {
  const act = newUserAction();
  return runInOrder((context) => applyChange(context, target, act, change), act.at, message);
}

/** Stores one planned set, and then starts the rest. */
export function logTypedSet(
  target: LogTarget,
  index: number,
  { reps, kg, rpe }: Pick<SetReport, 'reps' | 'kg' | 'rpe'>,
): Promise<boolean> {
  const report = { ...newUserAction(), index, reps, kg, rpe };
  return runInOrder((context) => applySet(context, target, report), report.at);
}

/** Swaps an exercise for this lift, or with null leaves it out. A message offers Undo. */
export function swapExercise(
  target: LogTarget,
  from: string,
  to: string | null,
  message?: string,
): Promise<boolean> {
  useTypedLoad.setState({ typed: undefined });
  const rule: Rule = (context) => ({ edits: swapToday(context, target, from, to) });
  return runInOrder(rule, Date.now(), message);
}

export function beginLift(target: LogTarget): Promise<boolean> {
  const act = newUserAction();
  return runInOrder((context) => applyStart(context, target, act), act.at);
}

export const saveTap = (tap: Tap): Promise<boolean> =>
  runInOrder((context) => applyTap(context, tap), tap.at);

export const skipSet = (target: LogTarget, index: number): Promise<boolean> =>
  changeLift(target, (log) => withSkipped(log, index));

/** A lift in which no set was done leaves no log. */
export async function endLift(target: LogTarget): Promise<boolean> {
  const ended = await changeLift(target, finishLift);
  if (ended) skipRest();
  return ended;
}
