import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanPreview } from '@/domain/builder/preview';
import { longKmInWeek, weeklyKmOf } from '@/domain/running/volume';
import type { DistanceUnit } from '@/domain/units/units';
import { volumeText, weeksText } from '@/i18n/phrases/plans';

import { WeeklyBars } from './WeeklyBars';

interface Props {
  preview: PlanPreview;
  unit: DistanceUnit;
}

/** A bar for each week of a plan, with its long run at the foot. The lead-in's have no number. */
export function VolumeChart({ preview: { weeks: plan, leadIn }, unit }: Props): ReactElement {
  const { t } = useTranslation();
  const weeks = weeklyKmOf(plan);
  const summary = t(
    plan.phases.includes('taper') ? 'plans.chart.summary' : 'plans.chart.baseSummary',
    {
      weeks: weeksText(plan.weeks),
      first: volumeText(weeks[0] ?? 0, unit),
      peak: volumeText(Math.max(...weeks), unit),
      last: volumeText(weeks.findLast((km) => km > 0) ?? 0, unit),
    },
  );
  return (
    <WeeklyBars
      summary={summary}
      unit={unit}
      weeks={weeks.map((km, index) => ({
        km,
        blueKm: longKmInWeek(plan, index + 1),
        label: index < leadIn ? '' : String(index + 1 - leadIn),
      }))}
      labels={{ blue: t('plans.chart.longRun'), grey: t('plans.chart.otherRuns') }}
    />
  );
}
