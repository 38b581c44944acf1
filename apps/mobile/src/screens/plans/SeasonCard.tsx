import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyBars } from '@/components/running/WeeklyBars';
import { Card } from '@/components/ui';
import type { Journal } from '@/domain/journal/journal';
import { seasonSpan, seasonWeeks } from '@/domain/running/seasonVolume';
import { useUnits } from '@/hooks/useAthlete';
import { useSpan } from '@/hooks/useSpan';
import { volumeText, weeksText } from '@/i18n/phrases/plans';

interface Props {
  journal: Journal;
  today: CivilDate;
}

export function SeasonCard({ journal, today }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  // A marathon block is longer than the months that are loaded at start.
  useSpan(seasonSpan(journal, today) ?? { from: today, to: today });

  const volumes = seasonWeeks(journal, today);
  const summary = t('plans.overview.weeksSummary', {
    weeks: weeksText(volumes.length),
    peak: volumeText(Math.max(0, ...volumes.map((week) => week.plannedKm)), unit),
    run: volumeText(
      volumes.reduce((sum, week) => sum + week.runKm, 0),
      unit,
    ),
  });
  return (
    <Card title={t('plans.overview.weeks')}>
      <WeeklyBars
        summary={summary}
        unit={unit}
        weeks={volumes.map(({ week, plannedKm, runKm }) => ({
          label: String(week ?? ''),
          km: plannedKm,
          blueKm: runKm,
        }))}
        labels={{ blue: t('plans.overview.run'), grey: t('plans.overview.planned') }}
      />
    </Card>
  );
}
