import type { CivilDate, RunLog } from '@rlt/records';

import { setSessionChoice, isChangeable } from '../day/choices';
import { trainingDayOn } from '../day/day';
import type { DayContext, DayLift } from '../day/types';
import type { Saved } from '../records/recordSet';
import { calendarIndexOf } from '../schedule/calendarIndex';
import { isKeySession } from '../schedule/conflicts';
import { nearestFreeDay, proposeMove } from '../schedule/moves';
import { plusDays } from '../time/civil';
import type { OfferAction, OfferOf } from './types';

const HARD = { effort: 7, leastSec: 15 * 60 };
const LONG = { leastSec: 90 * 60, ofPlanned: 1.3 };

const wasHardOrLong = ({ run }: RunLog, plannedKm = 0): boolean =>
  ((run.effort ?? 0) >= HARD.effort && run.durationSec >= HARD.leastSec) ||
  (run.durationSec >= LONG.leastSec && run.km >= plannedKm * LONG.ofPlanned);

/**
 * An extra run, an easy one that turned into more, or a key run that was logged on another day than
 * its own. A key run on its planned day is left out: the calendar has already checked it.
 */
export function unplannedHardRunOn(
  context: DayContext,
  date: CivilDate,
): Saved<RunLog> | undefined {
  const { sessions, extraLogs } = trainingDayOn(context, date);
  const runs = sessions.filter((session) => session.kind === 'run');
  const key = runs.find(({ planned, log }) => log && isKeySession(planned));
  if (key) {
    const stored = context.records.PlannedSession.find(({ id }) => id === key.id);
    return stored?.date === date ? undefined : key.log;
  }
  const overrun = runs.find(({ log, run }) => log && wasHardOrLong(log, run.km));
  const extra = extraLogs.filter((log) => log.kind === 'run').find((log) => wasHardOrLong(log));
  return extra ?? overrun?.log;
}

function moveAway({ records, today }: DayContext, lift: DayLift): OfferAction[] {
  const calendar = calendarIndexOf(records, today);
  const to = calendar && nearestFreeDay(calendar, lift.planned);
  const move = to ? proposeMove(records, today, lift.id, to) : null;
  return move?.verdict === 'clear' ? [{ kind: 'move', to: move.to, edits: move.edits }] : [];
}

type ConflictOffer = OfferOf<'conflict'> & { log: Saved<RunLog>; session: DayLift };

/** The conflict rule, for a hard or long run that the plan did not know of. */
export function conflictOffers(context: DayContext): ConflictOffer[] {
  return [context.today, plusDays(context.today, 1)].flatMap((date) => {
    const log = unplannedHardRunOn(context, plusDays(date, -1));
    if (!log) return [];
    return trainingDayOn(context, date)
      .sessions.filter((session) => session.kind === 'lift')
      .filter((lift) => isChangeable(lift) && lift.reliefs.length === 0)
      .filter((lift) => lift.lowerBody)
      .map((lift): ConflictOffer => {
        const edits = [setSessionChoice(context.records, lift, { relief: 'sore', afterRun: true })];
        const ease: OfferAction[] = lift.adjustment === 'eased' ? [] : [{ kind: 'ease', edits }];
        const actions = [...moveAway(context, lift), ...ease];
        return {
          kind: 'conflict',
          key: `conflict ${log.id} ${lift.id}`,
          log,
          session: lift,
          actions,
          warns: true,
        };
      });
  });
}
