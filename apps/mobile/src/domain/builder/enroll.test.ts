import { runPlanById } from '@/data/runPlans';
import { buildProblemText, buildWarningText } from '@/i18n/phrases/calendar';

import { EMPTY_RECORDS, type RecordSet } from '../records/recordSet';
import { seasonVolume } from '../running/seasonVolume';
import { weeklyKmOf } from '../running/volume';
import { positionOn } from '../schedule/position';
import { calendarOf, currentEnrollment } from '../schedule/timeline';
import { daysBetween, isWithin, plusDays, weekOf } from '../time/civil';
import { enroll } from './enroll';
import { previewOf } from './preview';
import {
  tryBuild,
  build,
  nameOf,
  DEFAULT_BUILD,
  weekIn,
  type BuildOptions,
} from './testing/athletes';

const runsIn = (records: RecordSet) => calendarOf(records).filter((one) => one.kind === 'run');

test('a Sunday race gets the plan week for week, then its recovery', () => {
  const { records, edits } = build();
  const weekKm = (week: number): number =>
    runsIn(records)
      .filter((run) => isWithin(run.date, weekOf(plusDays(DEFAULT_BUILD.today, 7 * week))))
      .reduce((km, { detail }) => km + (detail.type === 'race' ? 0 : detail.km), 0);
  const planned = weeklyKmOf(runPlanById(DEFAULT_BUILD.planId)!);
  expect(planned.map((_, week) => weekKm(week))).toEqual(planned);
  expect(positionOn(records, DEFAULT_BUILD.raceDate)).toMatchObject({ week: 18, phase: 'taper' });
  expect(daysBetween(DEFAULT_BUILD.raceDate, calendarOf(records).at(-1)!.date)).toBe(14);
  expect(edits.at(-1)?.type).toBe('Enrollment');
});

test('lifts keep their weekdays from week to week', () => {
  const lifts = calendarOf(build().records).filter(
    ({ kind, date }) => kind === 'lift' && date < '2027-05-31',
  );
  const slots = lifts.map(
    (lift) => `${nameOf(lift)} ${daysBetween(DEFAULT_BUILD.today, lift.date) % 7}`,
  );
  expect(new Set(slots).size).toBe(3);
});

test('with Tuesday, Thursday and Sunday key runs, 5×5 goes on those days', () => {
  const { records } = build({ planId: 'm-advanced-18', liftProgram: '5x5' });
  const week = weekIn(records, '2027-04-05');
  expect(week.map((day) => /^(tempo|interval|long)/.test(day))).toEqual(
    week.map((day) => day.includes('squat')),
  );
  expect(week.flatMap((day, weekday) => (day.includes('squat') ? weekday : []))).toEqual([1, 3, 6]);
});

test('a far race starts with a lead-in of base running and lifts', () => {
  const { records } = build({ today: '2026-12-16', preferences: { weeklyKm: 15 } });
  const leadIn = calendarOf(records).filter(({ date }) => date < DEFAULT_BUILD.today);
  expect(leadIn[0]?.date).toBe('2026-12-16');
  expect(leadIn.filter((one) => one.isHard).length).toBeGreaterThan(3);
  expect(leadIn.filter((one) => one.kind === 'lift').length).toBeGreaterThan(17);
  expect(positionOn(records, '2027-01-31')).toMatchObject({ week: null, phase: 'leadIn' });
});

test('a short first week holds only what usually falls in it, and one run to open on', () => {
  const { records } = build({ today: '2027-01-27' });
  expect(weekIn(records, '2027-01-27')).toEqual([
    '',
    '',
    'easy',
    'easy',
    'deadlift',
    'easy',
    'long',
  ]);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'the last days before a race on weekday %i are the same',
  (weekday) => {
    function lastDays(raceDate: string) {
      const out = ({ date }: { date: string }): number => daysBetween(date, raceDate);
      const runs = runsIn(build({ raceDate }).records).filter(
        (run) => out(run) >= 0 && out(run) <= 5,
      );
      // The workout may trade days with an easy run, to stay clear of the last long run.
      return { days: runs.map(out), km: runs.map((run) => run.detail.km).sort() };
    }
    const usual = lastDays(DEFAULT_BUILD.raceDate);
    expect(usual.days).toEqual([5, 3, 1, 0]);
    expect(lastDays(plusDays('2027-06-07', weekday))).toEqual(usual);
  },
);

test('a forced conflict is warned of once, on the first such lift', () => {
  const { warnings } = build({
    liftProgram: '5x5',
    preferences: { daysOff: [1, 2], longRunDay: 6 },
  });
  expect(warnings).toEqual([{ code: 'conflict', date: '2027-02-08', weeks: 16 }]);
  expect(buildWarningText(warnings[0]!)).toMatch(
    /^On Mondays you lift legs .* 16 weeks from Mon 8 Feb/,
  );
});

test.each<[Partial<BuildOptions>, RegExp]>([
  [{ raceDate: '2027-02-21', planId: '5k-beginner-3' }, /at least 3 weeks away/],
  [{ raceDate: '2028-02-01' }, /at most 52 weeks away/],
  [{ raceDate: '2027-02-30' }, /not a date/],
  [{ raceDate: '2027-05-30' }, /takes 18 weeks, and you have 17.*shorter race/],
  [{ preferences: { daysOff: [0, 1, 2, 3] } }, /runs on 4 days a week.*leave 3/],
  [{ preferences: { daysOff: [0, 1, 2, 3, 4, 5, 6] } }, /leave 0/],
  [{ preferences: { daysOff: [6], longRunDay: 6 } }, /Sunday is both/],
  [{ liftProgram: '5x5', preferences: { liftsPerWeek: 4 } }, /2 to 3 lifts a week/],
  [{ liftProgram: '5x5', preferences: { daysOff: [0, 1, 2] } }, /no room for 3 leg days/],
  [
    { planId: '5k-beginner-8', preferences: { daysOff: [0, 1, 3, 5], liftsPerWeek: 4 } },
    /4 lifts a week/,
  ],
  [
    { planId: 'm-advanced-18', preferences: { daysOff: [0, 1], longRunDay: 5 } },
    /no easy day between/,
  ],
])('%j is refused with what to change', (wish, message) => {
  const outcome = tryBuild(wish);
  expect(outcome.ok ? 'built' : buildProblemText(outcome.problem)).toMatch(message);
});

test('a plan for another distance is refused', () => {
  const outcome = enroll(EMPTY_RECORDS, {
    today: DEFAULT_BUILD.today,
    builtAt: '2027-02-01T08:00:00.000Z',
    race: { id: 'race', distance: 'HM', date: DEFAULT_BUILD.raceDate },
    plan: runPlanById(DEFAULT_BUILD.planId)!,
    liftProgram: '5x5',
  });
  expect(outcome).toEqual({ ok: false, problem: { code: 'wrongDistance', distance: 'HM' } });
});

test('with Sunday off and no long-run day, the long run is on Saturday', () => {
  const week = weekIn(build({ preferences: { daysOff: [6] } }).records, '2027-02-08');
  expect(week.slice(5)).toEqual(['long', '']);
});

test('a long run with no chosen day gives up Sunday to avoid a conflict', () => {
  const { records, warnings } = build({ liftProgram: '5x5', preferences: { daysOff: [1, 2] } });
  expect(warnings).toEqual([]);
  expect(currentEnrollment(records)?.preferences.longRunDay).toBe(5);
  expect(weekIn(records, '2027-02-08')[5]).toMatch(/^long/);
});

test('race-week runs that fall in the week before do not swell it', () => {
  const { records } = build({
    planId: '10k-intermediate-4',
    raceDate: '2027-02-26',
    preferences: { longRunDay: 5, daysOff: [3] },
  });
  const [, , closing] = seasonVolume(records, DEFAULT_BUILD.today, 4);
  expect(weekIn(records, '2027-02-15').at(-1)).not.toBe('');
  expect(closing?.plannedKm).toBeLessThanOrEqual(38);
  expect(closing?.plannedKm).toBeGreaterThan(33);
});

test('the light lift goes later, not next to the last leg day, when its usual days are off', () => {
  const preferences = { daysOff: [2, 3], longRunDay: 4, liftsPerWeek: 2 };
  const week = weekIn(build({ liftProgram: '5x5', preferences }).records, DEFAULT_BUILD.raceDate);
  expect(week.findIndex((day) => day.includes('bench/press'))).toBe(4);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'the preview of a plan has the weeks of its calendar, for a race on weekday %i',
  (weekday) => {
    const race = { distance: 'M' as const, date: plusDays('2027-05-31', weekday) };
    const { records } = build({ raceDate: race.date });
    const plan = runPlanById(DEFAULT_BUILD.planId)!;
    const { weeks, leadIn } = previewOf({
      ...DEFAULT_BUILD,
      plan,
      race,
      since: DEFAULT_BUILD.today,
    });
    const built = seasonVolume(records, DEFAULT_BUILD.today, 18).map((week) => week.plannedKm);
    expect(weeklyKmOf(weeks).slice(leadIn)).toEqual(built);
    expect(built[0]).toBe(weekday < 5 ? 35 : 32);
  },
);
