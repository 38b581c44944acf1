import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fromKm, type DistanceUnit } from '@/domain/units/units';

import { BarChart, type Bar } from '../charts/BarChart';
import { ChartKey } from '../charts/ChartKey';
import { Column } from '../ui';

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
  const bars = weeks.map(({ km, blueKm, label }, index): Bar => ({
    label: label ?? String(index + 1),
    value: fromKm(blueKm, unit),
    top: { value: fromKm(Math.max(0, km - blueKm), unit), hue: 'grey' },
  }));
  const axis = t('plans.chart.unit', { unit: t(`common.unit.${unit}`) });
  return (
    <Column gap="sm">
      <BarChart summary={summary} unit={axis} bars={bars} below={below} />
      <ChartKey
        entries={[
          ...HUES.map((hue) => ({ hue, label: labels[hue] })),
          ...(below ? [{ hue: below.hue, label: below.unit }] : []),
        ]}
      />
    </Column>
  );
}
