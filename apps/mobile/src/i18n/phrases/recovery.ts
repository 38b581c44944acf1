import type { ReadingField } from '@/domain/readings/types';
import { BASELINE_MINIMUM } from '@/domain/recovery/baseline';
import { mainDriverOf, type Insight } from '@/domain/recovery/insights';
import type { BuildingCause, NormalRange, Recovery, ScoreInput } from '@/domain/recovery/types';
import { t } from '@/i18n';

import { capitalized } from './capitalized';
import { minutesText } from './measures';

export const readingText = (field: ReadingField, value: number): string =>
  field === 'sleepMin'
    ? minutesText(value)
    : t('common.amount', { value: Math.round(value), unit: t(`recovery.unit.${field}`) });

export function normalRangeText(field: ReadingField, { low, high }: NormalRange): string {
  const shown = (value: number): number => Math.round(field === 'sleepMin' ? value / 60 : value);
  return t('recovery.span', {
    low: shown(low),
    high: shown(high),
    unit: t(`recovery.unit.${field}`),
  });
}

export const signedText = (points: number): string =>
  points > 0 ? `+${points}` : points < 0 ? `−${-points}` : '0';

/** "HRV is 24% below your average". */
function causeText({ field, value, range }: ScoreInput): string {
  const gap = Math.abs(value - range.middle);
  const amounts: Record<ReadingField, string> = {
    hrvMs: `${Math.max(1, Math.round((100 * gap) / range.middle))}%`,
    restingHr: readingText(field, Math.max(1, gap)),
    sleepMin: minutesText(value),
  };
  const direction = value > range.middle ? 'up' : 'down';
  return t(`recovery.cause.${field}.${direction}`, { amount: amounts[field] });
}

function buildingText(cause: BuildingCause, isPast: boolean): string {
  if (cause.kind === 'hrvUncounted') return t('recovery.building.hrvUncounted');
  if (isPast) {
    return t(`recovery.building.${'daysToFirstScore' in cause ? 'tooFewThen' : 'noHrvThen'}`);
  }
  if (cause.kind === 'noHrv') {
    return t(`recovery.building.${cause.hasOtherReadings ? 'onlyOthers' : 'noHrv'}`);
  }
  if (!('daysToFirstScore' in cause)) return t('recovery.building.noHrvToday');
  const wait = t('recovery.building.firstScore', { count: cause.daysToFirstScore });
  return cause.kind === 'tooFewDays' ? wait : `${t(`recovery.building.${cause.kind}`)} ${wait}`;
}

export function recoveryHeadline(recovery: Recovery): string {
  if (recovery.state === 'scored') return t(`recovery.verdict.${recovery.band}`);
  return recovery.state === 'denied'
    ? t('recovery.denied.title')
    : t('recovery.building.title', { days: recovery.days, needed: BASELINE_MINIMUM });
}

/** The one sentence that says why the score is what it is, or why there is none. */
export function recoverySentence(recovery: Recovery, isPast = false): string {
  if (recovery.state === 'denied') return t('recovery.denied.cause');
  if (recovery.state === 'building') return buildingText(recovery.cause, isPast);
  const driver = mainDriverOf(recovery);
  if (!driver) return t('recovery.sentence.usual');
  const mood = recovery.band === 'yellow' && driver.z > 0 ? 'nearGreen' : recovery.band;
  return capitalized(t(`recovery.sentence.${mood}`, { cause: causeText(driver) }));
}

export function insightText(insight: Insight): { title: string; message: string } {
  switch (insight.kind) {
    case 'redStreak':
      return {
        title: t('recovery.insight.restTitle'),
        message: t('recovery.insight.redStreak', { days: insight.days }),
      };
    case 'veryLow':
      return {
        title: t('recovery.insight.restTitle'),
        message: t('recovery.insight.veryLow', { score: insight.score }),
      };
    case 'shortSleep':
      return {
        title: t('recovery.insight.shortSleepTitle'),
        message: t('recovery.insight.shortSleep', { sleep: minutesText(insight.sleepMin) }),
      };
    case 'mixedSignals':
      return {
        title: t('recovery.insight.mixedSignalsTitle'),
        message: t('recovery.insight.mixedSignals', {
          better: causeText(insight.better),
          worse: causeText(insight.worse),
        }),
      };
    case 'lowHrvTrend':
      return {
        title: t('recovery.insight.lowHrvTrendTitle'),
        message: t('recovery.insight.lowHrvTrend', {
          mean: readingText('hrvMs', insight.weekMean),
          range: normalRangeText('hrvMs', insight.range),
        }),
      };
  }
}

/** The whole summary in one line, for a control that a screen reader reads as one thing. */
export function recoveryAccessibilityLabel(recovery: Recovery): string {
  const figures =
    recovery.state === 'scored'
      ? [t('recovery.ring', { score: recovery.score }), t(`common.band.${recovery.band}`)]
      : [];
  return [...figures, recoveryHeadline(recovery), recoverySentence(recovery)].join('. ');
}
