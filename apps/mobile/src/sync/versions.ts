import type { RecordType } from '@rlt/records';

import { isSameVersion, timeOf, type Entry } from '@/data/storage/shard';
import { isSame } from '@/domain/records/diff';
import { isMergeable } from '@/domain/records/merge';

import { isUnreadable, parseRecord } from './parsedRecords';
import {
  isBuiltOn,
  editHistoryOf,
  lastEditTimesOf,
  replayEdits,
  markAsSent,
  editsMissingFrom,
  withOverruled,
} from './editHistory';

/**
 * A derived record is stamped 1 ms after the version that it replaces, and an edit at least this
 * long after. So an edit beats another phone's derived records even when its own clock is behind.
 */
const EDIT_LEAD_MS = 50;

export interface Stamper {
  deviceId: string;
  /** The server's time, as well as this device knows it. */
  now: number;
}

const editTime = (after: number, { now }: Stamper): number => Math.max(now, after + EDIT_LEAD_MS);

const isNewer = (a: Entry, b: Entry): boolean =>
  timeOf(a) === timeOf(b) ? a.deviceId > b.deviceId : timeOf(a) > timeOf(b);

export function nextVersion(
  type: RecordType,
  record: Pick<Entry, 'id' | 'data'>,
  previous: Entry | undefined,
  stamper: Stamper & { derived: boolean },
): Entry {
  const time = stamper.derived ? timeOf(previous) + 1 : editTime(timeOf(previous), stamper);
  const version = {
    ...record,
    updatedAt: new Date(time).toISOString(),
    deviceId: stamper.deviceId,
    // `unsent.floor` rises with each version, so that a restamp never repeats an earlier stamp.
    unsent: { floor: previous?.unsent ? previous.unsent.floor + 1 : timeOf(previous) },
  };
  if (!isMergeable(type)) return version;
  return { ...version, ...editHistoryOf(version, previous, stamper.derived) };
}

/** Stamps an unsent version afresh, now that the server's time is known. */
export function restamped(entry: Entry, stamper: Stamper, floor = entry.unsent?.floor ?? 0): Entry {
  const updatedAt = new Date(editTime(floor, stamper)).toISOString();
  return { ...entry, updatedAt, deviceId: stamper.deviceId, unsent: { floor } };
}

export const acknowledged = ({ unsent: _, ...entry }: Entry): Entry =>
  entry.localEdits ? { ...entry, localEdits: markAsSent(entry.localEdits, entry) } : entry;

/** Queues a version again. It keeps its stamp, so it cannot overwrite a later edit. */
export const requeued = (entry: Entry): Entry => ({
  ...entry,
  unsent: { floor: entry.unsent?.floor ?? timeOf(entry) },
});

/** Our version again, just after the server's, so that it keeps its place among later edits. */
function placedAfter(entry: Entry, remote: Entry, stamper: Stamper): Entry {
  const now = Math.min(timeOf(entry) + 1, stamper.now);
  const floor = Math.max(timeOf(remote), entry.unsent?.floor ?? 0);
  const placed = restamped(entry, { ...stamper, now }, floor);
  // One stamp must never name two sets of data.
  const isTaken = timeOf(placed) === timeOf(entry);
  return isTaken ? restamped(entry, { ...stamper, now: timeOf(entry) + 1 }, floor) : placed;
}

/** What to store now that the server has shown its version; undefined for no change. */
export function mergeRemote(
  type: RecordType,
  local: Entry | undefined,
  remote: Entry,
  stamper: Stamper,
): Entry | undefined {
  if (!local) return remote;
  if (isSameVersion(local, remote)) return local.unsent && acknowledged(local);
  const isAhead = isNewer(remote, local);
  if (!isAhead && (!local.unsent || isBuiltOn(local, remote))) return undefined;
  // A newer app's version is never replaced whole.
  if (!isMergeable(type) && isUnreadable(type, remote)) return remote;

  const edits = isMergeable(type) ? editsMissingFrom(local, remote) : [];
  // An earlier edit of our own is ahead only because the clock was put right in between.
  const isOwn = local.deviceId === stamper.deviceId && remote.deviceId === stamper.deviceId;
  if (local.unsent && isOwn && (!remote.lastEditByDevice || isBuiltOn(local, remote))) {
    return isAhead ? restamped(local, stamper, timeOf(remote)) : undefined;
  }
  const localEdits = remote.lastEditByDevice ? (local.localEdits ?? edits) : edits;
  if (edits.length === 0) {
    // What a newer app wrote is not replaced by a phone that cannot read it.
    const isReadable = !remote.data || !!parseRecord(type, remote);
    if (!isAhead && isReadable) return undefined;
    return localEdits.length > 0
      ? { ...remote, localEdits: markAsSent(localEdits, remote) }
      : remote;
  }
  const { checked: _, ...version } = local;
  const data = replayEdits(type, edits, local, remote);
  const lastEditByDevice = { ...remote.lastEditByDevice, ...lastEditTimesOf(edits) };
  const kept = isSame(data, remote.data) ? withOverruled(localEdits, edits) : localEdits;
  return placedAfter({ ...version, data, lastEditByDevice, localEdits: kept }, remote, stamper);
}
