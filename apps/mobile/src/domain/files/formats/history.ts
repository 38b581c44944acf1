import type { Format } from './types';

const DATE = [/^(workout|activity|start)?date(time|local)?[dmy]*$/, /^(day|starttime|timestamp)$/];

const SET_COLUMNS = {
  date: DATE,
  exercise: [/^(exercise|lift|movement)(name|title)?$/],
  weight: [/^(weight|load)(in)?(kgs?|lbs?|pounds|kilograms)?$/, /^(kgs?|lbs?)$/],
  unit: [/^(weight)?units?$/],
  reps: [/^(reps?|repetitions)$/],
  type: [/^set(type|order)$/, /^(type|set)$/],
  rpe: [/^rpe$/],
  workout: [/^workout$/],
};

const RUN_COLUMNS = {
  date: DATE,
  type: [/^(activity|sport)(type)?$/, /^type$/],
  distance: [/^dist(ance)?(in)?(kms?|mi|miles|m|met(er|re)s|kilomet(er|re)s)?$/, /^(km|miles)$/],
  unit: [/^(distance)?units?$/],
  moving: [/^movingtime/],
  duration: [
    /^(duration|elapsedtime|totaltime)/,
    /^time(in)?(h|hours|h?h?mm(ss)?|mins?|minutes|s|secs?|seconds)?$/,
    /^(minutes|mins)$/,
  ],
  avgHr: [/^(average|avg)?(hr|heartrate)(bpm)?$/],
  effort: [/^(effort|rpe|perceivedexertion)$/],
};

const strong = { id: 'strong', holds: 'sets', skips: /^(rest.?timer|note)$/i } as const;
const strava = { id: 'strava', holds: 'runs', timesAreUtc: true, namesEverySport: true } as const;
const garmin = { id: 'garmin', holds: 'runs', namesEverySport: true } as const;

export const HISTORY_FORMATS: Format[] = [
  { ...strong, marks: [/^exercisename$/, /^setorder$/], inZip: /^strong/i, columns: SET_COLUMNS },
  {
    ...strong,
    marks: [/^nomdelexercice$/],
    columns: {
      ...SET_COLUMNS,
      exercise: [/^nomdelexercice$/],
      weight: [/^poids/],
      reps: [/^re?ps$/],
      type: [/^ordredela/],
    },
  },
  { id: 'hevy', holds: 'sets', marks: [/^exercisetitle$/, /^settype$/], columns: SET_COLUMNS },
  { id: 'fitNotes', holds: 'sets', marks: [/^category$/, /^distanceunit$/], columns: SET_COLUMNS },
  {
    ...strava,
    marks: [/^activityid$/, /^activitydate$/],
    inZip: /^activities\.csv$/i,
    columns: { ...RUN_COLUMNS, metres: [/^distance$/] },
  },
  {
    ...strava,
    marks: [/^activiteitsid$/],
    columns: {
      date: [/^datumvanactiviteit$/],
      type: [/^activiteitstype$/],
      distance: [/^afstand$/],
      metres: [/^afstand$/],
      moving: [/^beweegtijd$/],
      duration: [/^verstrekentijd$/],
      avgHr: [/^gemiddeldehartslag$/],
    },
  },
  {
    ...garmin,
    marks: [/^activitytype$/, /^favou?rite$/],
    columns: { ...RUN_COLUMNS, duration: [/^time$/] },
  },
  {
    // Danish and Swedish.
    ...garmin,
    marks: [/^aktivitetstype?$/, /^favorit$/],
    columns: {
      date: [/^dat(o|um)$/],
      type: [/^aktivitetstype?$/],
      distance: [/^distan(ce|s)$/],
      moving: [/^fa?rdtid$/],
      duration: [/^tid$/],
      avgHr: [/^(gennemsnitlig|medel)puls$/],
    },
  },
];

export const PLAIN_SETS: Format = {
  id: 'plain',
  holds: 'sets',
  marks: [],
  columns: { ...SET_COLUMNS, count: [/^sets$/] },
  skips: strong.skips,
};

export const PLAIN_RUNS: Format = { id: 'plain', holds: 'runs', marks: [], columns: RUN_COLUMNS };

/** These are matched against the plain letters of a `type` cell. */
export const TYPE_WORDS = {
  warmUp: /^(w|warmup)$/,
  run: /run|jog|treadmill|^lb|^lo?p(ning|band|ing)|lo?pning|hardlo|^(trail)?lauf|course|carrera|corsa|corrida|juoksu|biega/,
  /** Garmin gives these in metres. */
  track: /track|^ban[ea]?l|bane$|bana$/,
  otherSport:
    /ride|cycl|bik|swim|walk|hik|^row|ski|yoga|strength|weight|gym|elliptical|cross|^rest/,
};
