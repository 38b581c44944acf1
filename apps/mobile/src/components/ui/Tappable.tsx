import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { NO_LAYER, size } from '@/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and a pressed look. */
export function Tappable({ role = 'button', style, ...pressable }: Props): ReactElement {
  // react-native-web lets Space press buttons only, but keyboard users expect it on choices too.
  const spaceKey = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        pressable.onPress();
      },
    };
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
      {...(spaceKey as object)}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { ...NO_LAYER, minHeight: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
