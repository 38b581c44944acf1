import { derivedId, type CivilDate, type HealthDaily, type ReadingSource } from '@rlt/records';

import { drop, put, type Edit, type Journal } from '../journal/journal';
import { hasReadings, READING_FIELDS, type DatedReadings } from './types';

type Stored = Journal['HealthDaily'];

const idOf = (date: CivilDate, source: ReadingSource): string =>
  derivedId('HealthDaily', date, source);

const COMPARED = [...READING_FIELDS, 'hrvMethod'] as const;

const isSame = (a: HealthDaily, b: HealthDaily): boolean =>
  COMPARED.every((field) => (a[field] ?? null) === (b[field] ?? null));

/** Adds what a store or a file gave. A stored field is never blanked, and no change is no edit. */
export function addReadings(
  stored: Stored,
  days: readonly DatedReadings[],
  source: ReadingSource,
): Edit[] {
  const known = new Map(
    stored.filter((record) => record.source === source).map((record) => [record.date, record]),
  );
  return days.filter(hasReadings).flatMap((day) => {
    const before = known.get(day.date);
    const after: HealthDaily = { ...before, date: day.date, source };
    for (const field of READING_FIELDS) {
      if (day[field] !== undefined) after[field] = day[field];
    }
    if (day.hrvMs !== undefined && day.hrvMethod) after.hrvMethod = day.hrvMethod;
    if (before && isSame(before, after)) return [];
    return [put('HealthDaily', { ...after, id: before?.id ?? idOf(day.date, source) })];
  });
}

export const typedOn = (stored: Stored, date: CivilDate): Stored[number] | undefined =>
  stored.find((record) => record.date === date && record.source === 'typed');

/** Sets a day's typed readings. Here a blank does clear the field, so another source shows again. */
export function typeReadings(stored: Stored, day: DatedReadings): Edit[] {
  const before = typedOn(stored, day.date);
  if (!hasReadings(day)) return before ? [drop('HealthDaily', before.id)] : [];
  const after: HealthDaily = {
    ...before,
    date: day.date,
    source: 'typed',
    hrvMs: day.hrvMs ?? null,
    restingHr: day.restingHr ?? null,
    sleepMin: day.sleepMin ?? null,
    hrvMethod: day.hrvMethod,
  };
  if (before && isSame(before, after)) return [];
  return [put('HealthDaily', { ...after, id: before?.id ?? idOf(day.date, 'typed') })];
}
