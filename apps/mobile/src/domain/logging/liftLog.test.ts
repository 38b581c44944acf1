import type { LiftLog } from '@rlt/records';

import type { Saved } from '../records/recordSet';
import {
  finishLift,
  unplannedLiftLog,
  liftLogEdit,
  nextIndex,
  suggestedSet,
  withoutSet,
  completeRemainingSets,
  withSet,
  withSkipped,
} from './liftLog';
import { setLinesOf } from './setLines';

const squat = { exercise: 'squat', reps: 5, kg: 100, role: 'work' } as const;
const STARTED: Saved<LiftLog> = {
  ...unplannedLiftLog({ id: 'log', date: '2027-02-01' }),
  inProgress: true,
  prescribed: [
    { ...squat, kg: 50, role: 'warmup' },
    squat,
    squat,
    { ...squat, optional: true },
    { ...squat, exercise: 'bench', kg: 60 },
  ],
};

function done(log: Saved<LiftLog>, index: number, change = {}) {
  const { exercise, reps, kg } = STARTED.prescribed![index]!;
  return withSet(log, { id: `set ${index}`, index, exercise, reps, kg, ...change });
}

it('logs a set once, whether its id or its place comes again', () => {
  const log = done(STARTED, 0);
  expect(done(log, 1, { id: 'set 0' })).toBe(log);
  expect(done(log, 0, { id: 'from the watch' })).toBe(log);
});

it('goes on past a skipped set, and back to an undone one', () => {
  const log = withSkipped(done(STARTED, 0), 1);
  expect(nextIndex(log)).toBe(2);
  expect(nextIndex(withoutSet(log, 0))).toBe(0);
  expect(done(log, 1).skipped).toEqual([]);
});

it('comes back to the open sets after a jump to another exercise', () => {
  expect(nextIndex(done(done(STARTED, 0), 4))).toBe(1);
});

it('carries a changed load to the next like set only', () => {
  expect(suggestedSet(done(STARTED, 0, { kg: 40 }), 1)?.kg).toBe(100);
  expect(suggestedSet(done(STARTED, 1, { kg: 95 }), 2)?.kg).toBe(95);
});

it('fills in the open sets as planned, without the optional one', () => {
  expect(completeRemainingSets(withSkipped(STARTED, 0)).sets.map((set) => set.index)).toEqual([
    1, 2, 4,
  ]);
});

it('leaves no log when nothing was lifted', () => {
  const skipped = withSkipped(STARTED, 0);
  expect(liftLogEdit(skipped).data).not.toBeNull();
  expect(liftLogEdit(finishLift(skipped)).data).toBeNull();
});

it('numbers warm-ups apart from work sets, and an added set after them', () => {
  const lines = setLinesOf(withSet(STARTED, { exercise: 'bench', reps: 8, kg: 50 }));
  expect(lines.map(({ n, of }) => `${n}/${of}`)).toEqual([
    '1/1',
    '1/3',
    '2/3',
    '3/3',
    '1/2',
    '2/2',
  ]);
});
