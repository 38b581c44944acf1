import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { SPORT_STYLE } from '@/components/day/SessionHeading';
import { Card, Pill, Row, Txt } from '@/components/ui';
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
      <Row aria-hidden>
        <Pill {...SPORT_STYLE.run} label={t('today.review.running')} />
        <Pill {...SPORT_STYLE.lift} label={t('today.review.lifting')} />
      </Row>
      <Txt as="note">{t('today.review.load.note')}</Txt>
    </Card>
  );
}
