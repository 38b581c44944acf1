import type { CivilDate, PlannedSession, SessionChoice, SessionLog } from '@rlt/records';

import type { Journal, Saved } from '../journal/journal';
import { memoizeLast } from '../journal/memoize';
import { prescribeLifts, type LiftPrescription } from '../lifting/prescribe';
import { groupByDate } from '../schedule/placed';
import { calendarOf, logsOf } from '../schedule/timeline';
import { clearedBy } from './circumstances';
import { disruptionOn } from './disruption';
import type { DayContext, TrainingDay } from './types';

/** The journal arranged by day, so that working out one day scans no table. */
interface Lookups {
  days: Map<CivilDate, TrainingDay>;
  sessionsOn: (date: CivilDate) => Saved<PlannedSession>[];
  logsOn: (date: CivilDate) => Saved<SessionLog>[];
  dateOf: (sessionId: string) => CivilDate | undefined;
  choiceFor: (session: Saved<PlannedSession>) => SessionChoice | undefined;
  lifts: () => Map<string, LiftPrescription>;
}

const sessionsByDate = memoizeLast(groupByDate<Saved<PlannedSession>>);
const choicesByDate = memoizeLast(groupByDate<SessionChoice>);

// Sorted, so that every phone lists a day's logs in the same order.
const logsByDate = memoizeLast((logs: Journal['SessionLog']) =>
  groupByDate([...logs].sort((a, b) => (a.id < b.id ? -1 : 1))),
);

function arrange({ journal, today, liftCheckpoint }: DayContext): Lookups {
  const calendar = calendarOf(journal);
  const sessions = sessionsByDate(calendar);
  const logs = logsByDate(logsOf(journal));
  const choices = choicesByDate(journal.SessionChoice);
  const choiceFor: Lookups['choiceFor'] = ({ id, date }) =>
    choices.get(date)?.find((choice) => choice.plannedSessionId === id);
  const isNeutral = (session: Saved<PlannedSession>): boolean =>
    !!disruptionOn(journal.Absence, session.date) || !!choiceFor(session)?.relief;
  const isCleared = (session: Saved<PlannedSession>): boolean =>
    !!clearedBy({
      disruption: disruptionOn(journal.Absence, session.date),
      choice: choiceFor(session),
    });

  let lifts: Map<string, LiftPrescription> | undefined;
  return {
    days: new Map(),
    sessionsOn: (date) => sessions.get(date) ?? [],
    logsOn: (date) => logs.get(date) ?? [],
    dateOf: (id) => calendar.find((session) => session.id === id)?.date,
    choiceFor,
    lifts: () =>
      (lifts ??= prescribeLifts(journal, today, {
        checkpoint: liftCheckpoint,
        isNeutral,
        isCleared,
      })),
  };
}

// Held for each context, so that a preview does not push out the day that is on screen.
const known = new WeakMap<DayContext, Lookups>();

export function lookupsFor(context: DayContext): Lookups {
  const lookups = known.get(context) ?? arrange(context);
  known.set(context, lookups);
  return lookups;
}
