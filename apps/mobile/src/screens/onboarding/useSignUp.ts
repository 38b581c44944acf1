import { useState } from 'react';

import { useRecords, useToday } from '@/hooks/useAthlete';
import { useRegionUnits } from '@/hooks/useRegionUnits';
import { buildProblemText } from '@/i18n/phrases/calendar';
import { useAccount } from '@/store/account';
import { saveEdits } from '@/store/records';
import { readLocal, writeLocal } from '@/store/local';
import { showToast } from '@/store/toast';

import type { FormContext } from '../plans/form/answers';
import { firstAnswers, type SignUpAnswers } from './signUpAnswers';
import { firstBuild, firstUnfinishedStep, STEPS, type SignUpStep } from './signUpRules';

const KEY = 'onboarding';

export interface SignUpProgress {
  step: SignUpStep;
  answers: SignUpAnswers;
}

export const saveProgress = (progress: SignUpProgress): void => void writeLocal(KEY, progress);

/** The answers as last typed. At midnight a step can close before it has submitted them. */
export const latestAnswers = (submitted: SignUpAnswers): SignUpAnswers => ({
  ...submitted,
  ...readLocal<SignUpProgress>(KEY)?.answers,
});

export async function saveAthlete(answers: SignUpAnswers, formContext: FormContext): Promise<void> {
  const { userId, email } = useAccount.getState();
  if (!userId) return;
  const now = new Date().toISOString();
  const built = firstBuild(answers, formContext, { userId, email: email ?? '', now });
  if (!built.ok) showToast({ message: buildProblemText(built.problem), failure: true });
  else if (await saveEdits(built.edits)) await writeLocal(KEY, undefined);
}

export interface SignUp extends SignUpProgress {
  formContext: FormContext;
  goTo: (place: SignUpProgress) => void;
}

/** Where the athlete is among the five steps, picked up from where they left off. */
export function useSignUp(): SignUp {
  const formContext = { records: useRecords(), today: useToday() };
  const units = useRegionUnits();
  const [{ step, answers }, setPlace] = useState((): SignUpProgress => ({
    step: readLocal<SignUpProgress>(KEY)?.step ?? 'profile',
    answers: latestAnswers(firstAnswers(units, formContext.today)),
  }));
  function goTo(place: SignUpProgress): void {
    saveProgress(place);
    setPlace(place);
  }
  const unfinished = firstUnfinishedStep(answers, formContext);
  const isAhead = STEPS.indexOf(step) > STEPS.indexOf(unfinished);
  return { step: isAhead ? unfinished : step, answers, formContext, goTo };
}
