import { HRV_METHODS, type HrvMethod } from '@rlt/records';

import { READING_FIELDS, type ReadingField } from '../types';
import type { SleepUnit, ParsedFile } from './types';

type Role = ReadingField | 'date' | 'cycleStart';

/** Matched against a heading's letters alone. Where several columns fit, the first pattern wins. */
const HEADINGS: Record<Role, RegExp[]> = {
  date: [/^wakeonset$/, /^(summary|calendar)?date[dmy]*$/, /^(day|datetime|timestamp)$/],
  cycleStart: [/^cyclestarttime$/],
  hrvMs: [
    /^(average|avg|nightly|overnight)?(hrv|heartratevariability|rmssd|sdnn)(rmssd|sdnn)?(in)?(ms|milliseconds)?$/,
  ],
  // Oura gives two, and its app calls the lowest one the resting heart rate.
  restingHr: [
    /^(rhr|rest(ing)?(hr|heartrate|pulse))(in)?(bpm)?$/,
    /^lowest(resting)?(hr|heartrate)(bpm)?$/,
    /^(average|avg)resting(hr|heartrate)(bpm)?$/,
  ],
  sleepMin: [
    /^(total|time)?a?sleep(duration|time|total)?(in)?(h|hrs?|hours|hh?mm(ss)?|m|mins?|minutes|s|secs?|seconds)?$/,
    /^(hours|minutes)(ofsleep|asleep|slept)$/,
  ],
};

export interface Columns {
  /** Each role's position in a row. */
  at: Partial<Record<Role, number>>;
  format: ParsedFile['format'];
  /** Where the headings state them. */
  hrvMethod?: HrvMethod;
  sleepUnit?: SleepUnit;
}

function statedUnit(heading: string): SleepUnit | undefined {
  if (/^minutes|(m|mins?|minutes)$/.test(heading) && !heading.endsWith('hmm')) return 'minutes';
  if (/^hours|(h|hrs?|hours)$/.test(heading)) return 'hours';
  return /[^s]s$|sec$/.test(heading) ? 'seconds' : undefined;
}

/** Null unless the row names a date and at least one reading. */
export function findColumns(row: readonly string[]): Columns | null {
  const headings = row.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const at: Columns['at'] = {};
  for (const role of Object.keys(HEADINGS) as Role[]) {
    at[role] = HEADINGS[role]
      .map((pattern) => headings.findIndex((heading) => pattern.test(heading)))
      .find((index) => index >= 0);
  }
  const hasDate = (at.date ?? at.cycleStart) !== undefined;
  if (!hasDate || READING_FIELDS.every((field) => at[field] === undefined)) return null;

  const headingOf = (role: Role): string => headings[at[role] ?? -1] ?? '';
  const isWhoop = at.cycleStart !== undefined || headingOf('date') === 'wakeonset';
  const isOura =
    headingOf('hrvMs') === 'averagehrv' && /^lowest|^average/.test(headingOf('restingHr'));
  const format = isWhoop ? 'whoop' : isOura ? 'oura' : 'plain';
  const named = HRV_METHODS.find((method) => headingOf('hrvMs').includes(method));
  return {
    at,
    format,
    hrvMethod: named ?? (format === 'plain' ? undefined : 'rmssd'),
    sleepUnit: statedUnit(headingOf('sleepMin')),
  };
}
