import type { LiftLog, LiftProgramId, LoggedSet, PrescribedSet, TrackedLift } from '@rlt/records';

import type { WeightUnit } from '../units/units';
import { isAccessory, isTracked, plateLoad, SAME_LOAD_KG } from './exercises';
import { estimateOneRepMax, loadToStore } from './maxes';
import {
  LOAD_CUT_SHARE,
  FAILURES_BEFORE_CUT,
  isDeload,
  isRaceNear,
  incrementKg,
  taperPausesProgress,
} from './programs';
import {
  impliedOneRepMax,
  inProgram,
  liftStateIn,
  withLiftState,
  type LiftProgress,
  type LiftState,
} from './progress';
import { liftSets } from './sets';

/** One 5/3/1 session on; the training max rises once the deload is done. */
export function nextStep(liftState: LiftState, lift: TrackedLift, unit: WeightUnit): LiftState {
  const stepped = { ...liftState, step: liftState.step + 1 };
  if (!isDeload(liftState.step)) return stepped;
  if (liftState.hold) {
    return { ...stepped, failures: 0, hold: liftState.hold === 'always' ? 'always' : undefined };
  }
  const kg = loadToStore('5/3/1', liftState.kg + incrementKg('5/3/1', lift, unit), unit);
  const oneRepMaxKg = impliedOneRepMax('5/3/1', kg);
  return { ...stepped, kg, cause: 'rise', fromKg: liftState.kg, oneRepMaxKg, failures: 0 };
}

/** The load at which the deciding sets were all made, or null if they were not. */
function completedLoad(deciding: PrescribedSet[], done: LoggedSet[]): number | null {
  const [target] = deciding;
  if (!target) return null;
  // They differ only where a change of unit in mid-lift rounded the later ones anew.
  const askedKg = Math.min(...deciding.map(({ kg }) => kg));
  const loads = done
    .filter(({ reps, kg }) => reps >= target.reps && kg >= askedKg - SAME_LOAD_KG)
    .map(({ kg }) => kg)
    .sort((a, b) => b - a);
  return loads[deciding.length - 1] ?? null;
}

/** As `completedLoad`, for one lift of a log. A lift that was left out gives nothing. */
function completedLoadIn(
  log: LiftLog,
  program: LiftProgramId,
  lift: string,
  asked: PrescribedSet[],
): { made: number | null; work: PrescribedSet[] } | undefined {
  const counts = (set?: PrescribedSet): boolean => !set || (set.role === 'work' && !set.optional);
  const work = asked.filter((set) => set.exercise === lift && counts(set));
  const done = log.sets.filter(
    (set) => set.exercise === lift && counts(log.prescribed?.[set.index ?? -1]),
  );
  if (work.length === 0 || done.length === 0) return undefined;
  return { made: completedLoad(program === '5x5' ? work : work.slice(-1), done), work };
}

const movesLoads = (log: LiftLog, program: LiftProgramId): boolean =>
  !log.neutral && !taperPausesProgress(program, log.taper);

/** The lifts that a log counts as missed. */
export function missedLifts(log: LiftLog): string[] {
  const { program, prescribed = [] } = log;
  if (!program || !movesLoads(log, program) || isRaceNear(log.taper)) return [];
  const lifts = new Set(prescribed.map(({ exercise }) => exercise).filter(isTracked));
  return [...lifts].filter(
    (lift) => completedLoadIn(log, program, lift, prescribed)?.made === null,
  );
}

function afterLift(
  liftState: LiftState,
  program: LiftProgramId,
  lift: TrackedLift,
  log: LiftLog,
  unit: WeightUnit,
): LiftState {
  const asked = log.prescribed ?? liftSets(program, lift, liftState, unit, log.taper);
  const attempt = completedLoadIn(log, program, lift, asked);
  if (!attempt) return liftState;

  const { made, work } = attempt;
  if (program === '5/3/1') {
    const missed = made === null && !isRaceNear(log.taper);
    return nextStep({ ...liftState, failures: liftState.failures + Number(missed) }, lift, unit);
  }
  if (made !== null) {
    const oneRepMaxKg = Math.max(liftState.oneRepMaxKg, estimateOneRepMax(made, 5));
    const kept = { ...liftState, oneRepMaxKg, failures: 0 };
    if (liftState.hold) return kept;
    const kg = plateLoad(made + incrementKg(program, lift, unit), unit);
    return { ...kept, kg, cause: 'rise', fromKg: made };
  }
  // Correcting an earlier log can raise the load after the fact. A miss must not lead to more
  // weight.
  const fromKg = Math.min(plateLoad(liftState.kg, unit), work.at(-1)?.kg ?? Infinity);
  const failures = liftState.failures + 1;
  if (failures < FAILURES_BEFORE_CUT[program]) return { ...liftState, kg: fromKg, failures };
  const kg = plateLoad(fromKg * LOAD_CUT_SHARE, unit);
  const oneRepMaxKg = Math.min(liftState.oneRepMaxKg, estimateOneRepMax(fromKg, 5));
  return { ...liftState, kg, cause: 'cut', fromKg, oneRepMaxKg, failures: 0 };
}

/** A and B take turns. B is the one with the press. */
export const afterWorkout = (progress: LiftProgress, exercises: string[]): LiftProgress => ({
  ...progress,
  workoutsDone: progress.workoutsDone + 1,
  next: exercises.includes('press') ? 'A' : 'B',
});

export function afterLog(
  from: LiftProgress,
  program: LiftProgramId,
  log: LiftLog,
  unit: WeightUnit,
): LiftProgress {
  let progress = inProgram(from, program);
  const counted = movesLoads(log, program);
  // Of an exercise's sets, the map keeps the last.
  for (const [exercise, { kg }] of new Map(log.sets.map((set) => [set.exercise, set]))) {
    if (isTracked(exercise)) {
      const before = liftStateIn(progress, exercise);
      const after = counted ? afterLift(before, program, exercise, log, unit) : before;
      progress = withLiftState(progress, exercise, { ...after, touchedOn: log.date });
    } else if (isAccessory(exercise) && !log.neutral) {
      progress = { ...progress, accessoryKg: { ...progress.accessoryKg, [exercise]: kg } };
    }
  }
  const exercises = (log.prescribed ?? log.sets).map((set) => set.exercise);
  return exercises.length > 0 ? afterWorkout(progress, exercises) : progress;
}
