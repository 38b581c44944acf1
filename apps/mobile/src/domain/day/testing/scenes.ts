import { derivedId, type Absence, type Band, type CivilDate, type LoggedRun } from '@rlt/records';

import { newAthlete, type AthleteChoices } from '../../../../../../tools/sample/athlete';
import { readingsForBand } from '../../../../../../tools/sample/readings';
import { putRecord, type Edit } from '../../records/recordSet';
import { finishLift, liftLogEdit, startLift, completeRemainingSets } from '../../logging/liftLog';
import { saveAbsence } from '../../offers/absence';
import { sessionsIn, withEdits } from '../../offers/preview';
import { plusDays } from '../../time/civil';
import { trainingDayOn } from '../day';
import type { DayContext, DayLift, DayRun, DaySession } from '../types';

export const START = '2027-02-01';

/**
 * A day of the marathon plan's given week. With 5/3/1 a week is: Monday press; Tuesday a hard run,
 * squat and bench; Thursday easy; Friday deadlift; Saturday easy; Sunday long.
 */
export const dayIn = (week: number, weekday: number): CivilDate =>
  plusDays(START, (week - 1) * 7 + weekday);

export const [MON, TUE, WED, THU, FRI, SAT, SUN] = [0, 1, 2, 3, 4, 5, 6];

export function athleteOn(today: CivilDate, choices: Partial<AthleteChoices> = {}): DayContext {
  const records = newAthlete({ startedOn: START, ...choices });
  return { records, today, healthAccess: 'unavailable' };
}

export const withRecovery = (band: Band, context: DayContext): DayContext =>
  withEdits(context, readingsForBand(band, context.today));

export function runOn(context: DayContext, date = context.today): DayRun {
  const run = trainingDayOn(context, date).sessions.find((session) => session.kind === 'run');
  if (!run) throw new Error(`No run on ${date}`);
  return run;
}

export function liftOn(context: DayContext, date = context.today): DayLift {
  const lift = trainingDayOn(context, date).sessions.find((session) => session.kind === 'lift');
  if (!lift) throw new Error(`No lift on ${date}`);
  return lift;
}

export function runLogged(date: CivilDate, run: Partial<LoggedRun>, session?: DayRun): Edit {
  const km = run.km ?? session?.run.km ?? 5;
  return putRecord('SessionLog', {
    id: derivedId('SessionLog', session?.id ?? date),
    kind: 'run',
    source: 'manual',
    date,
    plannedSessionId: session?.id,
    adjustment: session?.adjustment,
    run: { km, durationSec: Math.round(km * 330), effort: 4, ...run },
  });
}

export function doneAsAsked({ records }: DayContext, session: DaySession): Edit {
  if (session.kind === 'run') return runLogged(session.date, {}, session);
  const start = { id: derivedId('SessionLog', session.id), date: session.date };
  return liftLogEdit(finishLift(completeRemainingSets(startLift(records, session, start))));
}

/** Logs every session before today as it was asked for, apart from those on the given days. */
export function withPastLogged(context: DayContext, missing: CivilDate[] = []): DayContext {
  return sessionsIn(context, { from: START, to: plusDays(context.today, -1) })
    .filter(({ date }) => !missing.includes(date))
    .reduce((sofar, { kind, date }) => {
      const session = (kind === 'run' ? runOn : liftOn)(sofar, date);
      return withEdits(sofar, [doneAsAsked(sofar, session)]);
    }, context);
}

export function withAbsence(context: DayContext, absence: Absence): DayContext {
  const id = derivedId('Absence', absence.from, absence.reason);
  return withEdits(context, saveAbsence(context.records, { ...absence, id }));
}
