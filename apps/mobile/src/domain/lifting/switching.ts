import { MAIN_LIFTS, type Enrollment, type LiftProgramId } from '@rlt/records';

import { hasCycle, programOf } from './programs';
import {
  heaviestIn,
  startedAt,
  statesIn,
  strengthIn,
  UNSTARTED,
  withLiftStates,
  type LiftProgress,
  type LiftState,
} from './progress';

/** A working load above this share of the 1RM is not picked up again. */
const MOST_RESUMED_SHARE = 0.9;

/** Every later build names its lighter weeks. */
export const isFormat1 = (enrollment?: Enrollment): boolean => !!enrollment && !enrollment.cutbacks;

/** Changes program: the strength reached comes along, and working loads are kept for a return. */
export function inProgram(
  progress: LiftProgress,
  program: LiftProgramId,
  enrollment?: Enrollment,
): LiftProgress {
  if (progress.program === program) return progress;
  if (!progress.program) return { ...progress, program };

  const { startShare, switchShare, startsFrom = {} } = programOf(program);
  // A switch that format 1 made keeps the loads that it was given then.
  const share = isFormat1(enrollment) ? startShare : switchShare;
  const resumed = progress.parked[program] ?? UNSTARTED;
  const states = statesIn(progress);

  function carriedOver(exercise: string): LiftState {
    const oneRepMaxKg = strengthIn(progress, exercise);
    const touchedOn = states.findLast((s) => s.exercise === exercise)?.touchedOn;
    const heaviestKg = heaviestIn(progress, exercise) || undefined;
    const left = resumed.lifts[exercise];
    const kg = oneRepMaxKg * share;
    const resumes =
      left && !hasCycle(program) && left.kg >= kg && left.kg <= oneRepMaxKg * MOST_RESUMED_SHARE;
    if (resumes) return { ...left, oneRepMaxKg, touchedOn };
    const kept = { step: left?.step ?? 0, hold: left?.hold, holdUntil: left?.holdUntil };
    return { ...startedAt({ exercise }, kg, oneRepMaxKg), ...kept, touchedOn, heaviestKg };
  }

  const known = states.filter(({ oneRepMaxKg }) => oneRepMaxKg > 0).map((s) => s.exercise);
  const carried = [...new Set([...MAIN_LIFTS, ...known])].map(carriedOver);
  const derived = Object.entries(startsFrom).map(([exercise, from]) => {
    const { kg, touchedOn } = carriedOver(from.lift);
    return { ...(resumed.lifts[exercise] ?? startedAt({ exercise }, kg * from.share)), touchedOn };
  });

  const { lifts, workoutsDone, turns } = progress;
  const parked = { ...progress.parked, [progress.program]: { lifts, workoutsDone, turns } };
  const switched = { ...progress, ...resumed, program, parked, cycle: undefined };
  return withLiftStates(switched, [...carried, ...derived]);
}
