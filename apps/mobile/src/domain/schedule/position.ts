import type { CivilDate, Phase, Race } from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { daysBetween } from '../time/civil';
import { weekNumberOn } from '../time/weeks';
import { enrollmentOn, raceOf } from './timeline';

export interface PlanPosition {
  /** Missing in base training. */
  race?: Saved<Race>;
  /** Null without a race, and once it is past. */
  daysToRace: number | null;
  /** Counts from 1; null in the lead-in, in the weeks after the race and in base training. */
  week: number | null;
  weeks: number;
  phase: Phase;
}

/** Where a day lies in the plan that governs it; null before the first plan. */
export function positionOn(records: RecordSet, date: CivilDate): PlanPosition | null {
  const enrollment = enrollmentOn(records.Enrollment, date);
  const race = raceOf(records, enrollment);
  if (!enrollment || (enrollment.raceId && !race)) return null;

  const { phases, weekOne = enrollment.startDate, recoveryEnd = '' } = enrollment;
  if (!race) {
    const phase = date <= recoveryEnd ? 'recovery' : 'base';
    return { daysToRace: null, week: null, weeks: 0, phase };
  }

  const plan = { race, weeks: phases.length };
  if (date > race.date) return { ...plan, daysToRace: null, week: null, phase: 'recovery' };

  const daysToRace = daysBetween(date, race.date);
  if (date <= recoveryEnd) return { ...plan, daysToRace, week: null, phase: 'recovery' };

  const week = weekNumberOn(weekOne, date);
  const phase = phases[week - 1];
  return { ...plan, daysToRace, week: phase ? week : null, phase: phase ?? 'leadIn' };
}

/** The last race is run, and no training for another, or base training, has begun. */
export const isAfterRace = ({ daysToRace, phase }: PlanPosition): boolean =>
  daysToRace === null && phase === 'recovery';
