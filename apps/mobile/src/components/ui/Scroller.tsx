import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Taps work with the keyboard open, and a browser's arrow keys can scroll text with no control in it. */
export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const tabIndex = Platform.OS === 'web' ? 0 : undefined;
  return <ScrollView keyboardShouldPersistTaps="handled" tabIndex={tabIndex} {...props} />;
}
