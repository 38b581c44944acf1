import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import type { Interval } from '@/domain/readings/nights';
import { plausibleHeartRate, type HealthWorkout } from '@/domain/readings/workouts';

import type { HealthReader } from './types';

const READ = [
  'HeartRateVariabilityRmssd',
  'RestingHeartRate',
  'SleepSession',
  'ExerciseSession',
  'Distance',
  'HeartRate',
] as const;
type Kind = (typeof READ)[number];

const IN_BACKGROUND = { accessType: 'read', recordType: 'BackgroundAccessPermission' } as const;

/** Sleeping, light, deep and REM. */
const ASLEEP_STAGES = [2, 4, 5, 6];
const UNKNOWN_STAGE = 0;
/** Running, and running on a treadmill. */
const RUN_TYPES = [56, 57];

interface Timed {
  startTime: string;
  endTime: string;
}

const intervalOf = ({ startTime, endTime }: Timed): Interval => ({
  start: Date.parse(startTime),
  end: Date.parse(endTime),
});

const filterOf = ({ start, end }: Interval): Timed & { operator: 'between' } => ({
  operator: 'between',
  startTime: new Date(start).toISOString(),
  endTime: new Date(end).toISOString(),
});

/** Each kind is allowed on its own, and reading one that is not throws. */
async function allowedKinds(): Promise<Kind[]> {
  const granted = await getGrantedPermissions();
  return READ.filter((kind) =>
    granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === kind),
  );
}

async function readAllPages<Type extends Kind>(
  kind: Type,
  window: Interval,
  allowed: Kind[],
): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  if (!allowed.includes(kind)) return records;
  const timeRangeFilter = filterOf(window);
  let pageToken: string | undefined;
  do {
    const page = await readRecords(kind, { timeRangeFilter, ...(pageToken && { pageToken }) });
    records.push(...page.records);
    // The last page's token is null on some versions of Android and '' on others.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function asleepIn(session: RecordResult<'SleepSession'>): Interval[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== UNKNOWN_STAGE);
  if (stages.length === 0) return [intervalOf(session)];
  return stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)).map(intervalOf);
}

/** Totals are asked of the run's own app only, or a second app's distance could be added in. */
async function runOf(
  run: RecordResult<'ExerciseSession'>,
  allowed: Kind[],
): Promise<HealthWorkout> {
  const time = intervalOf(run);
  const timeRangeFilter = filterOf(time);
  const origin = run.metadata?.dataOrigin;
  const own = { timeRangeFilter, dataOriginFilter: origin ? [origin] : [] };
  const [active, distance, heart] = await Promise.all([
    // This total leaves out the pauses.
    aggregateRecord({ recordType: 'ExerciseSession', ...own }),
    allowed.includes('Distance') ? aggregateRecord({ recordType: 'Distance', ...own }) : null,
    allowed.includes('HeartRate') ? aggregateRecord({ recordType: 'HeartRate', ...own }) : null,
  ]);
  return {
    id: run.metadata?.id ?? run.startTime,
    start: timeRangeFilter.startTime,
    end: timeRangeFilter.endTime,
    km: distance?.DISTANCE.inKilometers ?? 0,
    durationSec:
      active.EXERCISE_DURATION_TOTAL.inSeconds || Math.round((time.end - time.start) / 1000),
    avgHr: plausibleHeartRate(heart?.BPM_AVG ?? 0),
  };
}

const isAvailable = async (): Promise<boolean> =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();

const isAllowed = async (): Promise<boolean> => (await allowedKinds()).length > 0;

export const healthReader: HealthReader = {
  platform: 'android',
  reachDays: 29,
  isAvailable,
  async prompt() {
    await requestPermission(READ.map((recordType) => ({ accessType: 'read', recordType })));
    // Asked for by itself, since an older Health Connect does not know it.
    if (await isAllowed()) await requestPermission([IN_BACKGROUND]).catch(() => []);
  },
  isAllowed,
  isAllowedInBackground: async () =>
    (await isAvailable()) &&
    (await getGrantedPermissions()).some(
      ({ recordType }) => recordType === IN_BACKGROUND.recordType,
    ),
  openSettings: async () => openHealthConnectSettings(),

  async readSamples(window) {
    const allowed = await allowedKinds();
    const [hrv, restingHr, sleep] = await Promise.all([
      readAllPages('HeartRateVariabilityRmssd', window, allowed),
      readAllPages('RestingHeartRate', window, allowed),
      readAllPages('SleepSession', window, allowed),
    ]);
    return {
      hrvMethod: 'rmssd',
      hrv: hrv.map((r) => ({
        at: Date.parse(r.time),
        value: r.heartRateVariabilityMillis,
        appId: r.metadata?.dataOrigin,
      })),
      restingHr: restingHr.map((r) => ({ at: Date.parse(r.time), value: r.beatsPerMinute })),
      asleep: sleep.flatMap(asleepIn),
    };
  },

  async readRuns(window) {
    const allowed = await allowedKinds();
    const sessions = await readAllPages('ExerciseSession', window, allowed);
    const runs = sessions.filter(({ exerciseType }) => RUN_TYPES.includes(exerciseType));
    return Promise.all(runs.map((run) => runOf(run, allowed)));
  },
};
