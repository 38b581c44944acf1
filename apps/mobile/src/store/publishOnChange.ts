import { stopAll } from '@/domain/stopAll';
import { recordError } from '@/services/crash';
import { isForeground, onForeground } from '@/services/lifecycle';

import { useAccount } from './account';
import { onDayChange } from './day';
import { onEntitlementChange } from './entitledUntil';

type Subscribe = (listener: () => void) => () => void;

const underWay = new Set<Promise<void>>();

/** Settles once all that was begun in the background has been handed to the system. */
export async function allPublished(): Promise<void> {
  while (underWay.size > 0) await Promise.all(underWay);
}

/**
 * Runs `publish` at the start, and `delayMs` after the day, the entitlement or one of `others`
 * changes: off the tap's path, and once for a burst. Returns a function that stops it.
 */
export function publishOnChange(
  publish: () => unknown,
  delayMs: number,
  others: Subscribe[] = [],
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    try {
      // The record set empties on sign-out, a moment before this is stopped.
      if (useAccount.getState().stage === 'open') await publish();
    } catch (error) {
      recordError(error);
    }
  }

  function soon(): void {
    if (isForeground()) {
      timer ??= setTimeout(run, delayMs);
      return;
    }
    // Timers do not run in the background, where a watch's sets still arrive.
    const running = Promise.resolve().then(run);
    underWay.add(running);
    void running.then(() => underWay.delete(running));
  }

  const sources = [onDayChange, onEntitlementChange, onForeground, ...others];
  const stopListening = stopAll(sources.map((subscribe) => subscribe(soon)));
  soon();
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
