import { dayStateText } from './dayState';

const raceDayNote = (daysToRace) =>
  dayStateText('raceDay', { date: '2027-04-11', position: { daysToRace } }).note;

test('the work is done on the goal race’s day, and not on a tune-up’s', () => {
  expect(raceDayNote(0)).toMatch(/The work is done/);
  for (const daysToRace of [56, null]) expect(raceDayNote(daysToRace)).toMatch(/tune-up/);
});
