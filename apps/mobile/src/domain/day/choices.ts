import { derivedId, type CivilDate, type DayNote, type SessionChoice } from '@rlt/records';

import { put, type Edit, type Journal } from '../journal/journal';
import type { DaySession } from './types';

/** Whether the athlete can still change it: it is neither begun, nor past, nor cleared. */
export const isOpen = (session: DaySession): boolean => session.status === 'planned';

/** Records a decision about a session on its present day, keeping the earlier ones. */
export function choose(
  journal: Journal,
  session: { id: string; date: CivilDate },
  decision: Omit<SessionChoice, 'date' | 'plannedSessionId'>,
): Edit {
  const { id: plannedSessionId, date } = session;
  const id = derivedId('SessionChoice', plannedSessionId, date);
  const earlier = journal.SessionChoice.find((choice) => choice.id === id);
  return put('SessionChoice', { ...earlier, ...decision, id, date, plannedSessionId });
}

/** The sessions whose recovery adjustment can be undone or reapplied. */
export const adjustable = (sessions: readonly DaySession[]): DaySession[] =>
  sessions.filter((session) => isOpen(session) && session.suggested !== 'none');

export const setAdjustmentUndone = (
  journal: Journal,
  sessions: readonly DaySession[],
  undone: boolean,
): Edit[] => adjustable(sessions).map((session) => choose(journal, session, { undone }));

/** Takes back what the athlete chose to ease, cap or leave out. */
export const restoreSession = (journal: Journal, session: DaySession): Edit[] => [
  choose(journal, session, { relief: undefined, capKm: undefined }),
];

export const noteOn = (journal: Journal, date: CivilDate): DayNote | undefined =>
  journal.DayNote.find((note) => note.date === date);

export function amendNote(journal: Journal, date: CivilDate, change: Omit<DayNote, 'date'>): Edit {
  return put('DayNote', {
    ...noteOn(journal, date),
    ...change,
    id: derivedId('DayNote', date),
    date,
  });
}
