import { trainingDayOn } from '@/domain/day/day';
import { datesIn, weekOf } from '@/domain/time/civil';

import { demoAthlete } from './demoAthlete';

test.each(datesIn(weekOf('2027-01-06')))('on %s the demo is a green double day', (today) => {
  const records = demoAthlete(today, 'b8f0c1de-0000-4000-8000-000000000001');
  const day = trainingDayOn({ records, today, healthAccess: 'unavailable' }, today);
  const [run, lift] = day.sessions;
  expect(day.recovery.band).toBe('green');
  expect(run.run.steps.map(({ kind }) => kind)).toContain('repeats');
  expect(lift.adjustment).toBe('pushed');
  expect(lift.skipAdvised).toBeUndefined();
  expect(lift.sets.some((set) => set.allOut)).toBe(true);
});
