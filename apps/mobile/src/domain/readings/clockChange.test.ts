import { runInThisContext } from 'node:vm';

import { daysBetween } from '../time/civil';
import { sleepByNight } from './nights';

// A test's own `process.env` is a copy, so only the real one can change the zone.
const { env } = runInThisContext('process') as NodeJS.Process;
const usualZone = env.TZ;

beforeAll(() => void (env.TZ = 'America/New_York'));
afterAll(() => {
  if (usualZone === undefined) delete env.TZ;
  else env.TZ = usualZone;
});

it.each([
  ['2027-03-13', '2027-03-14', 420],
  ['2027-11-06', '2027-11-07', 540],
])('counts the real minutes of the night after %s in New York', (evening, morning, minutes) => {
  const night = { start: +new Date(`${evening}T23:00`), end: +new Date(`${morning}T07:00`) };
  expect([...sleepByNight([night])]).toEqual([[morning, minutes]]);
});

it('counts whole days across the change', () => {
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
