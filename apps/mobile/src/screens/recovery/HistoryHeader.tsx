import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, Tile, Txt } from '@/components/ui';
import { seriesStats, type RecoveryHistory } from '@/domain/recovery/history';
import type { DateSpan } from '@/domain/time/civil';
import { dateText } from '@/i18n/phrases/dates';
import { spacing } from '@/theme';

interface Props {
  history: RecoveryHistory;
  span: DateSpan;
  page: number;
  onPage: (page: number) => void;
}

/** The period, the way to page through it, and its headline figures. */
export function HistoryHeader({ history, span, page, onPage }: Props): ReactElement {
  const { t } = useTranslation();
  const scores = seriesStats(history.series.score);
  return (
    <>
      <Row gap="none" style={styles.period}>
        <IconButton
          repeats
          icon="chevron-back"
          label={t('recovery.history.earlier')}
          onPress={() => onPage(page + 1)}
        />
        <Column grow>
          <Txt as="lead" center role="heading" aria-level={2}>
            {t('files.range', {
              from: dateText(span.from, 'dayMonth'),
              to: `${dateText(span.to, 'dayMonth')} ${span.to.slice(0, 4)}`,
            })}
          </Txt>
        </Column>
        <IconButton
          repeats
          icon="chevron-forward"
          label={t('recovery.history.later')}
          disabled={page === 0}
          onPress={() => onPage(page - 1)}
        />
      </Row>
      {scores && (
        <Row align="flex-end">
          <Tile bare label={t('recovery.history.average')} value={`${Math.round(scores.mean)}`} />
          {(['red', 'green'] as const).map((band) => (
            <Tile
              bare
              key={band}
              label={t('recovery.history.bandDays', { band: t(`common.band.${band}`) })}
              value={`${history.bandCounts[band]}`}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  period: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
});
