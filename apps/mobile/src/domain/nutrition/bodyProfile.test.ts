import { plusDays } from '../time/civil';
import { bodyProfileOn, withProfile } from './bodyProfile';

it('keeps a year of daily weigh-ins, and one a month from before that', () => {
  const DAYS = 3 * 365;
  const weightOn = (day: number) => 60 + day / 100;
  let user = { sex: 'female', birthYear: 1990, heightCm: 170, weightKg: 59 };
  for (let day = 0; day < DAYS; day++)
    user = withProfile(user, { weightKg: weightOn(day) }, plusDays('2027-01-01', day));

  expect(Object.keys(user.before)).toHaveLength(366 + 24);
  const readOn = (day: number) => bodyProfileOn(user, plusDays('2027-01-01', day)).weightKg;
  expect(readOn(-1)).toBe(59);
  expect(readOn(10)).toBe(weightOn(30));
  for (let day = DAYS - 366; day < DAYS; day++) expect(readOn(day)).toBe(weightOn(day));
});
