import type { PrescribedSet } from '@rlt/records';

import { exerciseOf, type ExerciseRecords } from '../exercises/catalogue';
import { roundingOf } from '../exercises/loads';
import { MINUTES_PER_SET } from '../nutrition/targets';
import type { RecordSet } from '../records/recordSet';
import { roundTo } from '../units/units';
import type { Easing } from './easing';

export const worksLegs = (exercise: string, records: ExerciseRecords): boolean =>
  exerciseOf(records, exercise).worksLegs;

/** An eased set is never all-out, since that would undo the easing. */
export function easeSet(
  set: PrescribedSet,
  easing: Easing | null,
  records: RecordSet,
): PrescribedSet | null {
  if (!easing) return set;
  if (set.role === 'accessory') return easing.keepsAccessories ? set : null;
  const { allOut: _allOut, ...rest } = set;
  const exactKg = (set.exactKg ?? set.kg) * easing.load;
  return { ...rest, exactKg, kg: roundingOf(records)(exactKg, set.exercise) };
}

export const listedSets = (sets: readonly PrescribedSet[]): PrescribedSet[] =>
  sets.filter((set) => !set.optional);

/** To the nearest five. */
export const liftMinutes = (sets: readonly PrescribedSet[]): number =>
  Math.max(5, roundTo(listedSets(sets).length * MINUTES_PER_SET, 5));

/** The last work set of the first main lift. */
export function topSetOf(sets: readonly PrescribedSet[]): PrescribedSet | undefined {
  const work = sets.filter((set) => set.role === 'work' && !set.optional);
  return work.findLast((set) => set.exercise === work[0]?.exercise);
}

/** Adds one optional set to the first main lift, at its last load and reps. */
export function withTopSet(sets: PrescribedSet[]): PrescribedSet[] {
  const last = topSetOf(sets);
  if (!last) return sets;
  const { allOut: _allOut, ...top } = last;
  const place = sets.lastIndexOf(last) + 1;
  return [...sets.slice(0, place), { ...top, optional: true }, ...sets.slice(place)];
}
