import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { ICON_FONT } from '@/theme';

import { useInks, type Ink } from './Txt';

export type IconId = keyof typeof Ionicons.glyphMap;

export const iconCharacter = (icon: IconId): string =>
  String.fromCodePoint(Number(Ionicons.glyphMap[icon]));

interface Props {
  icon: IconId;
  size?: number;
  ink?: Ink;
}

/**
 * Decoration only: the words beside it, or its control's label, carry the meaning. It is plain text
 * in a font that the root loads, as the library's component would wait for that font once per icon.
 */
export function Icon({ icon, size = 20, ink = 'body' }: Props): ReactElement {
  const color = useInks()[ink];
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styleOfSize(size), color]}
    >
      {iconCharacter(icon)}
    </Text>
  );
}

const sizes: Record<number, TextStyle> = {};

const styleOfSize = (fontSize: number): TextStyle =>
  (sizes[fontSize] ??= StyleSheet.create({ icon: { fontFamily: ICON_FONT, fontSize } }).icon);
