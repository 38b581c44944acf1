import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { size } from '@/theme';

import { OWN_LAYER } from './ownLayer';

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const SWIPE_SLOP = 12;
/** A swipe turns the page when it would carry this share of the width. */
const TURNING_SHARE = 0.25;
const CARRY_SECONDS = 0.15;

interface Track {
  /** The page in view; a fraction while it slides. */
  position: SharedValue<number>;
  width: SharedValue<number>;
}

function swipeOn(
  { position, width }: Track,
  page: number,
  onSwipe: (page: number) => void,
): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onUpdate(({ translationX }) => {
      'worklet';
      position.set(page - Math.max(-1, Math.min(1, translationX / width.get())));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      'worklet';
      const carried = (translationX + velocityX * CARRY_SECONDS) / width.get();
      const turns = completed && Math.abs(carried) > TURNING_SHARE;
      const next = turns ? page - Math.sign(carried) : page;
      position.set(withTiming(next, SLIDE));
      scheduleOnRN(onSwipe, next);
    });
}

interface LeafProps extends Track {
  page: number;
  isAside: boolean;
  children: ReactNode;
}

function Leaf({ page, isAside, position, width, children }: LeafProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - position.get()) * width.get() }],
  }));
  const inert = Platform.OS === 'web' && { inert: isAside };
  return (
    <Animated.View
      aria-hidden={isAside}
      {...inert}
      style={[OWN_LAYER, isAside && styles.aside, slide]}
    >
      {children}
    </Animated.View>
  );
}

interface Props {
  page: number;
  /** Gives the page that a swipe ends on, which may be the same one. */
  onSwipe: (page: number) => void;
  children: (page: number) => ReactNode;
}

/** An endless row of numbered pages to swipe through. React renders nothing while one slides. */
export function Pager({ page, onSwipe, children }: Props): ReactElement {
  const position = useSharedValue(page);
  const width = useSharedValue<number>(size.column);
  // The pages on either side are drawn after the one in view, in time that is left over.
  const settled = useDeferredValue(page, NaN);
  const pages = [page - 1, page, page + 1].filter(
    (one) => one === page || Math.abs(one - settled) <= 1,
  );

  useEffect(() => {
    position.set(Math.abs(position.get() - page) > 1 ? page : withTiming(page, SLIDE));
  }, [page, position]);

  return (
    <GestureDetector gesture={swipeOn({ position, width }, page, onSwipe)} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.window}
        // A hidden tab measures as 0, and a width of 0 would stack the pages.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && width.set(layout.width)}
      >
        {pages.map((one) => (
          <Leaf key={one} page={one} isAside={one !== page} position={position} width={width}>
            {children(one)}
          </Leaf>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  aside: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
