import { editDayNote, noteOn } from '../day/choices';
import type { DayContext } from '../day/types';
import type { Edit } from '../records/recordSet';
import { plusDays } from '../time/civil';
import { OFFER_FINDERS } from './finders';
import { isPressing } from './pressing';
import type { soreOffers } from './today';

/** Nothing changes until an action's edits are saved. */
export type Offer = ReturnType<(typeof OFFER_FINDERS)[number] | typeof soreOffers>[number];

const QUIET_DAYS = 7;

export function isDeclined({ records, today }: DayContext, { key, quietDays }: Offer): boolean {
  const since = plusDays(today, -(quietDays ?? QUIET_DAYS));
  return records.DayNote.some((note) => note.date >= since && note.declined?.includes(key));
}

/** Up to `most` of today's offers. Those that can wait come last, so that they hide no other. */
export function offersFor(context: DayContext, most = Infinity): Offer[] {
  const pressing: Offer[] = [];
  const waiting: Offer[] = [];
  for (const find of OFFER_FINDERS) {
    if (pressing.length >= most) break;
    for (const offer of find(context).filter((each) => !isDeclined(context, each))) {
      (isPressing(context, offer) ? pressing : waiting).push(offer);
    }
  }
  return [...pressing, ...waiting].slice(0, most);
}

export function declineOffer({ records, today }: DayContext, offer: Offer): Edit[] {
  const declined = [...(noteOn(records, today)?.declined ?? []), offer.key];
  return offer.declineEdits ?? [editDayNote(records, today, { declined })];
}
