import { RUN_LEVELS, type CivilDate, type Enrollment, type RunPlanTemplate } from '@rlt/records';

import type { Journal } from '../journal/journal';
import { daysBetween, plusDays } from '../time/civil';
import { leadInWeeks } from './extraWeeks';
import { weekOneOf, weeksAheadFor, weeksLeftFor } from './fit';
import { totalKm } from './runs';
import { baseNeededFor, figuresOf, longestKmOf, longRunStepKm, runsInWeek } from './volume';

export interface RunningNow {
  weeklyKm: number;
  longestKm: number;
}

export interface Situation extends RunningNow {
  today: CivilDate;
  raceDate: CivilDate;
  longRunDay: number;
  daysOff: readonly number[];
  /** When the recovery from the last race ends. */
  restedOn?: CivilDate;
  /** The plan that the athlete is part-way through, which lets them join any other. */
  underWay?: Pick<Enrollment, 'runPlanId' | 'weekOne'>;
}

export interface PlanOffer {
  plan: RunPlanTemplate;
  leadIn: number;
  /** The week that the athlete would start on, and what it asks. */
  start: RunningNow & { week: number };
  enoughDays: boolean;
  /** Week 1 would start before the athlete has recovered from the last race. */
  cutsRecovery: boolean;
  /**
   * How that week compares with their running now. `bridged` is far above it, but with a lead-in
   * that is long enough to get there safely.
   */
  step: 'comfortable' | 'noticeable' | 'bridged' | 'steep';
}

/** Even someone who does not run walks about this much. */
const NON_RUNNER: RunningNow = { weeklyKm: 4, longestKm: 2 };

function demandOf(runs: readonly { km: number }[]): RunningNow {
  return { weeklyKm: totalKm(runs), longestKm: longestKmOf(runs) };
}

/** Whether a week lies within so many ordinary steps up from what the athlete runs. */
function isWithinSteps(
  steps: number,
  week: RunningNow,
  now: RunningNow,
  longStep: number,
): boolean {
  if (steps === 0) {
    return (
      week.weeklyKm <= Math.max(now.weeklyKm, NON_RUNNER.weeklyKm) &&
      week.longestKm <= Math.max(now.longestKm, NON_RUNNER.longestKm)
    );
  }
  const before = { weeklyKm: baseNeededFor(week.weeklyKm), longestKm: week.longestKm - longStep };
  return isWithinSteps(steps - 1, before, now, longStep);
}

function offerOf(plan: RunPlanTemplate, situation: Situation, weeksLeft: number): PlanOffer {
  const leadIn = Math.max(0, weeksLeft - plan.weeks);
  const { today, restedOn = today } = situation;
  const weekOne = weekOneOf(situation.raceDate, plan.weeks);
  const daysIn = daysBetween(weekOne, today);
  const week = Math.max(1, Math.floor(daysIn / 7) + 1);
  const ahead = weeksAheadFor(situation.raceDate, situation.longRunDay);
  const start = demandOf(runsInWeek(plan, Math.min(plan.weeks, week + ahead)));
  const within = (steps: number, demand = start): boolean =>
    isWithinSteps(steps, demand, situation, longRunStepKm(plan));

  // An earlier race would skip weeks of the plan, which is a step up like any other.
  const { runPlanId, weekOne: began = weekOne } = situation.underWay ?? {};
  const carriesOn = plan.id === runPlanId && weekOne >= began;

  function step(): PlanOffer['step'] {
    if (carriesOn || within(1)) return 'comfortable';
    if (within(2)) return 'noticeable';
    if (leadIn === 0) return 'steep';
    const [first = runsInWeek(plan, 1)] = leadInWeeks(plan, leadIn - ahead, situation);
    return within(1, demandOf(first)) ? 'bridged' : 'steep';
  }

  const enoughDays = figuresOf(plan).runDays <= 7 - situation.daysOff.length;
  const cutsRecovery = restedOn > today && weekOne < restedOn;
  return { plan, leadIn, start: { ...start, week }, enoughDays, cutsRecovery, step: step() };
}

/** The plans that the weeks left allow, in the catalogue's order. */
export function offersFor(plans: readonly RunPlanTemplate[], situation: Situation): PlanOffer[] {
  const weeksLeft = weeksLeftFor(situation.raceDate, situation.today);
  return plans
    .filter((plan) => situation.underWay || plan.weeks <= weeksLeft)
    .map((plan) => offerOf(plan, situation, weeksLeft));
}

/** The longest offer of each level that lets the athlete recover first, gentlest level first. */
export const longestOfEachLevel = (offers: readonly PlanOffer[]): PlanOffer[] =>
  RUN_LEVELS.flatMap((level) => {
    const own = offers.filter((offer) => offer.plan.level === level);
    return own.find((offer) => !offer.cutsRecovery) ?? own.at(-1) ?? [];
  });

export interface Advice {
  offer: PlanOffer;
  reason: 'current' | 'matches' | 'roomToLift' | 'gentlest' | 'fitsDays';
}

/** The most that the athlete is ready for today, over as many weeks as there are. */
export function adviceFor(offers: readonly PlanOffer[], situation: Situation): Advice | null {
  const current = offers.find((offer) => offer.plan.id === situation.underWay?.runPlanId);
  if (current?.enoughDays && current.step !== 'steep') return { offer: current, reason: 'current' };

  const levels = longestOfEachLevel(offers);
  const ready = levels.filter((offer) => offer.step === 'comfortable');
  const offer = ready.findLast(({ enoughDays }) => enoughDays);
  if (!offer) return levels[0] ? { offer: levels[0], reason: 'gentlest' } : null;
  if (offer !== ready.at(-1)) return { offer, reason: 'fitsDays' };
  const lighter = offer.start.weeklyKm < baseNeededFor(situation.weeklyKm);
  return { offer, reason: lighter ? 'roomToLift' : 'matches' };
}

const RECENT_WEEKS = 3;

/** What the logs of the last three weeks show; null until the athlete has logged for that long. */
export function runningFromLogs(logs: Journal['SessionLog'], today: CivilDate): RunningNow | null {
  const from = plusDays(today, -7 * RECENT_WEEKS);
  const runs = logs.filter((log) => log.kind === 'run');
  if (!runs.some((log) => log.date <= from)) return null;
  const recent = demandOf(
    runs.filter((log) => log.date >= from && log.date < today).map((log) => log.run),
  );
  return { ...recent, weeklyKm: recent.weeklyKm / RECENT_WEEKS };
}
