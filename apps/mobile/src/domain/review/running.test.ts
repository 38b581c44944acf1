import { athleteOn, dayIn, MON, TUE, withPastLogged } from '../day/testing/scenes';
import { withEdits } from '../offers/preview';
import { pacesFor } from '../running/paces';
import { typedResultEdit } from '../running/results';
import { runningProgress } from './running';

const today = dayIn(8, TUE);
const lived = withPastLogged(athleteOn(today, { race: { targetTimeSec: 14_400 } }));
const { records } = withEdits(
  lived,
  [
    { date: dayIn(2, MON), km: 10, timeSec: 3100 },
    { date: dayIn(6, MON), km: 10, timeSec: 2950 },
    { date: dayIn(7, MON), km: 5, timeSec: 1420 },
  ].map(typedResultEdit),
);

it('follows the prediction from the first result to the one that Plans shows', () => {
  const { predictions, targetSec } = runningProgress(records, today);
  expect([predictions.length, targetSec]).toEqual([7, 14_400]);
  expect(predictions.at(-1).timeSec).toBe(pacesFor(records).outlook.predicted.timeSec);
  expect(predictions[0].timeSec).toBeGreaterThan(predictions.at(-1).timeSec + 300);
});

it('has the weeks since the plan began, and the bests as they stood', () => {
  const bestsOn = (date) => runningProgress(records, date).bests.map(({ timeSec }) => timeSec);
  expect([bestsOn(today), bestsOn(dayIn(3, MON))]).toEqual([[1420, 2950], [3100]]);
  const { weeks } = runningProgress(records, today);
  expect(weeks).toHaveLength(8);
  expect(weeks[0].loggedKm).toBeCloseTo(weeks[0].plannedKm);
});

it('predicts nothing from a target alone', () => {
  expect(runningProgress(lived.records, today).predictions).toEqual([]);
});
