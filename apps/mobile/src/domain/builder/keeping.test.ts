import { runPlanById } from '@/data/runPlans';

import { derivedRecordsOf } from '../day/derivedRecords';
import { applyEdits, deleteRecord, putRecord } from '../records/recordSet';
import { currentChoices, undoPlanChange } from '../running/changePlan';
import { seasonWeeks } from '../running/seasonVolume';
import { proposeMove } from '../schedule/moves';
import { planSpan } from '../schedule/overview';
import { calendarOf } from '../schedule/timeline';
import { build, sessionOn, DEFAULT_BUILD, weekIn, withLogs } from './testing/athletes';

// Week 5 runs from Monday 1 March: press; a hard run with squat and bench; rest; easy; deadlift; easy; long.
const first = build().records;
const [TUESDAY, WEDNESDAY, THURSDAY] = ['2027-03-02', '2027-03-03', '2027-03-04'];

const withoutLogs = (records) =>
  applyEdits(
    records,
    records.SessionLog.map(({ id }) => deleteRecord('SessionLog', id)),
  );
const runsOn = (records, ...dates) =>
  calendarOf(records)
    .filter(({ kind, date }) => kind === 'run' && dates.includes(date))
    .map(({ date }) => date);

describe('a session that was logged before a rebuild', () => {
  const today = TUESDAY;
  const logged = withLogs(first, ({ date }) => date === today);

  test('shows once, and is to do again when its log is deleted', () => {
    const once = build({ today, planId: 'm-beginner-18' }, logged).records;
    const twice = build({ today, liftProgram: 'RSS' }, once).records;
    for (const records of [once, twice, withoutLogs(once), withoutLogs(twice)]) {
      expect(weekIn(records, today)[1]).toBe(weekIn(first, today)[1]);
    }
    expect(sessionOn(twice, today, 'run')).toEqual(sessionOn(first, today, 'run'));
  });

  test('stays in the calendar when it was done early and its log is deleted', () => {
    const [log] = withLogs(first, ({ date }) => date === '2027-03-07').SessionLog;
    const early = applyEdits(first, [putRecord('SessionLog', { ...log, date: WEDNESDAY })]);
    for (const days of [[WEDNESDAY], [THURSDAY], [WEDNESDAY, THURSDAY]]) {
      const records = days.reduce((sofar, day) => build({ today: day }, sofar).records, early);
      for (const each of [records, withoutLogs(records)]) {
        expect(weekIn(each, today).join(' ').match(/long/g)).toHaveLength(1);
      }
    }
  });
});

describe('a missed run that was moved to today', () => {
  const today = WEDNESDAY;
  const { askedEdits } = proposeMove(first, today, sessionOn(first, TUESDAY, 'run').id, today);
  const moved = applyEdits(first, askedEdits);

  test.each(['2027-06-05', '2027-06-07'])('stays there when the race moves to %s', (raceDate) => {
    const { records, moves } = build({ today, raceDate }, moved);
    expect(runsOn(records, TUESDAY, today)).toEqual([today]);
    expect(sessionOn(records, today, 'run').detail).toEqual(sessionOn(moved, today, 'run').detail);
    expect(moves).toEqual({ kept: 1, dropped: 0 });
  });

  test('goes back to its own day when the new plan has no place for it, until that is undone', () => {
    const { records } = build({ today, preferences: { daysOff: [2] } }, moved);
    expect(runsOn(records, TUESDAY, today)).toEqual([TUESDAY]);
    expect(sessionOn(records, TUESDAY, 'run').movedFrom).toBeUndefined();

    const old = currentChoices(moved, runPlanById, today);
    const undo = undoPlanChange(moved, records, { ...old, today, builtAt: `${today}T09:00:00Z` });
    expect(runsOn(applyEdits(records, undo.edits), TUESDAY, today)).toEqual([today]);
  });
});

test('the finished weeks stay in the plan and its chart when the race moves two weeks', () => {
  const today = '2027-03-16';
  const trained = withLogs(first, ({ date }) => date < today);
  const { records } = build({ today, raceDate: '2027-06-20' }, trained);
  expect(planSpan(records, today).from).toBe(DEFAULT_BUILD.today);
  const weeks = seasonWeeks(records, today);
  expect(weeks).toHaveLength(20);
  expect(weeks.slice(0, 6)).toEqual(seasonWeeks(trained, today).slice(0, 6));
  expect(weeks.at(-1).week).toBe(18);
});

test('the plan for the next race starts afresh', () => {
  const next = { today: '2027-06-08', raceDate: '2027-10-17', planId: 'hm-intermediate-12' };
  const { records } = build(next, first);
  expect(planSpan(records, next.today).from).toBe(next.today);
  expect(seasonWeeks(records, next.today)).toHaveLength(12);
});

test('of two phones’ rebuilds, one ends up active', () => {
  const today = THURSDAY;
  const both = applyEdits(first, [
    ...build({ today, liftProgram: 'RSS' }, first).edits,
    ...build({ today, liftProgram: '5x5' }, first).edits,
  ]);
  const derivedRecords = derivedRecordsOf({ records: both, today, healthAccess: 'unavailable' });
  const { Enrollment } = applyEdits(
    both,
    derivedRecords.flatMap(({ edit }) => edit ?? []),
  );
  const active = Enrollment.filter(({ status }) => status === 'active');
  expect(active.map(({ id }) => id)).toEqual([
    sessionOn(both, DEFAULT_BUILD.raceDate, 'run').enrollmentId,
  ]);
});

describe('a plan built with the clock a year ahead', () => {
  const today = THURSDAY;
  const ahead = { today: '2028-03-04', raceDate: '2028-06-04', planId: 'hm-intermediate-12' };
  const wrong = build(ahead, first).records;
  const outline = (records) => calendarOf(records).map(({ date, detail }) => ({ date, detail }));

  test('leaves the plan of today whole once the clock is right', () => {
    expect(currentChoices(wrong, runPlanById, today).plan.id).toBe(DEFAULT_BUILD.planId);
    expect(planSpan(wrong, today)).toEqual(planSpan(first, today));
    const { id } = sessionOn(wrong, today, 'run');
    expect(proposeMove(wrong, today, id, '2027-03-05').verdict).not.toBe('refused');
  });

  test('gives way to the next build, for good', () => {
    const wish = { today, liftProgram: 'RSS' };
    const { records } = build(wish, wrong);
    expect(outline(records)).toEqual(outline(build(wish, first).records));
    expect(currentChoices(records, runPlanById, ahead.today).liftProgram).toBe('RSS');
  });
});
