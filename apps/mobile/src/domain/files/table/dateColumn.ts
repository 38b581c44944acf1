import type { CivilDate } from '@rlt/records';

import { daysBetween } from '../../time/civil';
import { eachOf, type Steps } from '../steps';
import type { Cell, DateOrder, FileAnswers, FileQuestion } from '../types';
import { monthAndDayOf, NUMERIC, plainDateText, readDate, YEAR_FIRST } from './dates';

/** Each different text of a date column, with the day that it means. */
export type DateColumn = ReadonlyMap<string, CivilDate | null>;

interface Way {
  order: DateOrder;
  dates: (CivilDate | null)[];
}

function* readAs(cells: readonly Cell[], order: DateOrder): Steps<Way> {
  const dates: Way['dates'] = [];
  yield* eachOf(cells, ({ text }) => dates.push(readDate(text, order)));
  return { order, dates };
}

function daysCovered({ dates }: Way): number {
  const inOrder = dates.filter((date) => date !== null).sort();
  const [first, last] = [inOrder[0], inOrder[inOrder.length - 1]];
  return first && last ? daysBetween(first, last) : Infinity;
}

/** The ways that make sense of every date that any of them can read. */
const fitting = (ways: Way[]): Way[] =>
  ways.filter(({ dates }) => dates.every((date, i) => date || ways.every((way) => !way.dates[i])));

function choose(cells: readonly Cell[], rivals: Way[]): DateOrder | FileQuestion {
  const [first] = rivals as [Way];
  const differs = cells.findIndex((_, i) =>
    rivals.some(({ dates }) => dates[i] !== first.dates[i]),
  );
  const cell = cells[differs];
  if (!cell) return first.order;
  const options = rivals.map(({ order, dates }) => ({ order, date: dates[differs] ?? null }));
  return { kind: 'dateOrder', ...cell, options };
}

function* orderOf(all: readonly Cell[], mayBeYdm: boolean): Steps<DateOrder | FileQuestion> {
  const cells = all.filter(({ text }) => NUMERIC.test(plainDateText(text)));
  if (cells.length > 0) {
    const ways = [yield* readAs(cells, 'dmy'), yield* readAs(cells, 'mdy')];
    // 26-12-17 can start with its year, which is worth asking only if the days then lie closer together.
    const yearFirst = yield* readAs(cells, 'ymd');
    const isCloser = (way: Way): boolean => daysCovered(yearFirst) < daysCovered(way);
    if (!yearFirst.dates.includes(null) && ways.every(isCloser)) ways.push(yearFirst);
    const rivals = fitting(ways);
    return choose(cells, rivals.length ? rivals : ways);
  }
  const dated = all.filter(({ text }) => YEAR_FIRST.test(text));
  const usual = yield* readAs(dated, 'ymd');
  if (!mayBeYdm && !usual.dates.includes(null)) return 'ymd';
  const ways = [usual, yield* readAs(dated, 'ydm')];
  const rivals = fitting(ways);
  if (mayBeYdm) return choose(dated, rivals.length ? rivals : ways);
  // Other apps write year, month, day, so we ask only when no date speaks against the other order.
  return rivals.length === 1 && rivals[0] !== usual ? choose(dated, ways) : 'ymd';
}

/** Days without a year lie within one year, and the newest comes before their longest gap. */
function newestOf(monthsAndDays: string[]): string {
  const days = [...monthsAndDays].sort();
  const gapAfter = (index: number): number => {
    const next = days[index + 1];
    return daysBetween(`2000-${days[index]}`, next ? `2000-${next}` : `2001-${days[0]}`);
  };
  const gaps = days.map((_, index) => gapAfter(index));
  return days[gaps.indexOf(Math.max(...gaps))]!;
}

/** Reads a column in the one way that makes sense of it, or else gives the question to ask. */
export function* readDateColumn(
  column: readonly Cell[],
  answers: FileAnswers,
  mayBeYdm = false,
): Steps<DateColumn | FileQuestion> {
  const distinct = new Map<string, Cell>();
  for (const cell of column) if (!distinct.has(cell.text)) distinct.set(cell.text, cell);
  const cells = [...distinct.values()];
  const order = answers.dateOrder ?? (yield* orderOf(cells, mayBeYdm));
  if (typeof order === 'object') return order;
  const { dates } = yield* readAs(cells, order);
  const read = new Map(cells.map(({ text }, index) => [text, dates[index] ?? null]));

  const yearless = cells.flatMap((cell) => {
    const monthAndDay = !read.get(cell.text) && monthAndDayOf(cell.text);
    return monthAndDay ? { ...cell, monthAndDay } : [];
  });
  if (yearless.length === 0) return read;
  const newest = newestOf([...new Set(yearless.map(({ monthAndDay }) => monthAndDay))]);
  if (!answers.year) {
    const cell = yearless.find(({ monthAndDay }) => monthAndDay === newest)!;
    return { kind: 'year', options: 'recent', ...cell };
  }
  for (const { text, monthAndDay } of yearless) {
    read.set(text, readDate(`${answers.year - +(monthAndDay > newest)}-${monthAndDay}`, 'ymd'));
  }
  return read;
}
