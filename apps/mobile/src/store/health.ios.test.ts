import { waitFor } from '@testing-library/react-native';
import { AppState, NativeModules } from 'react-native';

import { addReadings } from '@/domain/readings/edits';
import { recoveryOn } from '@/domain/recovery/score';
import { localTime, plusDays } from '@/domain/time/civil';
import { FakeHealthKit } from '@/services/health/testing/FakeHealthKit';
import { openNewAccount, storedReadings } from '@/services/health/testing/phoneAccount';

import { signOut } from './account';
import { useClock } from './clock';
import {
  startHealthReads,
  readWorkouts,
  refreshHealth,
  requestHealthAccess,
  useHealth,
} from './health';
import { saveEdits } from './records';
import { receiveMessage } from './watch';

jest.mock('@/services/watch', () => ({ watchLink: { send() {} } }));
jest.mock('@/services/push/notifier', () => jest.requireActual('@/services/push/notifier.ts'));

const TODAY = '2027-02-09';
const during = (start: string, end = start) => ({
  start: `2027-02-${start}`,
  end: `2027-02-${end}`,
});

let kit: FakeHealthKit;

beforeEach(async () => {
  NativeModules.AppleHealthKit = kit = new FakeHealthKit();
  kit.hrv = [{ ...during('09T03:00'), value: 0.062 }];
  await openNewAccount(TODAY);
});
afterEach(signOut);

it('reads nothing before the prompt, which asks only to read', async () => {
  await refreshHealth();
  expect(useHealth.getState().access).toBe('notAsked');
  expect(storedReadings()).toEqual([]);
  await requestHealthAccess();
  const read = [
    'HeartRateVariability',
    'RestingHeartRate',
    'SleepAnalysis',
    'Workout',
    'HeartRate',
  ];
  expect(kit.prompts).toEqual([{ permissions: { read, write: [] } }]);
  expect(useHealth.getState()).toMatchObject({ access: 'granted', found: 'hrv' });
});

it('turns seconds into ms, and counts sleep from several sources once', async () => {
  kit.restingHr = [{ ...during('08T00:05', '08T23:55'), value: 51 }];
  kit.sleep = [
    { ...during('08T23:00', '09T02:00'), value: 'CORE' },
    { ...during('09T02:00', '09T04:00'), value: 'DEEP' },
    { ...during('09T04:00', '09T06:00'), value: 'REM' },
    { ...during('09T06:00', '09T06:10'), value: 'AWAKE' },
    { ...during('08T23:30', '09T05:30'), value: 'ASLEEP', source: 'Other' },
    { ...during('08T22:30', '09T06:30'), value: 'INBED', source: 'Phone' },
  ];
  await requestHealthAccess();
  expect(storedReadings()).toMatchObject([
    { date: TODAY, source: 'ios', hrvMs: 62, hrvMethod: 'sdnn', restingHr: 51, sleepMin: 420 },
  ]);
});

it('backfills on the first permission, also when data appears only later', async () => {
  kit.hrv = [];
  await requestHealthAccess();
  expect(useHealth.getState().found).toBe('nothing');
  kit.hrv = [{ start: '2026-12-11T03:00', end: '2026-12-11T03:01', value: 0.07 }];
  await refreshHealth();
  expect(storedReadings()).toMatchObject([{ date: '2026-12-11', hrvMs: 70 }]);
});

it('reads again on each return to the foreground', async () => {
  await requestHealthAccess();
  const stop = startHealthReads();
  await refreshHealth();
  kit.restingHr = [{ ...during('09T07:00'), value: 48 }];
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener('active');
  await waitFor(() => expect(storedReadings()).toMatchObject([{ hrvMs: 62, restingHr: 48 }]));
  stop();
});

it('is not read for a watch’s messages, nor for a new day on a locked phone', async () => {
  jest.useFakeTimers({ now: localTime(TODAY), doNotFake: ['nextTick', 'setImmediate'] });
  await requestHealthAccess();
  const stop = startHealthReads();
  await refreshHealth();
  const read = jest.spyOn(kit, 'getSleepSamples');
  const poke = () => receiveMessage(JSON.stringify({ v: 1, type: 'taps', taps: [] }));
  for (let count = 0; count < 10; count++) await poke();

  const { currentState } = AppState;
  AppState.currentState = 'background';
  jest.setSystemTime(localTime(plusDays(TODAY, 1), 1));
  await poke();
  AppState.currentState = currentState;
  expect(useClock.getState().today).toBe(plusDays(TODAY, 1));
  await refreshHealth();
  expect(read).toHaveBeenCalledTimes(1);
  stop();
  jest.useRealTimers();
});

it.each([
  ['sdnn', 'scored'],
  ['rmssd', 'building'],
])('after a baseline typed as %s, the store’s first reading is %s', async (hrvMethod, state) => {
  const typed = [1, 2, 3, 4, 5, 6].map((ago) => ({
    date: plusDays(TODAY, -ago),
    hrvMs: 58 + ago,
    hrvMethod,
  }));
  await saveEdits(addReadings([], typed, 'typed'));
  kit.hrv = [{ ...during('09T03:00'), value: 0.062, source: 'whoop' }];
  await requestHealthAccess();
  expect(storedReadings().find(({ date }) => date === TODAY).wearable).toBe('whoop');
  expect(recoveryOn(storedReadings(), TODAY, 'granted').state).toBe(state);
});

it('writes nothing after an unchanged, an empty or a failed read', async () => {
  await requestHealthAccess();
  const before = storedReadings();
  await refreshHealth();
  kit.hrv = [];
  await refreshHealth();
  kit.locked = true;
  await refreshHealth();
  expect(useHealth.getState().found).toBe('failed');
  expect(storedReadings()).toBe(before);
});

it('does not hand one account’s permission or readings to the next', async () => {
  await requestHealthAccess();
  await signOut();
  await openNewAccount(TODAY);
  await refreshHealth();
  expect(useHealth.getState()).toMatchObject({ access: 'notAsked', found: null });
  expect(storedReadings()).toEqual([]);
});

describe('runs', () => {
  const day = { from: TODAY, to: TODAY };

  it('counts a run from two apps once, the same one each time', async () => {
    kit.workouts = [
      { id: 'b', ...during('09T07:00:20', '09T07:40:10'), miles: 7.96 / 1.609344 },
      { id: 'a', ...during('09T07:00:00', '09T07:40:00'), miles: 8 / 1.609344 },
      { id: 'c', ...during('09T18:00', '09T18:20'), miles: 3 / 1.609344 },
      { id: 'ride', ...during('09T12:00', '09T13:00'), miles: 15, activity: 'Cycling' },
    ];
    kit.heartRate = [140, 151].map((value) => ({ ...during('09T07:20'), value }));
    expect(await readWorkouts(day)).toEqual([]);
    await requestHealthAccess();
    const runs = await readWorkouts(day);
    expect(runs).toMatchObject([
      { id: 'a', km: expect.closeTo(8), durationSec: 2400, avgHr: 146 },
      { id: 'c', km: expect.closeTo(3), start: new Date('2027-02-09T18:00').toISOString() },
    ]);
    kit.workouts.reverse();
    expect(await readWorkouts(day)).toEqual(runs);
  });

  it('turns miles into km, and gives no heart rate when there is none', async () => {
    kit.workouts = [{ id: 'a', ...during('09T07:00', '09T07:25'), miles: 3.10686 }];
    await requestHealthAccess();
    expect(await readWorkouts(day)).toMatchObject([{ km: expect.closeTo(5, 3), avgHr: undefined }]);
  });
});

it('has the package patched, so that its export keeps the native methods', () => {
  expect(jest.requireActual('react-native-health').getSleepSamples).toBe(kit.getSleepSamples);
});
