import { isSameVersion, type Entry } from '@/data/storage/shard';

/**
 * A mirror is stamped 1 ms after the version that it replaces, and an edit at least this long
 * after. So an edit beats another phone's mirrors even when its own clock is behind.
 */
const ROOM_FOR_MIRRORS_MS = 50;

export interface Stamper {
  deviceId: string;
  /** The server's time, as well as this device knows it. */
  now: number;
}

export const timeOf = (entry: Entry | undefined): number =>
  entry ? Date.parse(entry.updatedAt) : 0;

const editTime = (after: number, { now }: Stamper): number =>
  Math.max(now, after + ROOM_FOR_MIRRORS_MS);

const isNewer = (a: Entry, b: Entry): boolean =>
  timeOf(a) === timeOf(b) ? a.deviceId > b.deviceId : timeOf(a) > timeOf(b);

export function nextVersion(
  record: Pick<Entry, 'id' | 'data'>,
  previous: Entry | undefined,
  stamper: Stamper & { derived: boolean },
): Entry {
  const time = stamper.derived ? timeOf(previous) + 1 : editTime(timeOf(previous), stamper);
  return {
    ...record,
    updatedAt: new Date(time).toISOString(),
    deviceId: stamper.deviceId,
    // The floor rises with each version, so that a restamp never repeats an earlier stamp.
    unsent: { floor: previous?.unsent ? previous.unsent.floor + 1 : timeOf(previous) },
  };
}

/** Stamps an unsent version afresh, now that the server's time is known. */
export function restamped(entry: Entry, stamper: Stamper, floor = entry.unsent?.floor ?? 0): Entry {
  const updatedAt = new Date(editTime(floor, stamper)).toISOString();
  return { ...entry, updatedAt, deviceId: stamper.deviceId, unsent: { floor } };
}

export const acknowledged = ({ unsent: _, ...entry }: Entry): Entry => entry;

/** Unsent again, with its stamp unchanged, so that it wins only where it should. */
export const requeued = (entry: Entry): Entry => ({
  ...entry,
  unsent: { floor: entry.unsent?.floor ?? timeOf(entry) },
});

/** What to store now that the server has shown its version; undefined to leave things be. */
export function merged(
  local: Entry | undefined,
  remote: Entry,
  stamper: Stamper,
): Entry | undefined {
  if (!local) return remote;
  if (isSameVersion(local, remote)) return local.unsent && acknowledged(local);
  if (!isNewer(remote, local)) return undefined;
  // An earlier edit of our own is ahead only because the clock was put right in between.
  const ownEarlierEdit =
    local.unsent && local.deviceId === stamper.deviceId && remote.deviceId === stamper.deviceId;
  return ownEarlierEdit ? restamped(local, stamper, timeOf(remote)) : remote;
}
