import { join } from 'node:path';

import { act, renderRouter, screen, userEvent } from 'expo-router/testing-library';

import { putRecord } from '@/domain/records/recordSet';
import { civilDateOf } from '@/domain/time/civil';
import { useBillingMode } from '@/store/entitlement';
import { openLocalAccount } from '@/store/testing/openLocalAccount';

import { newAthlete } from '../../../../../tools/sample/athlete';

// These need a native side, and have tests of their own against doubles of it.
jest.mock('@/services/watch', () => jest.requireActual('@/services/watch/index.ts'));
jest.mock('@/services/widgets', () => jest.requireActual('@/services/widgets/index.ts'));
jest.mock('@/services/health', () => jest.requireActual('@/services/health/index.ts'));
jest.mock('@/services/push/notifier', () => jest.requireActual('@/services/push/notifier.ts'));

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
const press = async (role, name) => user.press(await screen.findByRole(role, { name }));
const expectHeading = async (name) =>
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

async function openApp(choices) {
  jest.useRealTimers();
  const records = newAthlete({ startedOn: civilDateOf(new Date()), ...choices });
  await openLocalAccount(
    Object.entries(records).flatMap(([type, records]) =>
      records.map((each) => putRecord(type, each)),
    ),
  );
  renderRouter(join(__dirname, '../../../app'));
}

test('a refused purchase stays on the Paywall, and a trial opens Today', async () => {
  await openApp({ subscribedUntil: null });
  await expectHeading('Your plan is ready');

  await press('radio', 'Cancelled');
  await press('button', 'Start free trial');
  expect(await screen.findByText(/The purchase was cancelled/)).toBeOnTheScreen();

  await press('radio', 'Failing');
  expect(await screen.findByText(/The store can’t be reached/)).toBeOnTheScreen();

  await press('radio', 'Normal');
  await press('button', 'Start free trial');
  await expectHeading('Today');

  await act(async () => useBillingMode.setState({ mode: 'failing' }));
  await expectHeading('Today');
  await act(async () => useBillingMode.setState({ mode: 'expired' }));
  await expectHeading('Subscribe to keep training');
  await act(async () => useBillingMode.setState({ mode: 'normal' }));
});

test('every tab opens, and a pushed page leads back', async () => {
  await openApp();
  await expectHeading('Today');
  for (const tab of ['Calendar', 'Recovery', 'Plans', 'Settings']) {
    await press('tab', tab);
    await expectHeading(tab);
  }
  await press('button', /^Weight and profile/);
  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('75');
  await press('button', 'Back');
  await expectHeading('Settings');
});
