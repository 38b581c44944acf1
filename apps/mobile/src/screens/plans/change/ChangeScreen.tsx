import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { Button, Page } from '@/components/ui';
import { runPlanById } from '@/data/runPlans';
import { currentChoices, type Choices } from '@/domain/running/change';
import { hasRaced } from '@/domain/running/results';
import { useJournal, useToday } from '@/hooks/useAthlete';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { goBack } from '../../shell/goBack';
import type { Backdrop, GoalAnswers } from '../form/answers';
import { FormFault } from '../form/FormFault';
import { resolverFor } from '../form/resolver';
import { WrongClockNotice } from '../WrongClockNotice';
import { answersFor, changedChoices, PARTS, rulesFor, type Part } from './changeAnswers';
import { ChangePreview, type Proposal } from './ChangePreview';
import { PartFields } from './PartFields';
import { tryChange } from './saveChange';

interface Props extends Backdrop {
  asked: Part;
  current: Choices;
}

function ChangeForm({ asked, current, ...backdrop }: Props): ReactElement {
  const { t } = useTranslation();
  // Once the race is run, the only change left is the next one.
  const [part] = useState(
    hasRaced(backdrop.journal, current.race, backdrop.today) ? 'next' : asked,
  );
  const [filled] = useState(() => answersFor(part, current, backdrop));
  const [proposal, setProposal] = useState<Proposal>();
  const form = useForm<GoalAnswers>({
    defaultValues: filled,
    resolver: resolverFor((answers) => rulesFor(part, answers, backdrop)),
  });
  const guard = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const preview = form.handleSubmit((answers) => {
    const choices = changedChoices(answers, filled, current, backdrop);
    setProposal({ choices, outcome: tryChange(choices) });
  });

  function onSaved(): void {
    setProposal(undefined);
    guard.leave(goBack);
  }

  const dock = (
    <>
      <FormFault {...backdrop} />
      <Button label={t('plans.change.preview')} onPress={() => void preview()} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Page title={t(`plans.change.${part}`)} onBack={goBack} dock={dock}>
        <WrongClockNotice />
        <PartFields part={part} {...backdrop} />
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
  const backdrop = { journal: useJournal(), today: useToday() };
  const asked = PARTS.find((name) => name === part);
  const current = currentChoices(backdrop.journal, runPlanById, backdrop.today);
  if (!asked || !current) return <Redirect href="/plans" />;
  return <ChangeForm key={asked} asked={asked} current={current} {...backdrop} />;
}
