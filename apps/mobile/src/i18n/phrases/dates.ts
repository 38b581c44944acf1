import type { CivilDate } from '@rlt/records';
import { format } from 'date-fns/format';

import { localTime, plusDays } from '@/domain/time/civil';

const PATTERNS = {
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  dayMonth: 'd MMM',
  short: 'EEE d MMM',
  long: 'EEEE d MMMM',
  full: 'EEE d MMM yyyy',
  month: 'MMMM yyyy',
} as const;

export const dateText = (date: CivilDate, style: keyof typeof PATTERNS = 'short'): string =>
  format(localTime(date), PATTERNS[style]);

const A_MONDAY = '2024-01-01';

/** 0 is Monday. */
export const weekdayText = (day: number, style: 'weekday' | 'weekdayShort' = 'weekday'): string =>
  dateText(plusDays(A_MONDAY, day), style);
