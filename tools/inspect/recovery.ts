import { daysOfFiles } from '@/domain/files/readings/edits';
import { DATE_ORDERS, SLEEP_UNITS } from '@/domain/files/types';
import { READING_FIELDS } from '@/domain/readings/types';
import { recoveryOn } from '@/domain/recovery/score';
import { t } from '@/i18n';

import { readNamedFiles } from './files';
import { InputProblem, printLine } from './output';

const USAGE = `Usage: inspect recovery FILE... [--dates ${DATE_ORDERS.join('|')}] [--year YYYY] [--sleep ${SLEEP_UNITS.join('|')}] [--columns date=1,hrvMs=2,restingHr=3,sleepMin=4]`;

export function inspect(args: string[]): void {
  const files = readNamedFiles(args, USAGE);
  const { days } = daysOfFiles(files);
  if (days.length === 0)
    throw new InputProblem('That file holds workouts, not readings. Use inspect history.');
  for (const field of READING_FIELDS) {
    if (files.some(({ table }) => !table || table.at[field] !== undefined)) continue;
    console.error(`${t(`files.role.${field}`)}: ${t('files.noColumn')}`);
  }
  const healthDays = days.map((day) => ({ ...day, source: 'file' as const }));
  for (const { date, hrvMs = null, restingHr = null, sleepMin = null } of days) {
    const recovery = recoveryOn(healthDays, date, 'unavailable');
    const scored = recovery.state === 'scored' ? recovery : null;
    printLine({
      date,
      score: scored?.score ?? null,
      band: scored?.band ?? null,
      inputsUsed: scored?.inputsUsed ?? 0,
      hrvMs,
      restingHr,
      sleepMin,
    });
  }
}
