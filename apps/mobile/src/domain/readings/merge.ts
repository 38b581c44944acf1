import { READING_SOURCES, type CivilDate, type HealthDaily } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { DateSpan } from '../time/civil';
import { highestIfGlitch, type MeasuredHrv } from './glitches';
import { seriesSorter } from './series';
import {
  isPlausibleReading,
  READING_FIELDS,
  type DayReadings,
  type HrvSeries,
  type ReadingField,
  type UncountedReading,
} from './types';

/** One entry a day, oldest first. */
export type ReadingDays = readonly DayReadings[];

const rank = (record: HealthDaily): number => READING_SOURCES.indexOf(record.source);

const statedCount = ({ hrvMethod, wearable }: HealthDaily): number =>
  Number(!!hrvMethod) + Number(!!wearable);

const originOf = ({ hrvMethod, wearable }: HealthDaily): DayReadings['origin'] => ({
  hrvMethod,
  wearable,
});

/** What a merge carries from one day to the next. */
interface Past {
  seriesOf: (record: HealthDaily) => HrvSeries;
  measured: Map<HrvSeries, MeasuredHrv[]>;
}

function whyUncounted(
  record: HealthDaily,
  field: ReadingField,
  value: number,
  earlier: readonly MeasuredHrv[],
): UncountedReading | undefined {
  if (record.leftOut?.includes(field)) return { value };
  if (field !== 'hrvMs' || record.confirmedHrvMs === value) return undefined;
  const highest = highestIfGlitch({ date: record.date, hrvMs: value }, earlier);
  return highest ? { value, highest } : undefined;
}

function mergeDay(date: CivilDate, records: HealthDaily[], past: Past): DayReadings {
  const day: DayReadings = { date, sources: {}, hrvBySeries: {}, uncounted: {} };
  // HRV with no stated source is sorted last, so that it joins the day's other HRV.
  const withHrv = records
    .filter(({ hrvMs }) => isPlausibleReading('hrvMs', hrvMs))
    .sort((a, b) => statedCount(b) - statedCount(a) || rank(b) - rank(a));
  const seriesByRecord = new Map(withHrv.map((record) => [record, past.seriesOf(record)]));

  for (const record of records.sort((a, b) => rank(a) - rank(b))) {
    const series = seriesByRecord.get(record);
    for (const field of READING_FIELDS) {
      const value = record[field];
      if (!isPlausibleReading(field, value)) continue;
      const uncounted = whyUncounted(record, field, value, past.measured.get(series ?? 0) ?? []);
      if (uncounted) {
        if (!day[field]) day.uncounted[field] ??= uncounted;
        continue;
      }
      if (field === 'hrvMs' && series) day.hrvBySeries[series] ??= value;
      if (day[field]) continue;
      day[field] = value;
      day.sources[field] = record.source;
      if (field === 'hrvMs') Object.assign(day, { series, origin: originOf(record) });
      if (field === 'restingHr' && record.wearable) day.restingHrSeries = series;
    }
  }

  for (const [{ hrvMs }, series] of seriesByRecord) {
    const measured = past.measured.get(series) ?? [];
    const sameDay = measured.at(-1)?.date === date ? measured.pop() : undefined;
    measured.push({ date, hrvMs: Math.max(hrvMs ?? 0, sameDay?.hrvMs ?? 0) });
    past.measured.set(series, measured);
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
  const past: Past = { seriesOf: seriesSorter(table), measured: new Map() };
  return [...grouped.keys()].sort().map((date) => mergeDay(date, grouped.get(date) ?? [], past));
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
