import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Paging, PagerPosition } from './usePaging';

interface LeafProps extends PagerPosition {
  page: number;
  isAside: boolean;
  children: ReactNode;
}

function PagerPage({ page, isAside, position, width, children }: LeafProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - position.get()) * width.get() }],
  }));
  const inert = Platform.OS === 'web' && { inert: isAside };
  return (
    <Animated.View aria-hidden={isAside} {...inert} style={[isAside && styles.aside, slide]}>
      {children}
    </Animated.View>
  );
}

interface Props {
  paging: Paging;
  /** A long press on the pages. It runs beside the swipe, which it would otherwise cancel. */
  hold?: PanGesture;
  /** Draws the pages on either side before the first touch, for pages too large to draw then. */
  drawsAhead?: boolean;
  children: (page: number) => ReactNode;
}

/** An endless row of numbered pages to swipe through. */
export function Pager({ paging, hold, drawsAhead, children }: Props): ReactElement {
  const { page, position, width, swipe } = paging;
  // The pages on either side are out of sight, so drawing them must not hold up a swipe or a save.
  const settled = useDeferredValue(page, NaN);
  const drawAside = useDeferredValue(children);
  const hasSides = (drawsAhead || paging.isInUse) && Math.abs(page - settled) <= 1;
  const pages = hasSides ? [settled - 1, settled, settled + 1] : [page];

  return (
    <GestureDetector gesture={hold ? Gesture.Simultaneous(swipe, hold) : swipe} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.window}
        // A hidden tab measures as 0, and a width of 0 would stack the pages.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && width.set(layout.width)}
      >
        {pages.map((one) => (
          <PagerPage key={one} page={one} isAside={one !== page} position={position} width={width}>
            {one === page ? children(one) : drawAside(one)}
          </PagerPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  aside: { position: 'absolute', top: 0, width: '100%' },
});
