// What the athlete can decide about stored readings. Nothing here changes a measured value.
import type { CivilDate } from '@rlt/records';

import { putRecord, type Edit, type RecordSet } from '../records/recordSet';
import { readingDaysOf, readingsOn } from './merge';
import type { ReadingField } from './types';

type Stored = RecordSet['HealthDaily'];

/** Leaves a day's reading out, from every source, or counts it again. */
export function setLeftOut(
  stored: Stored,
  date: CivilDate,
  field: ReadingField,
  isLeftOut: boolean,
): Edit[] {
  return stored
    .filter((record) => record.date === date && record[field])
    .map((record) => {
      const others = record.leftOut?.filter((each) => each !== field) ?? [];
      return putRecord('HealthDaily', {
        ...record,
        leftOut: isLeftOut ? [...others, field] : others,
      });
    });
}

/** Counts a reading that was left out or held out. Another value on that day is questioned anew. */
export function countReading(stored: Stored, date: CivilDate, field: ReadingField): Edit[] {
  const value = readingsOn(readingDaysOf(stored), date)?.uncounted[field]?.value;
  return stored
    .filter((record) => record.date === date && record[field])
    .map((record) =>
      putRecord('HealthDaily', {
        ...record,
        leftOut: record.leftOut?.filter((each) => each !== field),
        ...(field === 'hrvMs' && record.hrvMs === value && { confirmedHrvMs: value }),
      }),
    );
}

/** Says that a wearable is the one known before by another name, so that its baseline carries on. */
export function joinWearable(stored: Stored, wearable: string, sameAs: string): Edit[] {
  const record = stored.findLast((each) => each.wearable === wearable);
  return record ? [putRecord('HealthDaily', { ...record, sameAs })] : [];
}
