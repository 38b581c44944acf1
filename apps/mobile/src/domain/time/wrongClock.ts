import type { CivilDate } from '@rlt/records';

import { civilDateOf } from './civil';

/** A clock that is out by less differs only around midnight, and is not worth a warning. */
const TOLERANCE_MS = 3_600_000;

/** The server's date in the phone's zone, if the phone's clock puts it on another day. */
export function dateIfClockIsWrong(phoneMs: number, offsetMs: number): CivilDate | undefined {
  if (Math.abs(offsetMs) < TOLERANCE_MS) return undefined;
  const date = civilDateOf(new Date(phoneMs + offsetMs));
  return date === civilDateOf(new Date(phoneMs)) ? undefined : date;
}
