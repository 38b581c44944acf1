import type { LiftLog, LiftProgramId, LoggedSet, PrescribedSet, TrackedLift } from '@rlt/records';

import type { WeightUnit } from '../units/units';
import { isAccessory, isTracked, plateLoad, SAME_LOAD_KG } from './exercises';
import { estimateOneRepMax, keptLoad } from './maxes';
import {
  CUT,
  FAILURES_BEFORE_CUT,
  isDeload,
  isRaceNear,
  riseKg,
  taperPausesProgress,
} from './programs';
import {
  impliedOneRepMax,
  inProgram,
  standingIn,
  withStanding,
  type LiftProgress,
  type Standing,
} from './progress';
import { liftSets } from './sets';

/** One 5/3/1 session on; the training max rises once the deload is done. */
export function nextStep(standing: Standing, lift: TrackedLift, unit: WeightUnit): Standing {
  const stepped = { ...standing, step: standing.step + 1 };
  if (!isDeload(standing.step)) return stepped;
  if (standing.hold) {
    return { ...stepped, failures: 0, hold: standing.hold === 'always' ? 'always' : undefined };
  }
  const kg = keptLoad('5/3/1', standing.kg + riseKg('5/3/1', lift, unit), unit);
  const oneRepMaxKg = impliedOneRepMax('5/3/1', kg);
  return { ...stepped, kg, cause: 'rise', fromKg: standing.kg, oneRepMaxKg, failures: 0 };
}

/** The load at which the deciding sets were all made, or null if they were not. */
function loadMade(deciding: PrescribedSet[], done: LoggedSet[]): number | null {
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

/** As `loadMade`, for one lift of a log. A lift that was left out gives nothing. */
function madeIn(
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
  return { made: loadMade(program === '5x5' ? work : work.slice(-1), done), work };
}

const movesLoads = (log: LiftLog, program: LiftProgramId): boolean =>
  !log.neutral && !taperPausesProgress(program, log.taper);

/** The lifts that a log counts as missed. */
export function missedLifts(log: LiftLog): string[] {
  const { program, prescribed = [] } = log;
  if (!program || !movesLoads(log, program) || isRaceNear(log.taper)) return [];
  const lifts = new Set(prescribed.map(({ exercise }) => exercise).filter(isTracked));
  return [...lifts].filter((lift) => madeIn(log, program, lift, prescribed)?.made === null);
}

function afterLift(
  standing: Standing,
  program: LiftProgramId,
  lift: TrackedLift,
  log: LiftLog,
  unit: WeightUnit,
): Standing {
  const asked = log.prescribed ?? liftSets(program, lift, standing, unit, log.taper);
  const attempt = madeIn(log, program, lift, asked);
  if (!attempt) return standing;

  const { made, work } = attempt;
  if (program === '5/3/1') {
    const missed = made === null && !isRaceNear(log.taper);
    return nextStep({ ...standing, failures: standing.failures + Number(missed) }, lift, unit);
  }
  if (made !== null) {
    const oneRepMaxKg = Math.max(standing.oneRepMaxKg, estimateOneRepMax(made, 5));
    const kept = { ...standing, oneRepMaxKg, failures: 0 };
    if (standing.hold) return kept;
    const kg = plateLoad(made + riseKg(program, lift, unit), unit);
    return { ...kept, kg, cause: 'rise', fromKg: made };
  }
  // Mending an earlier log can raise the load after the fact. A miss must not lead to more weight.
  const fromKg = Math.min(plateLoad(standing.kg, unit), work.at(-1)?.kg ?? Infinity);
  const failures = standing.failures + 1;
  if (failures < FAILURES_BEFORE_CUT[program]) return { ...standing, kg: fromKg, failures };
  const kg = plateLoad(fromKg * CUT, unit);
  const oneRepMaxKg = Math.min(standing.oneRepMaxKg, estimateOneRepMax(fromKg, 5));
  return { ...standing, kg, cause: 'cut', fromKg, oneRepMaxKg, failures: 0 };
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
      const before = standingIn(progress, exercise);
      const after = counted ? afterLift(before, program, exercise, log, unit) : before;
      progress = withStanding(progress, exercise, { ...after, touchedOn: log.date });
    } else if (isAccessory(exercise) && !log.neutral) {
      progress = { ...progress, accessoryKg: { ...progress.accessoryKg, [exercise]: kg } };
    }
  }
  const exercises = (log.prescribed ?? log.sets).map((set) => set.exercise);
  return exercises.length > 0 ? afterWorkout(progress, exercises) : progress;
}
