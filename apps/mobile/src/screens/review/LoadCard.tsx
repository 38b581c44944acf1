import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { ChartKey } from '@/components/charts/ChartKey';
import { SPORT_STYLE } from '@/components/day/SessionHeading';
import { Card, Txt } from '@/components/ui';
import type { LoadReview } from '@/domain/review/load';
import { dateText } from '@/i18n/phrases/dates';
import { loadChartText, loadVerdict } from '@/i18n/phrases/review';

export function LoadCard({ review }: { review: LoadReview }): ReactElement {
  const { t } = useTranslation();
  const bars = review.weeks.map(({ monday, run, lift }, index, { length }) => ({
    label: dateText(monday, 'dayMonth'),
    value: run,
    top: { value: lift, hue: SPORT_STYLE.lift.hue },
    faint: index < length - 1,
  }));
  return (
    <Card title={t('today.review.load.title')}>
      <Txt>{loadVerdict(review)}</Txt>
      <BarChart summary={loadChartText(review)} unit={t('today.review.load.unit')} bars={bars} />
      <ChartKey
        entries={[
          { hue: SPORT_STYLE.run.hue, label: t('today.review.running') },
          { hue: SPORT_STYLE.lift.hue, label: t('today.review.lifting') },
        ]}
      />
    </Card>
  );
}
