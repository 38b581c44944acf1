import { format } from 'date-fns/format';

import { datesIn, localTime } from '@/domain/time/civil';

import { dateText } from './dates';

test.each([
  ['weekday', 'EEEE'],
  ['weekdayShort', 'EEE'],
  ['dayMonth', 'd MMM'],
  ['short', 'EEE d MMM'],
  ['long', 'EEEE d MMMM'],
  ['full', 'EEE d MMM yyyy'],
  ['month', 'MMMM yyyy'],
] as const)('the %s style reads as "%s" on every day of a leap year', (style, pattern) => {
  const dates = datesIn({ from: '2027-12-31', to: '2029-01-01' });
  expect(dates).toHaveLength(368);
  expect(dates.map((date) => dateText(date, style))).toEqual(
    dates.map((date) => format(localTime(date), pattern)),
  );
});
