import type { CivilDate } from '@rlt/records';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TrainingDay } from '@/domain/day/types';
import type { Units } from '@/domain/units/units';
import { weekdayText } from '@/i18n/phrases/dates';

import { Txt } from '../ui';
import { DayCell } from './DayCell';

const LARGE_FONT_SCALE = 1.2;

interface Props {
  days: readonly TrainingDay[];
  today: CivilDate;
  units: Units;
  /** `YYYY-MM`, in a month grid. */
  month?: string;
  compact?: boolean;
  /** Drawn behind the days, which need not be drawn again when it changes. */
  background?: ReactNode;
  onOpen: (date: CivilDate) => void;
  ref?: Ref<View>;
}

/** Seven days side by side. */
export function WeekCells({ days, today, month, background, ref, ...cell }: Props): ReactElement {
  const large = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  return (
    <View ref={ref} collapsable={false} style={styles.row}>
      {background}
      {days.map((day, weekday) => (
        <DayCell
          key={weekday}
          day={day}
          isToday={day.date === today}
          isOutside={!!month && !day.date.startsWith(month)}
          large={large}
          {...cell}
        />
      ))}
    </View>
  );
}

/** Each cell names its own weekday, so this row is for the eye alone. */
export function WeekdayNames(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {[0, 1, 2, 3, 4, 5, 6].map((weekday) => (
        <Txt key={weekday} as="label" center maxFontSizeMultiplier={1.1} style={styles.name}>
          {weekdayText(weekday, 'weekdayShort')}
        </Txt>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  name: { flex: 1 },
});
