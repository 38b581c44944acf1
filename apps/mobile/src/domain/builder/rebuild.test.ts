import { LIFT_PROGRAM_IDS } from '@rlt/records';
import fc from 'fast-check';

import { setSessionChoice } from '../day/choices';
import { applyEdits, type RecordSet } from '../records/recordSet';
import { invertEdits } from '../records/testing/invertEdits';
import { conflictsIn } from '../schedule/conflicts';
import { proposeMove } from '../schedule/moves';
import type { SessionSpec } from '../schedule/sessionSpec';
import { positionOn } from '../schedule/position';
import { calendarOf, currentEnrollment, raceOf } from '../schedule/timeline';
import { plusDays } from '../time/civil';
import {
  tryBuild,
  build,
  nameOf,
  sessionOn,
  DEFAULT_BUILD,
  weekIn,
  withLogs,
} from './testing/athletes';

// Week 5 runs from Monday 1 March: press; a hard run with squat and bench; rest; easy; deadlift; easy; long.
const first = build().records;
const doneBefore = (today: string, records = first): RecordSet =>
  withLogs(records, ({ date }) => date < today);

const outline = (records: RecordSet): string[] =>
  calendarOf(records).map((one) => `${one.date} ${JSON.stringify(one.detail)}`);

function moved(
  records: RecordSet,
  today: string,
  from: string,
  kind: SessionSpec['kind'],
  to: string,
): RecordSet {
  const outcome = proposeMove(records, today, sessionOn(records, from, kind).id, to);
  if (outcome.verdict === 'refused') throw new Error(outcome.reason);
  return applyEdits(records, outcome.askedEdits);
}

test('the same choices on any later day give the same calendar, logged or not', () => {
  const started = { ...DEFAULT_BUILD, today: '2027-01-13' };
  fc.assert(
    fc.property(
      fc.constantFrom(...LIFT_PROGRAM_IDS),
      fc.nat(6),
      fc.integer({ min: 1, max: 160 }),
      fc.boolean(),
      (liftProgram, later, days, isLogged) => {
        const wish = { ...started, liftProgram, raceDate: plusDays(DEFAULT_BUILD.raceDate, later) };
        const today = plusDays(wish.today, days);
        const before = withLogs(build(wish).records, ({ date }) => isLogged && date <= today);
        expect(outline(build({ ...wish, today }, before).records)).toEqual(outline(before));
      },
    ),
    { seed: 5, numRuns: 120 },
  );
});

test('a new plan joins at the current week, and keeps every log and past day', () => {
  const today = '2027-03-04';
  const before = doneBefore(today);
  const { records } = build({ today, planId: 'm-advanced-18', liftProgram: '5x5' }, before);
  const past = (one: RecordSet) => calendarOf(one).filter(({ date }) => date < today);
  expect(past(records)).toEqual(past(before));
  expect(records.SessionLog).toBe(before.SessionLog);
  expect(positionOn(records, today)?.week).toBe(5);
  expect(records.Enrollment.map(({ status }) => status)).toEqual(['ended', 'active']);
  const unseen = records.PlannedSession.filter((one) => !calendarOf(records).includes(one));
  expect(unseen.map(({ date }) => date)).toEqual([today]);
});

test('stopped after any edit, a rebuild shows the old plan whole or the new one', () => {
  const today = '2027-03-04';
  const { edits, records } = build({ today, raceDate: '2027-06-13' }, first);
  const seen = (one: RecordSet): string =>
    JSON.stringify([calendarOf(one), raceOf(one, currentEnrollment(one))]);
  const switchAt = edits.findIndex(({ type }) => type === 'Enrollment');
  const [old, rebuilt] = [seen(first), seen(records)];
  edits.forEach((_, last) => {
    expect(seen(applyEdits(first, edits.slice(0, last + 1)))).toBe(last < switchAt ? old : rebuilt);
  });
  expect(seen(applyEdits(records, invertEdits(first, edits)))).toBe(old);
});

test('a rebuild governs even when the clock has gone back', () => {
  const later = build({ today: '2027-03-04' }, first).records;
  const { records } = build({ today: '2027-03-03', liftProgram: 'RSS' }, later);
  expect(currentEnrollment(records)?.liftProgramId).toBe('RSS');
});

test('a long run that was done early is not planned again', () => {
  const early = doneBefore(
    '2027-03-05',
    moved(first, '2027-03-01', '2027-03-07', 'run', '2027-03-04'),
  );
  const { records } = build({ today: '2027-03-05', preferences: { longRunDay: 5 } }, early);
  expect(weekIn(records, '2027-03-05').join(' ').match(/long/g)).toHaveLength(1);
});

test("yesterday's long run keeps legs and hard runs off today, across Sunday to Monday", () => {
  const today = '2027-03-08';
  for (const longRunDay of [0, 1, 2, 3, 4, 5]) {
    const wish = { today, liftProgram: '5x5' as const, preferences: { longRunDay } };
    const { records } = build(wish, doneBefore(today));
    expect(weekIn(records, today)[0]).not.toMatch(/squat|long|tempo|interval/);
    expect(conflictsIn(calendarOf(records))).toEqual([]);
  }
});

test('the 3 to 52 week limit applies only to a new race date, and a near race can be put off', () => {
  const today = '2027-05-27';
  expect(tryBuild({ today, liftProgram: 'RSS' }, first).ok).toBe(true);
  expect(tryBuild({ today: '2027-06-09', liftProgram: 'RSS' }, first).ok).toBe(true);
  expect(tryBuild({ today, raceDate: '2027-06-13' }, first).ok).toBe(true);
  expect(tryBuild({ today, planId: 'hm-intermediate-12' }, first).ok).toBe(true);
  expect(tryBuild({ today, raceDate: '2027-06-05' }, first)).toEqual({
    ok: false,
    problem: { code: 'raceDate', problem: 'tooSoon' },
  });
});

test.each(['2027-06-06', '2027-06-08'])(
  "the next race's lead-in, set on %s, waits for the recovery",
  (today) => {
    const wish = { today, raceDate: '2027-10-17', planId: 'hm-intermediate-12' };
    const { records } = build(
      wish,
      withLogs(first, ({ date }) => date === DEFAULT_BUILD.raceDate),
    );
    const recovery = (one: RecordSet) => outline(one).filter((line) => line < '2027-06-21');
    expect(recovery(records)).toEqual(recovery(first));
    expect(weekIn(records, '2027-06-21').at(-1)).toBe('long');
  },
);

test('the recovery keeps its name and its lifts through further changes to the next plan', () => {
  const next = { today: '2027-06-07', raceDate: '2027-10-17', planId: 'hm-intermediate-12' };
  const picked = build({ ...next, liftProgram: 'RSS' }, first).records;
  const { records } = build({ ...next, today: '2027-06-08', planId: 'hm-beginner-12' }, picked);
  const recovery = (one: RecordSet) => outline(one).filter((line) => line < '2027-06-21');
  expect(recovery(picked)).toEqual(recovery(first));
  expect(recovery(records)).toEqual(recovery(first));
  expect(positionOn(records, '2027-06-20')).toMatchObject({ phase: 'recovery', daysToRace: 119 });
  expect(positionOn(records, '2027-06-21')?.phase).toBe('leadIn');
});

test("today's undone adjustment stays undone", () => {
  const today = '2027-03-02';
  const before = applyEdits(first, [
    setSessionChoice(first, sessionOn(first, today, 'run'), { undone: true }),
  ]);
  const { records } = build({ today, preferences: { daysOff: [2] } }, before);
  const { id } = sessionOn(records, today, 'run');
  expect(records.SessionChoice.find((one) => one.plannedSessionId === id)?.undone).toBe(true);
});

describe('manual moves', () => {
  const today = '2027-03-03';
  const longOnSaturday = moved(
    moved(first, today, '2027-03-13', 'run', '2027-03-10'),
    today,
    '2027-03-14',
    'run',
    '2027-03-13',
  );

  test('are made again on another plan', () => {
    const { records, moves } = build({ today, planId: 'm-beginner-18' }, longOnSaturday);
    expect(weekIn(records, '2027-03-13').slice(5)).toEqual(['long', '']);
    expect(sessionOn(records, '2027-03-13', 'run')).toMatchObject({
      status: 'moved',
      movedFrom: '2027-03-14',
    });
    expect(moves.kept).toBeGreaterThan(0);
  });

  test('are given up on a day that is now a day off', () => {
    const { records, moves } = build({ today, preferences: { daysOff: [5] } }, longOnSaturday);
    expect(weekIn(records, '2027-03-13').slice(5)).toEqual(['', 'long']);
    expect(moves.dropped).toBeGreaterThan(0);
  });

  test('are given up when they would now make a conflict', () => {
    const { records } = build({ today, liftProgram: '5x5' }, longOnSaturday);
    expect(conflictsIn(calendarOf(records))).toEqual([]);
  });

  test('keep a conflict that the athlete chose, without a warning', () => {
    const before = moved(first, today, '2027-03-12', 'lift', '2027-03-10');
    const { records, warnings } = build({ today }, before);
    expect(conflictsIn(calendarOf(records)).map(({ lift }) => lift.date)).toEqual(['2027-03-10']);
    expect(warnings).toEqual([]);
  });

  test('keep a missed session that was moved up from a day now past', () => {
    const before = moved(first, today, '2027-03-01', 'lift', '2027-03-04');
    const { records } = build({ today, planId: 'm-beginner-18' }, before);
    expect(nameOf(sessionOn(records, '2027-03-04', 'lift'))).toBe('press');
    expect(weekIn(records, today).join(' ').match(/press/g)).toHaveLength(1);
  });
});
