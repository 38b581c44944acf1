import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, stylesFor, themedStyles, type HueName } from '@/theme';

export type Ink = 'ink' | 'body' | 'muted' | 'onAction' | HueName;

export const useInks = themedStyles((palette) => {
  const { ink, body, muted, onAction, coral, blue, green, amber, red, grey } = palette;
  const inks = { ink, body, muted, onAction, coral, blue, green, amber, red, grey };
  return stylesFor(inks, (color) => ({ color: typeof color === 'string' ? color : color.text }));
});

interface Props extends TextProps {
  as?: keyof typeof typography;
  ink?: Ink;
  center?: boolean;
}

const DEFAULT_INK: Partial<Record<keyof typeof typography, Ink>> = {
  plain: 'body',
  label: 'muted',
  note: 'muted',
};

export function Txt({ as = 'plain', ink, center, style, ...text }: Props): ReactElement {
  const color = useInks()[ink ?? DEFAULT_INK[as] ?? 'ink'];
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[as], color, center && styles.center, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
});
