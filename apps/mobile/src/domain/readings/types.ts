import { LIMITS, type CivilDate, type HrvMethod, type ReadingSource } from '@rlt/records';

import { roundTo } from '../units/units';

export const READING_FIELDS = ['hrvMs', 'restingHr', 'sleepMin'] as const;
export type ReadingField = (typeof READING_FIELDS)[number];

export type ReadingValues = Partial<Record<ReadingField, number>>;

/** One day as one source gives it. */
export interface DatedReadings extends ReadingValues {
  date: CivilDate;
  hrvMethod?: HrvMethod;
  wearable?: string;
}

/** The series that an HRV reading belongs to. Only readings of one series are ever compared. */
export type HrvSeries = HrvMethod | 'unstated';

/** One day over all its sources. */
export interface DayReadings extends ReadingValues {
  date: CivilDate;
  sources: Partial<Record<ReadingField, ReadingSource>>;
  /** The series of `hrvMs`. */
  series?: HrvSeries;
  /** Each series' best reading, so that a second wearable punches no holes in the first's baseline. */
  hrvBySeries: Partial<Record<HrvSeries, number>>;
}

export const isPlausibleReading = (
  field: ReadingField,
  value: number | null | undefined,
): value is number =>
  typeof value === 'number' && value >= LIMITS[field].min && value <= LIMITS[field].max;

export const hasReadings = (day: ReadingValues): boolean =>
  READING_FIELDS.some((field) => day[field] !== undefined);

export const storedPrecision = (field: ReadingField, value: number): number =>
  roundTo(value, field === 'hrvMs' ? 0.01 : 1);
