import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';

import { DoubleTapBlocker, SheetHost } from '@/components/ui';
import { i18n } from '@/i18n';
import { startAccount } from '@/store/account';
import { startClock } from '@/store/clock';
import { PaletteContext, paletteFor, size } from '@/theme';
import { FONT_FILES } from '@/theme/fonts';

import { BacklogBanner } from '../welcome/BacklogBanner';
import { RootStack } from './RootStack';
import { SampleBanner } from './SampleBanner';
import { ToastBar } from './ToastBar';

/** Text and theme, in a phone-width column. */
export function Frame({ children }: { children: ReactNode }): ReactElement | null {
  const palette = paletteFor(useColorScheme());
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  // A browser swaps the face in when it arrives; a phone would keep the fallback.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={palette}>
        <View style={[styles.window, { backgroundColor: palette.line }]}>
          <SheetHost>
            <View style={[styles.column, { backgroundColor: palette.page }]}>{children}</View>
          </SheetHost>
          <DoubleTapBlocker />
          <StatusBar style="auto" />
        </View>
      </PaletteContext>
    </I18nextProvider>
  );
}

export function Root(): ReactElement {
  useEffect(() => startClock(), []);
  useEffect(() => startAccount(), []);
  return (
    <Frame>
      <SampleBanner />
      <BacklogBanner />
      <RootStack />
      <ToastBar />
    </Frame>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: size.column },
});
