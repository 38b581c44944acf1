import type { CivilDate, LiftPreferences, LiftProgramId, MainLift } from '@rlt/records';

import { weeksBetween } from '../time/weeks';
import { programOf } from './programs';
import { workoutsOf, type Workout } from './workouts';

export interface LiftSlot {
  lifts: MainLift[];
  lowerBody: boolean;
}

/** The default comes first. */
export const liftsPerWeekOptions = (
  program: LiftProgramId,
  preferences?: LiftPreferences,
): number[] => [...programOf(program, preferences).liftsPerWeek];

/** A number of days that the program lacks gives its default. */
export function liftsPerWeekOf(program: LiftProgramId, preferences?: LiftPreferences): number {
  const options = liftsPerWeekOptions(program, preferences);
  return options.find((option) => option === preferences?.liftsPerWeek) ?? options[0] ?? 0;
}

const hasWork = (workout: Workout): boolean => workout.hasWork;

const slotOf = (day: readonly Workout[]): LiftSlot => ({
  lifts: day.flatMap(({ lifts }) => lifts),
  lowerBody: day.some(({ lowerBody }) => lowerBody),
});

/** A day whose lift is left out takes one from a day that has two, or else gives up its place. */
function withoutEmptyDays(planned: Workout[][]): Workout[][] {
  const days = planned.map((day) => [...day]);
  for (const day of days) {
    if (day.some(hasWork)) continue;
    const spare = days.find((other) => other.filter(hasWork).length > 1)?.pop();
    if (spare) day.unshift(spare);
    else days.find((other) => other.some(hasWork))?.push(...day.splice(0));
  }
  return days.filter((day) => day.some(hasWork));
}

const ANY_MONDAY = '2024-01-01';

/**
 * A week's lifts in order. Where workouts take turns, the number of leg days can differ from week
 * to week. With no `monday` it is the week with the most.
 */
export function weeklyLifts(
  program: LiftProgramId,
  preferences?: LiftPreferences,
  monday?: CivilDate,
): LiftSlot[] {
  const count = liftsPerWeekOf(program, preferences);
  const workouts = workoutsOf(program, preferences);
  const days = programOf(program).days?.[count];
  if (days) {
    return withoutEmptyDays(days.map((day) => day.flatMap((at) => workouts[at] ?? []))).map(slotOf);
  }

  const turns = workouts.filter(hasWork).map((workout) => slotOf([workout]));
  const weekAt = (week: number): LiftSlot[] =>
    Array.from({ length: count }).flatMap(
      (_, day) => turns.at((week * count + day) % turns.length) ?? [],
    );
  const isMixed = new Set(turns.map(({ lowerBody }) => lowerBody)).size > 1;
  if (!isMixed) return weekAt(0);
  if (monday) return weekAt(weeksBetween(ANY_MONDAY, monday));
  const legDays = (week: LiftSlot[]): number => week.filter(({ lowerBody }) => lowerBody).length;
  return turns
    .map((_, week) => weekAt(week))
    .reduce((most, week) => (legDays(week) > legDays(most) ? week : most));
}
