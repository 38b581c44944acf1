import { checkChange, CLOCK_AHEAD, MAX_CLOCK_LEAD_MS } from '@rlt/records';

export const MAX_RECORD_BYTES = 128 * 1024;

/** A change as it is stored. */
export interface StoredChange {
  /** The record's type and id. */
  name: string;
  /** The stamp in UTC, then the device: the greater text wins. */
  version: string;
  /** The change as pulls send it. JSON escapes the NULs and lone surrogates that text cannot hold. */
  body: string;
}

/** Checks one change of a push. Gives the row to store, or the reason that it is rejected. */
export function admit(raw: unknown, now: number): StoredChange | string {
  const checked = checkChange(raw);
  if (!checked.ok) return checked.reason;
  const { type, deleted, data } = checked.change;
  const stamp = Date.parse(checked.change.updatedAt);
  if (stamp > now + MAX_CLOCK_LEAD_MS) {
    return `${CLOCK_AHEAD}: updatedAt is over ${MAX_CLOCK_LEAD_MS / 60_000} minutes in the future`;
  }
  if (!(stamp >= 0)) return 'updatedAt: before 1970';

  const id = checked.change.id.toLowerCase();
  const deviceId = checked.change.deviceId.toLowerCase();
  const updatedAt = new Date(stamp).toISOString();
  const body = JSON.stringify({
    type,
    id,
    updatedAt,
    deviceId,
    deleted,
    data: deleted ? null : data,
  });
  if (Buffer.byteLength(body) > MAX_RECORD_BYTES) return `data: over ${MAX_RECORD_BYTES / 1024} KB`;
  return { name: `${id}/${type}`, version: updatedAt + deviceId, body };
}
