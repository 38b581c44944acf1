import { derivedId, LIMITS, type CivilDate, type MainLift } from '@rlt/records';
import { z } from 'zod';

import { weightRule, wholeRule } from '@/components/forms/fieldRules';
import { enroll, type BuildOutcome } from '@/domain/builder/enroll';
import { applyEdits, put, type Edit } from '@/domain/journal/journal';
import { estimateOneRepMax, startingMaxes } from '@/domain/lifting/maxes';
import { typedResultEdit } from '@/domain/running/results';
import { unitFields } from '@/domain/units/units';

import { typedResultOf, type Backdrop } from '../plans/form/answers';
import { choicesFrom, liftDayRules, raceRules, runningRules } from '../plans/form/goalRules';
import { profileFrom, profileRules } from './profile';
import { byLift, type SignUpAnswers } from './signUpAnswers';

export const STEPS = ['profile', 'race', 'running', 'lifting', 'health'] as const;
export type SignUpStep = (typeof STEPS)[number];

/** A best lift has some weight on it, and a set of over 15 reps says little about a 1RM. */
const BEST_KG = { ...LIMITS.loadKg, min: 1 };
const BEST_REPS = { min: 1, max: 15 };

export function rulesOf(
  step: SignUpStep,
  answers: SignUpAnswers,
  backdrop: Backdrop,
): z.ZodRawShape {
  switch (step) {
    case 'profile':
      return profileRules(answers, backdrop.today);
    case 'race':
      return raceRules(answers, backdrop);
    case 'running':
      return runningRules(answers, backdrop);
    case 'lifting':
      return {
        ...liftDayRules(answers, backdrop),
        loads: z.object(byLift(() => weightRule(BEST_KG, answers.units.weight))),
        reps: z.object(byLift(() => wholeRule(BEST_REPS))),
      };
    case 'health':
      return {};
  }
}

/** Answers can go stale between visits: a race date may have come too close. */
export const firstUnfinishedStep = (answers: SignUpAnswers, backdrop: Backdrop): SignUpStep =>
  STEPS.find((step) => !z.object(rulesOf(step, answers, backdrop)).safeParse(answers).success) ??
  'health';

/** Null while the load or the reps cannot be read. */
export function oneRepMaxOf(answers: SignUpAnswers, lift: MainLift): number | null {
  const { data: kg } = weightRule(BEST_KG, answers.units.weight).safeParse(answers.loads[lift]);
  const { data: reps } = wholeRule(BEST_REPS).safeParse(answers.reps[lift]);
  return kg && reps ? Math.min(LIMITS.loadKg.max, estimateOneRepMax(kg, reps)) : null;
}

export interface Newcomer {
  userId: string;
  email: string;
  /** An ISO instant. */
  now: string;
}

function athleteEdits(answers: SignUpAnswers, today: CivilDate, newcomer: Newcomer): Edit[] {
  const { userId: id, email, now: createdAt } = newcomer;
  const maxes = byLift((lift) => oneRepMaxOf(answers, lift) ?? 0);
  const result = typedResultOf(answers);
  return [
    put('User', {
      id,
      email,
      createdAt,
      ...profileFrom(answers, today),
      ...unitFields(answers.units),
    }),
    ...startingMaxes(answers.program, maxes, today, answers.units.weight),
    ...(result ? [typedResultEdit({ ...result, date: today })] : []),
  ];
}

/** Every record of a new athlete, from answers that have passed all five steps. */
export function firstBuild(
  answers: SignUpAnswers,
  backdrop: Backdrop,
  newcomer: Newcomer,
): BuildOutcome {
  const { journal, today } = backdrop;
  const athlete = athleteEdits(answers, today, newcomer);
  const raceId = derivedId('Race', newcomer.userId, newcomer.now);
  const request = { ...choicesFrom(answers, backdrop, raceId), today, builtAt: newcomer.now };
  const built = enroll(applyEdits(journal, athlete), request);
  return built.ok ? { ...built, edits: [...athlete, ...built.edits] } : built;
}
