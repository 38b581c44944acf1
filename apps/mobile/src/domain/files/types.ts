import type { CivilDate, Exercise, LoggedRun, LoggedSet, SessionLog } from '@rlt/records';

import type { DatedReadings, ReadingField } from '../readings/types';
import type { DistanceUnit, WeightUnit } from '../units/units';
import type { ColumnMap, FormatId, Holds, Role } from './formats/types';

export const FILE_LIMITS = { megabytes: 20, rows: 200_000, setsARow: 20 } as const;

/** The version of the file that "Export my data" writes. */
export const EXPORT_FORMAT = 1;

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd', 'ydm'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const SLEEP_UNITS = ['hours', 'minutes', 'seconds'] as const;
export type SleepUnit = (typeof SLEEP_UNITS)[number];

export interface InputFile {
  name: string;
  bytes: Uint8Array;
}

/** The athlete's answers to what a file leaves open. */
export interface FileAnswers {
  dateOrder?: DateOrder;
  /** The year of the newest day, where dates have none. */
  year?: number;
  sleepUnit?: SleepUnit;
  weightUnit?: WeightUnit;
  distanceUnit?: DistanceUnit;
  /** The file's own word for a run. */
  runType?: string;
  /** The columns that the athlete pointed at. */
  columns?: { holds: Holds; at: ColumnMap };
}

/** Rows count from 1 at the top of the file, as a spreadsheet shows them. */
export interface Cell {
  row: number;
  text: string;
}

export type FileQuestion = Cell &
  (
    | { kind: 'dateOrder'; options: { order: DateOrder; date: CivilDate | null }[] }
    | { kind: 'year'; options: 'recent'; monthAndDay: string }
    | { kind: 'sleepUnit'; heading: string; options: SleepUnit[] }
    | { kind: 'weightUnit'; options: WeightUnit[] }
    | { kind: 'distanceUnit'; options: DistanceUnit[] }
    | { kind: 'runType'; options: string[] }
  );

/** The top of a table, for the athlete to point at its columns. */
export interface TableTop {
  headings: string[];
  example: string[];
}

export type WrongFile = 'workbook' | 'pdf' | 'picture' | 'track' | 'xml' | 'json' | 'binary';

export type FileProblem =
  | { kind: 'unreadable' | 'tooBig' | 'tooManyRows' | 'empty' | 'brokenZip' | 'emptyZip' }
  | { kind: 'weekly' | 'allDayHeartRate' | 'newerExport' | WrongFile }
  | { kind: 'noHeadings'; top?: TableTop }
  | { kind: 'noRows'; firstNote?: RowNote }
  | { kind: 'openQuote'; row: number }
  | FileQuestion;

export type NotedField = ReadingField | 'reps' | 'weight' | 'count' | 'distance' | 'duration';

/** Something that was left out. The rest of the file stands. */
export type RowNote =
  | ({ kind: 'impossible' | 'notANumber'; field: NotedField } & Cell)
  | ({ kind: 'notADate' | 'future' | 'daytime' | 'unknownUnit' | 'unknownType' | 'tooFast' } & Cell)
  | { kind: 'extraCells' | 'openQuote' | 'noExercise' | 'tooManySets' | 'badRecord'; row: number }
  | { kind: 'repeated'; row: number; keptRow: number; date: CivilDate };

/** A workout as a file gives it. Its sets name their exercises in the file's words. */
export type Workout = {
  /** Made of what the file says, so that it is the same on every phone. */
  key: string;
  date: CivilDate;
  startedAt?: string;
  /** From the app's own export: the log that it was, whose sets name exercises by id. */
  original?: SessionLog & { id: string };
} & ({ kind: 'run'; run: LoggedRun } | { kind: 'lift'; sets: LoggedSet[] });

export interface FileContents {
  /** Every day that the file names, oldest first, even one with no readings. */
  days: DatedReadings[];
  workouts: Workout[];
  exercises: (Exercise & { name: string })[];
  notes: RowNote[];
  /** Rows that are sound but not ours to keep, by the file's name for the sport or exercise. */
  others: Map<string, number>;
  /** The unit that plain figures were read in. */
  unit?: SleepUnit | WeightUnit | DistanceUnit;
  /** Its days are means of samples, so a file of daily figures comes before it. */
  isSampled?: boolean;
}

export interface ParsedFile extends FileContents {
  name: string;
  /** Files with the same first line share their answers. */
  layout: string;
  format: FormatId;
  table?: TableTop & { holds: Holds; at: ColumnMap };
}

export interface FileRefusal {
  name: string;
  layout: string;
  problem: FileProblem;
}

export type FileOutcome = { ok: true; files: ParsedFile[] } | ({ ok: false } & FileRefusal);

export type RowTexts = Partial<Record<Role, string>> & { row: number };

export const isQuestion = (problem: FileProblem): problem is FileQuestion => 'options' in problem;

export const noContents = (): FileContents => ({
  days: [],
  workouts: [],
  exercises: [],
  notes: [],
  others: new Map(),
});
