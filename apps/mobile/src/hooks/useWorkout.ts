import { useEffect, useSyncExternalStore } from 'react';

import { stopAll } from '@/domain/stopAll';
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

/** Out of the way of the tap that opens the logger. */
const CHIME_DELAY_MS = 1000;

function loadChime(): void {
  try {
    prepareChime();
  } catch (error) {
    recordError(error);
  }
}

/** Keeps the screen on, and has the chime loaded before the first rest ends. */
export function useWorkoutDevice(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(loadChime, CHIME_DELAY_MS);
    return stopAll([keepScreenAwake(), () => clearTimeout(timer)]);
  }, [active]);
}
