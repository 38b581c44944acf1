import type { Format } from './types';

const DATE = [/^(summary|calendar)?date[dmy]*$/, /^(day|datetime|timestamp)$/];

const hrvNamed = (names: string): RegExp =>
  new RegExp(
    `^(average|avg|nightly|overnight)?(hrv|heartratevariability)?(${names})(in)?(ms|milliseconds)?$`,
  );

const PLAIN_COLUMNS = {
  date: DATE,
  // Beside RMSSD, a column named HRV is often an app's own score.
  hrvMs: [hrvNamed('rmssd'), hrvNamed('hrv|heartratevariability'), hrvNamed('sdnn')],
  // Oura gives two, and its app calls the lowest one the resting heart rate.
  restingHr: [
    /^(rhr|rest(ing)?(hr|heartrate|pulse))(in)?(bpm)?$/,
    /^lowest(resting)?(hr|heartrate)(bpm)?$/,
    /^(average|avg)resting(hr|heartrate)(bpm)?$/,
  ],
  sleepMin: [
    /^(total|time)?a?sleep(duration|time|total)?(in)?(h|hrs?|hours|hh?mm(ss)?|m|mins?|minutes|s|secs?|seconds)?$/,
    /^(hours|minutes)(ofsleep|asleep|slept)$/,
  ],
};

const holds = 'readings';
const hrvMethod = 'rmssd';
const whoop = { id: 'whoop', holds, hrvMethod, wearable: 'whoop', longestSleepWins: true } as const;
const oura = { id: 'oura', holds, hrvMethod, wearable: 'oura' } as const;
const garmin = { id: 'garmin', holds, hrvMethod, wearable: 'garmin', zeroIsBlank: true } as const;
const fitbit = { id: 'fitbit', holds, hrvMethod, wearable: 'fitbit', zeroIsBlank: true } as const;

const hrv4training = {
  id: 'hrv4training',
  holds,
  hrvMethod,
  wearable: 'hrv4training',
  zeroIsBlank: true,
  ragged: true,
  columns: {
    date: [/^date$/, /^timestampmeasurement$/],
    hrvMs: [/^rmssd$/],
    restingHr: [/^hr$/],
    sleepMin: [/^sleeptime$/],
  },
} satisfies Partial<Format>;

export const READING_FORMATS: Format[] = [
  {
    ...whoop,
    marks: [/^(cyclestarttime|wakeonset)$/],
    inZip: /physiolog/i,
    columns: {
      ...PLAIN_COLUMNS,
      date: [/^wakeonset$/],
      cycleStart: [/^cyclestarttime$/],
      type: [/^nap$/],
    },
    skips: /^true$/i,
  },
  {
    ...whoop,
    marks: [/^(startzeitdeszyklus|beginndesaufwachens)$/],
    columns: {
      date: [/^beginndesaufwachens$/],
      cycleStart: [/^startzeitdeszyklus$/],
      hrvMs: [/^herzfrequenzvariabilit/],
      restingHr: [/^ruheherzfrequenz/],
      sleepMin: [/^schlafdauer/],
    },
  },
  {
    // One row a sleep.
    ...oura,
    marks: [/^day$/, /^averagehrv$/, /^lowestheartrate$/],
    inZip: /^sleepmodel/i,
    columns: { ...PLAIN_COLUMNS, date: [/^day$/], hrvMs: [/^averagehrv$/], type: [/^type$/] },
    skips: /^(sleep|late.?nap|rest|deleted|)$/i,
    takes: /^long.?sleep$/i,
    longestSleepWins: true,
    zeroIsBlank: true,
  },
  {
    // Trends.
    ...oura,
    marks: [/^averagehrv$/, /^(lowest|average)(resting)?heartrate$/],
    columns: PLAIN_COLUMNS,
  },
  {
    id: 'eliteHrv',
    holds,
    hrvMethod,
    wearable: 'elite hrv',
    marks: [/^hrv$/, /^rmssd$/, /^hr$/],
    columns: {
      date: [/^date$/, /^datetime(start)?$/],
      hrvMs: [/^rmssd$/],
      restingHr: [/^hr$/],
      type: [/^type$/],
    },
    skips: /^(?!.*readiness)./i,
  },
  { ...hrv4training, marks: [/^timestampmeasurement$/] },
  { ...hrv4training, marks: [/^hr$/, /^sdnn$/, /^rmssd$/], dayBeforeMonth: true },
  {
    id: 'intervals',
    holds,
    hrvMethod,
    marks: [/^hrvsdnn$/, /^hrv$/],
    columns: { ...PLAIN_COLUMNS, hrvMs: [/^hrv$/], sdnn: [/^hrvsdnn$/] },
  },
  { ...garmin, marks: [/^avgduration$/], columns: {}, refusal: 'weekly' },
  {
    // Sleep.
    ...garmin,
    marks: [/^score$/, /^quality$/, /^duration$/],
    columns: {
      date: [...DATE, /^sleepscore(days|weeks)$/],
      restingHr: PLAIN_COLUMNS.restingHr,
      sleepMin: [/^duration$/],
    },
  },
  { ...garmin, marks: [/^overnighthrv$/, /^baseline$/], columns: PLAIN_COLUMNS },
  {
    ...fitbit,
    marks: [/^timestamp$/, /^rmssd$/, /^(nremhr|coverage)$/],
    inZip: /^(daily heart rate variability summary|heart rate variability details)/i,
    columns: PLAIN_COLUMNS,
  },
  {
    ...fitbit,
    marks: [/^timestamp$/, /^beatsperminute$/],
    inZip: /^daily_resting_heart_rate/i,
    columns: { date: DATE, restingHr: [/^beatsperminute$/] },
    mayHoldAllDay: true,
  },
  {
    ...fitbit,
    marks: [/^end(date|time)$/, /^minutesasleep$/],
    columns: { date: [/^end(date|time)$/], sleepMin: [/^minutesasleep$/] },
    longestSleepWins: true,
  },
];

export const PLAIN_READINGS: Format = { id: 'plain', holds, marks: [], columns: PLAIN_COLUMNS };
