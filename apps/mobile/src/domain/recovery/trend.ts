import type { CivilDate } from '@rlt/records';

import { readingsIn, seriesOn, type ReadingDays } from '../readings/merge';
import { plusDays } from '../time/civil';
import { geometricMean, hrvValues, hrvBaseline } from './baseline';
import type { NormalRange } from './types';

const WEEK = { days: 7, fewest: 3 };
const LONG_TERM = { days: 60, fewest: 14 };

/** A week's mean moves far less than one reading does, so its range is narrower than a day's. */
const RANGE_DEVIATIONS = 0.75;

/** How far back a day's trend looks. */
export const TREND_DAYS = WEEK.days + LONG_TERM.days;

export interface HrvTrend {
  weekMean?: number;
  /** From the 60 days before that week, so that a slump is not measured against itself. */
  range?: NormalRange;
}

export function hrvTrendOn(days: ReadingDays, date: CivilDate): HrvTrend {
  const series = seriesOn(days, date);
  const lastDays = (count: number, to: CivilDate): number[] =>
    hrvValues(readingsIn(days, { from: plusDays(to, 1 - count), to }), series);
  const week = lastDays(WEEK.days, date);
  const season = lastDays(LONG_TERM.days, plusDays(date, -WEEK.days));
  return {
    weekMean: week.length >= WEEK.fewest ? geometricMean(week) : undefined,
    range:
      season.length >= LONG_TERM.fewest ? hrvBaseline(season, RANGE_DEVIATIONS).range : undefined,
  };
}

export type RangePosition = 'below' | 'within' | 'above';

/** Judged on whole numbers, as they are shown, so that 58 is never "below 58 to 70". */
export function rangePositionOf(value: number, { low, high }: NormalRange): RangePosition {
  const shown = Math.round(value);
  return shown < Math.round(low) ? 'below' : shown > Math.round(high) ? 'above' : 'within';
}

export type Slump = Required<HrvTrend>;

/** The trend, if the week's mean is below the 60-day range. */
export function slumpOn(days: ReadingDays, date: CivilDate): Slump | null {
  const { weekMean, range } = hrvTrendOn(days, date);
  const isLow = weekMean && range && rangePositionOf(weekMean, range) === 'below';
  return isLow ? { weekMean, range } : null;
}
