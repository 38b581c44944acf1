import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { CivilDate } from '@rlt/records';

import { isDecimal, sleepUnitOf } from './amounts';
import { dateOrderOf } from './dates';
import { daysOfRows, type RowTexts } from './days';
import { findTable, normalizeCell, type Table } from './table';
import { FILE_LIMITS, type FileAnswers, type FileOutcome, type FileProblem } from './types';

/** Asked before a file is read, so that a huge one never reaches memory. */
export const sizeProblem = (bytes: number): FileProblem | null =>
  bytes > FILE_LIMITS.megabytes * 1024 * 1024 ? { kind: 'tooBig' } : null;

function textsOf({ columns: { at }, headings, rows }: Table): RowTexts[] {
  return rows.map(({ row, cells }) => {
    const cell = (index: number | undefined): string => normalizeCell(cells[index ?? -1]);
    const date = cell(at.date);
    return {
      row,
      date: date || cell(at.cycleStart),
      isCycleStart: !date,
      hrvMs: cell(at.hrvMs),
      restingHr: cell(at.restingHr),
      sleepMin: cell(at.sleepMin),
      // A decimal comma between commas pushes every later cell along. A remark at the end does not.
      hasExtraCells: cells.slice(headings.length).some((extra) => /^\s*[\d.:]+\s*$/.test(extra)),
    };
  });
}

/** Reads a plain, Whoop or Oura CSV. With `today`, later days are left out. */
export function parseReadingsFile(
  bytes: Uint8Array,
  answers: FileAnswers = {},
  today?: CivilDate,
): FileOutcome {
  // UTF-8, unless a byte order mark says UTF-16, as in Excel's "Unicode text". A phone's own
  // TextDecoder reads only UTF-8.
  const table = sizeProblem(bytes.length) ?? findTable(legacyHookDecode(bytes, 'utf-8'));
  if ('kind' in table) return { ok: false, problem: table };
  const { at, format, hrvMethod, sleepUnit: statedUnit } = table.columns;
  const headingAt = (index: number | undefined): string | undefined => table.headings[index ?? -1];
  const headings = {
    date: headingAt(at.date ?? at.cycleStart),
    hrvMs: headingAt(at.hrvMs),
    restingHr: headingAt(at.restingHr),
    sleepMin: headingAt(at.sleepMin),
  };

  const rows = textsOf(table);
  const dateOrder =
    answers.dateOrder ?? dateOrderOf(rows.map(({ row, date }) => ({ row, text: date })));
  if (typeof dateOrder === 'object') return { ok: false, problem: dateOrder };
  const sleeps = rows.map(({ row, sleepMin }) => ({ row, text: sleepMin }));
  const sleepUnit = answers.sleepUnit ?? sleepUnitOf(sleeps, headings.sleepMin ?? '', statedUnit);
  if (typeof sleepUnit === 'object') return { ok: false, problem: sleepUnit };

  const longerSleepWins = format === 'whoop';
  const { days, notes } = daysOfRows(rows, { dateOrder, sleepUnit, today, longerSleepWins });
  if (days.length === 0) return { ok: false, problem: { kind: 'noDays', firstNote: notes[0] } };
  const file = {
    format,
    headings,
    sleepUnit: sleeps.some(({ text }) => isDecimal(text)) ? sleepUnit : undefined,
    hrvMethod,
    days: days.map((day) => ({ ...day, hrvMethod })),
    notes,
  };
  return { ok: true, file };
}
