import type { CycleWeek, LiftProgramId, LiftTaper } from '@rlt/records';

import { DELOAD_WEEK } from './cycle';
import { weekOfLift } from './cycleProgress';
import { loadToStore, type Gym } from './gym';
import { hasCycle } from './programs';
import { liftStateIn, type LiftProgress, type LiftState } from './progress';
import type { Entry } from './workouts';

/** Why a lift's load is what it is. */
export interface LoadOrigin extends LiftState {
  program: LiftProgramId;
  lowerBody: boolean;
  /** The calendar's week, and the lift's own from 1. They differ only while it is out of step. */
  cycle?: CycleWeek;
  week: number;
  deload: boolean;
  taper?: LiftTaper;
  /** It depends on sessions that are still to be done. */
  provisional?: boolean;
}

export function loadOriginOf(
  progress: LiftProgress,
  program: LiftProgramId,
  entry: Entry,
  gym: Gym,
): LoadOrigin {
  const state = liftStateIn(progress, program, entry, gym);
  const week = weekOfLift(state, progress.cycle);
  return {
    ...state,
    program,
    lowerBody: entry.lowerBody,
    kg: loadToStore(program, gym, entry.exercise, state.kg),
    cycle: progress.cycle,
    week,
    deload: hasCycle(program) && week === DELOAD_WEEK,
  };
}
