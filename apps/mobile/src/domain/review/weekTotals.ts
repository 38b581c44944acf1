import type { CivilDate, SessionLog } from '@rlt/records';

import { workloadOf } from '../day/day';
import type { DayContext, TrainingDay } from '../day/types';
import { isUnderWay } from '../lifting/history';
import { daysOfWeek } from '../schedule/overview';
import { mondayOf, plusDays } from '../time/civil';

export interface PlannedVsDone {
  planned: number;
  done: number;
}

/** `done` counts planned sessions alone, so it never passes `planned`. */
export type Count = PlannedVsDone & { extra: number };

/**
 * A week's plan, as adjusted and less what an absence cleared, against its logs. Distance and sets
 * include extra logs.
 */
export interface WeekTotalsData {
  days: TrainingDay[];
  /** Planned sessions alone, and how many of them went each way. */
  sessions: PlannedVsDone;
  skipped: number;
  left: number;
  eased: number;
  /** Taken out of the plan by an absence. */
  excused: number;
  runs: Count;
  km: PlannedVsDone;
  lifts: Count;
  sets: PlannedVsDone;
}

const logsOf = (day: TrainingDay): SessionLog[] => [
  ...day.sessions.flatMap((session): SessionLog[] => (session.log ? [session.log] : [])),
  ...day.extraLogs,
];

export function weekTotalsOf(context: DayContext, date: CivilDate): WeekTotalsData {
  const days = daysOfWeek(context, date);
  const listed = days.flatMap((day) => day.sessions);
  const sessions = listed.filter(({ cleared }) => !cleared || cleared === 'rest');
  const logs = days.flatMap(logsOf);
  const runLogs = logs.filter((log) => log.kind === 'run');
  const liftLogs = logs.filter((log) => log.kind === 'lift');
  const { runKm, liftSets } = workloadOf(sessions);
  const isOver = (log: SessionLog): boolean =>
    log.kind === 'run' || (log.sets.length > 0 && !isUnderWay(log, context.today));
  const count = (sport: SessionLog['kind']): Count => {
    const planned = sessions.filter(({ kind }) => kind === sport);
    const extra = days.flatMap((day) => day.extraLogs).filter(({ kind }) => kind === sport);
    return {
      planned: planned.length,
      done: planned.filter(({ log }) => log && isOver(log)).length,
      extra: extra.filter(isOver).length,
    };
  };
  const [runs, lifts] = [count('run'), count('lift')];
  const done = runs.done + lifts.done;
  const skipped = sessions.filter(({ status }) => status === 'skipped').length;
  return {
    days,
    sessions: { planned: sessions.length, done },
    skipped,
    left: sessions.length - done - skipped,
    eased: sessions.filter(({ log }) => log?.adjustment === 'eased').length,
    excused: listed.length - sessions.length,
    runs,
    km: { planned: runKm, done: runLogs.reduce((km, log) => km + log.run.km, 0) },
    lifts,
    sets: { planned: liftSets, done: liftLogs.reduce((sets, log) => sets + log.sets.length, 0) },
  };
}

/** This week, or last week for as long as this one has nothing to show. Returns its Monday. */
export function weekToReview({ records, today }: DayContext): CivilDate {
  const monday = mondayOf(today);
  const before = plusDays(monday, -7);
  const hasLogsFrom = (date: CivilDate): boolean =>
    records.SessionLog.some((log) => log.date >= date);
  return !hasLogsFrom(monday) && hasLogsFrom(before) ? before : monday;
}
