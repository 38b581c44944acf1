import { build, sessionOn } from '../builder/testing/athletes';
import { trainingDayOn } from '../day/day';
import { athleteOn, dayIn, liftOn, runOn, SUN, THU, TUE } from '../day/testing/scenes';
import { applyEdits, deleteRecord, putRecord } from '../records/recordSet';
import { checkpointOf } from '../lifting/checkpoint';
import { startLift, completeRemainingSets, withSet } from '../logging/liftLog';
import { findLift, findRun } from '../logging/logTarget';
import { withEdits } from '../offers/preview';
import { weekTotalsOf } from '../review/weekTotals';
import { seasonVolume } from '../running/seasonVolume';
import { plusDays } from '../time/civil';
import { proposeMove } from './moves';
import { logsOf, applyToDuplicates } from './timeline';

const on = (weekday) => ({ ...athleteOn(dayIn(1, weekday)), records: build().records });
const saved = (context, edits) => withEdits(context, applyToDuplicates(context.records, edits));
const rebuild = ({ records, today }, wish) => build({ today, ...wish }, records).edits;

function ran(context, id, km = runOn(context).run.km, session = runOn(context)) {
  const run = { km, durationSec: 3000, effort: 5 };
  const link = { date: context.today, plannedSessionId: session.id };
  return putRecord('SessionLog', { id, kind: 'run', source: 'manual', run, ...link });
}

function lifted(context, id, indexes, added = []) {
  const start = startLift(context.records, liftOn(context), { id, date: context.today });
  const sets = indexes.map((index) => {
    const { exercise, reps, kg } = start.prescribed[index];
    return { id: `${id}${index}`, index, exercise, reps, kg };
  });
  return putRecord('SessionLog', [...sets, ...added].reduce(withSet, start));
}

function summary(context) {
  const { sessions, extraLogs } = trainingDayOn(context, context.today);
  return [
    ...sessions.map(({ kind, status }) => `${kind} ${status}`),
    ...extraLogs.map(() => 'extra'),
  ];
}

describe('a run that two phones logged', () => {
  const phone = on(THU);
  const once = withEdits(phone, [ran(phone, 'a', 10)]);
  const twice = withEdits(phone, [ran(phone, 'b', 10), ran(phone, 'a', 10)]);

  test('is one run in the day, the week and the season', () => {
    expect(trainingDayOn(twice, phone.today)).toEqual(trainingDayOn(once, phone.today));
    expect(weekTotalsOf(twice, dayIn(1, 0)).km.done).toBe(10);
    expect(seasonVolume(twice.records, dayIn(1, 0), 1)[0].runKm).toBe(10);
    expect(findRun(twice, { logId: 'b' }).log.id).toBe('a');
  });

  test('is deleted whole', () => {
    expect(summary(saved(twice, [deleteRecord('SessionLog', 'a')]))).toEqual(['run planned']);
  });

  test('is two runs when their days differ: the one on the planned day is the session', () => {
    const friday = { ...phone, today: plusDays(phone.today, 1) };
    const late = (id) => ran(friday, id, 6, runOn(phone));
    const synced = withEdits(friday, [late('a'), late('b'), ran(phone, 'c', 10)]);
    const extrasIn = (context) => trainingDayOn(context, friday.today).extraLogs;
    expect(summary({ ...synced, today: phone.today })).toEqual(['run done']);
    expect(extrasIn(synced)).toMatchObject([{ id: 'a', run: { km: 6 } }]);
    expect(weekTotalsOf(synced, dayIn(1, 0)).km.done).toBe(16);

    const deleted = saved(synced, [deleteRecord('SessionLog', 'a')]);
    expect(logsOf(deleted.records).map(({ id }) => id)).toEqual(['c']);
  });

  test('stays one run when it is untied from its session', () => {
    const untied = putRecord('SessionLog', { ...runOn(twice).log, plannedSessionId: null });
    expect(summary(saved(twice, [untied]))).toEqual(['run planned', 'extra']);
  });
});

describe('a lift that two phones logged', () => {
  const phone = on(TUE);
  const curl = (id) => ({ id, exercise: 'curl', reps: 10, kg: 20 });
  const twice = withEdits(phone, [
    lifted(phone, 'b', [1, 2, 3], [curl('y')]),
    lifted(phone, 'a', [0, 1], [curl('x')]),
  ]);
  const setsIn = (context) => liftOn(context).log.sets.map(({ id }) => id);

  test('has each place once, and every added set', () => {
    expect(setsIn(twice)).toEqual(['a0', 'a1', 'x', 'b2', 'b3', 'y']);
    expect(summary(twice)).toEqual(['run planned', 'lift started']);
  });

  test('loses a deleted set for good, and keeps one that a copy gains later', () => {
    const { log } = liftOn(twice);
    const sets = log.sets.filter(({ index }) => index !== 1);
    const edited = saved(twice, [putRecord('SessionLog', { ...log, sets })]);
    const copy = edited.records.SessionLog.find(({ id }) => id === 'b');
    const later = withEdits(edited, [putRecord('SessionLog', withSet(copy, curl('z')))]);
    expect(setsIn(later)).toEqual(['a0', 'x', 'b2', 'b3', 'y', 'z']);
  });

  test('keeps each set in its own copy through an edit', () => {
    const { log } = liftOn(twice);
    const sets = log.sets.map((set) => (set.id === 'b3' ? { ...set, reps: 1 } : set));
    const edited = saved(twice, [putRecord('SessionLog', withSet({ ...log, sets }, curl('z')))]);
    const stored = (id) => edited.records.SessionLog.find((copy) => copy.id === id).sets;
    expect(stored('a').map(({ id }) => id)).toEqual(['a0', 'a1', 'x', 'z']);
    expect(stored('b').map(({ id }) => id)).toEqual(['b1', 'b2', 'b3', 'y']);
    expect(stored('b')[2].reps).toBe(1);
  });

  test('moves the loads as one whole session does, in the checkpoint too', () => {
    const start = startLift(phone.records, liftOn(phone), { id: 'a', date: phone.today });
    const whole = { ...completeRemainingSets(start), inProgress: false };
    const half = (id, odd) => ({ ...whole, id, sets: whole.sets.filter((_, i) => i % 2 === odd) });
    const fold = (logs) => checkpointOf(phone.records, logs, dayIn(2, 0));
    expect(fold([half('a', 0), half('b', 1)])).toEqual(fold([whole]));
  });
});

describe('a log whose session another phone replaced', () => {
  const phone = on(SUN);
  const toRss = rebuild(phone, { liftProgram: 'RSS' });
  const toBeginner = rebuild(phone, { planId: 'm-beginner-18' });
  const runsIn = (context) => summary(context).filter((line) => !line.startsWith('lift'));

  test('completes the run of that day', () => {
    expect(runsIn(withEdits(phone, [ran(phone, 'a'), ...toRss]))).toEqual(['run done']);
  });

  test('does so when the rebuild came days before, and removed its session', () => {
    const earlier = rebuild(on(TUE), { liftProgram: 'RSS' });
    const synced = withEdits(phone, [ran(phone, 'a'), ...earlier]);
    expect(runsIn(synced)).toEqual(['run done']);
    const both = withEdits(synced, [ran(withEdits(phone, earlier), 'b')]);
    expect(runsIn(both)).toEqual(['run done']);
  });

  test('is one run when both phones rebuilt and each logged its own copy', () => {
    const logs = [ran(withEdits(phone, toRss), 'a'), ran(withEdits(phone, toBeginner), 'b')];
    for (const some of [logs, logs.slice(1), logs.slice(0, 1)]) {
      const synced = withEdits(phone, [...toRss, ...toBeginner, ...some]);
      expect(runsIn(synced)).toEqual(['run done']);
      expect(runsIn(saved(synced, [deleteRecord('SessionLog', some[0].id)]))).toEqual([
        'run planned',
      ]);
    }
  });

  test('is found by a logger that is open on either session', () => {
    const tuesday = on(TUE);
    const rebuilt = withEdits(tuesday, rebuild(tuesday, { planId: 'm-beginner-18' }));
    const synced = withEdits(rebuilt, [lifted(tuesday, 'a', [0]), lifted(rebuilt, 'b', [1])]);
    for (const { id } of [liftOn(tuesday), liftOn(rebuilt)]) {
      const { log, session } = findLift(synced, { sessionId: id });
      expect(log.sets).toHaveLength(2);
      expect(session).toBe(liftOn(synced));
    }
  });

  test('leaves two runs of one day as two', () => {
    const thursday = on(THU);
    const { records, today } = thursday;
    const saturday = sessionOn(records, plusDays(today, 2), 'run');
    const moved = proposeMove(records, today, saturday.id, today).askedEdits;
    const logs = [ran(thursday, 'a', 8), ran(thursday, 'b', 8, saturday)];
    const edits = [...moved, ...logs];
    const later = build({ today, liftProgram: 'RSS' }, applyEdits(records, edits)).records;
    expect(logsOf(later)).toHaveLength(2);
    expect(runsIn({ ...thursday, records: later })).toEqual(['run done', 'run done']);
  });
});
