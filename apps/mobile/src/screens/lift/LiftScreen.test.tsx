import AsyncStorage from '@react-native-async-storage/async-storage';
import { derivedId, type LiftLog } from '@rlt/records';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { Lifter, START } from '@/domain/lifting/testing/lifter';
import { completeRemainingSets, withSkipped } from '@/domain/logging/liftLog';
import { useClock } from '@/store/clock';
import { useRecordStore } from '@/store/records';
import { changeLift, endLift, saveTap } from '@/store/liftSession';
import { resumeRestTimer, useRestTimer } from '@/store/restTimer';
import { useToast } from '@/store/toast';

import { LiftScreen } from './LiftScreen';
import { openAt, advanceTime, restart, renderScreen } from './testing/liftSetup';

const mockPlay = jest.fn();
const mockAlerts = new Map<string, number>();

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ seekTo: async () => {}, play: mockPlay }),
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));
jest.mock('@/services/push/notifier', () => ({
  systemPages: {},
  notifier: {
    prepare: async () => {},
    permission: async () => 'granted',
    ask: async () => 'granted',
    post: async ({ id, at }: { id: string; at: number }) => mockAlerts.set(id, at),
    withdraw: async (id: string) => mockAlerts.delete(id),
  },
}));

const athlete = new Lifter('5x5', { weeks: 1 });
const sessionId = athlete.ahead()[0]!.slot.id;
const at = (time: string) => +new Date(`${START}T${time}`);
const logs = () => useRecordStore.getState().records.SessionLog as LiftLog[];
let stopTimer: () => void;

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function doSet() {
  await press('Complete set');
  await advanceTime(500);
  await press('Skip rest');
  await advanceTime(500);
}

/** Time passes with no timer running, as it does in the background. */
async function returnAt(time: string) {
  jest.setSystemTime(at(time));
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, call]) => call);
  act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime(250);
}

async function openLogger() {
  stopTimer = resumeRestTimer();
  renderScreen(LiftScreen, `session=${sessionId}`);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockAlerts.clear();
  await openAt(START, athlete.records);
  await openLogger();
});

afterEach(() => stopTimer());

it('case 11: the rest survives the background, with one alert pending until it is skipped', async () => {
  await press('Complete set');
  await returnAt('10:01:10');
  expect([...mockAlerts.values()]).toEqual([at('10:03:00')]);
  expect(screen.getByText('1:50')).toBeOnTheScreen();
  await advanceTime(500);
  await press('Skip rest');
  expect(mockAlerts.size).toBe(0);
  await advanceTime(200_000);
  expect(mockPlay).not.toHaveBeenCalled();
});

it('sounds when the rest ends in front, but not on a return after its end', async () => {
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await press('Complete set');
  await advanceTime(179_900);
  expect(mockPlay).not.toHaveBeenCalled();
  await advanceTime(100);
  expect(mockPlay).toHaveBeenCalledTimes(1);

  await press('Complete set');
  await returnAt('10:20:00');
  expect(screen.getByText('Rest over')).toBeOnTheScreen();
  expect(mockPlay).toHaveBeenCalledTimes(1);
});

it('case 15: killed after two of five sets, it resumes at set 3 with the same timer', async () => {
  for (let set = 0; set < 3; set++) await doSet();
  await press('Complete set');
  const { endsAt } = useRestTimer.getState();
  screen.unmount();
  stopTimer();
  await restart();
  await openLogger();
  expect(screen.getByText('Set 3 / 5')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Set \d, 5 × 100 kg, done$/ })).toHaveLength(2);
  expect(useRestTimer.getState().endsAt).toBe(endsAt);
  expect(endsAt).toBe(at('10:03:03'));
});

it('says that a set could not be stored, and keeps it on screen', async () => {
  fireEvent.changeText(screen.getByLabelText('Load (kg)'), '52.5');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));
  await press('Complete set');
  await advanceTime(500);
  expect(screen.getByText(/^That set was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Load (kg)')).toHaveDisplayValue('52.5');
  expect([logs(), mockAlerts.size]).toEqual([[], 0]);

  expect(useToast.getState().toast?.failure).toBe(true);
  await press('Complete set');
  expect(logs()).toMatchObject([{ inProgress: true, sets: [{ kg: 52.5, reps: 5 }] }]);
  expect(useToast.getState().toast).toBeNull();
});

it('shows no set, skip or rest until it is stored', async () => {
  const write = jest.mocked(AsyncStorage.multiSet);
  for (const name of ['Skip set', 'Complete set']) {
    const before = logs();
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    write.mockImplementationOnce(async (pairs) => held.then(() => AsyncStorage.multiSet(pairs)));
    await press(name);
    await advanceTime(500);
    expect([logs(), useRestTimer.getState().endsAt]).toEqual([before, null]);
    release();
    await advanceTime(500);
    expect(logs()).not.toEqual(before);
  }
  expect(screen.getByRole('button', { name: 'Skip rest' })).toBeOnTheScreen();
});

it('stores a set and its alert though the app leaves before the next frame', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Complete set' }));
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, call]) => call);
  await act(async () => listeners.forEach((listener) => listener('background')));
  expect([logs()[0]?.sets.length, mockAlerts.size]).toEqual([1, 1]);
});

it('lets a lift that was left open days ago be filled in, with no rest and no running clock', async () => {
  await doSet();
  screen.unmount();
  stopTimer();
  jest.setSystemTime(new Date('2027-02-03T18:00:00'));
  useClock.setState({ today: '2027-02-03' });
  await openLogger();
  await press('Complete set');
  expect(useRestTimer.getState().endsAt).toBeNull();
  expect(logs()[0]?.sets.map((set) => !!set.at)).toEqual([true, false]);
  await press('Log remaining sets as planned');
  expect(logs()[0]?.sets).toHaveLength(21);
});

it('says that a skipped work set was skipped, and that it is a miss', async () => {
  const target = { sessionId };
  await act(() => changeLift(target, (log) => completeRemainingSets(withSkipped(log, 4))));
  await advanceTime();
  expect(screen.queryByText('All sets done')).toBeNull();
  for (const text of ['20 / 21 sets', 'No sets left, 1 skipped', /^Squat counts as a miss/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('a set from the watch', () => {
  const send = (id: string, index: number, time: string, exercise = 'squat', session = sessionId) =>
    act(() =>
      saveTap({
        id: derivedId(id),
        kind: 'set',
        account: '',
        session,
        at: at(time),
        set: { index, exercise, reps: 5, kg: 50 },
      }),
    );

  it('is logged once, and its rest runs from when it was done', async () => {
    await send('a', 0, '09:59:00');
    await send('a', 0, '09:59:00');
    expect(logs()).toMatchObject([
      { source: 'watch', sets: [{ id: derivedId('a'), source: 'watch' }] },
    ]);
    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  it('is kept beside a set that was completed on the phone in the same frame', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Complete set' }));
    await send('a', 1, '09:59:59');
    await advanceTime();
    expect(logs()).toMatchObject([{ sets: [{ index: 0 }, { id: derivedId('a'), index: 1 }] }]);
  });

  it('is kept when it comes after midnight, or after the lift was finished', async () => {
    jest.setSystemTime(new Date('2027-02-02T00:30:00'));
    act(() => useClock.setState({ today: '2027-02-02' }));
    await send('a', 0, '23:50:00');
    await act(() => endLift({ sessionId }));
    await send('b', 1, '23:55:00');
    expect(logs()).toMatchObject([{ date: START, inProgress: false, sets: [{}, {}] }]);
    expect(useRestTimer.getState().endsAt).toBeNull();
  });

  it('is kept when its session has left the calendar', async () => {
    const gone = '00000000-0000-4000-8000-000000000000';
    await send('a', 3, '09:59:00', 'bench', gone);
    await send('b', 4, '09:59:30', 'bench', gone);
    expect(logs()).toMatchObject([
      { neutral: true, sets: [{ exercise: 'bench' }, { id: derivedId('b') }] },
    ]);
  });
});
