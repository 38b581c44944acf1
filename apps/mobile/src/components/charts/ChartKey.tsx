import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, usePalette, type HueName } from '@/theme';

import { Txt } from '../ui';

interface Props {
  entries: readonly { label: string; hue: HueName; opacity?: number }[];
}

/** Says what a chart's colours stand for. The chart's own summary says it aloud. */
export function ChartKey({ entries }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.key}>
      {entries.map(({ label, hue, opacity }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: palette[hue].mark, opacity }]} />
          <Txt as="note" style={styles.label}>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  entry: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexShrink: 1 },
});
