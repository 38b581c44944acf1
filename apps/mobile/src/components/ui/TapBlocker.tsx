import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { afterVisibleFor } from './afterVisibleFor';

/** The second half of a double tap lands within this time. */
export const DOUBLE_TAP_MS = 400;

interface Props {
  /** By default the whole of its parent. */
  area?: ViewStyle;
  onExpire?: () => void;
}

/** An unseen cover that takes the taps meant for what was there before, and then lifts. */
export function TapBlocker({ area, onExpire }: Props): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(
    () =>
      afterVisibleFor(DOUBLE_TAP_MS, () => {
        setUp(false);
        onExpire?.();
      }),
    [onExpire],
  );
  if (!isUp) return null;
  // A phone would flatten away a view that draws nothing.
  return <View testID="shield" collapsable={false} style={[styles.shield, area ?? styles.whole]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', zIndex: 1 },
  whole: { inset: 0 },
});
