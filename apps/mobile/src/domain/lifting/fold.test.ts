import type { RecordSet } from '../records/recordSet';
import { logsOf } from '../schedule/timeline';
import { foldInputsOf, foldLifts, foldOf, progressAfter } from './fold';
import { Lifter } from './testing/lifter';

const athlete = new Lifter('5x5', { weeks: 8, days: 3 });
athlete.repeat(9);
const { records, today } = athlete;
const logs = records.SessionLog.filter((log) => log.kind === 'lift');

it('reuses the steps before a change', () => {
  const earlier = foldOf({ ...records, SessionLog: logs.slice(0, -1) }, today);
  expect(foldOf(records, today).at(-2)?.after).toBe(progressAfter(earlier));
});

it.each<[string, Partial<RecordSet>]>([
  ['an earlier log is deleted', { SessionLog: logs.filter((_, at) => at !== 3) }],
  [
    'an earlier log is corrected',
    {
      SessionLog: logs.map((log, at) =>
        at === 7 ? { ...log, sets: log.sets.map((set) => ({ ...set, reps: 1 })) } : log,
      ),
    },
  ],
  [
    'the plates change',
    {
      User: records.User.map((user) => ({ ...user, equipment: { barKg: 20, platesKg: [20, 10] } })),
    },
  ],
])('folds again when %s', (_, change) => {
  const before = progressAfter(foldOf(records, today));
  const changed = { ...records, ...change };
  const steps = foldOf(changed, today);
  expect(progressAfter(steps)).not.toEqual(before);
  expect(steps).toEqual(foldLifts(logsOf(changed), foldInputsOf(changed), today));
});
