/** A set of days within a block of at most seven: bit 0 is the block's first day. */
export type DaySet = number;

export const WEEK = 7;

export const only = (day: number): DaySet => (day >= 0 && day < WEEK ? 1 << day : 0);

export const setOf = (days: readonly number[]): DaySet =>
  days.reduce((set, day) => set | only(day), 0);

export const daysOf = (set: DaySet): number[] =>
  [0, 1, 2, 3, 4, 5, 6].filter((day) => set & (1 << day));

/** The days from `first` to `last`, both included. */
export const stretch = (first: number, last = WEEK - 1): DaySet =>
  setOf(daysOf(0b111_1111).filter((day) => day >= first && day <= last));

/** The same weekdays, in a block that starts on the weekday `first`. */
export const startingOn = (weekdays: DaySet, first: number): DaySet =>
  ((weekdays >> first) | (weekdays << (WEEK - first))) & 0b111_1111;

/** How many days each set holds. A table, because the search asks many thousand times. */
export const SIZES = new Uint8Array(1 << WEEK);
for (let set = 1; set < SIZES.length; set++) SIZES[set] = SIZES[set >> 1]! + (set & 1);

export const sizeOf = (set: DaySet): number => SIZES[set]!;

/** Every subset of `set`, the empty one included. */
export function subsetsOf(set: DaySet): DaySet[] {
  const subsets = [0];
  for (let subset = -set & set; subset; subset = (subset - set) & set) subsets.push(subset);
  return subsets;
}
