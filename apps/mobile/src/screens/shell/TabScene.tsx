import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

const LAY_OUT_AFTER_MS = 1000;

/** A browser keeps the other tabs in the page; this keeps the keyboard and the painter out of them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const aside = !useIsFocused() && Platform.OS === 'web';
  const content = useRef<View>(null);

  // It would also put off a preloaded tab's layout until the tap, unless something asks for a size.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const timer = setTimeout(() => content.current?.getBoundingClientRect(), LAY_OUT_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[FILL, aside && SET_ASIDE]}>
      <View ref={content} style={FILL}>
        {children}
      </View>
    </View>
  );
}

const FILL = { flex: 1 };
const SET_ASIDE = { contentVisibility: 'hidden' } as object;
