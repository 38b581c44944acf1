import { trainingDayOn } from '../day/day';
import type { DayContext, TrainingDay } from '../day/types';
import { localTime, plusDays } from '../time/civil';
import { entryAt } from './content';

/** What widgets and reminders show, from the moment `from` (in ms) until the next one's. */
export type DaySnapshot = { from: number } & (
  { kind: 'day'; day: TrainingDay } | { kind: 'subscription' | 'stale' | 'signedOut' }
);

/** How long widgets and reminders stay right without the app being opened. */
export const DAYS_AHEAD = 14;

export const SIGNED_OUT: DaySnapshot[] = [{ from: 0, kind: 'signedOut' }];

/** Today and each day after it from its local midnight, until the days or the subscription end. */
export function daySnapshotsOf(context: DayContext, entitledUntil: number): DaySnapshot[] {
  const snapshots: DaySnapshot[] = [];
  for (let offset = 0; ; offset++) {
    const date = plusDays(context.today, offset);
    const from = localTime(date, 0).getTime();
    if (entitledUntil <= from) return [...snapshots, { from: entitledUntil, kind: 'subscription' }];
    if (offset > DAYS_AHEAD) return [...snapshots, { from, kind: 'stale' }];
    snapshots.push({ from, kind: 'day', day: trainingDayOn(context, date) });
  }
}

const MORNING_HOUR = 7;

/** The mornings on which there is still something to do. */
export function trainingMorningsOf(
  snapshots: readonly DaySnapshot[],
): { at: number; day: TrainingDay }[] {
  return snapshots.flatMap((snapshot) => {
    if (snapshot.kind !== 'day') return [];
    const at = localTime(snapshot.day.date, MORNING_HOUR).getTime();
    const hasWork = snapshot.day.sessions.some(({ status }) => status === 'planned');
    return hasWork && entryAt(snapshots, at) === snapshot ? { at, day: snapshot.day } : [];
  });
}
