import type { Change } from '@rlt/records';

import type { Manifest } from '@/data/storage/manifest';
import { isPlainObject } from '@/data/storage/keyValue';
import type { Entry } from '@/data/storage/shard';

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
