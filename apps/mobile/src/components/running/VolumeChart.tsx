import type { RunPlanTemplate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { totalKm } from '@/domain/running/runs';
import { runsInWeek, weeklyKmOf } from '@/domain/running/volume';
import { fromKm, type DistanceUnit } from '@/domain/units/units';
import { volumeText, weeksText } from '@/i18n/phrases/plans';

import { BarChart, type Bar } from '../charts/BarChart';
import { Column } from '../ui';
import { ChartKey } from './ChartKey';

interface Props {
  plan: RunPlanTemplate;
  unit: DistanceUnit;
}

/** A bar for each week of a plan, with its long run at the foot. */
export function VolumeChart({ plan, unit }: Props): ReactElement {
  const { t } = useTranslation();
  const weeks = weeklyKmOf(plan);
  const bars = weeks.map((km, index): Bar => {
    const longKm = totalKm(runsInWeek(plan, index + 1).filter((run) => run.type === 'long'));
    return {
      label: String(index + 1),
      value: fromKm(longKm, unit),
      top: { value: fromKm(km - longKm, unit), hue: 'grey' },
    };
  });
  const summary = t('plans.chart.summary', {
    weeks: weeksText(plan.weeks),
    first: volumeText(weeks[0] ?? 0, unit),
    peak: volumeText(Math.max(...weeks), unit),
    last: volumeText(weeks.at(-1) ?? 0, unit),
  });
  return (
    <Column gap="tight">
      <BarChart
        summary={summary}
        unit={t('plans.chart.unit', { unit: t(`common.unit.${unit}`) })}
        bars={bars}
      />
      <ChartKey blue={t('plans.chart.longRun')} grey={t('plans.chart.otherRuns')} />
    </Column>
  );
}
