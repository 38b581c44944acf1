import { derivedId } from '@rlt/records';

import { trainingDayOn } from '@/domain/day/day';
import { datesIn, plusDays } from '@/domain/time/civil';

import { newAthlete } from '../../../../../tools/sample/athlete';
import { shownRunsOf } from './watchRuns';

const MONDAY = '2027-02-01';
const result = { id: derivedId('RaceResult'), date: '2027-01-24', km: 10, timeSec: 2880 };
const records = { ...newAthlete({ startedOn: MONDAY }), RaceResult: [result] };

test('every run of a plan reaches the watch with a line for each step, and a pace', () => {
  const stepCounts = new Set();
  for (const today of datesIn({ from: MONDAY, to: plusDays(MONDAY, 20 * 7) })) {
    const context = { records, today, healthAccess: 'unavailable' };
    const runs = trainingDayOn(context, today).sessions.filter(({ kind }) => kind === 'run');
    const shown = shownRunsOf(context);
    expect(shown.map(({ steps }) => steps.length)).toEqual(
      runs.map(({ run }) => run.steps?.length || 1),
    );
    for (const { steps } of shown) {
      expect(steps.join()).toMatch(/\d:\d\d.*\/km|uphill/);
      stepCounts.add(steps.length);
    }
  }
  expect([...stepCounts]).toEqual(expect.arrayContaining([1, 3]));
});
