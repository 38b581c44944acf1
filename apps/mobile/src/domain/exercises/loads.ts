import { LIMITS, type PrescribedSet, type User } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { fromKg, LOAD_STEP, roundTo, toKg, unitsOf, type WeightUnit } from '../units/units';
import { exerciseOf, type ExerciseInfo } from './catalogue';
import { loadingsAround, nearestLoading, platesOf, USUAL_EQUIPMENT } from './plates';

/** What of the athlete decides which loads can be made. */
export type Lifter = Pick<User, 'units' | 'weightUnit' | 'equipment'> | undefined;

export type LoadRecords = Pick<RecordSet, 'Exercise' | 'User'>;

/** A load that is typed back in pounds can miss its stored value by this much. */
export const SAME_LOAD_KG = 0.05;

/** How much its load rises at a time: 2.5 kg or 5 lb, and twice that for the heaviest leg lifts. */
export function stepKgOf(exercise: ExerciseInfo, unit: WeightUnit): number {
  const isHeavy = exercise.lowerBody && (exercise.estimate?.share ?? 0) >= 0.8;
  return exercise.stepKg ?? toKg(LOAD_STEP[unit] * (isHeavy ? 2 : 1), unit);
}

/** Without listed plates, loads come in the usual steps, or in an own exercise's finer ones. */
const grainOf = ({ stepKg = Infinity }: ExerciseInfo, unit: WeightUnit): number =>
  Math.min(LOAD_STEP[unit], fromKg(stepKg, unit));

function onGrain(kg: number, exercise: ExerciseInfo, unit: WeightUnit): number {
  const grain = grainOf(exercise, unit);
  const heaviest = Math.floor(fromKg(LIMITS.loadKg.max, unit) / grain) * grain;
  return toKg(Math.min(roundTo(fromKg(kg, unit), grain), heaviest), unit);
}

/**
 * The one rounding of a load: to the athlete's own plates on a barbell, or else to 2.5 kg or 5 lb.
 * A load under the bar's weight is not raised to meet it.
 */
export function loadableKg(kg: number, exercise: ExerciseInfo, user: Lifter): number {
  const equipment = exercise.equipment === 'barbell' ? user?.equipment : undefined;
  if (equipment && kg >= equipment.barKg) return nearestLoading(kg, equipment).kg;
  return Math.min(onGrain(kg, exercise, unitsOf(user).weight), equipment?.barKg ?? Infinity);
}

/** `loadableKg` for one athlete, by an exercise's id. */
export type Rounding = (kg: number, exercise: string) => number;

export const roundingOf =
  (records: LoadRecords): Rounding =>
  (kg, exercise) =>
    loadableKg(kg, exerciseOf(records, exercise), records.User[0]);

/** The next load up or down that can be made, or the same one where there is none. */
export function nextLoadKg(
  kg: number,
  direction: 1 | -1,
  exercise: ExerciseInfo,
  user: Lifter,
): number {
  const beyond = kg + direction * SAME_LOAD_KG;
  const equipment = exercise.equipment === 'barbell' ? user?.equipment : undefined;
  if (equipment && beyond >= equipment.barKg) {
    const { under, over } = loadingsAround(beyond, equipment);
    return (direction > 0 ? over : under)?.kg ?? kg;
  }
  const unit = unitsOf(user).weight;
  const grain = grainOf(exercise, unit);
  const steps = (direction > 0 ? Math.ceil : Math.floor)(fromKg(beyond, unit) / grain);
  const next = onGrain(toKg(Math.max(0, steps) * grain, unit), exercise, unit);
  return Math.min(next, equipment?.barKg ?? Infinity);
}

const LOADS_EACH_WAY = 15;

/** The loads near one, lightest first. There is no answer where they come in the usual steps. */
export function ownLoadsAround(
  kg: number,
  exercise: ExerciseInfo,
  user: Lifter,
): number[] | undefined {
  const unit = unitsOf(user).weight;
  const hasPlates = exercise.equipment === 'barbell' && !!user?.equipment;
  if (!hasPlates && grainOf(exercise, unit) >= LOAD_STEP[unit]) return undefined;
  const loads = new Set([kg]);
  for (const direction of [-1, 1] as const) {
    for (let step = 0, load = kg; step < LOADS_EACH_WAY; step++) {
      load = nextLoadKg(load, direction, exercise, user);
      loads.add(load);
    }
  }
  return [...loads].sort((a, b) => a - b);
}

export type BarLoad =
  | { kind: 'plates'; perSideKg: number[] }
  | { kind: 'belowBar' }
  | { kind: 'cannotMake'; nearestKg: number };

/** How to load the bar. There is no answer for other equipment, or for odd loads in an unlisted gym. */
export function barLoadOf(kg: number, exercise: ExerciseInfo, user: Lifter): BarLoad | undefined {
  if (exercise.equipment !== 'barbell') return undefined;
  const equipment = user?.equipment ?? USUAL_EQUIPMENT[unitsOf(user).weight];
  if (kg < equipment.barKg - SAME_LOAD_KG) return { kind: 'belowBar' };
  const nearest = nearestLoading(kg, equipment);
  if (Math.abs(nearest.kg - kg) <= SAME_LOAD_KG) {
    return { kind: 'plates', perSideKg: platesOf(nearest) };
  }
  return user?.equipment && { kind: 'cannotMake', nearestKg: nearest.kg };
}

/** The heaviest that the athlete's plates make, if some of these sets call for clearly more. */
export function outgrownLoadKg(
  records: LoadRecords,
  sets: readonly PrescribedSet[],
): number | undefined {
  const equipment = records.User[0]?.equipment;
  if (!equipment) return undefined;
  const heaviest = nearestLoading(LIMITS.loadKg.max, equipment).kg;
  const isOver = ({ exercise, kg, exactKg = kg }: PrescribedSet): boolean =>
    exactKg > heaviest + LOAD_STEP.kg / 2 && exerciseOf(records, exercise).equipment === 'barbell';
  return sets.some(isOver) ? heaviest : undefined;
}

export const isBelowBar = (records: LoadRecords, { kg, exercise }: PrescribedSet): boolean =>
  barLoadOf(kg, exerciseOf(records, exercise), records.User[0])?.kind === 'belowBar';
