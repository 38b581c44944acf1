import type {
  LiftProgramId,
  LiftTaper,
  MainLift,
  PlannedLift,
  PrescribedSet,
  TrackedLift,
} from '@rlt/records';

import type { WeightUnit } from '../units/units';
import { ACCESSORIES, isLowerBody, plateLoad, type Accessory, type Exercise } from './exercises';
import { loadToStore } from './maxes';
import { CYCLE_ACCESSORY, isRaceNear, schemeOf, workoutExercises } from './programs';
import { liftStateIn, type LiftProgress, type LiftState } from './progress';

const TAPERED_ACCESSORY_SETS = 2;

function cycleLifts({ detail, lowerBody }: PlannedLift): MainLift[] {
  const lifts = detail.lifts.filter((lift) => lowerBody || !isLowerBody(lift));
  if (lowerBody && !lifts.some(isLowerBody)) return ['squat', ...lifts];
  return lifts.length > 0 ? lifts : ['bench'];
}

/** What a slot holds. There are squats or deadlifts exactly when the slot is `lowerBody`. */
export function exercisesOf(
  program: LiftProgramId,
  progress: LiftProgress,
  slot: PlannedLift,
): Exercise[] {
  if (slot.detail.taper === 'raceWeek') return cycleLifts(slot);
  if (program === '5/3/1') {
    const lifts = cycleLifts(slot);
    return [...lifts, ...lifts.map((lift) => CYCLE_ACCESSORY[lift])];
  }
  const workout = workoutExercises(program, progress.next, progress.workoutsDone).filter(
    (exercise) => slot.lowerBody || !isLowerBody(exercise),
  );
  // Without its leg work a workout may have one exercise left, which is too little for a session.
  return workout.length > 1 ? workout : cycleLifts(slot);
}

export function liftSets(
  program: LiftProgramId,
  exercise: TrackedLift,
  liftState: LiftState,
  unit: WeightUnit,
  taper?: LiftTaper,
): PrescribedSet[] {
  const baseKg = loadToStore(program, liftState.kg, unit);
  return schemeOf(program, exercise, liftState.step, taper).map(
    ({ percent, reps, role, allOut }) => ({
      exercise,
      reps,
      kg: plateLoad((baseKg * percent) / 100, unit),
      exactKg: (baseKg * percent) / 100,
      role,
      ...(allOut && { allOut }),
    }),
  );
}

export function accessorySets(
  exercise: Accessory,
  progress: LiftProgress,
  unit: WeightUnit,
  taper?: LiftTaper,
): PrescribedSet[] {
  const { sets, reps, ofPress } = ACCESSORIES[exercise];
  const kg = progress.accessoryKg[exercise] ?? liftStateIn(progress, 'press').oneRepMaxKg * ofPress;
  const set: PrescribedSet = { exercise, reps, kg: plateLoad(kg, unit), role: 'accessory' };
  return Array(isRaceNear(taper) ? TAPERED_ACCESSORY_SETS : sets).fill(set);
}

/** Sets gathered by exercise, in the order in which the exercises first come. */
export function byExercise<Item extends { exercise: string }>(
  sets: readonly Item[],
): [exercise: string, sets: Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const set of sets) groups.set(set.exercise, [...(groups.get(set.exercise) ?? []), set]);
  return [...groups];
}
