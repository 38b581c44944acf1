import type { CivilDate } from '@rlt/records';

import type { Journal } from '../journal/journal';
import { isRace } from '../schedule/placed';
import { calendarOf } from '../schedule/timeline';
import type { DaySession, TrainingDay } from './types';

/** What kind of day it is. Every day has one, so none is blank without a reason. */
export type DayState =
  | 'training'
  | 'finished'
  | 'raceDay'
  | 'raced'
  | 'rest'
  | 'restChosen'
  | 'ill'
  | 'away'
  | 'afterRace'
  | 'planEnded'
  | 'beforePlan';

/** The stretch of the plan that colours a day, where that is worth a word. */
export type Stretch = 'lightened' | 'ramp' | 'raceEve' | 'raceWeek' | 'leadIn' | 'afterRace';

/** A lift that is under way comes before anything else. */
export const nextSession = ({ sessions }: TrainingDay): DaySession | undefined =>
  sessions.find(({ status }) => status === 'started') ??
  sessions.find(({ status }) => status === 'planned');

const calendarEnd = (journal: Journal): CivilDate | undefined => calendarOf(journal).at(-1)?.date;

export function stateOf(journal: Journal, day: TrainingDay): DayState {
  const { sessions, position, disruption } = day;
  const race = sessions.find(({ planned }) => isRace(planned));
  if (race) return race.log ? 'raced' : 'raceDay';
  if (nextSession(day)) return 'training';
  if (day.extraLogs.length > 0 || sessions.some(({ log }) => log)) return 'finished';
  if (disruption?.absence.mode === 'clear' && !disruption.ramp) return disruption.absence.reason;
  if (sessions.some(({ cleared }) => cleared)) return 'restChosen';
  if (!position) return 'beforePlan';
  if (position.daysToRace !== null) return 'rest';
  return day.date > (calendarEnd(journal) ?? '') ? 'planEnded' : 'afterRace';
}

export function stretchOf({ position, disruption }: TrainingDay): Stretch | null {
  if (position?.daysToRace === 0) return null;
  if (disruption) return disruption.ramp ? 'ramp' : 'lightened';
  if (!position) return null;
  if (position.daysToRace === null) return 'afterRace';
  if (position.daysToRace === 1) return 'raceEve';
  if (position.daysToRace < 7) return 'raceWeek';
  return position.phase === 'leadIn' ? 'leadIn' : null;
}
