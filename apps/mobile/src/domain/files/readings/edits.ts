import { derivedId, MAX_IMPORTS_A_DAY, type CivilDate, type HealthDaily } from '@rlt/records';

import {
  hasReadings,
  READING_FIELDS,
  type DatedReadings,
  type ReadingField,
  type ReadingValues,
} from '../../readings/types';
import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../../records/recordSet';
import { groupByDate } from '../../schedule/sessionSpec';
import { byDate } from '../../time/civil';
import { eachOf, type Steps } from '../steps';
import type { FileContents } from '../types';

type Part = NonNullable<HealthDaily['parts']>[number];

/** Of one part over another, a field is never blanked, and HRV brings its own method and wearable. */
function over<Day extends Omit<Part, 'importId'>>(earlier: Day | undefined, later: Day): Day {
  const { hrvMethod, wearable } = later.hrvMs ? later : (earlier ?? later);
  const day = { ...later, hrvMethod, wearable };
  for (const field of READING_FIELDS) day[field] ??= earlier?.[field];
  return day;
}

/** The days of several files as one list. A daily figure beats a mean of samples, and else the later file wins. */
export function daysOfFiles(files: readonly FileContents[]): {
  days: DatedReadings[];
  clashes: number;
} {
  const days = new Map<CivilDate, DatedReadings>();
  const daily = new Map<CivilDate, DatedReadings>();
  let clashes = 0;
  for (const file of [...files].sort((a, b) => +!a.isSampled - +!b.isSampled)) {
    for (const day of file.days) {
      const rival = daily.get(day.date);
      if (rival && replacedFields(rival, day).length > 0) clashes++;
      days.set(day.date, over(days.get(day.date), day));
      if (!file.isSampled) daily.set(day.date, over(rival, day));
    }
  }
  return { days: [...days.values()].sort(byDate), clashes };
}

const replacedFields = (before: ReadingValues, after: ReadingValues): ReadingField[] =>
  READING_FIELDS.filter((field) => before[field] && after[field] && before[field] !== after[field]);

const partOf = (day: HealthDaily | DatedReadings, importId?: string): Part => ({
  importId,
  hrvMs: day.hrvMs ?? undefined,
  restingHr: day.restingHr ?? undefined,
  sleepMin: day.sleepMin ?? undefined,
  hrvMethod: day.hrvMethod,
  wearable: day.wearable,
});

const partsOf = (day: HealthDaily): Part[] => day.parts ?? [partOf(day, day.importId)];

function withParts(day: Saved<HealthDaily>, given: Part[]): Edit {
  if (given.length === 0) return deleteRecord('HealthDaily', day.id);
  const [oldest, second, ...rest] = given as [Part, Part];
  const parts = given.length > MAX_IMPORTS_A_DAY ? [over(oldest, second), ...rest] : given;
  const sum = parts.reduce(over) as Partial<HealthDaily>;
  const blank = {
    hrvMs: undefined,
    restingHr: undefined,
    sleepMin: undefined,
    importId: undefined,
  };
  return putRecord('HealthDaily', {
    ...day,
    ...blank,
    ...sum,
    parts: parts.length > 1 ? parts : undefined,
  });
}

export interface ChangedReading {
  date: CivilDate;
  field: ReadingField;
  before: number;
  after: number;
}

export interface ReadingsPlan {
  edits: Edit[];
  /** Days with readings, by what the import does to them. */
  counts: { fresh: number; changed: number; same: number };
  /** Newest first. */
  changes: ChangedReading[];
  /** Days on which a typed reading will hide the file's. */
  typedDays: number;
}

export function* planReadings(
  stored: RecordSet['HealthDaily'],
  days: readonly DatedReadings[],
  importId: string,
): Steps<ReadingsPlan> {
  const byDay = groupByDate(stored);
  const counts = { fresh: 0, changed: 0, same: 0 };
  const plan: ReadingsPlan = { edits: [], counts, changes: [], typedDays: 0 };
  yield* eachOf(days.filter(hasReadings), (day) => {
    const { date } = day;
    const records = byDay.get(date) ?? [];
    const [typed, file] = ['typed', 'file'].map((name) =>
      records.find(({ source }) => source === name),
    );
    const before: ReadingValues = {};
    for (const record of [file, ...records.filter((other) => other !== typed)]) {
      for (const field of READING_FIELDS) before[field] ??= record?.[field] ?? undefined;
    }
    const isHere = (field: ReadingField): boolean =>
      !day[field] || day[field] === before[field] || day[field] === typed?.[field];
    const isRelabelled =
      !!file && !!day.hrvMethod && !!day.hrvMs && file.hrvMethod !== day.hrvMethod;
    if (READING_FIELDS.every(isHere) && !isRelabelled) return void counts.same++;

    const replaced = replacedFields(before, day);
    counts[replaced.length > 0 || file ? 'changed' : 'fresh']++;
    for (const field of replaced) {
      plan.changes.push({ date, field, before: before[field]!, after: day[field]! });
    }
    if (typed && replacedFields(partOf(typed), day).length > 0) plan.typedDays++;
    const record = file ?? { id: derivedId('HealthDaily', date, 'file'), date, source: 'file' };
    plan.edits.push(withParts(record, [...(file ? partsOf(file) : []), partOf(day, importId)]));
  });
  plan.changes.reverse();
  return plan;
}

/** Each day goes back to what other imports gave it. */
export const takeBackReadings = (stored: RecordSet['HealthDaily'], importId: string): Edit[] =>
  stored.flatMap((day) => {
    const parts = partsOf(day);
    const kept = parts.filter((part) => part.importId !== importId);
    return kept.length < parts.length ? withParts(day, kept) : [];
  });
