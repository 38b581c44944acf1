import { courseToCount } from '@/domain/logging/runLog';
import { easyRun, RACE_KM, raceRun, steadyStep } from '@/domain/running/runs';

import { fieldsOf, runRules } from './runForm';

const TODAY = '2027-02-02';
const tempo = {
  type: 'tempo',
  km: 9,
  zone: 4,
  steps: [steadyStep(2, 2), steadyStep(5, 4), steadyStep(2, 2)],
};
const fields = fieldsOf(TODAY, { km: 9, durationSec: 3000, effort: 7 }, 'km');
const read = (text, asked = tempo, unit = 'km') =>
  runRules(TODAY, unit, undefined, asked).safeParse({ ...fields, mainSetPaceSec: text });

it.each(['4:50', ' 4:50 ', '4.50', '4,50', "4'50"])('reads a main set pace of "%s"', (text) => {
  expect(read(text).data.mainSetPaceSec).toBe(290);
});

it('reads it by the mile, or as a whole time trial, and lets it be blank', () => {
  expect(read('8:03', tempo, 'mi').data.mainSetPaceSec).toBeCloseTo(300, 0);
  expect(read('24:10', { ...tempo, timeTrial: true }).data.mainSetPaceSec).toBe(290);
  expect(read('').data.mainSetPaceSec).toBeUndefined();
});

it('refuses a pace that nobody runs, unless the field is hidden', () => {
  expect(read('45:00').error.issues[0].message).toMatch(/from 2:00 to 15:00/);
  expect(read('45:00', easyRun(5)).success).toBe(true);
});

it('counts a planned race as a result only when its course was covered', () => {
  expect([21.3, 12].map((km) => courseToCount(km, raceRun('HM')))).toEqual([RACE_KM.HM, undefined]);
  expect(courseToCount(10, easyRun(10))).toBeUndefined();
});
