import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BandPill } from '@/components/recovery/BandPill';
import { Card, ListRow, Row, Sheet, Txt } from '@/components/ui';
import { READING_FIELDS } from '@/domain/readings/types';
import type { HistoryDay } from '@/domain/recovery/history';
import { dateText } from '@/i18n/phrases/dates';
import { readingText } from '@/i18n/phrases/recovery';

const readingsLine = ({ readings }: HistoryDay): string =>
  READING_FIELDS.flatMap((field) => {
    const value = readings?.[field];
    return value ? readingText(field, value) : [];
  }).join(' · ');

interface Props {
  days: readonly HistoryDay[];
  onPick: (date: CivilDate) => void;
  onClose: () => void;
}

/** Every figure of the charts as text, newest first. */
export function DayListSheet({ days, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('recovery.history.everyDay')} onClose={onClose}>
      <Card>
        {[...days].reverse().map((day) => (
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
      </Card>
    </Sheet>
  );
}
