import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { weekdayText } from '@/i18n/phrases/dates';

import { Chip, Labelled, Row, type LabelProps } from '../ui';

interface Props extends LabelProps {
  chosen: readonly number[];
  /** Only one day can be chosen. */
  single?: boolean;
  onPress: (day: number) => void;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function WeekdayChips({ chosen, single, onPress, ...label }: Props): ReactElement {
  return (
    <Labelled {...label}>
      <Row wrap role={single ? 'radiogroup' : 'group'} aria-label={label.label} style={styles.days}>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            role={single ? 'radio' : 'checkbox'}
            label={weekdayText(day, 'weekdayShort')}
            spokenLabel={weekdayText(day)}
            chosen={chosen.includes(day)}
            onPress={() => onPress(day)}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  days: { gap: 3 },
});
