import type { CivilDate } from '@rlt/records';

import { editDayNote, setSessionChoice, noteOn } from '../day/choices';
import { trainingDayOn } from '../day/day';
import type { DayContext } from '../day/types';
import type { Edit } from '../records/recordSet';
import { isKeySession } from '../schedule/conflicts';
import { isRace } from '../schedule/sessionSpec';
import { logsOf } from '../schedule/timeline';
import { datesIn, mondayOf, plusDays } from '../time/civil';
import { betterDayActions } from './betterDay';
import { longRunCap, trainingGap } from './longRunCap';
import { sessionsIn } from './preview';
import { backToBackOffers, redDayOffers, restOffers } from './today';
import type { Offer } from './types';
import { conflictOffers, unplannedHardRunOn } from './unplanned';

/** No offer outlives this, so older refusals need not be read. */
const OFFER_DAYS = 7;

function unfinishedOffers({ records, today }: DayContext): Offer[] {
  const since = plusDays(today, -OFFER_DAYS);
  return logsOf(records)
    .filter((log) => log.kind === 'lift')
    .filter((log) => log.inProgress && log.date < today && log.date > since)
    .map((log) => ({ kind: 'unfinishedLift', key: `unfinished ${log.id}`, log, actions: [] }));
}

/** This week's missed key runs, latest first, and yesterday's lift if it has a good day to go to. */
function missedOffers(context: DayContext): Offer[] {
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
  ].flatMap((session): Offer[] => {
    const actions = betterDayActions(context, session);
    // With no good day to offer, mention only a key run, and only on the morning after.
    if (actions.length === 0 && (session.kind === 'lift' || session.date < yesterday)) return [];
    return [{ kind: 'missed', key: `missed ${session.id} ${session.date}`, session, actions }];
  });
}

function capOffers(context: DayContext): Offer[] {
  const cap = longRunCap(context);
  if (!cap) return [];
  const edits = [setSessionChoice(context.records, cap.session, { capKm: cap.capKm })];
  return [{ kind: 'cap', key: `cap ${cap.session.id}`, ...cap, actions: [{ kind: 'cap', edits }] }];
}

const OFFERS_BY_PRIORITY = [
  unfinishedOffers,
  restOffers,
  redDayOffers,
  backToBackOffers,
  conflictOffers,
  capOffers,
  missedOffers,
];

/** Today's offers, the most urgent first. It stops looking once it has `most`. */
export function offersFor(context: DayContext, most = Infinity): Offer[] {
  const since = plusDays(context.today, -OFFER_DAYS);
  const declined = new Set(
    context.records.DayNote.flatMap((note) => (note.date >= since && note.declined) || []),
  );
  const offers: Offer[] = [];
  for (const find of OFFERS_BY_PRIORITY) {
    if (offers.length < most) offers.push(...find(context).filter(({ key }) => !declined.has(key)));
  }
  return offers.slice(0, most);
}

export function declineOffer(context: DayContext, { key, kind }: Offer): Edit[] {
  if (kind === 'soreLegs') return reportSoreLegs(context, false);
  const { records, today } = context;
  const declined = [...(noteOn(records, today)?.declined ?? []), key];
  return [editDayNote(records, today, { declined })];
}

/** The check-in. Its offer stands for as long as the legs are reported sore. */
export const reportSoreLegs = ({ records, today }: DayContext, soreLegs: boolean): Edit[] => [
  editDayNote(records, today, { soreLegs }),
];
