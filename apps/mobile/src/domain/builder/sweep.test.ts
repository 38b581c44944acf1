import { LIFT_PROGRAM_IDS, plannedSessionSchema, type RunPlanTemplate } from '@rlt/records';
import fc from 'fast-check';

import { allRunPlans, runPlanById } from '@/data/runPlans';

import { applyEdits, EMPTY_RECORDS, type RecordSet } from '../records/recordSet';
import { liftsPerWeekOptions, weeklyLifts } from '../lifting/rotation';
import { earliestRaceFor, raceDateSpan } from '../running/planDates';
import { runsInWeek } from '../running/volume';
import { conflictsIn, isKeyRun, isKeySession } from '../schedule/conflicts';
import { isHardRun, isRace, type DatedSession } from '../schedule/sessionSpec';
import { calendarOf } from '../schedule/timeline';
import { daysBetween, mondayOf, plusDays, weekdayOf } from '../time/civil';
import { tryBuild, build, DEFAULT_BUILD, type BuildOptions } from './testing/athletes';
import { fewestConflicts } from './testing/exhaustive';

const SEED = 20270201;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const plainWish = fc
  .record({
    plan: fc.constantFrom(...allRunPlans()),
    liftProgram: fc.constantFrom(...LIFT_PROGRAM_IDS),
    day: fc.nat(365),
    spare: fc.oneof({ arbitrary: fc.nat(20), weight: 5 }, { arbitrary: fc.nat(365), weight: 1 }),
  })
  .map(({ plan, liftProgram, day, spare }): BuildOptions => {
    const today = plusDays('2027-01-01', day);
    const { from, to } = raceDateSpan(today);
    const earliest = [earliestRaceFor(plan.weeks, today), from].sort()[1]!;
    const raceDate = [plusDays(earliest, spare), to].sort()[0]!;
    return { today, raceDate, planId: plan.id, liftProgram, preferences: {} };
  });

const anyWish = fc
  .tuple(plainWish, fc.subarray(WEEKDAYS, { minLength: 1, maxLength: 3 }), fc.nat(6), fc.nat(5))
  .map(([wish, daysOff, longRun, lifts]): BuildOptions => {
    const allowedDays = WEEKDAYS.filter((day) => !daysOff.includes(day));
    const options = liftsPerWeekOptions(wish.liftProgram);
    const preferences = {
      daysOff,
      longRunDay: allowedDays[longRun % allowedDays.length],
      liftsPerWeek: options[lifts % options.length],
    };
    return { ...wish, preferences };
  });

const inARow = (sessions: readonly DatedSession[]): DatedSession[] =>
  sessions.filter(
    ({ date }, index) => index > 0 && daysBetween(sessions[index - 1]!.date, date) < 2,
  );

/** Every way in which a first build breaks a rule that holds for any preferences. */
function faultsIn(
  records: RecordSet,
  { today, raceDate, preferences, ...wish }: BuildOptions,
): string[] {
  const sessions = calendarOf(records);
  const faults: string[] = [];
  const rule = (name: string, broken: readonly DatedSession[] | boolean): void => {
    if (broken === true || (broken && broken.length > 0))
      faults.push(`${name} ${JSON.stringify(broken)}`);
  };
  const isOff = (date: string): boolean => !!preferences.daysOff?.includes(weekdayOf(date));
  const out = ({ date }: DatedSession): number => daysBetween(date, raceDate);
  const runs = sessions.filter((one) => one.kind === 'run').filter((one) => !isRace(one));
  const lifts = sessions.filter((one) => one.kind === 'lift');

  rule(
    'before today',
    sessions.filter(({ date }) => date < today),
  );
  rule('empty first day', !isOff(today) && sessions[0]?.date !== today);
  rule(
    'race day',
    sessions
      .filter((one) => !out(one))
      .map(isRace)
      .join() !== 'true',
  );
  rule(
    'day off',
    [...runs, ...lifts].filter(({ date }) => isOff(date)),
  );
  rule('two of a kind', new Set(sessions.map((one) => one.kind + one.date)).size < sessions.length);
  rule('key runs in a row', inARow(sessions.filter(isKeySession)));
  rule('legs in a row', inARow(lifts.filter((lift) => lift.lowerBody)));
  rule(
    'isHard',
    runs.filter((run) => run.isHard !== isHardRun(run.detail)),
  );

  const longRuns = runs.filter((run) => run.detail.type === 'long');
  rule(
    'long-run day',
    longRuns.filter((run) => weekdayOf(run.date) !== (preferences.longRunDay ?? 6)),
  );
  rule(
    'late long run',
    longRuns.filter((run) => out(run) > 0 && out(run) < 6),
  );
  rule(
    'late workout',
    runs.filter((run) => run.isHard && out(run) > 0 && out(run) < 3),
  );

  const before = lifts.filter((lift) => out(lift) > 0);
  rule(
    'legs near the race',
    before.filter((lift) => lift.lowerBody && out(lift) <= 5),
  );
  rule(
    'no taper',
    before.filter((lift) => out(lift) <= 14 && !/noMax|raceWeek/.test(`${lift.detail.taper}`)),
  );
  const training = runs.filter((run) => out(run) > 0);
  const longest = Math.max(...training.map((run) => run.detail.km));
  const peaks = training.filter((run) => run.detail.km === longest);
  const peakWeeks = peaks.map(({ date }) => mondayOf(date));
  rule(
    'peak week',
    before.filter((lift) => peakWeeks.includes(mondayOf(lift.date)) && !lift.detail.taper),
  );
  if (wish.planId.startsWith('m-'))
    rule('last longest run', out(peaks.at(-1)!) < 20 || out(peaks.at(-1)!) > 27);

  const hasLiftDay = WEEKDAYS.some(
    (day) => day <= weekdayOf(raceDate) - 2 && !preferences.daysOff?.includes(day),
  );
  const raceWeek = before.filter((lift) => lift.date >= mondayOf(raceDate));
  rule(
    'race-week lift',
    raceWeek.map((lift) => out(lift) >= 2 && lift.detail.taper).join() !==
      (hasLiftDay ? 'raceWeek' : ''),
  );

  const slots = weeklyLifts(wish.liftProgram, preferences).length;
  for (
    let monday = mondayOf(plusDays(today, 6));
    plusDays(monday, 12) <= raceDate;
    monday = plusDays(monday, 7)
  ) {
    const sunday = plusDays(monday, 6);
    const count = before.filter(({ date }) => date >= monday && date <= sunday).length;
    rule(`lifts in the week of ${monday}`, count !== slots);
  }
  return faults;
}

function fewestFor(plan: RunPlanTemplate, { liftProgram, preferences }: BuildOptions): number[] {
  const { daysOff = [], longRunDay = 6 } = preferences;
  const days = WEEKDAYS.filter((day) => !daysOff.includes(day));
  const slots = weeklyLifts(liftProgram, preferences);
  return plan.phases
    .map((_, week) => runsInWeek(plan, week + 1))
    .slice(0, -1)
    .map((runs) =>
      Math.max(runs.length, slots.length) > days.length
        ? Infinity
        : fewestConflicts({
            days,
            longRunDay: runs.some((run) => run.type === 'long') ? longRunDay : null,
            hardRuns: runs.filter((run) => isKeyRun(run) && run.type !== 'long').length,
            legDays: slots.filter((slot) => slot.lowerBody).length,
          }),
    );
}

test('with default preferences, any plan, program and dates give no conflict and break no rule', () => {
  fc.assert(
    fc.property(plainWish, (wish) => {
      const { records, warnings } = build(wish);
      expect(conflictsIn(calendarOf(records))).toEqual([]);
      expect(warnings).toEqual([]);
      expect(faultsIn(records, wish)).toEqual([]);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test('with any preferences, the rules hold and a conflict stays only where no legal week exists', () => {
  const seen = { built: 0, forced: 0, refused: 0 };
  fc.assert(
    fc.property(anyWish, (wish) => {
      const fewest = Math.max(...fewestFor(runPlanById(wish.planId)!, wish));
      const outcome = tryBuild(wish);
      expect(outcome.ok).toBe(fewest < Infinity);
      if (!outcome.ok) return void seen.refused++;

      const records = applyEdits(EMPTY_RECORDS, outcome.edits);
      expect(faultsIn(records, wish)).toEqual([]);
      const liftDays = conflictsIn(calendarOf(records)).map(({ lift }) => lift.date);
      if (fewest === 0) expect(liftDays).toEqual([]);
      expect(outcome.warnings).toHaveLength(new Set(liftDays.map(weekdayOf)).size);
      for (const { date } of outcome.warnings) expect(liftDays).toContain(date);
      seen[liftDays.length ? 'forced' : 'built']++;
    }),
    { seed: SEED, numRuns: 400 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(3);
});

describe.each(['m-intermediate-18', 'm-advanced-18'])('every choice of days for %s', (planId) => {
  const plan = runPlanById(planId)!;
  const everyDaysOff = Array.from({ length: 128 }, (_, set) =>
    WEEKDAYS.filter((day) => set & (1 << day)),
  ).filter((days) => days.length <= 3);

  test.each([
    ['5x5', 3],
    ['5/3/1', 4],
  ] as const)(
    'leaves each week the fewest conflicts that it can have, with %s',
    (liftProgram, liftsPerWeek) => {
      for (const daysOff of everyDaysOff) {
        for (const longRunDay of WEEKDAYS.filter((day) => !daysOff.includes(day))) {
          const wish = {
            ...DEFAULT_BUILD,
            planId,
            liftProgram,
            preferences: { daysOff, longRunDay, liftsPerWeek },
          };
          const fewest = fewestFor(plan, wish);
          const outcome = tryBuild(wish);
          expect([wish, outcome.ok]).toEqual([wish, !fewest.includes(Infinity)]);
          if (!outcome.ok) continue;

          const calendar = calendarOf(applyEdits(EMPTY_RECORDS, outcome.edits));
          const found = fewest.map(() => 0);
          for (const { run } of conflictsIn(calendar)) {
            found[Math.floor(daysBetween(DEFAULT_BUILD.today, run.date) / 7)]!++;
          }
          // A Sunday run's conflict depends on the week after it, so that week's limits count too.
          const over = found.filter(
            (count, week) => count > Math.max(fewest[week]!, fewest[week + 1] ?? 0),
          );
          expect([wish, over]).toEqual([wish, []]);
        }
      }
    },
  );
});

test('every record of a build is valid, and the same input gives the same records', () => {
  fc.assert(
    fc.property(plainWish, (wish) => {
      const { edits, records } = build(wish);
      expect(build(wish).edits).toEqual(edits);
      expect(records.PlannedSession).toHaveLength(edits.length - 2);
      for (const session of records.PlannedSession) plannedSessionSchema.parse(session);
    }),
    { seed: SEED, numRuns: 20 },
  );
});
