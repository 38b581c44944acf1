import { readDuration, readNumber } from './parseInput';
import { fromKg, roundLoad, toKg, unitFields, unitsOf } from './units';

test('a load is rounded to 2.5 kg or 5 lb, halves up', () => {
  expect([101.24, 101.25, 126 * 0.85].map((kg) => roundLoad(kg, 'kg'))).toEqual([
    100, 102.5, 107.5,
  ]);
  expect(fromKg(roundLoad(toKg(187.5, 'lb'), 'lb'), 'lb')).toBeCloseTo(190, 9);
});

test('distance and weight units are set separately', () => {
  const mixed = { distance: 'mi', weight: 'kg' };
  expect(unitsOf(unitFields(mixed))).toEqual(mixed);
  expect(unitsOf({ units: 'imperial' })).toEqual({ distance: 'mi', weight: 'lb' });
});

test.each([
  ['42,5', 42.5],
  [' 42.5 ', 42.5],
  ['4,2,5', null],
  ['', null],
  ['1e3', null],
  ['ten', null],
])('the typed number "%s" is %s', (text, value) => {
  expect(readNumber(text)).toBe(value);
});

test.each([
  ['45', 2700],
  ['45:30', 2730],
  ['1:05:00', 3900],
  ['95:00', 5700],
  ['45:75', null],
  ['-5', null],
  ['', null],
])('the typed duration "%s" is %s seconds', (text, seconds) => {
  expect(readDuration(text)).toBe(seconds);
});
