import type { CivilDate } from '@rlt/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { dateText } from '@/i18n/phrases/dates';
import { typography, themedStyles, usePalette } from '@/theme';

import { singleTap } from '../ui';

const HEIGHT = 156;
const EDGE = { top: 8, bottom: 24, left: 28 };
const DAYS_PER_LABEL = 7;
/** A week's width below this has no room for its date. */
const LABEL_WIDTH = 56;

export interface ChartScale {
  /** The middle of a day's column. */
  x: (index: number) => number;
  y: (value: number) => number;
  dayWidth: number;
}

export interface ChartProps {
  /** The text alternative. */
  summary: string;
  onPick: (date: CivilDate) => void;
}

interface Props extends ChartProps {
  dates: readonly CivilDate[];
  /** Lowest first; the first and the last are the ends of the axis. */
  ticks: readonly number[];
  draw: (scale: ChartScale) => ReactNode;
}

/** The axes of a chart of days, and a column to tap for each day. */
export function DayChartFrame({ summary, dates, ticks, draw, onPick }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [low = 0, high = 1] = [ticks[0], ticks[ticks.length - 1]];
  const floor = HEIGHT - EDGE.bottom;
  const dayWidth = (width - EDGE.left) / dates.length;
  const x = (index: number): number => EDGE.left + (index + 0.5) * dayWidth;
  const y = (value: number): number => floor - ((value - low) / (high - low)) * (floor - EDGE.top);
  const { fontFamily, fontSize } = typography.note;
  const font = { fontFamily, fontSize, fill: palette.muted };
  const labelEvery = DAYS_PER_LABEL * (dayWidth * DAYS_PER_LABEL < LABEL_WIDTH ? 2 : 1);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={EDGE.left} x2={width} y1={y(tick)} y2={y(tick)} stroke={palette.line} />
              <SvgText {...font} x={EDGE.left - 6} y={y(tick) + 4} textAnchor="end">
                {tick}
              </SvgText>
            </G>
          ))}
          {dates.map((date, index) => {
            const fromEnd = dates.length - 1 - index;
            return fromEnd % labelEvery ? null : (
              <G key={date}>
                <Line x1={x(index)} x2={x(index)} y1={floor} y2={floor + 5} stroke={palette.edge} />
                <SvgText
                  {...font}
                  x={fromEnd ? x(index) : width}
                  y={HEIGHT - 5}
                  textAnchor={fromEnd ? 'middle' : 'end'}
                >
                  {dateText(date, 'dayMonth')}
                </SvgText>
              </G>
            );
          })}
          {draw({ x, y, dayWidth })}
        </Svg>
      )}
      {/* A shortcut for a finger. The list of days is the full-sized, spoken way to the same sheet. */}
      <View aria-hidden style={styles.columns}>
        {dates.map((date) => (
          <Pressable
            key={date}
            tabIndex={-1}
            testID={`chart-day-${date}`}
            onPress={singleTap(() => onPick(date))}
            style={({ pressed }) => [styles.column, pressed && styles.pressed]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { height: HEIGHT },
  columns: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: EDGE.left,
    flexDirection: 'row',
  },
  column: { flex: 1 },
  pressed: { opacity: 0.25, backgroundColor: palette.edge },
}));
