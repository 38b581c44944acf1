import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ICON_FONT, typography, usePalette } from '@/theme';

import { iconCharacter } from '../ui';
import type { SessionChipData } from './sessionChips';

export const CHIP_HEIGHT = 18;

/**
 * One piece of text, since a month holds forty of these and each view adds to every frame. Under
 * large text it takes the one `large` size, as Android would scale its line out of its box.
 */
export function SessionChip(props: SessionChipData & { large?: boolean }): ReactElement {
  const { hue, solid, icons, figure, large } = props;
  const palette = usePalette();
  const { text, tint } = palette[hue];
  const colors = { color: solid ? palette.card : text, backgroundColor: solid ? text : tint };
  const iconText = icons.map(iconCharacter).join('');
  return (
    <Text
      aria-hidden={!figure}
      allowFontScaling={false}
      style={[figure ? styles.figure : styles.iconText, styles.chip, large && styles.large, colors]}
    >
      {figure && iconText ? <Text style={styles.iconText}>{iconText}</Text> : iconText}
      {figure}
    </Text>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: CHIP_HEIGHT,
    lineHeight: CHIP_HEIGHT,
    alignSelf: 'stretch',
    textAlign: 'center',
    borderRadius: 5,
  },
  figure: typography.label,
  iconText: { fontFamily: ICON_FONT, fontSize: 13 },
  large: { fontSize: 15 },
});
