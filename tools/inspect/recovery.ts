import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { sizeProblem, parseReadingsFile } from '@/domain/readings/csv/file';
import {
  DATE_ORDERS,
  isQuestion,
  SLEEP_UNITS,
  type FileAnswers,
  type FileProblem,
} from '@/domain/readings/csv/types';
import { READING_FIELDS } from '@/domain/readings/types';
import { recoveryOn } from '@/domain/recovery/score';
import { t } from '@/i18n';
import { answerChoices, fileProblemText, rowNoteText } from '@/i18n/phrases/readingsFile';

import { InputProblem, printLine } from './output';

const USAGE = `Usage: inspect recovery FILE [--dates ${DATE_ORDERS.join('|')}] [--sleep ${SLEEP_UNITS.join('|')}]`;

function readArguments(args: string[]): { path: string; answers: FileAnswers } {
  try {
    const options = { dates: { type: 'string' }, sleep: { type: 'string' } } as const;
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    const [path] = z.tuple([z.string()]).parse(positionals);
    const dateOrder = z.enum(DATE_ORDERS).optional().parse(values.dates);
    const sleepUnit = z.enum(SLEEP_UNITS).optional().parse(values.sleep);
    return { path, answers: { dateOrder, sleepUnit } };
  } catch {
    throw new InputProblem(USAGE);
  }
}

/** The app's message; where the app would ask, the flags that answer follow it. */
function refusal(problem: FileProblem): InputProblem {
  const flags = (isQuestion(problem) ? answerChoices(problem) : []).map(
    ({ label, answer: { dateOrder, sleepUnit } }) =>
      `  ${dateOrder ? `--dates ${dateOrder}` : `--sleep ${sleepUnit}`}  ${label}`,
  );
  return new InputProblem([fileProblemText(problem), ...flags].join('\n'));
}

function bytesAt(path: string): Uint8Array | FileProblem {
  // npm runs a script from the project's root, wherever it was called.
  const full = resolve(process.env.INIT_CWD ?? '.', path);
  try {
    return sizeProblem(statSync(full).size) ?? readFileSync(full);
  } catch (error) {
    throw new InputProblem(`${t('recovery.file.problem.unreadable')} ${(error as Error).message}`);
  }
}

export function inspect(args: string[]): void {
  const { path, answers } = readArguments(args);
  const bytes = bytesAt(path);
  if ('kind' in bytes) throw refusal(bytes);
  const outcome = parseReadingsFile(bytes, answers);
  if (!outcome.ok) throw refusal(outcome.problem);

  const { days, notes, headings } = outcome.file;
  for (const field of READING_FIELDS.filter((name) => !headings[name])) {
    console.error(`${t(`recovery.field.${field}`)}: ${t('recovery.file.noColumn')}`);
  }
  for (const note of notes) console.error(rowNoteText(note));
  const healthDays = days.map((day) => ({ ...day, source: 'file' as const }));
  for (const { date } of days) {
    const recovery = recoveryOn(healthDays, date, 'unavailable');
    const scored = recovery.state === 'scored' ? recovery : null;
    printLine({
      date,
      score: scored?.score ?? null,
      band: scored?.band ?? null,
      inputsUsed: scored?.inputsUsed ?? 0,
    });
  }
}
