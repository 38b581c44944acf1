import type { LiftProgramId, LiftTaper, TrackedLift } from '@rlt/records';

import type { WeightUnit } from '../units/units';
import { keptLoad } from './maxes';
import { CYCLE_WEEKS, isDeload } from './programs';
import { standingIn, type LiftProgress, type Standing } from './progress';

/** Why a lift's load is what it is. */
export interface LoadOrigin extends Standing {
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

export function originOf(
  program: LiftProgramId,
  progress: LiftProgress,
  exercise: TrackedLift,
  unit: WeightUnit,
): LoadOrigin {
  const standing = standingIn(progress, exercise);
  return {
    ...standing,
    exercise,
    program,
    kg: keptLoad(program, standing.kg, unit),
    cycle: Math.floor(standing.step / CYCLE_WEEKS) + 1,
    week: (standing.step % CYCLE_WEEKS) + 1,
    deload: program === '5/3/1' && isDeload(standing.step),
  };
}
