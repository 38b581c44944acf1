import type { CivilDate } from '@rlt/records';

import { setSessionChoice, isChangeable } from '../day/choices';
import { daySessionOf, trainingDayOn } from '../day/day';
import type { DayContext, DayRun, DaySession } from '../day/types';
import { applyEdits, type Edit } from '../records/recordSet';
import { isKeySession } from '../schedule/conflicts';
import { proposeMove } from '../schedule/moves';
import { isHardRun, plannedDate } from '../schedule/sessionSpec';
import { datesIn, daysBetween, plusDays, weekOf, type DateSpan } from '../time/civil';
import { sessionsIn, withEdits } from './preview';
import type { OfferAction } from './types';
import { unplannedHardRunOn } from './unplanned';

/** Closer to the race than this, making a session up costs more than it gives. */
const DAYS_CLEAR_OF_RACE = { long: 7, other: 4 };

const MOST_WORKOUTS_A_WEEK = 2;

/** What counts against a day that is allowed. The day with the least wins, and then the sooner. */
const COST = { legsBefore: 3, liftMoves: 3, dayAfterRed: 2, displacesRun: 1, doubleDay: 1 };

interface Candidate {
  to: CivilDate;
  edits: Edit[];
  cost: number;
  isDouble: boolean;
}

/** Nothing stops or lightens it, such as an absence, a ramp or a race's recovery. A lighter week may. */
const isUnhindered = ({ cleared, reliefs, cause }: DaySession): boolean =>
  !cleared && cause !== 'injured' && reliefs.length === (cause === 'slump' ? 1 : 0);

/** A move there would be advised against too, but this costs far less than trying it. */
const crowdsKeyRun = (context: DayContext, session: DaySession, date: CivilDate): boolean =>
  isKeySession(session.planned) &&
  sessionsIn(context, { from: plusDays(date, -1), to: plusDays(date, 1) }).some(
    ({ id, status, planned }) => id !== session.id && status !== 'skipped' && isKeySession(planned),
  );

function isUsable(context: DayContext, session: DaySession, date: CivilDate): boolean {
  const { position, band, extraLogs } = trainingDayOn(context, date);
  const isLong = session.kind === 'run' && session.planned.detail.type === 'long';
  const daysToRace = position?.daysToRace ?? Infinity;
  const loadsLegs = isKeySession(session.planned) || session.planned.lowerBody;
  return (
    date !== session.date &&
    band !== 'red' &&
    !(loadsLegs && unplannedHardRunOn(context, plusDays(date, -1))) &&
    !extraLogs.some(({ kind }) => kind === session.kind) &&
    daysToRace >= DAYS_CLEAR_OF_RACE[isLong ? 'long' : 'other'] &&
    !crowdsKeyRun(context, session, date)
  );
}

/**
 * An easy run gives its day to a key run. It takes the key run's place if that is still open, and
 * is otherwise left out, so that nothing piles up. Today it is kept to the run that it replaces.
 */
function makeRoom(context: DayContext, session: DaySession, easy: DaySession): Edit[] | null {
  const { records, today } = context;
  if (session.kind !== 'run' || easy.kind !== 'run') return null;
  if (!isChangeable(easy) || isKeySession(easy.planned) || easy.run.fixed) return null;
  if (!isChangeable(session)) return [setSessionChoice(records, easy, { relief: 'rest' })];
  const swap = proposeMove(records, today, easy.id, session.date);
  if (swap.verdict === 'refused') return null;
  const capKm = session.run.km;
  const isLonger = session.date === today && easy.planned.detail.km > capKm;
  const cap = isLonger ? [setSessionChoice(records, { id: easy.id, date: today }, { capKm })] : [];
  return [...swap.edits, ...cap];
}

const presentOn = (context: DayContext, date: CivilDate): DaySession[] =>
  trainingDayOn(context, date).sessions.filter(({ cleared }) => !cleared);

/** The part of a day's cost that is known before the move is tried. */
function leastCostOf(context: DayContext, session: DaySession, to: CivilDate): number {
  const kinds = presentOn(context, to).map(({ kind }) => kind);
  const isDayAfterRed = session.date === context.today && daysBetween(session.date, to) === 1;
  return (
    (isDayAfterRed ? COST.dayAfterRed : 0) +
    (kinds.includes(session.kind) ? COST.displacesRun : 0) +
    (kinds.some((kind) => kind !== session.kind) ? COST.doubleDay : 0)
  );
}

function rateCandidate(context: DayContext, session: DaySession, to: CivilDate): Candidate | null {
  const { records, today } = context;
  const present = presentOn(context, to);
  const [inTheWay, ...more] = present.filter(({ kind }) => kind === session.kind);
  const room = inTheWay ? makeRoom(context, session, inTheWay) : [];
  if (!room || more.length > 0) return null;

  const move = proposeMove(applyEdits(records, room), today, session.id, to);
  if (move.verdict === 'refused' || move.verdict === 'conflict') return null;
  // The day that a run leaves is free, but no day for a lift that was not there.
  if (move.relocations.some((lift) => lift.to === today)) return null;
  // Heavy legs on the day before only cost a key run a little.
  const allowed = session.kind === 'run' ? ['legsBeforeKeyRun'] : [];
  if (move.advice.some((advice) => !allowed.includes(advice))) return null;
  const hasKeyRun = present.some(({ planned }) => isKeySession(planned));
  if (session.kind === 'lift' && (move.verdict !== 'clear' || hasKeyRun)) return null;

  const edits = [...room, ...move.edits];
  const moved = daySessionOf(withEdits(context, edits), session.id);
  if (!moved || !isUnhindered(moved)) return null;

  const cost =
    leastCostOf(context, session, to) +
    (move.advice.includes('legsBeforeKeyRun') ? COST.legsBefore : 0) +
    (move.verdict === 'relocated' ? COST.liftMoves : 0);
  return { to, edits, cost, isDouble: present.some(({ kind }) => kind !== session.kind) };
}

const usableDaysIn = (context: DayContext, session: DaySession, span: DateSpan): CivilDate[] =>
  datesIn(span).filter((date) => isUsable(context, session, date));

/** Trying a day works the calendar out again, so one that cannot beat the best so far is not tried. */
function bestIn(context: DayContext, session: DaySession, span: DateSpan): Candidate | undefined {
  let best: Candidate | undefined;
  for (const date of usableDaysIn(context, session, span)) {
    const toBeat = best?.cost ?? Infinity;
    const tried =
      leastCostOf(context, session, date) < toBeat && rateCandidate(context, session, date);
    if (tried && tried.cost < toBeat) best = tried;
  }
  return best;
}

const workoutsIn = (context: DayContext, span: DateSpan): DayRun[] =>
  sessionsIn(context, span)
    .filter((each) => each.kind === 'run')
    .filter((each) => isHardRun(each.planned.detail) && isChangeable(each));

/** One edit for each record: its last. */
const lastEdits = (edits: Edit[]): Edit[] => [
  ...new Map(edits.map((edit) => [edit.id, edit])).values(),
];

/** The best day that opens up once the week's other workout has moved too. */
function bestAfterSwap(
  context: DayContext,
  session: DaySession,
  span: DateSpan,
): Candidate | undefined {
  return workoutsIn(context, span)
    .filter(({ run }) => !run.fixed)
    .flatMap((other) =>
      usableDaysIn(context, other, span).flatMap(
        (date) => rateCandidate(context, other, date) ?? [],
      ),
    )
    .flatMap((first) => {
      const then = bestIn(withEdits(context, first.edits), session, span);
      if (!then) return [];
      const edits = lastEdits([...first.edits, ...then.edits]);
      return { ...then, edits, cost: first.cost + then.cost };
    })
    .sort((a, b) => a.cost - b.cost)[0];
}

const asActions = (best?: Candidate): OfferAction[] =>
  best ? [{ kind: 'move', to: best.to, edits: best.edits, isDouble: best.isDouble }] : [];

/** The best later day of its week for a session of today, or for a missed one. None if none is good. */
export function betterDayActions(context: DayContext, session: DaySession): OfferAction[] {
  const { today } = context;
  const isMissed = session.date < today;
  const span = { from: isMissed ? today : plusDays(today, 1), to: weekOf(today).to };
  const direct = bestIn(context, session, span);
  return asActions(direct || isMissed ? direct : bestAfterSwap(context, session, span));
}

/** A day next week for today's workout. It is carried over once, and never into a taper or a full week. */
export function nextWeekActions(context: DayContext, session: DayRun): OfferAction[] {
  const { today } = context;
  const week = weekOf(plusDays(today, 7));
  const isTaper = trainingDayOn(context, week.to).position?.phase === 'taper';
  const wasCarried = plannedDate(session.planned) < weekOf(today).from;
  const isFull = workoutsIn(context, week).length >= MOST_WORKOUTS_A_WEEK;
  if (!isHardRun(session.planned.detail) || isTaper || wasCarried || isFull) return [];
  return asActions(bestIn(context, session, week) ?? bestAfterSwap(context, session, week));
}
