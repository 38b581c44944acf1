import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import type { RunningProgress } from '@/domain/review/running';
import { dateText } from '@/i18n/phrases/dates';
import { clockText } from '@/i18n/phrases/measures';
import { spacing, usePalette } from '@/theme';

import { Column, Row, Txt } from '../ui';

const [HEIGHT, INSET] = [96, 8];
/** The height spans at least this share of the time, so that noise does not look like a trend. */
const MIN_RANGE = 0.04;

/** The predicted finish week by week, with the target as a dashed line. Faster is higher. */
export function FinishChart({
  predictions,
  targetSec,
}: Pick<RunningProgress, 'predictions' | 'targetSec'>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const times = predictions.map(({ timeSec }) => timeSec);
  const all = targetSec ? [...times, targetSec] : times;
  const [least, most] = [Math.min(...all), Math.max(...all)];
  const spare = Math.max(0, most * MIN_RANGE - (most - least)) / 2;
  const step = most > 3600 ? 60 : 10;
  const [top, bottom] = [
    Math.floor((least - spare) / step) * step,
    Math.ceil((most + spare) / step) * step,
  ];
  const yOf = (seconds: number): number =>
    INSET + ((seconds - top) / (bottom - top)) * (HEIGHT - 2 * INSET);
  const points = times.map((seconds, index) => ({
    x: INSET + (index / (times.length - 1)) * (width - 2 * INSET),
    y: yOf(seconds),
  }));
  const rule = (seconds: number) => ({ x1: 0, x2: width, y1: yOf(seconds), y2: yOf(seconds) });
  const summary = t('coaching.progress.chart', { times: times.map(clockText).join(', ') });
  return (
    <Row accessible role="img" aria-label={summary} align="flex-start">
      <View style={styles.axis}>
        {[top, bottom].map((seconds) => (
          <Txt key={seconds} as="note" maxFontSizeMultiplier={1}>
            {clockText(seconds)}
          </Txt>
        ))}
      </View>
      <Column grow gap="xs">
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
              <Line {...rule(top)} stroke={palette.line} />
              <Line {...rule(bottom)} stroke={palette.line} />
              {targetSec ? (
                <Line
                  {...rule(targetSec)}
                  stroke={palette.coral.mark}
                  strokeWidth={1.5}
                  strokeDasharray="5 4"
                />
              ) : null}
              <Polyline
                points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={palette.blue.mark}
                strokeWidth={2}
              />
              {points.map(({ x, y }) => (
                <Circle key={x} cx={x} cy={y} r={3} fill={palette.blue.mark} />
              ))}
            </Svg>
          )}
        </View>
        <View style={styles.dates}>
          {[predictions[0]!, predictions.at(-1)!].map(({ monday }) => (
            <Txt key={monday} as="note" maxFontSizeMultiplier={1}>
              {dateText(monday, 'dayMonth')}
            </Txt>
          ))}
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { height: HEIGHT },
  dates: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
