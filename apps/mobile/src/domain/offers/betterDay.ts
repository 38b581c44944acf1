import type { CivilDate } from '@rlt/records';

import { setSessionChoice, isChangeable } from '../day/choices';
import { trainingDayOn } from '../day/day';
import type { DayContext, DaySession } from '../day/types';
import { applyEdits, type Edit } from '../records/recordSet';
import { isRed } from '../recovery/score';
import { isKeySession } from '../schedule/conflicts';
import { proposeMove } from '../schedule/moves';
import { datesIn, daysBetween, plusDays, weekOf } from '../time/civil';
import type { OfferAction } from './types';
import { unplannedHardRunOn } from './unplanned';

/** Closer to the race than this, making a session up costs more than it gives. */
const DAYS_CLEAR_OF_RACE = { long: 7, other: 4 };

/** What counts against a day that is allowed. The day with the least wins, and then the sooner. */
const COST = { legsBefore: 3, liftMoves: 3, dayAfterRed: 2, displacesRun: 1, doubleDay: 1 };

interface Candidate {
  to: CivilDate;
  edits: Edit[];
  cost: number;
  shared?: DaySession;
}

function isUsable(context: DayContext, session: DaySession, date: CivilDate): boolean {
  const { position, absenceEffect, recovery, extraLogs } = trainingDayOn(context, date);
  const isLong = session.kind === 'run' && session.planned.detail.type === 'long';
  const daysToRace = position?.daysToRace ?? Infinity;
  const loadsLegs = isKeySession(session.planned) || session.planned.lowerBody;
  return (
    !absenceEffect &&
    !isRed(recovery) &&
    !(loadsLegs && unplannedHardRunOn(context, plusDays(date, -1))) &&
    !extraLogs.some(({ kind }) => kind === session.kind) &&
    daysToRace >= DAYS_CLEAR_OF_RACE[isLong ? 'long' : 'other']
  );
}

/**
 * An easy run gives its day to a key run. It takes today's place if that is being given up, and
 * is otherwise left out, so that nothing piles up.
 */
function makeRoom(context: DayContext, session: DaySession, easy: DaySession): Edit[] | null {
  const { records, today } = context;
  if (session.kind !== 'run' || !isChangeable(easy) || isKeySession(easy.planned)) return null;
  if (!isChangeable(session)) return [setSessionChoice(records, easy, { relief: 'rest' })];
  const swap = proposeMove(records, today, easy.id, session.date);
  return swap.verdict === 'refused' ? null : swap.edits;
}

function rateCandidate(context: DayContext, session: DaySession, to: CivilDate): Candidate | null {
  const { records, today } = context;
  const present = trainingDayOn(context, to).sessions.filter(({ cleared }) => !cleared);
  const [inTheWay, ...more] = present.filter(({ kind }) => kind === session.kind);
  const room = inTheWay ? makeRoom(context, session, inTheWay) : [];
  if (!room || more.length > 0) return null;

  const move = proposeMove(applyEdits(records, room), today, session.id, to);
  if (move.verdict === 'refused' || move.verdict === 'conflict') return null;
  // Heavy legs on the day before only cost a key run a little.
  const allowed = session.kind === 'run' ? ['legsBeforeKeyRun'] : [];
  if (move.advice.some((advice) => !allowed.includes(advice))) return null;
  const hasKeyRun = present.some(({ planned }) => isKeySession(planned));
  if (session.kind === 'lift' && (move.verdict !== 'clear' || hasKeyRun)) return null;

  const shared = present.find(({ kind }) => kind !== session.kind);
  const costs = [
    move.advice.includes('legsBeforeKeyRun') && COST.legsBefore,
    move.verdict === 'relocated' && COST.liftMoves,
    session.date === today && daysBetween(today, to) === 1 && COST.dayAfterRed,
    inTheWay && COST.displacesRun,
    shared && COST.doubleDay,
  ];
  const cost = costs.reduce<number>((sum, each) => sum + (each || 0), 0);
  return { to, edits: [...room, ...move.edits], cost, shared };
}

/** The best later day of its week for a session of today, or for a missed one. None if none is good. */
export function betterDayActions(context: DayContext, session: DaySession): OfferAction[] {
  const { today } = context;
  const from = session.date < today ? today : plusDays(today, 1);
  const [best] = datesIn({ from, to: weekOf(today).to })
    .filter((date) => isUsable(context, session, date))
    .flatMap((date) => rateCandidate(context, session, date) ?? [])
    .sort((a, b) => a.cost - b.cost);
  return best ? [{ kind: 'move', to: best.to, edits: best.edits, shared: best.shared }] : [];
}
