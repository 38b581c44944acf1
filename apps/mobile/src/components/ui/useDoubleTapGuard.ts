import { useEffect, useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

/** The second half of a double tap lands within this time, on whatever took the button's place. */
const DOUBLE_TAP_MS = 400;

interface DoubleTapGuard {
  /** For the view whose controls change. */
  style: StyleProp<ViewStyle>;
  /** Makes that view ignore taps for a moment. */
  raise: () => void;
}

export function useDoubleTapGuard(): DoubleTapGuard {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    if (!isUp) return;
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isUp]);
  const raise = (): void => setUp(true);
  return { style: isUp && styles.deaf, raise };
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
