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

import { OWN_LAYER, size } from '@/theme';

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

interface Turning {
  page: number;
  /** Gives the page that a swipe has come to rest on, which may be the same one. */
  onPage: (page: number) => void;
  /** The finger has lifted from a swipe. */
  onRelease: () => void;
}

/** `goal` is the page that is in view or sliding into it, which React learns of afterwards. */
function swipeOn(
  { position, width }: Track,
  goal: SharedValue<number>,
  { page, onPage, onRelease }: Turning,
): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onStart(() => {
      'worklet';
      // This swipe cuts the last one's slide short.
      if (goal.get() !== page) scheduleOnRN(onPage, goal.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      position.set(goal.get() - Math.max(-1, Math.min(1, translationX / width.get())));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      'worklet';
      const carried = (translationX + velocityX * CARRY_SECONDS) / width.get();
      const turns = completed && Math.abs(carried) > TURNING_SHARE;
      const next = goal.get() - (turns ? Math.sign(carried) : 0);
      goal.set(next);
      position.set(
        withTiming(next, SLIDE, (arrived) => {
          'worklet';
          if (arrived) scheduleOnRN(onPage, next);
        }),
      );
      scheduleOnRN(onRelease);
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

interface Props extends Turning {
  children: (page: number) => ReactNode;
}

/** An endless row of numbered pages to swipe through. React renders nothing while one slides. */
export function Pager({ children, ...turning }: Props): ReactElement {
  const { page } = turning;
  const goal = useSharedValue(page);
  const position = useSharedValue(page);
  const width = useSharedValue<number>(size.column);
  // The pages on either side are drawn after the one in view, in time that is left over.
  const settled = useDeferredValue(page, NaN);
  const pages = [page - 1, page, page + 1].filter(
    (one) => one === page || Math.abs(one - settled) <= 1,
  );

  useEffect(() => {
    if (goal.get() === page) return;
    goal.set(page);
    position.set(Math.abs(position.get() - page) > 1 ? page : withTiming(page, SLIDE));
  }, [page, goal, position]);

  return (
    <GestureDetector gesture={swipeOn({ position, width }, goal, turning)} touchAction="pan-y">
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
