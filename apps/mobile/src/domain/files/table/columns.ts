import { FORMATS, PLAIN_FORMATS } from '../formats';
import {
  hasNeededRoles,
  type ColumnMap,
  type Format,
  type Holds,
  type Role,
} from '../formats/types';
import type { FileAnswers } from '../types';

export interface Columns {
  format: Format;
  at: ColumnMap;
}

export const lettersOf = (text = ''): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

function columnsIn(headings: readonly string[], format: Format): ColumnMap {
  const at: ColumnMap = {};
  const taken = new Set<number>();
  for (const [role, patterns] of Object.entries(format.columns)) {
    const index = patterns
      .map((pattern) => headings.findIndex((text, i) => !taken.has(i) && pattern.test(text)))
      .find((found) => found >= 0);
    if (index === undefined) continue;
    at[role as Role] = index;
    taken.add(index);
  }
  return at;
}

/** Undefined unless the row is the headings of a format that we know. */
export function findColumns(row: readonly string[]): Columns | undefined {
  const headings = row.map((cell) => lettersOf(cell));
  for (const format of FORMATS) {
    if (!format.marks.every((mark) => headings.some((heading) => mark.test(heading)))) continue;
    const at = columnsIn(headings, format);
    if (format.refusal || hasNeededRoles(format.holds, at)) return { format, at };
  }
  return undefined;
}

/** The columns whose headings we do know, to start the athlete off. */
export const likelyColumns = (row: readonly string[], holds: Holds): ColumnMap =>
  columnsIn(
    row.map((cell) => lettersOf(cell)),
    PLAIN_FORMATS[holds],
  );

/** A known format keeps its rules when the athlete only corrects its columns. */
export function pointedColumns(
  { holds, at }: NonNullable<FileAnswers['columns']>,
  known?: Columns,
): Columns {
  if (known?.format.holds === holds) return { format: known.format, at };
  return { format: { ...PLAIN_FORMATS[holds], namesEverySport: true }, at };
}
