import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { positionOn } from '../schedule/position';
import { calendarOf, enrollmentOn, logsOf, raceOf, seasonBuilds } from '../schedule/timeline';
import { mondayOf, plusDays, type DateSpan } from '../time/civil';
import { weekNumberOn, weeksBetween } from '../time/weeks';

export interface WeekVolume {
  plannedKm: number;
  runKm: number;
}

/** Each numbered week as the calendar really holds it, beside what was run. The race and what follows it are left out. */
export function seasonVolume(records: RecordSet, weekOne: CivilDate, weeks: number): WeekVolume[] {
  const volumes = Array.from({ length: weeks }, () => ({ plannedKm: 0, runKm: 0 }));
  const calendar = calendarOf(records);
  const end = plusDays(weekOne, weeks * 7);
  const raceDate = raceOf(records, enrollmentOn(records.Enrollment, plusDays(end, -7)))?.date;
  function add(date: CivilDate, key: keyof WeekVolume, km: number): void {
    if (date < weekOne || (raceDate && date > raceDate)) return;
    const week = volumes[weeksBetween(weekOne, date)];
    if (week) week[key] += km;
  }

  const races = new Set<string | null | undefined>();
  for (const session of calendar) {
    if (session.kind !== 'run') continue;
    if (session.detail.type === 'race') races.add(session.id);
    else add(session.date, 'plannedKm', session.detail.km);
  }
  for (const log of logsOf(records)) {
    if (log.kind === 'run' && !races.has(log.plannedSessionId)) add(log.date, 'runKm', log.run.km);
  }
  return volumes;
}

/** The weeks of base training that its chart shows on either side of this one. */
const BASE_WEEKS_SHOWN = 8;

/** From the first numbered week that the athlete trained in to race week, across changes of plan. */
export function seasonSpan(records: RecordSet, today: CivilDate): DateSpan | null {
  const builds = seasonBuilds(records, today);
  const race = raceOf(records, builds[0]);
  const began = builds.at(-1)?.startDate;
  if (!race && began) {
    const earliest = plusDays(today, -7 * BASE_WEEKS_SHOWN);
    const from = mondayOf(began > earliest ? began : earliest);
    return { from, to: plusDays(from, 14 * BASE_WEEKS_SHOWN - 1) };
  }
  const starts = builds.flatMap(({ startDate, weekOne = startDate }, index) => {
    const replacedOn = builds[index - 1]?.startDate;
    if (replacedOn && replacedOn <= weekOne) return [];
    return weekOne > startDate ? weekOne : mondayOf(startDate);
  });
  const [from] = starts.sort();
  return race && from && from <= race.date ? { from, to: race.date } : null;
}

/** The season's weeks, each under the number that the calendar gives it. */
export function seasonWeeks(
  records: RecordSet,
  today: CivilDate,
): (WeekVolume & { week: number | null })[] {
  const span = seasonSpan(records, today);
  if (!span) return [];
  const weeks = weekNumberOn(span.from, span.to);
  return seasonVolume(records, span.from, weeks).map((volume, index) => {
    const lastDay = index === weeks - 1 ? span.to : plusDays(span.from, index * 7 + 6);
    return { ...volume, week: positionOn(records, lastDay)?.week ?? null };
  });
}
