import { LIMITS, type LoggedRun } from '@rlt/records';

import { toKm, type DistanceUnit } from '../../units/units';
import { TYPE_WORDS } from '../formats/history';
import { eachOf, type Steps } from '../steps';
import {
  isBlank,
  MINUTES_PER,
  readDecimal,
  readLargeNumber,
  readSpelledTime,
  readVital,
  statedTimeUnit,
} from '../table/amounts';
import { lettersOf } from '../table/columns';
import { isUsableDate, type DatedTable } from '../table/rows';
import { headingOf } from '../table/table';
import {
  noContents,
  type FileContents,
  type FileProblem,
  type RowNote,
  type RowTexts,
  type SleepUnit,
} from '../types';
import { isInRange } from './sets';
import { startOf } from './start';

type Unit = DistanceUnit | 'm';

/** Under sixty times apart, so that only one reading of "1:33" or "45" can fall between them. */
const RUNNING_SEC_PER_KM = { min: 100, max: 3600 };
const UNIT_AT_END =
  /(?:^|[^a-z]|distance)(kms?|k|kilomet(?:er|re)s|mi|miles?|m|met(?:er|re)s)\W*$/i;
const MOST_TYPES_OFFERED = 12;

function unitIn(text = ''): Unit | undefined {
  const name = UNIT_AT_END.exec(text)?.[1];
  return name === undefined ? undefined : /^k/i.test(name) ? 'km' : /^mi/i.test(name) ? 'mi' : 'm';
}

function kmIn(texts: RowTexts, unit: Unit | undefined): number | null {
  const { distance = '', metres } = texts;
  // Strava has two columns of one name, and the larger figure is the one in metres.
  if (metres && !isBlank(metres)) {
    const [a, b] = [readLargeNumber(metres), readDecimal(distance)];
    return a === null ? null : Math.max(a, b ?? 0) / 1000;
  }
  const figure = distance.replace(/\s*[a-z]+$/i, '');
  if (unit === 'm') return (readLargeNumber(figure) ?? NaN) / 1000;
  const value = readDecimal(figure);
  return value && (unit ? toKm(value, unit) : null);
}

/** The seconds that a cell can mean, the likeliest first. */
function timesIn(text: string, stated: SleepUnit | undefined): number[] {
  const figure = readDecimal(text);
  if (figure !== null) {
    const seconds = readLargeNumber(text) ?? figure;
    if (stated) return [stated === 'seconds' ? seconds : figure * MINUTES_PER[stated] * 60];
    return [seconds, figure * 60, figure * 3600];
  }
  // A spreadsheet shows 1:33:10 as 1:33, and takes a typed 38:13 for 38:13:00.
  const [, large, small, zero] = /^(\d+):([0-5]\d(?:[.,]\d+)?)(:00)?$/.exec(text) ?? [];
  if (large && small) {
    const seconds = +large * 60 + (readDecimal(small) ?? 0);
    return zero ? [seconds * 60, seconds] : [seconds, seconds * 60];
  }
  const minutes = readSpelledTime(text);
  return minutes === null ? [] : [minutes * 60];
}

function runIn(texts: RowTexts, unit: Unit | undefined, table: DatedTable): LoggedRun | RowNote {
  const { row, distance = '' } = texts;
  const km = kmIn(texts, unit);
  if (!isInRange(km, LIMITS.runKm)) {
    const kind = km === null || Number.isNaN(km) ? 'notANumber' : 'impossible';
    return { kind, row, field: 'distance', text: distance };
  }
  const times = (['moving', 'duration'] as const).map((role) => {
    const stated = statedTimeUnit(lettersOf(headingOf(table, role)));
    return timesIn(texts[role] ?? '', stated).filter((time) => time >= 1);
  });
  const isRunning = (time: number): boolean => isInRange(time / km, RUNNING_SEC_PER_KM);
  const [moving, whole] = times.map((readings) => readings.find(isRunning));
  // A whole time that a spreadsheet cut to minutes can be up to a minute short.
  const isMovingSound = moving && !(whole && moving > whole + 60);
  const seconds = isMovingSound ? moving : (whole ?? times[1]![0] ?? times[0]![0]);
  const text = texts.duration || texts.moving || '';
  if (!seconds) return { kind: 'notANumber', row, field: 'duration', text };
  if (seconds > LIMITS.durationSec.max) return { kind: 'impossible', row, field: 'duration', text };
  if (seconds < km * RUNNING_SEC_PER_KM.min) return { kind: 'tooFast', row, text: distance };

  const run: LoggedRun = { km, durationSec: Math.round(seconds) };
  const [avgHr, effort] = [readVital(texts.avgHr ?? ''), readDecimal(texts.effort ?? '')];
  if (isInRange(avgHr, LIMITS.avgHr)) run.avgHr = Math.round(avgHr);
  if (isInRange(effort, LIMITS.effort)) run.effort = Math.round(effort);
  return run;
}

export function* readRuns(table: DatedTable): Steps<FileContents | FileProblem> {
  const { format, answers } = table;
  const types = [...new Set(table.rows.map(({ type }) => type))];
  const runTypes = new Set(
    types.filter((type) => {
      if (type === undefined || type === answers.runType) return true;
      const letters = lettersOf(type);
      if (TYPE_WORDS.run.test(letters)) return true;
      return !format.namesEverySport && !TYPE_WORDS.otherSport.test(letters);
    }),
  );
  const runRows = table.rows.filter(({ type }) => runTypes.has(type));
  const options = types.filter((type): type is string => !!type).slice(0, MOST_TYPES_OFFERED);
  if (
    runRows.length === 0 &&
    options.length > 0 &&
    format.id === 'plain' &&
    format.namesEverySport
  ) {
    return { kind: 'runType', row: table.rows[0]!.row, text: headingOf(table, 'type'), options };
  }

  const fileUnit = unitIn(headingOf(table, 'distance')) ?? answers.distanceUnit;
  const unitOf = ({ type, distance, unit }: RowTexts): Unit | undefined =>
    format.id === 'garmin' && TYPE_WORDS.track.test(lettersOf(type)) && !/\.\d\d$/.test(distance!)
      ? 'm'
      : (unitIn(distance) ?? unitIn(unit) ?? fileUnit);
  const bare = runRows.find((row) => !row.metres && readDecimal(row.distance!) && !unitOf(row));
  if (bare && table.at.metres === undefined) {
    const text = `${bare.distance}, ${bare.duration || bare.moving}`;
    return { kind: 'distanceUnit', row: bare.row, text, options: ['km', 'mi'] };
  }

  const contents = noContents();
  const { notes, others, workouts } = contents;
  const repeats = new Map<string, number>();
  yield* eachOf(table.rows, (texts) => {
    const { type = '' } = texts;
    const start = startOf(texts.date ?? '', table);
    if (!runTypes.has(texts.type)) {
      if (start) others.set(type, (others.get(type) ?? 0) + 1);
      return;
    }
    if (!isUsableDate(start?.date, texts, table.today, notes) || !start) return;
    // A diary has a row for each day off.
    if (isBlank(texts.distance ?? '') && isBlank(texts.duration ?? '') && !texts.moving) return;
    const run = runIn(texts, unitOf(texts), table);
    if ('kind' in run) return void notes.push(run);
    const name = `run ${start.key} ${start.startedAt ? '' : run.durationSec}`;
    repeats.set(name, (repeats.get(name) ?? 0) + 1);
    workouts.push({ ...start, key: `${name} ${repeats.get(name)}`, kind: 'run', run });
  });
  return { ...contents, unit: fileUnit === 'm' || table.at.metres ? undefined : fileUnit };
}
