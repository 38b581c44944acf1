import type { Band, CivilDate, HealthDaily } from '@rlt/records';

import { readingDaysOf, readingsOn } from '../readings/merge';
import type { DayReadings, ReadingField } from '../readings/types';
import { datesIn, plusDays, type DateSpan } from '../time/civil';
import { meanOf, baselinesOn } from './baseline';
import { recoveryOn } from './score';
import { hrvTrendOn, rangePositionOf, type RangePosition } from './trend';
import type { HealthAccess, NormalRange, Recovery } from './types';

const HISTORY_DAYS = 30;

/** A day on a chart. With no value it is a gap. */
export interface DayPoint {
  date: CivilDate;
  value?: number;
  range?: NormalRange;
}

export interface HistoryDay {
  date: CivilDate;
  recovery: Recovery;
  readings: DayReadings | undefined;
}

export interface RecoveryHistory {
  /** Every day of the span, oldest first; each series below has the same days. */
  days: HistoryDay[];
  series: Record<ReadingField | 'score', DayPoint[]>;
  bandCounts: Record<Band, number>;
}

/** Page 0 ends today, and each further page is the 30 days before. */
export function historySpan(today: CivilDate, page: number): DateSpan {
  const to = plusDays(today, -page * HISTORY_DAYS);
  return { from: plusDays(to, 1 - HISTORY_DAYS), to };
}

export function recoveryHistory(
  healthDays: readonly HealthDaily[],
  span: DateSpan,
  access: HealthAccess,
): RecoveryHistory {
  const merged = readingDaysOf(healthDays);
  const days = datesIn(span).map((date) => ({
    date,
    recovery: recoveryOn(healthDays, date, access),
    readings: readingsOn(merged, date),
    baselines: baselinesOn(merged, date),
  }));
  const seriesOf = (field: ReadingField): DayPoint[] =>
    days.map(({ date, readings, baselines }) => ({
      date,
      value: readings?.[field],
      range: baselines[field]?.range,
    }));
  const countOf = (band: Band): number =>
    days.filter(({ recovery }) => recovery.state === 'scored' && recovery.band === band).length;
  return {
    days,
    series: {
      score: days.map(({ date, recovery }) => ({
        date,
        value: recovery.state === 'scored' ? recovery.score : undefined,
      })),
      hrvMs: seriesOf('hrvMs'),
      restingHr: seriesOf('restingHr'),
      sleepMin: seriesOf('sleepMin'),
    },
    bandCounts: { red: countOf('red'), yellow: countOf('yellow'), green: countOf('green') },
  };
}

/** Each day's 7-day mean of HRV, with its 60-day range. */
export function hrvTrendSeries(healthDays: readonly HealthDaily[], span: DateSpan): DayPoint[] {
  const merged = readingDaysOf(healthDays);
  return datesIn(span).map((date) => {
    const { weekMean, range } = hrvTrendOn(merged, date);
    return { date, value: weekMean, range };
  });
}

/** The side of its range on which a reading costs points. */
export const WORSE_SIDE: Record<ReadingField, 'below' | 'above'> = {
  hrvMs: 'below',
  restingHr: 'above',
  sleepMin: 'below',
};

export const isOnSide = (side: RangePosition, { value, range }: DayPoint): boolean =>
  value !== undefined && range !== undefined && rangePositionOf(value, range) === side;

export interface SeriesStats {
  count: number;
  mean: number;
  low: number;
  high: number;
}

export function seriesStats(points: readonly DayPoint[]): SeriesStats | null {
  const values = points.flatMap(({ value }) => value ?? []);
  if (values.length === 0) return null;
  return {
    count: values.length,
    mean: meanOf(values),
    low: Math.min(...values),
    high: Math.max(...values),
  };
}
