import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { ColumnMap, Holds } from '@/domain/files/formats/types';
import { readFiles } from '@/domain/files/read';
import { finish } from '@/domain/files/steps';
import {
  DATE_ORDERS,
  isQuestion,
  SLEEP_UNITS,
  type FileAnswers,
  type FileProblem,
  type InputFile,
  type ParsedFile,
} from '@/domain/files/types';
import { sizeProblem } from '@/domain/files/unpack';
import { civilDateOf } from '@/domain/time/civil';
import { t } from '@/i18n';
import { answerChoices, fileProblemText, othersText, rowNoteText } from '@/i18n/phrases/files';

import { InputProblem } from './output';

const flagsSchema = z
  .object({
    dates: z.enum(DATE_ORDERS),
    year: z.coerce.number().int().min(1970).max(2100),
    sleep: z.enum(SLEEP_UNITS),
    unit: z.array(z.enum(['kg', 'lb', 'km', 'mi'])),
    runs: z.string(),
    columns: z.string().regex(/^\w+=[1-9]\d*(,\w+=[1-9]\d*)*$/),
  })
  .partial();

const FLAG_OF: Record<string, string> = {
  dateOrder: 'dates',
  sleepUnit: 'sleep',
  runType: 'runs',
  year: 'year',
};

function pointedAt(columns: string): FileAnswers['columns'] {
  const pairs = columns.split(',').map((pair) => pair.split('='));
  const at: ColumnMap = Object.fromEntries(
    pairs.map(([role, number]) => [role, Number(number) - 1]),
  );
  const holds: Holds = 'exercise' in at ? 'sets' : 'distance' in at ? 'runs' : 'readings';
  return { holds, at };
}

function readArguments(args: string[], usage: string): { paths: string[]; answers: FileAnswers } {
  try {
    const options = Object.fromEntries(
      Object.keys(flagsSchema.shape).map((name) => [
        name,
        { type: 'string', multiple: name === 'unit' } as const,
      ]),
    );
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    const { dates, year, sleep, unit, runs, columns } = flagsSchema.parse(values);
    const answers: FileAnswers = {
      dateOrder: dates,
      year,
      sleepUnit: sleep,
      weightUnit: unit?.find((name) => name === 'kg' || name === 'lb'),
      distanceUnit: unit?.find((name) => name === 'km' || name === 'mi'),
      runType: runs,
      columns: columns ? pointedAt(columns) : undefined,
    };
    return { paths: z.array(z.string()).min(1).parse(positionals), answers };
  } catch {
    throw new InputProblem(usage);
  }
}

/** The app's message; where the app would ask, the flags that answer follow it. */
function refusal(problem: FileProblem): InputProblem {
  const choices = isQuestion(problem) ? answerChoices(problem, civilDateOf(new Date())) : [];
  const flags = choices.flatMap(({ label, answer }) =>
    Object.entries(answer).map(
      ([name, value]) => `  --${FLAG_OF[name] ?? 'unit'} ${value}  ${label}`,
    ),
  );
  if ('top' in problem) flags.push(`  --columns date=1,…  ${t('files.point.title')}`);
  return new InputProblem([fileProblemText(problem), ...flags].join('\n'));
}

function fileAt(path: string): InputFile {
  // npm runs a script from the project's root, wherever it was called.
  const full = resolve(process.env.INIT_CWD ?? '.', path);
  let problem: FileProblem | null;
  try {
    problem = sizeProblem(statSync(full).size);
    if (!problem) return { name: basename(path), bytes: readFileSync(full) };
  } catch (error) {
    throw new InputProblem(`${t('files.problem.unreadable')} ${(error as Error).message}`);
  }
  throw refusal(problem);
}

/** Reads the files that the arguments name, and lists what was left out on standard error. */
export function readNamedFiles(args: string[], usage: string): ParsedFile[] {
  const { paths, answers } = readArguments(args, usage);
  const outcome = finish(readFiles(paths.map(fileAt), { answersFor: () => answers }));
  if (!outcome.ok) throw refusal(outcome.problem);
  const { files } = outcome;
  for (const { name, notes } of files) {
    for (const message of notes.map(rowNoteText)) {
      console.error(files.length > 1 ? t('files.inFile', { name, message }) : message);
    }
  }
  if (othersText(files)) console.error(othersText(files));
  return files;
}
