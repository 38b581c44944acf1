import { exerciseName } from '@/i18n/phrases/exercises';
import { fileProblemText } from '@/i18n/phrases/files';

import { applyEdits, EMPTY_RECORDS, type RecordSet } from '../../records/recordSet';
import { batchesOf, planImport, type ImportChoices } from '../plan';
import { readFiles } from '../read';
import { finish } from '../steps';
import type { FileAnswers } from '../types';

type Content = string | Uint8Array;

export const lines = (...rows: string[]) => rows.join('\n');

export function outcomeOf(contents: Content | Content[], answers?: FileAnswers, today?: string) {
  const files = (Array.isArray(contents) ? contents : [contents]).map((content, index) => ({
    name: `file${index}.csv`,
    bytes: typeof content === 'string' ? new TextEncoder().encode(content) : content,
  }));
  return finish(readFiles(files, { answersFor: () => answers, today }));
}

export function filesOf(...args: Parameters<typeof outcomeOf>) {
  const outcome = outcomeOf(...args);
  if (!outcome.ok) throw new Error(fileProblemText(outcome.problem));
  return outcome.files;
}

export const fileOf = (...args: Parameters<typeof outcomeOf>) => filesOf(...args)[0]!;

export function problemOf(...args: Parameters<typeof outcomeOf>) {
  const outcome = outcomeOf(...args);
  if (outcome.ok) throw new Error('The file was accepted');
  return outcome.problem;
}

export const planOf = (
  contents: Content | Content[],
  records: RecordSet = EMPTY_RECORDS,
  answers?: FileAnswers,
  choices?: ImportChoices,
) => finish(planImport(filesOf(contents, answers), records, exerciseName, choices));

/** The records after the import. */
export const imported = (
  ...[contents, records = EMPTY_RECORDS, ...rest]: Parameters<typeof planOf>
) =>
  applyEdits(
    records,
    [...batchesOf(planOf(contents, records, ...rest), '2027-01-06T08:00:00Z')].flat(),
  );
