import { dayOf } from '../day/day';
import type { DayContext, TrainingDay } from '../day/types';
import { localTime, plusDays } from '../time/civil';
import { entryAt } from './content';

/** What is worth showing outside the app, from the moment `from` (in ms) until the next one's. */
export type Glance = { from: number } & (
  { kind: 'day'; day: TrainingDay } | { kind: 'subscription' | 'stale' | 'signedOut' }
);

/** How long widgets and reminders stay right without the app being opened. */
export const DAYS_AHEAD = 14;

export const SIGNED_OUT: Glance[] = [{ from: 0, kind: 'signedOut' }];

/** Today and each day after it from its local midnight, until the days or the subscription end. */
export function glancesOf(context: DayContext, entitledUntil: number): Glance[] {
  const glances: Glance[] = [];
  for (let offset = 0; ; offset++) {
    const date = plusDays(context.today, offset);
    const from = localTime(date, 0).getTime();
    if (entitledUntil <= from) return [...glances, { from: entitledUntil, kind: 'subscription' }];
    if (offset > DAYS_AHEAD) return [...glances, { from, kind: 'stale' }];
    glances.push({ from, kind: 'day', day: dayOf(context, date) });
  }
}

const MORNING_HOUR = 7;

/** The mornings on which there is still something to do. */
export function morningsOf(glances: readonly Glance[]): { at: number; day: TrainingDay }[] {
  return glances.flatMap((glance) => {
    if (glance.kind !== 'day') return [];
    const at = localTime(glance.day.date, MORNING_HOUR).getTime();
    const hasWork = glance.day.sessions.some(({ status }) => status === 'planned');
    return hasWork && entryAt(glances, at) === glance ? { at, day: glance.day } : [];
  });
}
