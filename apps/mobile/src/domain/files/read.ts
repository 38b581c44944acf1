import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { CivilDate } from '@rlt/records';

import { readOwnExport } from './history/ownExport';
import { readRuns } from './history/runs';
import { readSets } from './history/sets';
import { readDays } from './readings/days';
import { asPart, type Steps } from './steps';
import { readDateColumn } from './table/dateColumn';
import { dateTextOf } from './table/rows';
import { readTable } from './table/table';
import {
  FILE_LIMITS,
  isQuestion,
  type FileAnswers,
  type FileOutcome,
  type FileProblem,
  type FileRefusal,
  type InputFile,
  type ParsedFile,
} from './types';
import { isZip, sizeProblem, unzipTables, wrongFileIn } from './unpack';

const READERS = { readings: readDays, sets: readSets, runs: readRuns };

export interface ReadOptions {
  answersFor?: (layout: string) => FileAnswers | undefined;
  /** Later days are left out. */
  today?: CivilDate;
}

type Contents = Omit<ParsedFile, 'name' | 'layout'>;

function* readText(
  text: string,
  answers: FileAnswers,
  today: CivilDate | undefined,
  room: { rows: number },
): Steps<Contents | FileProblem> {
  if (/^\s*(\{|\[\s*[{"[\]])/.test(text)) {
    const own = yield* readOwnExport(text, today);
    return 'kind' in own ? own : { ...own, format: 'own' };
  }
  const table = yield* asPart(0, 0.5, readTable(text, answers.columns, room.rows));
  if ('kind' in table) return table;
  const { format, rows, headings, example, at } = table;
  room.rows -= rows.length;
  const column = rows.map((texts) => ({ row: texts.row, text: dateTextOf(texts) }));
  const dates = yield* asPart(0.5, 0.6, readDateColumn(column, answers, format.dayBeforeMonth));
  if ('kind' in dates) return dates;
  const read = yield* asPart(0.6, 1, READERS[format.holds]({ ...table, dates, answers, today }));
  if ('kind' in read) return read;

  const notes = [...table.notes, ...read.notes].sort((a, b) => a.row - b.row);
  if (read.days.length + read.workouts.length + read.others.size === 0) {
    return { kind: 'noRows', firstNote: notes[0] };
  }
  const { id, holds } = format;
  return { ...read, notes, format: id, table: { holds, headings, example, at } };
}

/** Recognises and reads each file, and those in a zip. It stops at the first question or refusal. */
export function* readFiles(
  chosen: readonly InputFile[],
  { answersFor, today }: ReadOptions = {},
): Steps<FileOutcome> {
  const opened: (InputFile & { isFromZip: boolean })[] = [];
  let size = 0;
  for (const { name, bytes } of chosen) {
    const isFromZip = isZip(bytes);
    const inside =
      sizeProblem(bytes.length) ?? (isFromZip ? unzipTables(bytes) : [{ name, bytes }]);
    if ('kind' in inside) return { ok: false, name, layout: '', problem: inside };
    size += inside.reduce((sum, file) => sum + file.bytes.length, 0);
    const problem = sizeProblem(size);
    if (problem) return { ok: false, name, layout: '', problem };
    for (const file of inside) opened.push({ ...file, isFromZip });
    yield 0;
  }

  const files: ParsedFile[] = [];
  const room = { rows: FILE_LIMITS.rows };
  let passedOver: FileRefusal | undefined;
  for (const [index, { name, bytes, isFromZip }] of opened.entries()) {
    // UTF-8, unless a byte order mark says UTF-16, as in Excel's "Unicode text". A phone's own
    // TextDecoder reads only UTF-8.
    const text = legacyHookDecode(bytes, 'utf-8');
    const layout = text.slice(0, 200).split(/[\r\n]/)[0]!;
    const steps = readText(text, answersFor?.(layout) ?? {}, today, room);
    const read =
      wrongFileIn(bytes) ??
      (yield* asPart(index / opened.length, (index + 1) / opened.length, steps));
    if (!('kind' in read)) files.push({ ...read, name, layout });
    else if (isFromZip && !isQuestion(read) && read.kind !== 'tooManyRows') {
      passedOver ??= { name, layout, problem: read };
    } else return { ok: false, name, layout, problem: read };
  }
  return passedOver && files.length === 0 ? { ok: false, ...passedOver } : { ok: true, files };
}
