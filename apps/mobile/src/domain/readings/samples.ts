import type { CivilDate, HrvMethod } from '@rlt/records';

import { geometricMean } from '../recovery/baseline';
import { TREND_DAYS } from '../recovery/trend';
import { datesIn, daysBetween, localTime, plusDays, type DateSpan } from '../time/civil';
import { HOUR_MS, sleepByNight, type Interval } from './nights';
import {
  hasReadings,
  isPlausibleReading,
  storedPrecision,
  type DatedReadings,
  type ReadingField,
} from './types';
import { wearableBehind } from './wearables';

export interface Sample {
  /** When it ended, in ms since the epoch. */
  at: number;
  value: number;
  /** The app that wrote it. */
  appId?: string;
}

/** What a health store holds, in ms and bpm, from every app that writes to it. */
export interface HealthSamples {
  hrvMethod: HrvMethod;
  hrv: Sample[];
  restingHr: Sample[];
  asleep: Interval[];
}

const DAYS_READ_BEFORE = 2;
/** Wearables hand their data over late, and revise it. */
const DAYS_READ_AGAIN = 3;

/** The days since the last good read, or at first as many as the trend needs and the store allows. */
export function spanToRead(today: CivilDate, reachDays: number, caughtUpOn?: CivilDate): DateSpan {
  const furthest = Math.min(TREND_DAYS, reachDays - DAYS_READ_BEFORE);
  const missed = caughtUpOn ? Math.max(0, daysBetween(caughtUpOn, today)) : Infinity;
  return { from: plusDays(today, -Math.min(furthest, missed + DAYS_READ_AGAIN)), to: today };
}

/** Starts early, as a store matches a sample by its start, and a resting HR can span a whole day. */
export const sampleWindow = ({ from, to }: DateSpan): Interval => ({
  start: +localTime(plusDays(from, -DAYS_READ_BEFORE), 0),
  end: +localTime(plusDays(to, 1), 0),
});

const plausibleSamples = (field: ReadingField, samples: Sample[]): Sample[] =>
  samples.filter(({ value }) => isPlausibleReading(field, value)).sort((a, b) => a.at - b.at);

/** One entry for each day of the span that has a reading. */
export function readingsFromSamples(samples: HealthSamples, span: DateSpan): DatedReadings[] {
  const hrv = plausibleSamples('hrvMs', samples.hrv);
  const restingHr = plausibleSamples('restingHr', samples.restingHr);
  const sleep = sleepByNight(samples.asleep);

  function dayOfSamples(date: CivilDate): DatedReadings {
    const evening = +localTime(plusDays(date, -1), 21);
    const noon = +localTime(date);
    const overnight = hrv.filter(({ at }) => at >= evening && at < noon);
    const found = [
      ['hrvMs', overnight.length ? geometricMean(overnight.map(({ value }) => value)) : undefined],
      [
        'restingHr',
        restingHr.filter(({ at }) => at > noon - 24 * HOUR_MS && at <= noon).pop()?.value,
      ],
      ['sleepMin', sleep.get(date)],
    ] as const;
    const day: DatedReadings = { date, hrvMethod: samples.hrvMethod };
    const wearable = wearableBehind(overnight.map(({ appId }) => appId));
    if (wearable) day.wearable = wearable;
    for (const [field, value] of found) {
      if (isPlausibleReading(field, value)) day[field] = storedPrecision(field, value);
    }
    return day;
  }

  return datesIn(span).map(dayOfSamples).filter(hasReadings);
}
