import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { isOnSide, type DayPoint } from '@/domain/recovery/history';
import { usePalette } from '@/theme';

import { ChartKey } from '../charts/ChartKey';
import { dotsPath, pathThrough, ticksAround, splitAtGaps } from '../charts/geometry';
import { DayChartFrame, type ChartProps, type ChartScale } from './DayChartFrame';

const BAND_OPACITY = 0.18;

interface Props extends ChartProps {
  points: readonly DayPoint[];
  /** Points on this side of their range are marked. */
  worseSide: 'below' | 'above';
  /** How many of the value's units make one on the axis: 60 for minutes drawn as hours. */
  perUnit?: number;
}

/** A line of readings over the range that each was measured against. */
export function RangeChart({ points, worseSide, perUnit = 1, ...chart }: Props): ReactElement {
  const { blue, red } = usePalette();
  const drawn = points.flatMap(({ value, range }) => [value, range?.low, range?.high]);

  function draw({ x, y: yOfUnit, dayWidth }: ChartScale): ReactElement {
    const y = (value: number): number => yOfUnit(value / perUnit);
    const spots = points.map(({ value }, i) =>
      value === undefined ? value : ([x(i), y(value)] as const),
    );
    const lines = splitAtGaps(spots);
    const marked = points.flatMap((point, i) => (isOnSide(worseSide, point) ? [spots[i]!] : []));
    const bands = splitAtGaps(points.map(({ range }, i) => range && { ...range, at: x(i) })).map(
      (run) => {
        const edge = (side: 'low' | 'high'): [number, number][] =>
          run.flatMap((day, i): [number, number][] => [
            [day.at - (i === 0 ? dayWidth / 2 : 0), y(day[side])],
            [day.at + (i === run.length - 1 ? dayWidth / 2 : 0), y(day[side])],
          ]);
        return `${pathThrough([...edge('high'), ...edge('low').reverse()])}Z`;
      },
    );
    return (
      <>
        <Path d={bands.join('')} fill={blue.mark} fillOpacity={BAND_OPACITY} />
        <Path
          d={lines.map(pathThrough).join('')}
          fill="none"
          stroke={blue.mark}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={dotsPath(lines.flat(), 2)} fill={blue.mark} />
        <Path d={dotsPath(marked, 3.5)} fill={red.mark} />
      </>
    );
  }

  return (
    <DayChartFrame
      {...chart}
      dates={points.map(({ date }) => date)}
      ticks={ticksAround(drawn.flatMap((value) => (value ? value / perUnit : [])))}
      draw={draw}
    />
  );
}

export function RangeKey({ range }: { range: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChartKey
      entries={[
        { label: range, hue: 'blue', opacity: BAND_OPACITY },
        { label: t('recovery.history.worse'), hue: 'red' },
      ]}
    />
  );
}
