import { toKg } from '@/domain/units/units';

import { draftOf, stepValue, stepLoad, readDraft } from './setDraft';

const PLANNED = { kg: 100, reps: 5 };
const read = (typed: object) => readDraft({ ...draftOf(PLANNED, 'kg'), ...typed }, PLANNED, 'kg');

it('case 12: 185 lb is still 185 lb after an unedited save in kg', () => {
  const entered = readDraft({ kg: '185', reps: '5', rpe: '' }, PLANNED, 'lb');
  const { values } = entered as { values: typeof PLANNED };
  expect(readDraft(draftOf(values, 'kg'), values, 'kg')).toEqual({
    values: { kg: toKg(185, 'lb'), reps: 5 },
  });
  expect(draftOf(values, 'lb').kg).toBe('185');
});

it.each(['42,5', ' 42.5 '])('case 13: "%s" is 42.5', (kg) => {
  expect(read({ kg })).toMatchObject({ values: { kg: 42.5 } });
});

it.each(['4,2,5', '', '500.5', '-1'])('case 13: a load of "%s" is an error', (kg) => {
  expect(read({ kg })).toEqual({ errors: { kg: 'Enter a number from 0 to 500 kg.' } });
});

it.each(['51', '-1', '2.5', ''])('refuses "%s" reps', (reps) => {
  expect(read({ reps })).toEqual({ errors: { reps: 'Enter a whole number from 0 to 50.' } });
});

it('steps within the limits', () => {
  expect([stepLoad('42,5', 1, 'kg'), stepLoad('135', -1, 'lb')]).toEqual(['45', '130']);
  expect([stepValue('50', 1, 50), stepValue('0', -1, 50), stepValue('x', 1, 50)]).toEqual([
    '50',
    '0',
    'x',
  ]);
});
