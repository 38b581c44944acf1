import { derivedId, plannedSessionSchema, RACE_DISTANCES } from '@rlt/records';
import fc from 'fast-check';

import { shortfallText } from '@/i18n/phrases/planFit';
import { buildProblemText } from '@/i18n/phrases/calendar';

import { applyEdits, EMPTY_RECORDS } from '../records/recordSet';
import { planOptionsFor, recommendPlan } from '../running/choosePlan';
import { typedResultEdit } from '../running/results';
import { totalKm } from '../running/runs';
import { conflictsIn } from '../schedule/conflicts';
import { calendarOf, currentEnrollment } from '../schedule/timeline';
import { mondayOf, plusDays, weekdayOf } from '../time/civil';
import { enroll } from './enroll';
import { build, tryBuild } from './testing/athletes';
import { limitFaults } from './testing/limits';

const RUNS = Number(process.env.SWEEP_RUNS ?? 200);
const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const anyRunner = fc.record({
  weeklyKm: fc.oneof(
    fc.nat(160),
    fc.nat(100).map((half) => half / 2),
  ),
  longShare: fc.integer({ min: 20, max: 50 }),
  distance: fc.constantFrom(...RACE_DISTANCES, null),
  day: fc.nat(6),
  daysLeft: fc.integer({ min: 21, max: 364 }),
  runsPerWeek: optional(fc.integer({ min: 2, max: 7 })),
  peak: optional(fc.constantFrom('gentler', 'bigger')),
  longRunDay: optional(fc.nat(6)),
  liftProgram: fc.constantFrom('5/3/1', '5x5', 'RSS'),
  /** Another plan than the recommended one. */
  pick: optional(fc.nat(20)),
});

function requestOf({ longShare, distance, day, daysLeft, liftProgram, pick, ...wishes }) {
  const today = plusDays('2027-01-04', day);
  const date = plusDays(today, daysLeft);
  const race = distance ? { id: derivedId('Race'), distance, date } : undefined;
  const longestKm = Math.min(36, Math.round((wishes.weeklyKm * longShare) / 10) / 10);
  const criteria = { today, race, liftProgram, preferences: { ...wishes, longestKm } };
  const offers = planOptionsFor(criteria);
  const offer =
    pick === undefined ? recommendPlan(offers, criteria)?.offer : offers[pick % offers.length];
  return offer && { ...criteria, plan: offer.plan, builtAt: `${today}T08:00:00.000Z` };
}

function taperStartOf({ today, race, plan }, { cutbacks }) {
  if (!race) return plusDays(mondayOf(today), 7 * 16);
  let monday = mondayOf(race.date);
  const weeks = plan.phases.filter((phase) => phase === 'taper').length + 1;
  for (let week = 1; week < weeks && cutbacks.includes(plusDays(monday, -7)); week++) {
    monday = plusDays(monday, -7);
  }
  // Before a race early in its week, race week starts in the week before.
  return weekdayOf(race.date) < 5 && monday === mondayOf(race.date) ? plusDays(monday, -7) : monday;
}

test('from 0 to 160 km a week, every plan keeps the limits and the conflict rule', () => {
  const seen = { built: 0, refused: 0 };
  fc.assert(
    fc.property(anyRunner, (runner) => {
      const request = requestOf(runner);
      if (!request) return;
      const outcome = enroll(EMPTY_RECORDS, request);
      seen[outcome.ok ? 'built' : 'refused']++;
      if (!outcome.ok) return expect(outcome.problem.code).toBe('tooFewRuns');

      const records = applyEdits(EMPTY_RECORDS, outcome.edits);
      const calendar = calendarOf(records);
      const faults = limitFaults(calendar, {
        ...request,
        ...request.preferences,
        startsLow: outcome.shortfalls.some(({ code }) => code === 'lowStart'),
        taperStart: taperStartOf(request, currentEnrollment(records)),
      });
      expect(faults).toEqual([]);
      expect(conflictsIn(calendar)).toEqual([]);
      expect(calendar[0].date).toBe(request.today);
      plannedSessionSchema.parse(calendar.at(-1));
    }),
    { seed: 14, numRuns: RUNS },
  );
  expect(seen.built).toBeGreaterThan(RUNS / 2);
  expect(seen.refused).toBeGreaterThan(0);
});

const runsOf = (records) => calendarOf(records).filter(({ kind }) => kind === 'run');
const weekKm = (records, monday) =>
  totalKm(runsOf(records).flatMap(({ date, detail }) => (mondayOf(date) === monday ? detail : [])));
const on45 = { weeklyKm: 45, longestKm: 18 };
const PEAK_WEEK = '2027-05-10';

test('a gentler and a bigger peak lie on either side of the usual one', () => {
  const peaks = ['gentler', undefined, 'bigger'].map((peak) =>
    weekKm(build({ preferences: { ...on45, peak } }).records, PEAK_WEEK),
  );
  expect(peaks).toEqual([54, 64, 74]);
});

test.each([2, 3, 4, 5, 6, 7])('%i runs a week are kept to', (runsPerWeek) => {
  const { records } = build({ preferences: { weeklyKm: 35, longestKm: 18, runsPerWeek } });
  const week = runsOf(records).filter(({ date }) => mondayOf(date) === '2027-03-01');
  expect(week).toHaveLength(runsPerWeek);
});

test('a marathon plan has every kind of workout, and a time trial only with no result', () => {
  const steps = (records) => JSON.stringify(runsOf(records).map(({ detail }) => detail));
  const wish = { today: '2026-12-07', preferences: on45 };
  const { records } = build(wish);
  for (const kind of ['strides', 'hills', 'timeTrial']) expect(steps(records)).toContain(kind);
  const having = (type, test) =>
    runsOf(records).filter(({ detail }) => detail.type === type && test(detail.steps ?? []));
  expect(having('tempo', (all) => all.length === 4).length).toBeGreaterThan(0);
  expect(having('long', (all) => all.some((step) => step.racePace))).toHaveLength(2);

  const raced = applyEdits(EMPTY_RECORDS, [
    typedResultEdit({ date: '2026-12-01', km: 5, timeSec: 1400 }),
  ]);
  expect(steps(build(wish, raced).records)).not.toContain('timeTrial');
});

test.each([
  [
    { preferences: { weeklyKm: 12, longestKm: 5 } },
    /Time is short.*A later date or a shorter race/,
  ],
  [
    {
      planId: '5k-intermediate-3',
      raceDate: '2027-02-27',
      preferences: { weeklyKm: 8, longestKm: 5, peak: 'bigger' },
    },
    /later/,
  ],
  [{ preferences: { weeklyKm: 25, longestKm: 14, runsPerWeek: 2, peak: 'bigger' } }, /Add a run/],
  [{ preferences: { weeklyKm: 30, longestKm: 12, runsPerWeek: 7 } }, /Run less often/],
  [
    {
      preferences: {
        weeklyKm: 65,
        longestKm: 23,
        runsPerWeek: 4,
        fixedRuns: [2, 5].map((weekday) => ({ weekday, type: 'easy', km: 5 })),
      },
    },
    /make a fixed run longer/,
  ],
  [{ preferences: { weeklyKm: 100, longestKm: 8 } }, /Check your longest run/],
  [{ preferences: { weeklyKm: 3, longestKm: 1, runsPerWeek: 6 } }, /goes up to 6/],
])('%j says where it falls short', (wish, message) => {
  expect(
    build(wish)
      .shortfalls.map((one) => shortfallText(one, 'km'))
      .join(),
  ).toMatch(message);
});

test('too few runs for the week are refused with what to change', () => {
  const outcome = tryBuild({ preferences: { weeklyKm: 110, longestKm: 28, runsPerWeek: 3 } });
  expect(buildProblemText(outcome.problem)).toMatch(/110 km a week takes 4 runs or more/);
});

describe('part-way through', () => {
  const first = build({ preferences: on45 }).records;
  const time = { today: '2027-03-08', builtAt: '2027-03-08T08:00:00.000Z' };

  test('a change of lifting leaves every run as it was', () => {
    const { records } = build({ ...time, preferences: on45, liftProgram: 'RSS' }, first);
    expect(weekKm(records, time.today)).toBe(weekKm(first, time.today));
    expect(weekKm(records, PEAK_WEEK)).toBe(64);
  });

  test.each([30, 45])('a refit to %i km climbs from there', (weeklyKm) => {
    const { edits } = build(
      { ...time, preferences: { weeklyKm, longestKm: 18 }, refits: true },
      first,
    );
    expect(Math.abs(weekKm(applyEdits(first, edits), time.today) - weeklyKm)).toBeLessThanOrEqual(
      4.5,
    );
  });
});
