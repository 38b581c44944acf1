import type { CivilDate } from '@rlt/records';
import type { Day, Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

import { weekdayOf } from '@/domain/time/civil';

const WIDTHS = { weekday: 'wide', weekdayShort: 'abbreviated' } as const;

/** 0 is Monday. */
export const weekdayText = (day: number, style: keyof typeof WIDTHS = 'weekday'): string =>
  enUS.localize.day(((day + 1) % 7) as Day, { width: WIDTHS[style] });

const monthText = (date: CivilDate, width: 'wide' | 'abbreviated'): string =>
  enUS.localize.month((+date.slice(5, 7) - 1) as Month, { width });

// Not date-fns's `format`, which reads its pattern again for each of a calendar's many dates.
const STYLES = {
  weekday: (date): string => weekdayText(weekdayOf(date)),
  weekdayShort: (date): string => weekdayText(weekdayOf(date), 'weekdayShort'),
  dayMonth: (date): string => `${+date.slice(8, 10)} ${monthText(date, 'abbreviated')}`,
  short: (date): string => `${STYLES.weekdayShort(date)} ${STYLES.dayMonth(date)}`,
  long: (date): string =>
    `${STYLES.weekday(date)} ${+date.slice(8, 10)} ${monthText(date, 'wide')}`,
  full: (date): string => `${STYLES.short(date)} ${date.slice(0, 4)}`,
  month: (date): string => `${monthText(date, 'wide')} ${date.slice(0, 4)}`,
} satisfies Record<string, (date: CivilDate) => string>;

export const dateText = (date: CivilDate, style: keyof typeof STYLES = 'short'): string =>
  STYLES[style](date);
