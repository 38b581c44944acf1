import { readingsFromSamples, spanToRead, type HealthSamples } from './samples';

const SPAN = { from: '2027-02-08', to: '2027-02-10' };
const at = (dayAndTime: string) => new Date(`2027-02-${dayAndTime}`).getTime();
const asleep = (...spans: [string, string][]) =>
  spans.map(([start, end]) => ({ start: at(start), end: at(end) }));
const samples = (...pairs: [string, number][]) =>
  pairs.map(([time, value]) => ({ at: at(time), value }));

function read(field: 'hrvMs' | 'restingHr' | 'sleepMin', store: Partial<HealthSamples>) {
  const all = { hrvMethod: 'sdnn' as const, hrv: [], restingHr: [], asleep: [], ...store };
  return Object.fromEntries(
    readingsFromSamples(all, SPAN).map((day) => [day.date.slice(8), day[field]]),
  );
}

describe('sleep', () => {
  it.each<[string, [string, string][], object]>([
    [
      'two sources overlap',
      [
        ['08T23:00', '09T06:00'],
        ['08T23:30', '09T05:30'],
      ],
      { '09': 420 },
    ],
    [
      'a night crosses midnight',
      [
        ['08T22:30', '08T23:50'],
        ['08T23:50', '09T06:00'],
      ],
      { '09': 450 },
    ],
    [
      'it resumes within two hours',
      [
        ['08T23:00', '09T05:45'],
        ['09T07:00', '09T09:30'],
      ],
      { '09': 555 },
    ],
    [
      'it resumes after more than two',
      [
        ['08T23:00', '09T05:45'],
        ['09T08:00', '09T09:30'],
      ],
      { '09': 405 },
    ],
    ['only its first part has arrived', [['08T22:30', '08T23:50']], { '09': 80 }],
    [
      'it is broken',
      [
        ['08T23:00', '09T02:00'],
        ['09T02:40', '09T06:40'],
      ],
      { '09': 420 },
    ],
    [
      'a nap follows',
      [
        ['08T23:00', '09T02:00'],
        ['09T02:40', '09T06:40'],
        ['09T14:00', '09T14:30'],
      ],
      { '09': 420 },
    ],
    [
      'hours are spent awake',
      [
        ['08T22:00', '09T01:00'],
        ['09T04:00', '09T07:30'],
      ],
      { '09': 390 },
    ],
    [
      'there are evening and morning naps',
      [
        ['08T18:00', '08T18:40'],
        ['08T23:00', '09T06:00'],
        ['09T10:00', '09T10:45'],
      ],
      { '09': 420 },
    ],
    ['there is only a nap', [['09T13:00', '09T16:30']], {}],
    ['it follows a night shift', [['09T08:00', '09T14:30']], { '09': 390 }],
  ])('is right when %s', (_, spans, expected) => {
    expect(read('sleepMin', { asleep: asleep(...spans) })).toEqual(expected);
  });
});

it('takes the geometric mean of HRV from 21:00 until noon, without impossible samples', () => {
  const hrv = samples(
    ['08T20:59', 200],
    ['08T21:00', 40],
    ['09T03:00', 0],
    ['09T11:59', 90],
    ['09T12:00', 200],
  );
  expect(read('hrvMs', { hrv })).toEqual({ '09': 60 });
});

it('takes the newest resting HR of the 24 hours before noon', () => {
  const restingHr = samples(
    ['09T07:00', 49.6],
    ['08T23:00', 55],
    ['09T08:00', 0],
    ['09T12:01', 61],
  );
  expect(read('restingHr', { restingHr })).toEqual({ '09': 50, '10': 61 });
});

it('reads far back at first, and later from just before the last good read', () => {
  const from = (reach: number, caughtUpOn?: string) =>
    spanToRead('2027-03-31', reach, caughtUpOn).from;
  expect(from(Infinity)).toBe('2027-01-23');
  expect(from(29)).toBe('2027-03-04');
  expect(from(29, '2027-03-31')).toBe('2027-03-28');
  expect(from(29, '2027-03-20')).toBe('2027-03-17');
  expect(from(29, '2026-06-01')).toBe('2027-03-04');
});
