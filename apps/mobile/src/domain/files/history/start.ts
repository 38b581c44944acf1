import type { CivilDate } from '@rlt/records';

import { civilDateOf, localTime } from '../../time/civil';
import { readClock, readZone } from '../table/dates';
import type { DatedTable } from '../table/rows';

export interface Start {
  date: CivilDate;
  startedAt?: string;
  /** The day and minute as written, which no phone's zone changes. */
  key: string;
}

/** When a workout began. A time is the phone's own, unless the cell or the format gives its zone. */
export function startOf(text: string, { dates, format }: DatedTable): Start | undefined {
  const written = dates.get(text);
  if (!written) return undefined;
  const clock = readClock(text);
  // A spreadsheet gives a bare date the time 00:00.
  if (!clock) return { date: written, key: written };
  const zone = readZone(text) ?? (format.timesAreUtc ? 0 : undefined);
  const minute = Math.floor(clock / 60);
  const instant = new Date(
    zone === undefined
      ? +localTime(written, 0, minute) + (clock % 60) * 1000
      : Date.parse(written) + (clock - zone * 60) * 1000,
  );
  return {
    date: zone === 0 ? civilDateOf(instant) : written,
    startedAt: instant.toISOString(),
    key: `${written} ${minute}`,
  };
}
