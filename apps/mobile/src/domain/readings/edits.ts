import {
  derivedId,
  type CivilDate,
  type HealthDaily,
  type HrvMethod,
  type ReadingSource,
} from '@rlt/records';

import { deleteRecord, putRecord, type Edit, type RecordSet } from '../records/recordSet';
import { byDate } from '../time/civil';
import { mergeReadings } from './merge';
import { hasReadings, READING_FIELDS, type DatedReadings, type DayReadings } from './types';

type Stored = RecordSet['HealthDaily'];

const idOf = (date: CivilDate, source: ReadingSource): string =>
  derivedId('HealthDaily', date, source);

const byDateFrom = (stored: Stored, source: ReadingSource): Map<CivilDate, Stored[number]> =>
  new Map(
    stored.filter((record) => record.source === source).map((record) => [record.date, record]),
  );

const COMPARED = [...READING_FIELDS, 'hrvMethod', 'wearable'] as const;

const isSame = (a: HealthDaily, b: HealthDaily): boolean =>
  COMPARED.every((field) => (a[field] ?? null) === (b[field] ?? null));

/** Adds what a store or a file gave. A stored field is never blanked, and no change is no edit. */
export function addReadings(
  stored: Stored,
  days: readonly DatedReadings[],
  source: ReadingSource,
): Edit[] {
  const known = byDateFrom(stored, source);
  return days.filter(hasReadings).flatMap((day) => {
    const before = known.get(day.date);
    const after: HealthDaily = { ...before, date: day.date, source };
    for (const field of READING_FIELDS) {
      if (day[field] !== undefined) after[field] = day[field];
    }
    if (day.hrvMs !== undefined && day.hrvMethod) after.hrvMethod = day.hrvMethod;
    if (day.hrvMs !== undefined && day.wearable) after.wearable = day.wearable;
    if (before && isSame(before, after)) return [];
    return [putRecord('HealthDaily', { ...after, id: before?.id ?? idOf(day.date, source) })];
  });
}

export const typedReadingsOn = (stored: Stored, date: CivilDate): Stored[number] | undefined =>
  byDateFrom(stored, 'typed').get(date);

/** Sets a day's typed readings. Here a blank does clear the field, so another source shows again. */
export function setTypedReadings(stored: Stored, day: DatedReadings): Edit[] {
  const before = typedReadingsOn(stored, day.date);
  if (!hasReadings(day)) return before ? [deleteRecord('HealthDaily', before.id)] : [];
  const after: HealthDaily = {
    ...before,
    date: day.date,
    source: 'typed',
    hrvMs: day.hrvMs ?? null,
    restingHr: day.restingHr ?? null,
    sleepMin: day.sleepMin ?? null,
    hrvMethod: day.hrvMethod,
    // A value that is typed anew is meant to count.
    leftOut: before?.leftOut?.filter((field) => before[field] === day[field]),
  };
  if (before && isSame(before, after)) return [];
  return [putRecord('HealthDaily', { ...after, id: before?.id ?? idOf(day.date, 'typed') })];
}

/** Adds the morning's HRV to whatever else was typed for the day. It joins the baseline that is there. */
export function addTypedHrv(stored: Stored, date: CivilDate, hrvMs: number): Edit[] {
  const { restingHr, sleepMin } = typedReadingsOn(stored, date) ?? {};
  return setTypedReadings(stored, {
    date,
    hrvMs,
    restingHr: restingHr ?? undefined,
    sleepMin: sleepMin ?? undefined,
  });
}

/** What the day would hold without its typed readings. */
export const importedReadingsOn = (stored: Stored, date: CivilDate): DayReadings | undefined =>
  mergeReadings(stored.filter((record) => record.date === date && record.source !== 'typed'))[0];

/** Someone who types each morning copies from the same wearable, so the form starts with its method. */
export const lastTypedMethod = (stored: Stored): HrvMethod | undefined =>
  stored
    .filter((record) => record.source === 'typed' && record.hrvMs)
    .sort(byDate)
    .pop()?.hrvMethod;
