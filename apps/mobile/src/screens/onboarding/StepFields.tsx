import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Txt } from '@/components/ui';

import type { Backdrop } from '../plans/form/answers';
import { DayFields } from '../plans/form/DayFields';
import { PlanChooser } from '../plans/form/PlanChooser';
import { LiftsPerWeekField, ProgramFields } from '../plans/form/ProgramFields';
import { LiveOutlook, RaceFields } from '../plans/form/RaceFields';
import { ResultFields } from '../plans/form/ResultFields';
import { RunningNowFields } from '../plans/form/RunningNowFields';
import { HealthAccessCard } from '../readings/HealthAccessCard';
import { BestLiftFields } from './BestLiftFields';
import { BuildSummary } from './BuildSummary';
import { ProfileFields } from './ProfileFields';
import type { SignUpStep } from './signUpRules';
import { UnitFields } from './UnitFields';

export function StepFields({ step, ...backdrop }: Backdrop & { step: SignUpStep }): ReactElement {
  const { t } = useTranslation();
  switch (step) {
    case 'profile':
      return (
        <>
          <UnitFields />
          <ProfileFields />
        </>
      );
    case 'race':
      return (
        <>
          <RaceFields {...backdrop} />
          <Card title={t('plans.result.title')}>
            <Txt ink="muted">{t('plans.result.why')}</Txt>
            <ResultFields />
          </Card>
          <LiveOutlook {...backdrop} />
        </>
      );
    case 'running':
      return (
        <>
          <RunningNowFields />
          <PlanChooser {...backdrop} />
          <DayFields {...backdrop} />
        </>
      );
    case 'lifting':
      return (
        <>
          <ProgramFields />
          <LiftsPerWeekField {...backdrop} />
          <BestLiftFields />
        </>
      );
    case 'health':
      return (
        <>
          <HealthAccessCard />
          <BuildSummary {...backdrop} />
        </>
      );
  }
}
