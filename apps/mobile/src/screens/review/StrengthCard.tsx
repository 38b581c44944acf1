import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sparkline } from '@/components/day/Sparkline';
import { Card, Column, Row, Txt } from '@/components/ui';
import type { StrengthTrend } from '@/domain/review/strength';
import type { WeightUnit } from '@/domain/units/units';
import { exerciseName } from '@/i18n/phrases/lifting';
import { estimateText, strengthChartText, strengthVerdict } from '@/i18n/phrases/review';

const INKS = { rising: 'green', holding: 'muted', slipping: 'amber' } as const;

function TrendRow({ trend, unit }: { trend: StrengthTrend; unit: WeightUnit }): ReactElement {
  const { t } = useTranslation();
  const { exercise, weeks, recentKg, change } = trend;
  return (
    <Row gap="md" role="group" aria-label={exerciseName(exercise)}>
      <Column grow gap="none">
        <Txt as="strong">{exerciseName(exercise)}</Txt>
        <Row align="baseline" wrap>
          {recentKg ? (
            <Txt as="heading">{estimateText(recentKg, unit)}</Txt>
          ) : (
            <Txt ink="muted">{t('today.review.strength.noRecent')}</Txt>
          )}
          {change && (
            <Txt as="label" ink={INKS[change.verdict]}>
              {t(`today.review.strength.${change.verdict}`, {
                weight: estimateText(Math.abs(change.kg), unit),
              })}
            </Txt>
          )}
        </Row>
      </Column>
      <Sparkline values={weeks} summary={strengthChartText(trend, unit)} />
    </Row>
  );
}

interface Props {
  trends: StrengthTrend[];
  unit: WeightUnit;
}

export function StrengthCard({ trends, unit }: Props): ReactElement {
  const { t } = useTranslation();
  const shown = trends.filter(({ weeks }) => weeks.some(Boolean));
  return (
    <Card title={t('today.review.strength.title')}>
      <Txt>{strengthVerdict(shown)}</Txt>
      {shown.map((trend) => (
        <TrendRow key={trend.exercise} trend={trend} unit={unit} />
      ))}
      {shown.length > 0 && <Txt as="note">{t('today.review.strength.about')}</Txt>}
    </Card>
  );
}
