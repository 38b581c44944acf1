import type { LiftProgramTemplate, MainLift } from '@rlt/records';

export type Slot = LiftProgramTemplate['slots'][number];

/** All that the engine knows of a program. No other code names one. */
export interface LiftProgram {
  /** Its sets. Slots on the same weekday are one workout, and each week is a week of the cycle. */
  template: LiftProgramTemplate;
  /**
   * `cycle`: every workout comes once a week, from a training max that rises with the calendar.
   * `linear`: workouts take turns, and a working load rises when every rep is made.
   */
  progression: 'cycle' | 'linear';
  /** The default comes first. */
  liftsPerWeek: readonly number[];
  /** In a cycle, the workouts of each lifting day, by the days a week. */
  days?: Record<number, number[][]>;
  /** The days a week to advise beside a half or a marathon, if fewer than the default. */
  besideLongRace?: number;
  /** The first load as a share of the 1RM: at sign-up, and after training on another program. */
  startShare: number;
  switchShare: number;
  /** Lifts that sign-up does not ask for, which start at a share of another's load. */
  startsFrom?: Record<string, { lift: MainLift; share: number }>;
  /** Accessories' first loads, as shares of the press's 1RM. Any other is estimated. */
  ofPress?: Record<string, number>;
  /** The leg lifts rise by no more than the others. */
  smallSteps?: boolean;
  /** Misses in a row that take 10% off a working load. */
  missesBeforeCut?: number;
}

export type SetRow = Omit<Slot, 'dayIndex' | 'exercise'>;

export const warmUp = (pctTM: number, reps: number): SetRow => ({
  sets: 1,
  reps,
  pctTM,
  role: 'warmup',
});

export const work = (pctTM: number, reps: number, sets = 1): SetRow => ({
  sets,
  reps,
  pctTM,
  role: 'work',
});

/** An accessory repeats the load that was last used. */
export const accessory = (sets: number, reps: number): SetRow[] => [
  { sets, reps, pctTM: 100, role: 'accessory' },
];

export const slotsOn = (dayIndex: number, exercises: Record<string, SetRow[]>): Slot[] =>
  Object.entries(exercises).flatMap(([exercise, rows]) =>
    rows.map((row) => ({ dayIndex, exercise, ...row })),
  );
