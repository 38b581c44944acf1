import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { DayPoint } from '@/domain/recovery/history';
import { BAND_SCORES, bandOf } from '@/domain/recovery/score';
import { usePalette } from '@/theme';

import { DayChartFrame, type ChartProps } from './DayChartFrame';
import { BAND_STYLE } from './recoveryStyle';

/** The grid lines are the edges of the bands, so a bar's height tells its band without colour. */
const TICKS = [0, BAND_SCORES.red.max, BAND_SCORES.green.min, 100];
/** A score of 0 must not look like a gap. */
const SHORTEST_BAR = 3;

export function ScoreChart(props: ChartProps & { points: readonly DayPoint[] }): ReactElement {
  const { points, ...chart } = props;
  const palette = usePalette();
  return (
    <DayChartFrame
      {...chart}
      dates={points.map(({ date }) => date)}
      ticks={TICKS}
      draw={({ x, y, dayWidth }) =>
        points.map(({ date, value }, index) => {
          if (value === undefined) return null;
          const height = Math.max(SHORTEST_BAR, y(0) - y(value));
          return (
            <Rect
              key={date}
              x={x(index) - dayWidth * 0.35}
              y={y(0) - height}
              width={dayWidth * 0.7}
              height={height}
              rx={2}
              fill={palette[BAND_STYLE[bandOf(value)].hue].mark}
            />
          );
        })
      }
    />
  );
}
