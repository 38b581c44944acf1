import { useEffect, useSyncExternalStore } from 'react';

import { recordError } from '@/services/crash';
import { keepScreenAwake, prepareChime } from '@/services/workout';

const TICK_MS = 250;

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** Whole seconds until an instant, rounded up; negative once it is past. */
export const useSecondsUntil = (instant: number | null): number =>
  useSyncExternalStore(onTick, () =>
    instant === null ? 0 : Math.ceil((instant - Date.now()) / 1000),
  );

/** Keeps the screen on, and has the chime loaded before the first rest ends. */
export function useWorkoutDevice(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    try {
      prepareChime();
    } catch (error) {
      recordError(error);
    }
    return keepScreenAwake();
  }, [active]);
}
