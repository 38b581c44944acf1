/** A set of days within a block of at most seven: bit 0 is the block's first day. */
export type DaySet = number;

export const DAYS_IN_WEEK = 7;

/** For a week that needs no dates in particular. */
export const ANY_MONDAY = '2024-01-01';

export const singleDay = (day: number): DaySet => (day >= 0 && day < DAYS_IN_WEEK ? 1 << day : 0);

export const daySetOf = (days: readonly number[]): DaySet =>
  days.reduce((set, day) => set | singleDay(day), 0);

export const daysInSet = (set: DaySet): number[] =>
  [0, 1, 2, 3, 4, 5, 6].filter((day) => set & (1 << day));

/** The days from `first` to `last`, both included. */
export const dayRange = (first: number, last = DAYS_IN_WEEK - 1): DaySet =>
  daySetOf(daysInSet(0b111_1111).filter((day) => day >= first && day <= last));

/** The same weekdays, in a block that starts on the weekday `first`. */
export const startingOn = (weekdays: DaySet, first: number): DaySet =>
  ((weekdays >> first) | (weekdays << (DAYS_IN_WEEK - first))) & 0b111_1111;

/** How many days each set holds. A table, because the search asks many thousand times. */
export const DAY_COUNTS = new Uint8Array(1 << DAYS_IN_WEEK);
for (let set = 1; set < DAY_COUNTS.length; set++)
  DAY_COUNTS[set] = DAY_COUNTS[set >> 1]! + (set & 1);

export const dayCount = (set: DaySet): number => DAY_COUNTS[set]!;

/** Every subset of `set`, the empty one included. */
export function subsetsOf(set: DaySet): DaySet[] {
  const subsets = [0];
  for (let subset = -set & set; subset; subset = (subset - set) & set) subsets.push(subset);
  return subsets;
}
