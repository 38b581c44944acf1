import { athleteOn, dayIn, runOn, TUE, withRecovery } from '@/domain/day/testing/scenes';
import { putRecord } from '@/domain/records/recordSet';

import { dayContext } from './day';
import { saveEdits, useRecordStore } from './records';
import { startSavingDerivedRecords } from './derivedRecords';
import { openAthlete } from './testing/openAthlete';

const records = () => useRecordStore.getState().records;
const storedRun = () => runOn(dayContext()).planned;
const pause = () => jest.advanceTimersByTimeAsync(5000);

let stop: () => void;
beforeEach(async () => {
  await openAthlete(withRecovery('red', athleteOn(dayIn(1, TUE))));
  stop = startSavingDerivedRecords();
});
afterEach(() => stop());

it('writes after a pause, and only what differs', async () => {
  expect(storedRun().adjustment).toBe('none');
  await pause();
  expect(storedRun().adjustment).toBe('eased');
  expect(records().RecoveryScore.at(-1)).toMatchObject({ score: 30, band: 'red' });

  const settled = records();
  await saveEdits([
    putRecord('User', { ...settled.User[0]!, restSec: { main: 60, accessory: 60 } }),
  ]);
  await pause();
  expect({ ...records(), User: null }).toEqual({ ...settled, User: null });
  expect(records().PlannedSession).toBe(settled.PlannedSession);
  expect(records().NutritionTarget).toBe(settled.NutritionTarget);
});

it('gives way to another phone that keeps storing something else', async () => {
  const outcomes = [];
  for (let round = 0; round < 4; round++) {
    await pause();
    outcomes.push(storedRun().adjustment);
    await saveEdits([putRecord('PlannedSession', { ...storedRun(), adjustment: 'none' })]);
  }
  expect(outcomes).toEqual(['eased', 'eased', 'none', 'none']);
});
