import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyBars } from '@/components/running/WeeklyBars';
import { Card } from '@/components/ui';
import type { DayContext } from '@/domain/day/types';
import { liftingByWeek } from '@/domain/lifting/seasonLoad';
import { seasonSpan, seasonWeeks } from '@/domain/running/seasonVolume';
import { fromKg, toKg } from '@/domain/units/units';
import { useUnits } from '@/hooks/useAthlete';
import { useLoadSpan } from '@/hooks/useLoadSpan';
import { weightText } from '@/i18n/phrases/measures';
import { volumeText, weeksText } from '@/i18n/phrases/plans';

import { OnceArrived } from '../welcome/OnceArrived';

export function SeasonCard({ context }: { context: DayContext }): ReactElement {
  const { records, today } = context;
  const { t } = useTranslation();
  const { distance: unit, weight } = useUnits();
  // A marathon block is longer than the months that are loaded at start.
  const span = seasonSpan(records, today) ?? { from: today, to: today };
  useLoadSpan(span);

  const volumes = seasonWeeks(records, today);
  const summary = t('plans.overview.weeksSummary', {
    weeks: weeksText(volumes.length),
    peak: volumeText(Math.max(0, ...volumes.map((week) => week.plannedKm)), unit),
    run: volumeText(
      volumes.reduce((sum, week) => sum + week.runKm, 0),
      unit,
    ),
  });
  const lifting = liftingByWeek(context, span.from, volumes.length);
  const peakKg = Math.max(0, ...lifting.map((week) => week.liftedKg + week.plannedKg));
  const peak = weightText(toKg(Math.round(fromKg(peakKg, weight)), weight), weight);
  return (
    <OnceArrived from={span.from}>
      <Card title={t('plans.overview.weeks')}>
        <WeeklyBars
          summary={`${summary} ${t('programs.chart.summary', { peak })}`}
          below={{
            unit: t('programs.chart.unit', { unit: t(`common.unit.${weight}`) }),
            hue: 'coral',
            bars: lifting.map((week) => ({
              value: fromKg(week.liftedKg, weight),
              faintValue: fromKg(week.plannedKg, weight),
            })),
          }}
          unit={unit}
          weeks={volumes.map(({ week, plannedKm, runKm }) => ({
            label: String(week ?? ''),
            km: plannedKm,
            blueKm: runKm,
          }))}
          labels={{ blue: t('plans.overview.run'), grey: t('plans.overview.planned') }}
        />
      </Card>
    </OnceArrived>
  );
}
