import type { HrvMethod } from '@rlt/records';

import { sizeProblem, parseReadingsFile } from '@/domain/readings/csv/file';
import type { FileAnswers, FileProblem, ParsedFile } from '@/domain/readings/csv/types';
import { planImport, type ImportPlan } from '@/domain/readings/edits';
import { t } from '@/i18n';
import { recordError } from '@/services/crash';
import { pickFile } from '@/services/files';

import { useClock } from './clock';
import { readHistory, saveWithUndo } from './records';

/** A chosen file, with the answers given about it so far. */
export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
  answers: FileAnswers;
}

export interface ImportPreview {
  name: string;
  file: ParsedFile;
  plan: ImportPlan;
  /** For a file that does not say how its HRV was measured. */
  method?: HrvMethod;
}

export type ImportStep = { problem: FileProblem; chosen?: ChosenFile } | { preview: ImportPreview };

function unreadable(error: unknown): ImportStep {
  recordError(error);
  return { problem: { kind: 'unreadable' } };
}

/**
 * Compares with storage, not the record set, since a file can reach back further than that does.
 */
export async function previewImport(draft: Omit<ImportPreview, 'plan'>): Promise<ImportStep> {
  const days = draft.file.days.map((day) => ({ ...day, hrvMethod: day.hrvMethod ?? draft.method }));
  const [first, last] = [days[0], days[days.length - 1]];
  try {
    const stored = await readHistory(
      'HealthDaily',
      first && last && { from: first.date, to: last.date },
    );
    return { preview: { ...draft, plan: planImport(stored, days) } };
  } catch (error) {
    return unreadable(error);
  }
}

export async function readChosenFile(chosen: ChosenFile): Promise<ImportStep> {
  const outcome = parseReadingsFile(chosen.bytes, chosen.answers, useClock.getState().today);
  return outcome.ok
    ? previewImport({ name: chosen.name, file: outcome.file })
    : { problem: outcome.problem, chosen };
}

/** Null when the athlete cancels. Nothing is saved yet. */
export async function chooseReadingsFile(): Promise<ImportStep | null> {
  try {
    const picked = await pickFile();
    if (!picked) return null;
    const problem = sizeProblem(picked.size);
    if (problem) return { problem };
    return await readChosenFile({ name: picked.name, bytes: await picked.bytes(), answers: {} });
  } catch (error) {
    return unreadable(error);
  }
}

export const saveImport = ({ edits }: ImportPlan): Promise<boolean> =>
  saveWithUndo(edits, t('recovery.file.saved', { count: edits.length }));
