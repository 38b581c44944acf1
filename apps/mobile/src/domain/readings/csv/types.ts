import type { CivilDate, HrvMethod } from '@rlt/records';

import type { DatedReadings, ReadingField } from '../types';

export const FILE_LIMITS = { megabytes: 10, rows: 20_000 } as const;

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const SLEEP_UNITS = ['hours', 'minutes', 'seconds'] as const;
export type SleepUnit = (typeof SLEEP_UNITS)[number];

/** The athlete's answers to what the file leaves open. */
export interface FileAnswers {
  dateOrder?: DateOrder;
  sleepUnit?: SleepUnit;
}

/** Rows count from 1 at the top of the file, as a spreadsheet shows them. */
export interface Cell {
  row: number;
  text: string;
}

export type FileQuestion =
  | ({ kind: 'dateOrder'; options: { order: DateOrder; date: CivilDate | null }[] } & Cell)
  | ({ kind: 'sleepUnit'; heading: string; options: SleepUnit[] } & Cell);

export type FileProblem =
  | { kind: 'unreadable' | 'tooBig' | 'tooManyRows' | 'empty' | 'noHeadings' }
  | { kind: 'noDays'; firstNote?: RowNote }
  | { kind: 'openQuote'; row: number }
  | FileQuestion;

/** Something that was left out. The rest of the file stands. */
export type RowNote =
  | ({ kind: 'impossible' | 'notANumber'; field: ReadingField } & Cell)
  | ({ kind: 'notADate' | 'future' } & Cell)
  | { kind: 'extraCells'; row: number }
  | { kind: 'repeated'; row: number; keptRow: number; date: CivilDate };

export interface ParsedFile {
  format: 'whoop' | 'oura' | 'plain';
  /** The heading that each thing was read from. */
  headings: Partial<Record<ReadingField | 'date', string>>;
  /** Missing when every sleep carries its own unit, as 7:30 does. */
  sleepUnit?: SleepUnit;
  hrvMethod?: HrvMethod;
  /** Every day that the file names, oldest first, even one with no readings. */
  days: DatedReadings[];
  notes: RowNote[];
}

export type FileOutcome = { ok: true; file: ParsedFile } | { ok: false; problem: FileProblem };

export const isQuestion = (problem: FileProblem): problem is FileQuestion => 'options' in problem;
