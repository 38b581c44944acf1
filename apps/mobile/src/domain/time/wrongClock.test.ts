import { localTime } from './civil';
import { dateIfClockIsWrong } from './wrongClock';

it.each([
  ['a year ahead', 12, -365 * 24, '2027-01-06'],
  ['half a day behind, over midnight', 20, 12, '2028-01-07'],
  ['hours out within the day', 12, 3, undefined],
  ['minutes out at midnight', 0, -0.1, undefined],
])('a clock that is %s', (_, hour, hoursOut, date) => {
  expect(dateIfClockIsWrong(+localTime('2028-01-06', hour), hoursOut * 3_600_000)).toBe(date);
});
