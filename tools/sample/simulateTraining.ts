import { derivedId, type CivilDate } from '@rlt/records';

import { trainingDayOn } from '@/domain/day/day';
import type { DaySession } from '@/domain/day/types';
import { applyEdits, putRecord, type Edit, type RecordSet } from '@/domain/records/recordSet';
import {
  finishLift,
  liftLogEdit,
  startLift,
  completeRemainingSets,
} from '@/domain/logging/liftLog';
import { addReadings } from '@/domain/readings/edits';
import { pacesFor, runMinutes } from '@/domain/running/paces';
import { datesIn, type DateSpan } from '@/domain/time/civil';

/** A number from -1 to 1 that is always the same for the same day and subject. */
const seededNoise = (date: CivilDate, subject: string): number =>
  parseInt(derivedId('HealthDaily', date, subject).slice(0, 4), 16) / 0x8000 - 1;

function readingsOn(date: CivilDate): Edit[] {
  const form = seededNoise(date, 'form');
  const readings = {
    hrvMs: Math.round(63 + 8 * form),
    restingHr: Math.round(50 - 1.5 * form + 1.5 * seededNoise(date, 'pulse')),
    sleepMin: Math.round(470 + 45 * seededNoise(date, 'sleep')),
  };
  return addReadings([], [{ date, ...readings }], 'file');
}

function logOf(records: RecordSet, session: DaySession): Edit {
  const { date, adjustment } = session;
  const start = { id: derivedId('SessionLog', session.id), date };
  if (session.kind === 'lift') {
    return liftLogEdit(finishLift(completeRemainingSets(startLift(records, session, start))));
  }
  const minutes =
    runMinutes(session.run, pacesFor(records)) * (1 + 0.04 * seededNoise(date, 'pace'));
  const { km, zone } = session.run;
  return putRecord('SessionLog', {
    ...start,
    kind: 'run',
    source: 'manual',
    plannedSessionId: session.id,
    adjustment,
    run: { km, durationSec: Math.round(minutes * 60), avgHr: 122 + 10 * zone, effort: 2 * zone },
  });
}

/**
 * Simulates each day of a span: the morning's readings, then every session as the app prescribes
 * it.
 */
export function simulateTraining(start: RecordSet, span: DateSpan): RecordSet {
  return datesIn(span).reduce((yesterday, today) => {
    const records = applyEdits(yesterday, readingsOn(today));
    const { sessions } = trainingDayOn({ records, today, healthAccess: 'unavailable' }, today);
    return applyEdits(
      records,
      sessions.map((session) => logOf(records, session)),
    );
  }, start);
}
