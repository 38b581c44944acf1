import { derivedId, LIMITS, type CivilDate, type MainLift } from '@rlt/records';
import { z } from 'zod';

import { weightRule, integerRule } from '@/components/forms/fieldRules';
import { enroll, type BuildOutcome } from '@/domain/builder/enroll';
import { applyEdits, putRecord, type Edit } from '@/domain/records/recordSet';
import { estimateOneRepMax, startingMaxes } from '@/domain/lifting/maxes';
import { typedResultEdit } from '@/domain/running/results';
import { unitFields } from '@/domain/units/units';

import { typedResultOf, type FormContext } from '../plans/form/answers';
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
  formContext: FormContext,
): z.ZodRawShape {
  switch (step) {
    case 'profile':
      return profileRules(answers, formContext.today);
    case 'race':
      return raceRules(answers, formContext);
    case 'running':
      return runningRules(answers, formContext);
    case 'lifting':
      return {
        ...liftDayRules(answers, formContext),
        loads: z.object(byLift(() => weightRule(BEST_KG, answers.units.weight))),
        reps: z.object(byLift(() => integerRule(BEST_REPS))),
      };
    case 'health':
      return {};
  }
}

/** Answers can go stale between visits: a race date may have come too close. */
export const firstUnfinishedStep = (answers: SignUpAnswers, formContext: FormContext): SignUpStep =>
  STEPS.find((step) => !z.object(rulesOf(step, answers, formContext)).safeParse(answers).success) ??
  'health';

/** Null while the load or the reps cannot be read. */
export function oneRepMaxOf(answers: SignUpAnswers, lift: MainLift): number | null {
  const { data: kg } = weightRule(BEST_KG, answers.units.weight).safeParse(answers.loads[lift]);
  const { data: reps } = integerRule(BEST_REPS).safeParse(answers.reps[lift]);
  return kg && reps ? Math.min(LIMITS.loadKg.max, estimateOneRepMax(kg, reps)) : null;
}

export interface NewAccount {
  userId: string;
  email: string;
  /** An ISO instant. */
  now: string;
}

function athleteEdits(answers: SignUpAnswers, today: CivilDate, newcomer: NewAccount): Edit[] {
  const { userId: id, email, now: createdAt } = newcomer;
  const maxes = byLift((lift) => oneRepMaxOf(answers, lift) ?? 0);
  const result = typedResultOf(answers);
  return [
    putRecord('User', {
      id,
      email,
      createdAt,
      ...profileFrom(answers, today),
      ...unitFields(answers.units),
    }),
    ...startingMaxes(answers.program, maxes, today, answers.units.weight),
    ...(result ? [typedResultEdit({ ...result, date: answers.resultDate ?? today })] : []),
  ];
}

/** Every record of a new athlete, from answers that have passed all five steps. */
export function firstBuild(
  answers: SignUpAnswers,
  formContext: FormContext,
  newcomer: NewAccount,
): BuildOutcome {
  const { records, today } = formContext;
  const athlete = athleteEdits(answers, today, newcomer);
  const raceId = derivedId('Race', newcomer.userId, newcomer.now);
  const request = { ...choicesFrom(answers, formContext, raceId), today, builtAt: newcomer.now };
  const built = enroll(applyEdits(records, athlete), request);
  return built.ok ? { ...built, edits: [...athlete, ...built.edits] } : built;
}
