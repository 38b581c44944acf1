import {
  derivedId,
  MAIN_LIFTS,
  type CivilDate,
  type LiftProgramId,
  type MainLift,
  type TrainingMax,
} from '@rlt/records';

import { putRecord, type Edit } from '../records/recordSet';
import type { WeightUnit } from '../units/units';
import { gymIn, loadToStore, type Gym } from './gym';
import { programOf } from './programs';
import { loadKey } from './workouts';

/** Epley's formula. A single rep is the 1RM itself, and zero reps give no estimate. */
export const estimateOneRepMax = (kg: number, reps: number): number =>
  reps < 1 ? 0 : reps === 1 ? kg : kg * (1 + reps / 30);

export const putMax = (max: TrainingMax): Edit =>
  putRecord('TrainingMax', {
    ...max,
    id: derivedId('TrainingMax', loadKey(max), max.since ?? '', max.order ?? 0),
  });

export function startingMaxes(
  program: LiftProgramId,
  oneRepMaxKg: Record<MainLift, number>,
  today: CivilDate,
  unit: WeightUnit,
  owned?: Gym,
): Edit[] {
  const { startShare, startsFrom = {} } = programOf(program);
  const gym = gymIn(unit, owned);
  const start = { since: today, program };
  const loadOf = (lift: MainLift): number =>
    loadToStore(program, gym, lift, oneRepMaxKg[lift] * startShare);
  return [
    ...MAIN_LIFTS.map((exercise) => ({
      ...start,
      exercise,
      kg: loadOf(exercise),
      oneRepMaxKg: oneRepMaxKg[exercise],
    })),
    ...Object.entries(startsFrom).map(([exercise, { lift, share }]) => ({
      ...start,
      exercise,
      kg: loadToStore(program, gym, exercise, loadOf(lift) * share),
    })),
  ].map(putMax);
}
