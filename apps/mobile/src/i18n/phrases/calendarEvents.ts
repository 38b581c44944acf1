import type { CivilDate } from '@rlt/records';

import { trainingDayOn } from '@/domain/day/day';
import type { DayContext, DaySession } from '@/domain/day/types';
import { byExercise } from '@/domain/lifting/sets';
import { pacesFor, type Paces } from '@/domain/running/paces';
import { planSpan } from '@/domain/schedule/overview';
import { datesIn } from '@/domain/time/civil';
import { unitsOf, type Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { positionText } from './calendar';
import { sessionTitle } from './day';
import { exerciseName, setLines } from './lifting';
import { runPurposeText, runStepsText } from './running';

/** An all-day entry for another calendar. */
export interface CalendarEvent {
  id: string;
  date: CivilDate;
  title: string;
  lines: string[];
  isCancelled?: boolean;
}

function linesOf(session: DaySession, paces: Paces | null, units: Units): string[] {
  if (session.kind === 'run') {
    return [runStepsText(session.run, paces, units), runPurposeText(session.run)];
  }
  return byExercise(session.sets.filter((set) => set.role !== 'warmup')).map(
    ([exercise, sets]) => `${exerciseName(exercise)}: ${setLines(sets, units.weight).join(', ')}`,
  );
}

/** The sessions from today to the end of the plan. */
export function calendarEvents(context: DayContext): CalendarEvent[] {
  const { records, today } = context;
  const span = planSpan(records, today);
  if (!span || span.to < today) return [];
  const [paces, units] = [
    pacesFor(records, trainingDayOn(context, today).position?.race),
    unitsOf(records.User[0]),
  ];
  return datesIn({ from: today, to: span.to }).flatMap((date) => {
    const { sessions, position } = trainingDayOn(context, date);
    return sessions
      .filter((session) => !session.cleared)
      .map((session) => ({
        // The builder's day outlasts moves and rebuilds, so a second import updates the first.
        id: `${session.kind}-${session.planned.movedFrom ?? date}-${records.User[0]?.id ?? ''}`,
        date,
        title: sessionTitle(session, units),
        lines: [...linesOf(session, paces, units), positionText(position, true)],
      }));
  });
}

export type ExportedEvent = Pick<CalendarEvent, 'id' | 'date'>;

/** Adds a cancellation of each coming event that an earlier export held and the plan has lost. */
export function withCancelled(
  events: readonly CalendarEvent[],
  exported: readonly ExportedEvent[],
  today: CivilDate,
): CalendarEvent[] {
  const planned = new Set(events.map(({ id }) => id));
  const title = t('calendar.export.cancelled');
  const cancelled = exported
    .filter(({ id, date }) => date >= today && !planned.has(id))
    .map(({ id, date }) => ({ id, date, title, lines: [], isCancelled: true }));
  return [...events, ...cancelled];
}
