import { derivedId, MAX_NAMES, type HrvMethod, type Import } from '@rlt/records';

import { exerciseRecordOf, ownExerciseId } from '../exercises/catalogue';
import { editExercise } from '../exercises/edits';
import { hasReadings, type DatedReadings } from '../readings/types';
import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../records/recordSet';
import type { DateSpan } from '../time/civil';
import { planLogs, takeBackLogs, type LogsPlan } from './history/edits';
import { matchExercises, type ExerciseMatch, type Matching } from './history/exercises';
import { daysOfFiles, planReadings, takeBackReadings, type ReadingsPlan } from './readings/edits';
import { asPart, type Steps } from './steps';
import type { ParsedFile } from './types';

/** Sets, runs or days in one save: few enough that storing them does not freeze the screen. */
const ROWS_A_BATCH = 1000;

/** With the logs and readings of the import's days, which may be older than the record set's. */
export type StoredHistory = Pick<RecordSet, 'SessionLog' | 'HealthDaily' | 'Exercise' | 'Import'>;

export interface ImportChoices extends Pick<Matching, 'chosen'> {
  /** For a file that does not say how its HRV was measured. */
  method?: HrvMethod;
}

export interface ImportPlan {
  /** The files' days that have readings, oldest first. */
  days: DatedReadings[];
  /** Days for which two of the files give different readings. */
  clashes: number;
  readings: ReadingsPlan;
  history: LogsPlan;
  matches: ExerciseMatch[];
  /** The own exercises that it adds, by id. */
  exercises: Map<string, Edit>;
  record: Saved<Pick<Import, 'kind' | 'fileName' | 'matches'>>;
}

export function spanOfFiles(files: readonly ParsedFile[]): DateSpan | undefined {
  const dated = files.flatMap(({ days, workouts }) => [...days.filter(hasReadings), ...workouts]);
  if (dated.length === 0) return undefined;
  const dates = dated.map(({ date }) => date);
  return {
    from: dates.reduce((a, b) => (a < b ? a : b)),
    to: dates.reduce((a, b) => (a > b ? a : b)),
  };
}

/** Two phones that import one file while apart name the import alike. */
function idOf(files: readonly ParsedFile[], stored: StoredHistory): string {
  const taken = new Set(stored.Import.map(({ id }) => id));
  const sizes = files.map(({ format, days, workouts }) => [format, days.length, workouts.length]);
  const name = JSON.stringify([sizes, spanOfFiles(files)]);
  for (let repeat = 0; ; repeat++) {
    const id = derivedId('Import', name, repeat);
    if (!taken.has(id)) return id;
  }
}

/** What an import would do. Nothing is saved. */
export function* planImport(
  files: readonly ParsedFile[],
  stored: StoredHistory,
  nameOf: Matching['nameOf'],
  { chosen, method }: ImportChoices = {},
): Steps<ImportPlan> {
  const id = idOf(files, stored);
  const merged = daysOfFiles(files);
  const days = merged.days
    .filter(hasReadings)
    .map((day) => (day.hrvMs && !day.hrvMethod ? { ...day, hrvMethod: method } : day));
  const readings = yield* asPart(0, 0.5, planReadings(stored.HealthDaily, days, id));
  const matches = matchExercises(files, { records: stored, nameOf, chosen });
  yield 0.5;
  const exerciseIds = new Map(matches.map((match) => [match.name, match.id]));
  const history = yield* asPart(0.5, 1, planLogs(stored.SessionLog, files, exerciseIds, id));

  const exercises = new Map(
    matches.flatMap((match) => (match.edit ? [[match.id, match.edit]] : [])),
  );
  for (const exercise of files.flatMap((file) => file.exercises)) {
    const ownId = ownExerciseId(exercise.name);
    const isLive =
      exerciseRecordOf(stored, ownId)?.name && !exerciseRecordOf(stored, ownId)?.deleted;
    if (!isLive)
      exercises.set(ownId, editExercise(stored, ownId, { deleted: undefined, ...exercise }));
  }
  const picked = matches.filter(({ name }) => chosen?.get(name));
  const record = {
    id,
    kind: files[0]?.format ?? 'plain',
    fileName: files[0]?.name.slice(0, 200) ?? '',
    matches: Object.fromEntries(picked.map((match) => [match.name, match.id])),
  };
  return { days, clashes: merged.clashes, readings, history, matches, exercises, record };
}

export function countsOf({ readings, history }: ImportPlan): Required<Import['counts']> {
  const runs = history.logs.filter(({ kind }) => kind === 'run').length;
  return { days: readings.edits.length, runs, lifts: history.logs.length - runs };
}

/**
 * The saves that make an import, newest days first. Each holds whole workouts, the exercises that
 * they need and the import's record so far, so a stop between two leaves a smaller, sound import.
 */
export function* batchesOf(plan: ImportPlan, at: string): Generator<Edit[], void> {
  const logs = plan.history.logs.map((log) => putRecord('SessionLog', log));
  const counts = { days: 0, runs: 0, lifts: 0 };
  const added = new Set<string>();
  let [batch, rows]: [Edit[], number] = [[], 0];
  let span: DateSpan | undefined;
  const all = [...plan.readings.edits, ...logs].reverse();
  for (const [index, edit] of all.entries()) {
    if (!edit.data || (edit.type !== 'SessionLog' && edit.type !== 'HealthDaily')) continue;
    const { date } = edit.data;
    const log = edit.type === 'SessionLog' ? edit.data : undefined;
    const sets = log?.kind === 'lift' ? log.sets : [];
    for (const { exercise } of sets) {
      const adds = !added.has(exercise) && plan.exercises.get(exercise);
      if (adds) batch.push(adds);
      if (adds) added.add(exercise);
    }
    batch.push(edit);
    counts[log ? (`${log.kind}s` as const) : 'days']++;
    const { from = date, to = date } = span ?? {};
    span = { from: date < from ? date : from, to: date > to ? date : to };
    rows += 3 + sets.length;
    if (rows < ROWS_A_BATCH && index < all.length - 1) continue;
    const exercises = [...added].slice(0, MAX_NAMES);
    yield [
      ...batch,
      putRecord('Import', { ...plan.record, ...span, at, exercises, counts: { ...counts } }),
    ];
    [batch, rows] = [[], 0];
  }
}

/**
 * Removes what an import added, apart from an own exercise that another stored log names. The
 * import's record goes last, so that a stop part-way can be finished.
 */
export function takeBack(taken: Saved<Import>, stored: StoredHistory): Edit[] {
  const inUse = new Set(
    stored.SessionLog.flatMap((log) =>
      log.kind === 'lift' && log.importId !== taken.id ? log.sets.map((set) => set.exercise) : [],
    ),
  );
  const unused = (taken.exercises ?? []).filter((id) => !inUse.has(id));
  return [
    ...takeBackReadings(stored.HealthDaily, taken.id),
    ...takeBackLogs(stored.SessionLog, taken.id),
    ...unused.map((id) => editExercise(stored, id, { deleted: true })),
    deleteRecord('Import', taken.id),
  ];
}
