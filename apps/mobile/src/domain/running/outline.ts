import type { RaceDistance, RunLevel } from '@rlt/records';

export const METHODS = ['Higdon', 'Daniels', 'Pfitzinger', 'Hansons'] as const;
export type Method = (typeof METHODS)[number];

/** `pace` is a stretch at marathon pace. */
export type Workout = 'tempo' | 'interval' | 'pace';

/** The hard runs of a week, one entry a week, repeated for as long as the phase lasts. */
type WorkoutCycle = readonly (readonly Workout[])[];

export type RunDays = 3 | 4 | 5;

/**
 * One distance at one level, in short. A shorter plan is the end of the longest, so it starts from
 * a higher base and never climbs faster.
 */
export interface PlanOutline {
  distance: RaceDistance;
  level: RunLevel;
  method: Method;
  /** In weeks, longest first. */
  lengths: readonly number[];
  runDays: RunDays;
  /** Each week's distance, the race left out. */
  weekKm: readonly number[];
  /** Each week's long run. Race week has none. */
  longKm: readonly number[];
  taperWeeks: number;
  workouts: Partial<Record<'base' | 'build' | 'peak' | 'taper', WorkoutCycle>>;
  /** Seconds of running and of walking, for the first weeks of the longest plan. */
  runWalk?: readonly RunWalk[];
}

export type RunWalk = readonly [runSec: number, walkSec: number];
