import type { CivilDate, PlannedSession, SessionLog } from '@rlt/records';

import type { Saved } from '../records/recordSet';
import { byDate } from '../time/civil';
import { mergeDuplicateLogs, primaryFirst } from './duplicateLogs';
import { groupByDate, plannedDate, roleOf } from './sessionSpec';

type Log = Saved<SessionLog>;
type Session = Saved<PlannedSession>;

export interface LogMatches {
  calendar: readonly Session[];
  logs: readonly Log[];
  /** The log that counts, by the id of any of its copies, or of any session that it stands for. */
  logAt: ReadonlyMap<string, Log>;
  /** The stored copies of a log that has several, in the order in which they count. */
  copiesOf: ReadonlyMap<Log, readonly Log[]>;
}

/** The logs that name one session. A rebuild on another phone may have removed that session. */
interface LogGroup {
  logs: [Log, ...Log[]];
  session?: Session;
}

/** One session as it was trained, and the session of the plan whose place it fills. */
interface TrainedSession {
  claims: [LogGroup, ...LogGroup[]];
  fills?: Session;
}

/** Two distances further apart than this are not two entries of one run. */
const SAME_RUN_SHARE = 2 / 3;

/** Whether two logs of one day, linked to different sessions, record the same workout. */
function areAlike(
  { logs: [a], session: ofA }: LogGroup,
  { logs: [b], session: ofB }: LogGroup,
): boolean {
  if (a.date !== b.date || (ofA && ofA.enrollmentId === ofB?.enrollmentId)) return false;
  if (a.kind !== 'run' || b.kind !== 'run') return a.kind === b.kind;
  if (ofA && ofB && roleOf(ofA) === roleOf(ofB)) return true;
  return Math.min(a.run.km, b.run.km) >= Math.max(a.run.km, b.run.km) * SAME_RUN_SHARE;
}

/** The day's sessions that can have taken over from a replaced one, the likeliest first. */
function replacementsOf({ logs: [log], session }: LogGroup, day: readonly Session[]): Session[] {
  const rankOf = (heir: Session): string =>
    [session && roleOf(heir) === roleOf(session) ? 0 : 1, heir.movedFrom ? 1 : 0, heir.id].join();
  return day
    .filter(({ kind }) => kind === log.kind)
    .filter(({ movedFrom }) => !movedFrom || !session || movedFrom === plannedDate(session))
    .sort((a, b) => (rankOf(a) < rankOf(b) ? -1 : 1));
}

/**
 * Groups the logs by the session that they name. Runs of different days are different runs: the one
 * on the session's own day claims it, or else the first copy, and the others are extras.
 */
function groupLogs(sessions: readonly Session[], logs: readonly Log[]) {
  const stored = new Map(sessions.map((session) => [session.id, session]));
  const named = new Map<string, Log[]>();
  for (const log of [...logs].sort(primaryFirst)) {
    const id = log.plannedSessionId;
    if (id) named.set(id, [...(named.get(id) ?? []), log]);
  }
  const claims: LogGroup[] = [];
  const extras: Log[][] = [];
  for (const [id, copies] of named) {
    const session = stored.get(id);
    const days = copies[0]!.kind === 'run' ? [...groupByDate(copies).values()] : [copies];
    const own = days.find(([log]) => log!.date === session?.date) ?? days[0];
    claims.push({ logs: own as LogGroup['logs'], session });
    extras.push(...days.filter((day) => day !== own));
  }
  return { claims, extras };
}

function trainedSessions(
  claims: readonly LogGroup[],
  planned: readonly Session[],
  isReplaced: (claim: LogGroup) => boolean,
): TrainedSession[] {
  const trained = new Map<CivilDate, TrainedSession[]>();
  const filled = new Set<Session | undefined>();
  const add = (claim: LogGroup, fills?: Session): void => {
    const { date } = claim.logs[0];
    trained.set(date, [...(trained.get(date) ?? []), { claims: [claim], fills }]);
    filled.add(fills);
  };
  for (const claim of claims) if (!isReplaced(claim)) add(claim, claim.session);

  const days = groupByDate(planned);
  for (const claim of claims.filter(isReplaced)) {
    const { date } = claim.logs[0];
    const heirs = replacementsOf(claim, days.get(date) ?? []);
    const twin = trained
      .get(date)
      ?.find(
        ({ claims: others, fills }) =>
          (fills ? heirs.includes(fills) : isReplaced(others[0])) &&
          others.every((other) => areAlike(claim, other)),
      );
    const free = heirs.find((heir) => !filled.has(heir));
    if (twin && (!free || twin.fills === heirs[0])) twin.claims.push(claim);
    else add(claim, free);
  }
  return [...trained.values()].flat();
}

/**
 * Matches logs to planned sessions, and merges the duplicates of one session. If a rebuild replaced
 * a log's session, the log counts for the most similar session of that day.
 */
export function matchLogs(
  sessions: readonly Session[],
  stored: readonly Log[],
  buildOn: (date: CivilDate) => string | undefined,
): LogMatches {
  const planned = sessions.filter(({ date, enrollmentId }) => buildOn(date) === enrollmentId);
  const isReplaced = ({ logs: [log], session }: LogGroup): boolean =>
    !session || ![session.date, log.date].some((date) => buildOn(date) === session.enrollmentId);

  const logs = stored.filter((log) => !log.plannedSessionId);
  const logAt = new Map(logs.map((log) => [log.id, log]));
  const copiesOf = new Map<Log, Log[]>();
  const done: Session[] = [];
  const filled = new Set<Session | undefined>();
  const groups = groupLogs(sessions, stored);
  for (const copies of groups.extras) {
    const log = { ...mergeDuplicateLogs(copies), plannedSessionId: null };
    logs.push(log);
    if (copies.length > 1) copiesOf.set(log, copies);
    for (const { id } of copies) logAt.set(id, log);
  }
  for (const { claims, fills } of trainedSessions(groups.claims, planned, isReplaced)) {
    const copies = claims.flatMap((claim) => claim.logs).sort(primaryFirst);
    const joined = mergeDuplicateLogs(copies);
    // The session that was trained shows for as long as it is stored, so that the day reads as it did.
    const session = claims.find((claim) => claim.logs[0].id === joined.id)?.session ?? fills;
    const isRelinked = session && session.id !== joined.plannedSessionId;
    const log = isRelinked ? { ...joined, plannedSessionId: session.id } : joined;

    logs.push(log);
    filled.add(fills);
    if (session) done.push(session.date === log.date ? session : { ...session, date: log.date });
    if (copies.length > 1) copiesOf.set(log, copies);
    const names = [fills?.id, ...copies.flatMap((copy) => [copy.id, copy.plannedSessionId])];
    for (const name of names) if (name) logAt.set(name, log);
  }

  const calendar = [...done, ...planned.filter((session) => !filled.has(session))].sort(
    (a, b) =>
      byDate(a, b) || (a.kind === b.kind ? (a.id < b.id ? -1 : 1) : a.kind === 'run' ? -1 : 1),
  );
  return { calendar, logs, logAt, copiesOf };
}
