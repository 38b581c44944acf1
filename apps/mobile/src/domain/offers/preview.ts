import { trainingDayOn } from '../day/day';
import type { DayContext, DaySession } from '../day/types';
import { applyEdits, type Edit } from '../records/recordSet';
import { datesIn, type DateSpan } from '../time/civil';

/** One session, as it is and as it would be. */
export interface SessionDiff {
  before: DaySession;
  after: DaySession;
}

export const withEdits = (context: DayContext, edits: readonly Edit[]): DayContext => ({
  ...context,
  records: applyEdits(context.records, edits),
});

export const sessionsIn = (context: DayContext, span: DateSpan): DaySession[] =>
  datesIn(span).flatMap((date) => trainingDayOn(context, date).sessions);

// Loads are left out: they drift when a neighbour stops counting, which is no change to the session.
const outline = (session: DaySession): string =>
  [
    session.date,
    session.cleared,
    session.reliefs,
    session.cause,
    session.adjustment === 'eased',
    session.kind === 'run' && session.run.km,
  ].join();

export const differs = ({ before, after }: SessionDiff): boolean =>
  outline(before) !== outline(after);

/** The sessions in a span that the edits would move, clear or lighten, in their new order. */
export function previewOf(
  context: DayContext,
  edits: readonly Edit[],
  span: DateSpan,
): SessionDiff[] {
  const present = new Map(sessionsIn(context, span).map((session) => [session.id, session]));
  return sessionsIn(withEdits(context, edits), span).flatMap((after) => {
    const before = present.get(after.id);
    return before && differs({ before, after }) ? { before, after } : [];
  });
}
