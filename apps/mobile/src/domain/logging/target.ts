import {
  civilDate,
  type CivilDate,
  type LiftLog,
  type RunLog,
  type SessionLog,
} from '@rlt/records';

import { daySessionOf } from '../day/day';
import type { DayContext, DayLift, DayRun, DaySession } from '../day/types';
import type { Saved } from '../journal/journal';

export const EARLIEST_LOG = '2000-01-01';

/** What a logger is opened on: a planned session, a log, or a day for something unplanned. */
export interface LogTarget {
  sessionId?: string;
  logId?: string;
  date?: CivilDate;
}

interface Found<Session, Log> {
  session?: Session;
  log?: Saved<Log>;
}

function find(context: DayContext, { sessionId, logId }: LogTarget): Found<DaySession, SessionLog> {
  const logs = context.journal.SessionLog;
  const named = logs.find((log) => log.id === logId);
  const id = named ? named.plannedSessionId : sessionId;
  if (!id) return { log: named };
  const session = daySessionOf(context, id);
  return { session, log: named ?? session?.log ?? logs.find((log) => log.plannedSessionId === id) };
}

export function findLift(context: DayContext, target: LogTarget): Found<DayLift, LiftLog> {
  const { session, log } = find(context, target);
  return {
    session: session?.kind === 'lift' ? session : undefined,
    log: log?.kind === 'lift' ? log : undefined,
  };
}

export function findRun(context: DayContext, target: LogTarget): Found<DayRun, RunLog> {
  const { session, log } = find(context, target);
  return {
    session: session?.kind === 'run' ? session : undefined,
    log: log?.kind === 'run' ? log : undefined,
  };
}

/** A real day that is not still to come. A link or a half-typed date may be neither. */
export const isLoggable = (date: string, today: CivilDate): boolean =>
  civilDate.safeParse(date).success && date >= EARLIEST_LOG && date <= today;
