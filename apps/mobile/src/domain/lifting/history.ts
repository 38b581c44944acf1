import type { CivilDate, LiftLog, TrainingMax } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { byDate } from '../time/civil';

/** A lift log, or an edit of a training max or working load. */
export type LiftEvent = { date: CivilDate } & ({ log: Saved<LiftLog> } | { max: TrainingMax });

const startOrder = (log: Saved<LiftLog>): string => `${log.date}|${log.startedAt ?? ''}|${log.id}`;

/** The lift logs that have sets, oldest first. */
export const liftLogsOf = (logs: RecordSet['SessionLog']): Saved<LiftLog>[] =>
  logs
    .filter((log) => log.kind === 'lift')
    .filter((log) => log.sets.length > 0)
    .sort((a, b) => (startOrder(a) < startOrder(b) ? -1 : 1));

/** Logs and edits in the order in which they happened. */
export function eventsOf(logs: Saved<LiftLog>[], maxes: RecordSet['TrainingMax']): LiftEvent[] {
  const places = new Map(logs.map((log, index) => [log.id, index]));
  const edits = maxes
    .map((max) => ({ date: max.since ?? '', max, place: places.get(max.afterLogId ?? '') ?? -1 }))
    .sort((a, b) => byDate(a, b) || (a.max.order ?? 0) - (b.max.order ?? 0));
  // An edit stays behind the day's earlier edits, even when the log that it followed is deleted.
  edits.forEach((edit, index) => {
    const previous = edits[index - 1];
    if (previous?.date === edit.date) edit.place = Math.max(edit.place, previous.place);
  });
  return [...logs.map((log, place) => ({ date: log.date, log, place })), ...edits].sort(
    (a, b) => byDate(a, b) || a.place - b.place,
  );
}

/** A lift that was left unfinished on an earlier day is over, and counts as it stands. */
export const isUnderWay = (log: LiftLog, today: CivilDate): boolean =>
  !!log.inProgress && log.date >= today;
