import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { spacing, themedStyles } from '@/theme';

import { Column } from './Layout';

const useHeights = create<Record<string, number>>(() => ({}));

/** The height of the tallest mounted bottom bar, so that toasts can sit above it. */
export const useBottomBarHeight = (): number =>
  useHeights((heights) => Math.max(0, ...Object.values(heights)));

/** A page's main actions, along its bottom edge. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = spacing.md + useSafeAreaInsets().bottom;
  const id = useId();
  useEffect(() => () => useHeights.setState(({ [id]: _, ...others }) => others, true), [id]);
  return (
    <Column
      gap="sm"
      style={[styles.bottomBar, { paddingBottom }]}
      onLayout={({ nativeEvent }) => useHeights.setState({ [id]: nativeEvent.layout.height })}
    >
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  bottomBar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.card,
  },
}));
