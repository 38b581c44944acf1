import type { CivilDate } from '@rlt/records';

import type { Journal } from '../journal/journal';
import { calendarOf } from '../schedule/timeline';
import { daysBetween } from '../time/civil';

export interface WeekVolume {
  plannedKm: number;
  runKm: number;
}

/** Each numbered week as the calendar really holds it, beside what was run. The race is left out. */
export function seasonVolume(journal: Journal, weekOne: CivilDate, weeks: number): WeekVolume[] {
  const volumes = Array.from({ length: weeks }, () => ({ plannedKm: 0, runKm: 0 }));
  function add(date: CivilDate, key: keyof WeekVolume, km: number): void {
    const week = date < weekOne ? undefined : volumes[Math.floor(daysBetween(weekOne, date) / 7)];
    if (week) week[key] += km;
  }

  const races = new Set<string | null | undefined>();
  for (const session of calendarOf(journal)) {
    if (session.kind !== 'run') continue;
    if (session.detail.type === 'race') races.add(session.id);
    else add(session.date, 'plannedKm', session.detail.km);
  }
  for (const log of journal.SessionLog) {
    if (log.kind === 'run' && !races.has(log.plannedSessionId)) add(log.date, 'runKm', log.run.km);
  }
  return volumes;
}
