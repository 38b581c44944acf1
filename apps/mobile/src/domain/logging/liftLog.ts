import {
  MAX_SETS,
  type CivilDate,
  type LiftLog,
  type LoggedSet,
  type PrescribedSet,
} from '@rlt/records';

import { storedReliefs } from '../day/asLogged';
import type { DayLift } from '../day/types';
import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../records/recordSet';
import { roundingOf, type LoadRecords } from '../exercises/loads';
import { civilDateOf } from '../time/civil';
import { unitsOf, type WeightUnit } from '../units/units';

export interface LogStart extends Pick<LiftLog, 'startedAt'> {
  id: string;
  date: CivilDate;
  source?: LiftLog['source'];
}

/** A lift outside the plan. It has no prescription, so progression leaves it out. */
export const unplannedLiftLog = ({ source = 'manual', ...start }: LogStart): Saved<LiftLog> => ({
  ...start,
  kind: 'lift',
  source,
  sets: [],
  prescribed: [],
  neutral: true,
});

/** What a log freezes at its start, so that nothing later changes a lift that has begun. */
export type FrozenPrescription = Pick<
  LiftLog,
  'prescribed' | 'adjustment' | 'reliefs' | 'neutral' | 'program' | 'place' | 'taper' | 'unit'
>;

export function frozenPrescriptionOf(records: RecordSet, lift: DayLift): FrozenPrescription {
  const { enrollmentId, detail } = lift.planned;
  return {
    prescribed: lift.sets.map(({ exactKg: _unrounded, ...set }) => set),
    adjustment: lift.adjustment,
    reliefs: storedReliefs(lift),
    neutral: lift.neutral,
    program: records.Enrollment.find(({ id }) => id === enrollmentId)?.liftProgramId,
    place: lift.place,
    taper: detail.taper,
    unit: unitsOf(records.User[0]).weight,
  };
}

export const startFrom = (
  prescription: FrozenPrescription,
  session: string,
  start: LogStart,
): Saved<LiftLog> => ({
  ...unplannedLiftLog(start),
  ...prescription,
  plannedSessionId: session,
  inProgress: true,
});

export const startLift = (records: RecordSet, lift: DayLift, start: LogStart): Saved<LiftLog> =>
  startFrom(frozenPrescriptionOf(records, lift), lift.id, start);

/** After a change of unit or plates in mid-lift, the sets still to do are ones that can be loaded. */
export function asLoadable<Log extends LiftLog>(
  log: Log,
  records: LoadRecords,
  unit: WeightUnit = unitsOf(records.User[0]).weight,
): Log {
  const [user] = records.User;
  if (!log.inProgress || ((log.unit ?? unit) === unit && !user?.equipment)) return log;
  const round = roundingOf({ ...records, User: user ? [{ ...user, weightUnit: unit }] : [] });
  const open = remainingSetIndexes(log);
  const prescribed = log.prescribed?.map((set, index) =>
    open.includes(index) ? { ...set, kg: round(set.kg, set.exercise) } : set,
  );
  return { ...log, prescribed, unit };
}

const LONGEST_LIFT_MS = 6 * 60 * 60 * 1000;

/** Whether it is being lifted at that moment, past midnight too, rather than filled in afterwards. */
export const isLiveAt = ({ startedAt, date }: LiftLog, moment: Date): boolean =>
  !!startedAt && (civilDateOf(moment) <= date || +moment - Date.parse(startedAt) < LONGEST_LIFT_MS);

/** A set that is already there, by its id or by its place in the plan, is not logged again. */
export function withSet<Log extends LiftLog>(log: Log, set: LoggedSet): Log {
  const isRepeat = log.sets.some(
    ({ id, index }) =>
      (id !== undefined && id === set.id) || (index !== undefined && index === set.index),
  );
  if (isRepeat) return log;
  return { ...withoutSkip(log, set.index), sets: [...log.sets, set] };
}

export const withSetChanged = <Log extends LiftLog>(
  log: Log,
  place: number,
  set: LoggedSet,
): Log => ({
  ...log,
  sets: log.sets.map((old, i) => (i === place ? set : old)),
});

export const withoutSet = <Log extends LiftLog>(log: Log, place: number): Log => ({
  ...log,
  sets: log.sets.filter((_, i) => i !== place),
});

export const withSkipped = <Log extends LiftLog>(log: Log, index: number): Log =>
  remainingSetIndexes(log).includes(index)
    ? { ...log, skipped: [...(log.skipped ?? []), index] }
    : log;

/** The skip that led to the current set, if no set has been done since. */
export function skipBefore({ sets, skipped }: LiftSets, current: number): number | undefined {
  const skip = skipped?.at(-1) ?? -1;
  return skip > (sets.at(-1)?.index ?? -1) && skip < current ? skip : undefined;
}

export const withoutSkip = <Log extends LiftLog>(log: Log, index?: number): Log => ({
  ...log,
  skipped: log.skipped?.filter((skip) => skip !== index),
});

/** Fills in every set that is still open, apart from an optional one. */
export function completeRemainingSets<Log extends LiftLog>(log: Log): Log {
  const sets = remainingSetIndexes(log).flatMap((index) => {
    const set = log.prescribed?.[index];
    return set && !set.optional
      ? { exercise: set.exercise, reps: set.reps, kg: set.kg, index }
      : [];
  });
  return { ...log, sets: [...log.sets, ...sets] };
}

export const finishLift = <Log extends LiftLog>(log: Log): Log => ({ ...log, inProgress: false });

/** A log with nothing in it is removed, which leaves its session open again. */
export function liftLogEdit(log: Saved<LiftLog>): Edit {
  const isEmpty = log.sets.length === 0 && !(log.inProgress && log.skipped?.length);
  return isEmpty ? deleteRecord('SessionLog', log.id) : putRecord('SessionLog', log);
}

export type LiftSets = Pick<LiftLog, 'prescribed' | 'sets' | 'skipped'>;

/** The prescribed sets that are neither done nor skipped. */
export function remainingSetIndexes({ prescribed = [], sets, skipped = [] }: LiftSets): number[] {
  const closed = new Set([...sets.map((set) => set.index), ...skipped]);
  return prescribed.map((_, index) => index).filter((index) => !closed.has(index));
}

/**
 * The set to do now. After a jump to another exercise it goes on from there, then comes back. An
 * exercise that was swapped part-way goes on with its stand-in.
 */
export function nextIndex(liftSets: LiftSets): number | undefined {
  const open = remainingSetIndexes(liftSets);
  const last = liftSets.sets.findLast((set) => set.index !== undefined);
  const standIn =
    last && open.find((row) => liftSets.prescribed?.[row]?.standsInFor === last.exercise);
  return standIn ?? open.find((index) => index > (last?.index ?? -1)) ?? open[0];
}

/** A planned set, but at the load that the athlete chose for the same set just before. */
export function suggestedSet(liftSets: LiftSets, index: number): PrescribedSet | undefined {
  const planned = liftSets.prescribed?.[index];
  if (!planned) return undefined;
  const previous = liftSets.sets.findLast((set) => set.exercise === planned.exercise);
  const samePlan = liftSets.prescribed?.[previous?.index ?? -1]?.kg === planned.kg;
  return previous && samePlan ? { ...planned, kg: previous.kg } : planned;
}

export const hasRoomForSet = (liftSets: LiftSets): boolean =>
  liftSets.sets.length + remainingSetIndexes(liftSets).length < MAX_SETS;

export const volumeKg = (sets: readonly LoggedSet[]): number =>
  sets.reduce((total, { reps, kg }) => total + reps * kg, 0);
