import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RangeChart, RangeKey } from '@/components/recovery/RangeChart';
import { ScoreChart } from '@/components/recovery/ScoreChart';
import { Txt } from '@/components/ui';
import { READING_FIELDS, type ReadingField } from '@/domain/readings/types';
import { seriesStats, WORSE_SIDE, type RecoveryHistory } from '@/domain/recovery/history';
import { readingText } from '@/i18n/phrases/recovery';
import { readingTakeaway, scoreTakeaway } from '@/i18n/phrases/recoveryHistory';

interface Props {
  history: RecoveryHistory;
  onPick: (date: CivilDate) => void;
}

function ReadingChart({ history, field, onPick }: Props & { field: ReadingField }): ReactElement {
  const { t } = useTranslation();
  const points = history.series[field];
  const stats = seriesStats(points);
  const title = t(`recovery.field.${field}`);
  const takeaway = readingTakeaway(field, points);
  const note = stats
    ? t('recovery.history.mean', { mean: readingText(field, stats.mean) })
    : takeaway;
  return (
    <View>
      <Txt as="strong">
        {title}
        <Txt as="note">{`  ${note}`}</Txt>
      </Txt>
      {stats && (
        <RangeChart
          compact
          summary={t('recovery.history.chart', { title, takeaway })}
          points={points}
          worseSide={WORSE_SIDE[field]}
          perUnit={field === 'sleepMin' ? 60 : 1}
          onPick={onPick}
        />
      )}
    </View>
  );
}

/** The score over its three readings, day above day, so that a red day's cause is right under it. */
export function HistoryCharts({ history, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { score } = history.series;
  const takeaway = scoreTakeaway(history);
  const summary = t('recovery.history.chart', { title: t('recovery.history.score'), takeaway });
  return (
    <>
      {seriesStats(score) ? (
        <ScoreChart summary={summary} points={score} onPick={onPick} />
      ) : (
        <Txt ink="muted">{takeaway}</Txt>
      )}
      {READING_FIELDS.map((field) => (
        <ReadingChart key={field} history={history} field={field} onPick={onPick} />
      ))}
      <RangeKey range={t('recovery.history.band.normal')} />
    </>
  );
}
