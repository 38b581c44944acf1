import type { CivilDate, LiftLog } from '@rlt/records';

import { setSessionChoice } from '../day/choices';
import { trainingDayOn } from '../day/day';
import type { DayContext, DaySession } from '../day/types';
import type { Saved } from '../records/recordSet';
import { isKeySession } from '../schedule/conflicts';
import { isRace } from '../schedule/sessionSpec';
import { logsOf } from '../schedule/timeline';
import { datesIn, mondayOf, plusDays } from '../time/civil';
import { betterDayActions } from './betterDay';
import { longRunCap, trainingGap, type LongRunCap } from './longRunCap';
import { sessionsIn } from './preview';
import type { OfferOf } from './types';
import { unplannedHardRunOn } from './unplanned';

const UNFINISHED_DAYS = 7;

type UnfinishedOffer = OfferOf<'unfinishedLift'> & { log: Saved<LiftLog> };
type MissedOffer = OfferOf<'missed'> & { session: DaySession };

export function unfinishedOffers({ records, today }: DayContext): UnfinishedOffer[] {
  const since = plusDays(today, -UNFINISHED_DAYS);
  return logsOf(records)
    .filter((log) => log.kind === 'lift')
    .filter((log) => log.inProgress && log.date < today && log.date > since)
    .map((log) => ({
      kind: 'unfinishedLift',
      key: `unfinished ${log.id}`,
      log,
      actions: [],
      link: { to: 'log', id: log.id, kind: 'lift' },
    }));
}

/** This week's missed key runs, latest first, and yesterday's lift if it has a good day to go to. */
export function missedOffers(context: DayContext): MissedOffer[] {
  const { today } = context;
  // After a whole week off, the way back is not a made-up hard session.
  if (trainingGap(context)?.cause === 'missedWeek') return [];
  const yesterday = plusDays(today, -1);
  const missed = sessionsIn(context, { from: mondayOf(today), to: yesterday })
    .filter(({ status, cleared, reliefs }) => status === 'skipped' && !cleared && !reliefs.length)
    .filter(
      ({ date, kind }) => !trainingDayOn(context, date).extraLogs.some((log) => log.kind === kind),
    )
    .reverse();
  // A hard or long run since then has made up for it, whichever way it was logged.
  const isMadeUp = (from: CivilDate): boolean =>
    datesIn({ from, to: today }).some((date) => unplannedHardRunOn(context, date));
  return [
    ...missed.filter(
      ({ planned, date }) => isKeySession(planned) && !isRace(planned) && !isMadeUp(date),
    ),
    ...missed.filter(({ kind, date }) => kind === 'lift' && date === yesterday),
  ].flatMap((session): MissedOffer[] => {
    const actions = betterDayActions(context, session);
    // With no good day to offer, mention only a key run, and only on the morning after.
    if (actions.length === 0 && (session.kind === 'lift' || session.date < yesterday)) return [];
    const link = { to: 'session', id: session.id, kind: session.kind } as const;
    return [
      { kind: 'missed', key: `missed ${session.id} ${session.date}`, session, actions, link },
    ];
  });
}

export function capOffers(context: DayContext): (OfferOf<'cap'> & LongRunCap)[] {
  const cap = longRunCap(context);
  if (!cap) return [];
  const edits = [setSessionChoice(context.records, cap.session, { capKm: cap.capKm })];
  const link = cap.unloggedId
    ? ({ to: 'session', id: cap.unloggedId, kind: 'run' } as const)
    : undefined;
  return [
    { kind: 'cap', key: `cap ${cap.session.id}`, ...cap, actions: [{ kind: 'cap', edits }], link },
  ];
}
