import type { CivilDate, CycleWeek } from '@rlt/records';

import { mondayOf, plusDays } from '../time/civil';
import { weeksBetween } from '../time/weeks';

export const DELOAD_WEEK = 4;
/** Logs of format 1 left each lift in a week of its own. */
export const OUT_OF_STEP = 0;

/** Lifts that are out of step each get their next session first, and wait only so long. */
const WEEKS_TO_JOIN = { least: 2, most: 6 };

/** The Mondays of the lighter running weeks. */
export type Cutbacks = ReadonlySet<CivilDate>;

export function firstWeek(date: CivilDate, week = 1): CycleWeek {
  const monday = mondayOf(date);
  return { monday, start: monday, week };
}

/**
 * The deload shares a week with a running cutback. To line up, a cycle deloads early or starts
 * again, whichever leaves the next one whole. With no cutback in sight it keeps its four weeks.
 */
function weekAfter(last: CycleWeek, cutbacks: Cutbacks): CycleWeek {
  const monday = plusDays(last.monday, 7);
  const isLightIn = (weeks: number): boolean => cutbacks.has(plusDays(monday, 7 * weeks));
  const same = { ...last, monday };
  const next = { ...same, week: last.week + 1 };
  const again = firstWeek(monday);

  switch (last.week) {
    case OUT_OF_STEP: {
      const waited = weeksBetween(last.start, monday);
      const joins = waited >= WEEKS_TO_JOIN.most || (waited >= WEEKS_TO_JOIN.least && isLightIn(0));
      return joins ? { ...same, week: DELOAD_WEEK } : same;
    }
    case 1:
      return isLightIn(3) && !isLightIn(1) && !isLightIn(2) ? again : next;
    case 2:
      if (isLightIn(1)) return next;
      if (isLightIn(3) && !(isLightIn(0) && isLightIn(4))) return again;
      return isLightIn(0) ? { ...same, week: DELOAD_WEEK, short: true } : next;
    case 3:
      return !isLightIn(0) && [1, 2, 3].some(isLightIn) ? again : next;
    default:
      return last.short ? again : { ...again, follows: last.start };
  }
}

/** Walks the calendar from a week that is known to the one that holds `date`. */
export function cycleWeekOn(known: CycleWeek, date: CivilDate, cutbacks: Cutbacks): CycleWeek {
  const monday = mondayOf(date);
  let week = known;
  while (week.monday < monday) week = weekAfter(week, cutbacks);
  return week;
}
