import type { z } from 'zod';

import { weeklyLifts } from '@/domain/lifting/rotation';
import { longRunDayOf, type PlanChoices } from '@/domain/running/changePlan';
import { volumeFromLogs } from '@/domain/running/choosePlan';
import { planStats } from '@/domain/running/volume';
import { logsOf } from '@/domain/schedule/timeline';
import { unitsOf } from '@/domain/units/units';
import { clockText, distanceFigure } from '@/i18n/phrases/measures';

import { isSameRace, suggestedRaceDate, type FormContext, type GoalAnswers } from '../form/answers';
import { choicesFrom, liftDayRules, raceRules, runningRules } from '../form/goalRules';

/** The pages that change a plan. `next` is all of them, for the race after this one. */
export const PLAN_SECTIONS = ['race', 'running', 'lifting', 'days', 'next'] as const;
export type PlanSection = (typeof PLAN_SECTIONS)[number];

/** The form, filled with what the athlete is on now. */
export function answersFor(
  part: PlanSection,
  current: PlanChoices,
  { records, today }: FormContext,
): GoalAnswers {
  const { race, plan, liftProgram, preferences = {} } = current;
  const units = unitsOf(records.User[0]);
  const { firstWeekKm, firstLongKm } = planStats(plan);
  const { weeklyKm = firstWeekKm, longestKm = firstLongKm } =
    volumeFromLogs(logsOf(records), today) ?? preferences;
  const goal =
    part === 'next'
      ? {
          raceDate: suggestedRaceDate(race.distance, { records, today }),
          targetTime: '',
          planId: '',
        }
      : {
          raceDate: race.date,
          targetTime: race.targetTimeSec ? clockText(race.targetTimeSec) : '',
          planId: plan.id,
        };
  return {
    ...goal,
    units,
    distance: race.distance,
    resultDistance: race.distance,
    resultTime: '',
    weeklyDistance: distanceFigure(weeklyKm, units.distance, 1),
    longestRun: distanceFigure(longestKm, units.distance),
    longRunDay: longRunDayOf(preferences),
    daysOff: preferences.daysOff ?? [],
    program: liftProgram,
    liftsPerWeek: weeklyLifts(liftProgram, preferences).length,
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
    days: { ...lifts, daysOff },
    next: { ...race, ...now, daysOff, ...lifts },
  }[part] as z.ZodRawShape;
}

/** While the race, the plan and the typed distances stand, a lead-in keeps its starting point. */
export function changedChoices(
  answers: GoalAnswers,
  filled: GoalAnswers,
  current: PlanChoices,
  formContext: FormContext,
): PlanChoices {
  const choices = choicesFrom(answers, formContext, current.race.id);
  const isSameRunning =
    isSameRace(answers, formContext) &&
    choices.plan === current.plan &&
    answers.weeklyDistance === filled.weeklyDistance &&
    answers.longestRun === filled.longestRun;
  if (!isSameRunning) return choices;
  const { longRunDay, daysOff, liftsPerWeek } = answers;
  return { ...choices, preferences: { ...current.preferences, longRunDay, daysOff, liftsPerWeek } };
}
