import type { CivilDate, LiftProgramId, RunPlanTemplate, WeekPreferences } from '@rlt/records';

import { weeklyLifts } from '../lifting/rotation';
import type { WeekRun } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { runWork, type LiftWork, type RunWork } from '../schedule/placed';
import { byKind, shapeOf, type Block } from './block';
import { usualLayout } from './chain';
import { daysOf, only, setOf, sizeOf, startingOn, stretch, WEEK, type DaySet } from './daySets';
import type { BuildProblem } from './outcome';
import type { ByKind } from './search';

/** The athlete's usual week. Every week of the plan stays as close to it as it can. */
export interface Routine {
  /** The weekdays that are not days off. */
  open: DaySet;
  longRunDay: number;
  liked: ByKind;
  lifts: LiftWork[];
}

/** The routine is the same for any dates, so its week needs none in particular. */
const ANY_MONDAY = '2024-01-01';

export function workOf({ dayIndex, ...run }: WeekRun): RunWork {
  return runWork(run);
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
  const { open, longRunDay, liked, lifts } = routine;
  const long = runs.findLast((run) => run.type === 'long');
  return {
    start: monday,
    length: WEEK,
    whole: true,
    open: byKind(() => open),
    liked,
    anchor: long && { day: longRunDay, work: workOf(long) },
    works: [...runs.filter((run) => run !== long).map(workOf), ...lifts],
    firstRunDay: (longRunDay + 1) % WEEK,
  };
}

const demandOf = (runs: readonly WeekRun[]): number =>
  runs.filter(isKeyRun).length * WEEK + runs.length;

function routineAround(
  longRunDay: number,
  { open, lifts }: Pick<Routine, 'open' | 'lifts'>,
  runs: readonly WeekRun[],
): Routine | BuildProblem {
  if (!(open & only(longRunDay))) return { code: 'longRunOnDayOff', weekday: longRunDay };

  // The plan is written around a Sunday long run, and turns with it.
  const turned = (some: readonly WeekRun[]): DaySet =>
    setOf(some.map((run) => (run.dayIndex + longRunDay + 1) % WEEK));
  const liked = { key: turned(runs.filter(isKeyRun)), easy: turned(runs), legs: open, upper: open };
  const draft = { open, longRunDay, lifts, liked };
  const shape = shapeOf(trainingWeek(draft, ANY_MONDAY, runs));
  const { days } = usualLayout(shape);

  if (sizeOf(days.key) < shape.count.key) return { code: 'keyRunsTooClose' };
  if (sizeOf(days.legs) < shape.count.legs) {
    return { code: 'legDaysTooClose', needed: shape.count.legs };
  }
  return { ...draft, liked: { ...days, easy: days.easy | days.key | shape.anchor } };
}

function conflictCount(routine: Routine | BuildProblem): number {
  if ('code' in routine) return Infinity;
  const { liked, longRunDay } = routine;
  return sizeOf((liked.key | only(longRunDay)) & startingOn(liked.legs, 1));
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
  const open = stretch(0) & ~setOf(preferences.daysOff ?? []);
  const lifts = weeklyLifts(program, preferences.liftsPerWeek).map(
    ({ lifts, lowerBody }): LiftWork => ({ kind: 'lift', detail: { lifts }, lowerBody }),
  );
  const weeks = weeksOf(plan);
  const runDays = Math.max(...weeks.map((runs) => runs.length));
  const left = sizeOf(open);
  if (left < runDays) return { code: 'tooFewRunDays', needed: runDays, left };
  if (left < lifts.length) return { code: 'tooFewLiftDays', needed: lifts.length, left };

  const busiest = weeks.reduce((most, runs) => (demandOf(runs) > demandOf(most) ? runs : most));
  const around = (day: number): Routine | BuildProblem =>
    routineAround(day, { open, lifts }, busiest);
  if (preferences.longRunDay !== undefined) return around(preferences.longRunDay);

  const [latest, ...earlier] = daysOf(open).reverse();
  let best = around(latest!);
  for (const day of earlier) {
    if (conflictCount(best) === 0) break;
    const other = around(day);
    if (conflictCount(other) < conflictCount(best)) best = other;
  }
  return best;
}
