import type { LiftProgramId, LiftTaper, MainLift, PrescribedSet, TrackedLift } from '@rlt/records';

import { LOAD_STEP, toKg, type WeightUnit } from '../units/units';
import { isLowerBody, type Accessory, type Exercise } from './exercises';

/** A set as a percentage of the training max, or of the working load. */
export interface SetScheme extends Pick<PrescribedSet, 'reps' | 'role' | 'allOut'> {
  percent: number;
}

const warmUp = (percent: number, reps: number): SetScheme => ({ percent, reps, role: 'warmup' });
const work = (percent: number, reps: number): SetScheme => ({ percent, reps, role: 'work' });
const allOut = (percent: number, reps: number): SetScheme => ({
  ...work(percent, reps),
  allOut: true,
});
const fives = (count: number, percent = 100): SetScheme[] => Array(count).fill(work(percent, 5));

const CYCLE_WARM_UP = [warmUp(40, 5), warmUp(50, 5), warmUp(60, 3)];
const CYCLE = [
  [...CYCLE_WARM_UP, work(65, 5), work(75, 5), allOut(85, 5)],
  [...CYCLE_WARM_UP, work(70, 3), work(80, 3), allOut(90, 3)],
  [...CYCLE_WARM_UP, work(75, 5), work(85, 3), allOut(95, 1)],
  [work(40, 5), work(50, 5), work(60, 5)],
];
export const CYCLE_WEEKS = CYCLE.length;

/** `step` counts a lift's 5/3/1 sessions from 0. */
export const isDeload = (step: number): boolean => step % CYCLE_WEEKS === CYCLE_WEEKS - 1;

export const CYCLE_ACCESSORY: Record<MainLift, Accessory> = {
  squat: 'calfRaise',
  bench: 'dumbbellRow',
  deadlift: 'legRaise',
  press: 'chinUp',
};

export const RACE_WEEK_PERCENT = 60;
export const LOAD_CUT_SHARE = 0.9;
export const ROW_SHARE_OF_BENCH = 0.7;

/** The first training max or working load, as a share of the 1RM. */
export const START_SHARE: Record<LiftProgramId, number> = { '5/3/1': 0.9, '5x5': 0.5, RSS: 0.7 };

export const FAILURES_BEFORE_CUT = { '5x5': 3, RSS: 2 } as const;

export function incrementKg(program: LiftProgramId, lift: TrackedLift, unit: WeightUnit): number {
  const steps = program !== 'RSS' && isLowerBody(lift) ? 2 : 1;
  return toKg(steps * LOAD_STEP[unit], unit);
}

/** The last 14 days before the race. */
export const isRaceNear = (taper?: LiftTaper): boolean => !!taper && taper !== 'noLegMax';

/** 5/3/1 keeps to its cycle until race week. The other programs stop adding load a week sooner. */
export const taperPausesProgress = (program: LiftProgramId, taper?: LiftTaper): boolean =>
  program === '5/3/1' ? taper === 'raceWeek' : isRaceNear(taper);

export function schemeOf(
  program: LiftProgramId,
  lift: TrackedLift,
  step: number,
  taper?: LiftTaper,
): SetScheme[] {
  if (taper === 'raceWeek') return [warmUp(40, 5), ...fives(2, RACE_WEEK_PERCENT)];
  if (program === '5/3/1') {
    const week = CYCLE[step % CYCLE_WEEKS] ?? [];
    const capped = isRaceNear(taper) || (taper === 'noLegMax' && isLowerBody(lift));
    return capped ? week.map(({ percent, reps, role }) => ({ percent, reps, role })) : week;
  }
  if (program === '5x5') {
    const count = lift === 'deadlift' ? 1 : isRaceNear(taper) ? 3 : 5;
    return [warmUp(50, 5), warmUp(75, 3), ...fives(count)];
  }
  const ramp = lift === 'deadlift' ? [5, 3, 2, 1] : [5, 5, 5, 5];
  return [...ramp.map((reps, i) => warmUp(60 + 10 * i, reps)), ...fives(1)];
}

export type WorkoutLetter = 'A' | 'B';

/** The exercises of an alternating program, after `done` workouts of it. */
export function workoutExercises(
  program: '5x5' | 'RSS',
  workout: WorkoutLetter,
  done: number,
): Exercise[] {
  if (workout === 'A') {
    return ['squat', 'bench', program === '5x5' ? 'row' : done < 12 ? 'deadlift' : 'chinUp'];
  }
  return program === 'RSS' && done >= 24
    ? ['press', 'deadlift', 'curl', 'tricepsExtension']
    : ['squat', 'press', 'deadlift'];
}
