import type { LiftLog, LiftProgramId, LoggedSet, PrescribedSet } from '@rlt/records';

import { SAME_LOAD_KG } from '../exercises/loads';
import { afterCycleSession, inCycleWeek } from './cycleProgress';
import { cutLoad, loadIn, raisedLoad, type Gym } from './gym';
import { estimateOneRepMax } from './maxes';
import { hasCycle, programOf } from './programs';
import {
  liftStateIn,
  releasedBy,
  withLiftStates,
  type LiftProgress,
  type LiftState,
} from './progress';
import { setsOf } from './sets';
import { isRaceNear, taperPausesProgress } from './taper';
import { liftsIn, loadKey, workoutsOf } from './workouts';

const GRIND_RPE = 9;

/** One lift of a log. */
interface Attempt {
  work: PrescribedSet[];
  done: LoggedSet[];
  /** The load at which the deciding sets were all made, or null if they were not. */
  made: number | null;
}

function completedLoad(deciding: PrescribedSet[], done: LoggedSet[]): number | null {
  const [target] = deciding;
  if (!target) return null;
  // They differ only where a change of unit in mid-lift rounded the later ones anew.
  const askedKg = Math.min(...deciding.map(({ kg }) => kg));
  const loads = done
    .filter(({ reps, kg }) => reps >= target.reps && kg >= askedKg - SAME_LOAD_KG)
    .map(({ kg }) => kg)
    .sort((a, b) => b - a);
  return loads[deciding.length - 1] ?? null;
}

/** A lift that was left out, had no work sets or only stood in for another gives nothing. */
function attemptIn(
  log: LiftLog,
  program: LiftProgramId,
  lift: string,
  asked: PrescribedSet[],
): Attempt | undefined {
  const counts = (set?: PrescribedSet): boolean => !set || (set.role === 'work' && !set.optional);
  const work = asked.filter((set) => set.exercise === lift && counts(set) && !set.standsInFor);
  const done = log.sets.filter(
    (set) =>
      set.exercise === lift && set.role !== 'warmup' && counts(log.prescribed?.[set.index ?? -1]),
  );
  if (work.length === 0 || done.length === 0) return undefined;
  return { work, done, made: completedLoad(hasCycle(program) ? work.slice(-1) : work, done) };
}

const movesLoads = (log: LiftLog, program: LiftProgramId): boolean =>
  !log.neutral && !taperPausesProgress(program, log.taper);

/** The lifts that a log counts as missed. */
export function missedLifts(log: LiftLog): string[] {
  const { program, prescribed = [] } = log;
  if (!program || !movesLoads(log, program) || isRaceNear(log.taper)) return [];
  const lifts = new Set(prescribed.map(({ exercise }) => exercise));
  return [...lifts].filter((lift) => attemptIn(log, program, lift, prescribed)?.made === null);
}

function afterLinearSession(
  state: LiftState,
  { work, done, made }: Attempt,
  program: LiftProgramId,
  gym: Gym,
): LiftState {
  const { exercise } = state;
  const { reps, kg: askedKg } = work.at(-1)!;
  if (made !== null) {
    const oneRepMaxKg = Math.max(state.oneRepMaxKg, estimateOneRepMax(made, reps));
    const grinding = state.failures > 0 || done.some(({ rpe }) => (rpe ?? 0) >= GRIND_RPE);
    const kept = { ...state, oneRepMaxKg, grinding, failures: 0 };
    if (state.hold) return kept;
    return { ...kept, kg: raisedLoad(program, gym, exercise, made), cause: 'rise', fromKg: made };
  }
  // Correcting an earlier log can raise the load after the fact. A miss must not lead to more
  // weight.
  const fromKg = Math.min(loadIn(gym, exercise, state.kg), askedKg);
  const failures = state.failures + 1;
  if (failures < (programOf(program).missesBeforeCut ?? Infinity)) {
    return { ...state, kg: fromKg, failures, grinding: true };
  }
  const kg = cutLoad(program, gym, exercise, fromKg);
  const oneRepMaxKg = Math.min(state.oneRepMaxKg, estimateOneRepMax(fromKg, reps));
  return { ...state, kg, cause: 'cut', fromKg, oneRepMaxKg, failures: 0, grinding: false };
}

export const withHeaviest = (state: LiftState, kg: number): LiftState =>
  kg > (state.heaviestKg ?? 0) ? { ...state, heaviestKg: kg } : state;

function afterLift(
  progress: LiftProgress,
  attempt: Attempt,
  program: LiftProgramId,
  log: LiftLog,
  gym: Gym,
): LiftState {
  const { exercise, track, kg } = attempt.work.at(-1)!;
  // A working load that is new here is the one that was asked for.
  const given = hasCycle(program) ? undefined : kg;
  const known = liftStateIn(progress, program, { exercise, track, kg: given }, gym);
  const heaviest = Math.max(...attempt.done.map((set) => (set.reps > 0 ? set.kg : 0)));
  const state = { ...withHeaviest(known, heaviest), touchedOn: log.date };
  if (!movesLoads(log, program)) return state;
  if (!hasCycle(program)) return afterLinearSession(state, attempt, program, gym);
  const failures = state.failures + Number(attempt.made === null && !isRaceNear(log.taper));
  return afterCycleSession({ ...state, failures }, progress.cycle, program, gym);
}

export const afterWorkout = (progress: LiftProgress, workout = 0): LiftProgress => ({
  ...progress,
  workoutsDone: progress.workoutsDone + 1,
  turns: [...progress.turns.filter((turn) => turn !== workout), workout],
});

export function afterLog(
  from: LiftProgress,
  program: LiftProgramId,
  log: LiftLog,
  gym: Gym,
): LiftProgress {
  let progress = inCycleWeek(releasedBy(from, log.date), log.place?.cycle, program, gym);
  const asked =
    log.prescribed ??
    liftsIn(workoutsOf(program)).flatMap((lift) => setsOf(progress, program, lift, gym, log.taper));

  // Of an exercise's sets, the map keeps the last.
  for (const [exercise, { kg }] of new Map(log.sets.map((set) => [set.exercise, set]))) {
    const planned = asked.find((set) => set.exercise === exercise);
    const key = loadKey(planned ?? { exercise });
    const attempt = attemptIn(log, program, exercise, asked);
    const state = progress.lifts[key];
    if (attempt && (state || movesLoads(log, program))) {
      progress = withLiftStates(progress, [afterLift(progress, attempt, program, log, gym)]);
      continue;
    }
    if (state) progress = withLiftStates(progress, [{ ...state, touchedOn: log.date }]);
    if (!log.neutral && (planned?.role ?? 'accessory') === 'accessory') {
      progress = { ...progress, accessoryKg: { ...progress.accessoryKg, [key]: kg } };
    }
  }

  const listed = log.prescribed ?? log.sets;
  // Format 1 did not name the workout. Its second one was the one with the press.
  const workout = log.place?.workout ?? Number(listed.some((set) => set.exercise === 'press'));
  return listed.length > 0 ? afterWorkout(progress, workout) : progress;
}
