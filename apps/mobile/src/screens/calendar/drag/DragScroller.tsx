import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGridMargins } from '@/components/calendar/useGridMargins';
import { spacing } from '@/theme';

import type { SessionDrag } from './sessionDrag';

/** The scrolling part of a view. A day that has scrolled out of it cannot be dropped on. */
export function DragScroller(props: { drag: SessionDrag; children: ReactNode }): ReactElement {
  const room = useGridMargins();
  return (
    <View ref={props.drag.viewRef('scroller')} collapsable={false} style={[styles.window, room]}>
      <ScrollView contentContainerStyle={styles.content}>{props.children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
});
