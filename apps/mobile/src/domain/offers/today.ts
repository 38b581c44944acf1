import { choose, isOpen, noteOn } from '../day/choices';
import { dayOf } from '../day/day';
import { worksLegs } from '../day/liftSets';
import type { DayContext, DaySession } from '../day/types';
import { restAdviceOn } from '../recovery/remarks';
import { isRed } from '../recovery/score';
import { isKeySession } from '../schedule/conflicts';
import { isRace } from '../schedule/placed';
import { plusDays } from '../time/civil';
import { betterDay } from './betterDay';
import type { Offer, Remedy } from './types';
import { surpriseOn } from './unplanned';

const changeable = (context: DayContext): DaySession[] =>
  dayOf(context, context.today).sessions.filter((each) => isOpen(each) && !isRace(each.planned));

const cutShort = ({ journal }: DayContext, session: DaySession): Remedy => ({
  kind: 'cut',
  edits: [choose(journal, session, { relief: 'cut' })],
});

export function restOffers(context: DayContext): Offer[] {
  const { journal, today, healthAccess } = context;
  const advice = restAdviceOn(journal.HealthDaily, today, healthAccess);
  const edits = changeable(context).map((each) => choose(journal, each, { relief: 'rest' }));
  if (!advice || edits.length === 0) return [];
  return [{ kind: 'rest', key: `rest ${today}`, advice, remedies: [{ kind: 'rest', edits }] }];
}

/** A red day would cost a key run, or leaves a long run at its full length. */
export function rescueOffers(context: DayContext): Offer[] {
  const { recovery, sessions, disruption } = dayOf(context, context.today);
  if (!isRed(recovery) || disruption) return [];
  return sessions.flatMap((session): Offer[] => {
    if (session.kind !== 'run' || !isKeySession(session.planned) || isRace(session.planned)) {
      return [];
    }
    const key = `rescue ${session.id} ${session.date}`;
    if (session.cleared === 'rest' || (isOpen(session) && session.adjustment === 'eased')) {
      return [{ kind: 'lostWorkout', key, session, remedies: betterDay(context, session) }];
    }
    const isEased = session.reliefs.some((relief) => relief !== 'capped');
    if (!isOpen(session) || session.run.type !== 'long' || isEased) return [];
    const remedies = [...betterDay(context, session), cutShort(context, session)];
    return [{ kind: 'redLongRun', key, session, remedies }];
  });
}

/** Today's hard or long running, squats and deadlifts, where nothing has eased them yet. */
const legWork = (context: DayContext): DaySession[] =>
  changeable(context)
    .filter((each) => each.adjustment !== 'eased' && each.reliefs.every((r) => r === 'capped'))
    .filter((each) =>
      each.kind === 'run'
        ? isKeySession(each.planned)
        : each.sets.some((set) => set.role === 'work' && worksLegs(set.exercise)),
    );

/** A key run on the morning after an unplanned hard or long one. A red day has its own offers. */
export function backToBackOffers(context: DayContext): Offer[] {
  const { journal, today } = context;
  const log = surpriseOn(context, plusDays(today, -1));
  if (!log || isRed(dayOf(context, today).recovery)) return [];
  return legWork(context)
    .filter((session) => session.kind === 'run')
    .map((session): Offer => {
      const drop: Remedy = { kind: 'drop', edits: [choose(journal, session, { relief: 'rest' })] };
      const remedies =
        session.run.type === 'long'
          ? [cutShort(context, session), drop]
          : [...betterDay(context, session), drop];
      return {
        kind: 'backToBack',
        key: `backToBack ${log.id} ${session.id}`,
        log,
        session,
        remedies,
      };
    });
}

export function soreOffers(context: DayContext): Offer[] {
  const { journal, today } = context;
  const sore = noteOn(journal, today)?.soreLegs ? legWork(context) : [];
  const edits = sore.map((session) => choose(journal, session, { relief: 'sore' }));
  if (edits.length === 0) return [];
  return [{ kind: 'soreLegs', key: `sore ${today}`, remedies: [{ kind: 'ease', edits }] }];
}
