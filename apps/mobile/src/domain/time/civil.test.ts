import { datesIn, daysBetween, mondayOf, plusDays, plusMonths, weekdayOf, weekOf } from './civil';

test('days are counted across months, leap days and years', () => {
  expect(plusDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(plusDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(plusMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(daysBetween('2027-02-09', '2027-04-18')).toBe(68);
  expect(daysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});

test('weeks run Monday to Sunday', () => {
  expect(weekdayOf('2027-01-04')).toBe(0);
  expect(weekdayOf('2027-01-10')).toBe(6);
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
  expect(datesIn(weekOf('2027-03-14'))).toEqual(
    ['08', '09', '10', '11', '12', '13', '14'].map((day) => `2027-03-${day}`),
  );
});
