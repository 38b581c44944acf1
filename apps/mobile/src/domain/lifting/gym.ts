import { LIMITS, type LiftProgramId } from '@rlt/records';

import { exerciseOf, type ExerciseRecords } from '../exercises/catalogue';
import { loadableKg, nextLoadKg, SAME_LOAD_KG, stepKgOf, type Lifter } from '../exercises/loads';
import type { RecordSet } from '../records/recordSet';
import { LOAD_STEP, toKg, unitsOf, type WeightUnit } from '../units/units';
import { hasCycle, programOf } from './programs';

/** All that decides which loads can be made: own exercises, the unit and the plates. */
export interface Gym extends ExerciseRecords {
  user: NonNullable<Lifter>;
}

export const gymIn = (unit: WeightUnit, gym?: Gym): Gym => ({
  Exercise: gym?.Exercise ?? [],
  user: { units: 'metric', weightUnit: unit, equipment: gym?.user.equipment },
});

export function gymOf({ User: [user], Exercise }: RecordSet): Gym {
  return gymIn(unitsOf(user).weight, { Exercise, user: user ?? { units: 'metric' } });
}

export const loadIn = (gym: Gym, exercise: string, kg: number): number =>
  loadableKg(kg, exerciseOf(gym, exercise), gym.user);

/** A training max stays unrounded; a working load is one that plates can make. */
export const loadToStore = (
  program: LiftProgramId,
  gym: Gym,
  exercise: string,
  kg: number,
): number => (hasCycle(program) ? Math.min(kg, LIMITS.loadKg.max) : loadIn(gym, exercise, kg));

/** One step up, or to the next load that the plates make. Bodyweight stays bodyweight. */
export function raisedLoad(program: LiftProgramId, gym: Gym, id: string, kg: number): number {
  const exercise = exerciseOf(gym, id);
  if (kg === 0 && exercise.equipment !== 'barbell') return 0;
  const unit = unitsOf(gym.user).weight;
  const isSmall = programOf(program).smallSteps && !exercise.stepKg;
  const step = isSmall ? toKg(LOAD_STEP[unit], unit) : stepKgOf(exercise, unit);
  const raised = loadToStore(program, gym, id, kg + step);
  return hasCycle(program) || raised > kg + SAME_LOAD_KG
    ? raised
    : nextLoadKg(kg, 1, exercise, gym.user);
}

const CUT_SHARE = 0.9;

export const cutLoad = (program: LiftProgramId, gym: Gym, exercise: string, kg: number): number =>
  loadToStore(program, gym, exercise, kg * CUT_SHARE);
