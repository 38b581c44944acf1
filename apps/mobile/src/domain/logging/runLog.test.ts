import { sessionLogSchema } from '@rlt/records';

import { applyEdits, EMPTY_RECORDS, putRecord, type RecordSet } from '../records/recordSet';
import type { HealthWorkout } from '../readings/workouts';
import { newRunLog, paceWarning, workoutsToOffer } from './runLog';
import { isLoggable } from './logTarget';

const DAY = '2027-02-09';

function workout(id: string, from: string, to: string, km: number, day = DAY): HealthWorkout {
  const [start, end] = [new Date(`${day}T${from}`), new Date(`${day}T${to}`)];
  return {
    id,
    km,
    start: start.toISOString(),
    end: end.toISOString(),
    durationSec: (+end - +start) / 1000,
  };
}

const WATCH = workout('watch', '07:00:00', '07:40:00', 8);
const PHONE = workout('phone', '07:00:20', '07:40:10', 7.96);
const EVENING = workout('evening', '18:00:00', '18:20:00', 3);

function importAll(records: RecordSet, workouts: HealthWorkout[]): RecordSet {
  const edits = workoutsToOffer(workouts, records.SessionLog, DAY).map((found) => {
    const run = { km: found.km, durationSec: found.durationSec, effort: 5 };
    return putRecord('SessionLog', newRunLog('unused', { date: DAY, run, workout: found }));
  });
  return applyEdits(records, edits);
}

it('case 8: one run from two apps, imported twice, leaves two runs', () => {
  const once = importAll(EMPTY_RECORDS, [WATCH, PHONE, EVENING]);
  expect(workoutsToOffer([WATCH, PHONE, EVENING], once.SessionLog, DAY)).toEqual([]);
  expect(once.SessionLog.map((log) => sessionLogSchema.parse(log))).toMatchObject([
    { source: 'health', run: { km: 8 } },
    { source: 'health', run: { km: 3 } },
  ]);
});

it('does not offer another app’s copy that arrives after the import', () => {
  const logs = importAll(EMPTY_RECORDS, [PHONE]).SessionLog;
  expect(workoutsToOffer([WATCH, PHONE, EVENING], logs, DAY)).toEqual([EVENING]);
});

it('makes one log when two phones import the same run', () => {
  const run = { km: 8, durationSec: 2400, effort: 5 };
  const ids = ['a', 'b'].map((id) => newRunLog(id, { date: DAY, run, workout: WATCH }).id);
  expect(ids[0]).toBe(ids[1]);
});

it('does not offer a run that was already typed in, or one of another day', () => {
  const typed = newRunLog('a', { date: DAY, run: { km: 8.1, durationSec: 2430, effort: 4 } });
  const tomorrow = workout('next', '07:00:00', '07:30:00', 5, '2027-02-10');
  expect(workoutsToOffer([WATCH, EVENING, tomorrow], [typed], DAY)).toEqual([EVENING]);
});

it('offers the run nearest to the planned distance first', () => {
  expect(workoutsToOffer([WATCH, EVENING], [], DAY, 4)).toEqual([EVENING, WATCH]);
});

it('doubts a pace that no one runs', () => {
  expect([45, 2700, 45 * 3600].map((seconds) => paceWarning(8, seconds))).toEqual([
    'fast',
    null,
    'slow',
  ]);
});

it('logs only real days that have come', () => {
  const dates = [DAY, '2027-02-10', '2026-02-30', '0202-01-01', ''];
  expect(dates.filter((date) => isLoggable(date, DAY))).toEqual([DAY]);
});
