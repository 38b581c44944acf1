import { READING_SOURCES, type CivilDate, type HealthDaily } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { DateSpan } from '../time/civil';
import { isPlausibleReading, READING_FIELDS, type DayReadings, type HrvSeries } from './types';

/** One entry a day, oldest first. */
export type ReadingDays = readonly DayReadings[];

const rank = (record: HealthDaily): number => READING_SOURCES.indexOf(record.source);

/** HRV with no stated method joins the day's other HRV, or else the series that came before it. */
function mergeDay(date: CivilDate, records: HealthDaily[], before: HrvSeries): DayReadings {
  const day: DayReadings = { date, sources: {}, hrvBySeries: {} };
  records.sort((a, b) => rank(a) - rank(b));
  const joined = records.find((record) => record.hrvMs && record.hrvMethod)?.hrvMethod ?? before;
  for (const record of records) {
    for (const field of READING_FIELDS) {
      const value = record[field];
      if (!isPlausibleReading(field, value)) continue;
      day[field] ??= value;
      day.sources[field] ??= record.source;
      if (field !== 'hrvMs') continue;
      const series = record.hrvMethod ?? joined;
      day.series ??= series;
      day.hrvBySeries[series] ??= value;
    }
  }
  return day;
}

/** Merges each day's records field by field, in the sources' order of precedence. */
export function mergeReadings(table: readonly HealthDaily[]): ReadingDays {
  const grouped = new Map<CivilDate, HealthDaily[]>();
  for (const record of table) {
    const records = grouped.get(record.date);
    if (records) records.push(record);
    else grouped.set(record.date, [record]);
  }
  let series: HrvSeries = 'unstated';
  return [...grouped.keys()].sort().map((date) => {
    const day = mergeDay(date, grouped.get(date) ?? [], series);
    series = day.series ?? series;
    return day;
  });
}

export const readingDaysOf = memoizeOne(mergeReadings);

/** How many days, counted from the oldest, pass a test that later days fail. */
function countLeading(days: ReadingDays, passes: (date: CivilDate) => boolean): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(days[middle]!.date)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const readingsIn = (days: ReadingDays, { from, to }: DateSpan): ReadingDays =>
  days.slice(
    countLeading(days, (date) => date < from),
    countLeading(days, (date) => date <= to),
  );

export const readingsOn = (days: ReadingDays, date: CivilDate): DayReadings | undefined =>
  readingsIn(days, { from: date, to: date })[0];

/** The series of the newest HRV up to a day; undefined when there has been none. */
export function seriesOn(days: ReadingDays, upTo: CivilDate): HrvSeries | undefined {
  for (let index = countLeading(days, (date) => date <= upTo) - 1; index >= 0; index--) {
    const series = days[index]?.series;
    if (series) return series;
  }
  return undefined;
}
