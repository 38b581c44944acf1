import type { CivilDate } from '@rlt/records';
import { create } from 'zustand';

import { dateIfClockIsWrong } from '@/domain/time/wrongClock';
import type { SyncProgress } from '@/sync/openAccount';

import { thisDevice } from './device';

export const NOTHING_TO_SYNC: SyncProgress = {
  state: 'synced',
  failureCause: undefined,
  unsent: 0,
  rejected: 0,
  isFull: false,
  lastSyncedAt: null,
  pulled: 0,
  hasBacklog: false,
  unreadable: [],
  clockOffsetMs: 0,
};

export const useSyncState = create<SyncProgress>(() => NOTHING_TO_SYNC);

export const useServerDateIfOther = (): CivilDate | undefined =>
  useSyncState(({ clockOffsetMs }) => dateIfClockIsWrong(Date.now(), clockOffsetMs));

export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

/** Pushes and pulls without waiting for the next turn, or for a stuck request. False if that failed. */
export async function syncNow(): Promise<boolean> {
  return thisDevice.state.account?.syncAfresh() ?? false;
}
