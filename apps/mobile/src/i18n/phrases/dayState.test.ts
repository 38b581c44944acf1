import { trainingDayOn } from '@/domain/day/day';
import { athleteOn, dayIn, SUN, withAbsence } from '@/domain/day/testing/scenes';

import { dayStateText } from './dayState';

const raceDayNote = (daysToRace) =>
  dayStateText('raceDay', { date: '2027-04-11', position: { daysToRace }, sessions: [] }).note;

test('the work is done on the goal race’s day, and not on a tune-up’s', () => {
  expect(raceDayNote(0)).toMatch(/The work is done/);
  for (const daysToRace of [56, null]) expect(raceDayNote(daysToRace)).toMatch(/tune-up/);
});

test.each([
  ['running', /Do not race through pain/],
  ['upper', /The work is done/],
])('on race day, an injury that stops %s reads %s', (part, note) => {
  const today = dayIn(18, SUN);
  const injury = { reason: 'injured', stops: [part], mode: 'clear', from: today, to: today };
  const day = trainingDayOn(withAbsence(athleteOn(today), injury), today);
  expect(dayStateText('raceDay', day).note).toMatch(note);
});
