import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { isOnSide, type DayPoint } from '@/domain/recovery/history';
import { radius, themedStyles, usePalette } from '@/theme';

import { Row, Txt } from '../ui';
import { pathThrough, ticksAround, splitAtGaps } from './chartGeometry';
import { DayChartFrame, type ChartProps, type ChartScale } from './DayChartFrame';

const BAND_OPACITY = 0.18;

interface Props extends ChartProps {
  points: readonly DayPoint[];
  /** Points on this side of their range are marked. */
  worseSide: 'below' | 'above';
  /** How many of the value's units make one on the axis: 60 for minutes drawn as hours. */
  perUnit?: number;
  lineLabel: string;
  bandLabel: string;
}

/** A line of readings over the range that each was measured against. */
export function RangeChart(props: Props): ReactElement {
  const { points, worseSide, perUnit = 1, lineLabel, bandLabel, ...chart } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const drawn = points.flatMap(({ value, range }) => [value, range?.low, range?.high]);

  function draw({ x, y: yOfUnit, dayWidth }: ChartScale): ReactElement {
    const y = (value: number): number => yOfUnit(value / perUnit);
    const lines = splitAtGaps(
      points.map(({ value }, i) => (value === undefined ? value : ([x(i), y(value)] as const))),
    );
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
        <Path d={bands.join('')} fill={palette.blue.mark} fillOpacity={BAND_OPACITY} />
        <Path
          d={lines.map(pathThrough).join('')}
          fill="none"
          stroke={palette.blue.mark}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map((point, index) => {
          const isWorse = isOnSide(worseSide, point);
          return point.value === undefined ? null : (
            <Circle
              key={point.date}
              cx={x(index)}
              cy={y(point.value)}
              r={isWorse ? 4 : 2.5}
              fill={palette[isWorse ? 'red' : 'blue'].mark}
            />
          );
        })}
      </>
    );
  }

  return (
    <>
      <DayChartFrame
        {...chart}
        dates={points.map(({ date }) => date)}
        ticks={ticksAround(drawn.flatMap((value) => (value ? value / perUnit : [])))}
        draw={draw}
      />
      <Row wrap gap="md">
        <Row gap="xs">
          <View style={styles.lineKey} />
          <Txt as="note">{lineLabel}</Txt>
        </Row>
        <Row gap="xs">
          <View style={styles.bandKey} />
          <Txt as="note">{bandLabel}</Txt>
        </Row>
        {points.some((point) => isOnSide(worseSide, point)) && (
          <Row gap="xs">
            <View style={styles.markKey} />
            <Txt as="note">{t(`recovery.history.marked.${worseSide}`)}</Txt>
          </Row>
        )}
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  lineKey: { width: 14, height: 3, borderRadius: radius.pill, backgroundColor: palette.blue.mark },
  markKey: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.red.mark },
  bandKey: { width: 14, height: 10, opacity: BAND_OPACITY, backgroundColor: palette.blue.mark },
}));
