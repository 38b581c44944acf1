import { Linking, NativeModules } from 'react-native';
import type { HealthValue, HKWorkoutQueriedSampleType } from 'react-native-health';

import type { Interval } from '@/domain/readings/nights';
import { plausibleHeartRate, type HealthWorkout } from '@/domain/readings/workouts';
import { meanOf } from '@/domain/recovery/baseline';
import { toKm } from '@/domain/units/units';

import type { HealthReader } from './types';

const READ = ['HeartRateVariability', 'RestingHeartRate', 'SleepAnalysis', 'Workout', 'HeartRate'];
const ASLEEP = ['ASLEEP', 'CORE', 'DEEP', 'REM'];

/** The library's types say that a sleep sample's value is a number, but it is the stage's name. */
type SleepSample = Omit<HealthValue, 'value'> & { value: string };

/** Calls the native module itself, so that nothing rests on the package's own export. */
function callHealthKit<Result>(method: string, ...options: object[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[method](
      ...options,
      (error: { message?: string } | null, result: Result) =>
        error ? reject(new Error(`${method}: ${error.message}`)) : resolve(result),
    );
  });
}

/** Dates come with an offset like -0400, which is not the form that `Date.parse` must accept. */
const timeOf = (date: string): number => Date.parse(date.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));

const between = ({ start, end }: Interval): { startDate: string; endDate: string } => ({
  startDate: new Date(start).toISOString(),
  endDate: new Date(end).toISOString(),
});

/** A workout carries no heart rate, and its distance is in miles whatever unit is asked for. */
async function runOf(workout: HKWorkoutQueriedSampleType): Promise<HealthWorkout> {
  const span = between({ start: timeOf(workout.start), end: timeOf(workout.end) });
  const beats = await callHealthKit<HealthValue[]>('getHeartRateSamples', span).catch(() => []);
  return {
    id: workout.id,
    start: span.startDate,
    end: span.endDate,
    km: toKm(workout.distance, 'mi'),
    durationSec: Math.round(workout.duration),
    avgHr: plausibleHeartRate(meanOf(beats.map(({ value }) => value))),
  };
}

export const healthReader: HealthReader = {
  platform: 'ios',
  reachDays: Infinity,
  isAvailable: async () => !!NativeModules.AppleHealthKit && callHealthKit<boolean>('isAvailable'),
  prompt: () => callHealthKit('initHealthKit', { permissions: { read: READ, write: [] } }),
  // iOS never tells: a refusal looks like having no data.
  isAllowed: async () => true,
  isAllowedInBackground: async () => false,
  openSettings: () => Linking.openURL('x-apple-health://'),

  async readSamples(window) {
    const [hrv, restingHr, sleep] = await Promise.all([
      callHealthKit<(HealthValue & { sourceId?: string })[]>(
        'getHeartRateVariabilitySamples',
        between(window),
      ),
      callHealthKit<HealthValue[]>('getRestingHeartRateSamples', between(window)),
      callHealthKit<SleepSample[]>('getSleepSamples', between(window)),
    ]);
    return {
      hrvMethod: 'sdnn',
      // HRV comes in seconds.
      hrv: hrv.map(({ endDate, value, sourceId }) => ({
        at: timeOf(endDate),
        value: value * 1000,
        appId: sourceId,
      })),
      restingHr: restingHr.map(({ endDate, value }) => ({ at: timeOf(endDate), value })),
      asleep: sleep
        .filter(({ value }) => ASLEEP.includes(value))
        .map(({ startDate, endDate }) => ({ start: timeOf(startDate), end: timeOf(endDate) })),
    };
  },

  async readRuns(window) {
    const { data } = await callHealthKit<{ data: HKWorkoutQueriedSampleType[] }>(
      'getAnchoredWorkouts',
      between(window),
    );
    return Promise.all(data.filter(({ activityName }) => activityName === 'Running').map(runOf));
  },
};
