import {
  derivedId,
  LIMITS,
  MAIN_LIFTS,
  type CivilDate,
  type LiftProgramId,
  type MainLift,
  type TrainingMax,
} from '@rlt/records';

import { putRecord, type Edit } from '../records/recordSet';
import type { WeightUnit } from '../units/units';
import { plateLoad } from './exercises';
import { ROW_SHARE_OF_BENCH, START_SHARE } from './programs';

/** Epley's formula. A single rep is the 1RM itself, and zero reps give no estimate. */
export const estimateOneRepMax = (kg: number, reps: number): number =>
  reps < 1 ? 0 : reps === 1 ? kg : kg * (1 + reps / 30);

/** A training max stays unrounded; a working load is one that plates can make. */
export const loadToStore = (program: LiftProgramId, kg: number, unit: WeightUnit): number =>
  program === '5/3/1' ? Math.min(kg, LIMITS.loadKg.max) : plateLoad(kg, unit);

export const putMax = (max: TrainingMax): Edit =>
  putRecord('TrainingMax', {
    ...max,
    id: derivedId('TrainingMax', max.exercise, max.since ?? '', max.order ?? 0),
  });

export function startingMaxes(
  program: LiftProgramId,
  oneRepMaxKg: Record<MainLift, number>,
  today: CivilDate,
  unit: WeightUnit,
): Edit[] {
  const start = { since: today, program };
  const loadOf = (lift: MainLift): number =>
    loadToStore(program, oneRepMaxKg[lift] * START_SHARE[program], unit);
  const maxes: TrainingMax[] = MAIN_LIFTS.map((exercise) => ({
    ...start,
    exercise,
    kg: loadOf(exercise),
    oneRepMaxKg: oneRepMaxKg[exercise],
  }));
  if (program === '5x5') {
    maxes.push({
      ...start,
      exercise: 'row',
      kg: plateLoad(loadOf('bench') * ROW_SHARE_OF_BENCH, unit),
    });
  }
  return maxes.map(putMax);
}
