// A plain search that shares nothing with the builder's: it tries every way to lay out a week.

export interface WeekDemand {
  /** The weekdays that are not days off. */
  days: number[];
  longRunDay: number | null;
  hardRuns: number;
  legDays: number;
}

function choices(days: number[], count: number): number[][] {
  if (count === 0) return [[]];
  return days.flatMap((day, index) =>
    choices(days.slice(index + 1), count - 1).map((rest) => [day, ...rest]),
  );
}

const follows = (first: number[], second: number[]): number =>
  first.filter((day) => second.includes((day + 1) % 7)).length;

/**
 * The fewest conflicts that such a week can have when it repeats, with no two key runs and no two
 * leg days in a row. Infinity when there is no such week.
 */
export function fewestConflicts({ days, longRunDay, hardRuns, legDays }: WeekDemand): number {
  let fewest = Infinity;
  const otherDays = days.filter((day) => day !== longRunDay);
  for (const hard of choices(otherDays, hardRuns)) {
    const keyRuns = longRunDay === null ? hard : [...hard, longRunDay];
    if (follows(keyRuns, keyRuns)) continue;
    for (const legs of choices(days, legDays)) {
      if (!follows(legs, legs)) fewest = Math.min(fewest, follows(keyRuns, legs));
    }
  }
  return fewest;
}
