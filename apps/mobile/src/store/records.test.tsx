import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteRecord } from '@/domain/records/recordSet';
import { daysFromNow, runEdit } from '@/sync/testing/edits';
import { settle } from '@/sync/testing/testPhone';

import { onSignOut, signOut, useAccount } from './account';
import { exportRecords, saveEdits, saveWithUndo, useRecordStore } from './records';
import { readLocal, writeLocal } from './local';
import { useSyncState } from './sync';
import { openLocalAccount } from './testing/openLocalAccount';
import { useToast } from './toast';

const logs = () => useRecordStore.getState().records.SessionLog;

it('saves to AsyncStorage, queues, and exports old months too', async () => {
  await openLocalAccount([runEdit(5, daysFromNow(-400))]);
  expect(await saveEdits([runEdit(8)])).toBe(true);
  expect(logs()).toHaveLength(1);
  expect(useSyncState.getState().unsent).toBe(2);
  expect((await exportRecords()).SessionLog).toHaveLength(2);
});

it('reports a full disk, and takes the change back', async () => {
  await openLocalAccount();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await saveEdits([runEdit(8)])).toBe(false);
  expect(logs()).toEqual([]);
  expect(useToast.getState().toast).toMatchObject({
    failure: true,
    message: expect.stringContaining('Free some space'),
  });
});

it('undoes a deletion from the toast', async () => {
  const run = runEdit(8);
  await openLocalAccount([run]);
  await saveWithUndo([deleteRecord('SessionLog', run.id)], 'Run deleted');
  expect(logs()).toEqual([]);
  useToast.getState().toast!.action!.run();
  await settle();
  expect(logs()).toEqual([{ ...run.data, id: run.id }]);
});

it('closes everything of an account on sign-out', async () => {
  const userId = await openLocalAccount([runEdit(8)]);
  await writeLocal('draft', { step: 2 });
  expect(readLocal('draft')).toEqual({ step: 2 });
  const closed = jest.fn();
  onSignOut(closed);
  await signOut();
  expect(closed.mock.calls).toEqual([[{ userId, reason: 'signedOut' }]]);
  expect(useAccount.getState()).toMatchObject({ stage: 'signedOut', userId: null });
  expect([logs(), readLocal('draft')]).toEqual([[], undefined]);
});
