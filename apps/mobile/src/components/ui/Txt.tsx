import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { lettering, usePalette, type HueName, type Palette } from '@/theme';

export type Ink = 'ink' | 'body' | 'muted' | 'onAction' | HueName;

export function inkColor(palette: Palette, ink: Ink): string {
  const color = palette[ink];
  return typeof color === 'string' ? color : color.text;
}

interface Props extends TextProps {
  as?: keyof typeof lettering;
  ink?: Ink;
  center?: boolean;
}

const DEFAULT_INK: Partial<Record<keyof typeof lettering, Ink>> = {
  plain: 'body',
  label: 'muted',
  note: 'muted',
};

export function Txt({ as = 'plain', ink, center, style, ...text }: Props): ReactElement {
  const color = inkColor(usePalette(), ink ?? DEFAULT_INK[as] ?? 'ink');
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[lettering[as], { color }, center && { textAlign: 'center' }, style]}
      {...text}
    />
  );
}
