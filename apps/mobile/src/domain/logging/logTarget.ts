import {
  civilDate,
  type CivilDate,
  type LiftLog,
  type RunLog,
  type SessionLog,
} from '@rlt/records';

import { daySessionOf } from '../day/day';
import type { DayContext, DayLift, DayRun, DaySession } from '../day/types';
import type { RecordSet, Saved } from '../records/recordSet';
import { countedLog } from '../schedule/timeline';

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

const logAt = (records: RecordSet, target: LogTarget): Saved<SessionLog> | undefined =>
  countedLog(records, target.logId) ?? countedLog(records, target.sessionId);

/** Cheaper than `findLift`, since it works out no day. */
export function liftLogAt(records: RecordSet, target: LogTarget): Saved<LiftLog> | undefined {
  const log = logAt(records, target);
  return log?.kind === 'lift' ? log : undefined;
}

function find(context: DayContext, target: LogTarget): Found<DaySession, SessionLog> {
  const log = logAt(context.records, target);
  const id = log ? log.plannedSessionId : target.sessionId;
  return { log, session: id ? daySessionOf(context, id) : undefined };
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
