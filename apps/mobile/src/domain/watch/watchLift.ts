import type { PrescribedSet } from '@rlt/records';

import { trainingDayOn } from '../day/day';
import type { DayContext, DayLift } from '../day/types';
import { asLoadable, nextIndex, remainingSetIndexes, suggestedSet } from '../logging/liftLog';
import { setLinesOf, type SetLine } from '../logging/setLines';
import type { RecordSet } from '../records/recordSet';
import { localTime, plusDays } from '../time/civil';

export type RemainingSet = PrescribedSet & Pick<SetLine, 'n' | 'of'> & { index: number };

/** A load that was typed on the phone for a set that is still to do. */
export interface TypedLoad {
  session: string;
  index: number;
  kg: number;
}

/** From this hour, a lift that was left open last night gives way to the new day. */
const OVERTIME_HOUR = 4;

/** The lift under way, also one from just before midnight; else today's next; else today's last. */
export function liftForWatch(context: DayContext, now: number): DayLift | undefined {
  const liftsOn = (date: string): DayLift[] =>
    trainingDayOn(context, date).sessions.filter(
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
export function remainingSetsOf(
  lift: DayLift,
  records: RecordSet,
  typed?: TypedLoad,
): RemainingSet[] {
  if (lift.status === 'done') return [];
  const liftSets = lift.log ? asLoadable(lift.log, records) : { prescribed: lift.sets, sets: [] };
  const open = remainingSetIndexes(liftSets);
  const lines = setLinesOf(liftSets);
  const inHand = typed?.session === lift.id && open.includes(typed.index) ? typed : undefined;
  const first = open.indexOf(inHand?.index ?? nextIndex(liftSets) ?? 0);
  // A typed load carries on to the like sets after it, as it will once its set is done.
  const planned = liftSets.prescribed?.[inHand?.index ?? -1];
  const ahead = planned
    ? { ...liftSets, sets: [...liftSets.sets, { ...planned, ...inHand, role: undefined }] }
    : liftSets;
  return [...open.slice(first), ...open.slice(0, first)].flatMap((index) => {
    const [set, line] = [suggestedSet(ahead, index), lines[index]];
    return set && line ? { ...set, index, n: line.n, of: line.of } : [];
  });
}
