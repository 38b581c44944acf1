import type { HrvMethod } from '@rlt/records';

import type { ReadingField } from '../../readings/types';

export const HOLDS = ['readings', 'sets', 'runs'] as const;
export type Holds = (typeof HOLDS)[number];

/** What a column holds. `type` is the kind of sleep, set or sport, and `unit` that of its row. */
export type Role =
  | ('date' | 'type' | 'unit')
  | (ReadingField | 'cycleStart' | 'sdnn')
  | ('exercise' | 'weight' | 'reps' | 'count' | 'rpe' | 'workout')
  | ('distance' | 'metres' | 'moving' | 'duration' | 'avgHr' | 'effort');

/** Each role's position in a row. */
export type ColumnMap = Partial<Record<Role, number>>;

export type FormatId =
  | ('whoop' | 'oura' | 'hrv4training' | 'eliteHrv' | 'intervals' | 'garmin' | 'fitbit')
  | ('strong' | 'hevy' | 'fitNotes' | 'strava' | 'plain' | 'own');

/** One layout of a table. Patterns are matched against a heading's plain letters, in lower case. */
export interface Format {
  id: FormatId;
  holds: Holds;
  /** Headings that tell it from the formats listed after it. All must be there. */
  marks: RegExp[];
  /** Where several columns fit, the first pattern wins. A column takes the first role that it fits. */
  columns: Partial<Record<Role, RegExp[]>>;
  /** Its name in the service's zip. */
  inZip?: RegExp;
  /** It is known only so that it can be refused with its cause. */
  refusal?: 'weekly';
  /** Rows whose `type` fits are passed over. */
  skips?: RegExp;
  /** Of the other rows, those whose `type` does not fit are listed and left out. */
  takes?: RegExp;
  /** Dates may be year, day, month. */
  dayBeforeMonth?: boolean;
  timesAreUtc?: boolean;
  /** Free text after the columns that we read may hold bare separators. */
  ragged?: boolean;
  hrvMethod?: HrvMethod;
  wearable?: string;
  zeroIsBlank?: boolean;
  /** A row is one sleep, and a day's longest is its night. Elsewhere a later row is a correction. */
  longestSleepWins?: boolean;
  /** Its heart rate column is resting only if the file has one row a day. */
  mayHoldAllDay?: boolean;
  /** It lists every sport, so a row is a run only if its `type` says so. */
  namesEverySport?: boolean;
}

/** A table is usable with one role of each list. */
export const NEEDED_ROLES: Record<Holds, Role[][]> = {
  readings: [
    ['date', 'cycleStart'],
    ['hrvMs', 'restingHr', 'sleepMin', 'sdnn'],
  ],
  sets: [['date'], ['exercise'], ['weight'], ['reps']],
  runs: [['date'], ['distance'], ['duration', 'moving']],
};

export const hasNeededRoles = (holds: Holds, at: ColumnMap): boolean =>
  NEEDED_ROLES[holds].every((roles) => roles.some((role) => at[role] !== undefined));
