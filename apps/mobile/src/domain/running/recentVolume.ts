import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { isRace } from '../schedule/sessionSpec';
import { calendarOf, logsOf } from '../schedule/timeline';
import { isWithin, plusDays, weekOf, type DateSpan } from '../time/civil';
import { totalKm } from './runs';
import { longestKmOf, type CurrentVolume } from './volume';

const RECENT_WEEKS = 3;
const LONGEST_DAYS = 30;

function volumeIn(
  runs: readonly { date: CivilDate; km: number }[],
  today: CivilDate,
): CurrentVolume | null {
  const from = plusDays(today, -7 * RECENT_WEEKS);
  if (!runs.some(({ date }) => date <= from)) return null;
  const since = (first: CivilDate) => runs.filter(({ date }) => date >= first && date < today);
  return {
    weeklyKm: totalKm(since(from)) / RECENT_WEEKS,
    longestKm: longestKmOf(since(plusDays(today, -LONGEST_DAYS))),
  };
}

/** What the logs of the last three weeks show; null until the athlete has logged for that long. */
export const volumeFromLogs = (
  logs: RecordSet['SessionLog'],
  today: CivilDate,
): CurrentVolume | null =>
  volumeIn(
    logs.flatMap((log) => (log.kind === 'run' ? { date: log.date, km: log.run.km } : [])),
    today,
  );

/** What the athlete has been running, by their logs, or by their calendar if they log no runs. */
export function recentVolume(records: RecordSet, today: CivilDate): CurrentVolume | null {
  const logs = logsOf(records);
  if (logs.some(({ kind }) => kind === 'run')) return volumeFromLogs(logs, today);
  const planned = calendarOf(records).flatMap((session) =>
    session.kind === 'run' && !isRace(session) ? { date: session.date, km: session.detail.km } : [],
  );
  return volumeIn(planned, today);
}

/** How many runs the fuller of this week and the next holds. */
export function usualRunsOn(records: RecordSet, today: CivilDate): number {
  const runsIn = (span: DateSpan): number =>
    calendarOf(records).filter(({ kind, date }) => kind === 'run' && isWithin(date, span)).length;
  return Math.max(runsIn(weekOf(today)), runsIn(weekOf(plusDays(today, 7))));
}
