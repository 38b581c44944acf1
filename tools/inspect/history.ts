import { planImport } from '@/domain/files/plan';
import { finish } from '@/domain/files/steps';
import { DATE_ORDERS } from '@/domain/files/types';
import { EMPTY_RECORDS } from '@/domain/records/recordSet';
import { t } from '@/i18n';
import { exerciseName } from '@/i18n/phrases/exercises';

import { readNamedFiles } from './files';
import { InputProblem, printLine } from './output';

const USAGE = `Usage: inspect history FILE... [--unit kg|lb|km|mi] [--dates ${DATE_ORDERS.join('|')}] [--runs WORD] [--columns date=1,exercise=2,weight=3,reps=4]`;

export function inspect(args: string[]): void {
  const files = readNamedFiles(args, USAGE);
  const { history, days } = finish(planImport(files, EMPTY_RECORDS, exerciseName));
  if (history.logs.length === 0) {
    throw new InputProblem(
      days.length
        ? 'That file holds readings, not workouts. Use inspect recovery.'
        : t('files.nothingUsable'),
    );
  }
  for (const { id: _id, importId: _importId, ...log } of history.logs) printLine(log);
}
