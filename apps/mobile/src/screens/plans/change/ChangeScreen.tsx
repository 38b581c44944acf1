import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { Button, Page } from '@/components/ui';
import { runPlanById } from '@/data/runPlans';
import { currentChoices, type PlanChoices } from '@/domain/running/changePlan';
import { hasRaced } from '@/domain/running/results';
import { useRecords, useToday } from '@/hooks/useAthlete';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { goBack } from '../../shell/goBack';
import type { FormContext, GoalAnswers } from '../form/answers';
import { FormErrorSummary } from '../form/FormErrorSummary';
import { resolverFor } from '../form/resolver';
import { WrongClockNotice } from '../WrongClockNotice';
import {
  answersFor,
  changedChoices,
  PLAN_SECTIONS,
  rulesFor,
  type PlanSection,
} from './changeAnswers';
import { ChangePreview, type Proposal } from './ChangePreview';
import { SectionFields } from './SectionFields';
import { previewChange } from './saveChange';

interface Props extends FormContext {
  asked: PlanSection;
  current: PlanChoices;
}

function ChangeForm({ asked, current, ...formContext }: Props): ReactElement {
  const { t } = useTranslation();
  // Once the race is run, the only change left is the next one.
  const [part] = useState(
    current.race && hasRaced(formContext.records, current.race, formContext.today) ? 'next' : asked,
  );
  const [filled] = useState(() => answersFor(part, current, formContext));
  const [proposal, setProposal] = useState<Proposal>();
  const form = useForm<GoalAnswers>({
    defaultValues: filled,
    resolver: resolverFor((answers) => rulesFor(part, answers, formContext)),
  });
  const guard = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const preview = form.handleSubmit((answers) => {
    const choices = changedChoices(answers, filled, current, formContext);
    setProposal({ choices, outcome: previewChange(choices) });
  });

  function onSaved(): void {
    setProposal(undefined);
    guard.leave(goBack);
  }

  const bottomBar = (
    <>
      <FormErrorSummary {...formContext} />
      <Button label={t('plans.change.preview')} onPress={() => void preview()} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Page title={t(`plans.change.${part}`)} onBack={goBack} bottomBar={bottomBar}>
        <WrongClockNotice />
        <SectionFields part={part} {...formContext} />
      </Page>
      {proposal && (
        <ChangePreview
          {...proposal}
          current={current}
          onClose={() => setProposal(undefined)}
          onSaved={onSaved}
        />
      )}
      <DiscardSheet guard={guard} />
    </FormProvider>
  );
}

export function ChangeScreen(): ReactElement {
  const { part } = useLocalSearchParams<{ part: string }>();
  const formContext = { records: useRecords(), today: useToday() };
  const asked = PLAN_SECTIONS.find((name) => name === part);
  const current = currentChoices(formContext.records, runPlanById, formContext.today);
  if (!asked || !current) return <Redirect href="/plans" />;
  return <ChangeForm key={asked} asked={asked} current={current} {...formContext} />;
}
