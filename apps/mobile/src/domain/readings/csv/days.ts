import type { CivilDate } from '@rlt/records';

import { byDate, plusDays } from '../../time/civil';
import {
  isPlausibleReading,
  READING_FIELDS,
  storedPrecision,
  type DatedReadings,
  type ReadingField,
} from '../types';
import { isBlank, readSleep, readVital } from './amounts';
import { isAfterNoon, readDate } from './dates';
import type { FileAnswers, RowNote } from './types';

/** The cells of one row that matter. */
export interface RowTexts extends Record<ReadingField, string> {
  row: number;
  date: string;
  /** The date is when a Whoop cycle began, as the row has no waking time. */
  isCycleStart: boolean;
  hasExtraCells: boolean;
}

export interface RowRules extends Required<FileAnswers> {
  today?: CivilDate;
  /** Whoop lists two sleeps on one day now and then. Elsewhere a later row is a correction. */
  longerSleepWins: boolean;
}

function readRow(texts: RowTexts, rules: RowRules, notes: RowNote[]): DatedReadings | null {
  const { row } = texts;
  const written = readDate(texts.date, rules.dateOrder);
  const date =
    written && texts.isCycleStart && isAfterNoon(texts.date) ? plusDays(written, 1) : written;
  if (!date || (rules.today && date > rules.today)) {
    // A blank row, or one of units, loses nothing.
    const hasFigures = READING_FIELDS.some((field) => /\d/.test(texts[field]));
    if (hasFigures) notes.push({ kind: date ? 'future' : 'notADate', row, text: texts.date });
    return null;
  }
  const day: DatedReadings = { date };
  if (texts.hasExtraCells) {
    notes.push({ kind: 'extraCells', row });
    return day;
  }
  for (const field of READING_FIELDS) {
    const text = texts[field];
    if (isBlank(text)) continue;
    const value = field === 'sleepMin' ? readSleep(text, rules.sleepUnit) : readVital(text);
    if (isPlausibleReading(field, value)) day[field] = storedPrecision(field, value);
    else notes.push({ kind: value === null ? 'notANumber' : 'impossible', row, field, text });
  }
  return day;
}

/** Rows of one day fill each other's gaps; where they differ, one wins and a note says which. */
export function daysOfRows(
  rows: readonly RowTexts[],
  rules: RowRules,
): { days: DatedReadings[]; notes: RowNote[] } {
  const notes: RowNote[] = [];
  const seen = new Map<CivilDate, { row: number; day: DatedReadings }>();
  for (const texts of rows) {
    const day = readRow(texts, rules, notes);
    if (!day) continue;
    const next = { row: texts.row, day };
    const earlier = seen.get(day.date) ?? next;
    const earlierWins = rules.longerSleepWins && (earlier.day.sleepMin ?? 0) > (day.sleepMin ?? 0);
    const [lost, kept] = earlierWins ? [next, earlier] : [earlier, next];
    const merged = { ...lost.day, ...kept.day };
    if (READING_FIELDS.some((field) => lost.day[field] && lost.day[field] !== merged[field])) {
      notes.push({ kind: 'repeated', row: lost.row, keptRow: kept.row, date: day.date });
    }
    seen.set(day.date, { row: kept.row, day: merged });
  }
  return {
    days: [...seen.values()].map(({ day }) => day).sort(byDate),
    notes: notes.sort((a, b) => a.row - b.row),
  };
}
