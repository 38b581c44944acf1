import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DoubleTapBlocker, SheetHost } from '@/components/ui';
import { i18n } from '@/i18n';

/** Draws a part of the app with the text, insets and sheet host that the root gives it. */
export const show = (children) =>
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <I18nextProvider i18n={i18n}>
        <SheetHost>{children}</SheetHost>
        <DoubleTapBlocker />
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );

/** Android's Back, or VoiceOver's escape gesture on the open sheet. */
export function pressBack() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityEscape');
}
