import type { CycleWeek, LiftProgramId } from '@rlt/records';

import { DELOAD_WEEK, OUT_OF_STEP } from './cycle';
import { raisedLoad, type Gym } from './gym';
import {
  impliedOneRepMax,
  statesIn,
  withLiftStates,
  type LiftProgress,
  type LiftState,
} from './progress';

const FULL_SESSIONS_TO_RISE = 2;

/** The week of the cycle, from 1, that a lift is in. */
export const weekOfLift = ({ step }: LiftState, cycle?: CycleWeek): number =>
  cycle && cycle.week !== OUT_OF_STEP ? cycle.week : (step % DELOAD_WEEK) + 1;

function atCycleEnd(state: LiftState, rises: boolean, program: LiftProgramId, gym: Gym): LiftState {
  const hold = state.hold === 'always' ? state.hold : undefined;
  const fresh = { ...state, fullSessions: 0, failures: 0, hold };
  if (!rises || state.hold) return fresh;
  const kg = raisedLoad(program, gym, state.exercise, state.kg);
  const oneRepMaxKg = impliedOneRepMax(program, kg);
  return { ...fresh, kg, cause: 'rise', fromKg: state.kg, oneRepMaxKg };
}

/** Counts a session that was not eased. */
export function afterCycleSession(
  state: LiftState,
  cycle: CycleWeek | undefined,
  program: LiftProgramId,
  gym: Gym,
): LiftState {
  const isDeload = weekOfLift(state, cycle) === DELOAD_WEEK;
  if (cycle && cycle.week !== OUT_OF_STEP) {
    return isDeload ? state : { ...state, fullSessions: state.fullSessions + 1 };
  }
  const stepped = { ...state, step: state.step + 1 };
  return isDeload ? atCycleEnd(stepped, true, program, gym) : stepped;
}

/** A lift that was due its own deload keeps the rise that it had earned. */
const inStep = (state: LiftState): LiftState => ({
  ...state,
  step: 0,
  fullSessions: weekOfLift(state) === DELOAD_WEEK ? FULL_SESSIONS_TO_RISE : 0,
});

/** Moves on to a week of the calendar, raising the maxes if a whole cycle has ended. */
export function inCycleWeek(
  progress: LiftProgress,
  cycle: CycleWeek | undefined,
  program: LiftProgramId,
  gym: Gym,
): LiftProgress {
  const last = progress.cycle;
  if (!cycle || (last && cycle.monday <= last.monday)) return progress;
  if (last?.start === cycle.start && last.week !== OUT_OF_STEP) return { ...progress, cycle };
  let states = statesIn(progress);
  if (!last?.week && cycle.week !== OUT_OF_STEP) states = states.map(inStep);
  if (last && last.start !== cycle.start) {
    const isWhole = cycle.follows === last.start;
    states = states.map((state) =>
      atCycleEnd(state, isWhole && state.fullSessions >= FULL_SESSIONS_TO_RISE, program, gym),
    );
  }
  return withLiftStates({ ...progress, cycle }, states);
}
