import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ICON_FACE, lettering, NO_LAYER, usePalette } from '@/theme';

import { glyphText } from '../ui';
import type { Mark } from './marks';

export const CHIP_HEIGHT = 18;

/**
 * One piece of text, since a month holds forty of these and each view adds to every frame. It does
 * not scale, as Android would scale its line past any cap and out of its box.
 */
export function MarkChip({ hue, solid, glyphs, figure }: Mark): ReactElement {
  const palette = usePalette();
  const { text, tint } = palette[hue];
  const colors = { color: solid ? palette.card : text, backgroundColor: solid ? text : tint };
  const icons = glyphs.map(glyphText).join('');
  return (
    <Text
      aria-hidden={!figure}
      allowFontScaling={false}
      style={[figure ? styles.figure : styles.icons, styles.chip, colors]}
    >
      {figure && icons ? <Text style={styles.icons}>{icons}</Text> : icons}
      {figure}
    </Text>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...NO_LAYER,
    height: CHIP_HEIGHT,
    lineHeight: CHIP_HEIGHT,
    alignSelf: 'stretch',
    textAlign: 'center',
    borderRadius: 5,
  },
  figure: lettering.label,
  icons: { ...NO_LAYER, fontFamily: ICON_FACE, fontSize: 13 },
});
