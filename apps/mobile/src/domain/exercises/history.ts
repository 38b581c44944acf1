import { LIMITS, type CivilDate, type LiftLog, type LoggedSet } from '@rlt/records';

import { liftLogsOf } from '../lifting/history';
import { estimateOneRepMax } from '../lifting/maxes';
import type { RecordSet, Saved } from '../records/recordSet';
import { SAME_LOAD_KG } from './loads';

type Logs = RecordSet['SessionLog'];
type Effort = Pick<LoggedSet, 'reps' | 'kg'>;

/** One exercise's work sets in one lift. */
export interface Outing {
  logId: string;
  date: CivilDate;
  sets: LoggedSet[];
}

const isWorkSet = (log: LiftLog, set: LoggedSet): boolean =>
  (set.role ?? log.prescribed?.[set.index ?? -1]?.role) !== 'warmup';

const workSetsOf = (log: LiftLog, exercise: string): LoggedSet[] =>
  log.sets.filter((set) => set.exercise === exercise && isWorkSet(log, set));

const outingsIn = (lifts: Saved<LiftLog>[], exercise: string): Outing[] =>
  lifts
    .map((log) => ({ logId: log.id, date: log.date, sets: workSetsOf(log, exercise) }))
    .filter(({ sets }) => sets.length > 0);

/** Oldest first. With `before`, those of earlier days only. */
export const outingsOf = (logs: Logs, exercise: string, before = '9999'): Outing[] =>
  outingsIn(liftLogsOf(logs.filter(({ date }) => date < before)), exercise);

export const strengthOf = ({ kg, reps }: Effort): number =>
  reps > 0 ? estimateOneRepMax(kg, reps) : 0;

function bestBy(sets: readonly LoggedSet[], value: (set: Effort) => number): LoggedSet | undefined {
  const isBetter = (set: Effort, best: Effort): boolean =>
    (value(set) - value(best) || set.reps - best.reps) > 0;
  return sets.reduce<LoggedSet | undefined>(
    (best, set) => (set.reps > 0 && (!best || isBetter(set, best)) ? set : best),
    undefined,
  );
}

/** By estimated 1RM, or at bodyweight by reps. */
export const bestSetOf = (sets: readonly LoggedSet[]): LoggedSet | undefined =>
  bestBy(sets, strengthOf);

export const heaviestSetOf = (sets: readonly LoggedSet[]): LoggedSet | undefined =>
  bestBy(sets, ({ kg }) => kg);

export const setsOf = (outings: readonly Outing[]): LoggedSet[] =>
  outings.flatMap(({ sets }) => sets);

/** Each exercise's heaviest and best set: all that a later record is measured against. */
export function bestsIn(logs: Logs, olderBests: readonly LoggedSet[] = []): LoggedSet[] {
  const work = liftLogsOf(logs).flatMap((log) => log.sets.filter((set) => isWorkSet(log, set)));
  const byExercise = new Map<string, LoggedSet[]>();
  for (const { exercise, reps, kg } of [...olderBests, ...work]) {
    if (!byExercise.has(exercise)) byExercise.set(exercise, []);
    byExercise.get(exercise)?.push({ exercise, reps, kg });
  }
  const bests = [...byExercise.values()].flatMap((sets) => [heaviestSetOf(sets), bestSetOf(sets)]);
  return [...new Set(bests)].filter((set) => set !== undefined);
}

function beats(set: Effort, best: Effort): boolean {
  if (set.kg === 0 && best.kg === 0) return set.reps > best.reps;
  return strengthOf(set) > strengthOf(best) + SAME_LOAD_KG;
}

/** Past this, a rep count is no test of strength. */
const MOST_TELLING_REPS = 20;

/** The fewest reps at a planned load that beat the best of some earlier sets. */
export function repsToBeat(planned: Effort, earlier: readonly LoggedSet[]): number | undefined {
  const best = bestSetOf(earlier);
  const most = planned.kg > 0 ? MOST_TELLING_REPS : LIMITS.reps.max;
  for (let reps = planned.reps; best && reps <= most; reps++) {
    if (beats({ kg: planned.kg, reps }, best)) return reps;
  }
  return undefined;
}

export interface PersonalRecord {
  kind: 'heaviest' | 'strongest' | 'mostReps';
  set: LoggedSet;
}

function recordAmong(sets: LoggedSet[], earlier: LoggedSet[]): PersonalRecord | undefined {
  const [heaviest, heaviestBefore] = [heaviestSetOf(sets), heaviestSetOf(earlier)];
  const [best, bestBefore] = [bestSetOf(sets), bestSetOf(earlier)];
  if (!heaviest || !heaviestBefore || !best || !bestBefore) return undefined;
  if (heaviest.kg > heaviestBefore.kg + SAME_LOAD_KG) return { kind: 'heaviest', set: heaviest };
  if (!beats(best, bestBefore)) return undefined;
  return { kind: best.kg > 0 ? 'strongest' : 'mostReps', set: best };
}

/**
 * At most one an exercise. A first time sets no record, since there was nothing to beat.
 * `olderBests` stand for the logs before these.
 */
export function recordsIn(
  log: Saved<LiftLog>,
  logs: Logs,
  olderBests: readonly LoggedSet[] = [],
): PersonalRecord[] {
  const lifts = liftLogsOf([...logs.filter(({ id }) => id !== log.id), log]);
  const earlier = lifts.slice(0, Math.max(0, lifts.indexOf(log)));
  return [...new Set(log.sets.map(({ exercise }) => exercise))].flatMap(
    (exercise) =>
      recordAmong(workSetsOf(log, exercise), [
        ...olderBests.filter((set) => set.exercise === exercise),
        ...setsOf(outingsIn(earlier, exercise)),
      ]) ?? [],
  );
}
