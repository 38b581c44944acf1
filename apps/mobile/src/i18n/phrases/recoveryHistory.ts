import type { ReadingField } from '@/domain/readings/types';
import {
  seriesStats,
  isOnSide,
  WORSE_SIDE,
  type DayPoint,
  type RecoveryHistory,
} from '@/domain/recovery/history';
import { rangePositionOf } from '@/domain/recovery/trend';
import { t } from '@/i18n';

import { normalRangeText, readingText } from './recovery';

const daysText = (count: number): string => t('common.days', { count });

export function scoreTakeaway({ series, bandCounts }: RecoveryHistory): string {
  const scored = seriesStats(series.score)?.count;
  return scored
    ? t('recovery.history.scores', { scored, days: series.score.length, ...bandCounts })
    : t('recovery.history.noScores');
}

export function readingTakeaway(field: ReadingField, points: readonly DayPoint[]): string {
  const figures = seriesStats(points);
  if (!figures) return t('recovery.history.noReadings');
  const overall = t('recovery.history.readings', {
    days: daysText(figures.count),
    mean: readingText(field, figures.mean),
    low: readingText(field, figures.low),
    high: readingText(field, figures.high),
  });
  const worse = points.filter((point) => isOnSide(WORSE_SIDE[field], point)).length;
  return worse
    ? `${overall} ${t(`recovery.history.outside.${field}`, { days: daysText(worse) })}`
    : overall;
}

export function trendTakeaway(points: readonly DayPoint[]): string {
  const { value, range } = points[points.length - 1] ?? {};
  if (!value) return t('recovery.history.trendNeedsWeek');
  const mean = readingText('hrvMs', value);
  return range
    ? t(`recovery.history.trendPosition.${rangePositionOf(value, range)}`, {
        mean,
        range: normalRangeText('hrvMs', range),
      })
    : t('recovery.history.trendNeedsRange', { mean });
}
