import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fromKm, type DistanceUnit } from '@/domain/units/units';
import { usePalette } from '@/theme';

import { BarChart, type Bar } from '../charts/BarChart';
import { Column, Row, Txt } from '../ui';

interface Props {
  summary: string;
  unit: DistanceUnit;
  /** Each week's whole distance, and the part of it that is drawn in blue. Weeks count from 1 unless labelled. */
  weeks: readonly { km: number; blueKm: number; label?: string }[];
  below?: ComponentProps<typeof BarChart>['below'];
  labels: Record<(typeof HUES)[number], string>;
}

const HUES = ['blue', 'grey'] as const;

export function WeeklyBars({ summary, unit, weeks, labels, below }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const bars = weeks.map(({ km, blueKm, label }, index): Bar => ({
    label: label ?? String(index + 1),
    value: fromKm(blueKm, unit),
    top: { value: fromKm(Math.max(0, km - blueKm), unit), hue: 'grey' },
  }));
  const axis = t('plans.chart.unit', { unit: t(`common.unit.${unit}`) });
  return (
    <Column gap="sm">
      <BarChart summary={summary} unit={axis} bars={bars} below={below} />
      <Row aria-hidden wrap gap="lg">
        {HUES.map((hue) => (
          <Row key={hue} gap="xs">
            <View style={[styles.swatch, { backgroundColor: palette[hue].mark }]} />
            <Txt as="note">{labels[hue]}</Txt>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
