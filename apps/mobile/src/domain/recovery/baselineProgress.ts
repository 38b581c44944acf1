import type { CivilDate } from '@rlt/records';

import { readingsIn, readingsOn, seriesOn, type ReadingDays } from '../readings/merge';
import { hasReadings, type HrvSeries } from '../readings/types';
import { plusDays } from '../time/civil';
import { BASELINE_DAYS, BASELINE_MINIMUM, baselineDays, hrvValues } from './baseline';
import type { BuildingCause, BuildingRecovery, Recovery } from './types';

/** With a reading every morning from here on. Old readings leave the baseline meanwhile. */
function daysToFirstScore(days: ReadingDays, date: CivilDate, series: HrvSeries): number {
  for (let wait = 1; wait < BASELINE_MINIMUM; wait++) {
    const kept = readingsIn(days, { from: plusDays(date, wait - BASELINE_DAYS), to: date });
    if (hrvValues(kept, series).length + wait - 1 >= BASELINE_MINIMUM) return wait;
  }
  return BASELINE_MINIMUM;
}

/** How far the baseline has come on a day with no score, and what is holding the score up. */
export function baselineProgressOn(days: ReadingDays, date: CivilDate): BuildingRecovery {
  const today = readingsOn(days, date);
  const baseline = baselineDays(days, date);
  const recent = today ? [...baseline, today] : baseline;
  const series = seriesOn(days, date);

  function cause(): BuildingCause {
    if (today?.uncounted.hrvMs && !today.hrvMs) return { kind: 'hrvUncounted' };
    if (!series) return { kind: 'noHrv', hasOtherReadings: recent.some(hasReadings) };
    if (!today?.series) return { kind: 'noHrvToday' };
    const wait = { daysToFirstScore: daysToFirstScore(days, date, series) };
    const others = baseline.filter((day) => day.series && !day.hrvBySeries[series]);
    if (others.length === 0) return { kind: 'tooFewDays', ...wait };
    const named = (list: ReadingDays) => list.findLast((day) => day.origin?.wearable)?.origin;
    const [was, now] = [named(others), named(recent.filter((day) => day.series === series))];
    const isOtherMethod = was?.hrvMethod && now?.hrvMethod && was.hrvMethod !== now.hrvMethod;
    return was?.wearable && now?.wearable && !isOtherMethod
      ? { kind: 'newWearable', from: was.wearable, to: now.wearable, ...wait }
      : { kind: 'newMethod', ...wait };
  }

  const count = Math.min(BASELINE_MINIMUM, hrvValues(recent, series).length);
  return { state: 'building', days: count, cause: cause() };
}

/** What a morning with no score asks for: HRV of those who have had some lately, or else a feeling. */
export function morningQuestionOf(recovery: Recovery): 'hrv' | 'feeling' | null {
  if (recovery.state === 'scored') return null;
  if (recovery.state === 'denied' || recovery.days === 0) return 'feeling';
  return recovery.cause.kind === 'noHrvToday' ? 'hrv' : null;
}
