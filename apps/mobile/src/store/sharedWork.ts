// Work that the screens and a wake-up may need at the same time, and that must run only once.
import { startUpdatingCompanions } from './companions';
import { startLiftCheckpoint } from './liftCheckpoint';
import { resumeRestTimer } from './restTimer';

type Start = () => () => void;

/** Starts with its first holder, and stops when the last has let go. */
function whileHeld(start: Start): Start {
  const holders = new Set<object>();
  let stop = (): void => {};
  return () => {
    const holder = {};
    if (holders.add(holder).size === 1) stop = start();
    return () => {
      if (holders.delete(holder) && holders.size === 0) stop();
    };
  };
}

export const holdLiftCheckpoint = whileHeld(() => startLiftCheckpoint());
export const holdRestTimer = whileHeld(() => resumeRestTimer());
export const holdCompanions = whileHeld(() => startUpdatingCompanions());
