import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type TextProps,
} from 'react-native';

import { size } from '../../../mobile/src/theme/metrics';
import { DARK } from '../../../mobile/src/theme/palette';

interface LineProps extends TextProps {
  look: keyof typeof looks;
}

/** Figures are large already, so only the words follow the size of text. */
export function Line({ look, style, ...text }: LineProps): ReactElement {
  const limit = ['clock', 'figure', 'load'].includes(look) ? 1 : 1.3;
  return <Text maxFontSizeMultiplier={limit} style={[styles.line, looks[look], style]} {...text} />;
}

/** One screenful of the watch. With large text it can be more, and scrolls clear of the round edge. */
export function Dial({ height, children }: { height: number; children: ReactNode }): ReactElement {
  const isLarge = useWindowDimensions().fontScale > 1;
  return (
    <View style={[styles.dial, isLarge && styles.roomy, { minHeight: height }]}>{children}</View>
  );
}

interface WatchButtonProps {
  label: string;
  /** Drawn in place of the label, on a round key. */
  sign?: string;
  main?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function WatchButton({
  label,
  sign,
  main,
  disabled,
  onPress,
}: WatchButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        !sign && styles.wide,
        main && styles.main,
        (pressed || disabled) && styles.faded,
      ]}
    >
      <Line look={sign ? 'figure' : 'title'}>{sign ?? label}</Line>
    </Pressable>
  );
}

const looks = StyleSheet.create({
  clock: { color: DARK.ink, fontSize: 44, lineHeight: 48, fontWeight: '800' },
  figure: { color: DARK.ink, fontSize: 24, lineHeight: 26, fontWeight: '800' },
  load: { color: DARK.ink, fontSize: 20, lineHeight: 23, fontWeight: '800' },
  title: { color: DARK.ink, fontSize: 15, lineHeight: 19, fontWeight: '700' },
  accent: { color: DARK.coral.text, fontSize: 12, lineHeight: 15, fontWeight: '700' },
  step: { color: DARK.ink, fontSize: 13, lineHeight: 16 },
  note: { color: DARK.muted, fontSize: 12, lineHeight: 15 },
});

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', gap: 4, paddingHorizontal: 16 },
  roomy: { paddingVertical: 24 },
  line: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  key: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: size.touch / 2,
    backgroundColor: DARK.inset,
  },
  wide: { minWidth: 120, paddingHorizontal: 12 },
  main: { backgroundColor: DARK.action },
  faded: { opacity: 0.55 },
});
