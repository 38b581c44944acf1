import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { DayPoint } from '@/domain/recovery/history';
import { BAND_SCORES, bandOf } from '@/domain/recovery/score';
import { usePalette } from '@/theme';

import { barPath } from '../charts/geometry';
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
        (['red', 'yellow', 'green'] as const).map((band) => {
          const bars = points.map(({ value }, index) =>
            value !== undefined && bandOf(value) === band
              ? barPath(x(index), dayWidth * 0.7, y(0), Math.min(y(value), y(0) - SHORTEST_BAR))
              : '',
          );
          return <Path key={band} d={bars.join('')} fill={palette[BAND_STYLE[band].hue].mark} />;
        })
      }
    />
  );
}
