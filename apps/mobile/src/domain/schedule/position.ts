import type { CivilDate, Phase, Race } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { daysBetween } from '../time/civil';
import { weekNumberOn } from '../time/weeks';
import { enrollmentOn, raceOf } from './timeline';

export interface PlanPosition {
  race: Saved<Race>;
  /** Null once the race is past. */
  daysToRace: number | null;
  /** Counts from 1; null in the lead-in and in the weeks after the race. */
  week: number | null;
  weeks: number;
  phase: Phase;
}

/** Where a day lies in the plan that governs it; null before the first plan. */
export function positionOn(records: RecordSet, date: CivilDate): PlanPosition | null {
  const enrollment = enrollmentOn(records.Enrollment, date);
  const race = raceOf(records, enrollment);
  if (!enrollment || !race) return null;

  const { phases, weekOne = enrollment.startDate, recoveryEnd = '' } = enrollment;
  const plan = { race, weeks: phases.length };
  if (date > race.date) return { ...plan, daysToRace: null, week: null, phase: 'recovery' };

  const daysToRace = daysBetween(date, race.date);
  if (date <= recoveryEnd) return { ...plan, daysToRace, week: null, phase: 'recovery' };

  const week = weekNumberOn(weekOne, date);
  const phase = phases[week - 1];
  return { ...plan, daysToRace, week: phase ? week : null, phase: phase ?? 'leadIn' };
}
