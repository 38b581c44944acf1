import {
  MAIN_LIFTS,
  type CivilDate,
  type LiftProgramId,
  type TrackedLift,
  type TrainingMax,
} from '@rlt/records';

import { SAME_LOAD_KG, type Accessory } from './exercises';
import { estimateOneRepMax } from './maxes';
import { ROW_SHARE_OF_BENCH, START_SHARE, type WorkoutLetter } from './programs';

/** One lift's progress in one program. */
export interface LiftState {
  /** The training max, or the working load, before rounding. */
  kg: number;
  /** What last set the load, and the figure that it was worked out from. */
  cause: 'start' | 'edit' | 'rise' | 'cut';
  fromKg: number;
  /** The strength reached, which is what a change of program carries over. */
  oneRepMaxKg: number;
  /** 5/3/1 sessions done. */
  step: number;
  /** Failed sessions in a row; in 5/3/1, those of this cycle. */
  failures: number;
  hold?: TrainingMax['hold'];
  /** When it was last lifted or set. */
  touchedOn?: CivilDate;
}

export interface ProgramProgress {
  lifts: Partial<Record<TrackedLift, LiftState>>;
  workoutsDone: number;
  next: WorkoutLetter;
}

/** All that the logs so far add up to. Never changed in place, and plain enough to be cached. */
export interface LiftProgress extends ProgramProgress {
  program?: LiftProgramId;
  /** Programs that the athlete has left, kept for a return. */
  parked: Partial<Record<LiftProgramId, ProgramProgress>>;
  accessoryKg: Partial<Record<Accessory, number>>;
}

const UNSTARTED: ProgramProgress = { lifts: {}, workoutsDone: 0, next: 'A' };
export const NO_PROGRESS: LiftProgress = { ...UNSTARTED, parked: {}, accessoryKg: {} };

const UNSET: LiftState = { kg: 0, cause: 'start', fromKg: 0, oneRepMaxKg: 0, step: 0, failures: 0 };

export const liftStateIn = (progress: ProgramProgress, lift: TrackedLift): LiftState =>
  progress.lifts[lift] ?? UNSET;

export const withLiftState = (
  progress: LiftProgress,
  lift: TrackedLift,
  liftState: LiftState,
): LiftProgress => ({ ...progress, lifts: { ...progress.lifts, [lift]: liftState } });

/** The 1RM that a training max, or a set of five at a working load, stands for. */
export const impliedOneRepMax = (program: LiftProgramId, kg: number): number =>
  program === '5/3/1' ? kg / START_SHARE[program] : estimateOneRepMax(kg, 5);

function carriedOver(program: LiftProgramId, reached: LiftState, left?: LiftState): LiftState {
  const { oneRepMaxKg, touchedOn } = reached;
  const kg = oneRepMaxKg * START_SHARE[program];
  // A working load that was earned before is picked up again, unless strength has fallen since.
  const resumes =
    left && program !== '5/3/1' && left.kg >= kg && left.kg <= oneRepMaxKg * START_SHARE['5/3/1'];
  if (resumes) return { ...left, oneRepMaxKg, touchedOn };
  const place = { step: left?.step ?? 0, hold: left?.hold };
  return { ...UNSET, ...place, kg, fromKg: oneRepMaxKg, oneRepMaxKg, touchedOn };
}

/** Changes program: the strength reached comes along, and the place in each program is kept. */
export function inProgram(progress: LiftProgress, program: LiftProgramId): LiftProgress {
  if (progress.program === program) return progress;
  if (!progress.program) return { ...progress, program };

  const resumed = progress.parked[program] ?? UNSTARTED;
  const lifts: ProgramProgress['lifts'] = {};
  for (const lift of MAIN_LIFTS) {
    lifts[lift] = carriedOver(program, liftStateIn(progress, lift), resumed.lifts[lift]);
  }
  if (program === '5x5' && lifts.bench) {
    const { kg, touchedOn } = lifts.bench;
    const row = resumed.lifts.row ?? { ...UNSET, kg: kg * ROW_SHARE_OF_BENCH, fromKg: kg };
    lifts.row = { ...row, touchedOn };
  }
  const left = { lifts: progress.lifts, workoutsDone: progress.workoutsDone, next: progress.next };
  const parked = { ...progress.parked, [progress.program]: left };
  return { ...progress, ...resumed, lifts, program, parked };
}

function strengthAfterEdit(program: LiftProgramId, before: LiftState, kg: number): number {
  const implied = impliedOneRepMax(program, kg);
  if (program === '5/3/1') return implied;
  // A working load starts far below the 1RM, so only a cut in it says that strength has fallen.
  return kg < before.kg
    ? (before.oneRepMaxKg * kg) / before.kg
    : Math.max(before.oneRepMaxKg, implied);
}

/** Sets a lift's load and keeps its place in the program. */
export function afterMax(
  from: LiftProgress,
  program: LiftProgramId,
  max: TrainingMax,
): LiftProgress {
  const progress = inProgram(from, program);
  const { exercise, kg, hold, since: touchedOn } = max;
  const before = liftStateIn(progress, exercise);
  const set = (change: Partial<LiftState>): LiftProgress =>
    withLiftState(progress, exercise, { ...before, failures: 0, kg, hold, touchedOn, ...change });

  if (before === UNSET || max.oneRepMaxKg !== undefined) {
    const oneRepMaxKg = max.oneRepMaxKg ?? impliedOneRepMax(program, kg);
    return set({ cause: 'start', fromKg: oneRepMaxKg, oneRepMaxKg });
  }
  if (Math.abs(kg - before.kg) < SAME_LOAD_KG) {
    // A hold answers missed reps in 5/3/1; elsewhere failures still count towards the cut.
    return set({ failures: program === '5/3/1' ? 0 : before.failures });
  }
  const oneRepMaxKg = strengthAfterEdit(program, before, kg);
  return set({ cause: 'edit', fromKg: before.kg, oneRepMaxKg });
}
