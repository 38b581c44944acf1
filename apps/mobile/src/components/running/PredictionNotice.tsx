import type { Race, RaceResult } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { racePredictionFor } from '@/domain/running/targetTime';
import { clockText } from '@/i18n/phrases/measures';

import { Notice } from '../ui';

interface Props {
  race: Pick<Race, 'distance' | 'targetTimeSec'>;
  result: Pick<RaceResult, 'km' | 'timeSec'> | undefined;
}

const TONES = {
  alone: 'info',
  withinReach: 'good',
  ambitious: 'info',
  unrealistic: 'warning',
} as const;

/** The finish that a result predicts, and how the target compares. Nothing without a result. */
export function PredictionNotice({ race, result }: Props): ReactElement | null {
  const { t } = useTranslation();
  const prediction = racePredictionFor(race, result);
  if (!prediction?.predictedSec) return null;
  const verdict = prediction.verdict ?? 'alone';
  return (
    <Notice
      tone={TONES[verdict]}
      icon="stopwatch-outline"
      title={t('plans.outlook.predicted', { time: clockText(prediction.predictedSec) })}
      message={t(`plans.outlook.${verdict}`, { target: clockText(race.targetTimeSec ?? 0) })}
    />
  );
}
