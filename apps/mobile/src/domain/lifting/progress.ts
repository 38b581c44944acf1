import {
  MAIN_LIFTS,
  type CivilDate,
  type CycleWeek,
  type LiftProgramId,
  type TrainingMax,
} from '@rlt/records';

import { exerciseOf } from '../exercises/catalogue';
import * as estimate from '../exercises/estimate';
import type { Gym } from './gym';
import { estimateOneRepMax } from './maxes';
import { hasCycle, programOf } from './programs';
import { loadKey, type Entry } from './workouts';

/** One lift's progress in one program. */
export interface LiftState extends Pick<TrainingMax, 'exercise' | 'track' | 'hold' | 'holdUntil'> {
  /** The training max, or the working load, before rounding. */
  kg: number;
  /** What last set the load, and the figure that it was worked out from. */
  cause: 'start' | 'estimate' | 'edit' | 'rise' | 'cut';
  fromKg: number;
  /** The strength reached, which is what a change of program carries over. */
  oneRepMaxKg: number;
  /** The taper goes no higher. */
  heaviestKg?: number;
  /** Sessions of this cycle that were neither eased nor the deload. */
  fullSessions: number;
  /** Sessions done while out of step with the calendar. */
  step: number;
  /** Failed sessions in a row; in a cycle, those of this one. */
  failures: number;
  /** The last session was a grind, and the athlete has not answered that. */
  grinding?: boolean;
  /** When it was last lifted or set. */
  touchedOn?: CivilDate;
}

export interface ProgramProgress {
  /** By `loadKey`. */
  lifts: Partial<Record<string, LiftState>>;
  workoutsDone: number;
  /** The workouts that have been done, the latest last. */
  turns: number[];
}

/** All that the logs so far add up to. Never changed in place, and plain enough to be cached. */
export interface LiftProgress extends ProgramProgress {
  program?: LiftProgramId;
  /** The last week that a log or an edit named. */
  cycle?: CycleWeek;
  /** Programs that the athlete has left, kept for a return. */
  parked: Partial<Record<LiftProgramId, ProgramProgress>>;
  accessoryKg: Partial<Record<string, number>>;
}

export const UNSTARTED: ProgramProgress = { lifts: {}, workoutsDone: 0, turns: [] };
export const NO_PROGRESS: LiftProgress = { ...UNSTARTED, parked: {}, accessoryKg: {} };

export type Lift = Pick<Entry, 'exercise' | 'track'>;

export const startedAt = ({ exercise, track }: Lift, kg: number, oneRepMaxKg = 0): LiftState => ({
  ...{ exercise, track, kg, cause: 'start', fromKg: oneRepMaxKg, oneRepMaxKg },
  ...{ fullSessions: 0, step: 0, failures: 0 },
});

export const statesIn = ({ lifts }: ProgramProgress): LiftState[] =>
  Object.values(lifts).filter((state) => state !== undefined);

export function withLiftStates(progress: LiftProgress, states: readonly LiftState[]): LiftProgress {
  const lifts = { ...progress.lifts };
  for (const state of states) lifts[loadKey(state)] = state;
  return { ...progress, lifts };
}

/** The best 1RM that any of an exercise's loads stands for. */
export const strengthIn = (progress: ProgramProgress, exercise: string): number =>
  statesIn(progress).reduce(
    (best, state) => (state.exercise === exercise ? Math.max(best, state.oneRepMaxKg) : best),
    0,
  );

export const heaviestIn = (progress: ProgramProgress, exercise: string): number =>
  Math.max(0, ...statesIn(progress).map((s) => (s.exercise === exercise && s.heaviestKg) || 0));

export const mainMaxesIn = (progress: ProgramProgress): estimate.OneRepMaxes =>
  Object.fromEntries(MAIN_LIFTS.map((lift) => [lift, strengthIn(progress, lift)]));

/** The 1RM that a training max, or a set of five at a working load, stands for. */
export const impliedOneRepMax = (program: LiftProgramId, kg: number): number =>
  hasCycle(program) ? kg / programOf(program).startShare : estimateOneRepMax(kg, 5);

/** An estimated training max errs on the light side. */
const ESTIMATE_SHARE = 0.9;

/** A lift's state. One that has not been done yet starts from its given load, or from an estimate. */
export function liftStateIn(
  progress: ProgramProgress,
  program: LiftProgramId,
  lift: Lift & Partial<Pick<Entry, 'kg' | 'weeks'>>,
  gym: Gym,
): LiftState {
  const known = progress.lifts[loadKey(lift)];
  if (known) return known;
  if (lift.kg !== undefined) return { ...startedAt(lift, lift.kg), cause: 'edit' };
  const [exercise, maxes] = [exerciseOf(gym, lift.exercise), mainMaxesIn(progress)];
  const oneRepMaxKg = estimate.estimateOneRepMax(exercise, maxes) * ESTIMATE_SHARE;
  const kg = lift.track
    ? estimate.estimateLoad(exercise, maxes, lift.weeks?.[0]?.at(-1)?.reps ?? 5)
    : oneRepMaxKg * programOf(program).switchShare;
  return { ...startedAt(lift, kg, oneRepMaxKg), cause: 'estimate' };
}

/** Ends the holds whose last day is past. */
export function releasedBy(progress: LiftProgress, date: CivilDate): LiftProgress {
  const ended = statesIn(progress)
    .filter(({ holdUntil }) => holdUntil && holdUntil < date)
    .map((state) => ({ ...state, hold: undefined, holdUntil: undefined }));
  return ended.length > 0 ? withLiftStates(progress, ended) : progress;
}
