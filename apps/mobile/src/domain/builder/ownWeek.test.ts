import { buildProblemText } from '@/i18n/phrases/calendar';

import { totalKm } from '../running/runs';
import { calendarOf, currentEnrollment } from '../schedule/timeline';
import { isWithin, weekOf } from '../time/civil';
import { build, sessionOn, tryBuild, weekIn } from './testing/athletes';

const RUNNER = { weeklyKm: 45, longestKm: 18 };
const own = (preferences) => build({ preferences: { ...RUNNER, ...preferences } }).records;
const runsIn = (records, date) =>
  calendarOf(records).flatMap((one) =>
    one.kind === 'run' && isWithin(one.date, weekOf(date)) ? one.detail : [],
  );
const fixed = (weekday, type, km = 8) => ({ weekday, type, km });
const usual = own({});

test('a club night takes the workout’s place, and the week keeps its distance', () => {
  const records = own({ fixedRuns: [fixed(2, 'interval', 11)] });
  const [week, was] = [runsIn(records, '2027-03-10'), runsIn(usual, '2027-03-10')];
  expect(sessionOn(records, '2027-03-10', 'run').detail).toMatchObject({
    type: 'interval',
    km: 11,
  });
  expect(week).toHaveLength(was.length);
  expect(week.filter(({ zone }) => zone > 2)).toHaveLength(1);
  expect(Math.abs(totalKm(week) - totalKm(was))).toBeLessThanOrEqual(1.5);
});

test('a hard Saturday 5K sends the long run to another day, unless its day was chosen', () => {
  const fixedRuns = [fixed(5, 'tempo', 5)];
  expect(currentEnrollment(own({ fixedRuns })).preferences.longRunDay).toBeLessThan(4);
  expect(tryBuild({ preferences: { fixedRuns, longRunDay: 6 } }).problem.code).toBe(
    'fixedRunByLongRun',
  );
});

test('a half stands in for the long run, with a taper before it and recovery after', () => {
  const records = own({ tuneUps: [{ distance: 'HM', date: '2027-04-11' }] });
  expect(weekIn(records, '2027-04-11')[6]).toBe('race');
  expect(runsIn(records, '2027-04-11').map(({ type }) => type)).not.toContain('long');
  expect(weekIn(records, '2027-04-12').slice(0, 5).join()).not.toMatch(
    /squat|deadlift|tempo|interval/,
  );
  expect(totalKm(runsIn(records, '2027-04-12'))).toBeLessThan(totalKm(runsIn(usual, '2027-04-12')));
  expect(weekIn(records, '2027-03-29')).toEqual(weekIn(usual, '2027-03-29'));
});

test('a half that the long runs will not have prepared for gets a warning', () => {
  const warningsOn = (date) =>
    build({ preferences: { weeklyKm: 20, longestKm: 8, tuneUps: [{ distance: 'HM', date }] } })
      .warnings;
  expect(warningsOn('2027-02-21')).toEqual([{ code: 'longTuneUp', date: '2027-02-21' }]);
  expect(warningsOn('2027-05-02')).toEqual([]);
});

test.each([
  ['HM', '2027-05-22', true],
  ['HM', '2027-05-23', false],
  ['10K', '2027-05-30', true],
  ['5K', '2027-05-31', false],
])('before a marathon on 6 June, a %s on %s is allowed: %s', (distance, date, ok) => {
  expect(tryBuild({ preferences: { tuneUps: [{ distance, date }] } }).ok).toBe(ok);
});

test.each([
  [
    { tuneUps: [{ distance: 'HM', date: '2027-05-30' }] },
    /half marathon on 30 May.*Sat 22 May 2027 or earlier/,
  ],
  [{ tuneUps: [{ distance: '5K', date: '2027-06-20' }] }, /30 May 2027 or earlier/],
  [{ tuneUps: [{ distance: 'M', date: '2027-03-07' }] }, /Make it your goal/],
  [
    {
      tuneUps: [
        { distance: '5K', date: '2027-03-10' },
        { distance: 'HM', date: '2027-03-07' },
      ],
    },
    /13 Mar 2027 or later/,
  ],
  [{ fixedRuns: [fixed(1, 'easy')], daysOff: [1] }, /free Tuesday/],
  [{ fixedRuns: [fixed(1, 'easy'), fixed(1, 'tempo')] }, /Tuesday has two fixed runs/],
  [{ fixedRuns: [fixed(6, 'easy')], longRunDay: 6 }, /Pick another long-run day/],
  [{ fixedRuns: [fixed(5, 'long')], longRunDay: 6 }, /on Saturday and on Sunday/],
  [{ fixedRuns: [fixed(1, 'tempo'), fixed(2, 'interval')] }, /Tuesday and Wednesday are both hard/],
  [{ fixedRuns: [fixed(1, 'easy'), fixed(3, 'easy')], runsPerWeek: 2 }, /make 3 runs a week/],
  [{ liftDays: [0, 3], liftsPerWeek: 3 }, /3 lifts a week, and have gym days for 2/],
  [{ liftDays: [0, 1], liftsPerWeek: 2 }, /Spread your gym days/],
  [{ oneSessionADay: true, runsPerWeek: 5 }, /takes 8 days a week, and you have 7/],
])('%j is refused with what to change', (preferences, message) => {
  expect(buildProblemText(tryBuild({ preferences }).problem)).toMatch(message);
});

test('the workout of a tune-up’s week is a light one', () => {
  const workoutKm = (records) => sessionOn(records, '2027-04-06', 'run').detail.km;
  const records = own({ tuneUps: [{ distance: 'HM', date: '2027-04-11' }] });
  expect(workoutKm(records)).toBeLessThanOrEqual(0.7 * workoutKm(usual));
});
