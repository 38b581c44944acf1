// A plain search that shares nothing with the builder's: it tries every way to lay out a week.

export interface WeekDemand {
  /** The weekdays that are not days off. */
  days: number[];
  longRunDay: number | null;
  /** The runs and lifts that are free to move. */
  hardRuns: number;
  easyRuns?: number;
  legDays: number;
  upperDays?: number;
  /** The weekdays of the fixed runs. */
  fixedHard?: number[];
  fixedEasy?: number[];
  gymDays?: number[];
  oneSessionADay?: boolean;
}

function choices(days: number[], count: number): number[][] {
  if (count === 0) return [[]];
  return days.flatMap((day, index) =>
    choices(days.slice(index + 1), count - 1).map((rest) => [day, ...rest]),
  );
}

const follows = (first: number[], second: number[]): number =>
  first.filter((day) => second.includes((day + 1) % 7)).length;

const without = (days: number[], taken: number[]): number[] =>
  days.filter((day) => !taken.includes(day));

/**
 * The fewest conflicts that such a week can have when it repeats, with no two key runs and no two
 * leg days in a row. Infinity when there is no such week.
 */
export function fewestConflicts(demand: WeekDemand): number {
  const { days, longRunDay, hardRuns, easyRuns = 0, legDays, upperDays = 0 } = demand;
  const { fixedHard = [], fixedEasy = [], gymDays = days, oneSessionADay } = demand;
  const setKeyRuns = longRunDay === null ? fixedHard : [...fixedHard, longRunDay];
  const setRuns = [...setKeyRuns, ...fixedEasy];
  const runDays = without(days, setRuns);
  if (runDays.length + setRuns.length !== days.length) return Infinity;

  let fewest = Infinity;
  for (const hard of choices(runDays, hardRuns)) {
    const keyRuns = [...hard, ...setKeyRuns];
    if (follows(keyRuns, keyRuns)) continue;
    const liftDays = (oneSessionADay ? without(runDays, hard) : days).filter((day) =>
      gymDays.includes(day),
    );
    for (const legs of choices(liftDays, legDays)) {
      if (follows(legs, legs) || follows(keyRuns, legs) >= fewest) continue;
      const hasRoom = choices(without(liftDays, legs), upperDays).some(
        (upper) =>
          without(runDays, oneSessionADay ? [...hard, ...legs, ...upper] : hard).length >= easyRuns,
      );
      if (hasRoom) fewest = follows(keyRuns, legs);
    }
  }
  return fewest;
}
