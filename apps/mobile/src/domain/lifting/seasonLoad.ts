import type { CivilDate, LoggedSet } from '@rlt/records';

import { lookupsFor } from '../day/lookups';
import type { DayContext } from '../day/types';
import { calendarOf, logsOf } from '../schedule/timeline';
import { weeksBetween } from '../time/weeks';
import { liftLogsOf } from './history';
import { byExercise } from './sets';

/** Each lift's heaviest set of the week, added up. Unlike reps times load, it dips in a deload. */
export interface WeekLifting {
  liftedKg: number;
  /** What the sessions still to come add to that. */
  plannedKg: number;
}

type Lifted = Pick<LoggedSet, 'exercise' | 'kg'>;

const topSetsKg = (sets: readonly Lifted[]): number =>
  byExercise(sets).reduce((sum, [, own]) => sum + Math.max(...own.map(({ kg }) => kg)), 0);

export function liftingByWeek(context: DayContext, from: CivilDate, count: number): WeekLifting[] {
  const { records, today } = context;
  const weeks = Array.from({ length: count }, () => ({
    done: [] as Lifted[],
    ahead: [] as Lifted[],
  }));
  const logs = liftLogsOf(logsOf(records));
  for (const { date, sets, prescribed } of logs) {
    const work = sets.filter(
      ({ index = -1, role }) => (prescribed?.[index]?.role ?? role ?? 'work') === 'work',
    );
    weeks[weeksBetween(from, date)]?.done.push(...work);
  }
  const logged = new Set(logs.map((log) => log.plannedSessionId));
  const lifts = lookupsFor(context).lifts();
  for (const { id, date, kind } of calendarOf(records)) {
    if (kind !== 'lift' || date < today || logged.has(id)) continue;
    weeks[weeksBetween(from, date)]?.ahead.push(
      ...(lifts.get(id)?.sets.filter(({ role }) => role === 'work') ?? []),
    );
  }
  return weeks.map(({ done, ahead }) => ({
    liftedKg: topSetsKg(done),
    plannedKg: topSetsKg([...done, ...ahead]) - topSetsKg(done),
  }));
}
