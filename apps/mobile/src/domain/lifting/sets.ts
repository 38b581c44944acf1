import type { LiftProgramId, LiftTaper, PrescribedSet } from '@rlt/records';

import { exerciseOf } from '../exercises/catalogue';
import { estimateLoad } from '../exercises/estimate';
import { weekOfLift } from './cycleProgress';
import { loadIn, loadToStore, type Gym } from './gym';
import { programOf } from './programs';
import { heaviestIn, liftStateIn, mainMaxesIn, strengthIn, type LiftProgress } from './progress';
import { isRaceNear, rowsOf } from './taper';
import { loadKey, type Entry } from './workouts';

/** The load last used, or else the one given, or an estimate. */
export function accessoryLoad(
  progress: LiftProgress,
  program: LiftProgramId,
  entry: Entry,
  gym: Gym,
): number {
  const { exercise, weeks } = entry;
  const ofPress = programOf(program).ofPress?.[exercise];
  const kg =
    progress.accessoryKg[loadKey(entry)] ??
    entry.kg ??
    (ofPress
      ? strengthIn(progress, 'press') * ofPress
      : estimateLoad(exerciseOf(gym, exercise), mainMaxesIn(progress), weeks[0]?.[0]?.reps ?? 1));
  return loadIn(gym, exercise, kg);
}

/** One exercise's sets. Close to a race, none is heavier than what was lifted before. */
export function setsOf(
  progress: LiftProgress,
  program: LiftProgramId,
  entry: Entry,
  gym: Gym,
  taper?: LiftTaper,
): PrescribedSet[] {
  const { exercise, track } = entry;
  const lift = { exercise, ...(track && { track }) };
  if (entry.isAccessory) {
    // The taper is no time for a program's next stage to bring in a new exercise.
    if (entry.from && isRaceNear(taper) && !(loadKey(entry) in progress.accessoryKg)) return [];
    const kg = accessoryLoad(progress, program, entry, gym);
    return rowsOf(program, entry, 0, taper).flatMap(({ sets, reps, role }) =>
      Array<PrescribedSet>(sets).fill({ ...lift, reps, kg, role }),
    );
  }

  const state = liftStateIn(progress, program, entry, gym);
  const baseKg = loadToStore(program, gym, exercise, state.kg);
  const mostKg =
    (isRaceNear(taper) && (state.heaviestKg ?? heaviestIn(progress, exercise))) || Infinity;
  const isBodyweight = baseKg === 0 && exerciseOf(gym, exercise).equipment !== 'barbell';
  return rowsOf(program, entry, weekOfLift(state, progress.cycle) - 1, taper)
    .filter(({ role }) => role !== 'warmup' || !isBodyweight)
    .flatMap(({ sets, reps, pctTM, role, allOut }) => {
      const exactKg = Math.min((baseKg * pctTM) / 100, mostKg);
      const set = { ...lift, reps, kg: loadIn(gym, exercise, exactKg), exactKg, role };
      return Array<PrescribedSet>(sets).fill(allOut ? { ...set, allOut } : set);
    });
}

/** Sets gathered by exercise, in the order in which the exercises first come. */
export function byExercise<Item extends { exercise: string }>(
  sets: readonly Item[],
): [exercise: string, sets: Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const set of sets) groups.set(set.exercise, [...(groups.get(set.exercise) ?? []), set]);
  return [...groups];
}
