import type { PrescribedSet } from '@rlt/records';

import { dayOf } from '../day/day';
import type { DayContext, DayLift } from '../day/types';
import { nextIndex, openIndexes, suggestedSet } from '../logging/liftLog';
import { linesOf, type SetLine } from '../logging/lines';
import { localTime, plusDays } from '../time/civil';

export type OpenSet = PrescribedSet & Pick<SetLine, 'n' | 'of'> & { index: number };

/** From this hour, a lift that was left open last night gives way to the new day. */
const OVERTIME_HOUR = 4;

/** The lift under way, also one from just before midnight; else today's next; else today's last. */
export function liftForWatch(context: DayContext, now: number): DayLift | undefined {
  const liftsOn = (date: string): DayLift[] =>
    dayOf(context, date).sessions.filter(
      (session): session is DayLift => session.kind === 'lift' && session.status !== 'skipped',
    );
  const today = liftsOn(context.today);
  const isOvertime = now < localTime(context.today, OVERTIME_HOUR).getTime();
  const lastNight = isOvertime ? liftsOn(plusDays(context.today, -1)) : [];
  return (
    [...today, ...lastNight].find(({ status }) => status === 'started') ??
    today.find(({ status }) => status === 'planned') ??
    today.at(-1)
  );
}

/** The sets still to do, in the order and at the loads that the Lift Logger would offer them. */
export function openSetsOf(lift: DayLift): OpenSet[] {
  if (lift.status === 'done') return [];
  const sheet = lift.log ?? { prescribed: lift.sets, sets: [] };
  const open = openIndexes(sheet);
  const first = open.indexOf(nextIndex(sheet) ?? 0);
  const lines = linesOf(sheet);
  return [...open.slice(first), ...open.slice(0, first)].flatMap((index) => {
    const [set, line] = [suggestedSet(sheet, index), lines[index]];
    return set && line ? { ...set, index, n: line.n, of: line.of } : [];
  });
}
