import { derivedId } from '@rlt/records';
import type { z } from 'zod';

import { liftsPerWeekOf } from '@/domain/lifting/rotation';
import { longRunDayOf, type PlanChoices } from '@/domain/running/changePlan';
import { recentVolume } from '@/domain/running/recentVolume';
import { planStats } from '@/domain/running/volume';
import { currentEnrollment } from '@/domain/schedule/timeline';
import { unitsOf } from '@/domain/units/units';
import { clockText, distanceFigure } from '@/i18n/phrases/measures';

import { isSameRace, suggestedRaceDate, type FormContext, type GoalAnswers } from '../form/answers';
import { choicesFrom, liftDayRules, raceRules, runningRules } from '../form/goalRules';
import { ownWeekOf } from '../week/ownWeekAnswers';

/** The pages that change a plan. `next` is all of them, for the race after this one. */
export const PLAN_SECTIONS = ['race', 'running', 'lifting', 'workouts', 'days', 'next'] as const;
export type PlanSection = (typeof PLAN_SECTIONS)[number];

/** The form, filled with what the athlete is on now. */
export function answersFor(
  part: PlanSection,
  current: PlanChoices,
  { records, today }: FormContext,
): GoalAnswers {
  const { race, plan, liftProgram, preferences = {} } = current;
  const { swaps, routine, accessories, ownLegWork } = preferences;
  const units = unitsOf(records.User[0]);
  const { firstWeekKm, firstLongKm } = planStats(plan);
  const { weeklyKm = firstWeekKm, longestKm = firstLongKm } =
    recentVolume(records, today) ?? preferences;
  const distance = race?.distance ?? 'HM';
  const kept = part === 'next' ? undefined : race;
  return {
    units,
    noRace: part !== 'next' && !race,
    distance,
    raceDate: kept?.date ?? suggestedRaceDate(distance, { records, today }),
    targetTime: kept?.targetTimeSec ? clockText(kept.targetTimeSec) : '',
    planId: part === 'next' ? '' : plan.id,
    runs: preferences.runsPerWeek ?? 0,
    peakWish: preferences.peak ?? 'usual',
    resultDistance: distance,
    resultTime: '',
    weeklyDistance: distanceFigure(weeklyKm, units.distance, 1),
    longestRun: distanceFigure(longestKm, units.distance),
    longRunDay: longRunDayOf(preferences),
    daysOff: preferences.daysOff ?? [],
    ...ownWeekOf(preferences),
    program: liftProgram,
    liftsPerWeek: liftsPerWeekOf(liftProgram, preferences),
    lifting: { swaps, routine, accessories, ownLegWork },
  };
}

/** A page checks only the fields that it shows; the builder speaks for the rest. */
export function rulesFor(
  part: PlanSection,
  answers: GoalAnswers,
  formContext: FormContext,
): z.ZodRawShape {
  const { daysOff, ...now } = runningRules(answers, formContext);
  const race = raceRules(answers, formContext);
  const lifts = liftDayRules(answers, formContext);
  return {
    race: { ...race, ...now },
    running: { ...now, daysOff },
    lifting: lifts,
    workouts: lifts,
    days: { ...lifts, daysOff, runs: now.runs, fixedRuns: now.fixedRuns },
    next: { ...race, ...now, daysOff, ...lifts },
  }[part] as z.ZodRawShape;
}

const FITTED_TO = ['weeklyDistance', 'longestRun', 'runs', 'peakWish'] as const;

/** While the race, the plan and the running answers stand, the climb keeps its starting point. */
export function changedChoices(
  answers: GoalAnswers,
  filled: GoalAnswers,
  current: PlanChoices,
  formContext: FormContext,
): PlanChoices {
  const enrollment = currentEnrollment(formContext.records, formContext.today);
  const raceId = current.race?.id ?? derivedId('Race', enrollment?.id ?? '');
  const choices = choicesFrom(answers, formContext, raceId);
  const preferences = { ...current.preferences, ...choices.preferences };
  const isSameRunning =
    !!enrollment?.fittedOn &&
    isSameRace(answers, formContext) &&
    choices.plan === current.plan &&
    FITTED_TO.every((name) => answers[name] === filled[name]);
  if (!isSameRunning) return { ...choices, preferences, refits: true };
  const { weeklyKm, longestKm } = current.preferences ?? {};
  return { ...choices, preferences: { ...preferences, weeklyKm, longestKm } };
}
