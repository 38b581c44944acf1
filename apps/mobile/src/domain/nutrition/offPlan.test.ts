import { trainingDayOn } from '../day/day';
import { athleteOn, dayIn, runLogged, runOn, SUN } from '../day/testing/scenes';
import { withEdits } from '../offers/preview';
import { offPlanKcal } from './offPlan';

const sunday = athleteOn(dayIn(5, SUN));
const { today } = sunday;
const long = runOn(sunday);
const ran = (gapKm: number) => runLogged(today, { km: long.run.km + gapKm }, long);

it.each([
  ['nothing logged', [], null],
  ['a run close to its plan', [ran(1)], null],
  ['a longer run', [ran(4)], 300],
  ['a shorter run', [ran(-6)], -450],
  ['an extra run', [runLogged(today, { km: 8 })], 600],
  ['a run split in two', [ran(-8), runLogged(today, { km: 8 })], null],
])('weighs %s against the plan, and leaves the targets', (_, logs, kcal) => {
  const day = trainingDayOn(withEdits(sunday, logs), today);
  expect(offPlanKcal(day, 75)).toBe(kcal);
  expect(day.nutrition).toEqual(trainingDayOn(sunday, today).nutrition);
});
