import type { CivilDate, SessionLog } from '@rlt/records';

import { dayOf, workloadOf } from '../day/day';
import type { DayContext, DaySession, TrainingDay } from '../day/types';
import { datesIn, mondayOf, plusDays, weekOf } from '../time/civil';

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
  const days = datesIn(weekOf(date)).map((each) => dayOf(context, each));
  const sessions = days.flatMap((day) => day.sessions).filter(({ cleared }) => !cleared);
  const logs = days.flatMap(logsOf);
  const runLogs = logs.filter((log) => log.kind === 'run');
  const liftLogs = logs.filter((log) => log.kind === 'lift');
  const plannedRuns = sessions.filter(({ kind }) => kind === 'run').length;
  const { runKm, liftSets } = workloadOf(sessions);
  const count = (...statuses: DaySession['status'][]): number =>
    sessions.filter(({ status }) => statuses.includes(status)).length;
  return {
    days,
    sessions: { planned: sessions.length, done: count('done') },
    skipped: count('skipped'),
    left: count('planned', 'started'),
    eased: sessions.filter(({ log }) => log?.adjustment === 'eased').length,
    runs: { planned: plannedRuns, done: runLogs.length },
    km: { planned: runKm, done: runLogs.reduce((km, log) => km + log.run.km, 0) },
    lifts: {
      planned: sessions.length - plannedRuns,
      done: liftLogs.filter((log) => !log.inProgress).length,
    },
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
