import {
  RUN_LEVELS,
  type CivilDate,
  type Enrollment,
  type Race,
  type RaceDistance,
  type RaceResult,
  type RunLevel,
  type RunPlanTemplate,
} from '@rlt/records';

import { runPlanById, runPlansFor } from '@/data/runPlans';

import { weeklyLifts } from '../lifting/rotation';
import { weekNumberOn } from '../time/weeks';
import { daysToRun, type FitRequest } from './fit';
import { weekOneOf, weeksLeftFor } from './planDates';
import { runWalkRung } from './runner';
import { vdotOf } from './vdot';
import type { CurrentVolume } from './volume';

export interface PlanCriteria extends Pick<FitRequest, 'liftProgram'> {
  today: CivilDate;
  /** None is base training. */
  race?: Pick<Race, 'distance' | 'date'>;
  preferences: FitRequest['preferences'] & CurrentVolume;
  result?: Pick<RaceResult, 'km' | 'timeSec'>;
  /** When the recovery from the last race ends. */
  recoveredOn?: CivilDate;
  /** The plan that the athlete is part-way through, which lets them join any other. */
  underWay?: Pick<Enrollment, 'runPlanId'>;
}

export interface PlanOption {
  plan: RunPlanTemplate;
  leadIn: number;
  /** The week that the athlete would start on. */
  week: number;
  /** Week 1 would start before the athlete has recovered from the last race. */
  cutsRecovery: boolean;
}

/** What onboarding takes someone to run until they say otherwise. */
export const USUAL_VOLUME: CurrentVolume = { weeklyKm: 25, longestKm: 10 };

/** Base training takes only its level from a plan, and it takes that from this distance's. */
const BASE_DISTANCE: RaceDistance = '10K';

export const basePlanFor = (level: RunLevel): RunPlanTemplate =>
  runPlansFor(BASE_DISTANCE).find((plan) => plan.level === level)!;

/** The plans that the weeks left allow, in the catalogue's order. */
export function planOptionsFor(criteria: PlanCriteria): PlanOption[] {
  const { race, today, recoveredOn = today, underWay } = criteria;
  if (!race) {
    return RUN_LEVELS.map((level) => ({
      plan: basePlanFor(level),
      leadIn: 0,
      week: 1,
      cutsRecovery: false,
    }));
  }
  const weeksLeft = weeksLeftFor(race.date, today);
  return runPlansFor(race.distance)
    .filter((plan) => underWay || plan.weeks <= weeksLeft)
    .map((plan) => {
      const weekOne = weekOneOf(race.date, plan.weeks);
      return {
        plan,
        leadIn: Math.max(0, weeksLeft - plan.weeks),
        week: Math.max(1, weekNumberOn(weekOne, today)),
        cutsRecovery: recoveredOn > today && weekOne < recoveredOn,
      };
    });
}

/** The longest offer of each level that lets the athlete recover first, gentlest level first. */
export const longestOfEachLevel = (offers: readonly PlanOption[]): PlanOption[] =>
  RUN_LEVELS.flatMap((level) => {
    const own = offers.filter((offer) => offer.plan.level === level);
    return own.find((offer) => !offer.cutsRecovery) ?? own.at(-1) ?? [];
  });

export type PlanReason =
  | 'current'
  | 'sameLevel'
  | 'newRunner'
  | 'buildFirst'
  | 'result'
  | 'timeToBuild'
  | 'oneWorkout'
  | 'twoWorkouts'
  | 'lifting'
  | 'fewRuns'
  | 'endurance'
  | 'fitsTime';

export interface PlanAdvice {
  offer: PlanOption;
  reason: PlanReason;
}

/** The weekly distances that carry a workout every week, and two. */
const READY_KM: Record<RaceDistance, { one: number; two: number }> = {
  '5K': { one: 18, two: 45 },
  '10K': { one: 20, two: 48 },
  HM: { one: 24, two: 52 },
  M: { one: 32, two: 58 },
};
/** A good result, or months to build, makes up for this much less running. */
const NEARLY = 0.55;
const MONTHS_TO_BUILD_WEEKS = 26;
/** About a 27-minute 5K, and about a 25-minute one. */
const VDOT = { trained: 35, fast: 38 };
/** From here on, a runner is used to two workouts whatever they lift. */
const SEASONED_KM = 80;

function levelFor(criteria: PlanCriteria): [RunLevel, PlanReason] {
  const { race, today, preferences, result, liftProgram } = criteria;
  const { weeklyKm, runsPerWeek = daysToRun(criteria) } = preferences;
  const ready = READY_KM[race?.distance ?? BASE_DISTANCE];
  const vdot = result && vdotOf(result.km, result.timeSec);
  if (runWalkRung(preferences) !== undefined) return ['beginner', 'newRunner'];

  if (weeklyKm < ready.one) {
    const weeksLeft = race ? weeksLeftFor(race.date, today) : 0;
    const hasTime = weeksLeft >= MONTHS_TO_BUILD_WEEKS;
    const isNearly = weeklyKm >= ready.one * NEARLY;
    if (vdot && vdot >= VDOT.trained && (isNearly || hasTime)) return ['intermediate', 'result'];
    return isNearly && hasTime && !vdot
      ? ['intermediate', 'timeToBuild']
      : ['beginner', 'buildFirst'];
  }
  if (weeklyKm < ready.two) return ['intermediate', 'oneWorkout'];
  if (runsPerWeek < 5) return ['intermediate', 'fewRuns'];
  if (vdot && vdot < VDOT.fast) return ['intermediate', 'endurance'];
  const legDays = weeklyLifts(liftProgram, preferences).filter(({ lowerBody }) => lowerBody).length;
  return legDays > 2 && weeklyKm < SEASONED_KM
    ? ['intermediate', 'lifting']
    : ['advanced', 'twoWorkouts'];
}

/** The level that suits the athlete's running, result and lifting, at the longest length that fits. */
export function recommendPlan(
  offers: readonly PlanOption[],
  criteria: PlanCriteria,
): PlanAdvice | null {
  const current = offers.find((offer) => offer.plan.id === criteria.underWay?.runPlanId);
  if (current) return { offer: current, reason: 'current' };

  // Part-way through a plan, its own big weeks are no reason to move up a level.
  const suited = levelFor(criteria);
  const own = criteria.underWay && runPlanById(criteria.underWay.runPlanId)?.level;
  const isStepUp = own && RUN_LEVELS.indexOf(suited[0]) > RUN_LEVELS.indexOf(own);
  const [level, reason] = isStepUp ? ([own, 'sameLevel'] as const) : suited;
  const levels = longestOfEachLevel(offers);
  const rank = RUN_LEVELS.indexOf(level);
  const offer = levels.findLast(({ plan }) => RUN_LEVELS.indexOf(plan.level) <= rank) ?? levels[0];
  return offer ? { offer, reason: offer.plan.level === level ? reason : 'fitsTime' } : null;
}
