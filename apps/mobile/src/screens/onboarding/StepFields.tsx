import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Txt } from '@/components/ui';

import { HistoryFields } from '../import/HistoryFields';
import type { FormContext } from '../plans/form/answers';
import { DayFields } from '../plans/form/DayFields';
import { MoreChoices } from '../plans/form/MoreChoices';
import { PlanChooser } from '../plans/form/PlanChooser';
import { LiftsPerWeekField, ProgramFields } from '../plans/form/ProgramFields';
import { LivePrediction, RaceFields } from '../plans/form/RaceFields';
import { ResultFields } from '../plans/form/ResultFields';
import { CurrentVolumeFields } from '../plans/form/CurrentVolumeFields';
import { HealthAccessCard } from '../readings/HealthAccessCard';
import { BestLiftFields } from './BestLiftFields';
import { BuildSummary } from './BuildSummary';
import { ProfileFields } from './ProfileFields';
import type { SignUpStep } from './signUpRules';
import { UnitFields } from './UnitFields';

export function StepFields({
  step,
  ...formContext
}: FormContext & { step: SignUpStep }): ReactElement {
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
          <RaceFields {...formContext} />
          <Card title={t('plans.result.title')}>
            <Txt ink="muted">{t('plans.result.why')}</Txt>
            <ResultFields />
          </Card>
          <LivePrediction {...formContext} />
        </>
      );
    case 'running':
      return (
        <>
          <HistoryFields holds="runs" />
          <CurrentVolumeFields />
          <PlanChooser {...formContext} />
          <DayFields {...formContext} />
          <MoreChoices {...formContext} />
        </>
      );
    case 'lifting':
      return (
        <>
          <ProgramFields />
          <LiftsPerWeekField {...formContext} />
          <HistoryFields holds="sets" />
          <BestLiftFields />
        </>
      );
    case 'health':
      return (
        <>
          <HealthAccessCard />
          <BuildSummary {...formContext} />
        </>
      );
  }
}
