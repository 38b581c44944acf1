import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { usePalette } from '@/theme';

interface Props {
  /** Null where there is no value. */
  values: readonly (number | null)[];
  /** The text alternative. */
  summary: string;
}

const [WIDTH, HEIGHT, INSET] = [112, 40, 4];
/** The height spans at least this share of the value, so that noise does not look like a trend. */
const MIN_RANGE = 0.15;

export function Sparkline({ values, summary }: Props): ReactElement {
  const palette = usePalette();
  const known = values.filter((value) => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const range = Math.max(high - low, high * MIN_RANGE);
  const points = values.flatMap((value, index) => {
    if (value === null) return [];
    const x = INSET + (index / (values.length - 1)) * (WIDTH - 2 * INSET);
    return { x, y: HEIGHT / 2 - ((value - (low + high) / 2) / range) * (HEIGHT - 2 * INSET) };
  });
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Line x1={0} x2={WIDTH} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={palette.line} />
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.coral.mark}
          strokeWidth={1.5}
        />
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={2.5} fill={palette.coral.mark} />
        ))}
      </Svg>
    </View>
  );
}
