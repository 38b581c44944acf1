import { AppState } from 'react-native';

import { isForeground } from '.';

/** Lets the screen show a tap first. Timers stop in the background, so leaving also ends the wait. */
export function afterPaint(): Promise<void> {
  if (!isForeground()) return Promise.resolve();
  return new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', go);
    setTimeout(go);
    function go(): void {
      subscription.remove();
      resolve();
    }
  });
}
