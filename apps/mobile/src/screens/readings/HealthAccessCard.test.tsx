import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { NativeModules, Platform } from 'react-native';

import { i18n } from '@/i18n';
import { FakeHealthKit } from '@/services/health/testing/FakeHealthKit';
import { openNewAccount } from '@/services/health/testing/phoneAccount';
import { signOut } from '@/store/account';

import { HealthAccessCard } from './HealthAccessCard';

jest.mock('react-native-health-connect', () => {
  const { FakeHealthConnect } = jest.requireActual('@/services/health/testing/FakeHealthConnect');
  const refusing = Object.assign(new FakeHealthConnect(), { accepts: () => false });
  jest.requireActual('react-native').NativeModules.HealthConnect = refusing;
  return jest.requireActual('react-native-health-connect');
});

// The kit imports the date picker, whose Android module Jest does not have.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

/** iOS hides a refusal behind an empty store. */
const AFTER_REFUSAL = {
  ios: { store: 'Apple Health', status: 'No data found' },
  android: { store: 'Health Connect', status: 'Not allowed' },
}[Platform.OS as 'ios' | 'android'];

afterEach(signOut);

it('shows the way back after a refusal', async () => {
  const { store, status } = AFTER_REFUSAL;
  NativeModules.AppleHealthKit = new FakeHealthKit();
  await openNewAccount('2027-02-09');
  render(
    <I18nextProvider i18n={i18n}>
      <HealthAccessCard />
    </I18nextProvider>,
  );
  await userEvent.press(await screen.findByRole('button', { name: `Connect ${store}` }));
  expect(await screen.findByText(status)).toBeOnTheScreen();
  expect(screen.getByText(/^To check access/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Open ${store}` })).toBeOnTheScreen();
  screen.unmount();
});
