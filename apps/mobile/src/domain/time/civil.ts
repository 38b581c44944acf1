import type { CivilDate } from '@rlt/records';
import { addMonths } from 'date-fns/addMonths';

/** Both ends included. */
export interface DateSpan {
  from: CivilDate;
  to: CivilDate;
}

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** The day that an instant falls on, in the phone's zone. */
export function civilDateOf(instant: Date): CivilDate {
  return `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;
}

/** A clock time on a day, in the phone's zone. Noon is the default because no clock change skips it. */
export function localTime(date: CivilDate, hour = 12, minute = 0): Date {
  return new Date(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10), hour, minute);
}

// Days are counted in UTC, where each is as long as the next. Local time is slow to look up on a phone.
const DAY_MS = 86_400_000;
const utcOf = (date: CivilDate, daysOn = 0): number =>
  Date.UTC(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10) + daysOn);

export function plusDays(date: CivilDate, days: number): CivilDate {
  const day = new Date(utcOf(date, days));
  return `${day.getUTCFullYear()}-${twoDigits(day.getUTCMonth() + 1)}-${twoDigits(day.getUTCDate())}`;
}

export const plusMonths = (date: CivilDate, months: number): CivilDate =>
  civilDateOf(addMonths(localTime(date), months));

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: CivilDate, to: CivilDate): number =>
  (utcOf(to) - utcOf(from)) / DAY_MS;

/** 0 is Monday. */
export const weekdayOf = (date: CivilDate): number => (new Date(utcOf(date)).getUTCDay() + 6) % 7;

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
