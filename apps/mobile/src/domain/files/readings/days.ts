import { HRV_METHODS, type CivilDate } from '@rlt/records';

import {
  isPlausibleReading,
  READING_FIELDS,
  storedPrecision,
  type DatedReadings,
} from '../../readings/types';
import { byDate, plusDays } from '../../time/civil';
import { eachOf, type Steps } from '../steps';
import {
  isBlank,
  isDecimal,
  readSleep,
  readVital,
  sleepUnitOf,
  statedTimeUnit,
} from '../table/amounts';
import { lettersOf } from '../table/columns';
import { readClock } from '../table/dates';
import { dateTextOf, isUsableDate, type DatedTable } from '../table/rows';
import { headingOf } from '../table/table';
import { noContents, type FileContents, type FileProblem, type RowNote } from '../types';
import { areSamples, nightlyMeans, NOON_SEC, type ReadingRow } from './samples';

const ZERO = /^[0.,:]+$/;

/** Rows of one day fill each other's gaps; where they differ, one wins and a note says which. */
function oneADay(rows: ReadingRow[], longestSleepWins: boolean, notes: RowNote[]): DatedReadings[] {
  const seen = new Map<CivilDate, ReadingRow>();
  for (const next of rows) {
    const { date, sleepMin = 0 } = next.day;
    const earlier = seen.get(date) ?? next;
    const earlierWins = longestSleepWins && (earlier.day.sleepMin ?? 0) > sleepMin;
    const [lost, kept] = earlierWins ? [next, earlier] : [earlier, next];
    const merged = { ...lost.day, ...kept.day };
    if (READING_FIELDS.some((field) => lost.day[field] && lost.day[field] !== merged[field])) {
      notes.push({ kind: 'repeated', row: lost.row, keptRow: kept.row, date });
    }
    seen.set(date, { ...kept, day: merged });
  }
  return [...seen.values()].map(({ day }) => day).sort(byDate);
}

export function* readDays(table: DatedTable): Steps<FileContents | FileProblem> {
  const { format, dates, today } = table;
  const sleeps = table.rows.map(({ row, sleepMin = '' }) => ({ row, text: sleepMin }));
  const heading = headingOf(table, 'sleepMin');
  const sleepUnit =
    table.answers.sleepUnit ?? sleepUnitOf(sleeps, heading, statedTimeUnit(lettersOf(heading)));
  if (typeof sleepUnit === 'object') return sleepUnit;
  const hrvHeading = lettersOf(headingOf(table, 'hrvMs'));
  const method = HRV_METHODS.find((name) => hrvHeading.includes(name)) ?? format.hrvMethod;
  const isMissing = (text = ''): boolean =>
    isBlank(text) || (!!format.zeroIsBlank && ZERO.test(text));

  const notes: RowNote[] = [];
  const rows: ReadingRow[] = [];
  yield* eachOf(table.rows, (texts) => {
    const { row } = texts;
    const text = dateTextOf(texts);
    const [written, clock] = [dates.get(text), readClock(text)];
    // A Whoop cycle with no waking time belongs to the morning after its start.
    const date =
      written && !texts.date && (clock ?? 0) >= NOON_SEC ? plusDays(written, 1) : written;
    if (!isUsableDate(date, texts, today, notes)) return;

    const day: DatedReadings = { date };
    const takesSdnn = isMissing(texts.hrvMs) && !isMissing(texts.sdnn);
    for (const field of READING_FIELDS) {
      const cell = (field === 'hrvMs' && takesSdnn ? texts.sdnn : texts[field]) ?? '';
      if (isMissing(cell)) continue;
      const value = field === 'sleepMin' ? readSleep(cell, sleepUnit) : readVital(cell);
      if (isPlausibleReading(field, value)) day[field] = storedPrecision(field, value);
      else
        notes.push({ kind: value === null ? 'notANumber' : 'impossible', row, field, text: cell });
    }
    if (day.hrvMs) day.hrvMethod = takesSdnn ? 'sdnn' : method;
    if (day.hrvMs) day.wearable = format.wearable;
    rows.push({ row, text, clock, day });
  });

  if (format.mayHoldAllDay && areSamples(rows, 'restingHr')) return { kind: 'allDayHeartRate' };
  const isSampled = !format.longestSleepWins && areSamples(rows, 'hrvMs');
  const daily = isSampled ? nightlyMeans(rows, today, notes) : rows;
  return {
    ...noContents(),
    days: oneADay(daily, !!format.longestSleepWins, notes),
    notes,
    isSampled,
    unit: sleeps.some(({ text }) => isDecimal(text)) ? sleepUnit : undefined,
  };
}
