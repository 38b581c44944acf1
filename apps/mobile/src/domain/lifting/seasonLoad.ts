import type { CivilDate, LoggedSet, PrescribedSet } from '@rlt/records';

import { lookupsFor } from '../day/lookups';
import type { DayContext } from '../day/types';
import { calendarOf, logsOf } from '../schedule/timeline';
import { weeksBetween } from '../time/weeks';
import { liftLogsOf } from './history';

/** Reps times load, without the warm-ups. */
export interface WeekLifting {
  liftedKg: number;
  /** What is still to come. */
  plannedKg: number;
}

const totalKg = (sets: readonly (LoggedSet | PrescribedSet)[]): number =>
  sets.reduce((sum, { reps, kg, role }) => (role === 'warmup' ? sum : sum + reps * kg), 0);

export function liftingByWeek(context: DayContext, from: CivilDate, count: number): WeekLifting[] {
  const { records, today } = context;
  const weeks = Array.from({ length: count }, () => ({ liftedKg: 0, plannedKg: 0 }));
  const logs = liftLogsOf(logsOf(records));
  for (const { date, sets, prescribed } of logs) {
    const week = weeks[weeksBetween(from, date)];
    const work = sets.filter(({ index = -1 }) => prescribed?.[index]?.role !== 'warmup');
    if (week) week.liftedKg += totalKg(work);
  }
  const logged = new Set(logs.map((log) => log.plannedSessionId));
  const lifts = lookupsFor(context).lifts();
  for (const { id, date, kind } of calendarOf(records)) {
    if (kind !== 'lift' || date < today || logged.has(id)) continue;
    const week = weeks[weeksBetween(from, date)];
    if (week) week.plannedKg += totalKg(lifts.get(id)?.sets ?? []);
  }
  return weeks;
}
