import type { CivilDate, LiftProgramId, WeekPreferences } from '@rlt/records';

import { liftingProblem } from '../lifting/problems';
import { weeklyLifts } from '../lifting/rotation';
import type { WeekRun } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { runSpec, type LiftSpec, type RunSpec } from '../schedule/sessionSpec';
import { perKind, constraintsOf, type Block } from './block';
import { usualLayout } from './chooseLayouts';
import {
  ANY_MONDAY,
  daysInSet,
  singleDay,
  daySetOf,
  dayCount,
  startingOn,
  DAYS_IN_WEEK,
  type DaySet,
} from './daySets';
import { fixedLongRun, fixedRunProblem, withFixedRuns } from './fixedRuns';
import type { BuildProblem } from './outcome';
import { dayCountProblem, trainingDaysOf, withinOwnDays } from './ownDays';
import type { ByKind } from './search';

/** The athlete's usual week. Every week of the plan stays as close to it as it can. */
export interface Routine {
  /** The weekdays that are not days off. */
  allowedDays: DaySet;
  longRunDay: number;
  preferredDays: ByKind;
  /** The week with the most leg days. */
  lifts: LiftSpec[];
  /** A week's own lifts, which differ where workouts do not divide into the days. */
  liftsIn?: (monday: CivilDate) => LiftSpec[];
}

export function toRunSpec({ dayIndex, ...run }: WeekRun): RunSpec {
  return runSpec(run);
}

/** A whole week of training, from a Monday. */
export function trainingWeek(routine: Routine, monday: CivilDate, runs: readonly WeekRun[]): Block {
  const { allowedDays, longRunDay, preferredDays } = routine;
  const lifts = routine.liftsIn?.(monday) ?? routine.lifts;
  const long = runs.findLast((run) => run.type === 'long');
  return {
    start: monday,
    length: DAYS_IN_WEEK,
    isFullWeek: true,
    isTraining: true,
    allowedDays: perKind(() => allowedDays),
    preferredDays,
    anchor: long && { day: longRunDay, spec: toRunSpec(long) },
    specs: [...runs.filter((run) => run !== long).map(toRunSpec), ...lifts],
    firstRunDay: (longRunDay + 1) % DAYS_IN_WEEK,
  };
}

const demandOf = (runs: readonly WeekRun[]): number =>
  runs.filter(isKeyRun).length * DAYS_IN_WEEK + runs.length;

const KINDS = ['key', 'legs', 'upper', 'easy'] as const;

/** Names the choice that most likely left a kind of session without its days. */
function shortfallProblem(
  kind: keyof ByKind,
  needed: number,
  { fixedRuns, liftDays, oneSessionADay }: WeekPreferences,
): BuildProblem {
  if (oneSessionADay) return { code: 'weekTooFull' };
  if (kind === 'legs') {
    return { code: liftDays?.length ? 'gymDaysTooClose' : 'legDaysTooClose', needed };
  }
  return { code: fixedRuns?.length ? 'weekTooFull' : 'keyRunsTooClose' };
}

function routineAround(
  longRunDay: number,
  lifts: LiftSpec[],
  runs: readonly WeekRun[],
  preferences: WeekPreferences,
): Routine | BuildProblem {
  const allowedDays = trainingDaysOf(preferences);
  if (!(allowedDays & singleDay(longRunDay)))
    return { code: 'longRunOnDayOff', weekday: longRunDay };
  const problem = fixedRunProblem(preferences, longRunDay);
  if (problem) return problem;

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
  const week = withFixedRuns(trainingWeek(draft, ANY_MONDAY, runs), preferences.fixedRuns);
  const constraints = constraintsOf(withinOwnDays(week, preferences));
  const { days } = usualLayout(constraints);
  const { count, fixed, anchor } = constraints;
  const short = KINDS.find((kind) => dayCount(days[kind]) < count[kind]);
  if (short) return shortfallProblem(short, count.legs, preferences);

  const key = days.key | fixed.key;
  return { ...draft, preferredDays: { ...days, key, easy: days.easy | fixed.easy | key | anchor } };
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
  weeks: readonly (readonly WeekRun[])[],
  program: LiftProgramId,
  preferences: WeekPreferences,
): Routine | BuildProblem {
  const liftsIn = (monday?: CivilDate): LiftSpec[] =>
    weeklyLifts(program, preferences, monday).map(({ lifts, lowerBody }) => ({
      kind: 'lift',
      detail: { lifts },
      lowerBody,
    }));
  const lifts = liftsIn();
  const runDays = Math.max(...weeks.map((runs) => runs.length));
  const problem =
    liftingProblem(program, preferences) ?? dayCountProblem(runDays, lifts, preferences);
  if (problem) return problem;

  const busiest = weeks.reduce((most, runs) => (demandOf(runs) > demandOf(most) ? runs : most));
  const around = (day: number): Routine | BuildProblem => {
    const routine = routineAround(day, lifts, busiest, preferences);
    return 'code' in routine ? routine : { ...routine, liftsIn };
  };
  const chosenDay = preferences.longRunDay ?? fixedLongRun(preferences)?.weekday;
  if (chosenDay !== undefined) return around(chosenDay);

  const [latest, ...earlier] = daysInSet(trainingDaysOf(preferences)).reverse();
  let best = around(latest!);
  for (const day of earlier) {
    if (conflictCount(best) === 0) break;
    const other = around(day);
    if (conflictCount(other) < conflictCount(best)) best = other;
  }
  return best;
}
