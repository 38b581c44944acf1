import type { LiftProgramId, LiftTaper, TrackedLift } from '@rlt/records';

import type { WeightUnit } from '../units/units';
import { loadToStore } from './maxes';
import { CYCLE_WEEKS, isDeload } from './programs';
import { liftStateIn, type LiftProgress, type LiftState } from './progress';

/** Why a lift's load is what it is. */
export interface LoadOrigin extends LiftState {
  exercise: TrackedLift;
  program: LiftProgramId;
  /** The place in 5/3/1, both counted from 1. */
  cycle: number;
  week: number;
  deload: boolean;
  taper?: LiftTaper;
  /** It depends on sessions that are still to be done. */
  provisional?: boolean;
}

export function loadOriginOf(
  program: LiftProgramId,
  progress: LiftProgress,
  exercise: TrackedLift,
  unit: WeightUnit,
): LoadOrigin {
  const liftState = liftStateIn(progress, exercise);
  return {
    ...liftState,
    exercise,
    program,
    kg: loadToStore(program, liftState.kg, unit),
    cycle: Math.floor(liftState.step / CYCLE_WEEKS) + 1,
    week: (liftState.step % CYCLE_WEEKS) + 1,
    deload: program === '5/3/1' && isDeload(liftState.step),
  };
}
