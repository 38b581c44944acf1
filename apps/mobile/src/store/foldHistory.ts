import type { CivilDate } from '@rlt/records';

import { CHECKPOINT_TYPES, checkpointOf, type LiftCheckpoint } from '@/domain/lifting/checkpoint';
import { EMPTY_RECORDS, type RecordSet } from '@/domain/records/recordSet';
import { plusDays, plusMonths } from '@/domain/time/civil';

import { readHistory, storedYears, useRecordStore } from './records';

/**
 * Folds the stored logs before a day, from `earlier` on if there is one. It takes half a year at a
 * time, so that taps and saves get their turn, and gives up once the result is no longer wanted.
 */
export async function foldHistory(
  before: CivilDate,
  earlier: LiftCheckpoint | undefined,
  isWanted: () => boolean,
): Promise<LiftCheckpoint | undefined> {
  // Taken before waiting, so that they are the inputs that the caller saw.
  const { records } = useRecordStore.getState();
  const years = new Set(CHECKPOINT_TYPES.flatMap(storedYears).sort());
  const halves = [...years].flatMap((year) => [`${year}-01-01`, `${year}-07-01`]);
  let [checkpoint, from] = [earlier, earlier?.before ?? '0001-01-01'];
  let slice: RecordSet = EMPTY_RECORDS;
  for (const until of [...halves.filter((day) => day < before), before]) {
    if (until <= from) continue;
    const tables = [];
    // Two copies of one log can be days apart, so a month on each side of a checkpoint is in sight.
    const keptFrom = checkpoint ? plusMonths(checkpoint.before, -1) : from;
    for (const type of CHECKPOINT_TYPES) {
      const read = await readHistory(type, { from, to: plusDays(until, -1) });
      tables.push([type, [...slice[type].filter(({ date }) => date >= keptFrom), ...read]]);
    }
    if (!isWanted()) return undefined;
    slice = { ...records, ...Object.fromEntries(tables) };
    const foldedUntil = until === before ? before : plusMonths(until, -1);
    checkpoint = checkpointOf(slice, slice.SessionLog, foldedUntil, checkpoint);
    from = until;
  }
  return checkpoint;
}
