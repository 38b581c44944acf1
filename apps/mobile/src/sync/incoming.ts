import type { Change } from '@rlt/records';

import type { Head } from '@/data/storage/head';
import { isPlainObject } from '@/data/storage/keyValue';
import type { Entry } from '@/data/storage/shard';

/** Less than this is the network's delay, not the clock's error, and is not worth a write. */
const CLOCK_TOLERANCE_MS = 1000;

export const entryOf = ({ id, updatedAt, deviceId, deleted, data, holds }: Change): Entry => ({
  id,
  updatedAt,
  deviceId,
  data: !deleted && isPlainObject(data) ? data : null,
  ...(holds && { holds }),
});

/** The clock offset to keep, given a reply that has just arrived. */
export function clockCorrection(head: Head, serverTime: string | undefined, now: number): number {
  const offset = serverTime ? Date.parse(serverTime) - now : head.clockOffsetMs;
  return Math.abs(offset - head.clockOffsetMs) < CLOCK_TOLERANCE_MS ? head.clockOffsetMs : offset;
}
