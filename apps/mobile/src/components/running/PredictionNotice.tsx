import type { Race } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Paces } from '@/domain/running/paces';
import type { DistanceUnit } from '@/domain/units/units';
import { clockText, distanceText } from '@/i18n/phrases/measures';

import { Notice } from '../ui';

interface Props {
  race: Pick<Race, 'targetTimeSec'>;
  paces: Paces | null;
  unit: DistanceUnit;
}

const TONES = {
  soft: 'info',
  withinReach: 'good',
  ambitious: 'info',
  unrealistic: 'warning',
} as const;

/** The predicted finish with its range, and how the target compares. Nothing without a result. */
export function PredictionNotice({ race, paces, unit }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { predicted, verdict } = paces?.outlook ?? {};
  if (!paces || !predicted) return null;
  const range = t('paces.outlook.range', {
    week: distanceText(paces.weeklyKm, unit, 1),
    low: clockText(predicted.lowSec),
    high: clockText(predicted.highSec),
  });
  const target = clockText(race.targetTimeSec ?? 0);
  return (
    <Notice
      tone={verdict ? TONES[verdict] : 'info'}
      icon="stopwatch-outline"
      title={t('paces.outlook.predicted', { time: clockText(predicted.timeSec) })}
      message={verdict ? `${t(`paces.outlook.${verdict}`, { target })} ${range}` : range}
    />
  );
}
