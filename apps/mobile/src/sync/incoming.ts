import type { Change, RecordType } from '@rlt/records';

import type { Manifest } from '@/data/storage/manifest';
import { isPlainObject } from '@/data/storage/keyValue';
import { locateRecords, writesFor } from '@/data/storage/records';
import type { Entry, ShardWrite } from '@/data/storage/shard';

import type { Replica } from './replica';
import { mergeRemote, type Stamper } from './versions';

/** Less than this is the network's delay, not the clock's error, and is not worth a write. */
const CLOCK_TOLERANCE_MS = 1000;

export const entryFromChange = ({
  id,
  updatedAt,
  deviceId,
  deleted,
  data,
  lastEditByDevice,
}: Change): Entry => ({
  id,
  updatedAt,
  deviceId,
  data: !deleted && isPlainObject(data) ? data : null,
  ...(lastEditByDevice && { lastEditByDevice }),
});

/** Merges pulled changes, of known types and one for each record, with what is stored. */
export async function writesForPulled(
  replica: Replica,
  changes: Change[],
  stamper: Stamper,
): Promise<ShardWrite[]> {
  const incoming = changes.map((change) => {
    const entry = entryFromChange(change);
    return { type: change.type as RecordType, id: entry.id, data: entry.data, entry };
  });
  const found = await locateRecords(replica.store, incoming);
  return incoming.flatMap(({ type, entry }, index) => {
    const next = mergeRemote(type, found[index]?.entry, entry, stamper);
    if (!next) return [];
    return writesFor(type, next.unsent ? next : replica.preparePulled(type, next), found[index]);
  });
}

/** The clock offset to keep, given a reply that has just arrived. */
export function clockCorrection(
  manifest: Manifest,
  serverTime: string | undefined,
  now: number,
): number {
  const offset = serverTime ? Date.parse(serverTime) - now : manifest.clockOffsetMs;
  return Math.abs(offset - manifest.clockOffsetMs) < CLOCK_TOLERANCE_MS
    ? manifest.clockOffsetMs
    : offset;
}
