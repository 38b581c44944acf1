import type {
  CivilDate,
  LiftPreferences,
  LiftProgramId,
  RaceDistance,
  RaceResult,
  Race,
  RunPlanTemplate,
  WeekPreferences,
} from '@rlt/records';
import { useFormContext, useWatch } from 'react-hook-form';

import { runPlansFor } from '@/data/runPlans';
import { fitRequestOf } from '@/domain/builder/fitRequest';
import { liftingProblem } from '@/domain/lifting/problems';
import { DEFAULT_PROGRAM } from '@/domain/lifting/programs';
import type { RecordSet } from '@/domain/records/recordSet';
import {
  recommendPlan,
  planOptionsFor,
  type PlanAdvice,
  type PlanOption,
  type PlanCriteria,
} from '@/domain/running/choosePlan';
import {
  earliestRaceFor,
  goalDateProblem,
  isUnderWayFor,
  recoveredOn,
} from '@/domain/running/planDates';
import type { FitRequest } from '@/domain/running/fit';
import { latestResult } from '@/domain/running/results';
import { RACE_KM } from '@/domain/running/runs';
import { readFinishTime } from '@/domain/running/targetTime';
import { currentEnrollment, raceOf } from '@/domain/schedule/timeline';
import { plusDays } from '@/domain/time/civil';
import { readNumber } from '@/domain/units/parseInput';
import { toKm, type Units } from '@/domain/units/units';

import { ownWeekOf, type OwnWeekAnswers } from '../week/ownWeekAnswers';

/** What onboarding and Plans both ask, as it was typed. */
export interface GoalAnswers extends OwnWeekAnswers {
  units: Units;
  /** Base training. The race's answers are kept, but not used. */
  noRace: boolean;
  distance: RaceDistance;
  raceDate: CivilDate;
  targetTime: string;
  resultDistance: RaceDistance;
  resultTime: string;
  /** Today, until it is set. */
  resultDate?: CivilDate;
  weeklyDistance: string;
  longestRun: string;
  /** Blank follows the recommendation. */
  planId: string;
  /** Runs a week; 0 leaves it to the plan. */
  runs: number;
  peakWish: NonNullable<WeekPreferences['peak']> | 'usual';
  longRunDay: number;
  daysOff: number[];
  program: LiftProgramId;
  liftsPerWeek: number;
  lifting: LiftPreferences;
}

/** What the form needs to validate its answers. */
export interface FormContext {
  records: RecordSet;
  today: CivilDate;
}

export function useGoalAnswers(): GoalAnswers {
  const { control } = useFormContext<GoalAnswers>();
  // Every answer has a default, so none is ever missing.
  return useWatch({ control }) as GoalAnswers;
}

/** The first Sunday that leaves room for any recovery, and then for the distance's usual plan. */
export function suggestedRaceDate(
  distance: RaceDistance,
  { records, today }: FormContext,
): CivilDate {
  const [usual] = runPlansFor(distance);
  return plusDays(earliestRaceFor(usual?.weeks ?? 0, recoveredOn(records, today)), 6);
}

/** Whether the answers still name the race that the athlete is enrolled for. */
export function isSameRace(answers: GoalAnswers, { records, today }: FormContext): boolean {
  const race = raceOf(records, currentEnrollment(records, today));
  return answers.noRace
    ? !race
    : race?.date === answers.raceDate && race.distance === answers.distance;
}

export const targetSecOf = (answers: GoalAnswers): number | null =>
  readFinishTime(answers.targetTime, answers.distance);

export const raceFrom = (answers: GoalAnswers): Race | undefined =>
  answers.noRace
    ? undefined
    : { distance: answers.distance, date: answers.raceDate, targetTimeSec: targetSecOf(answers) };

type Effort = Pick<RaceResult, 'km' | 'timeSec'>;

export type ResultAnswers = Pick<GoalAnswers, 'resultDistance' | 'resultTime' | 'resultDate'>;

export function typedResultOf({ resultTime, resultDistance }: ResultAnswers): Effort | undefined {
  const timeSec = readFinishTime(resultTime, resultDistance);
  return timeSec ? { km: RACE_KM[resultDistance], timeSec } : undefined;
}

export const resultOf = (answers: GoalAnswers, records: RecordSet): Effort | undefined =>
  typedResultOf(answers) ?? latestResult(records);

export interface PlanOptions {
  criteria: PlanCriteria;
  offers: PlanOption[];
  advice: PlanAdvice | null;
  /** Missing when no plan fits. */
  chosen?: PlanOption;
}

export function preferencesFrom(answers: GoalAnswers): PlanCriteria['preferences'] {
  const { longRunDay, daysOff, liftsPerWeek, runs, peakWish } = answers;
  const km = (text: string): number =>
    toKm(Math.max(0, readNumber(text) ?? 0), answers.units.distance);
  return {
    ...answers.lifting,
    longRunDay,
    daysOff,
    liftsPerWeek,
    weeklyKm: km(answers.weeklyDistance),
    longestKm: km(answers.longestRun),
    runsPerWeek: runs || undefined,
    peak: peakWish === 'usual' ? undefined : peakWish,
    ...ownWeekOf(answers),
  };
}

export function planOptionsFrom(answers: GoalAnswers, formContext: FormContext): PlanOptions {
  const { records, today } = formContext;
  const race = raceFrom(answers);
  const underWay = race && isUnderWayFor(records, today, race.distance);
  const criteria: PlanCriteria = {
    today,
    race,
    // A routine that is still being written must not rule out every running plan.
    liftProgram: liftingProblem(answers.program, answers.lifting)
      ? DEFAULT_PROGRAM
      : answers.program,
    preferences: preferencesFrom(answers),
    result: resultOf(answers, records),
    recoveredOn: recoveredOn(records, today),
    underWay: underWay ? currentEnrollment(records, today) : undefined,
  };
  const offers = race && goalDateProblem(records, today, race.date) ? [] : planOptionsFor(criteria);
  const advice = recommendPlan(offers, criteria);
  const chosen = offers.find((offer) => offer.plan.id === answers.planId) ?? advice?.offer;
  return { criteria, offers, advice, chosen };
}

/** A plan as these answers would have it fitted. */
export function fitRequestFrom(
  plan: RunPlanTemplate,
  criteria: PlanCriteria,
  records: RecordSet,
): FitRequest {
  return { ...fitRequestOf(records, { ...criteria, plan }), needsTimeTrial: !criteria.result };
}
