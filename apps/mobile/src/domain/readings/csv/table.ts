import Papa from 'papaparse';

import { findColumns, type Columns } from './columns';
import { FILE_LIMITS, type FileProblem } from './types';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down the headings may be, under a title and details of the export. */
const MAX_HEADING_ROW = { rows: 50, characters: 50_000 };
/** No date or reading is this long, and a cell of megabytes would stall the patterns that read it. */
const LONGEST_CELL = 100;
const INVISIBLE = /[\u0000-\u001f\u200b-\u200f\u202a-\u202e\ufeff]/g;

export interface Table {
  columns: Columns;
  headings: string[];
  /** The rows under the headings, with their numbers in the file. */
  rows: { row: number; cells: string[] }[];
}

/** Makes full-width digits and odd spaces plain, and drops quotes that a stray space kept in. */
export const normalizeCell = (cell = ''): string =>
  cell
    .trim()
    .slice(0, LONGEST_CELL)
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .trim()
    .replace(/^["']|["']$/g, '');

const parse = (text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> =>
  // Fast mode would split the whole text, however few rows are asked for.
  Papa.parse<string[]>(text, { delimiter, newline: '\n', preview, fastMode: false });

/** The separator is the one that reveals the headings: a guess from counts is misled by titles. */
export function findTable(raw: string): Table | FileProblem {
  const text = raw.trimEnd().replace(/\r\n?/g, '\n');
  if (!text) return { kind: 'empty' };
  for (const separator of SEPARATORS) {
    const top = parse(
      text.slice(0, MAX_HEADING_ROW.characters),
      separator,
      MAX_HEADING_ROW.rows,
    ).data;
    for (const [index, cells] of top.entries()) {
      const headings = cells.map(normalizeCell);
      const columns = findColumns(headings);
      if (!columns) continue;

      const above = index + 1;
      const { data, errors } = parse(text, separator, above + FILE_LIMITS.rows + 1);
      if (data.length - above > FILE_LIMITS.rows) return { kind: 'tooManyRows' };
      // An open quote swallows the rows after it.
      if (errors[0]) return { kind: 'openQuote', row: (errors[0].row ?? 0) + 1 };
      const rows = data
        .slice(above)
        .map((row, offset) => ({ row: above + offset + 1, cells: row }));
      return { columns, headings, rows };
    }
  }
  return { kind: 'noHeadings' };
}
