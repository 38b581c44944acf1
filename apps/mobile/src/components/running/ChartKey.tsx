import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

import { Row, Txt } from '../ui';

const HUES = ['blue', 'grey'] as const;

/** Names the two parts of a volume chart's bars. */
export function ChartKey(labels: Record<(typeof HUES)[number], string>): ReactElement {
  const palette = usePalette();
  return (
    <Row aria-hidden wrap gap="page">
      {HUES.map((hue) => (
        <Row key={hue} gap="hair">
          <View style={[styles.swatch, { backgroundColor: palette[hue].mark }]} />
          <Txt as="note">{labels[hue]}</Txt>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
