import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { space, themedStyles } from '@/theme';

import { Column } from './Layout';

const useHeights = create<Record<string, number>>(() => ({}));

/** The height of the tallest dock that is open, for what must float clear of it. */
export const useDockHeight = (): number =>
  useHeights((heights) => Math.max(0, ...Object.values(heights)));

/** A page's main actions, along its bottom edge. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = space.snug + useSafeAreaInsets().bottom;
  const id = useId();
  useEffect(() => () => useHeights.setState(({ [id]: _, ...others }) => others, true), [id]);
  return (
    <Column
      gap="tight"
      style={[styles.dock, { paddingBottom }]}
      onLayout={({ nativeEvent }) => useHeights.setState({ [id]: nativeEvent.layout.height })}
    >
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    paddingHorizontal: space.page,
    paddingTop: space.snug,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.card,
  },
}));
