import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RangeChart, RangeKey } from '@/components/recovery/RangeChart';
import { Card, Sheet, Txt } from '@/components/ui';
import { hrvTrendSeries, seriesStats, WORSE_SIDE } from '@/domain/recovery/history';
import { TREND_DAYS } from '@/domain/recovery/trend';
import { plusDays, type DateSpan } from '@/domain/time/civil';
import { useLoadSpan } from '@/hooks/useLoadSpan';
import { useHealthDays } from '@/hooks/useRecovery';
import { trendTakeaway } from '@/i18n/phrases/recoveryHistory';

interface Props {
  span: DateSpan;
  onPick: (date: CivilDate) => void;
  onClose: () => void;
}

export function TrendSheet({ span, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  useLoadSpan({ from: plusDays(span.from, -TREND_DAYS), to: span.to });
  const points = hrvTrendSeries(useHealthDays(), span);
  const title = t('recovery.history.trend');
  const takeaway = trendTakeaway(points);
  return (
    <Sheet title={title} onClose={onClose}>
      <Txt>{takeaway}</Txt>
      {seriesStats(points) && (
        <Card>
          <RangeChart
            summary={t('recovery.history.chart', { title, takeaway })}
            points={points}
            worseSide={WORSE_SIDE.hrvMs}
            onPick={onPick}
          />
          <RangeKey range={t('recovery.history.band.trend')} />
        </Card>
      )}
    </Sheet>
  );
}
