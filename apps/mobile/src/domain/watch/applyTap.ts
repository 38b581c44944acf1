import { MAX_SETS, type LiftLog, type PrescribedSet } from '@rlt/records';
import type { Tap } from '@rlt/watch';

import type { DayContext, DayLift } from '../day/types';
import type { Saved } from '../records/recordSet';
import { addSet, type LiftOutcome } from '../logging/applySet';
import {
  frozenPrescriptionOf,
  finishLift,
  unplannedLiftLog,
  asLoadable,
  liftLogEdit,
  startFrom,
  withSkipped,
  type FrozenPrescription,
} from '../logging/liftLog';
import { findLift, liftLogAt } from '../logging/logTarget';
import { civilDateOf } from '../time/civil';
import { readPrescription } from './prescription';

type Log = Saved<LiftLog>;
type SetTap = Extract<Tap, { set: unknown }>;

/** For a tap with no prescription: an uneased load means that the lift began before the easing. */
function likelyLift(lift: DayLift, { index, kg }: SetTap['set']): DayLift {
  const beganUneased =
    lift.adjustment === 'eased' && lift.sets[index]?.kg !== kg && lift.prescribed[index]?.kg === kg;
  if (!beganUneased) return lift;
  return { ...lift, sets: lift.prescribed, adjustment: 'none', neutral: lift.reliefs.length > 0 };
}

/** A lift begins as the watch showed it, whatever the phone has learnt since. */
function startedBy(context: DayContext, tap: SetTap, shown?: FrozenPrescription): Log {
  const moment = new Date(tap.at);
  const start = {
    id: tap.id,
    source: 'watch' as const,
    date: civilDateOf(moment),
    startedAt: moment.toISOString(),
  };
  const lift = shown ? undefined : findLift(context, { sessionId: tap.session }).session;
  const prescription = lift
    ? frozenPrescriptionOf(context.records, likelyLift(lift, tap.set))
    : shown;
  if (prescription) return startFrom(prescription, tap.session, start);
  return { ...unplannedLiftLog(start), plannedSessionId: tap.session };
}

/**
 * The log may have begun from another prescription, in which the tapped set is on another row or
 * is missing. If it is missing, the log gains the rows that the watch showed.
 */
function linedUp(log: Log, shown: PrescribedSet[], index: number): { log: Log; index?: number } {
  const set = shown[index];
  const isLike = ({ exercise, role, optional }: PrescribedSet): boolean =>
    exercise === set?.exercise && role === set.role && !optional === !set.optional;
  const upToIt = shown.slice(0, index + 1).filter(isLike);
  const known = log.prescribed ?? [];
  const prescribed = [...known, ...upToIt.slice(known.filter(isLike).length)].slice(0, MAX_SETS);
  const rows = prescribed.flatMap((one, row) => (isLike(one) ? row : []));
  return { log: { ...log, prescribed }, index: rows[upToIt.length - 1] };
}

/** For a tap with no prescription: a green day's extra set may have moved its row by one. */
function likelyRow(
  { prescribed = [], sets }: LiftLog,
  { index, exercise, kg }: SetTap['set'],
): number | undefined {
  const rows = [index, index + 1, index - 1].filter(
    (row) =>
      prescribed[row]?.exercise === exercise &&
      !sets.some((set) => set.index === row && (row !== index || set.source === 'watch')),
  );
  return rows.find((row) => prescribed[row]?.kg === kg) ?? rows[0];
}

/** What one tap does to the logs. Applied again, it does nothing more. */
export function applyTap(context: DayContext, tap: Tap): LiftOutcome {
  const begun = liftLogAt(context.records, { sessionId: tap.session });
  if (!('set' in tap)) {
    const finishes = tap.kind === 'finish' && begun?.inProgress;
    return { edits: finishes ? [liftLogEdit(finishLift(begun))] : [], restSec: 0 };
  }
  const shown = readPrescription(tap.prescription);
  const found = begun ?? startedBy(context, tap, shown);
  const inItsUnit = shown?.unit ? asLoadable(found, context.records, shown.unit) : found;
  const { log, index } = shown?.prescribed
    ? linedUp(inItsUnit, shown.prescribed, tap.set.index)
    : { log: inItsUnit, index: likelyRow(inItsUnit, tap.set) };
  if (tap.kind === 'set') {
    return addSet(context, log, { ...tap.set, index, id: tap.id, source: 'watch' }, tap.at);
  }
  return { edits: index === undefined ? [] : [liftLogEdit(withSkipped(log, index))] };
}
