import type { CivilDate, RunLog } from '@rlt/records';

import { choose, isOpen } from '../day/choices';
import { dayOf } from '../day/day';
import type { DayContext, DayLift } from '../day/types';
import type { Saved } from '../journal/journal';
import { boardOf } from '../schedule/board';
import { isKeySession } from '../schedule/conflicts';
import { nearestFreeDay, proposeMove } from '../schedule/moves';
import { plusDays } from '../time/civil';
import type { Offer, Remedy } from './types';

const HARD = { effort: 7, leastSec: 15 * 60 };
const LONG = { leastSec: 90 * 60, ofPlanned: 1.3 };

const wasHardOrLong = ({ run }: RunLog, plannedKm = 0): boolean =>
  (run.effort >= HARD.effort && run.durationSec >= HARD.leastSec) ||
  (run.durationSec >= LONG.leastSec && run.km >= plannedKm * LONG.ofPlanned);

/**
 * An extra run, an easy one that turned into more, or a key run that was logged on another day than
 * its own. A key run on its own day has had its warning.
 */
export function surpriseOn(context: DayContext, date: CivilDate): Saved<RunLog> | undefined {
  const { sessions, extraLogs } = dayOf(context, date);
  const runs = sessions.filter((session) => session.kind === 'run');
  const key = runs.find(({ planned, log }) => log && isKeySession(planned));
  if (key) {
    const stored = context.journal.PlannedSession.find(({ id }) => id === key.id);
    return stored?.date === date ? undefined : key.log;
  }
  const overrun = runs.find(({ log, run }) => log && wasHardOrLong(log, run.km));
  const extra = extraLogs.filter((log) => log.kind === 'run').find((log) => wasHardOrLong(log));
  return extra ?? overrun?.log;
}

function moveAway({ journal, today }: DayContext, lift: DayLift): Remedy[] {
  const board = boardOf(journal, today);
  const to = board && nearestFreeDay(board, lift.planned);
  const move = to ? proposeMove(journal, today, lift.id, to) : null;
  return move?.verdict === 'clear' ? [{ kind: 'move', to: move.to, edits: move.edits }] : [];
}

/** The conflict rule, for a hard or long run that the plan did not know of. */
export function conflictOffers(context: DayContext): Offer[] {
  return [context.today, plusDays(context.today, 1)].flatMap((date) => {
    const log = surpriseOn(context, plusDays(date, -1));
    if (!log) return [];
    return dayOf(context, date)
      .sessions.filter((session) => session.kind === 'lift')
      .filter((lift) => lift.planned.lowerBody && isOpen(lift) && lift.reliefs.length === 0)
      .map((lift): Offer => {
        const edits = [choose(context.journal, lift, { relief: 'sore' })];
        const ease: Remedy[] = lift.adjustment === 'eased' ? [] : [{ kind: 'ease', edits }];
        const remedies = [...moveAway(context, lift), ...ease];
        return { kind: 'conflict', key: `conflict ${log.id} ${lift.id}`, log, lift, remedies };
      });
  });
}
