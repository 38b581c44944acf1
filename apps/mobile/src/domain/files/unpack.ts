import { unzipSync, type UnzipFileInfo } from 'fflate';

import { FORMATS } from './formats';
import { FILE_LIMITS, type FileProblem, type InputFile, type WrongFile } from './types';

/** Asked before a file is read, so that a huge one never reaches memory. */
export const sizeProblem = (bytes: number): FileProblem | null =>
  bytes > FILE_LIMITS.megabytes * 1024 * 1024 ? { kind: 'tooBig' } : null;

/** How files that hold no table begin. */
const SIGNATURES: [RegExp, WrongFile][] = [
  [/^\xd0\xcf\x11\xe0/, 'workbook'],
  [/^%PDF/, 'pdf'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|....ftyp)/s, 'picture'],
  [/^.{8}\.FIT|<(gpx|TrainingCenterDatabase)/s, 'track'],
  [/^(\xef\xbb\xbf)?\s*<[?!a-z]/i, 'xml'],
  [/^(\x1f\x8b|SQLite|Rar!|7z\xbc)/, 'binary'],
];

const startOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, 400));

export function wrongFileIn(bytes: Uint8Array): FileProblem | undefined {
  const start = startOf(bytes);
  const kind = SIGNATURES.find(([signature]) => signature.test(start))?.[1];
  return kind && { kind };
}

export const isZip = (bytes: Uint8Array): boolean => /^PK(\x03\x04|\x05\x06)/.test(startOf(bytes));

const baseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/** A service's zip holds much else, so only the files that a format names are opened, if it has any. */
export function unzipTables(zip: Uint8Array): InputFile[] | FileProblem {
  try {
    const entries: UnzipFileInfo[] = [];
    unzipSync(zip, { filter: (entry) => !entries.push(entry) });
    if (entries.some(({ name }) => /^(xl\/|content\.xml$|Index\/)/.test(name))) {
      return { kind: 'workbook' };
    }
    const tables = entries.filter(({ name }) => /^[^.].*\.(csv|tsv)$/i.test(baseName(name)));
    const named = tables.filter(({ name }) =>
      FORMATS.some(({ inZip }) => inZip?.test(baseName(name))),
    );
    const wanted = named.length ? named : tables;
    if (wanted.length === 0) return { kind: 'emptyZip' };
    const problem = sizeProblem(wanted.reduce((sum, entry) => sum + entry.originalSize, 0));
    if (problem) return problem;
    const paths = new Set(wanted.map(({ name }) => name));
    const opened = unzipSync(zip, { filter: ({ name }) => paths.has(name) });
    return Object.entries(opened).map(([path, bytes]) => ({ name: baseName(path), bytes }));
  } catch {
    return { kind: 'brokenZip' };
  }
}
