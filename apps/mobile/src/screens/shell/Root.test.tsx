import { join } from 'node:path';

import { act, renderRouter, screen, userEvent, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { putRecord } from '@/domain/records/recordSet';
import { civilDateOf, plusDays } from '@/domain/time/civil';
import { unitsOf } from '@/domain/units/units';
import { useBillingMode } from '@/store/entitlement';
import { useRecordStore } from '@/store/records';
import { openLocalAccount } from '@/store/testing/openLocalAccount';
import { pressBack } from '@/testing/phone';

import { newAthlete } from '../../../../../tools/sample/athlete';
import { readingsForBand } from '../../../../../tools/sample/readings';

// These need a native side, and have tests of their own against doubles of it.
jest.mock('@/services/watch', () => jest.requireActual('@/services/watch/index.ts'));
jest.mock('@/services/widgets', () => jest.requireActual('@/services/widgets/index.ts'));
jest.mock('@/services/health', () => jest.requireActual('@/services/health/index.ts'));
jest.mock('@/services/push/notifier', () => jest.requireActual('@/services/push/notifier.ts'));

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
const press = async (role, name) => user.press(await screen.findByRole(role, { name }));
const expectHeading = async (name) =>
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

const TODAY = civilDateOf(new Date());
const stored = () => useRecordStore.getState().records;

async function openApp(choices, edits = []) {
  jest.useRealTimers();
  const athlete = Object.entries(newAthlete({ startedOn: TODAY, ...choices }));
  await openLocalAccount([
    ...athlete.flatMap(([type, records]) => records.map((each) => putRecord(type, each))),
    ...edits,
  ]);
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

test('Recovery explains a red score in a sheet, which Back closes', async () => {
  await openApp({}, readingsForBand('red', TODAY));
  await press('tab', 'Recovery');
  await press('button', /^Why 30/);
  await screen.findByRole('button', { name: 'Close' });
  expect(screen.queryByRole('tab')).toBeNull();
  pressBack();
  await expectHeading('Recovery');
});

test('Plans asks before a change is dropped, and rebuilds after a preview', async () => {
  await openApp();
  await press('tab', 'Plans');
  await press('button', /^Lifting program/);
  await press('radio', /^5×5/);
  if (Platform.OS === 'android') pressBack();
  else await press('button', 'Back');
  await screen.findByRole('button', { name: 'Discard' });
  pressBack();

  await press('button', 'Preview changes');
  await press('button', 'Rebuild my plan');
  await expectHeading('Plans');
  expect(screen.getByText(/^5×5 · /)).toBeOnTheScreen();
});

test('on race day, the finish time is typed into a sheet and kept', async () => {
  await openApp({ startedOn: plusDays(TODAY, -140), race: { date: TODAY } });
  await press('button', 'Enter my result');
  await user.paste(await screen.findByLabelText('Finish time'), '3:49:45');
  await press('button', 'Save');
  await expectHeading('Marathon: 3:49:45');
});

test('Settings changes a unit, and signs out after asking', async () => {
  await openApp();
  await press('tab', 'Settings');
  await press('radio', 'lb');
  await waitFor(() => expect(unitsOf(stored().User[0]).weight).toBe('lb'));
  await press('button', /^Sign out/);
  await expectHeading('Sign out');
  await press('button', 'Sign out');
  expect(await screen.findByRole('radio', { name: 'Create account' })).toBeOnTheScreen();
});
