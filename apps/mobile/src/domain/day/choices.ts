import { derivedId, type CivilDate, type DayNote, type SessionChoice } from '@rlt/records';

import { putRecord, type Edit, type RecordSet } from '../records/recordSet';
import type { DaySession } from './types';

/** Whether the athlete can still change it: it is neither begun, nor past, nor cleared. */
export const isChangeable = (session: DaySession): boolean => session.status === 'planned';

/** Records a decision about a session on its present day, keeping the earlier ones. */
export function setSessionChoice(
  records: RecordSet,
  session: { id: string; date: CivilDate },
  decision: Omit<SessionChoice, 'date' | 'plannedSessionId'>,
): Edit {
  const { id: plannedSessionId, date } = session;
  const id = derivedId('SessionChoice', plannedSessionId, date);
  const earlier = records.SessionChoice.find((choice) => choice.id === id);
  return putRecord('SessionChoice', { ...earlier, ...decision, id, date, plannedSessionId });
}

/** The sessions whose recovery adjustment can be undone or reapplied. */
export const adjustableSessions = (sessions: readonly DaySession[]): DaySession[] =>
  sessions.filter((session) => isChangeable(session) && session.suggested !== 'none');

export const setAdjustmentUndone = (
  records: RecordSet,
  sessions: readonly DaySession[],
  undone: boolean,
): Edit[] =>
  adjustableSessions(sessions).map((session) =>
    setSessionChoice(records, session, {
      undone,
      undoneFor: session.suggested === 'eased' ? 'eased' : 'pushed',
    }),
  );

const OWN_RELIEFS: DaySession['reliefs'] = ['cut', 'sore', 'capped'];

/** Whether `restoreSession` has something to take back. */
export const isRestorable = (session: DaySession, today: CivilDate): boolean =>
  session.cleared === 'rest'
    ? session.date >= today
    : isChangeable(session) && session.reliefs.some((relief) => OWN_RELIEFS.includes(relief));

/** Takes back what the athlete chose to ease, cap or leave out. */
export const restoreSession = (records: RecordSet, session: DaySession): Edit[] => [
  setSessionChoice(records, session, {
    relief: undefined,
    afterRun: undefined,
    capKm: undefined,
    shorter: undefined,
    fullLength: session.reliefs.includes('capped') || undefined,
  }),
];

export const choiceOf = (records: RecordSet, { id, date }: DaySession): SessionChoice | undefined =>
  records.SessionChoice.find((choice) => choice.plannedSessionId === id && choice.date === date);

export const noteOn = (records: RecordSet, date: CivilDate): DayNote | undefined =>
  records.DayNote.find((note) => note.date === date);

export function editDayNote(
  records: RecordSet,
  date: CivilDate,
  change: Omit<DayNote, 'date'>,
): Edit {
  return putRecord('DayNote', {
    ...noteOn(records, date),
    ...change,
    id: derivedId('DayNote', date),
    date,
  });
}
