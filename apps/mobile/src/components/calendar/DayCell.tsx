import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrainingDay } from '@/domain/day/types';
import type { Units } from '@/domain/units/units';
import { dayAccessibilityLabel } from '@/i18n/phrases/calendar';
import { radius, usePalette } from '@/theme';

import { Tappable, Txt } from '../ui';
import { CHIP_HEIGHT, SessionChip } from './SessionChip';
import { chipsOf } from './sessionChips';

const DATE_HEIGHT = 22;
const GAP = 2;

/** Which of a cell's chips lies at a depth below the cell's top edge. */
export const chipAt = (depth: number): number =>
  Math.max(0, Math.floor((depth - GAP - DATE_HEIGHT) / (CHIP_HEIGHT + GAP)));

interface Props {
  day: TrainingDay;
  units: Units;
  isToday: boolean;
  /** The day belongs to a neighbouring month. */
  isOutside?: boolean;
  /** Dots in place of chips, for the week strip. */
  compact?: boolean;
  /** The largest figures that the cell has room for. */
  large?: boolean;
  onOpen: (date: CivilDate) => void;
}

export function DayCell(props: Props): ReactElement {
  const { day, units, isToday, isOutside, compact, large, onOpen } = props;
  const palette = usePalette();
  const marks = chipsOf(day, units.distance);

  return (
    <Tappable
      aria-label={dayAccessibilityLabel(day, units)}
      aria-current={isToday ? 'date' : undefined}
      onPress={() => onOpen(day.date)}
      style={[styles.cell, !compact && styles.tall]}
    >
      <Txt
        as={isOutside && !isToday ? 'plain' : 'strong'}
        ink={isToday ? 'onAction' : isOutside ? 'grey' : 'ink'}
        center
        allowFontScaling={false}
        style={[
          styles.date,
          large && styles.large,
          isToday && [styles.today, { backgroundColor: palette.action }],
        ]}
      >
        {Number(day.date.slice(8))}
      </Txt>
      {compact ? (
        <View style={styles.dots}>
          {marks.map(({ hue }, index) => (
            <View key={index} style={[styles.dot, { backgroundColor: palette[hue].mark }]} />
          ))}
        </View>
      ) : (
        marks.map((mark, index) => <SessionChip key={index} {...mark} large={large} />)
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'flex-start', gap: GAP, padding: GAP, borderRadius: radius.tag },
  tall: { minHeight: DATE_HEIGHT + 2 * CHIP_HEIGHT + 4 * GAP },
  date: { height: DATE_HEIGHT, lineHeight: DATE_HEIGHT, alignSelf: 'center' },
  large: { fontSize: 18, paddingHorizontal: GAP },
  today: { minWidth: DATE_HEIGHT, borderRadius: 6 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 3, paddingTop: 3 },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
