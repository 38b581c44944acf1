import { z } from 'zod';

import { changeChecker, CLOCK_AHEAD, MAX_CLOCK_LEAD_MS } from '@rlt/records';

import { monthOfChange } from './month';
import { hasTooManyUnknown, MAX_UNKNOWN_VALUES } from './unknownFields';

export const MAX_RECORD_BYTES = 128 * 1024;

/** With this, a range of positions limits a page's bytes as well as its number of records. */
export const BYTES_PER_POSITION = 1024;

/** A change as it is stored. */
export interface StoredChange {
  /** The record's type and id. */
  name: string;
  /** The stamp in UTC, then the device: the greater text wins. */
  version: string;
  /** The change as pulls send it. JSON escapes the NULs and lone surrogates that text cannot hold. */
  body: string;
  bytes: number;
  isDeletion: boolean;
  month: string;
  /** How many positions it takes: one, unless it is large. */
  span: number;
}

const checkChange = changeChecker(z.compile);

/** Of all valid stamps, only those in UTC with milliseconds have the `Z` in this place. */
const isCanonical = (stamp: string): boolean => stamp[23] === 'Z';

/** Checks one change of a push. Returns the row to store, or the reason that it is rejected. */
export function validateChange(raw: unknown, now: number): StoredChange | string {
  if (hasTooManyUnknown(raw)) return `data: over ${MAX_UNKNOWN_VALUES} values in unknown fields`;
  const checked = checkChange(raw);
  if (!checked.ok) return checked.reason;
  const { type, deleted, data, lastEditByDevice, updatedAt: sent } = checked.change;
  const stamp = Date.parse(sent);
  if (stamp > now + MAX_CLOCK_LEAD_MS) {
    return `${CLOCK_AHEAD}: updatedAt is over ${MAX_CLOCK_LEAD_MS / 60_000} minutes in the future`;
  }
  if (!(stamp >= 0)) return 'updatedAt: before 1970';

  const id = checked.change.id.toLowerCase();
  const deviceId = checked.change.deviceId.toLowerCase();
  const updatedAt = isCanonical(sent) ? sent : new Date(stamp).toISOString();
  // The envelope's fields have been checked, and hold nothing that needs escaping.
  const body =
    `{"type":"${type}","id":"${id}","updatedAt":"${updatedAt}","deviceId":"${deviceId}",` +
    `"deleted":${deleted},"data":${deleted ? null : JSON.stringify(data)}` +
    `${lastEditByDevice ? `,"lastEditByDevice":${JSON.stringify(lastEditByDevice)}` : ''}}`;
  const bytes = Buffer.byteLength(body);
  if (bytes > MAX_RECORD_BYTES) return `data: over ${MAX_RECORD_BYTES / 1024} KB`;
  return {
    name: `${id}/${type}`,
    version: updatedAt + deviceId,
    body,
    bytes,
    isDeletion: deleted,
    month: monthOfChange(checked.change),
    span: Math.ceil(bytes / BYTES_PER_POSITION),
  };
}
