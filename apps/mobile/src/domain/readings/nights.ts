import type { CivilDate } from '@rlt/records';

import { civilDateOf, localTime, plusDays } from '../time/civil';

/** In ms since the epoch. */
export interface Interval {
  start: number;
  end: number;
}

export const HOUR_MS = 3_600_000;

/** Awake for longer than this, and what follows is another sleep. */
const LONGEST_WAKING_MS = 2 * HOUR_MS;
const SHORTEST_LATE_SLEEP_MS = 3 * HOUR_MS;
const NIGHT_HOURS = { from: 21, to: 7 };

interface SleepPeriod extends Interval {
  asleepMs: number;
}

/** Joins intervals into sleeps, counting time that several sources report only once. */
function sleepPeriodsOf(asleep: readonly Interval[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  const inOrder = asleep.filter(({ start, end }) => end > start).sort((a, b) => a.start - b.start);
  for (const { start, end } of inOrder) {
    const period = periods[periods.length - 1];
    if (!period || start - period.end > LONGEST_WAKING_MS) {
      periods.push({ start, end, asleepMs: end - start });
    } else if (end > period.end) {
      period.asleepMs += end - Math.max(start, period.end);
      period.end = end;
    }
  }
  return periods;
}

/** The day whose night a sleep belongs to, or null for a nap. */
function morningAfter({ start, end, asleepMs }: SleepPeriod): CivilDate | null {
  const middle = new Date((start + end) / 2);
  const date = plusDays(civilDateOf(middle), middle.getHours() >= 16 ? 1 : 0);
  const touchesNight =
    end > +localTime(plusDays(date, -1), NIGHT_HOURS.from) &&
    start < +localTime(date, NIGHT_HOURS.to);
  // Someone who comes off a night shift sleeps through the morning instead.
  const isLateSleep = asleepMs >= SHORTEST_LATE_SLEEP_MS && new Date(start).getHours() < 12;
  return touchesNight || isLateSleep ? date : null;
}

/** Minutes asleep in each night, by the day that the night ends on. */
export function sleepByNight(asleep: readonly Interval[]): Map<CivilDate, number> {
  const minutes = new Map<CivilDate, number>();
  for (const period of sleepPeriodsOf(asleep)) {
    const date = morningAfter(period);
    if (date) minutes.set(date, (minutes.get(date) ?? 0) + period.asleepMs / 60_000);
  }
  return minutes;
}
