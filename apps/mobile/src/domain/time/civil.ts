import type { CivilDate } from '@rlt/records';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';

/** Both ends included. */
export interface DateSpan {
  from: CivilDate;
  to: CivilDate;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The day that an instant falls on, in the phone's zone. */
export function civilDateOf(instant: Date): CivilDate {
  return `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;
}

/** A clock time on a day, in the phone's zone. Noon is the default because no clock change skips it. */
export function localTime(date: CivilDate, hour = 12, minute = 0): Date {
  return new Date(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10), hour, minute);
}

export const plusDays = (date: CivilDate, days: number): CivilDate =>
  civilDateOf(addDays(localTime(date), days));

export const plusMonths = (date: CivilDate, months: number): CivilDate =>
  civilDateOf(addMonths(localTime(date), months));

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: CivilDate, to: CivilDate): number =>
  differenceInCalendarDays(localTime(to), localTime(from));

/** 0 is Monday. */
export const weekdayOf = (date: CivilDate): number => getISODay(localTime(date)) - 1;

export const mondayOf = (date: CivilDate): CivilDate => plusDays(date, -weekdayOf(date));

export const firstOfMonth = (date: CivilDate): CivilDate => `${date.slice(0, 7)}-01`;

export function weekOf(date: CivilDate): DateSpan {
  const from = mondayOf(date);
  return { from, to: plusDays(from, 6) };
}

export const datesIn = ({ from, to }: DateSpan): CivilDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => plusDays(from, offset));

export const isWithin = (date: CivilDate, { from, to }: DateSpan): boolean =>
  date >= from && date <= to;

export const byDate = (a: { date: CivilDate }, b: { date: CivilDate }): number =>
  a.date < b.date ? -1 : a.date > b.date ? 1 : 0;
