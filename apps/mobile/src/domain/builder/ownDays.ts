import type { LiftProgramId, WeekPreferences } from '@rlt/records';

import { liftsPerWeekOptions, weeklyLifts } from '../lifting/rotation';
import type { LiftSpec } from '../schedule/sessionSpec';
import { weekdayOf } from '../time/civil';
import type { Block } from './block';
import { dayCount, dayRange, daySetOf, startingOn, type DaySet } from './daySets';
import type { BuildProblem } from './outcome';

/** Leg days never touch, so a week that repeats holds this many. */
const MOST_LEG_DAYS = 3;

export const trainingDaysOf = ({ daysOff = [] }: WeekPreferences): DaySet =>
  dayRange(0) & ~daySetOf(daysOff);

const gymDaysOf = (preferences: WeekPreferences): DaySet =>
  trainingDaysOf(preferences) & (daySetOf(preferences.liftDays ?? []) || dayRange(0));

/** The athlete's lifts a week, lowered as far as the program allows to fit their gym days. */
export function liftsForGymDays(program: LiftProgramId, preferences: WeekPreferences): number {
  const wanted = weeklyLifts(program, preferences).length;
  const most = Math.min(wanted, dayCount(gymDaysOf(preferences)));
  const fitting = liftsPerWeekOptions(program).filter((count) => count <= most);
  return fitting.length > 0 ? Math.max(...fitting) : wanted;
}

/** Why there are too few days for a week's sessions, wherever they go. */
export function dayCountProblem(
  runs: number,
  lifts: readonly LiftSpec[],
  preferences: WeekPreferences,
): BuildProblem | null {
  const left = dayCount(trainingDaysOf(preferences));
  const gymDays = dayCount(gymDaysOf(preferences));
  const legDays = lifts.filter(({ lowerBody }) => lowerBody).length;
  if (left < runs) return { code: 'tooFewRunDays', needed: runs, left };
  if (left < lifts.length) return { code: 'tooFewLiftDays', needed: lifts.length, left };
  if (gymDays < lifts.length) return { code: 'tooFewGymDays', needed: lifts.length, left: gymDays };
  if (legDays > MOST_LEG_DAYS) return { code: 'tooManyLegDays', needed: legDays };
  const needed = runs + lifts.length;
  return preferences.oneSessionADay && left < needed
    ? { code: 'tooFewSingleDays', needed, left }
    : null;
}

/** A block whose lifts keep to the gym days, and to days of their own if the athlete asks. */
export function withinOwnDays(block: Block, preferences: WeekPreferences): Block {
  const { liftDays, oneSessionADay } = preferences;
  if (!liftDays?.length && !oneSessionADay) return block;
  const gymDays = startingOn(gymDaysOf(preferences), weekdayOf(block.start));
  const { legs, upper } = block.allowedDays;
  const allowedDays = { ...block.allowedDays, legs: legs & gymDays, upper: upper & gymDays };
  return { ...block, allowedDays, oneSessionADay };
}
