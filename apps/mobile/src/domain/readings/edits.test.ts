import { applyEdits, EMPTY_RECORDS, type Edit } from '../records/recordSet';
import { addReadings, setTypedReadings } from './edits';
import { readingDaysOf } from './merge';

const date = '2027-02-09';
const full = { date, hrvMs: 62, restingHr: 50, sleepMin: 450, hrvMethod: 'sdnn' as const };
const after = (...edits: Edit[][]) => applyEdits(EMPTY_RECORDS, edits.flat()).HealthDaily;
const first = addReadings([], [full], 'ios');

it('writes nothing for an empty or an unchanged read', () => {
  expect(addReadings([], [{ date, hrvMethod: 'sdnn' }], 'ios')).toEqual([]);
  expect(addReadings(after(first), [full, { date, sleepMin: 450 }], 'ios')).toEqual([]);
});

it('never blanks a stored field', () => {
  const second = addReadings(after(first), [{ date, sleepMin: 470 }], 'ios');
  expect(after(first, second)).toMatchObject([{ ...full, sleepMin: 470 }]);
});

it('lets a typed reading win, and the store’s show again when it is removed', () => {
  const typed = setTypedReadings(after(first), { date, hrvMs: 40 });
  expect(readingDaysOf(after(first, typed))).toMatchObject([
    { hrvMs: 40, restingHr: 50, sources: { hrvMs: 'typed', restingHr: 'ios' } },
  ]);
  expect(setTypedReadings(after(first, typed), { date, hrvMs: 40 })).toEqual([]);
  const removed = setTypedReadings(after(first, typed), { date });
  expect(after(first, typed, removed)).toEqual(after(first));
});
