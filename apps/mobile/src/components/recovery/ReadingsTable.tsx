import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { READING_FIELDS, type DatedReadings } from '@/domain/readings/types';
import { dateText } from '@/i18n/phrases/dates';
import { readingText } from '@/i18n/phrases/recovery';

import { Column, Row, Txt } from '../ui';

interface Props {
  label: string;
  days: readonly DatedReadings[];
}

const WIDTHS = [3, 3, 4, 4.4];

export function ReadingsTable({ label, days }: Props): ReactElement {
  const { t } = useTranslation();
  const line = (key: string, texts: string[], isHead = false): ReactElement => (
    <Row key={key} role="row" gap="xs">
      {texts.map((text, index) => (
        <View key={index} role={isHead ? 'columnheader' : 'cell'} style={{ flex: WIDTHS[index] }}>
          <Txt
            as={isHead ? 'label' : 'plain'}
            maxFontSizeMultiplier={1.2}
            style={index > 0 && styles.figure}
          >
            {text}
          </Txt>
        </View>
      ))}
    </Row>
  );
  return (
    <Column role="table" aria-label={label} gap="sm">
      {line(
        'head',
        [t('files.role.date'), ...READING_FIELDS.map((field) => t(`recovery.field.${field}`))],
        true,
      )}
      {days.map((day) =>
        line(day.date, [
          dateText(day.date, 'dayMonth'),
          ...READING_FIELDS.map((field) => {
            const value = day[field];
            return value ? readingText(field, value) : t('recovery.history.none');
          }),
        ]),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { textAlign: 'right' },
});
