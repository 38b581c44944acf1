import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing, themedStyles, usePalette, type HueName } from '@/theme';

import { Txt } from '../ui';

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

/** The smallest round figure, with a round half, that is at least `peak`. */
function axisTop(peak: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(peak, 2)));
  const steps = magnitude === 1 ? [2, 4, 6, 8] : [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];
  return (steps.find((step) => step * magnitude >= peak) ?? 10) * magnitude;
}

export function BarChart({ summary, unit, bars, height = 110, below }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const top = axisTop(Math.max(0, ...bars.map((bar) => bar.value + (bar.top?.value ?? 0))));
  const ticks = [top, top / 2, 0];
  const labelEvery = Math.ceil(bars.length / MAX_LABELS);
  const block = (value: number, hue: HueName): ReactElement => (
    <View style={{ height: (value / top) * height, backgroundColor: palette[hue].mark }} />
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Txt as="note">{unit}</Txt>
      <View style={styles.frame}>
        <View style={[styles.axis, below && styles.wideAxis, { height }]}>
          {ticks.map((tick) => (
            <Txt key={tick} as="note" maxFontSizeMultiplier={1} style={styles.tick}>
              {tick}
            </Txt>
          ))}
        </View>
        <View style={[styles.plot, { height }]}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.rule, { bottom: (tick / top) * height }]} />
          ))}
          {bars.map((bar, index) => (
            <View key={index} style={styles.slot}>
              <View style={[styles.bar, bar.faint && styles.faint]}>
                {bar.top && block(bar.top.value, bar.top.hue)}
                {block(bar.value, bar.hue ?? 'blue')}
              </View>
              {index % labelEvery === 0 && (
                <Txt as="note" center maxFontSizeMultiplier={1} style={styles.label}>
                  {bar.label}
                </Txt>
              )}
            </View>
          ))}
        </View>
      </View>
      {below && <HangingBars {...below} height={height / 2} />}
    </View>
  );
}

function HangingBars(props: NonNullable<Props['below']> & { height: number }): ReactElement {
  const { unit, hue, bars, height } = props;
  const styles = useStyles();
  const backgroundColor = usePalette()[hue].mark;
  const most = axisTop(Math.max(0, ...bars.map((bar) => bar.value + bar.faintValue)));
  return (
    <>
      <View style={[styles.frame, styles.belowLabels]}>
        <View style={[styles.axis, styles.wideAxis, { height }]}>
          {[0, most].map((tick) => (
            <Txt key={tick} as="note" maxFontSizeMultiplier={1} style={styles.tick}>
              {tick}
            </Txt>
          ))}
        </View>
        <View style={[styles.plot, { height }]}>
          {[0, height].map((bottom) => (
            <View key={bottom} style={[styles.rule, { bottom }]} />
          ))}
          {bars.map(({ value, faintValue }, index) => (
            <View key={index} style={[styles.slot, styles.hanging]}>
              <View style={[styles.bar, styles.turned]}>
                <View
                  style={[styles.faint, { height: (faintValue / most) * height, backgroundColor }]}
                />
                <View style={{ height: (value / most) * height, backgroundColor }} />
              </View>
            </View>
          ))}
        </View>
      </View>
      <Txt as="note" style={styles.lastLine}>
        {unit}
      </Txt>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { gap: spacing.md, paddingBottom: spacing.xl },
  frame: { flexDirection: 'row', gap: spacing.sm },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  wideAxis: { width: 34 },
  belowLabels: { marginTop: spacing.md },
  hanging: { justifyContent: 'flex-start' },
  turned: { transform: [{ scaleY: -1 }] },
  lastLine: { marginBottom: -spacing.xl },
  tick: { marginVertical: -8.5 },
  plot: { flex: 1, flexDirection: 'row' },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: palette.line },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '72%',
    maxWidth: 32,
    overflow: 'hidden',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  faint: { opacity: 0.4 },
  label: { position: 'absolute', bottom: -spacing.xl, width: 52 },
}));
