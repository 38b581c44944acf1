import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyBars } from '@/components/running/WeeklyBars';
import { Card } from '@/components/ui';
import type { RecordSet } from '@/domain/records/recordSet';
import { seasonSpan, seasonWeeks } from '@/domain/running/seasonVolume';
import { useUnits } from '@/hooks/useAthlete';
import { useLoadSpan } from '@/hooks/useLoadSpan';
import { volumeText, weeksText } from '@/i18n/phrases/plans';

interface Props {
  records: RecordSet;
  today: CivilDate;
}

export function SeasonCard({ records, today }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  // A marathon block is longer than the months that are loaded at start.
  useLoadSpan(seasonSpan(records, today) ?? { from: today, to: today });

  const volumes = seasonWeeks(records, today);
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
