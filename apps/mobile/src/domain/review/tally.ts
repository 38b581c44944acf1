import type { CivilDate, SessionLog } from '@rlt/records';

import { workloadOf } from '../day/day';
import type { DayContext, TrainingDay } from '../day/types';
import { isUnderWay } from '../lifting/history';
import { daysOfWeek } from '../schedule/overview';
import { mondayOf, plusDays } from '../time/civil';

export interface Amount {
  planned: number;
  done: number;
}

/** A week's plan, as adjusted and less what was cleared, against its logs, extra ones included. */
export interface WeekTally {
  days: TrainingDay[];
  /** Planned sessions alone, and how many of them went each way. */
  sessions: Amount;
  skipped: number;
  left: number;
  eased: number;
  runs: Amount;
  km: Amount;
  lifts: Amount;
  sets: Amount;
}

const logsOf = (day: TrainingDay): SessionLog[] => [
  ...day.sessions.flatMap((session): SessionLog[] => (session.log ? [session.log] : [])),
  ...day.extraLogs,
];

export function tallyWeek(context: DayContext, date: CivilDate): WeekTally {
  const days = daysOfWeek(context, date);
  const sessions = days.flatMap((day) => day.sessions).filter(({ cleared }) => !cleared);
  const logs = days.flatMap(logsOf);
  const runLogs = logs.filter((log) => log.kind === 'run');
  const liftLogs = logs.filter((log) => log.kind === 'lift');
  const plannedRuns = sessions.filter(({ kind }) => kind === 'run').length;
  const { runKm, liftSets } = workloadOf(sessions);
  const isOver = (log: SessionLog): boolean =>
    log.kind === 'run' || (log.sets.length > 0 && !isUnderWay(log, context.today));
  const done = sessions.filter(({ log }) => log && isOver(log)).length;
  const skipped = sessions.filter(({ status }) => status === 'skipped').length;
  return {
    days,
    sessions: { planned: sessions.length, done },
    skipped,
    left: sessions.length - done - skipped,
    eased: sessions.filter(({ log }) => log?.adjustment === 'eased').length,
    runs: { planned: plannedRuns, done: runLogs.length },
    km: { planned: runKm, done: runLogs.reduce((km, log) => km + log.run.km, 0) },
    lifts: { planned: sessions.length - plannedRuns, done: liftLogs.filter(isOver).length },
    sets: { planned: liftSets, done: liftLogs.reduce((sets, log) => sets + log.sets.length, 0) },
  };
}

/** This week, or last week for as long as this one has nothing to show. Gives its Monday. */
export function weekToReview({ journal, today }: DayContext): CivilDate {
  const monday = mondayOf(today);
  const before = plusDays(monday, -7);
  const hasLogsFrom = (date: CivilDate): boolean =>
    journal.SessionLog.some((log) => log.date >= date);
  return !hasLogsFrom(monday) && hasLogsFrom(before) ? before : monday;
}
