import { derivedId, RECORD_TYPES } from '@rlt/records';
import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { I18nextProvider } from 'react-i18next';

import { SheetHost } from '@/components/ui';
import { deviceStorage } from '@/data/storage/deviceStorage';
import { readKnownAccounts, writeKnownAccounts } from '@/data/storage/knownAccounts';
import { putRecord, type RecordSet } from '@/domain/records/recordSet';
import { i18n } from '@/i18n';
import { resumeAccount } from '@/store/account';
import { useClock } from '@/store/clock';
import { thisDevice } from '@/store/device';
import { openLocalAccount } from '@/store/testing/openLocalAccount';

/** Stores a subscribed athlete's records, at 10:00 on a day. Needs Jest's fake timers. */
export async function openAt(today: string, records: RecordSet): Promise<void> {
  jest.setSystemTime(new Date(`${today}T10:00:00`));
  useClock.setState({ today });
  await openLocalAccount([
    ...RECORD_TYPES.flatMap((type) => records[type].map((record) => putRecord(type, record))),
    putRecord('Entitlement', {
      id: derivedId('Entitlement'),
      status: 'active',
      productId: 'annual',
      expiresAt: '2099-01-01T00:00:00.000Z',
    }),
  ]);
}

/** Drops all that is in memory, and opens the account again from storage. */
export async function restart(): Promise<void> {
  const roster = await readKnownAccounts(deviceStorage);
  await writeKnownAccounts(deviceStorage, { ...roster, signedIn: undefined });
  await resumeAccount();
  await writeKnownAccounts(deviceStorage, roster);
  await resumeAccount();
  thisDevice.state.account?.loop.stop();
}

/** Lets storage answer, and moves the clock on. */
export const advanceTime = (ms = 0): Promise<void> => act(() => jest.advanceTimersByTimeAsync(ms));

function Layout() {
  return (
    <I18nextProvider i18n={i18n}>
      <SheetHost>
        <Stack />
      </SheetHost>
    </I18nextProvider>
  );
}

export function renderScreen(screen: () => React.ReactElement, query: string): void {
  const now = Date.now();
  const routes = { _layout: Layout, index: () => null, logger: screen };
  renderRouter(routes, { initialUrl: `/logger?${query}` });
  // renderRouter installs fake timers afresh.
  jest.setSystemTime(now);
}
