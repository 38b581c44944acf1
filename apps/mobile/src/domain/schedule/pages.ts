import type { CivilDate } from '@rlt/records';

import { plusDays, plusMonths, type DateSpan } from '../time/civil';
import { weeksBetween } from '../time/weeks';

/** Numbers the weeks or months, so that the calendar can page through them. */
export interface Paging {
  pageOf: (date: CivilDate) => number;
  spanOf: (page: number) => DateSpan;
}

/** Both a Monday and the first of a month. */
const PAGE_ZERO = '2024-01-01';

export const BY_WEEK: Paging = {
  pageOf: (date) => weeksBetween(PAGE_ZERO, date),
  spanOf: (page) => ({
    from: plusDays(PAGE_ZERO, page * 7),
    to: plusDays(PAGE_ZERO, page * 7 + 6),
  }),
};

const monthsIn = (date: CivilDate): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

export const BY_MONTH: Paging = {
  pageOf: (date) => monthsIn(date) - monthsIn(PAGE_ZERO),
  spanOf: (page) => ({
    from: plusMonths(PAGE_ZERO, page),
    to: plusDays(plusMonths(PAGE_ZERO, page + 1), -1),
  }),
};
