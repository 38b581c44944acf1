import { useState } from 'react';

import { useJournal, useToday } from '@/hooks/useAthlete';
import { useRegionUnits } from '@/hooks/useRegionUnits';
import { buildProblemText } from '@/i18n/phrases/calendar';
import { useAccount } from '@/store/account';
import { saveEdits } from '@/store/journal';
import { readLocal, writeLocal } from '@/store/local';
import { showToast } from '@/store/toast';

import type { Backdrop } from '../plans/form/answers';
import { firstAnswers, type SignUpAnswers } from './signUpAnswers';
import { firstBuild, firstUnfinishedStep, STEPS, type SignUpStep } from './signUpRules';

const KEY = 'onboarding';

export interface Place {
  step: SignUpStep;
  answers: SignUpAnswers;
}

export const keepPlace = (place: Place): void => void writeLocal(KEY, place);

/** The answers as last typed. Midnight can end a step before they are handed on. */
export const latestAnswers = (handedOn: SignUpAnswers): SignUpAnswers => ({
  ...handedOn,
  ...readLocal<Place>(KEY)?.answers,
});

export async function saveAthlete(answers: SignUpAnswers, backdrop: Backdrop): Promise<void> {
  const { userId, email } = useAccount.getState();
  if (!userId) return;
  const now = new Date().toISOString();
  const built = firstBuild(answers, backdrop, { userId, email: email ?? '', now });
  if (!built.ok) showToast({ message: buildProblemText(built.problem), failure: true });
  else if (await saveEdits(built.edits)) await writeLocal(KEY, undefined);
}

export interface SignUp extends Place {
  backdrop: Backdrop;
  goTo: (place: Place) => void;
}

/** Where the athlete is among the five steps, picked up from where they left off. */
export function useSignUp(): SignUp {
  const backdrop = { journal: useJournal(), today: useToday() };
  const units = useRegionUnits();
  const [{ step, answers }, setPlace] = useState((): Place => ({
    step: readLocal<Place>(KEY)?.step ?? 'profile',
    answers: latestAnswers(firstAnswers(units, backdrop.today)),
  }));
  function goTo(place: Place): void {
    keepPlace(place);
    setPlace(place);
  }
  const unfinished = firstUnfinishedStep(answers, backdrop);
  const isAhead = STEPS.indexOf(step) > STEPS.indexOf(unfinished);
  return { step: isAhead ? unfinished : step, answers, backdrop, goTo };
}
