import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A browser keeps the other tabs in the page; this keeps the keyboard and screen readers out of them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none`, this keeps the tab's size and scroll position.
  hidden: { contentVisibility: 'hidden' } as object,
});
