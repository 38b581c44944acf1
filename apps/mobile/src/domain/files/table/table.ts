import Papa from 'papaparse';

import type { Role } from '../formats/types';
import type { Steps } from '../steps';
import type { FileAnswers, FileProblem, RowNote, RowTexts, TableTop } from '../types';
import { findColumns, pointedColumns, type Columns } from './columns';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down the headings may be, under a title and details of the export. */
const MAX_HEADING_ROW = { rows: 50, characters: 50_000 };
const CHARACTERS_A_STEP = 30_000;
const MOST_OPEN_QUOTES = 20;
/** Nothing that we read is this long, and a cell of megabytes would stall the patterns. */
const LONGEST_CELL = 100;
const INVISIBLE = /[\u0000-\u001f\u200b-\u200f\u202a-\u202e\ufeff]/g;

export interface Table extends Columns, TableTop {
  /** The rows under the headings, with their numbers in the file. */
  rows: RowTexts[];
  notes: RowNote[];
}

/**
 * Makes full-width digits and odd spaces plain. It drops quotes that a stray space kept in, and
 * the apostrophe that keeps a spreadsheet from running a cell.
 */
function normalizeCell(cell = ''): string {
  const text = cell.trim().slice(0, LONGEST_CELL);
  const plain = /[^ -~]/.test(text) ? text.normalize('NFKC').replace(INVISIBLE, '').trim() : text;
  return /^["'=]/.test(plain) ? plain.replace(/^=?(["'])(.*)\1$|^'(?=[=+@\d-])/, '$2') : plain;
}

// Fast mode would split the whole text, however few rows are asked for.
const PARSING = { newline: '\n', fastMode: false } as const;

interface Top extends TableTop {
  delimiter: string;
  row: number;
  columns?: Columns;
}

/** The separator is the one that reveals the headings: a guess from counts is misled by titles. */
function findTop(text: string): Top | undefined {
  const start = text.slice(0, MAX_HEADING_ROW.characters);
  const filled = (cells: string[] = []): number => cells.filter(Boolean).length;
  let widest: Top | undefined;
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse<string[]>(start, {
      ...PARSING,
      delimiter,
      preview: MAX_HEADING_ROW.rows,
    });
    const rows = data.map((cells) => cells.map((cell) => normalizeCell(cell)));
    for (const [index, headings] of rows.entries()) {
      if (filled(headings) < 2 || headings.some((cell) => /^\d[\d\s.,:/-]*$/.test(cell))) continue;
      const example = rows.slice(index + 1).find((cells) => /\d/.test(cells.join())) ?? [];
      const top = { delimiter, row: index + 1, headings, example, columns: findColumns(headings) };
      if (top.columns) return top;
      if (filled(example) > 1 && filled(headings) > filled(widest?.headings)) widest = top;
    }
  }
  return widest;
}

/** Visits each row, until `visit` says stop. A row with an open quote has no cells, and is one line. */
function* eachRow(
  text: string,
  delimiter: string,
  visit: (cells: string[] | null) => boolean,
): Steps<void> {
  let [start, size, wanted] = [0, CHARACTERS_A_STEP, true];
  while (wanted && start < text.length) {
    const [from, piece] = [start, text.slice(start, start + size)];
    const isLast = from + piece.length === text.length;
    Papa.parse<string[]>(piece, {
      ...PARSING,
      delimiter,
      step({ data, errors, meta: { cursor } }, parser) {
        if (cursor >= piece.length && !isLast) return parser.abort();
        const lineEnd = errors.length ? text.indexOf('\n', start) + 1 || text.length : Infinity;
        const isOpen = lineEnd < from + cursor || errors.some((e) => e.code === 'MissingQuotes');
        wanted = visit(isOpen ? null : data);
        start = isOpen ? lineEnd : from + cursor;
        if (isOpen || !wanted) parser.abort();
      },
    });
    size = start === from ? size * 4 : CHARACTERS_A_STEP;
    yield start / text.length;
  }
}

/** A bare separator in a cell pushes every later cell along. A remark at the end does not. */
function isShifted(cells: string[], { format, headings }: Table): boolean {
  if (cells.length <= headings.length || format.ragged) return false;
  const extra = cells.slice(headings.length);
  return format.id === 'fitNotes' || extra.some((cell) => /^\s*[\d.:]+\s*$/.test(cell));
}

function addRow({ format: { skips, takes }, rows, notes }: Table, texts: RowTexts): void {
  const { row, type } = texts;
  if (type !== undefined && skips?.test(type)) return;
  if (type && takes && !takes.test(type)) notes.push({ kind: 'unknownType', row, text: type });
  else rows.push(texts);
}

export function* readTable(
  raw: string,
  pointed: FileAnswers['columns'],
  mostRows: number,
): Steps<Table | FileProblem> {
  const text = raw.trimEnd().replace(/\r\n?/g, '\n');
  if (!text) return { kind: 'empty' };
  const top = findTop(text);
  if (!top) return { kind: 'noHeadings' };
  const { headings, example } = top;
  const columns = pointed ? pointedColumns(pointed, top.columns) : top.columns;
  if (!columns) return { kind: 'noHeadings', top: { headings, example } };
  if (columns.format.refusal) return { kind: columns.format.refusal };

  const table: Table = { ...columns, headings, example, rows: [], notes: [] };
  const roles = Object.entries(columns.at).filter(([, index]) => index !== undefined);
  const openRows: number[] = [];
  let row = 0;
  yield* eachRow(text, top.delimiter, (cells) => {
    if (++row <= top.row) return true;
    if (!cells) openRows.push(row);
    else if (isShifted(cells, table)) table.notes.push({ kind: 'extraCells', row });
    else {
      const texts: RowTexts = { row };
      for (const [role, index] of roles) texts[role as Role] = normalizeCell(cells[index]);
      addRow(table, texts);
    }
    return row - top.row <= mostRows && openRows.length <= MOST_OPEN_QUOTES;
  });
  if (row - top.row > mostRows) return { kind: 'tooManyRows' };
  if (openRows.length > MOST_OPEN_QUOTES) return { kind: 'openQuote', row: openRows[0]! };
  table.notes.push(...openRows.map((open) => ({ kind: 'openQuote' as const, row: open })));
  return table;
}

export const headingOf = ({ headings, at }: TableTop & Pick<Columns, 'at'>, role: Role): string =>
  headings[at[role] ?? -1] ?? '';
