import { derivedId, type CivilDate, type Race, type RaceResult, type RunLog } from '@rlt/records';
import memoizeOne from 'memoize-one';

import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../records/recordSet';
import { isRace } from '../schedule/sessionSpec';
import { calendarOf, countedLog, logsOf } from '../schedule/timeline';
import { isWithin, plusDays } from '../time/civil';
import { RACE_KM } from './runs';

/** A race or time trial. With `logId`, its time is that run log's. */
export type Result = Saved<RaceResult>;
export type Performance = Pick<RaceResult, 'km' | 'timeSec'>;

/** The stored copy of a raced run's result. */
export const resultCopyId = (logId: string): string => derivedId('RaceResult', 'log', logId);

/** A watch measures a course a little long or short; further off than this is another run. */
const COURSE_SHARE = 0.05;

export const coversCourse = (km: number, courseKm: number): boolean =>
  Math.abs(km / courseKm - 1) <= COURSE_SHARE;

export const stoppedShort = (km: number, courseKm: number): boolean =>
  km < courseKm * (1 - COURSE_SHARE);

/** The race distance that a run covered, if any. */
export const courseKmOf = (km: number): number | undefined =>
  Object.values(RACE_KM).find((courseKm) => coversCourse(km, courseKm));

/** A time trial's log holds its warm-up too, so its time is that of the main set. */
export function resultOfLog({ id, date, race, run }: Saved<RunLog>): Result | undefined {
  if (!race) return undefined;
  const timeSec = run.mainSetPaceSec ? Math.round(run.mainSetPaceSec * race.km) : run.durationSec;
  return timeSec > 0 ? { id: resultCopyId(id), logId: id, date, km: race.km, timeSec } : undefined;
}

/** On one day a log comes last, then a goal race's result; the id settles ties on every phone. */
const orderOf = ({ date, logId, raceId, id }: Result): string =>
  `${date}|${logId ? 2 : raceId ? 1 : 0}|${id}`;

const joinResults = memoizeOne((stored: RecordSet['RaceResult'], logs: RecordSet['SessionLog']) => {
  const loaded = new Set(logs.map(({ id }) => id));
  const all = [
    ...stored.filter(({ logId }) => !logId || !loaded.has(logId)),
    ...logs.flatMap((log) => (log.kind === 'run' && resultOfLog(log)) || []),
  ].sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
  return [...new Map(all.map((one) => [`${one.date}|${one.km}`, one])).values()];
});

const isSameRun = (a: Pick<Result, 'date' | 'km'>, b: Pick<Result, 'date' | 'km'>): boolean =>
  a.date === b.date && a.km === b.km;

/** Every result, raced or typed, oldest first. One day holds one for each distance. */
export const resultsOf = (records: RecordSet): readonly Result[] =>
  joinResults(records.RaceResult, logsOf(records));

export const latestResult = (records: RecordSet): Result | undefined => resultsOf(records).at(-1);

export const typedResultEdit = (result: RaceResult): Edit =>
  putRecord('RaceResult', { ...result, id: derivedId('RaceResult', result.date, result.km) });

function logOfResult(records: RecordSet, result?: Result): Saved<RunLog> | undefined {
  const log = countedLog(records, result?.logId);
  return log?.kind === 'run' ? log : undefined;
}

/** Entering a day's result again corrects it, in its run log if it has one. */
export function addResult(records: RecordSet, entry: Performance & { date: CivilDate }): Edit[] {
  const known = resultsOf(records).find((result) => isSameRun(result, entry));
  const log = logOfResult(records, known);
  if (log) {
    const { km, timeSec } = entry;
    const time = log.run.mainSetPaceSec
      ? { mainSetPaceSec: timeSec / km }
      : { durationSec: timeSec };
    return [putRecord('SessionLog', { ...log, run: { ...log.run, ...time } })];
  }
  return [known ? putRecord('RaceResult', { ...known, ...entry }) : typedResultEdit(entry)];
}

/** A raced run stays in the log as an ordinary run. */
export function removeResult(records: RecordSet, result: Result): Edit[] {
  const log = logOfResult(records, result);
  const stored = records.RaceResult.filter((one) => isSameRun(one, result));
  return [
    ...(log ? [putRecord('SessionLog', { ...log, race: undefined })] : []),
    ...stored.map(({ id }) => deleteRecord('RaceResult', id)),
  ];
}

/** The result for the race's day and distance, however it was entered. */
export const resultOfRace = (records: RecordSet, race: Race): Result | undefined =>
  resultsOf(records).find((one) => isSameRun(one, { date: race.date, km: RACE_KM[race.distance] }));

const raceSessionOn = (records: RecordSet, date: CivilDate): { id: string } | undefined =>
  calendarOf(records).find((session) => isRace(session) && session.date === date);

/** The log of the race's session, else a run of that day and distance that was logged as an extra. */
export function raceLogOf(records: RecordSet, race: Race): Saved<RunLog> | undefined {
  const own = countedLog(records, raceSessionOn(records, race.date)?.id);
  if (own?.kind === 'run') return own;
  return logsOf(records)
    .filter((log) => log.kind === 'run')
    .find(({ date, run }) => date === race.date && coversCourse(run.km, RACE_KM[race.distance]));
}

/** The race is behind the athlete: it is past, or it is today's and has an outcome or a log. */
export const hasRaced = (records: RecordSet, race: Race, today: CivilDate): boolean =>
  race.date < today ||
  (race.date === today &&
    !!(race.outcome ?? resultOfRace(records, race) ?? raceLogOf(records, race)));

const RACE_EFFORT = 9;

/** Puts the finish time in the race's run log, and makes that log if there is none. */
export function finishRace(records: RecordSet, race: Saved<Race>, timeSec: number): Edit[] {
  const km = RACE_KM[race.distance];
  const log: Saved<RunLog> = raceLogOf(records, race) ?? {
    id: derivedId('SessionLog', 'result', race.id),
    date: race.date,
    kind: 'run',
    source: 'manual',
    run: { km, durationSec: timeSec, effort: RACE_EFFORT },
  };
  const run = {
    ...log.run,
    km: coversCourse(log.run.km, km) ? log.run.km : km,
    durationSec: timeSec,
  };
  const plannedSessionId = raceSessionOn(records, race.date)?.id;
  return [
    putRecord('SessionLog', { ...log, plannedSessionId, run, race: { km } }),
    ...(race.outcome ? [putRecord('Race', { ...race, outcome: undefined })] : []),
  ];
}

/** The race has no finish. What was run of it stays in the log. */
export function endWithoutResult(
  records: RecordSet,
  race: Saved<Race>,
  outcome: NonNullable<Race['outcome']>,
): Edit[] {
  const result = resultOfRace(records, race);
  return [
    putRecord('Race', { ...race, outcome }),
    ...(result ? removeResult(records, result) : []),
  ];
}

const DAYS_TO_ASK = 14;

/** The goal race of the last two weeks, which is still known once the next one has been chosen. */
export function recentRace(records: RecordSet, today: CivilDate): Saved<Race> | undefined {
  const span = { from: plusDays(today, -DAYS_TO_ASK), to: today };
  const races = records.Race.filter(({ date }) => isWithin(date, span));
  return calendarOf(records)
    .filter((session) => isRace(session) && isWithin(session.date, span))
    .flatMap(({ date, enrollmentId }) => {
      const raceId = records.Enrollment.find(({ id }) => id === enrollmentId)?.raceId;
      return races.filter((race) => race.id === raceId && race.date === date);
    })
    .at(-1);
}
