import { athleteOn, dayIn, runOn, TUE, waking } from '@/domain/day/testing/scenes';
import { put } from '@/domain/journal/journal';

import { dayContext } from './day';
import { saveEdits, useJournalStore } from './journal';
import { mirrorDerivedRecords } from './mirror';
import { openAthlete } from './testing/openAthlete';

const journal = () => useJournalStore.getState().journal;
const storedRun = () => runOn(dayContext()).planned;
const pause = () => jest.advanceTimersByTimeAsync(5000);

let stop: () => void;
beforeEach(async () => {
  await openAthlete(waking('red', athleteOn(dayIn(1, TUE))));
  stop = mirrorDerivedRecords();
});
afterEach(() => stop());

it('writes after a pause, and only what differs', async () => {
  expect(storedRun().adjustment).toBe('none');
  await pause();
  expect(storedRun().adjustment).toBe('eased');
  expect(journal().RecoveryScore.at(-1)).toMatchObject({ score: 30, band: 'red' });

  const settled = journal();
  await saveEdits([put('User', { ...settled.User[0]!, restSec: { main: 60, accessory: 60 } })]);
  await pause();
  expect({ ...journal(), User: null }).toEqual({ ...settled, User: null });
  expect(journal().PlannedSession).toBe(settled.PlannedSession);
  expect(journal().NutritionTarget).toBe(settled.NutritionTarget);
});

it('gives way to another phone that keeps storing something else', async () => {
  const outcomes = [];
  for (let round = 0; round < 4; round++) {
    await pause();
    outcomes.push(storedRun().adjustment);
    await saveEdits([put('PlannedSession', { ...storedRun(), adjustment: 'none' })]);
  }
  expect(outcomes).toEqual(['eased', 'eased', 'none', 'none']);
});
