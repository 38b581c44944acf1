import type { SessionLog } from '@rlt/records';
import Papa from 'papaparse';

import { byDate, civilDateOf } from '../../time/civil';
import { roundTo } from '../../units/units';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const clockOf = (...parts: number[]): string => parts.map(twoDigits).join(':');

function startText(log: SessionLog): string {
  const instant = (log.kind === 'run' && log.workout?.start) || log.startedAt;
  const start = instant && new Date(instant);
  if (!start || civilDateOf(start) !== log.date) return log.date;
  return `${log.date} ${clockOf(start.getHours(), start.getMinutes(), start.getSeconds())}`;
}

/** The byte order mark tells Excel that it is UTF-8, and no cell can start a formula. */
const csvOf = (fields: string[], data: unknown[][]): string =>
  `\ufeff${Papa.unparse({ fields, data }, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

export function runsCsv(logs: readonly SessionLog[]): string {
  const rows = [...logs].sort(byDate).flatMap((log) => {
    if (log.kind !== 'run') return [];
    const { km, durationSec: sec, avgHr, effort } = log.run;
    const duration = clockOf(Math.floor(sec / 3600), Math.floor(sec / 60) % 60, sec % 60);
    return [[startText(log), roundTo(km, 0.0001), duration, avgHr, effort]];
  });
  return csvOf(['Date', 'Distance (km)', 'Duration', 'Average HR', 'Effort'], rows);
}

export function setsCsv(logs: readonly SessionLog[], nameOf: (id: string) => string): string {
  const lifts = logs.filter((log) => log.kind === 'lift').sort(byDate);
  const rows = lifts.flatMap((log, number) =>
    log.sets.map(({ exercise, role, index, kg, reps, rpe }) => {
      const isWarmUp = (role ?? log.prescribed?.[index ?? -1]?.role) === 'warmup';
      const type = isWarmUp ? 'warmup' : 'work';
      return [startText(log), number + 1, nameOf(exercise), type, roundTo(kg, 0.0001), reps, rpe];
    }),
  );
  return csvOf(['Date', 'Workout', 'Exercise', 'Set type', 'Weight (kg)', 'Reps', 'RPE'], rows);
}
