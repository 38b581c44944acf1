import { stopAll } from '@/domain/stopAll';
import { recordError } from '@/services/crash';
import { isForeground, onForeground } from '@/services/lifecycle';

import { useAccount } from './account';
import { onDayChange } from './day';
import { onEntitlementChange } from './entitledUntil';

type Subscribe = (listener: () => void) => () => void;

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
    // Timers do not run in the background, where a watch's sets still arrive.
    if (!isForeground()) void Promise.resolve().then(run);
    else timer ??= setTimeout(run, delayMs);
  }

  const sources = [onDayChange, onEntitlementChange, onForeground, ...others];
  const stopListening = stopAll(sources.map((subscribe) => subscribe(soon)));
  soon();
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
