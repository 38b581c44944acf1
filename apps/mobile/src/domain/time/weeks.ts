import type { CivilDate } from '@rlt/records';

import { daysBetween } from './civil';

/** Whole weeks, rounded down, so negative when `to` is the earlier day. */
export const weeksBetween = (from: CivilDate, to: CivilDate): number =>
  Math.floor(daysBetween(from, to) / 7);

/** The number of the week that holds `date`, where week 1 starts on `weekOne`. 0 or less before it. */
export const weekNumberOn = (weekOne: CivilDate, date: CivilDate): number =>
  weeksBetween(weekOne, date) + 1;
