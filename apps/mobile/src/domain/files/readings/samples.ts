import type { CivilDate } from '@rlt/records';

import { storedPrecision, type DatedReadings, type ReadingField } from '../../readings/types';
import { geometricMean } from '../../recovery/baseline';
import { plusDays } from '../../time/civil';
import type { Cell, RowNote } from '../types';

export const NOON_SEC = 12 * 3600;
const NIGHT_STARTS_SEC = 21 * 3600;
/** Readings closer together than this are not those of two mornings. */
const SAME_NIGHT_SEC = 15 * 3600;

/** A row's readings, with its date cell and the time of day in it. */
export interface ReadingRow extends Cell {
  clock?: number;
  day: DatedReadings;
}

/** Whether the file holds several timed readings a night, and not one a day. */
export function areSamples(rows: readonly ReadingRow[], field: ReadingField): boolean {
  const times = rows.flatMap(({ clock, day }) =>
    clock !== undefined && day[field] ? Date.parse(day.date) / 1000 + clock : [],
  );
  const gaps = times.sort((a, b) => a - b).map((time, index) => time - (times[index - 1] ?? time));
  const [close, apart] = [
    gaps.filter((gap) => gap > 0 && gap < SAME_NIGHT_SEC),
    gaps.filter((gap) => gap >= SAME_NIGHT_SEC),
  ];
  return close.length > 0 && close.length >= apart.length / 2;
}

/** As from a health store, a day's HRV is the geometric mean from 21:00 the evening before to noon. */
export function nightlyMeans(
  rows: readonly ReadingRow[],
  today: CivilDate | undefined,
  notes: RowNote[],
): ReadingRow[] {
  const nights = new Map<CivilDate, { last: ReadingRow; samples: number[] }>();
  for (const sample of rows) {
    const { row, text, clock = 0, day } = sample;
    const date = clock >= NIGHT_STARTS_SEC ? plusDays(day.date, 1) : day.date;
    if (clock >= NOON_SEC && clock < NIGHT_STARTS_SEC) notes.push({ kind: 'daytime', row, text });
    else if (today && date > today) notes.push({ kind: 'future', row, text });
    else {
      const { last, samples = [] } = nights.get(date) ?? {};
      if (day.hrvMs) samples.push(day.hrvMs);
      nights.set(date, { last: { ...sample, day: { ...last?.day, ...day, date } }, samples });
    }
  }
  return [...nights.values()].map(({ last, samples }) => {
    if (samples.length) last.day.hrvMs = storedPrecision('hrvMs', geometricMean(samples));
    return last;
  });
}
