import type { CivilDate, Phase, Race, RunPlanTemplate, WeekPreferences } from '@rlt/records';

import { leadInWeeks, weeksAfterRace } from '../running/extraWeeks';
import { weekOneOf } from '../running/fit';
import { easyRun, type WeekRun } from '../running/runs';
import { isHardRun } from '../schedule/placed';
import { daysBetween, mondayOf, plusDays, weekdayOf } from '../time/civil';
import type { Block } from './block';
import { WEEK } from './daySets';
import { recoveryBlocks, runInBlock } from './raceBlocks';
import { partOf } from './remainder';
import { trainingWeek, weeksOf, type Routine } from './routine';

export interface Season {
  weekOne: CivilDate;
  /** One for each numbered week. */
  phases: Phase[];
  /** Consecutive, from the lead-in to the end of the recovery. */
  blocks: Block[];
}

interface SeasonInput {
  race: Race;
  plan: RunPlanTemplate;
  preferences: WeekPreferences;
  routine: Routine;
  /** The day on which the athlete took up this plan. */
  since: CivilDate;
}

const SATURDAY = 5;

const withoutWorkouts = (runs: readonly WeekRun[]): WeekRun[] =>
  runs.map((run) => (isHardRun(run) ? { ...easyRun(run.km), dayIndex: run.dayIndex } : run));

/**
 * Lays the plan along the calendar. A plan is written for a Sunday race after Sunday long runs. When
 * the race falls two or more weekdays before the long-run day, every long run would be that much
 * too close to it, so the whole plan runs a week ahead and its first week joins the lead-in.
 */
export function seasonOf({ race, plan, preferences, routine, since }: SeasonInput): Season {
  const raceWeekday = weekdayOf(race.date);
  const ahead = routine.longRunDay - raceWeekday >= 2 ? 1 : 0;
  const weekOne = weekOneOf(race.date, plan.weeks);
  const planWeeks = weeksOf(plan);
  const lastWeek = planWeeks.pop() ?? [];

  const leadIn = Math.max(0, daysBetween(mondayOf(since), weekOne) / WEEK);
  const weeks = [
    ...leadInWeeks(plan, Math.max(0, leadIn - ahead), preferences),
    ...(ahead && leadIn ? planWeeks.slice(0, 1).map(withoutWorkouts) : []),
    ...planWeeks.slice(ahead),
    // The few days before the run-in repeat the start of the last taper week.
    ...(ahead ? planWeeks.slice(-1) : []),
  ];
  const blocks = weeks.map((runs, index) =>
    trainingWeek(routine, plusDays(weekOne, (index - leadIn) * WEEK), runs),
  );

  // The last training week ends seven days out; six, to take in its long run or its Sunday.
  const runsOver = raceWeekday === SATURDAY || routine.longRunDay === raceWeekday + 1;
  const last = raceWeekday + (runsOver ? 1 : 0);
  const closing = blocks.pop();
  if (closing) blocks.push(last < WEEK - 1 ? partOf(closing, { first: 0, last }) : closing);
  const runInStart = plusDays(mondayOf(race.date), last + 1 - WEEK);

  return {
    weekOne,
    phases: [...plan.phases.slice(ahead), ...(ahead ? plan.phases.slice(-1) : [])],
    blocks: [
      ...blocks,
      runInBlock(routine, race, runInStart, lastWeek),
      ...recoveryBlocks(routine, race.date, weeksAfterRace(plan)),
    ],
  };
}
