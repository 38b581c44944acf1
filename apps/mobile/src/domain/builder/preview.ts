import type { LiftProgramId, Race, RunPlanTemplate, WeekPreferences } from '@rlt/records';

import { weekOneOf } from '../running/planDates';
import { plusDays, weekdayOf } from '../time/civil';
import { weekNumberOn } from '../time/weeks';
import { placeBlocks } from './placeBlocks';
import { findRoutine } from './routine';
import { seasonOf } from './season';

/** A plan with its numbered weeks as the calendar will hold them; as written if the days leave no room. */
export function planAsScheduled(
  plan: RunPlanTemplate,
  race: Race,
  liftProgram: LiftProgramId,
  preferences: WeekPreferences,
): RunPlanTemplate {
  const routine = findRoutine(plan, liftProgram, preferences);
  if ('code' in routine) return plan;

  const weekOne = weekOneOf(race.date, plan.weeks);
  const { phases, blocks } = seasonOf({ race, plan, preferences, routine, since: weekOne });
  const placed = placeBlocks(blocks, {
    from: plusDays(weekOne, -1),
    isFirstDay: false,
    keptSessions: [],
    counted: [],
  });
  const sessions = placed.flatMap(({ kind, detail, date }) => {
    if (kind !== 'run' || date >= race.date) return [];
    return { ...detail, week: weekNumberOn(weekOne, date), dayIndex: weekdayOf(date) };
  });
  return { ...plan, phases, sessions };
}
