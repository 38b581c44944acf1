import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** A browser keeps the other tabs in the page; this keeps the keyboard and the painter out of them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const aside = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, aside && SET_ASIDE]}>{children}</View>;
}

const SET_ASIDE = { contentVisibility: 'hidden' } as object;
