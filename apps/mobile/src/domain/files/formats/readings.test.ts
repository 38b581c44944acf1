import { strToU8, zipSync } from 'fflate';

import { daysOfFiles } from '../readings/edits';
import { fileOf, filesOf, lines, problemOf } from '../testing/read';

const date = '2026-10-01';
const WHOOP = lines(
  'Cycle start time,Resting heart rate (bpm),Heart rate variability (ms),Wake onset,Asleep duration (min)',
  '2026-09-30 22:10:00,45,66,2026-10-01 06:50:00,495',
);
const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));

it.each([
  [
    'Oura’s sleeps',
    'day,type,average_hrv,lowest_heart_rate,total_sleep_duration,hrv/2026-10-01,long_sleep,60,50,27000,"[1,2]"/2026-10-01,sleep,40,62,900,/2026-10-02,deleted,41,60,28000,',
    [{ date, hrvMs: 60, restingHr: 50, sleepMin: 450, hrvMethod: 'rmssd', wearable: 'oura' }],
  ],
  [
    'HRV4Training on Android',
    'date, HR,SDNN,rMSSD/2026-30-09,50,70,55/2026-01-10,51,72,56,4/2026-02-10,0.0,0.0,0.0',
    [
      { date: '2026-09-30', hrvMs: 55, restingHr: 50, hrvMethod: 'rmssd' },
      { date, hrvMs: 56, restingHr: 51 },
      { date: '2026-10-02' },
    ],
  ],
  [
    'HRV4Training on iOS',
    'timestamp_measurement,HR,SDNN,rMSSD/2026-10-01 07:00:00 +0000,50,70,55',
    [{ date, hrvMs: 55, restingHr: 50 }],
  ],
  [
    'Elite HRV',
    'Date,HRV,lnRmssd,Rmssd,HR/2026-10-01,60,3.91,50,52',
    [{ date, hrvMs: 50, restingHr: 52 }],
  ],
  [
    'Garmin sleep',
    'Date,Score,Resting Heart Rate,Quality,Duration/2026-10-01,80,50,Good,7h 30min/2026-10-02,--,--,--,--',
    [{ date, restingHr: 50, sleepMin: 450 }, { date: '2026-10-02' }],
  ],
  [
    'intervals.icu',
    'date,restingHR,hrv,hrvSDNN,sleepSecs/2026-10-01,50,,65,27000/2026-10-02,50,44,66,27000',
    [
      { date, hrvMs: 65, hrvMethod: 'sdnn', sleepMin: 450 },
      { hrvMs: 44, hrvMethod: 'rmssd' },
    ],
  ],
  [
    'samples',
    'timestamp,rmssd/2026-10-01T01:00:00,40/2026-10-01T05:00:00,90',
    [{ date, hrvMs: 60 }],
  ],
  [
    'samples over midnight',
    'timestamp,rmssd,coverage/2026-09-30T23:55:00,40,1/2026-10-01T00:00:00,90,1/2026-10-01T15:00:00,20,1',
    [{ date, hrvMs: 60, wearable: 'fitbit' }],
  ],
  [
    'one reading a day, at any hour',
    'timestamp,rmssd/2026-10-01T14:00:00,40',
    [{ date, hrvMs: 40 }],
  ],
  [
    'Whoop in German',
    'Startzeit des Zyklus,Ruheherzfrequenz (Schläge pro Minute),Herzfrequenzvariabilität (ms),Beginn des Aufwachens,Schlafdauer (Min.)/2026-09-30 22:10:00,45,66,2026-10-01 06:50:00,495',
    [{ date, hrvMs: 66, restingHr: 45, sleepMin: 495, wearable: 'whoop' }],
  ],
])('reads %s', (_, text, days) => {
  const file = fileOf(text.replaceAll('/', '\n'));
  expect(file.days).toMatchObject(days);
  expect(file.notes.filter(({ kind }) => kind !== 'daytime')).toEqual([]);
});

it('asks whether day or month follows the year, where either may', () => {
  expect(problemOf(lines('date,HR,SDNN,rMSSD', '2026-01-10,51,72,56')).kind).toBe('dateOrder');
  expect(problemOf(lines('date,hrv', '2026-30-09,55', '2026-01-10,56')).kind).toBe('dateOrder');
});

it('asks for the year of Garmin’s HRV, and counts back over New Year', () => {
  const text = lines('Date,Overnight HRV,Baseline,7d Avg', 'Jan 1,52ms,,50ms', 'Dec 31,48ms,,50ms');
  expect(problemOf(text)).toMatchObject({ kind: 'year', text: 'Jan 1' });
  expect(fileOf(text, { year: 2027 }).days).toMatchObject([
    { date: '2026-12-31', hrvMs: 48 },
    { date: '2027-01-01', hrvMs: 52 },
  ]);
});

it('joins Fitbit’s files, and takes its daily figure before its samples', () => {
  const files = filesOf([
    lines('timestamp,rmssd,nremhr', '2026-10-01T00:00:00,44,51'),
    lines('timestamp,rmssd,coverage', '2026-10-01T01:00:00,40,1', '2026-10-01T01:05:00,90,1'),
    lines('timestamp,beats per minute', '2026-10-01T00:00:00Z,54.2'),
    lines('endDate,Minutes Asleep', '2026-10-01 6:40AM,431', '2026-10-01 3:10PM,45'),
  ]);
  expect(daysOfFiles(files)).toEqual({
    days: [
      { date, hrvMs: 44, restingHr: 54, sleepMin: 431, hrvMethod: 'rmssd', wearable: 'fitbit' },
    ],
    clashes: 0,
  });
});

it('opens only the cycles in Whoop’s zip', () => {
  const zip = zipOf({
    'my_data/sleeps.csv': WHOOP.replace('495', '30'),
    'my_data/physiological_cycles.csv': WHOOP,
    '__MACOSX/._physiological_cycles.csv': '\0',
  });
  expect(filesOf(zip)).toMatchObject([
    { name: 'physiological_cycles.csv', days: [{ sleepMin: 495 }] },
  ]);
});

it('reads the columns that the athlete points at', () => {
  const text = lines('Mein Export', 'Tag;Morgen-HRV;Puls', '13.10.2026;58,5;49');
  expect(problemOf(text)).toMatchObject({ top: { headings: ['Tag', 'Morgen-HRV', 'Puls'] } });
  const columns = { holds: 'readings', at: { date: 0, hrvMs: 1, restingHr: 2 } } as const;
  expect(fileOf(text, { columns }).days).toEqual([
    { date: '2026-10-13', hrvMs: 58.5, restingHr: 49 },
  ]);
});

it.each([
  ['weekly', lines('Date,Avg Duration,Avg Bedtime', 'Aug 7-13,7h 2min,11:00 PM')],
  [
    'allDayHeartRate',
    lines('timestamp,beats per minute', '2026-10-01T08:00:00Z,90', '2026-10-01T08:00:05Z,93'),
  ],
  ['pdf', '%PDF-1.7'],
  ['track', '<?xml version="1.0"?><gpx>'],
  ['xml', '<?xml version="1.0"?><HealthData>'],
  ['json', '{"sleep":[]}'],
  ['workbook', zipOf({ 'xl/workbook.xml': '' })],
  ['emptyZip', zipOf({ 'notes.txt': '' })],
  ['brokenZip', zipOf({ 'a.csv': WHOOP }).slice(0, 60)],
  ['tooBig', zipOf({ 'a.csv': ' '.repeat(20 * 1024 * 1024 + 1) })],
])('names a file that is %s', (kind, content) => {
  expect(problemOf(content).kind).toBe(kind);
});

it('lists a kind of sleep that it does not know', () => {
  const text = lines(
    'day,type,average_hrv,lowest_heart_rate',
    '2026-10-01,long_sleep,60,50',
    '2026-10-02,night,60,50',
  );
  expect(fileOf(text).notes).toEqual([{ kind: 'unknownType', row: 3, text: 'night' }]);
});
