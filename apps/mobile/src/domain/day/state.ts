import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { stoppedShort } from '../running/results';
import { isAfterRace } from '../schedule/position';
import { isRace } from '../schedule/sessionSpec';
import { calendarOf } from '../schedule/timeline';
import { clearedBy } from './conditions';
import type { DaySession, TrainingDay } from './types';

/** What kind of day it is. Every day has one, so none is blank without a reason. */
export type DayState =
  | 'training'
  | 'finished'
  | 'raceDay'
  | 'raced'
  | 'raceUnfinished'
  | 'rest'
  | 'restChosen'
  | 'ill'
  | 'away'
  | 'injured'
  | 'afterRace'
  | 'planEnded'
  | 'beforePlan';

/** A special period that a day falls in, which Today shows as a notice. */
export type DayNotice = 'lightened' | 'ramp' | 'raceEve' | 'raceWeek' | 'leadIn' | 'afterRace';

/** A lift that is under way comes before anything else. */
export const nextSession = ({ sessions }: TrainingDay): DaySession | undefined =>
  sessions.find(({ status }) => status === 'started') ??
  sessions.find(({ status }) => status === 'planned');

const calendarEnd = (records: RecordSet): CivilDate | undefined => calendarOf(records).at(-1)?.date;

export function dayStateOf(records: RecordSet, day: TrainingDay): DayState {
  const { sessions, position, absenceEffect } = day;
  const race = sessions.find(({ planned }) => isRace(planned));
  if (race?.kind === 'run') {
    if (position?.daysToRace === 0 && position.race?.outcome) return 'raceUnfinished';
    if (!race.log) return 'raceDay';
    return stoppedShort(race.log.run.km, race.run.km) ? 'raceUnfinished' : 'raced';
  }
  if (nextSession(day)) return 'training';
  if (day.extraLogs.length > 0 || sessions.some(({ log }) => log)) return 'finished';
  const stopped = clearedBy({ absenceEffect, choice: undefined });
  if (stopped) return stopped;
  if (sessions.some(({ cleared }) => cleared === 'injured')) return 'injured';
  if (sessions.some(({ cleared }) => cleared && cleared !== 'raced')) return 'restChosen';
  if (!position) return 'beforePlan';
  if (!isAfterRace(position)) return 'rest';
  return day.date > (calendarEnd(records) ?? '') ? 'planEnded' : 'afterRace';
}

export function dayNoticeOf({ position, absenceEffect, band }: TrainingDay): DayNotice | null {
  if (position?.daysToRace === 0) return null;
  if (absenceEffect) return absenceEffect.ramp ? 'ramp' : 'lightened';
  if (!position) return null;
  if (isAfterRace(position)) return 'afterRace';
  if (position.daysToRace === null) return null;
  if (position.daysToRace === 1) return 'raceEve';
  if (position.daysToRace < 7) return 'raceWeek';
  // A red day has enough to say already.
  return position.phase === 'leadIn' && band !== 'red' ? 'leadIn' : null;
}
