import { AppState } from 'react-native';

export const isForeground = (): boolean => AppState.currentState !== 'background';

/** Calls back each time the app comes to the front. Returns a function that stops it. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
