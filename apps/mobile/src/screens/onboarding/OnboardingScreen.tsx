import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { Button, Column, Page, ProgressBar, Row, Txt } from '@/components/ui';
import { signOut } from '@/store/account';

import { FormErrorSummary } from '../plans/form/FormErrorSummary';
import { resolverFor } from '../plans/form/resolver';
import type { SignUpAnswers } from './signUpAnswers';
import { rulesOf, STEPS } from './signUpRules';
import { StepFields } from './StepFields';
import { saveProgress, latestAnswers, saveAthlete, useSignUp, type SignUp } from './useSignUp';

/** Each step is a form over all the answers, and checks only its own. */
function StepForm({ step, answers, formContext, goTo }: SignUp): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => latestAnswers(answers));
  const form = useForm<SignUpAnswers>({
    defaultValues,
    resolver: resolverFor((typed) => rulesOf(step, typed, formContext)),
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const index = STEPS.indexOf(step);
  const [previous, following] = [STEPS[index - 1], STEPS[index + 1]];
  const back = previous && (() => goTo({ step: previous, answers: form.getValues() }));
  const next = form.handleSubmit((typed) =>
    following ? goTo({ step: following, answers: typed }) : saveAthlete(typed, formContext),
  );

  useEffect(() => {
    const keep = (): void => saveProgress({ step, answers: form.getValues() });
    keep();
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [form, step]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !previous) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goTo({ step: previous, answers: form.getValues() });
      return true;
    });
    return () => listener.remove();
  }, [form, goTo, previous]);

  const position = { step: index + 1, steps: STEPS.length };
  const bottomBar = (
    <>
      <FormErrorSummary {...formContext} />
      <Row>
        <Button
          kind="outline"
          label={t(back ? 'common.back' : 'onboarding.signOut')}
          onPress={back ?? (() => void signOut())}
        />
        <Button
          grow
          label={t(following ? 'common.next' : 'onboarding.finish')}
          busy={!following && isSubmitting}
          onPress={() => void next()}
        />
      </Row>
    </>
  );
  return (
    <FormProvider {...form}>
      <Page bottomBar={bottomBar}>
        <Row gap="md">
          <Column grow>
            <ProgressBar
              label={t('onboarding.progress', position)}
              share={position.step / position.steps}
            />
          </Column>
          <Txt as="label">{t('onboarding.count', position)}</Txt>
        </Row>
        <Column gap="xs">
          <Txt as="banner" role="heading" aria-level={1}>
            {t(`onboarding.${step}.title`)}
          </Txt>
          <Txt ink="muted">{t(`onboarding.${step}.why`)}</Txt>
        </Column>
        <StepFields step={step} {...formContext} />
      </Page>
    </FormProvider>
  );
}

export function OnboardingScreen(): ReactElement {
  const signUp = useSignUp();
  return <StepForm key={signUp.step} {...signUp} />;
}
