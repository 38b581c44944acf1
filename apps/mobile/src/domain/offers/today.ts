import type { RunLog } from '@rlt/records';

import { editDayNote, setSessionChoice, isChangeable, noteOn } from '../day/choices';
import { trainingDayOn } from '../day/day';
import { worksLegs } from '../day/liftSets';
import type { DayContext, DayRun, DaySession } from '../day/types';
import type { Edit, Saved } from '../records/recordSet';
import { restAdviceOn, type RestAdvice } from '../recovery/insights';
import { isRed } from '../recovery/score';
import { isKeySession } from '../schedule/conflicts';
import { isRace } from '../schedule/sessionSpec';
import { plusDays } from '../time/civil';
import { betterDayActions } from './betterDay';
import type { OfferAction, OfferOf } from './types';
import { unplannedHardRunOn } from './unplanned';

type RedDayOffer = (OfferOf<'keyRunEased'> | OfferOf<'redLongRun'>) & { session: DayRun };
type BackToBackOffer = OfferOf<'backToBack'> & { log: Saved<RunLog>; session: DayRun };

const changeable = (context: DayContext): DaySession[] =>
  trainingDayOn(context, context.today).sessions.filter(
    (each) => isChangeable(each) && !isRace(each.planned),
  );

const cutShort = ({ records }: DayContext, session: DaySession): OfferAction => ({
  kind: 'cut',
  edits: [setSessionChoice(records, session, { relief: 'cut' })],
});

export function restOffers(context: DayContext): (OfferOf<'rest'> & { advice: RestAdvice })[] {
  const { records, today, healthAccess } = context;
  const advice = restAdviceOn(records.HealthDaily, today, healthAccess);
  const edits = changeable(context).map((each) =>
    setSessionChoice(records, each, { relief: 'rest' }),
  );
  if (!advice || edits.length === 0) return [];
  return [
    { kind: 'rest', key: `rest ${today}`, advice, warns: true, actions: [{ kind: 'rest', edits }] },
  ];
}

/** Offers for a red day that eases or clears a key run, or leaves a long run at full length. */
export function redDayOffers(context: DayContext): RedDayOffer[] {
  const { recovery, sessions, absenceEffect } = trainingDayOn(context, context.today);
  if (!isRed(recovery) || absenceEffect) return [];
  return sessions.flatMap((session): RedDayOffer[] => {
    if (session.kind !== 'run' || !isKeySession(session.planned) || isRace(session.planned)) {
      return [];
    }
    const key = `rescue ${session.id} ${session.date}`;
    if (session.cleared === 'rest' || (isChangeable(session) && session.adjustment === 'eased')) {
      return [{ kind: 'keyRunEased', key, session, actions: betterDayActions(context, session) }];
    }
    const isEased = session.reliefs.some((relief) => relief !== 'capped');
    if (!isChangeable(session) || session.run.type !== 'long' || isEased) return [];
    const actions = [...betterDayActions(context, session), cutShort(context, session)];
    return [{ kind: 'redLongRun', key, session, actions }];
  });
}

/** Today's hard or long running, squats and deadlifts, where nothing has eased them yet. */
const legSessions = (context: DayContext): DaySession[] =>
  changeable(context)
    .filter((each) => each.adjustment !== 'eased' && each.reliefs.every((r) => r === 'capped'))
    .filter((each) =>
      each.kind === 'run'
        ? isKeySession(each.planned)
        : each.sets.some((set) => set.role === 'work' && worksLegs(set.exercise, context.records)),
    );

/** A key run on the morning after an unplanned hard or long one. A red day has its own offers. */
export function backToBackOffers(context: DayContext): BackToBackOffer[] {
  const { records, today } = context;
  const log = unplannedHardRunOn(context, plusDays(today, -1));
  if (!log || isRed(trainingDayOn(context, today).recovery)) return [];
  return legSessions(context)
    .filter((session) => session.kind === 'run')
    .map((session): BackToBackOffer => {
      const drop: OfferAction = {
        kind: 'drop',
        edits: [setSessionChoice(records, session, { relief: 'rest' })],
      };
      const actions =
        session.run.type === 'long'
          ? [cutShort(context, session), drop]
          : [...betterDayActions(context, session), drop];
      return {
        kind: 'backToBack',
        key: `backToBack ${log.id} ${session.id}`,
        warns: true,
        log,
        session,
        actions,
      };
    });
}

/** The check-in. Its offer stands for as long as the legs are reported sore. */
export const reportSoreLegs = ({ records, today }: DayContext, soreLegs: boolean): Edit[] => [
  editDayNote(records, today, { soreLegs }),
];

export function soreOffers(context: DayContext): OfferOf<'soreLegs'>[] {
  const { records, today } = context;
  const sore = noteOn(records, today)?.soreLegs ? legSessions(context) : [];
  const edits = sore.map((session) => setSessionChoice(records, session, { relief: 'sore' }));
  if (edits.length === 0) return [];
  return [
    {
      kind: 'soreLegs',
      key: `sore ${today}`,
      actions: [{ kind: 'ease', edits }],
      declineEdits: reportSoreLegs(context, false),
    },
  ];
}
