import type { LoadReview } from '@/domain/review/load';
import type { StrengthTrend } from '@/domain/review/strength';
import type { Count, WeekTotalsData } from '@/domain/review/weekTotals';
import { fromKg, toKg, type WeightUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { exerciseName, liftNames } from './lifting';
import { thousandsText, weightText } from './measures';

export const extraText = ({ extra }: Count): string | false =>
  extra > 0 && t('today.review.extra', { count: extra });

export function weekVerdict({ sessions, skipped, left, eased, excused }: WeekTotalsData): string {
  if (sessions.planned === 0) {
    return t(excused > 0 ? 'today.review.allCleared' : 'today.review.nothingPlanned');
  }
  return [
    skipped + left + excused === 0 && t('today.review.allDone'),
    left > 0 && t('today.review.left', { count: left }),
    skipped > 0 && t('today.review.skipped', { count: skipped }),
    excused > 0 && t('today.review.excused', { count: excused }),
    eased > 0 && t('today.review.eased', { count: eased }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function loadVerdict({ total, comparison }: LoadReview): string {
  if (!comparison) return t('today.review.load.none');
  const { verdict, usual, weeks: count, partial } = comparison;
  const period = t(partial ? 'today.review.load.partial' : 'today.review.load.whole', { count });
  const figures = { total: thousandsText(total), usual: thousandsText(usual), period };
  return `${t(`today.review.load.${verdict}`)} ${t('today.review.load.against', figures)}`;
}

export function loadChartText({ weeks }: LoadReview): string {
  const each = weeks.map(({ monday, run, lift }) =>
    t('today.review.load.week', {
      date: dateText(monday, 'dayMonth'),
      run: thousandsText(run),
      lift: thousandsText(lift),
    }),
  );
  return t('today.review.load.chart', { weeks: each.join('; ') });
}

/** An estimate has no decimals to show. */
export const estimateText = (kg: number, unit: WeightUnit): string =>
  weightText(toKg(Math.round(fromKg(kg, unit)), unit), unit);

export function strengthVerdict(trends: readonly StrengthTrend[]): string {
  if (trends.length === 0) return t('today.review.strength.none');
  const verdicts = trends.flatMap(({ change }) => change?.verdict ?? []);
  if (verdicts.length === 0) return t('today.review.strength.early');
  const slipping = trends.filter(({ change }) => change?.verdict === 'slipping');
  if (slipping.length > 0) return t('today.review.strength.slips', { lifts: liftNames(slipping) });
  const rising = verdicts.filter((verdict) => verdict === 'rising').length;
  return t(
    rising > verdicts.length / 2 ? 'today.review.strength.rises' : 'today.review.strength.holds',
  );
}

export const strengthChartText = ({ exercise, weeks }: StrengthTrend, unit: WeightUnit): string =>
  t('today.review.strength.chart', {
    lift: exerciseName(exercise),
    values: weeks.flatMap((kg) => (kg ? estimateText(kg, unit) : [])).join(', '),
  });
