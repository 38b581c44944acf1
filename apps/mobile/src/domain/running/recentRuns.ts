import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { logsOf } from '../schedule/timeline';
import { isWithin, plusDays, type DateSpan } from '../time/civil';

export const daysBefore = (date: CivilDate, days: number): DateSpan => ({
  from: plusDays(date, -days),
  to: plusDays(date, -1),
});

export const runsIn = (records: RecordSet, span: DateSpan): { km: number }[] =>
  logsOf(records).flatMap((log) => (log.kind === 'run' && isWithin(log.date, span) ? log.run : []));

export const longestRunIn = (records: RecordSet, span: DateSpan): number =>
  Math.max(0, ...runsIn(records, span).map(({ km }) => km));

/** The key under which the athlete answers that they ran, and only did not log. */
export const RAN_UNLOGGED = 'ranUnlogged';
export const RAN_UNLOGGED_DAYS = 42;

export function saidTheyRan(records: RecordSet, date: CivilDate): boolean {
  const span = { from: plusDays(date, -RAN_UNLOGGED_DAYS), to: date };
  return records.DayNote.some(
    (note) => isWithin(note.date, span) && note.declined?.includes(RAN_UNLOGGED),
  );
}
