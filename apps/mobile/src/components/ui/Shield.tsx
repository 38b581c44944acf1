import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { afterShown } from './afterShown';

/** The second half of a double tap lands within this time. */
export const DOUBLE_TAP_MS = 400;

interface Props {
  /** By default the whole of its parent. */
  area?: ViewStyle;
  onLift?: () => void;
}

/** An unseen cover that takes the taps meant for what was there before, and then lifts. */
export function Shield({ area, onLift }: Props): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(
    () =>
      afterShown(DOUBLE_TAP_MS, () => {
        setUp(false);
        onLift?.();
      }),
    [onLift],
  );
  if (!isUp) return null;
  // A phone would flatten away a view that draws nothing.
  return <View testID="shield" collapsable={false} style={[styles.shield, area ?? styles.whole]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', zIndex: 1 },
  whole: { inset: 0 },
});
