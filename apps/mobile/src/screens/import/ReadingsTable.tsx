import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, ListRow, Row, Txt } from '@/components/ui';
import { READING_FIELDS, type DatedReadings } from '@/domain/readings/types';
import { dateText } from '@/i18n/phrases/dates';
import { joinWithDots } from '@/i18n/phrases/day';
import { readingText } from '@/i18n/phrases/recovery';

interface Props {
  label: string;
  days: readonly DatedReadings[];
}

/** The narrowest screen that holds four columns, at the usual size of text. */
const LEAST_WIDTH = 350;

/** A table, or a row a day where its columns would run together. */
export function ReadingsTable({ label, days }: Props): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const rows = days.map((day) => ({
    key: day.date,
    date: dateText(day.date, 'dayMonth'),
    readings: READING_FIELDS.map((field) => {
      const value = day[field];
      return !!value && readingText(field, value);
    }),
  }));
  if (width < LEAST_WIDTH * fontScale) {
    return rows.map(({ key, date, readings }) => (
      <ListRow key={key} title={date} note={joinWithDots(...readings)} />
    ));
  }

  const line = (key: string, texts: (string | false)[], isHead = false): ReactElement => (
    <Row key={key} role="row" gap="xs">
      {texts.map((text, index) => (
        <Txt
          key={index}
          role={isHead ? 'columnheader' : 'cell'}
          as={isHead ? 'label' : 'plain'}
          style={COLUMNS[index]}
        >
          {text || t('files.noReading')}
        </Txt>
      ))}
    </Row>
  );
  const headings = (['date', ...READING_FIELDS] as const).map((role) => t(`files.role.${role}`));
  return (
    <Column role="table" aria-label={label} gap="sm">
      {line('head', headings, true)}
      {rows.map(({ key, date, readings }) => line(key, [date, ...readings]))}
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { flex: 3 },
  hrv: { flex: 3, textAlign: 'right' },
  restingHr: { flex: 4, textAlign: 'right' },
  sleep: { flex: 4.8, textAlign: 'right' },
});

const COLUMNS = [styles.date, styles.hrv, styles.restingHr, styles.sleep];
