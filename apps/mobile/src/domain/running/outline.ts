import type { RaceDistance, RunLevel } from '@rlt/records';

export const METHODS = ['Higdon', 'Daniels', 'Pfitzinger', 'Hansons'] as const;
export type Method = (typeof METHODS)[number];

/** `pace` is a stretch at the race's pace. */
export type Workout = 'tempo' | 'interval' | 'pace' | 'hills' | 'progression' | 'timeTrial';

/** The hard runs of a week, one entry a week, repeated for as long as the phase lasts. */
export type WorkoutCycle = readonly (readonly Workout[])[];

/** A week's distance and its long run, or their shares of the peak. */
export interface Load {
  km: number;
  longKm: number;
}

/** The shape of one distance at one level. `fitWeeks` scales it to the athlete. */
export interface PlanOutline {
  distance: RaceDistance;
  level: RunLevel;
  method: Method;
  /** In weeks, longest first. */
  lengths: readonly number[];
  runDays: number;
  /** Week 1 of the longest plan, and the peak, for the runner that it was written for. */
  first: Load;
  peak: Load;
  /** Each taper week as shares of the peak. Race week has no long run. */
  taper: readonly Load[];
  workouts: Partial<Record<'base' | 'build' | 'peak' | 'taper', WorkoutCycle>>;
  /** The long runs that end at race pace, in weeks before the taper. */
  rehearsals?: readonly number[];
  /** It was written for someone who cannot yet run 3 km. */
  runWalk?: boolean;
}

export type RunWalk = readonly [runSec: number, walkSec: number];
