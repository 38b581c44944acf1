import { act, render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/i18n';
import { resumeAccount } from '@/store/account';
import { useConnection } from '@/store/sync';

import { WelcomeScreen } from './WelcomeScreen';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

beforeEach(async () => {
  await resumeAccount();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <I18nextProvider i18n={i18n}>
        <WelcomeScreen />
      </I18nextProvider>
    </SafeAreaProvider>,
  );
  // The icons draw again once their font has loaded.
  await act(async () => {});
});

it('names each field’s rule, and keeps what was typed', async () => {
  await userEvent.press(screen.getByRole('radio', { name: 'Create account' }));
  await userEvent.paste(screen.getByLabelText('Email'), 'sam@');
  await userEvent.paste(screen.getByLabelText('Password'), 'short');
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText('Use 8 to 200 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('short');
});

it('says so when the build has no server address', async () => {
  await userEvent.paste(screen.getByLabelText('Email'), 'sam@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'long enough');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText(/has no server to sign in to/)).toBeOnTheScreen();
});

it('asks for a connection only while there is none', () => {
  act(() => useConnection.setState({ online: false }));
  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
  act(() => useConnection.setState({ online: true }));
  expect(screen.queryByText('Connect to sign in')).toBeNull();
});
