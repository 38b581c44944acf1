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

/** On a narrow phone the weekend wraps as one. */
const WORK_WEEK_AND_WEEKEND = [
  [0, 1, 2, 3, 4],
  [5, 6],
];

export function WeekdayChips({ chosen, single, onPress, ...label }: Props): ReactElement {
  return (
    <Labelled {...label}>
      <Row wrap role={single ? 'radiogroup' : 'group'} aria-label={label.label} style={styles.days}>
        {WORK_WEEK_AND_WEEKEND.map((days) => (
          <Row key={days[0]} wrap style={[styles.days, { flexGrow: days.length }]}>
            {days.map((day) => (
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
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  days: { gap: 3, flexShrink: 1 },
});
