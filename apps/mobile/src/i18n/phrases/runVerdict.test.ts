import { applyEdits, EMPTY_RECORDS } from '@/domain/records/recordSet';
import { typedResultEdit } from '@/domain/running/results';
import { easyRun, longRun, raceRun, steadyStep } from '@/domain/running/runs';
import { runVerdict } from '@/domain/running/runVerdict';

import { verdictText } from './runVerdict';

// Easy is 5:55 to 6:39 /km, and interval 4:42 /km.
const records = applyEdits(EMPTY_RECORDS, [
  typedResultEdit({ date: '2027-01-01', km: 5, timeSec: 1448 }),
]);
const repeats = { kind: 'repeats', count: 5, km: 1, zone: 5, jogSec: 120 };
const intervals = {
  type: 'interval',
  km: 9,
  zone: 5,
  steps: [steadyStep(2, 2), repeats, steadyStep(2, 2)],
};

function lineFor(asked, km, pace, more = {}, known = records) {
  const run = { km, durationSec: km * pace, effort: 5, ...more };
  const verdict = runVerdict(known, { id: 'log', kind: 'run', date: '2027-02-01', run }, asked);
  return verdict && verdictText(verdict, 'km');
}

it.each([
  [easyRun(8), 8, 370, {}, /^On target: easy/],
  [easyRun(8), 8, 440, {}, /^On target: easy/],
  [easyRun(8), 8, 320, {}, /^Too fast for an easy day: 5:20 \/km. Stay at 5:55/],
  [{ ...easyRun(4), type: 'recovery', zone: 1 }, 4, 360, {}, /^Too fast for a recovery run/],
  [{ ...intervals, timeTrial: true }, 9, 370, {}, /^Add your time for the all-out part/],
  [easyRun(8), 8, 370, { effort: 8 }, /^That felt hard/],
  [easyRun(8), 12, 370, {}, /^Further than planned: 12 km against 8 km/],
  [longRun(20), 12, 370, {}, /^Cut short: 12 km of 20 km/],
  [longRun(20), 19, 370, { effort: 7 }, /^On target/],
  // An average far slower than the repeats' pace is what the plan itself gives.
  [intervals, 9, 370, {}, /^On target overall/],
  [intervals, 9, 290, {}, /^Faster than planned: 4:50 \/km overall/],
  [intervals, 9, 370, { mainSetPaceSec: 284 }, /^On target: main set at 4:44 \/km, against 4:42/],
  [intervals, 9, 370, { mainSetPaceSec: 300 }, /^Slower than planned: main set/],
])('judges run %# like with like', (asked, km, pace, more, line) => {
  expect(lineFor(asked, km, pace, more)).toMatch(line);
});

it('judges no pace without paces, and no race', () => {
  expect(lineFor(intervals, 9, 200, {}, EMPTY_RECORDS)).toBe('Workout done.');
  expect(lineFor(raceRun('HM'), 12, 330)).toBeNull();
});
