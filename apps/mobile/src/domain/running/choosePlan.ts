import { RUN_LEVELS, type CivilDate, type Enrollment, type RunPlanTemplate } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { plusDays } from '../time/civil';
import { weekNumberOn } from '../time/weeks';
import { leadInWeeks } from './extraWeeks';
import { weekOneOf, weeksAheadFor, weeksLeftFor } from './planDates';
import { totalKm } from './runs';
import { baseNeededFor, planStats, longestKmOf, longRunStepKm, runsInWeek } from './volume';

export interface CurrentVolume {
  weeklyKm: number;
  longestKm: number;
}

export interface PlanCriteria extends CurrentVolume {
  today: CivilDate;
  raceDate: CivilDate;
  longRunDay: number;
  daysOff: readonly number[];
  /** When the recovery from the last race ends. */
  recoveredOn?: CivilDate;
  /** The plan that the athlete is part-way through, which lets them join any other. */
  underWay?: Pick<Enrollment, 'runPlanId' | 'weekOne'>;
}

export interface PlanOption {
  plan: RunPlanTemplate;
  leadIn: number;
  /** The week that the athlete would start on, and what it asks. */
  start: CurrentVolume & { week: number };
  enoughDays: boolean;
  /** Week 1 would start before the athlete has recovered from the last race. */
  cutsRecovery: boolean;
  /**
   * How that week compares with their running now. `needsLeadIn` is far above it, but with a lead-in
   * that is long enough to get there safely.
   */
  step: 'comfortable' | 'moderate' | 'needsLeadIn' | 'steep';
}

/** Even someone who does not run walks about this much. */
const NON_RUNNER: CurrentVolume = { weeklyKm: 4, longestKm: 2 };

function demandOf(runs: readonly { km: number }[]): CurrentVolume {
  return { weeklyKm: totalKm(runs), longestKm: longestKmOf(runs) };
}

/** Whether a week lies within so many ordinary steps up from what the athlete runs. */
function isWithinSteps(
  steps: number,
  week: CurrentVolume,
  now: CurrentVolume,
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

function planOptionOf(
  plan: RunPlanTemplate,
  criteria: PlanCriteria,
  weeksLeft: number,
): PlanOption {
  const leadIn = Math.max(0, weeksLeft - plan.weeks);
  const { today, recoveredOn = today } = criteria;
  const weekOne = weekOneOf(criteria.raceDate, plan.weeks);
  const week = Math.max(1, weekNumberOn(weekOne, today));
  const ahead = weeksAheadFor(criteria.raceDate, criteria.longRunDay);
  const start = demandOf(runsInWeek(plan, Math.min(plan.weeks, week + ahead)));
  const within = (steps: number, demand = start): boolean =>
    isWithinSteps(steps, demand, criteria, longRunStepKm(plan));

  // An earlier race would skip weeks of the plan, which is a step up like any other.
  const { runPlanId, weekOne: began = weekOne } = criteria.underWay ?? {};
  const carriesOn = plan.id === runPlanId && weekOne >= began;

  function step(): PlanOption['step'] {
    if (carriesOn || within(1)) return 'comfortable';
    if (within(2)) return 'moderate';
    if (leadIn === 0) return 'steep';
    const [first = runsInWeek(plan, 1)] = leadInWeeks(plan, leadIn - ahead, criteria);
    return within(1, demandOf(first)) ? 'needsLeadIn' : 'steep';
  }

  const enoughDays = planStats(plan).runDays <= 7 - criteria.daysOff.length;
  const cutsRecovery = recoveredOn > today && weekOne < recoveredOn;
  return { plan, leadIn, start: { ...start, week }, enoughDays, cutsRecovery, step: step() };
}

/** The plans that the weeks left allow, in the catalogue's order. */
export function planOptionsFor(
  plans: readonly RunPlanTemplate[],
  criteria: PlanCriteria,
): PlanOption[] {
  const weeksLeft = weeksLeftFor(criteria.raceDate, criteria.today);
  return plans
    .filter((plan) => criteria.underWay || plan.weeks <= weeksLeft)
    .map((plan) => planOptionOf(plan, criteria, weeksLeft));
}

/** The longest offer of each level that lets the athlete recover first, gentlest level first. */
export const longestOfEachLevel = (offers: readonly PlanOption[]): PlanOption[] =>
  RUN_LEVELS.flatMap((level) => {
    const own = offers.filter((offer) => offer.plan.level === level);
    return own.find((offer) => !offer.cutsRecovery) ?? own.at(-1) ?? [];
  });

export interface PlanAdvice {
  offer: PlanOption;
  reason: 'current' | 'matches' | 'roomToLift' | 'gentlest' | 'fitsDays';
}

/** Recommends the hardest plan that the athlete is ready for, at the longest length that fits. */
export function recommendPlan(
  offers: readonly PlanOption[],
  criteria: PlanCriteria,
): PlanAdvice | null {
  const current = offers.find((offer) => offer.plan.id === criteria.underWay?.runPlanId);
  if (current?.enoughDays && current.step !== 'steep') return { offer: current, reason: 'current' };

  const levels = longestOfEachLevel(offers);
  const ready = levels.filter((offer) => offer.step === 'comfortable');
  const offer = ready.findLast(({ enoughDays }) => enoughDays);
  if (!offer) return levels[0] ? { offer: levels[0], reason: 'gentlest' } : null;
  if (offer !== ready.at(-1)) return { offer, reason: 'fitsDays' };
  const lighter = offer.start.weeklyKm < baseNeededFor(criteria.weeklyKm);
  return { offer, reason: lighter ? 'roomToLift' : 'matches' };
}

const RECENT_WEEKS = 3;

/** What the logs of the last three weeks show; null until the athlete has logged for that long. */
export function volumeFromLogs(
  logs: RecordSet['SessionLog'],
  today: CivilDate,
): CurrentVolume | null {
  const from = plusDays(today, -7 * RECENT_WEEKS);
  const runs = logs.filter((log) => log.kind === 'run');
  if (!runs.some((log) => log.date <= from)) return null;
  const recent = demandOf(
    runs.filter((log) => log.date >= from && log.date < today).map((log) => log.run),
  );
  return { ...recent, weeklyKm: recent.weeklyKm / RECENT_WEEKS };
}
