import { LIMITS, MAX_SETS, type Limit, type LoggedSet } from '@rlt/records';
import memoizeOne from 'memoize-one';

import { toKg, type WeightUnit } from '../../units/units';
import { TYPE_WORDS } from '../formats/history';
import { eachOf, type Steps } from '../steps';
import { isBlank, readDecimal } from '../table/amounts';
import { lettersOf } from '../table/columns';
import { isUsableDate, type DatedTable } from '../table/rows';
import { headingOf } from '../table/table';
import {
  FILE_LIMITS,
  noContents,
  type FileContents,
  type FileProblem,
  type NotedField,
  type RowNote,
  type RowTexts,
  type Workout,
} from '../types';
import { startOf } from './start';

const UNIT_AT_END = /\s*(kgs?|kilo(gram)?s|lbs?|pounds)\W*$/i;
const BODYWEIGHT = /^([-–—]*|bw|body ?weight)$/i;
const MOST_REPEATS = { min: 1, max: FILE_LIMITS.setsARow };

function unitIn(text = ''): WeightUnit | undefined {
  const name = UNIT_AT_END.exec(text)?.[1];
  return name === undefined ? undefined : /^k/i.test(name) ? 'kg' : 'lb';
}

const isWarmUp = memoizeOne((type?: string) => TYPE_WORDS.warmUp.test(lettersOf(type)));

export const isInRange = (value: number | null, { min, max }: Limit): value is number =>
  value !== null && value >= min && value <= max;

function setsIn(texts: RowTexts, fileUnit: WeightUnit | undefined): LoggedSet[] | RowNote {
  const { row, exercise = '', weight = '' } = texts;
  const fault = (field: NotedField & keyof RowTexts, value: number | null): RowNote => {
    const kind = value === null ? 'notANumber' : 'impossible';
    return { kind, row, field, text: texts[field] ?? '' };
  };
  if (!exercise) return { kind: 'noExercise', row };
  const reps = readDecimal(texts.reps ?? '');
  if (!isInRange(reps, LIMITS.reps) || reps % 1) return fault('reps', reps);
  const count = texts.count ? readDecimal(texts.count) : 1;
  if (!isInRange(count, MOST_REPEATS) || count % 1) return fault('count', count);

  const isUnloaded = BODYWEIGHT.test(weight);
  const figure = isUnloaded ? 0 : readDecimal(weight.replace(UNIT_AT_END, ''));
  const unit = unitIn(weight) ?? (texts.unit ? unitIn(texts.unit) : fileUnit);
  if (figure && !unit) return { kind: 'unknownUnit', row, text: texts.unit ?? '' };
  const kg = figure && toKg(figure, unit ?? 'kg');
  if (!isInRange(kg, LIMITS.loadKg)) return fault('weight', kg);

  const set: LoggedSet = { exercise, reps, kg };
  const rpe = texts.rpe ? readDecimal(texts.rpe) : null;
  if (isInRange(rpe, LIMITS.rpe)) set.rpe = rpe;
  if (isWarmUp(texts.type)) set.role = 'warmup';
  return new Array<LoggedSet>(count).fill(set);
}

/** One lift for each start time, or for each day where the file has no times. */
export function* readSets(table: DatedTable): Steps<FileContents | FileProblem> {
  const unit = unitIn(headingOf(table, 'weight')) ?? table.answers.weightUnit;
  const bare =
    !unit && table.rows.filter(({ weight = '', unit: own }) => !own && /\d$/.test(weight));
  // A bare zero needs no unit in a file that states its others.
  const [example] = bare ? bare.filter(({ weight = '' }) => /[1-9]/.test(weight)) : [];
  if (example) {
    const text = `${example.exercise}, ${example.weight}`;
    return { kind: 'weightUnit', row: example.row, text, options: ['kg', 'lb'] };
  }

  const { notes, others, ...contents } = noContents();
  const lifts = new Map<string, Workout & { kind: 'lift' }>();
  const startIn = memoizeOne((text: string) => startOf(text, table));
  yield* eachOf(table.rows, (texts) => {
    const { row, exercise, reps = '' } = texts;
    const start = startIn(texts.date ?? '');
    if (!isUsableDate(start?.date, texts, table.today, notes) || !start) return;
    if (isBlank(reps) || readDecimal(reps) === 0) {
      if (exercise) others.set(exercise, (others.get(exercise) ?? 0) + 1);
      return;
    }
    const sets = setsIn(texts, unit);
    if ('kind' in sets) return void notes.push(sets);
    const key = `lift ${start.key} ${start.startedAt ? '' : (texts.workout ?? '')}`;
    const lift = lifts.get(key) ?? { ...start, key, kind: 'lift', sets: [] };
    lifts.set(key, lift);
    if (lift.sets.length + sets.length > MAX_SETS) notes.push({ kind: 'tooManySets', row });
    else lift.sets.push(...sets);
  });
  return { ...contents, workouts: [...lifts.values()], notes, others, unit };
}
