import type { CivilDate, PlannedSession, SessionLog } from '@rlt/records';

import type { Saved } from '../records/recordSet';
import { withSwaps } from '../exercises/standIn';
import type { LiftPrescription } from '../lifting/prescribe';
import { dayTargetsOn } from '../nutrition/dayTargets';
import type { Workload } from '../nutrition/targets';
import { readingDaysOf } from '../readings/merge';
import { recoveryOn } from '../recovery/score';
import { slumpOn } from '../recovery/trend';
import { positionOn } from '../schedule/position';
import { plusDays } from '../time/civil';
import { afterRace } from './afterRace';
import { asLogged } from './asLogged';
import { isChangeable } from './choices';
import type { SessionConditions } from './conditions';
import { absenceEffectOn, PARTS_OF } from './absenceEffect';
import { dayBandOf } from './dayBand';
import { adjustLift } from './liftDay';
import { worksLegs } from './liftSets';
import { lookupsFor } from './lookups';
import { adjustRun } from './runDay';
import { withSafeLongRun } from './safeLongRun';
import type { DayContext, DayLift, DaySession, TrainingDay } from './types';

const NO_SETS: LiftPrescription = { sets: [], origins: [], place: {} };

/** Every listed set counts, and an optional one once it is done. */
function countedSets({ sets, log }: DayLift): number {
  const done = new Set(log?.sets.map((set) => set.index));
  return sets.filter((set, index) => !set.optional || done.has(index)).length;
}

export function workloadOf(sessions: readonly DaySession[]): Workload {
  const work = { runKm: 0, liftSets: 0 };
  for (const session of sessions) {
    if (session.kind === 'run') work.runKm += session.run.km;
    else work.liftSets += countedSets(session);
  }
  return work;
}

function computeDay(context: DayContext, date: CivilDate): TrainingDay {
  const { records, today, healthAccess } = context;
  const lookups = lookupsFor(context);
  const position = positionOn(records, date);
  const recovery = date > today ? null : recoveryOn(records.HealthDaily, date, healthAccess);
  const absenceEffect = absenceEffectOn(records.Absence, date);
  const logs = lookups.logsOn(date);
  const dayBand = dayBandOf(recovery, lookups.noteOn(date));
  const inSlump = dayBand.band === 'green' && !!slumpOn(readingDaysOf(records.HealthDaily), date);

  function sessionFor(planned: Saved<PlannedSession>): DaySession {
    const isOwn = (log: SessionLog): boolean => log.plannedSessionId === planned.id;
    const effect = absenceEffectOn(records.Absence, date, PARTS_OF[planned.kind]);
    const conditions: SessionConditions = {
      isPast: date < today,
      ...dayBand,
      inSlump,
      absenceEffect: effect?.absence.spared?.includes(planned.id) ? null : effect,
      effectOn: (exercise) =>
        absenceEffectOn(records.Absence, date, [worksLegs(exercise, records) ? 'legs' : 'upper']),
      choice: withSafeLongRun(context, planned, lookups.choiceFor(planned)),
    };
    if (planned.kind === 'run') {
      return adjustRun(planned, logs.filter((log) => log.kind === 'run').find(isOwn), conditions);
    }
    const log = logs.filter((each) => each.kind === 'lift').find(isOwn);
    const usual = lookups.lifts().get(planned.id) ?? NO_SETS;
    return adjustLift(
      planned,
      log,
      conditions,
      withSwaps(records, usual, conditions.choice?.swaps),
      { records, inTaper: position?.phase === 'taper' },
    );
  }

  const sessions = lookups
    .sessionsOn(date)
    .map((planned) => asLogged(afterRace(records, sessionFor(planned))));
  return {
    date,
    position,
    recovery,
    ...dayBand,
    absenceEffect,
    sessions,
    extraLogs: logs.filter((log) => !sessions.some((session) => session.log === log)),
    nutrition: dayTargetsOn(context, date, workloadOf(sessions.filter(({ cleared }) => !cleared))),
  };
}

/**
 * One day of the plan, with all its adjustments applied. Everything that shows a day reads it from
 * here. The same context gives the same object back.
 */
export function trainingDayOn(context: DayContext, date: CivilDate): TrainingDay {
  const { days } = lookupsFor(context);
  const day = days.get(date) ?? computeDay(context, date);
  days.set(date, day);
  return day;
}

const LOOK_AHEAD_DAYS = 14;

/** The sessions of the next day after today that has any to do. */
export function upcomingSessions(context: DayContext): DaySession[] {
  for (let ahead = 1; ahead <= LOOK_AHEAD_DAYS; ahead++) {
    const open = trainingDayOn(context, plusDays(context.today, ahead)).sessions.filter(
      isChangeable,
    );
    if (open.length > 0) return open;
  }
  return [];
}

/** A session of the calendar, on whichever day it now lies. */
export function daySessionOf(context: DayContext, id: string): DaySession | undefined {
  const date = lookupsFor(context).dateOf(id);
  return date
    ? trainingDayOn(context, date).sessions.find((session) => session.id === id)
    : undefined;
}
