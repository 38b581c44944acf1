import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui';
import { runPlanById } from '@/data/runPlans';
import { PROGRESS_WEEKS } from '@/domain/review/running';
import { currentChoices } from '@/domain/running/changePlan';
import { plusDays } from '@/domain/time/civil';
import { useDayContext } from '@/hooks/useDay';
import { useLoadSpan } from '@/hooks/useLoadSpan';

import { RunningCard } from '../review/RunningCard';
import { goBack } from '../shell/goBack';
import { PacesCard } from './PacesCard';

export function PacesScreen(): ReactElement {
  const { t } = useTranslation();
  const { records, today } = useDayContext();
  useLoadSpan({ from: plusDays(today, -7 * PROGRESS_WEEKS), to: today });
  return (
    <Page title={t('plans.overview.paces')} onBack={goBack}>
      <PacesCard records={records} race={currentChoices(records, runPlanById, today)?.race} />
      <RunningCard brief records={records} date={today} />
    </Page>
  );
}
