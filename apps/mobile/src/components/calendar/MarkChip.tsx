import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { lettering, usePalette } from '@/theme';

import type { Mark } from './marks';

export const CHIP_HEIGHT = 18;

export function MarkChip({ hue, solid, glyphs, figure }: Mark): ReactElement {
  const palette = usePalette();
  const { text, tint } = palette[hue];
  const color = solid ? palette.card : text;
  return (
    <View style={[styles.chip, { backgroundColor: solid ? text : tint }]}>
      {glyphs.map((glyph) => (
        <Ionicons key={glyph} aria-hidden name={glyph} size={13} color={color} />
      ))}
      {figure ? (
        <Text maxFontSizeMultiplier={1.1} style={[lettering.label, { color }]}>
          {figure}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: CHIP_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
});
