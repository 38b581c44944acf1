import { LIFT_PROGRAM_IDS, plannedSessionSchema } from '@rlt/records';
import fc from 'fast-check';

import { allRunPlans } from '@/data/runPlans';
import { buildProblemText } from '@/i18n/phrases/calendar';

import { applyEdits, EMPTY_RECORDS } from '../records/recordSet';
import { earliestRaceFor, raceDateSpan } from '../running/planDates';
import { totalKm } from '../running/runs';
import { conflictsIn, isKeySession } from '../schedule/conflicts';
import { isRace, isTuneUp } from '../schedule/sessionSpec';
import { calendarOf } from '../schedule/timeline';
import { daysBetween, mondayOf, plusDays, weekdayOf } from '../time/civil';
import { tryBuild, withLogs } from './testing/athletes';
import { effortFaults } from './testing/limits';

const RUNS = Number(process.env.SWEEP ?? 1) * 120;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DAYS_AFTER = { '5K': 2, '10K': 3, HM: 5 };
const rarely = (arbitrary, usual) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 2 }, { arbitrary, weight: 1 });

const anyWish = fc
  .record({
    plan: fc.constantFrom(...allRunPlans()),
    liftProgram: fc.constantFrom(...LIFT_PROGRAM_IDS.filter((id) => id !== 'own')),
    day: fc.nat(365),
    spare: fc.oneof(fc.nat(20), fc.nat(250)),
    weeklyKm: fc.nat(160),
    longShare: fc.constantFrom(0.25, 0.33, 0.45),
    tuneUps: fc.array(fc.tuple(fc.constantFrom('5K', '10K', 'HM'), fc.nat(999)), { maxLength: 4 }),
    chosen: fc.record({
      runsPerWeek: rarely(fc.integer({ min: 2, max: 7 }), undefined),
      liftsPerWeek: fc.constantFrom(2, 3),
      daysOff: rarely(fc.subarray(WEEKDAYS, { maxLength: 2 }), []),
      liftDays: rarely(fc.subarray(WEEKDAYS, { minLength: 3 }), []),
      oneSessionADay: rarely(fc.constant(true), false),
      fixedRuns: fc.uniqueArray(
        fc.record({
          weekday: fc.nat(6),
          type: fc.constantFrom('easy', 'tempo', 'interval', 'long'),
          km: fc.integer({ min: 3, max: 18 }),
        }),
        { maxLength: 2, selector: ({ weekday }) => weekday },
      ),
    }),
  })
  .map(({ plan, liftProgram, day, spare, weeklyKm, longShare, tuneUps, chosen }) => {
    const today = plusDays('2027-01-01', day);
    const { from, to } = raceDateSpan(today);
    const earliest = [earliestRaceFor(plan.weeks, today), from].sort()[1];
    const raceDate = [plusDays(earliest, spare), to].sort()[0];
    const preferences = {
      ...chosen,
      weeklyKm,
      longestKm: Math.min(32, Math.round(weeklyKm * longShare)),
      tuneUps: tuneUps.map(([distance, days]) => ({
        distance,
        date: plusDays(today, days % daysBetween(today, raceDate)),
      })),
    };
    return { today, raceDate, planId: plan.id, liftProgram, preferences };
  });

const inARow = (sessions) =>
  sessions.filter(({ date }, at) => at > 0 && daysBetween(sessions[at - 1].date, date) < 2);

function placingFaults(sessions, { today, raceDate, preferences }) {
  const { tuneUps, fixedRuns, daysOff, liftDays, oneSessionADay } = preferences;
  const lifts = sessions.filter(({ kind }) => kind === 'lift');
  const slots = sessions.map(({ kind, date }) => (oneSessionADay ? date : kind + date));
  const isNear = (date, after = DAYS_AFTER) =>
    tuneUps.some((race) => {
      const days = daysBetween(race.date, date);
      return days >= -2 && days <= after[race.distance];
    });
  const usualDays = Array.from({ length: daysBetween(today, raceDate) - 6 }, (_, day) =>
    plusDays(today, day),
  ).filter((date) => !isNear(date));
  const holds = (date, { type }) =>
    sessions.some(
      (run) =>
        run.date === date && run.kind === 'run' && (run.detail.fixed || run.detail.type === type),
    );
  return {
    doubled: sessions.filter((_, at) => slots.indexOf(slots[at]) < at),
    onDayOff: sessions.filter((one) => !isRace(one) && daysOff.includes(weekdayOf(one.date))),
    offGymDay: lifts.filter(({ date }) => liftDays.length && !liftDays.includes(weekdayOf(date))),
    keyRunsInARow: inARow(sessions.filter(isKeySession)),
    legsInARow: inARow(lifts.filter(({ lowerBody }) => lowerBody)),
    lostTuneUps: tuneUps.filter(
      ({ date }) => !sessions.some((one) => one.date === date && isTuneUp(one)),
    ),
    heavyNearTuneUp: sessions.filter(
      (one) => !isRace(one) && (one.lowerBody || isKeySession(one)) && isNear(one.date),
    ),
    lostFixedRuns: fixedRuns
      .filter(({ type }) => type !== 'long')
      .flatMap((fixed) =>
        usualDays.filter((date) => weekdayOf(date) === fixed.weekday && !holds(date, fixed)),
      ),
  };
}

function growthFaults(sessions, { today, raceDate, preferences: { weeklyKm, longestKm } }) {
  const runs = sessions.filter(({ kind, date }) => kind === 'run' && date < raceDate);
  const known = [{ date: plusDays(today, -1), detail: { km: Math.max(longestKm, 1.5) } }, ...runs];
  const spikes = runs.filter(({ date, detail }) => {
    const month = known.filter((run) => run.date < date && daysBetween(run.date, date) <= 30);
    const longest = Math.max(...month.map((run) => run.detail.km));
    return detail.type !== 'race' && detail.km > Math.max(longest * 1.1, longest + 1.5) + 1e-6;
  });

  const [jumps, longHeavy] = [[], []];
  let highest = Math.max(weeklyKm, 6);
  for (
    let monday = mondayOf(plusDays(today, 6));
    plusDays(monday, 13) <= raceDate;
    monday = plusDays(monday, 7)
  ) {
    const week = runs.filter(({ date }) => date >= monday && date < plusDays(monday, 7));
    const km = totalKm(week.map(({ detail }) => detail));
    const trained = totalKm(week.filter((run) => !isRace(run)).map(({ detail }) => detail));
    if (trained > highest + Math.min(10, Math.max(3, highest * 0.15)) + 1e-6)
      jumps.push([monday, km, highest]);
    highest = Math.max(highest, km);
    const long = week.find(({ detail }) => detail.type === 'long');
    if (week.length >= 4 && long?.detail.km > km / 2 + 1e-6) longHeavy.push([monday, km]);
  }
  return { spikes, jumps, longHeavy };
}

const found = (faults) => Object.entries(faults).filter(([, broken]) => broken.length > 0);

test('with any tune-ups and any week of one’s own, every rule and limit holds', () => {
  const seen = { built: 0, refused: 0 };
  fc.assert(
    fc.property(anyWish, (wish) => {
      const outcome = tryBuild(wish);
      seen[outcome.ok ? 'built' : 'refused']++;
      if (!outcome.ok)
        return void expect(buildProblemText(outcome.problem)).toMatch(/^[^{]+\. [A-Z][^{]+\.$/);

      const sessions = calendarOf(applyEdits(EMPTY_RECORDS, outcome.edits));
      expect(found({ ...placingFaults(sessions, wish), ...growthFaults(sessions, wish) })).toEqual(
        [],
      );
      expect(effortFaults(sessions)).toEqual([]);
      const forced = new Set(conflictsIn(sessions).map(({ lift }) => weekdayOf(lift.date)));
      expect(outcome.warnings.filter(({ code }) => code === 'conflict')).toHaveLength(forced.size);
      for (const session of sessions.filter(isKeySession)) plannedSessionSchema.parse(session);
    }),
    { seed: 20270215, numRuns: RUNS },
  );
  expect(seen.built).toBeGreaterThan(RUNS / 3);
  expect(seen.refused).toBeGreaterThan(RUNS / 20);
});

test('a rebuild on any day keeps them all, and breaks no rule', () => {
  fc.assert(
    fc.property(anyWish, fc.nat(999), (wish, days) => {
      const first = tryBuild(wish);
      if (!first.ok) return;
      const today = plusDays(wish.today, days % daysBetween(wish.today, wish.raceDate));
      const trained = withLogs(applyEdits(EMPTY_RECORDS, first.edits), ({ date }) => date < today);
      const { preferences } = trained.Enrollment[0];
      const sessions = calendarOf(
        applyEdits(trained, tryBuild({ ...wish, today, preferences }, trained).edits),
      );
      expect(found(placingFaults(sessions, wish))).toEqual([]);
      expect(growthFaults(sessions, wish).spikes).toEqual([]);
    }),
    { seed: 20270216, numRuns: RUNS / 2 },
  );
});
