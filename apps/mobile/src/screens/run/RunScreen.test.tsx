import { act, fireEvent, screen } from 'expo-router/testing-library';

import { DateField } from '@/components/ui';
import { Lifter, START } from '@/domain/lifting/testing/lifter';
import { requestHealthAccess } from '@/store/health';
import { useRecordStore } from '@/store/records';

import { openAt, advanceTime, renderScreen } from '../lift/testing/liftSetup';
import { RunScreen } from './RunScreen';

const mockReadRuns = jest.fn();

jest.mock('@/services/health', () => ({
  healthReader: {
    platform: 'ios',
    reachDays: 30,
    isAvailable: async () => true,
    isAllowed: async () => true,
    prompt: async () => {},
    readSamples: async () => ({ hrvMethod: 'sdnn', hrv: [], restingHr: [], asleep: [] }),
    readRuns: () => mockReadRuns(),
  },
}));

function run(id: string, from: string, to: string, km: number) {
  const [start, end] = [new Date(`${START}T${from}`), new Date(`${START}T${to}`)];
  const durationSec = (+end - +start) / 1000;
  return { id, km, durationSec, start: start.toISOString(), end: end.toISOString(), avgHr: 150 };
}

async function press(role: 'radio' | 'button', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function openRunLog() {
  renderScreen(RunScreen, `date=${START}`);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockReadRuns.mockResolvedValue([
    run('watch', '07:00:00', '07:40:00', 8.004),
    run('phone', '07:00:20', '07:40:10', 7.96),
    run('evening', '18:00:00', '18:20:00', 3),
  ]);
  await openAt(START, new Lifter('5x5', { weeks: 1 }).records);
  await requestHealthAccess();
});

it('case 8: offers each run of the health store once, and never again after its import', async () => {
  for (const [offered, name] of [
    [2, /^8 km in 40:00/],
    [1, /^3 km in 20:00/],
  ] as const) {
    await openRunLog();
    expect(screen.getAllByRole('radio', { name: / km in / })).toHaveLength(offered);
    await press('radio', name);
    await press('radio', 'Effort 6');
    await press('button', 'Save run');
    expect(screen).toHavePathname('/');
    screen.unmount();
  }
  await openRunLog();
  expect(screen.getByText(/^No new run in your health store/)).toBeOnTheScreen();
  expect(useRecordStore.getState().records.SessionLog).toMatchObject([
    { source: 'health', run: { km: 8.004, durationSec: 2400, avgHr: 150, effort: 6 } },
    { source: 'health', run: { km: 3 } },
  ]);
});

it('says when the health store cannot be read, and tries again', async () => {
  mockReadRuns.mockRejectedValueOnce(new Error('locked'));
  await openRunLog();
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  await press('button', 'Try again');
  expect(screen.getAllByRole('radio', { name: / km in / })).toHaveLength(2);
});

it('says beside Save that the effort is missing, since the list may push it out of view', async () => {
  await openRunLog();
  await press('radio', /^8 km in 40:00/);
  await press('button', 'Save run');
  expect(screen.getByText('Add your effort to save this run.')).toBeOnTheScreen();
});

it('does not use up a workout whose form is moved to another day', async () => {
  await openRunLog();
  await press('radio', /^8 km in 40:00/);
  await press('radio', 'Effort 6');
  await act(async () => screen.UNSAFE_getByType(DateField).props.onChange('2027-01-31'));
  await press('button', 'Save run');
  expect(useRecordStore.getState().records.SessionLog).toMatchObject([
    { date: '2027-01-31', source: 'manual' },
  ]);
});
