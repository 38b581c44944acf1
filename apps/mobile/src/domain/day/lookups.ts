import type { CivilDate, DayNote, PlannedSession, SessionChoice, SessionLog } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet, Saved } from '../records/recordSet';
import { prescribeLifts, type LiftPrescription } from '../lifting/prescribe';
import { recoveryOn } from '../recovery/score';
import { groupByDate } from '../schedule/sessionSpec';
import { calendarOf, logsOf } from '../schedule/timeline';
import { clearedBy, resolveAdjustment } from './conditions';
import { dayBandOf } from './dayBand';
import { absenceEffectOn, PARTS_OF } from './absenceEffect';
import type { DayContext, TrainingDay } from './types';

/** The record set arranged by day, so that working out one day scans no table. */
interface Lookups {
  days: Map<CivilDate, TrainingDay>;
  sessionsOn: (date: CivilDate) => Saved<PlannedSession>[];
  logsOn: (date: CivilDate) => Saved<SessionLog>[];
  noteOn: (date: CivilDate) => DayNote | undefined;
  dateOf: (sessionId: string) => CivilDate | undefined;
  choiceFor: (session: Saved<PlannedSession>) => SessionChoice | undefined;
  lifts: () => Map<string, LiftPrescription>;
}

const sessionsByDate = memoizeOne(groupByDate<Saved<PlannedSession>>);
const notesByDate = memoizeOne(groupByDate<DayNote>);
const choicesByDate = memoizeOne(groupByDate<SessionChoice>);

// Sorted, so that every phone lists a day's logs in the same order.
const logsByDate = memoizeOne((logs: RecordSet['SessionLog']) =>
  groupByDate([...logs].sort((a, b) => (a.id < b.id ? -1 : 1))),
);

function buildLookups({ records, today, healthAccess, liftCheckpoint }: DayContext): Lookups {
  const calendar = calendarOf(records);
  const sessions = sessionsByDate(calendar);
  const logs = logsByDate(logsOf(records));
  const choices = choicesByDate(records.SessionChoice);
  const choiceFor: Lookups['choiceFor'] = ({ id, date }) =>
    choices.get(date)?.find((choice) => choice.plannedSessionId === id);
  const noteOn: Lookups['noteOn'] = (date) => notesByDate(records.DayNote).get(date)?.[0];
  function isEased(session: Saved<PlannedSession>): boolean {
    if (session.date !== today) return false;
    const recovery = recoveryOn(records.HealthDaily, today, healthAccess);
    const isRed = dayBandOf(recovery, noteOn(today)).band === 'red';
    return (
      isRed && resolveAdjustment('eased', choiceFor(session), undefined).adjustment === 'eased'
    );
  }
  const isNeutral = (session: Saved<PlannedSession>): boolean =>
    !!absenceEffectOn(records.Absence, session.date, PARTS_OF.lift) ||
    !!choiceFor(session)?.relief ||
    isEased(session);
  const isCleared = (session: Saved<PlannedSession>): boolean =>
    !!clearedBy({
      absenceEffect: absenceEffectOn(records.Absence, session.date, PARTS_OF.lift),
      choice: choiceFor(session),
    });

  let lifts: Map<string, LiftPrescription> | undefined;
  return {
    days: new Map(),
    sessionsOn: (date) => sessions.get(date) ?? [],
    logsOn: (date) => logs.get(date) ?? [],
    noteOn,
    dateOf: (id) => calendar.find((session) => session.id === id)?.date,
    choiceFor,
    lifts: () =>
      (lifts ??= prescribeLifts(records, today, {
        checkpoint: liftCheckpoint,
        isNeutral,
        isCleared,
      })),
  };
}

// Held for each context, so that a preview does not push out the day that is on screen.
const lookupCache = new WeakMap<DayContext, Lookups>();

export function lookupsFor(context: DayContext): Lookups {
  const lookups = lookupCache.get(context) ?? buildLookups(context);
  lookupCache.set(context, lookups);
  return lookups;
}
