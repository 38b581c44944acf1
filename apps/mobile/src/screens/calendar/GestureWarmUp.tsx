import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

/** Start-up's own work is over by then. */
const FIRST_AFTER_MS = 1500;
const GAP_MS = 150;

function SharedValueStep(): null {
  useSharedValue(0);
  return null;
}

function AnimatedStep(): ReactElement {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={[styles.nowhere, style]} />;
}

function GestureStep(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.nowhere}>
      <GestureDetector gesture={Gesture.Pan()}>
        <View collapsable={false} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const STEPS = [SharedValueStep, AnimatedStep, GestureStep];

/**
 * Reanimated and the gesture handler start on first use, which takes as long as drawing the Calendar.
 * Empty views start them while the first screen is being read, in steps that a tap can get between.
 */
export function GestureWarmUp(): ReactElement | null {
  const [index, setIndex] = useState(-1);
  useEffect(() => {
    if (index >= STEPS.length) return;
    const timer = setTimeout(() => setIndex(index + 1), index < 0 ? FIRST_AFTER_MS : GAP_MS);
    return () => clearTimeout(timer);
  }, [index]);
  const Step = STEPS[index];
  return Step ? <Step /> : null;
}

const styles = StyleSheet.create({
  nowhere: { position: 'absolute' },
});
