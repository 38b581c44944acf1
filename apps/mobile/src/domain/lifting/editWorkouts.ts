import type { LiftPreferences, LiftProgramId, RoutineItem } from '@rlt/records';

import { isOwnRoutine } from './programs';
import { accessoriesKey, workoutsOf, type Entry, type Workout } from './workouts';

/** Replaces an exercise wherever the program now holds it, or with null leaves it out. */
export function withSwap(
  program: LiftProgramId,
  preferences: LiftPreferences,
  exercise: string,
  to: string | null,
): LiftPreferences {
  const held = workoutsOf(program, preferences)
    .flatMap(({ entries }) => entries)
    .filter((entry) => entry.exercise === exercise);
  const usual = held.length > 0 ? held.map((entry) => entry.usual) : [exercise];
  const swaps = { ...preferences.swaps, ...Object.fromEntries(usual.map((id) => [id, to])) };
  return {
    ...preferences,
    swaps: Object.fromEntries(Object.entries(swaps).filter(([from, id]) => from !== id)),
  };
}

export const withoutSwaps = (preferences: LiftPreferences, usual: string[]): LiftPreferences => ({
  ...preferences,
  swaps: Object.fromEntries(
    Object.entries(preferences.swaps ?? {}).filter(([from]) => !usual.includes(from)),
  ),
});

/** The athlete writes the sets of a routine and of any accessory. A bundled lift has its own. */
export const isWritable = (program: LiftProgramId, entry: Entry): boolean =>
  isOwnRoutine(program) || entry.isAccessory;

export function itemOf({ exercise, weeks, kg, track }: Entry): RoutineItem {
  const { sets = 1, reps = 1 } = weeks[0]?.[0] ?? {};
  return { exercise, sets, reps, ...(kg !== undefined && { kg }), ...(track && { track }) };
}

export const itemsOf = (program: LiftProgramId, workout?: Workout): RoutineItem[] =>
  workout?.entries.filter((entry) => isWritable(program, entry)).map(itemOf) ?? [];

/** The routine as it is done, with the swaps made and a place for each workout, even an empty one. */
export function routineOf(preferences: LiftPreferences): RoutineItem[][] {
  const workouts = workoutsOf('own', preferences);
  const written = preferences.routine?.length ? preferences.routine : [[]];
  return written.map((_, at) =>
    itemsOf(
      'own',
      workouts.find(({ index }) => index === at),
    ),
  );
}

/** What the athlete writes is what they do, so no earlier swap applies to it. */
export const withRoutine = (
  preferences: LiftPreferences,
  routine: RoutineItem[][],
): LiftPreferences =>
  withoutSwaps(
    { ...preferences, routine },
    routine.flat().map(({ exercise }) => exercise),
  );

/** Sets a routine's workout, or a bundled workout's accessories. */
export function withItems(
  program: LiftProgramId,
  preferences: LiftPreferences,
  workout: number,
  items: RoutineItem[],
): LiftPreferences {
  if (isOwnRoutine(program)) {
    return withRoutine(
      preferences,
      routineOf(preferences).map((old, at) => (at === workout ? items : old)),
    );
  }
  const accessories = { ...preferences.accessories, [accessoriesKey(program, workout)]: items };
  return { ...preferences, accessories };
}
