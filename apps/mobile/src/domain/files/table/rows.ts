import type { CivilDate } from '@rlt/records';

import type { FileAnswers, RowNote, RowTexts } from '../types';
import type { DateColumn } from './dateColumn';
import type { Table } from './table';

/** A table, with all that is known of how to read its rows. */
export interface DatedTable extends Table {
  dates: DateColumn;
  answers: FileAnswers;
  /** Later days are left out. */
  today?: CivilDate;
}

export const dateTextOf = (texts: RowTexts): string => texts.date || texts.cycleStart || '';

/** Whether a row's day can be used. A row that holds figures is listed when it cannot. */
export function isUsableDate(
  date: CivilDate | null | undefined,
  texts: RowTexts,
  today: CivilDate | undefined,
  notes: RowNote[],
): date is CivilDate {
  if (date && !(today && date > today)) return true;
  const { row, date: _date, cycleStart: _start, type: _type, ...values } = texts;
  // A blank row, or one of units, loses nothing.
  if (/\d/.test(Object.values(values).join())) {
    notes.push({ kind: date ? 'future' : 'notADate', row, text: dateTextOf(texts) });
  }
  return false;
}
