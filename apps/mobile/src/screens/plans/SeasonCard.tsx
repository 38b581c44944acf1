import type { CivilDate } from '@rlt/records';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, type Bar } from '@/components/charts/BarChart';
import { ChartKey } from '@/components/running/ChartKey';
import { Card } from '@/components/ui';
import type { Journal } from '@/domain/journal/journal';
import { seasonVolume } from '@/domain/running/seasonVolume';
import { plusDays } from '@/domain/time/civil';
import { fromKm } from '@/domain/units/units';
import { useUnits } from '@/hooks/useAthlete';
import { volumeText, weeksText } from '@/i18n/phrases/plans';
import { loadSpan } from '@/store/journal';

interface Props {
  journal: Journal;
  weekOne: CivilDate;
  weeks: number;
}

export function SeasonCard({ journal, weekOne, weeks }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  // A marathon block is longer than the months that are loaded at start.
  useEffect(() => {
    void loadSpan({ from: weekOne, to: plusDays(weekOne, weeks * 7 - 1) });
  }, [weekOne, weeks]);

  const volumes = seasonVolume(journal, weekOne, weeks);
  const bars = volumes.map(({ plannedKm, runKm }, index): Bar => ({
    label: String(index + 1),
    value: fromKm(runKm, unit),
    top: { value: fromKm(Math.max(0, plannedKm - runKm), unit), hue: 'grey' },
  }));
  const summary = t('plans.overview.weeksSummary', {
    weeks: weeksText(weeks),
    peak: volumeText(Math.max(0, ...volumes.map((week) => week.plannedKm)), unit),
    run: volumeText(
      volumes.reduce((sum, week) => sum + week.runKm, 0),
      unit,
    ),
  });
  return (
    <Card title={t('plans.overview.weeks')}>
      <BarChart
        summary={summary}
        unit={t('plans.chart.unit', { unit: t(`common.unit.${unit}`) })}
        bars={bars}
      />
      <ChartKey blue={t('plans.overview.run')} grey={t('plans.overview.planned')} />
    </Card>
  );
}
