import { create } from 'zustand';

import type { SyncProgress } from '@/sync/openAccount';

import { thisDevice } from './device';

export const NOTHING_TO_SYNC: SyncProgress = {
  state: 'synced',
  unsent: 0,
  rejected: 0,
  lastSyncedAt: null,
  pulled: 0,
};

export const useSyncState = create<SyncProgress>(() => NOTHING_TO_SYNC);

export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

/** Pushes and pulls without waiting for the next turn. False if that failed. */
export async function syncNow(): Promise<boolean> {
  return thisDevice.state.account?.loop.now() ?? false;
}
