import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/ui';
import { i18n } from '@/i18n';
import { useClock } from '@/store/clock';

import { OnboardingScreen } from './OnboardingScreen';

async function press(name: string, heading: string) {
  await userEvent.press(screen.getByRole('button', { name }));
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
}

it('walks the five steps with the phone’s own pickers, and keeps answers on Back', async () => {
  useClock.setState({ today: '2027-01-06' });
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <I18nextProvider i18n={i18n}>
        <SheetHost>
          <OnboardingScreen />
        </SheetHost>
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
  await userEvent.press(screen.getByRole('radio', { name: 'km' }));
  await userEvent.press(screen.getByRole('radio', { name: 'kg' }));
  await userEvent.paste(screen.getByLabelText('Birth year'), '1991');
  await userEvent.paste(screen.getByLabelText('Height'), '170');
  await press('Next', 'About you');
  expect(await screen.findByText('Enter a number from 30 to 250 kg.')).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText('Weight'), '62,5');
  await press('Next', 'Your goal race');
  expect(screen.getByLabelText('Race distance, Half marathon')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Race date, Sun 4 Apr 2027' })).toBeOnTheScreen();
  await press('Back', 'About you');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('62,5');

  await press('Next', 'Your goal race');
  await press('Next', 'Your running plan');
  await userEvent.press(screen.getByRole('radio', { name: /^Beginner/ }));
  await press('Next', 'Your lifting');
  await press('Next', 'Your recovery');
  expect(screen.getByText('Beginner half marathon')).toBeOnTheScreen();
}, 30_000);
