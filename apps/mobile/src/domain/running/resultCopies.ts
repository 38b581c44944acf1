// Old months of logs are not in memory, but their results still set paces and bests. So each raced
// log has an undated copy, written with it. While the log is in memory, only the log is read.
import type { RunLog } from '@rlt/records';

import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../records/recordSet';
import { coversCourse, resultOfLog, type Result } from './results';

/** A result that was typed for this very run. Format 1 kept a goal race's time that way. */
export const typedResultFor = (records: RecordSet, { date, run }: RunLog): Result | undefined =>
  records.RaceResult.find(
    (result) =>
      !result.logId &&
      result.date === date &&
      coversCourse(run.km, result.km) &&
      (!!result.raceId || result.timeSec === run.durationSec),
  );

function copyEdits(records: RecordSet, id: string, log?: Saved<RunLog>): Edit[] {
  const before = records.SessionLog.find((each) => each.id === id);
  const copy = log && resultOfLog(log);
  const typed = before?.kind === 'run' && (copy || !log) && typedResultFor(records, before);
  const outdated = records.RaceResult.filter(
    (result) => result === typed || (result.logId === id && !copy),
  );
  return [
    ...outdated.map((result) => deleteRecord('RaceResult', result.id)),
    ...(copy ? [putRecord('RaceResult', copy)] : []),
  ];
}

/** Adds what keeps the stored results true to the run logs that the edits write or delete. */
export function withResultCopies(records: RecordSet, edits: readonly Edit[]): Edit[] {
  if (!edits.some(({ type, data }) => type === 'SessionLog' && data?.kind !== 'lift'))
    return [...edits];
  const hasResultOn = new Set(records.RaceResult.map(({ date }) => date));
  const copied = new Set(records.RaceResult.map(({ logId }) => logId));
  const withResult = new Set(
    records.SessionLog.filter(({ date }) => hasResultOn.has(date)).map(({ id }) => id),
  );
  const written = new Set(edits.map(({ id }) => id));
  const copies = edits.flatMap(({ type, id, data }) => {
    if (type !== 'SessionLog' || data?.kind === 'lift') return [];
    if (!data?.race && !copied.has(id) && !withResult.has(id)) return [];
    return copyEdits(records, id, data ? { ...data, id } : undefined);
  });
  return [...edits, ...copies.filter(({ id }) => !written.has(id))];
}

/**
 * Saves a log as a result over `raceKm`, or as no result. A typed result that went with the log as it
 * was moves into it, unless the two times differ, as a chip time and a watch's do.
 */
export function withResult(
  records: RecordSet,
  edited: Saved<RunLog>,
  before: RunLog | undefined,
  { raceKm, isTrial }: { raceKm?: number; isTrial: boolean },
): { log: Saved<RunLog>; edits: Edit[] } {
  const typed = before && typedResultFor(records, before);
  const keepsTyped = !!raceKm && !!typed && typed.timeSec !== before.run.durationSec;
  const race = raceKm && !keepsTyped ? { km: raceKm } : undefined;
  const run = race && !isTrial ? { ...edited.run, mainSetPaceSec: undefined } : edited.run;
  const log = { ...edited, run, race };
  const dropped = typed && !keepsTyped ? [deleteRecord('RaceResult', typed.id)] : [];
  return { log, edits: [putRecord('SessionLog', log), ...dropped] };
}
