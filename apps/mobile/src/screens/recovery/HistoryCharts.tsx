import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartProps } from '@/components/recovery/DayChartFrame';
import { RangeChart } from '@/components/recovery/RangeChart';
import { ScoreChart } from '@/components/recovery/ScoreChart';
import { Card, Txt } from '@/components/ui';
import type { ReadingField } from '@/domain/readings/types';
import { seriesStats, WORSE_SIDE, type RecoveryHistory } from '@/domain/recovery/history';
import { readingTakeaway, scoreTakeaway, trendTakeaway } from '@/i18n/phrases/recoveryHistory';

interface Props {
  history: RecoveryHistory;
  onPick: (date: CivilDate) => void;
}

export function HistoryCharts({ history, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { series } = history;

  function card(
    name: keyof typeof series,
    takeaway: string,
    chart: (props: ChartProps) => ReactElement,
  ): ReactElement {
    const title =
      name === 'score' || name === 'trend'
        ? t(`recovery.history.${name}`)
        : t(`recovery.field.${name}`);
    const summary = t('recovery.history.chart', { title, takeaway });
    const hasValues = seriesStats(series[name]) !== null;
    const unit = hasValues && <Txt as="label">{t(`recovery.history.axis.${name}`)}</Txt>;
    return (
      <Card title={title} aside={unit}>
        {hasValues && chart({ summary, onPick })}
        <Txt>{takeaway}</Txt>
      </Card>
    );
  }

  const readingCard = (field: ReadingField): ReactElement =>
    card(field, readingTakeaway(field, series[field]), (chart) => (
      <RangeChart
        {...chart}
        points={series[field]}
        worseSide={WORSE_SIDE[field]}
        perUnit={field === 'sleepMin' ? 60 : 1}
        lineLabel={t('recovery.history.line.reading')}
        bandLabel={t(`recovery.history.band.${field === 'sleepMin' ? 'sleep' : 'normal'}`)}
      />
    ));

  return (
    <>
      {card('score', scoreTakeaway(history), (chart) => (
        <>
          <ScoreChart {...chart} points={series.score} />
          <Txt as="note">{t('recovery.history.tapHint')}</Txt>
        </>
      ))}
      {readingCard('hrvMs')}
      {card('trend', trendTakeaway(series.trend), (chart) => (
        <RangeChart
          {...chart}
          points={series.trend}
          worseSide={WORSE_SIDE.hrvMs}
          lineLabel={t('recovery.history.line.trend')}
          bandLabel={t('recovery.history.band.trend')}
        />
      ))}
      {readingCard('restingHr')}
      {readingCard('sleepMin')}
    </>
  );
}
