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

/** Stands for one method and wearable, counted from 1. Only readings of one series are compared. */
export type HrvSeries = number;

/** A stored reading that counts as missing. With `highest` it is held out as a likely glitch. */
export interface UncountedReading {
  value: number;
  /** Of the 14 days before. Absent when the athlete left the reading out. */
  highest?: number;
}

/** One day over all its sources. */
export interface DayReadings extends ReadingValues {
  date: CivilDate;
  sources: Partial<Record<ReadingField, ReadingSource>>;
  /** The series of `hrvMs`. */
  series?: HrvSeries;
  /** The method and the wearable of `hrvMs`, where its record states them. */
  origin?: Pick<DatedReadings, 'hrvMethod' | 'wearable'>;
  /** The series of `restingHr`, where its record names a wearable. */
  restingHrSeries?: HrvSeries;
  uncounted: Partial<Record<ReadingField, UncountedReading>>;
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
