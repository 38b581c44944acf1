import { AppState } from 'react-native';

export const isForeground = (): boolean => AppState.currentState !== 'background';

/** Calls back each time the app comes to the front. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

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
