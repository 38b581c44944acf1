import type { CivilDate, LiftProgramId, RaceDistance, RaceResult } from '@rlt/records';
import { useFormContext, useWatch } from 'react-hook-form';

import { runPlansFor } from '@/data/runPlans';
import type { Journal } from '@/domain/journal/journal';
import {
  adviceFor,
  offersFor,
  type Advice,
  type PlanOffer,
  type Situation,
} from '@/domain/running/choose';
import { earliestRaceFor, isUnderWayFor, raceDateProblem, restedOn } from '@/domain/running/fit';
import { latestResult } from '@/domain/running/paces';
import { RACE_KM } from '@/domain/running/runs';
import { readFinishTime } from '@/domain/running/target';
import { currentEnrollment, raceOf } from '@/domain/schedule/timeline';
import { plusDays } from '@/domain/time/civil';
import { readNumber } from '@/domain/units/typed';
import { toKm, type Units } from '@/domain/units/units';

/** What onboarding and Plans both ask, as it was typed. */
export interface GoalAnswers {
  units: Units;
  distance: RaceDistance;
  raceDate: CivilDate;
  targetTime: string;
  resultDistance: RaceDistance;
  resultTime: string;
  weeklyDistance: string;
  longestRun: string;
  /** Blank follows the recommendation. */
  planId: string;
  longRunDay: number;
  daysOff: number[];
  program: LiftProgramId;
  liftsPerWeek: number;
}

/** What the answers are judged against. */
export interface Backdrop {
  journal: Journal;
  today: CivilDate;
}

export function useGoalAnswers(): GoalAnswers {
  const { control } = useFormContext<GoalAnswers>();
  // Every answer has a default, so none is ever missing.
  return useWatch({ control }) as GoalAnswers;
}

/** The first Sunday that leaves room for any recovery, and then for the distance's usual plan. */
export function suggestedRaceDate(distance: RaceDistance, { journal, today }: Backdrop): CivilDate {
  const [usual] = runPlansFor(distance);
  return plusDays(earliestRaceFor(usual?.weeks ?? 0, restedOn(journal, today)), 6);
}

/** Whether the answers still name the race that the athlete is enrolled for. */
export function isSameRace(answers: GoalAnswers, { journal, today }: Backdrop): boolean {
  const race = raceOf(journal, currentEnrollment(journal, today));
  return race?.date === answers.raceDate && race.distance === answers.distance;
}

export const hasUsableDate = (answers: GoalAnswers, backdrop: Backdrop): boolean =>
  isSameRace(answers, backdrop) || !raceDateProblem(backdrop.today, answers.raceDate);

export const targetSecOf = (answers: GoalAnswers): number | null =>
  readFinishTime(answers.targetTime, answers.distance);

type Effort = Pick<RaceResult, 'km' | 'timeSec'>;

export type ResultAnswers = Pick<GoalAnswers, 'resultDistance' | 'resultTime'>;

export function typedResultOf({ resultTime, resultDistance }: ResultAnswers): Effort | undefined {
  const timeSec = readFinishTime(resultTime, resultDistance);
  return timeSec ? { km: RACE_KM[resultDistance], timeSec } : undefined;
}

export const resultOf = (answers: GoalAnswers, journal: Journal): Effort | undefined =>
  typedResultOf(answers) ?? latestResult(journal.RaceResult);

export interface PlanMenu {
  situation: Situation;
  offers: PlanOffer[];
  advice: Advice | null;
  /** Missing when no plan fits. */
  chosen?: PlanOffer;
}

export function planMenuFor(answers: GoalAnswers, backdrop: Backdrop): PlanMenu {
  const { journal, today } = backdrop;
  const km = (text: string): number =>
    toKm(Math.max(0, readNumber(text) ?? 0), answers.units.distance);
  const underWay = isUnderWayFor(journal, today, answers.distance);
  const situation: Situation = {
    today,
    raceDate: answers.raceDate,
    weeklyKm: km(answers.weeklyDistance),
    longestKm: km(answers.longestRun),
    longRunDay: answers.longRunDay,
    daysOff: answers.daysOff,
    restedOn: restedOn(journal, today),
    underWay: underWay ? currentEnrollment(journal, today) : undefined,
  };
  const plans = hasUsableDate(answers, backdrop) ? runPlansFor(answers.distance) : [];
  const offers = offersFor(plans, situation);
  const advice = adviceFor(offers, situation);
  const chosen = offers.find((offer) => offer.plan.id === answers.planId) ?? advice?.offer;
  return { situation, offers, advice, chosen };
}
