import { NativeModules } from 'react-native';

import { recoveryOn } from '@/domain/recovery/score';
import type { FakeHealthConnect } from '@/services/health/testing/FakeHealthConnect';
import { openNewAccount, storedReadings } from '@/services/health/testing/phoneAccount';

import { signOut } from './account';
import {
  openHealthSettings,
  readWorkouts,
  refreshHealth,
  requestHealthAccess,
  useHealth,
} from './health';

// The library takes its native module once, as it loads.
jest.mock('react-native-health-connect', () => {
  const { FakeHealthConnect: Fake } = jest.requireActual(
    '@/services/health/testing/FakeHealthConnect',
  );
  jest.requireActual('react-native').NativeModules.HealthConnect = new Fake();
  return jest.requireActual('react-native-health-connect');
});

const TODAY = '2027-02-09';
const DAY = { from: TODAY, to: TODAY };
const during = (start: string, end: string) => ({
  startTime: `2027-02-${start}`,
  endTime: `2027-02-${end}`,
});

const connect: FakeHealthConnect = NativeModules.HealthConnect;
const addHrv = (day: string, heartRateVariabilityMillis: number) =>
  connect.add('HeartRateVariabilityRmssd', {
    time: `2027-02-${day}T03:00`,
    heartRateVariabilityMillis,
  });

beforeEach(async () => {
  Object.assign(connect, Reflect.construct(connect.constructor, []));
  addHrv('09', 62);
  await openNewAccount(TODAY);
});
afterEach(signOut);

it('asks only to read, and stores HRV as RMSSD in ms', async () => {
  connect.add('RestingHeartRate', { time: '2027-02-09T06:30', beatsPerMinute: 49 });
  await requestHealthAccess();
  expect(connect.asked.map(({ accessType }) => accessType)).toEqual(Array(7).fill('read'));
  expect(storedReadings()).toMatchObject([
    { date: TODAY, source: 'android', hrvMs: 62, hrvMethod: 'rmssd', restingHr: 49 },
  ]);
});

it('follows pages until the token is empty', async () => {
  connect.pageSize = 2;
  addHrv('07', 60);
  addHrv('08', 61);
  await requestHealthAccess();
  expect(storedReadings()).toHaveLength(3);
  expect(connect.reads.filter(({ recordType }) => recordType.endsWith('Rmssd'))).toHaveLength(2);
});

it('counts the asleep stages, or the whole session when it has none', async () => {
  const stages = [7, 4, 5, 1, 6, 2, 3].map((stage, hour) => ({
    ...during(`09T0${hour}:00`, `09T0${hour + 1}:00`),
    stage,
  }));
  connect.add('SleepSession', { ...during('07T23:00', '08T06:30'), stages: [] });
  connect.add('SleepSession', { ...during('09T00:00', '09T07:00'), stages });
  await requestHealthAccess();
  expect(storedReadings().map(({ sleepMin }) => sleepMin)).toEqual([450, 240]);
});

it('gives no score after a refusal, and recovers when access is given in settings', async () => {
  connect.accepts = () => false;
  await requestHealthAccess();
  expect(recoveryOn(storedReadings(), TODAY, useHealth.getState().access).state).toBe('denied');
  await openHealthSettings();
  expect(connect.settingsOpened).toBe(1);
  connect.granted = connect.asked;
  await refreshHealth();
  expect(useHealth.getState().access).toBe('granted');
  expect(storedReadings()).toHaveLength(1);
});

it('reads what is allowed when the rest is not', async () => {
  connect.accepts = (recordType) => recordType.endsWith('Session');
  connect.add('SleepSession', during('08T23:00', '09T06:00'));
  connect.add('ExerciseSession', { ...during('09T07:00', '09T07:30'), exerciseType: 57 });
  await requestHealthAccess();
  expect(useHealth.getState()).toMatchObject({ access: 'granted', found: 'noHrv' });
  expect(await readWorkouts(DAY)).toMatchObject([{ km: 0, durationSec: 1800 }]);
});

it('keeps stored readings when a read fails or access is taken back', async () => {
  await requestHealthAccess();
  const before = storedReadings();
  connect.overQuota = true;
  await refreshHealth();
  expect(useHealth.getState()).toMatchObject({ access: 'granted', found: 'failed' });
  await expect(readWorkouts(DAY)).rejects.toThrow('quota');
  connect.granted = [];
  await refreshHealth();
  expect(useHealth.getState().access).toBe('denied');
  expect(storedReadings()).toBe(before);
});

it('is unavailable, not denied, on a phone without Health Connect', async () => {
  connect.sdkStatus = 2;
  await requestHealthAccess();
  expect(useHealth.getState().access).toBe('unavailable');
  expect(connect.asked).toEqual([]);
});

it('takes a run’s distance from its own app, and no heart rate for 0', async () => {
  const time = during('09T07:00', '09T07:25');
  connect.add('ExerciseSession', { ...time, exerciseType: 56 });
  connect.add('ExerciseSession', { ...during('09T12:00', '09T13:00'), exerciseType: 8 });
  connect.add('Distance', { ...time, meters: 5000 });
  connect.add('Distance', { ...time, meters: 4900 }, 'app.b');
  await requestHealthAccess();
  expect(await readWorkouts(DAY)).toMatchObject([{ km: 5, durationSec: 1500, avgHr: undefined }]);

  connect.add(
    'ExerciseSession',
    { ...during('09T07:00:20', '09T07:25'), exerciseType: 56 },
    'app.b',
  );
  connect.add('HeartRate', { ...during('09T07:01', '09T07:25'), bpm: 150 }, 'app.b');
  expect(await readWorkouts(DAY)).toMatchObject([{ km: 5, avgHr: 150 }]);
});

it('leaves a pause out of a run’s time', async () => {
  const segments = [{ ...during('09T07:10', '09T07:25'), segmentType: 39 }];
  connect.add('ExerciseSession', { ...during('09T07:00', '09T07:45'), exerciseType: 56, segments });
  await requestHealthAccess();
  expect(await readWorkouts(DAY)).toMatchObject([{ durationSec: 1800 }]);
});

it('names the wearable of a night that only one has measured', async () => {
  for (const [day, app] of [
    ['07', 'com.ouraring.oura'],
    ['08', 'com.ouraring.oura'],
    ['08', 'com.whoop.android'],
  ]) {
    const sample = { time: `2027-02-${day}T03:00`, heartRateVariabilityMillis: 60 };
    connect.add('HeartRateVariabilityRmssd', sample, app);
  }
  await requestHealthAccess();
  expect(storedReadings().map(({ wearable }) => wearable)).toEqual(['oura', undefined, undefined]);
});
