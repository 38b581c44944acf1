import { choose, isOpen, noteOn } from '../day/choices';
import { dayOf } from '../day/day';
import { worksLegs } from '../day/liftSets';
import type { DayContext, DaySession } from '../day/types';
import { restAdviceOn } from '../recovery/remarks';
import { isKeySession } from '../schedule/conflicts';
import { isRace } from '../schedule/placed';
import { betterDay } from './betterDay';
import type { Offer, Remedy } from './types';

const changeable = (context: DayContext): DaySession[] =>
  dayOf(context, context.today).sessions.filter((each) => isOpen(each) && !isRace(each.planned));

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
  if (recovery?.state !== 'scored' || recovery.band !== 'red' || disruption) return [];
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
    const cut: Remedy = {
      kind: 'cut',
      edits: [choose(context.journal, session, { relief: 'cut' })],
    };
    return [{ kind: 'redLongRun', key, session, remedies: [...betterDay(context, session), cut] }];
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

export function soreOffers(context: DayContext): Offer[] {
  const { journal, today } = context;
  const sore = noteOn(journal, today)?.soreLegs ? legWork(context) : [];
  const edits = sore.map((session) => choose(journal, session, { relief: 'sore' }));
  if (edits.length === 0) return [];
  return [{ kind: 'soreLegs', key: `sore ${today}`, remedies: [{ kind: 'ease', edits }] }];
}
