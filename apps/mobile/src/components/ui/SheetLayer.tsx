import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, BackHandler, Keyboard, StyleSheet } from 'react-native';

const FADE_MS = 150;

export interface SheetLayerProps {
  title: string;
  /** Another sheet is open above it. */
  covered: boolean;
  onBack: () => void;
  children: ReactNode;
}

/** A view over the app, and not a Modal: iOS drops one that opens while another is open or closing. */
export function SheetLayer({ title, covered, onBack, children }: SheetLayerProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  const back = useEffectEvent(onBack);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
    // Android asks the newest listener first, which is the top sheet's.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [opacity]);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal={!covered}
      aria-hidden={covered}
      onAccessibilityEscape={onBack}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}
