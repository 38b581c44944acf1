import type { CivilDate } from '@rlt/records';
import { isExists } from 'date-fns/isExists';

import { civilDateOf, plusDays } from '../../time/civil';
import type { DateOrder } from '../types';

/** How each month's name starts, in English and the languages of western Europe. */
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrt|maa|mrz)/,
  /^a[pbv]r/,
  /^ma[yijg]|^mei/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d(e[cz]|ic)/,
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s*/;
export const YEAR_FIRST = /^(\d{4})(?:[-/. 年]+(\d\d?)[-/. 月]+(\d\d?)|(\d\d)(\d\d))(?!\d)/;
export const NUMERIC = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d\d)(?![\d:])/;
const NAME_THEN_DAY = /^([a-z]{3,})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)(?![\d:])/;
const RANGE = /^[a-z]+ \d\d? ?[-–]/;
const NO_YEAR = /^(?:([a-z]{3,})[-. ]+(\d\d?)|(\d\d?)[-. ]+([a-z]{3,})\.?)$/;
/** A spreadsheet's count of days, with the time as a fraction. */
const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const SERIAL_ZERO = '1899-12-30';
const CLOCK = /(\d\d?):(\d\d)(?::(\d\d))?(?:[.,]\d+)?\s*(?:([ap])\.? ?m)?/i;

function dateOf(year = '', month: string | number = '', day = ''): CivilDate | null {
  const parts = [Number(year.length === 2 ? `20${year}` : year), +month - 1, +day] as const;
  return parts[0] >= 1970 && isExists(...parts) ? civilDateOf(new Date(...parts, 12)) : null;
}

const monthOf = (name = ''): number => MONTHS.findIndex((month) => month.test(name)) + 1;

export function plainDateText(cell: string): string {
  if (YEAR_FIRST.test(cell)) return cell;
  const letters = cell.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return letters.toLowerCase().replace(WEEKDAY, '').replaceAll(' de ', ' ');
}

/** `10-01` for "Oct 1", which has no year. */
export function monthAndDayOf(cell: string): string | undefined {
  const parts = NO_YEAR.exec(plainDateText(cell));
  const leapYear = '2000';
  return parts
    ? dateOf(leapYear, monthOf(parts[1] ?? parts[4]), parts[2] ?? parts[3])?.slice(5)
    : undefined;
}

/** The day as it is written: a time or a zone after it is ignored. */
export function readDate(cell: string, order: DateOrder): CivilDate | null {
  const text = plainDateText(cell);
  let parts = YEAR_FIRST.exec(text);
  if (parts) {
    const [second, third] = [parts[2] ?? parts[4], parts[3] ?? parts[5]];
    return order === 'ydm' ? dateOf(parts[1], third, second) : dateOf(parts[1], second, third);
  }
  if ((parts = NUMERIC.exec(text))) {
    const [year, month, day] = ['y', 'm', 'd'].map((part) => parts?.[order.indexOf(part) + 1]);
    return dateOf(year, month, day);
  }
  if (RANGE.test(text)) return null;
  if ((parts = DAY_THEN_NAME.exec(text))) return dateOf(parts[3], monthOf(parts[2]), parts[1]);
  if ((parts = NAME_THEN_DAY.exec(text))) return dateOf(parts[3], monthOf(parts[1]), parts[2]);
  parts = SERIAL.exec(text);
  return parts && plusDays(SERIAL_ZERO, Number(parts[1]));
}

/** Seconds since midnight, as written. Undefined for a date with no time. */
export function readClock(cell: string): number | undefined {
  const fraction = SERIAL.exec(cell)?.[2];
  if (fraction) return Math.round(Number(`0.${fraction}`) * 86_400);
  const [, hour, minute = 0, second = 0, half] = CLOCK.exec(cell) ?? [];
  if (!hour) return undefined;
  const hours = half ? (+hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : +hour;
  return hours * 3600 + +minute * 60 + +second;
}

/** Minutes ahead of UTC, where a zone follows the time. */
export function readZone(cell: string): number | undefined {
  const zone = /:\d\d(?:\.\d+)? ?(?:z|utc|([+-])(\d\d):?(\d\d))$/i.exec(cell);
  if (!zone) return undefined;
  const [, sign, hours = 0, minutes = 0] = zone;
  return (sign === '-' ? -1 : 1) * (+hours * 60 + +minutes);
}
