import fc from 'fast-check';

import { fileProblemText, rowNoteText } from '@/i18n/phrases/files';

import { readTypedSleep } from '../table/amounts';
import { fileOf, lines, outcomeOf, problemOf } from '../testing/read';

const HEAD = 'date,hrvMs,restingHr,sleepMin';
const CLEAN = lines(HEAD, '2026-03-12,58.5,47,450', '2026-03-13,,,', '2026-03-14,66,45,495');
const DAYS = [
  { date: '2026-03-12', hrvMs: 58.5, restingHr: 47, sleepMin: 450 },
  { date: '2026-03-13' },
  { date: '2026-03-14', hrvMs: 66, restingHr: 45, sleepMin: 495 },
];

const withDates = (spelling: string) => CLEAN.replace(/2026-03-(\d\d)/g, spelling);
const withSleep = (heading: string, a: string, b: string) =>
  CLEAN.replace('sleepMin', heading).replace('450', a).replace('495', b);

describe('a file as people save it', () => {
  it.each([
    ['clean', CLEAN],
    ['a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`],
    ['mixed line ends', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace('.', ',')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['quotes and spaces', CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
    [
      'a title, units and blank rows',
      `sep=,\nMy data; March\n\n${CLEAN.replace('\n', '\n,ms,bpm,min\n \n')}\n,,,`,
    ],
    ['other headings', CLEAN.replace(HEAD, 'DAY ,Heart Rate Variability (ms),RHR,Sleep (min)')],
    [
      'columns and rows reversed',
      lines(
        'sleepMin,restingHr,hrvMs,date',
        '495,45,66,2026-03-14',
        ',,,2026-03-13',
        '450,47,58.5,2026-03-12',
      ),
    ],
    [
      'units, exponents and wide digits',
      CLEAN.replace('58.5', '5.85E+01').replace('66', '66 ms').replace('47', '４７'),
    ],
    ['words for a gap', CLEAN.replace(',,,', ',n/a,-,NaN')],
    ...[
      '$1/03/2026',
      '3/$1/26',
      '$1.03.2026',
      '2026/3/$1',
      '202603$1',
      '$1-Mar-26',
      '"Thu, March $1, 2026"',
      '2026-03-$1T23:30:00-08:00',
    ].map((spelling) => [`dates like ${spelling}`, withDates(spelling)]),
    [
      'spreadsheet serials',
      CLEAN.replace(/2026-03-(\d\d)/g, (_, day) => `${46081 + Number(day)}.25`),
    ],
    ['sleep as h:mm', withSleep('sleepMin', '7:30', '08:15:00')],
    ['sleep in words', withSleep('Sleep', '7h 30m', '8.25 hours')],
    ['sleep in hours', withSleep('Sleep', '7.5', '8.25')],
    ['sleep in grouped seconds', withSleep('Sleep', '"27,000"', '29 700')],
  ])('reads the same with %s', (_, text) => {
    const { days, notes } = fileOf(text!);
    expect({ days, notes }).toEqual({ days: DAYS, notes: [] });
  });

  it('reads Whoop by the day of waking, and Oura by its lowest heart rate and in seconds', () => {
    const whoop = lines(
      'Cycle start time,Resting heart rate (bpm),Heart rate variability (ms),Wake onset,Asleep duration (min),In bed duration (min)',
      '2026-03-13 22:10:00,45,66,2026-03-14 06:50:00,495,520',
      '2026-03-12 23:05:00,,,,,',
      '2026-03-11 22:40:00,47,58.5,2026-03-12 06:35:00,450,475',
    );
    const oura = lines(
      'date,Sleep Score,Total Sleep Duration,Average Resting Heart Rate,Lowest Resting Heart Rate,HRV Balance Score,Average HRV',
      '2026-03-12,81,27000,52.5,47,90,58.5',
      '2026-03-13,,,,,,',
      '2026-03-14,85,29700,50.1,45,92,66',
    );
    const days = DAYS.map((day) => (day.hrvMs ? { ...day, hrvMethod: 'rmssd' } : day));
    expect(fileOf(whoop)).toMatchObject({ format: 'whoop', days });
    expect(fileOf(oura)).toMatchObject({ format: 'oura', days });
  });

  it('keeps the longer of two Whoop sleeps on one day, in either order, and says so', () => {
    const head =
      'Cycle start time,Heart rate variability (ms),Sleep onset,Wake onset,Sleep performance %,Light sleep duration (min),Sleep need (min),Asleep duration (min)';
    const night = '2026-03-11 22:30,60,2026-03-11 22:30,2026-03-12 06:00,91,200,490,440';
    const doze = '2026-03-12 19:40,40,2026-03-12 19:40,2026-03-12 22:00,27,90,480,130';
    for (const rows of [
      [night, doze],
      [doze, night],
    ]) {
      expect(fileOf(lines(head, ...rows))).toMatchObject({
        days: [{ date: '2026-03-12', hrvMs: 60, sleepMin: 440 }],
        notes: [{ kind: 'repeated', row: rows.indexOf(doze) + 2 }],
      });
    }
  });

  it('reads a spreadsheet that was saved as Unicode text', () => {
    const bytes = Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le');
    expect(fileOf(bytes)).toMatchObject({ days: DAYS, notes: [] });
  });
});

describe('what is left open', () => {
  it('asks when day and month cannot be told apart', () => {
    const text = lines(HEAD, '03/03/2026,60,50,480', '03/04/2026,61,50,480');
    expect(fileProblemText(problemOf(text))).toMatch(/Which date is “03\/04\/2026”, in row 3\?/);
    expect(fileOf(text, { dateOrder: 'dmy' }).days[1]?.date).toBe('2026-04-03');
    expect(fileOf(text, { dateOrder: 'mdy' }).days[1]?.date).toBe('2026-03-04');
  });

  it('asks when rows contradict each other, or a short year may come first', () => {
    expect(problemOf(lines(HEAD, '13/03/2026,60', '03/14/2026,60')).kind).toBe('dateOrder');
    expect(problemOf(withDates('26-03-$1')).kind).toBe('dateOrder');
    expect(fileOf(withDates('26-03-$1'), { dateOrder: 'ymd' }).days).toEqual(DAYS);
  });

  it('asks when the heading says minutes and the values look like hours', () => {
    const text = withSleep('sleepMin', '7.5', '8.25');
    expect(problemOf(text)).toMatchObject({ kind: 'sleepUnit', options: ['hours', 'minutes'] });
    expect(fileOf(text, { sleepUnit: 'hours' }).days).toEqual(DAYS);
  });
});

describe('bad input', () => {
  it('lists what it leaves out by row, and keeps the rest', () => {
    const text = lines(
      'Title',
      HEAD,
      '2026-03-01,0,50,480',
      '',
      '2026-03-02,60,high,470',
      '2026-02-30,60,50,480',
      '2026-03-03,60,5,50,480',
      '2026-03-02,64,,',
      '2026-04-01,60,50,480',
    );
    const { days, notes } = fileOf(text, {}, '2026-03-31');
    expect(days).toEqual([
      { date: '2026-03-01', restingHr: 50, sleepMin: 480 },
      { date: '2026-03-02', hrvMs: 64, sleepMin: 470 },
    ]);
    expect(notes.map(({ row, kind }) => `${row} ${kind}`).join()).toBe(
      '3 impossible,5 notANumber,5 repeated,6 notADate,7 extraCells,9 future',
    );
    expect(rowNoteText(notes[0]!)).toBe(
      'Row 3: HRV “0” is outside 1–500 ms, so it counts as missing.',
    );
  });

  it.each([
    ['empty', ' \n'],
    ['noHeadings', 'name,age\nAda,36'],
    ['noRows', HEAD],
    ['openQuote', CLEAN + '\n2026-03-15,"58'.repeat(50)],
    ['tooBig', CLEAN.padEnd(20 * 1024 * 1024 + 1)],
  ])('refuses a file as %s', (kind, text) => {
    expect(problemOf(text).kind).toBe(kind);
  });

  it('lists a cell of a million digits as missing', () => {
    const { notes } = fileOf(CLEAN.replace('58.5', `${'7'.repeat(1_000_000)}x`));
    expect(notes).toMatchObject([{ row: 2, field: 'hrvMs' }]);
  });

  it('loses only the row of a quotation mark that is not closed', () => {
    const { days, notes } = fileOf(CLEAN.replace('58.5', '"58.5'));
    expect({ days, notes }).toEqual({
      days: DAYS.slice(1),
      notes: [{ kind: 'openQuote', row: 2 }],
    });
  });

  it('takes 200,000 rows and refuses one more', () => {
    const text = `${HEAD}\n${',\n'.repeat(199_999)}2026-03-12,60\n`;
    expect(fileOf(text).days).toHaveLength(1);
    expect(problemOf(`${text}2026-03-13,61`).kind).toBe('tooManyRows');
  });

  it('gives a reading within its limits, a note or a refusal for any cell', () => {
    const cell = fc.oneof(fc.string(), fc.stringMatching(/^[\d.,:hme -]{1,8}$/));
    fc.assert(
      fc.property(cell, cell, (hrv, sleep) => {
        const outcome = outcomeOf(`date\thrv\tsleep\n2026-03-12\t${hrv}\t${sleep}`);
        const { hrvMs = 1, sleepMin = 1 } = (outcome.ok && outcome.files[0]!.days[0]) || {};
        expect(hrvMs >= 1 && hrvMs <= 500 && sleepMin >= 1 && sleepMin <= 1440).toBe(true);
        expect(Number.isInteger(sleepMin)).toBe(true);
      }),
      { seed: 12, numRuns: 500 },
    );
  });
});

it('reads sleep as it is typed', () => {
  const typed = ['7:30', ' 7,5 ', '7h30', '450', '450 min', '7:75', 'long', ''];
  expect(typed.map(readTypedSleep)).toEqual([450, 450, 450, 450, 450, null, null, null]);
});
