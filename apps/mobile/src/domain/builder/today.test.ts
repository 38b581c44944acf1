import { LIFT_PROGRAM_IDS } from '@rlt/records';

import { calendarOf, currentEnrollment } from '../schedule/timeline';
import { build, nameOf, weekIn, withLogs } from './testing/athletes';

const RUNNER = { weeklyKm: 45, longestKm: 18 };
const liftsOn = (records, day) =>
  calendarOf(records)
    .filter(({ date, kind }) => date === day && kind === 'lift')
    .map(nameOf);

describe('a rebuild on the first day', () => {
  test.each(LIFT_PROGRAM_IDS)('keeps that week, with %s', (liftProgram) => {
    for (const today of ['2027-01-04', '2027-01-06', '2027-01-08']) {
      const wish = { today, liftProgram, preferences: RUNNER };
      const first = build(wish).records;
      expect(weekIn(build(wish, first).records, today)).toEqual(weekIn(first, today));
    }
  });

  test('adds no run to a day that is done', () => {
    const wish = { today: '2027-01-08', preferences: RUNNER };
    const done = withLogs(build(wish).records, ({ date }) => date === wish.today);
    expect(weekIn(build(wish, done).records, wish.today)[4]).toBe(weekIn(done, wish.today)[4]);
  });
});

describe('today’s lift', () => {
  const today = '2027-01-25';
  const first = build({ today: '2027-01-06', preferences: RUNNER }).records;
  const before = withLogs(first, ({ date }) => date < today);
  const rebuilt = (change) =>
    build({ today, preferences: { ...currentEnrollment(before).preferences, ...change } }, before)
      .records;

  test('stays through a change to the running, and comes once in its week', () => {
    const records = rebuilt({ weeklyKm: 51 });
    expect([before, records].map((one) => liftsOn(one, today))).toEqual([['press'], ['press']]);
    expect(weekIn(records, today).join().match(/press/g)).toHaveLength(1);
  });

  test.each([
    { liftDays: [1, 3, 5] },
    { daysOff: [0] },
    { swaps: { press: null } },
    { tuneUps: [{ distance: '5K', date: '2027-01-26' }] },
  ])('gives way to %j', (change) => {
    expect(liftsOn(rebuilt(change), today)).not.toContain('press');
  });
});

test('the first day holds a session when every short run of the week is fixed', () => {
  const fixedRuns = [
    { weekday: 3, type: 'interval', km: 5 },
    { weekday: 5, type: 'easy', km: 5 },
  ];
  const preferences = { weeklyKm: 18, runsPerWeek: 3, fixedRuns };
  const { records } = build({ today: '2027-01-08', preferences });
  expect(weekIn(records, '2027-01-08')[4]).not.toBe('');
});
