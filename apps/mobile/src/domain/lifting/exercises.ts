import { LIMITS, TRACKED_LIFTS, type PrescribedSet, type TrackedLift } from '@rlt/records';

import { fromKg, LOAD_STEP, roundLoad, toKg, type WeightUnit } from '../units/units';

/** `ofPress` is the first load, as a share of the press's 1RM; 0 is bodyweight. */
export const ACCESSORIES = {
  chinUp: { sets: 3, reps: 8, ofPress: 0 },
  dumbbellRow: { sets: 3, reps: 10, ofPress: 0.35 },
  legRaise: { sets: 3, reps: 10, ofPress: 0 },
  calfRaise: { sets: 3, reps: 15, ofPress: 0 },
  curl: { sets: 3, reps: 10, ofPress: 0.35 },
  tricepsExtension: { sets: 3, reps: 10, ofPress: 0.3 },
} as const;

export type Accessory = keyof typeof ACCESSORIES;
export type Exercise = TrackedLift | Accessory;

export const EXERCISES = [...TRACKED_LIFTS, ...Object.keys(ACCESSORIES)] as Exercise[];

export const isTracked = (exercise: string): exercise is TrackedLift =>
  (TRACKED_LIFTS as readonly string[]).includes(exercise);

export const isAccessory = (exercise: string): exercise is Accessory =>
  Object.hasOwn(ACCESSORIES, exercise);

export const isLowerBody = (exercise: string): boolean =>
  exercise === 'squat' || exercise === 'deadlift';

/** A load that is typed back in pounds can miss its stored value by this much. */
export const SAME_LOAD_KG = 0.05;

const BAR: Record<WeightUnit, number> = { kg: 20, lb: 45 };

export const isBelowBar = (
  set: Pick<PrescribedSet, 'exercise' | 'kg'>,
  unit: WeightUnit,
): boolean => isTracked(set.exercise) && set.kg < toKg(BAR[unit], unit) - SAME_LOAD_KG;

/** The nearest load that plates can make and that a log can hold. */
export function plateLoad(kg: number, unit: WeightUnit): number {
  const step = LOAD_STEP[unit];
  const heaviest = toKg(Math.floor(fromKg(LIMITS.loadKg.max, unit) / step) * step, unit);
  return Math.min(roundLoad(kg, unit), heaviest);
}
