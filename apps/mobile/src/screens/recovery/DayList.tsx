import type { CivilDate } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BandPill } from '@/components/recovery/BandPill';
import { Button, Card, ListRow, Row, Txt } from '@/components/ui';
import { READING_FIELDS } from '@/domain/readings/types';
import type { HistoryDay } from '@/domain/recovery/history';
import { dateText } from '@/i18n/phrases/dates';
import { readingText } from '@/i18n/phrases/recovery';

const SHOWN_AT_FIRST = 7;

const readingsLine = ({ readings }: HistoryDay): string =>
  READING_FIELDS.flatMap((field) => {
    const value = readings?.[field];
    return value ? readingText(field, value) : [];
  }).join(' · ');

interface Props {
  days: readonly HistoryDay[];
  onPick: (date: CivilDate) => void;
}

/** Every figure of the charts as text, newest first. */
export function DayList({ days, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const shown = days.slice(showAll ? 0 : -SHOWN_AT_FIRST).reverse();
  return (
    <Card title={t('recovery.history.everyDay')}>
      {shown.map((day) => (
        <ListRow
          key={day.date}
          title={dateText(day.date)}
          note={readingsLine(day) || t('recovery.details.none')}
          onPress={() => onPick(day.date)}
          end={
            day.recovery.state === 'scored' ? (
              <Row>
                <Txt as="lead">{day.recovery.score}</Txt>
                <BandPill band={day.recovery.band} />
              </Row>
            ) : (
              t('recovery.history.noScore')
            )
          }
        />
      ))}
      <Button
        kind="link"
        label={t(`recovery.history.${showAll ? 'showFewer' : 'showAll'}`, { count: days.length })}
        onPress={() => setShowAll(!showAll)}
      />
    </Card>
  );
}
