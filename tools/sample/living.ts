import { derivedId, type CivilDate } from '@rlt/records';

import { dayOf } from '@/domain/day/day';
import type { DaySession } from '@/domain/day/types';
import { applyEdits, put, type Edit, type Journal } from '@/domain/journal/journal';
import { finishLift, liftEdit, startLift, withRestAsPlanned } from '@/domain/logging/liftLog';
import { addReadings } from '@/domain/readings/edits';
import { pacesFor, runMinutes } from '@/domain/running/paces';
import { datesIn, type DateSpan } from '@/domain/time/civil';

/** A number from -1 to 1 that is always the same for the same day and subject. */
const wobble = (date: CivilDate, subject: string): number =>
  parseInt(derivedId('HealthDaily', date, subject).slice(0, 4), 16) / 0x8000 - 1;

function readingsOn(date: CivilDate): Edit[] {
  const form = wobble(date, 'form');
  const readings = {
    hrvMs: Math.round(63 + 8 * form),
    restingHr: Math.round(50 - 1.5 * form + 1.5 * wobble(date, 'pulse')),
    sleepMin: Math.round(470 + 45 * wobble(date, 'sleep')),
  };
  return addReadings([], [{ date, ...readings }], 'file');
}

function logOf(journal: Journal, session: DaySession): Edit {
  const { date, adjustment } = session;
  const start = { id: derivedId('SessionLog', session.id), date };
  if (session.kind === 'lift') {
    return liftEdit(finishLift(withRestAsPlanned(startLift(journal, session, start))));
  }
  const minutes = runMinutes(session.run, pacesFor(journal)) * (1 + 0.04 * wobble(date, 'pace'));
  const { km, zone } = session.run;
  return put('SessionLog', {
    ...start,
    kind: 'run',
    source: 'manual',
    plannedSessionId: session.id,
    adjustment,
    run: { km, durationSec: Math.round(minutes * 60), avgHr: 122 + 10 * zone, effort: 2 * zone },
  });
}

/** Lives each day of a span: the morning's readings, then every session as the app prescribes it. */
export function liveThrough(start: Journal, span: DateSpan): Journal {
  return datesIn(span).reduce((yesterday, today) => {
    const journal = applyEdits(yesterday, readingsOn(today));
    const { sessions } = dayOf({ journal, today, healthAccess: 'unavailable' }, today);
    return applyEdits(
      journal,
      sessions.map((session) => logOf(journal, session)),
    );
  }, start);
}
