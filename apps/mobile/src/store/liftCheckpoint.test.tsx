import { drop } from '@/domain/journal/journal';
import { standingsOf } from '@/domain/lifting/standings';
import { Lifter } from '@/domain/lifting/testing/lifter';
import { openAt, pass, restart } from '@/screens/lift/testing/gym';

import { saveEdits, useJournalStore } from './journal';
import { followLiftCheckpoint, useLiftCheckpoint } from './liftCheckpoint';

const TODAY = '2027-09-01';

function squatKg() {
  const { journal } = useJournalStore.getState();
  return standingsOf(journal, TODAY, useLiftCheckpoint.getState().checkpoint)[0]?.kg;
}

it('folds old logs once, is ready at once after a restart, and follows a change to them', async () => {
  jest.useFakeTimers();
  const athlete = new Lifter('5x5', { weeks: 1 });
  athlete.repeat(2);
  const last = athlete.lift();
  await openAt(TODAY, athlete.journal);
  expect(useJournalStore.getState().journal.SessionLog).toEqual([]);

  let stop = followLiftCheckpoint();
  expect(useLiftCheckpoint.getState().ready).toBe(false);
  await pass();
  expect([useLiftCheckpoint.getState().ready, squatKg()]).toEqual([true, 115]);

  stop();
  await restart();
  stop = followLiftCheckpoint();
  expect([useLiftCheckpoint.getState().ready, squatKg()]).toEqual([true, 115]);

  await saveEdits([drop('SessionLog', last.id)]);
  await pass();
  expect(squatKg()).toBe(110);
  stop();
});
