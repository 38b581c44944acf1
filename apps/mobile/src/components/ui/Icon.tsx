import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ICON_FACE, usePalette } from '@/theme';

import { inkColor, type Ink } from './Txt';

export type Glyph = keyof typeof Ionicons.glyphMap;

interface Props {
  glyph: Glyph;
  size?: number;
  ink?: Ink;
}

/**
 * Decoration only: the words beside it, or its control's label, carry the meaning. It is plain text
 * in a font that the root loads, as the library's component would wait for that font once per icon.
 */
export function Icon({ glyph, size = 20, ink = 'body' }: Props): ReactElement {
  const color = inkColor(usePalette(), ink);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: ICON_FACE, fontSize: size, color }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[glyph]))}
    </Text>
  );
}
