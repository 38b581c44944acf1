import { MAX_SETS, type LiftLog, type LoggedSet } from '@rlt/records';

import { withoutSet, withSetChanged } from '../logging/liftLog';
import { applyEdits, EMPTY_RECORDS, type Edit } from './recordSet';
import { mergeChange, undoEditsOn, withSeenSets } from './merge';
import { diffRecords, revertDiff } from './diff';

const date = '2027-02-01';
const set = (part: Partial<LoggedSet>): LoggedSet => ({
  exercise: 'squat',
  reps: 5,
  kg: 80,
  ...part,
});
const lift = (sets: LoggedSet[], part?: Partial<LiftLog>): LiftLog => ({
  date,
  kind: 'lift',
  source: 'manual',
  inProgress: true,
  sets,
  ...part,
});
const run = (part: object = {}) => ({
  date,
  kind: 'run',
  source: 'manual',
  run: { km: 8, durationSec: 2400, effort: 5, ...part },
});
const first = set({ id: 'first', index: 0 });

const merge = (before: object | null, after: object | null, other: object | null, wins = true) =>
  mergeChange('SessionLog', { before, after }, other, wins);

it('merges the figures of a run, and of one set, apart', () => {
  expect(merge(run(), run({ km: 9, avgHr: null }), run({ effort: 7, avgHr: 150 }))).toEqual(
    run({ km: 9, effort: 7, avgHr: 150 }),
  );
  expect(merge(lift([first]), lift([{ ...first, reps: 3 }]), lift([{ ...first, rpe: 9 }]))).toEqual(
    lift([{ ...first, reps: 3, rpe: 9 }]),
  );
});

it('lets the later of a deletion and an edit of a run stand', () => {
  expect(merge(run(), null, run({ km: 9 }), true)).toBeNull();
  expect(merge(run(), null, run({ km: 9 }), false)).toEqual(run({ km: 9 }));
});

it('does not bring a deleted lift back by finishing it', () => {
  expect(merge(lift([first]), lift([first], { inProgress: false }), null)).toBeNull();
});

it('counts a planned set that both logged once, whatever its figures', () => {
  const both = (ours: Partial<LoggedSet>) =>
    (merge(lift([]), lift([set({ index: 0, ...ours })]), lift([first])) as LiftLog).sets;
  expect(both({ id: 'again' })).toEqual([first]);
  expect(both({ kg: 85 })).toEqual([first]);
  expect(both({ id: 'heavier', kg: 85 })).toEqual([first]);
});

it('joins skips, and drops the skip of a set that was done', () => {
  const merged = merge(lift([]), lift([], { skipped: [0, 1] }), lift([first], { skipped: [2] }));
  expect(merged).toEqual(lift([first], { skipped: [2, 1] }));
});

it('keeps equal sets that have no id apart', () => {
  const merged = merge(lift([set({})]), lift([set({}), set({})]), lift([set({}), first]));
  expect((merged as LiftLog).sets).toHaveLength(3);
});

it('takes the later record whole when the two changes make no sense together', () => {
  const before = { reason: 'ill', mode: 'clear', from: '2027-02-01', to: '2027-02-09' };
  const [after, other] = [
    { ...before, from: '2027-02-07' },
    { ...before, to: '2027-02-03' },
  ];
  expect(mergeChange('Absence', { before, after }, other, true)).toEqual(after);

  const full = lift(Array.from({ length: MAX_SETS }, (_, n) => set({ id: `${n}` })));
  expect(merge(lift([]), lift([first]), full, false)).toEqual(full);
});

it('never replaces the record of a newer app whole', () => {
  const swim = { ...run(), kind: 'swim' };
  expect(merge(run(), run({ km: 9 }), swim)).toEqual(swim);
  expect(merge(run(), null, swim)).toEqual(swim);
  expect(merge(run(), run({ km: 9 }), { ...run(), source: 'ring' })).toEqual({
    ...run({ km: 9 }),
    source: 'ring',
  });
});

it('edits the set that was opened, though another phone has shifted the rows', () => {
  const [second, third] = [set({ id: 'second', index: 1 }), set({ id: 'third', index: 2 })];
  const [seen, now] = [[first, second, third], lift([{ ...second, rpe: 8 }, third])];
  const edited = withSeenSets(now, seen, (log) => withSetChanged(log, 1, { ...second, reps: 3 }));
  expect(edited.sets).toEqual([{ ...second, rpe: 8, reps: 3 }, third]);
  expect(withSeenSets(now, seen, (log) => withoutSet(log, 1)).sets).toEqual([third]);
});

it('undoes a save without undoing what has arrived since', () => {
  const edit = (data: object) => ({ type: 'SessionLog', id: 'log', data }) as Edit;
  const records = applyEdits(EMPTY_RECORDS, [edit(run({ km: 9, effort: 7 }))]);
  expect(undoEditsOn(records, [edit(run({ km: 9 }))], [edit(run())])).toEqual([
    edit(run({ effort: 7 })),
  ]);
});

it('gets any version back from any other and their differences', () => {
  const versions = [
    null,
    run(),
    run({ avgHr: 140 }),
    lift([]),
    lift([first], { skipped: [3] }),
    lift([{ ...first, reps: 0 }, set({}), set({})], { inProgress: false }),
  ];
  for (const was of versions) {
    for (const now of versions) {
      expect(revertDiff(now, JSON.parse(JSON.stringify(diffRecords(was, now))))).toEqual(was);
    }
  }
});
