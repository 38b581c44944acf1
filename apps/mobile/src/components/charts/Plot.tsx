import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { size, spacing, typography, usePalette } from '@/theme';

/** The page's margins, and a card's padding and border. */
const AROUND_A_CHART = 2 * (2 * spacing.lg + 1);

interface PlotProps extends ViewProps {
  height: number;
  draw: (width: number) => ReactNode;
}

/** A drawing as wide as its place. It expects a card's width, so there it is drawn only once. */
export function Plot({ height, draw, children, ...view }: PlotProps): ReactElement {
  const expected = Math.min(useWindowDimensions().width, size.column) - AROUND_A_CHART;
  const [width, setWidth] = useState(Math.round(expected));
  return (
    <View
      {...view}
      style={{ height }}
      // A hidden tab measures as 0.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(Math.round(layout.width))
      }
    >
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        {draw(width)}
      </Svg>
      {children}
    </View>
  );
}

interface LabelProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  children: string | number;
}

export function AxisLabel({ anchor = 'middle', ...label }: LabelProps): ReactElement {
  const { fontFamily, fontSize } = typography.note;
  const { muted } = usePalette();
  return (
    <SvgText
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={muted}
      textAnchor={anchor}
      {...label}
    />
  );
}

interface GridProps {
  ticks: readonly number[];
  y: (value: number) => number;
  left: number;
  right: number;
}

/** A line across for each tick, with its figure at the left. */
export function Grid({ ticks, y, left, right }: GridProps): ReactElement {
  const { line } = usePalette();
  return (
    <>
      <Path d={ticks.map((tick) => `M${left} ${y(tick)}H${right}`).join('')} stroke={line} />
      {ticks.map((tick) => (
        <AxisLabel key={tick} x={left - 6} y={y(tick) + 4} anchor="end">
          {tick}
        </AxisLabel>
      ))}
    </>
  );
}
