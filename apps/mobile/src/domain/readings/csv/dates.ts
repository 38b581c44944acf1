import type { CivilDate } from '@rlt/records';
import { isExists } from 'date-fns/isExists';

import { civilDateOf, daysBetween, plusDays } from '../../time/civil';
import type { Cell, DateOrder, FileQuestion } from './types';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s*/;
const YEAR_FIRST = /^(\d{4})(?:[-/. ]+(\d\d?)[-/. ]+(\d\d?)|(\d\d)(\d\d))(?!\d)/;
const NUMERIC = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME =
  /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3})[a-z]*[-/., ]*(\d{4}|\d\d)(?![\d:])/;
const NAME_THEN_DAY =
  /^([a-z]{3})[a-z]*[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)(?![\d:])/;
/** A spreadsheet's count of days, with the time as a fraction. */
const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const SERIAL_ZERO = '1899-12-30';

function dateOf(year = '', month: string | number = '', day = ''): CivilDate | null {
  const parts = [Number(year.length === 2 ? `20${year}` : year), +month - 1, +day] as const;
  return parts[0] >= 1970 && isExists(...parts) ? civilDateOf(new Date(...parts, 12)) : null;
}

const monthOf = (name = ''): number => MONTHS.indexOf(name) + 1;

const withoutWeekday = (text: string): string => text.toLowerCase().replace(WEEKDAY, '');

/** The day as it is written: a time or a zone after it is ignored. */
export function readDate(cell: string, order: DateOrder): CivilDate | null {
  const text = withoutWeekday(cell);
  let parts = YEAR_FIRST.exec(text);
  if (parts) return dateOf(parts[1], parts[2] ?? parts[4], parts[3] ?? parts[5]);
  if ((parts = NUMERIC.exec(text))) {
    const [year, month, day] = ['y', 'm', 'd'].map((part) => parts?.[order.indexOf(part) + 1]);
    return dateOf(year, month, day);
  }
  if ((parts = DAY_THEN_NAME.exec(text))) return dateOf(parts[3], monthOf(parts[2]), parts[1]);
  if ((parts = NAME_THEN_DAY.exec(text))) return dateOf(parts[3], monthOf(parts[1]), parts[2]);
  parts = SERIAL.exec(text);
  return parts && plusDays(SERIAL_ZERO, Number(parts[1]));
}

export function isAfterNoon(cell: string): boolean {
  const fraction = SERIAL.exec(cell)?.[2];
  if (fraction) return Number(`0.${fraction}`) >= 0.5;
  const [, hour = 0, half] = /(\d\d?):[\d:.]+\s*([ap]m)?/i.exec(cell) ?? [];
  return half ? half.toLowerCase() === 'pm' : Number(hour) >= 12;
}

function daysCovered(dates: (CivilDate | null)[]): number {
  const inOrder = dates.filter((date) => date !== null).sort();
  const [first, last] = [inOrder[0], inOrder[inOrder.length - 1]];
  return first && last ? daysBetween(first, last) : Infinity;
}

/** The one order that makes sense of every date, or else the question to ask. */
export function dateOrderOf(cells: readonly Cell[]): DateOrder | FileQuestion {
  const open = cells.filter(({ text }) => NUMERIC.test(withoutWeekday(text)));
  const readAll = (order: DateOrder): { order: DateOrder; dates: (CivilDate | null)[] } => ({
    order,
    dates: open.map(({ text }) => readDate(text, order)),
  });
  const ways = [readAll('dmy'), readAll('mdy')];
  // 26-12-17 can start with its year, which is worth asking only if the days then lie closer together.
  const yearFirst = readAll('ymd');
  const isCloser = ({ dates }: typeof yearFirst): boolean =>
    daysCovered(yearFirst.dates) < daysCovered(dates);
  if (!yearFirst.dates.includes(null) && ways.every(isCloser)) ways.push(yearFirst);

  const readable = open.map((_, i) => ways.some(({ dates }) => dates[i]));
  const fitting = ways.filter(({ dates }) => dates.every((date, i) => date || !readable[i]));
  const rivals = fitting.length ? fitting : ways;
  const differs = open.findIndex((_, i) => new Set(rivals.map(({ dates }) => dates[i])).size > 1);
  const cell = open[differs];
  if (!cell) return rivals[0]?.order ?? 'dmy';
  const options = rivals.map(({ order, dates }) => ({ order, date: dates[differs] ?? null }));
  return { kind: 'dateOrder', ...cell, options };
}
