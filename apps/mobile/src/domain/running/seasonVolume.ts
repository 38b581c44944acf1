import type { CivilDate } from '@rlt/records';

import type { Journal } from '../journal/journal';
import { isRace } from '../schedule/placed';
import { calendarOf, logsOf } from '../schedule/timeline';
import { daysBetween } from '../time/civil';

export interface WeekVolume {
  plannedKm: number;
  runKm: number;
}

/** Each numbered week as the calendar really holds it, beside what was run. The race and what follows it are left out. */
export function seasonVolume(journal: Journal, weekOne: CivilDate, weeks: number): WeekVolume[] {
  const volumes = Array.from({ length: weeks }, () => ({ plannedKm: 0, runKm: 0 }));
  const calendar = calendarOf(journal);
  const raceDate = calendar.findLast(isRace)?.date;
  function add(date: CivilDate, key: keyof WeekVolume, km: number): void {
    if (date < weekOne || (raceDate && date > raceDate)) return;
    const week = volumes[Math.floor(daysBetween(weekOne, date) / 7)];
    if (week) week[key] += km;
  }

  const races = new Set<string | null | undefined>();
  for (const session of calendar) {
    if (session.kind !== 'run') continue;
    if (session.detail.type === 'race') races.add(session.id);
    else add(session.date, 'plannedKm', session.detail.km);
  }
  for (const log of logsOf(journal)) {
    if (log.kind === 'run' && !races.has(log.plannedSessionId)) add(log.date, 'runKm', log.run.km);
  }
  return volumes;
}
