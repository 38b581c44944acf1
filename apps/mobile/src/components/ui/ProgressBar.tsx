import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, usePalette, type HueName } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  hue?: HueName;
}

export function ProgressBar({ label, share, hue = 'coral' }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[hue].mark }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
});
