import { derivedId, RECORD_SCHEMAS } from '@rlt/records';

import { exerciseName } from '@/i18n/phrases/exercises';

import { ownExercises } from '../exercises/catalogue';
import { applyEdits, EMPTY_RECORDS, putRecord, type RecordSet } from '../records/recordSet';
import { byDate, localTime, plusDays } from '../time/civil';
import { runsCsv, setsCsv } from './history/csvOut';
import { startingPointOf } from './history/startingPoint';
import { batchesOf, countsOf, takeBack } from './plan';
import { imported, lines, planOf } from './testing/read';

const NOTHING = { days: 0, lifts: 0, runs: 0 };
const SETS = lines('date,exercise,kg,reps', '2026-12-01,Squat,100,5', '2026-12-01,=Zercher,60,8');
const RUNS = lines('date,km,time', '2026-12-01 07:00,8,00:40:00', '2026-12-01 18:00,3,00:20:00');
const readings = (...rows: string[]) => lines('date,rmssd,rhr', ...rows);
const without = (records: RecordSet, index: number) =>
  applyEdits(records, takeBack(records.Import[index]!, records));
const withRun = (log: object) =>
  applyEdits(EMPTY_RECORDS, [
    putRecord('SessionLog', {
      id: derivedId('SessionLog', 1),
      date: '2026-12-01',
      kind: 'run',
      source: 'manual',
      run: { km: 7.96, durationSec: 2390 },
      ...log,
    }),
  ]);

describe('readings', () => {
  const first = imported(readings('2026-12-01,60,50', '2026-12-02,61,51'));
  const correction = readings('2026-12-02,70,', '2026-12-03,62,52');
  const valuesOf = ({ HealthDaily }: RecordSet) =>
    [...HealthDaily].sort(byDate).map(({ hrvMs, restingHr }) => [hrvMs, restingHr]);

  it('shows each changed reading’s old and new value', () => {
    expect(planOf(correction, first).readings).toMatchObject({
      counts: { fresh: 1, changed: 1, same: 0 },
      changes: [{ date: '2026-12-02', field: 'hrvMs', before: 61, after: 70 }],
    });
  });

  it('takes back either of two imports that share a day', () => {
    const both = imported(correction, first);
    expect(valuesOf(both)).toEqual([
      [60, 50],
      [70, 51],
      [62, 52],
    ]);
    expect(valuesOf(without(both, 1))).toEqual(valuesOf(first));
    expect(valuesOf(without(both, 0))).toEqual([
      [70, undefined],
      [62, 52],
    ]);
    expect(without(without(both, 0), 0)).toEqual(EMPTY_RECORDS);
  });

  it('keeps what was imported before imports could be taken back, and what was left out', () => {
    const day = {
      id: derivedId('HealthDaily', '2026-12-02', 'file'),
      date: '2026-12-02',
      source: 'file' as const,
      hrvMs: 55,
      leftOut: ['restingHr' as const],
    };
    const old = applyEdits(EMPTY_RECORDS, [putRecord('HealthDaily', day)]);
    expect(without(imported(correction, old), 0).HealthDaily).toEqual([day]);
  });
});

describe('workouts', () => {
  it('adds only what is new, and makes the same records on any phone', () => {
    const records = imported([SETS, RUNS]);
    expect(imported([SETS, RUNS])).toEqual(records);
    expect(countsOf(planOf([SETS, RUNS], records))).toEqual(NOTHING);
    const longer = imported(
      lines(SETS, '2026-12-01,Bench,80,5', '2026-12-03,Squat,102.5,5'),
      records,
    );
    expect(
      longer.SessionLog.flatMap((log) => (log.kind === 'lift' ? log.sets.length : [])),
    ).toEqual([3, 1]);
    expect(without(longer, 1)).toEqual(records);
  });

  it('does not double a run that was typed, came from the health store, or is in two files', () => {
    const start = localTime('2026-12-01', 7);
    const workout = {
      id: 'w',
      start: new Date(+start + 20_000).toISOString(),
      end: new Date(+start + 2_410_000).toISOString(),
    };
    for (const records of [withRun({}), withRun({ source: 'health', workout })]) {
      expect(planOf(RUNS, records).history).toMatchObject({ same: 1, logs: [{ run: { km: 3 } }] });
    }
    expect(imported([RUNS, RUNS.replace('07:00,8', '07:01,7.96')]).SessionLog).toHaveLength(2);
  });

  it('keeps another file’s lift of the same day, where neither has a time', () => {
    const other = lines('date,exercise,kg,reps', '2026-12-01,Bench,70,5');
    const both = imported(other, imported(SETS));
    const exercisesOf = ({ SessionLog }) => SessionLog.map(({ sets }) => sets[0].exercise).sort();
    expect(exercisesOf(both)).toEqual(['bench', 'squat']);
    expect(countsOf(planOf([SETS, other], both))).toEqual(NOTHING);
    expect(countsOf(planOf(other, without(both, 0)))).toEqual(NOTHING);
    expect(exercisesOf(imported([SETS, other]))).toEqual(['bench', 'squat']);
    const rematched = new Map([['Bench', 'floorPress']]);
    expect(countsOf(planOf(other, imported(other), {}, { chosen: rematched }))).toEqual(NOTHING);
  });

  it('keeps a warm-up and a cool-down of one length apart', () => {
    const first = lines('date,km,time', '2026-12-01 07:00,2,00:12:00');
    expect(
      imported(lines(first, '2026-12-01 08:00,2,00:12:00'), imported(first)).SessionLog,
    ).toHaveLength(2);
  });

  it('leaves a sound import after any batch, which a repeat finishes', () => {
    const text = lines(
      'date,exercise,kg,reps',
      ...Array.from(
        { length: 3600 },
        (_, i) => `${plusDays('2026-01-01', i >> 4)},Lift ${i >> 9},50,5`,
      ),
    );
    const batches = [...batchesOf(planOf(text), '2027-01-06T08:00:00Z')];
    expect(batches.length).toBeGreaterThan(2);
    for (const { type, data } of batches.flat()) RECORD_SCHEMAS[type].parse(data);
    const stopped = applyEdits(EMPTY_RECORDS, batches[0]!);
    expect(stopped.Import[0]?.counts.lifts).toBe(stopped.SessionLog.length);
    expect(imported(text, stopped).SessionLog).toHaveLength(225);
    const undone = without(stopped, 0);
    expect([undone.SessionLog, ownExercises(undone)]).toEqual([[], []]);
  });

  it('remembers a changed match', () => {
    const records = imported(
      SETS,
      EMPTY_RECORDS,
      {},
      { chosen: new Map([['=Zercher', 'frontSquat']]) },
    );
    expect(planOf(SETS, records).matches.map(({ id }) => id)).toEqual(['squat', 'frontSquat']);
  });

  it('reads back its own CSV and JSON, and writes no formula', () => {
    const records = imported([SETS, RUNS, readings('2026-12-01,60,50')]);
    const csv = [setsCsv(records.SessionLog, exerciseName), runsCsv(records.SessionLog)];
    expect(csv[0]).toContain(`"'=Zercher"`);
    const json = JSON.stringify({ format: 1, records });
    const trained = ({ SessionLog }: RecordSet) =>
      SessionLog.map((log) =>
        JSON.stringify([log.date, log.startedAt, log.kind === 'run' ? log.run : log.sets]),
      ).sort();
    for (const out of [csv, json]) {
      expect(trained(imported(out))).toEqual(trained(records));
      expect(ownExercises(imported(out))).toEqual(ownExercises(records));
      expect(countsOf(planOf(out, records))).toEqual(NOTHING);
    }
    expect(imported(json).HealthDaily).toMatchObject([
      { hrvMs: 60, restingHr: 50, hrvMethod: 'rmssd' },
    ]);
  });
});

it('starts from recent bests, four weeks of running and a hard effort', () => {
  const easy = Array.from(
    { length: 20 },
    (_, i) => `${plusDays('2026-12-30', -2 * i)},${i === 3 ? '18,1:48:00' : '8,48:00'}`,
  );
  const records = imported([
    lines('date,km,time', ...easy, '2026-11-14,5.05,22:30'),
    lines(
      'date,exercise,kg,reps',
      '2025-01-01,Squat,160,1',
      '2026-12-01,Squat,120,1',
      '2026-12-02,Squat,110,5',
      '2026-12-02,Squat,90,20',
    ),
  ]);
  expect(startingPointOf(records, '2027-01-02')).toEqual({
    bests: { squat: { kg: 110, reps: 5 } },
    running: { weeklyKm: 30.5, longestKm: 18 },
    result: { distance: '5K', timeSec: 1350, date: '2026-11-14' },
  });
});
