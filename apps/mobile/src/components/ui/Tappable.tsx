import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { size } from '@/theme';

import { singleTap } from './doubleTap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** It stays where it is, and is meant to be tapped again at once, as a stepper or a page arrow is. */
  repeats?: boolean;
}

const REPEATING_ROLES = ['checkbox', 'switch', 'tab'];

/** The base of every control: a role, a thumb-sized target, a pressed look, and one tap at a time. */
export function Tappable(props: Props): ReactElement {
  const { role = 'button', style, onPress, repeats, ...pressable } = props;
  // react-native-web lets Space press buttons only, but keyboard users expect it on choices too.
  const spaceKey = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      onPress={singleTap(onPress, repeats ?? REPEATING_ROLES.includes(role))}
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
  target: { minHeight: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
