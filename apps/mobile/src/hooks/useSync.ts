import { useSyncState } from '@/store/sync';

import { useWhileShown } from './useWhileShown';

const { subscribe, getState } = useSyncState;

export const useSyncStage = (): ReturnType<typeof getState>['state'] =>
  useWhileShown(subscribe, () => getState().state);

export const useHasUnsent = (): boolean =>
  useWhileShown(subscribe, () => getState().unsent + getState().rejected > 0);
