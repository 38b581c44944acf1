import type { CivilDate } from '@rlt/records';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

import { dateText } from '@/i18n/phrases/dates';
import { themedStyles } from '@/theme';

import { AxisLabel, Grid, Plot } from '../charts/Plot';
import { singleTap } from '../ui';

const SIZES = { full: { height: 140, bottom: 24 }, compact: { height: 76, bottom: 8 } };
const [TOP, LEFT] = [8, 28];
const DAYS_PER_LABEL = 7;
/** A week's width below this has no room for its date. */
const LABEL_WIDTH = 64;

export interface ChartScale {
  /** The middle of a day's column. */
  x: (index: number) => number;
  y: (value: number) => number;
  dayWidth: number;
}

export interface ChartProps {
  /** The text alternative. */
  summary: string;
  /** Low and without dates, for under another chart of the same days. */
  compact?: boolean;
  onPick: (date: CivilDate) => void;
}

interface Props extends ChartProps {
  dates: readonly CivilDate[];
  /** Lowest first; the first and the last are the ends of the axis. */
  ticks: readonly number[];
  draw: (scale: ChartScale) => ReactNode;
}

/** A shortcut for a finger. The list of days is the full-sized, spoken way to the same sheet. */
function DayPicker({ dates, onPick }: Pick<Props, 'dates' | 'onPick'>): ReactElement {
  const styles = useStyles();
  const area = useRef<View>(null);
  const [touched, setTouched] = useState(0);
  const percent = 100 / dates.length;

  function indexAt({ nativeEvent }: GestureResponderEvent): number {
    const { left = 0, width = 1 } = area.current?.getBoundingClientRect() ?? {};
    const index = Math.floor(((nativeEvent.pageX - left) / width) * dates.length);
    return Math.max(0, Math.min(dates.length - 1, index));
  }
  function pick(event: GestureResponderEvent): void {
    const date = dates[indexAt(event)];
    if (date) singleTap(() => onPick(date))(event);
  }

  return (
    <Pressable
      ref={area}
      aria-hidden
      tabIndex={-1}
      onPressIn={(event) => setTouched(indexAt(event))}
      onPress={pick}
      style={styles.days}
    >
      {({ pressed }) =>
        pressed && (
          <View style={[styles.pressed, { left: `${touched * percent}%`, width: `${percent}%` }]} />
        )
      }
    </Pressable>
  );
}

/** The axes of a chart of days, any of which can be tapped. */
export function DayChartFrame(props: Props): ReactElement {
  const { summary, compact, dates, ticks, draw, onPick } = props;
  const { height, bottom } = SIZES[compact ? 'compact' : 'full'];
  const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
  const floor = height - bottom;
  const y = (value: number): number => floor - ((value - low) / (high - low)) * (floor - TOP);

  function drawAll(width: number): ReactElement {
    const dayWidth = (width - LEFT) / dates.length;
    const x = (index: number): number => LEFT + (index + 0.5) * dayWidth;
    const labelEvery = DAYS_PER_LABEL * (dayWidth * DAYS_PER_LABEL < LABEL_WIDTH ? 2 : 1);
    return (
      <>
        <Grid ticks={compact ? [low, high] : ticks} y={y} left={LEFT} right={width} />
        {dates.map((date, index) => {
          const fromEnd = dates.length - 1 - index;
          return compact || fromEnd % labelEvery ? null : (
            <AxisLabel
              key={date}
              x={fromEnd ? x(index) : width}
              y={height - 6}
              anchor={fromEnd ? 'middle' : 'end'}
            >
              {dateText(date, 'dayMonth')}
            </AxisLabel>
          );
        })}
        {draw({ x, y, dayWidth })}
      </>
    );
  }

  return (
    <Plot accessible role="img" aria-label={summary} height={height} draw={drawAll}>
      <DayPicker dates={dates} onPick={onPick} />
    </Plot>
  );
}

const useStyles = themedStyles((palette) => ({
  days: { position: 'absolute', top: 0, right: 0, bottom: 0, left: LEFT },
  pressed: { flex: 1, opacity: 0.25, backgroundColor: palette.edge, pointerEvents: 'none' },
}));
