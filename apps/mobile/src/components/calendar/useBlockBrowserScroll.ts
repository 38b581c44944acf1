import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * While `isHeld`, a browser leaves the finger to the app. It would otherwise end a drag to scroll,
 * or take a brisk swipe for a fling and swallow the next tap.
 */
export function useBlockBrowserScroll(isHeld: () => boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const hold = (event: Event): void => {
      if (event.cancelable && isHeld()) event.preventDefault();
    };
    document.addEventListener('touchmove', hold, { passive: false });
    return () => document.removeEventListener('touchmove', hold);
  }, [isHeld]);
}
