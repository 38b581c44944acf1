import type { CivilDate, LiftProgramId, RunPlanTemplate, WeekPreferences } from '@rlt/records';

import { weeklyLifts } from '../lifting/rotation';
import type { WeekRun } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { runSpec, type LiftSpec, type RunSpec } from '../schedule/sessionSpec';
import { perKind, constraintsOf, type Block } from './block';
import { usualLayout } from './chooseLayouts';
import {
  daysInSet,
  singleDay,
  daySetOf,
  dayCount,
  startingOn,
  dayRange,
  DAYS_IN_WEEK,
  type DaySet,
} from './daySets';
import type { BuildProblem } from './outcome';
import type { ByKind } from './search';

/** The athlete's usual week. Every week of the plan stays as close to it as it can. */
export interface Routine {
  /** The weekdays that are not days off. */
  allowedDays: DaySet;
  longRunDay: number;
  preferredDays: ByKind;
  lifts: LiftSpec[];
}

/** The routine is the same for any dates, so its week needs none in particular. */
const ANY_MONDAY = '2024-01-01';

export function toRunSpec({ dayIndex, ...run }: WeekRun): RunSpec {
  return runSpec(run);
}

/** The plan's runs, week by week. */
export function weeksOf(plan: RunPlanTemplate): WeekRun[][] {
  const weeks: WeekRun[][] = Array.from({ length: plan.weeks }, () => []);
  for (const { week, ...run } of plan.sessions) {
    if (run.type !== 'rest' && run.type !== 'race') weeks[week - 1]?.push(run);
  }
  return weeks.map((runs) => runs.sort((a, b) => a.dayIndex - b.dayIndex));
}

/** A whole week of training, from a Monday. */
export function trainingWeek(routine: Routine, monday: CivilDate, runs: readonly WeekRun[]): Block {
  const { allowedDays, longRunDay, preferredDays, lifts } = routine;
  const long = runs.findLast((run) => run.type === 'long');
  return {
    start: monday,
    length: DAYS_IN_WEEK,
    isFullWeek: true,
    allowedDays: perKind(() => allowedDays),
    preferredDays,
    anchor: long && { day: longRunDay, spec: toRunSpec(long) },
    specs: [...runs.filter((run) => run !== long).map(toRunSpec), ...lifts],
    firstRunDay: (longRunDay + 1) % DAYS_IN_WEEK,
  };
}

const demandOf = (runs: readonly WeekRun[]): number =>
  runs.filter(isKeyRun).length * DAYS_IN_WEEK + runs.length;

function routineAround(
  longRunDay: number,
  { allowedDays, lifts }: Pick<Routine, 'allowedDays' | 'lifts'>,
  runs: readonly WeekRun[],
): Routine | BuildProblem {
  if (!(allowedDays & singleDay(longRunDay)))
    return { code: 'longRunOnDayOff', weekday: longRunDay };

  // The plan assumes a Sunday long run, so its other days shift along with the long-run day.
  const turned = (some: readonly WeekRun[]): DaySet =>
    daySetOf(some.map((run) => (run.dayIndex + longRunDay + 1) % DAYS_IN_WEEK));
  const preferredDays = {
    key: turned(runs.filter(isKeyRun)),
    easy: turned(runs),
    legs: allowedDays,
    upper: allowedDays,
  };
  const draft = { allowedDays, longRunDay, lifts, preferredDays };
  const constraints = constraintsOf(trainingWeek(draft, ANY_MONDAY, runs));
  const { days } = usualLayout(constraints);

  if (dayCount(days.key) < constraints.count.key) return { code: 'keyRunsTooClose' };
  if (dayCount(days.legs) < constraints.count.legs) {
    return { code: 'legDaysTooClose', needed: constraints.count.legs };
  }
  return { ...draft, preferredDays: { ...days, easy: days.easy | days.key | constraints.anchor } };
}

function conflictCount(routine: Routine | BuildProblem): number {
  if ('code' in routine) return Infinity;
  const { preferredDays, longRunDay } = routine;
  return dayCount((preferredDays.key | singleDay(longRunDay)) & startingOn(preferredDays.legs, 1));
}

/**
 * Lays out the plan's most demanding week. If that fits the athlete's days, every week does. Unless
 * they chose its day, the long run takes the latest one that leaves the fewest conflicts.
 */
export function findRoutine(
  plan: RunPlanTemplate,
  program: LiftProgramId,
  preferences: WeekPreferences,
): Routine | BuildProblem {
  const allowedDays = dayRange(0) & ~daySetOf(preferences.daysOff ?? []);
  const lifts = weeklyLifts(program, preferences).map(({ lifts, lowerBody }): LiftSpec => ({
    kind: 'lift',
    detail: { lifts },
    lowerBody,
  }));
  const weeks = weeksOf(plan);
  const runDays = Math.max(...weeks.map((runs) => runs.length));
  const left = dayCount(allowedDays);
  if (left < runDays) return { code: 'tooFewRunDays', needed: runDays, left };
  if (left < lifts.length) return { code: 'tooFewLiftDays', needed: lifts.length, left };

  const busiest = weeks.reduce((most, runs) => (demandOf(runs) > demandOf(most) ? runs : most));
  const around = (day: number): Routine | BuildProblem =>
    routineAround(day, { allowedDays, lifts }, busiest);
  if (preferences.longRunDay !== undefined) return around(preferences.longRunDay);

  const [latest, ...earlier] = daysInSet(allowedDays).reverse();
  let best = around(latest!);
  for (const day of earlier) {
    if (conflictCount(best) === 0) break;
    const other = around(day);
    if (conflictCount(other) < conflictCount(best)) best = other;
  }
  return best;
}
