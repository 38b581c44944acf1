import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { usePalette, type HueName } from '@/theme';

import { Column, Txt } from '../ui';
import { barPath } from './geometry';
import { AxisLabel, Grid, Plot } from './Plot';

export interface Bar {
  value: number;
  /** Drawn under the bar, where there is room. */
  label: string;
  hue?: HueName;
  /** Drawn paler: a week that is still to come, say. */
  faint?: boolean;
  /** A second amount stacked on top, in its own hue. */
  top?: { value: number; hue: HueName };
}

interface Props {
  /** The text alternative: what the chart shows, with its figures. */
  summary: string;
  /** Names the axis: "km a week". */
  unit: string;
  bars: readonly Bar[];
  height?: number;
  /** A second measure of the same bars, hanging below their labels on a scale of its own. */
  below?: { unit: string; hue: HueName; bars: readonly { value: number; faintValue: number }[] };
}

const MAX_LABELS = 7;
const MAX_BAR_WIDTH = 32;
const FAINT_OPACITY = 0.4;
/** Room for a figure on the outermost line, for the row of labels, and for one digit. */
const [MARGIN, LABEL_HEIGHT, DIGIT_WIDTH] = [8, 26, 8];

/** The smallest round figure, with a round half, that is at least `peak`. */
function axisTop(peak: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(peak, 2)));
  const steps = magnitude === 1 ? [2, 4, 6, 8] : [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8];
  return (steps.find((step) => step * magnitude >= peak) ?? 10) * magnitude;
}

interface Block {
  path: string;
  hue: HueName;
  faint?: boolean;
}

/** One path for all the blocks of a colour. */
function Blocks({ blocks }: { blocks: readonly Block[] }): ReactElement[] {
  const palette = usePalette();
  const joined = new Map<string, Block>();
  for (const block of blocks) {
    const key = `${block.hue}${block.faint ? ' faint' : ''}`;
    joined.set(key, { ...block, path: (joined.get(key)?.path ?? '') + block.path });
  }
  return [...joined].map(([key, { path, hue, faint }]) => (
    <Path key={key} d={path} fill={palette[hue].mark} fillOpacity={faint ? FAINT_OPACITY : 1} />
  ));
}

export function BarChart({ summary, unit, bars, height = 110, below }: Props): ReactElement {
  const most = axisTop(Math.max(0, ...bars.map((bar) => bar.value + (bar.top?.value ?? 0))));
  const hanging = below?.bars ?? [];
  const deepest = axisTop(Math.max(0, ...hanging.map((bar) => bar.value + bar.faintValue)));
  const floor = MARGIN + height;
  const y = (value: number): number => floor - (value / most) * height;
  const yBelow = (value: number): number => floor + LABEL_HEIGHT + ((value / deepest) * height) / 2;
  const left = (String(Math.max(most, deepest)).length + 1) * DIGIT_WIDTH;
  const labelWidth = Math.max(1, ...bars.map(({ label }) => label.length)) * DIGIT_WIDTH;

  function draw(width: number): ReactElement {
    const slot = (width - left) / bars.length;
    const x = (index: number): number => left + (index + 0.5) * slot;
    const bar = (index: number, base: number, tip: number, isOutermost = true): string =>
      barPath(x(index), Math.min(slot * 0.72, MAX_BAR_WIDTH), base, tip, isOutermost);
    const blocks: Block[] = [];
    bars.forEach(({ value, hue = 'blue', faint, top }, index) => {
      blocks.push({ hue, faint, path: bar(index, floor, y(value), !top?.value) });
      if (top)
        blocks.push({ hue: top.hue, faint, path: bar(index, y(value), y(value + top.value)) });
    });
    below?.bars.forEach(({ value, faintValue }, index) => {
      const [base, joint, tip] = [yBelow(0), yBelow(value), yBelow(value + faintValue)];
      blocks.push({ hue: below.hue, path: bar(index, base, joint, !faintValue) });
      blocks.push({ hue: below.hue, faint: true, path: bar(index, joint, tip) });
    });
    const labelEvery = Math.ceil(Math.max(bars.length / MAX_LABELS, labelWidth / slot));
    return (
      <>
        <Grid ticks={[0, most / 2, most]} y={y} left={left} right={width} />
        {below && <Grid ticks={[0, deepest]} y={yBelow} left={left} right={width} />}
        <Blocks blocks={blocks} />
        {bars.map(({ label }, index) =>
          index % labelEvery ? null : (
            <AxisLabel key={index} x={Math.min(x(index), width - labelWidth / 2)} y={floor + 17}>
              {label}
            </AxisLabel>
          ),
        )}
      </>
    );
  }

  return (
    <Column accessible role="img" aria-label={summary} gap="xs">
      <Txt as="note">{unit}</Txt>
      <Plot height={below ? yBelow(deepest) + MARGIN : yBelow(0)} draw={draw} />
    </Column>
  );
}
