import type { RunLog } from '@rlt/records';

import { choiceOf, editDayNote, setSessionChoice, isChangeable, noteOn } from '../day/choices';
import { trainingDayOn } from '../day/day';
import { worksLegs } from '../day/liftSets';
import type { DayContext, DayRun, DaySession } from '../day/types';
import type { Edit, Saved } from '../records/recordSet';
import { restAdviceOn, type RestAdvice } from '../recovery/insights';
import { isKeySession } from '../schedule/conflicts';
import { isRace } from '../schedule/sessionSpec';
import { plusDays } from '../time/civil';
import { betterDayActions } from './betterDay';
import { cutShort } from './redDay';
import type { OfferAction, OfferOf } from './types';
import { unplannedHardRunOn } from './unplanned';

type BackToBackOffer = OfferOf<'backToBack'> & { log: Saved<RunLog>; session: DayRun };

const changeable = (context: DayContext): DaySession[] =>
  trainingDayOn(context, context.today).sessions.filter(
    (each) => isChangeable(each) && !isRace(each.planned),
  );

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

/** Today's hard or long running, squats and deadlifts, where nothing has eased them yet. */
const legSessions = (context: DayContext): DaySession[] =>
  changeable(context)
    .filter((each) => each.adjustment !== 'eased' && !each.reliefs.includes('sore'))
    .filter((each) => each.cause === 'slump' || each.reliefs.every((r) => r === 'capped'))
    .filter((each) =>
      each.kind === 'run'
        ? isKeySession(each.planned)
        : each.sets.some((set) => set.role === 'work' && worksLegs(set.exercise, context.records)),
    );

/** A key run on the morning after an unplanned hard or long one. A red day has its own offers. */
export function backToBackOffers(context: DayContext): BackToBackOffer[] {
  const { records, today } = context;
  const log = unplannedHardRunOn(context, plusDays(today, -1));
  if (!log || trainingDayOn(context, today).band === 'red') return [];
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

/** The check-in. Its offer stands while the legs are reported sore, and its easing goes with it. */
export function reportSoreLegs(context: DayContext, soreLegs: boolean): Edit[] {
  const { records, today } = context;
  const restored = (soreLegs ? [] : changeable(context))
    .filter((session) => {
      const choice = choiceOf(records, session);
      return choice?.relief === 'sore' && !choice.afterRun;
    })
    .map((session) => setSessionChoice(records, session, { relief: undefined }));
  return [editDayNote(records, today, { soreLegs }), ...restored];
}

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
