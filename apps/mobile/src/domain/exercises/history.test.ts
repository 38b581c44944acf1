import { unplannedLiftLog } from '../logging/liftLog';
import { bestsIn, outingsOf, recordsIn, repsToBeat } from './history';

const set = (reps, kg, more = {}) => ({ exercise: 'squat', reps, kg, ...more });
const lift = (date, ...sets) => ({ ...unplannedLiftLog({ id: date, date }), sets });
const FIRST = lift('2027-02-01', set(5, 140, { role: 'warmup' }), set(5, 90), set(8, 100));

it('gives the work sets of earlier days, without either kind of warm-up', () => {
  const planned = {
    ...lift('2027-02-03', set(5, 50, { index: 0 }), set(7, 100, { index: 1 })),
    prescribed: [set(5, 50, { role: 'warmup' }), set(5, 100, { role: 'work' })],
  };
  const repsBefore = (date) =>
    outingsOf([planned, FIRST], 'squat', date).map(({ sets }) => sets.map(({ reps }) => reps));
  expect(repsBefore('2027-02-04')).toEqual([[5, 8], [7]]);
  expect(repsBefore('2027-02-03')).toEqual([[5, 8]]);
});

it('asks for the fewest reps that beat the best estimated 1RM', () => {
  const best = [set(8, 100)];
  const loads = [100, 105, 125, 60];
  expect(loads.map((kg) => repsToBeat(set(3, kg), best))).toEqual([9, 7, 3, undefined]);
  expect(repsToBeat(set(5, 0), [set(24, 0)])).toBe(25);
  expect(repsToBeat(set(5, 100), [])).toBeUndefined();
});

it.each([
  [set(1, 102.5), 'heaviest'],
  [set(9, 100), 'strongest'],
  [set(8, 100), undefined],
  [set(0, 150), undefined],
  [set(5, 150, { role: 'warmup' }), undefined],
])('judges %j as %s', (done, kind) => {
  const log = lift('2027-02-08', done);
  const later = lift('2027-02-15', set(10, 200));
  expect(recordsIn(log, [later, log, FIRST])[0]?.kind).toBe(kind);
  expect(recordsIn(log, [later, log], bestsIn([FIRST]))[0]?.kind).toBe(kind);
});

it('counts reps at bodyweight, and no first time as a record', () => {
  const [before, after] = [lift('2027-02-01', set(8, 0)), lift('2027-02-08', set(9, 0))];
  expect(recordsIn(after, [before])).toEqual([{ kind: 'mostReps', set: set(9, 0) }]);
  expect(recordsIn(before, [before, after])).toEqual([]);
});

it('keeps each exercise’s heaviest and best work set, older bests included', () => {
  const chinUp = set(12, 0, { exercise: 'chinUp' });
  expect(bestsIn([FIRST], [set(1, 110), set(5, 95), chinUp])).toEqual([
    set(1, 110),
    set(8, 100),
    chinUp,
  ]);
});
