import fc from 'fast-check';

import { ownRun } from '../running/ownRun';
import { conflictsIn } from '../schedule/conflicts';
import { isHardRun } from '../schedule/sessionSpec';
import { plusDays, weekdayOf } from '../time/civil';
import { withOwnWeek } from './ownWeek';
import { placeBlocks } from './placeBlocks';
import { findRoutine, trainingWeek } from './routine';
import { fewestConflicts } from './testing/exhaustive';

const MONDAY = '2027-02-01';
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const rarely = (arbitrary, usual) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 2 }, { arbitrary, weight: 1 });

const anyWeek = fc.record({
  runs: fc.constantFrom(2, 3, 3, 4, 4, 5, 6, 7),
  workouts: fc.nat(2),
  lifts: fc.array(fc.constantFrom('squat', 'bench'), { minLength: 1, maxLength: 6, size: 'max' }),
  daysOff: rarely(fc.subarray(WEEKDAYS, { maxLength: 2 }), []),
  liftDays: rarely(fc.subarray(WEEKDAYS, { minLength: 2 }), []),
  oneSessionADay: fc.boolean(),
  longRunDay: fc.option(fc.nat(6), { nil: undefined, freq: 2 }),
  fixedRuns: fc.array(
    fc.record({
      weekday: fc.nat(6),
      type: fc.constantFrom('easy', 'tempo', 'interval'),
      km: fc.constant(8),
    }),
    { maxLength: 2 },
  ),
});

test('for 2 to 7 runs and 1 to 6 lifts, with any choices, the search agrees with a plain one', () => {
  const seen = { clear: 0, forced: 0, refused: 0 };
  fc.assert(
    fc.property(anyWeek, ({ runs, workouts, lifts, ...chosen }) => {
      const hard = Math.min(workouts, runs - 1);
      const week = [
        ...[1, 3, 5, 2, 4, 0].slice(0, runs - 1).map((dayIndex, index) => ({
          ...ownRun({ type: index < hard ? 'tempo' : 'easy', km: 8 }),
          dayIndex,
        })),
        { ...ownRun({ type: 'long', km: 14 }), dayIndex: 6 },
      ];
      const routine = lifts.map((exercise) => [{ exercise, sets: 3, reps: 8, kg: 60 }]);
      const preferences = { ...chosen, routine, liftsPerWeek: lifts.length };

      const days = WEEKDAYS.filter((day) => !chosen.daysOff.includes(day));
      const fixedHard = chosen.fixedRuns.filter(isHardRun).map(({ weekday }) => weekday);
      const fixedEasy = chosen.fixedRuns
        .filter((run) => !isHardRun(run))
        .map(({ weekday }) => weekday);
      const freeRuns = Math.max(0, runs - 1 - chosen.fixedRuns.length);
      const hardRuns = Math.min(freeRuns, Math.max(0, hard - fixedHard.length));
      const legDays = lifts.filter((lift) => lift === 'squat').length;
      const demand = {
        ...{ days, fixedHard, fixedEasy, hardRuns, legDays },
        easyRuns: freeRuns - hardRuns,
        upperDays: lifts.length - legDays,
        gymDays: chosen.liftDays.length ? chosen.liftDays : days,
        oneSessionADay: chosen.oneSessionADay,
      };
      const longRunDays = chosen.longRunDay === undefined ? days : [chosen.longRunDay];
      const fewest = Math.min(
        ...longRunDays.map((longRunDay) => fewestConflicts({ ...demand, longRunDay })),
      );

      const found = findRoutine([week], 'own', preferences);
      expect('code' in found).toBe(fewest === Infinity);
      if ('code' in found) return void seen.refused++;

      const weeks = [0, 7, 14, 21, 28].map((day) =>
        trainingWeek(found, plusDays(MONDAY, day), week),
      );
      const input = {
        from: plusDays(MONDAY, -1),
        isFirstDay: false,
        keptSessions: [],
        counted: [],
      };
      const sessions = placeBlocks(withOwnWeek(weeks, { preferences, since: MONDAY }), input);
      const placed = sessions.filter(({ kind }) => kind === 'lift');
      expect(placed).toHaveLength(5 * lifts.length);
      expect(sessions).toHaveLength(5 * (lifts.length + 1 + freeRuns + chosen.fixedRuns.length));
      expect(placed.filter(({ date }) => !demand.gymDays.includes(weekdayOf(date)))).toEqual([]);
      expect(conflictsIn(sessions).length).toBeLessThanOrEqual(5 * fewest);
      seen[fewest ? 'forced' : 'clear']++;
    }),
    { seed: 20270208, numRuns: Number(process.env.SWEEP ?? 1) * 1500 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});
