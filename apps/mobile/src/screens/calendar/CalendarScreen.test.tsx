import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/ui';
import { build, weekEdits, weekIn } from '@/domain/builder/testing/athletes';
import { civilDateOf, mondayOf, plusDays } from '@/domain/time/civil';
import { i18n } from '@/i18n';
import { calendarEvents } from '@/i18n/phrases/calendarEvents';
import { calendarFile } from '@/services/calendarFile';
import { useClock } from '@/store/clock';
import { dayContext } from '@/store/day';
import { useRecordStore } from '@/store/records';
import { openLocalAccount } from '@/store/testing/openLocalAccount';
import { useToast } from '@/store/toast';

import { CalendarScreen } from './CalendarScreen';

jest.mock('expo-crypto', () => {
  const { randomUUID, randomFillSync } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues: randomFillSync };
});
// Jest cannot load nanoid's phone build, an ES module. Like it, this one reads the global.
jest.mock('nanoid', () => ({
  nanoid: () => globalThis.crypto.getRandomValues(new Uint8Array(21)).join(''),
}));

const MONDAY = mondayOf(civilDateOf(new Date()));
const WEEK = ['squat', 'interval', '', '', '', 'easy', 'long'];
const SCREEN = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const savedWeek = (): string[] => weekIn(useRecordStore.getState().records, MONDAY);

async function moveSquatTo(weekday: string): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Move Squat' }));
  await userEvent.press(
    screen.getAllByRole('button', { name: new RegExp(`^${weekday} `) }).at(-1)!,
  );
}

beforeEach(async () => {
  useClock.setState({ today: MONDAY });
  const { records, edits } = build({ today: MONDAY, raceDate: plusDays(MONDAY, 18 * 7 - 1) });
  await openLocalAccount([...edits, ...weekEdits(records, MONDAY, WEEK)]);
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={SCREEN}>
        <GestureHandlerRootView>
          <SheetHost>
            <CalendarScreen />
          </SheetHost>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </I18nextProvider>,
  );
  await screen.findByText('Week 1 of 18 · Base');
});

test('a lift sent to the day after intervals lands a day later, and can be taken back', async () => {
  await moveSquatTo('Wednesday');
  await screen.findByText('Moved to Thursday');
  expect(savedWeek()).toEqual(['', 'interval', '', 'squat', '', 'easy', 'long']);
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await waitFor(() => expect(savedWeek()).toEqual(WEEK));
});

test('a move that cannot be stored says so, and leaves the week as it was', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));
  await moveSquatTo('Wednesday');
  await waitFor(() => expect(useToast.getState().toast?.failure).toBe(true));
  expect(savedWeek()).toEqual(WEEK);
  expect(screen.queryByText('Moved to Thursday')).toBeNull();
});

test('the month names each week and its totals', async () => {
  await userEvent.press(screen.getByRole('radio', { name: 'Month' }));
  expect(screen.getByText('Week 1 · Base')).toBeOnTheScreen();
  expect(screen.getByText('0 of 24 km · 0 of 1 lift')).toBeOnTheScreen();
});

test('the export gives one all-day event for each session, on a phone with no global crypto', () => {
  const crypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto')!;
  Reflect.deleteProperty(globalThis, 'crypto');
  const text = calendarFile('Marathon plan', calendarEvents(dayContext()), Date.now());
  Object.defineProperty(globalThis, 'crypto', crypto);

  const sessions = useRecordStore.getState().records.PlannedSession;
  expect(new Set(text.match(/^UID:.*/gm)).size).toBe(sessions.length);
  expect(text).toContain(`DTSTART;VALUE=DATE:${MONDAY.replaceAll('-', '')}`);
  expect(text).toContain('SUMMARY:Intervals · 8 km');
});
