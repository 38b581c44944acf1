import { trainingDayOn } from '@/domain/day/day';
import { datesIn, weekOf } from '@/domain/time/civil';

import { demoAthlete } from './demoAthlete';

test.each(datesIn(weekOf('2027-01-06')))('on %s the demo is in week 9, red and eased', (today) => {
  const records = demoAthlete(today, 'b8f0c1de-0000-4000-8000-000000000001');
  const day = trainingDayOn({ records, today, healthAccess: 'unavailable' }, today);
  expect(day.position.week).toBe(9);
  expect(day.recovery.band).toBe('red');
  expect(day.sessions.map((session) => session.adjustment)).toContain('eased');
});
