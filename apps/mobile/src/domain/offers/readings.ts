import type { CivilDate } from '@rlt/records';

import { trainingDayOn } from '../day/day';
import type { DayContext } from '../day/types';
import { countReading, joinWearable, setLeftOut } from '../readings/control';
import { readingDaysOf, readingsIn } from '../readings/merge';
import { BASELINE_DAYS } from '../recovery/baseline';
import { plusDays } from '../time/civil';
import type { OfferOf } from './types';

type HeldHrvOffer = OfferOf<'heldHrv'> & { date: CivilDate; hrvMs: number; highest: number };
type NewWearableOffer = OfferOf<'newWearable'> & { from: string; to: string };

/** Questions the newest HRV that looks like a glitch, while it could still bear on a score. */
export function heldHrvOffers({ records, today, healthAccess }: DayContext): HeldHrvOffer[] {
  const stored = records.HealthDaily;
  const span = { from: plusDays(today, -BASELINE_DAYS), to: today };
  const day = readingsIn(readingDaysOf(stored), span).findLast(
    ({ uncounted }) => uncounted.hrvMs?.highest,
  );
  const held = day?.uncounted.hrvMs;
  if (!day || !held?.highest || healthAccess === 'denied') return [];
  const { date } = day;
  return [
    {
      kind: 'heldHrv',
      key: `heldHrv ${date}`,
      date,
      hrvMs: held.value,
      highest: held.highest,
      actions: [{ kind: 'confirm', edits: countReading(stored, date, 'hrvMs') }],
      link: { to: 'page', path: `/readings?date=${date}` },
      declineEdits: setLeftOut(stored, date, 'hrvMs', true),
    },
  ];
}

export function newWearableOffers(context: DayContext): NewWearableOffer[] {
  const { recovery } = trainingDayOn(context, context.today);
  if (recovery?.state !== 'building' || recovery.cause.kind !== 'newWearable') return [];
  const { from, to } = recovery.cause;
  const edits = joinWearable(context.records.HealthDaily, to, from);
  const key = `newWearable ${to}`;
  return [{ kind: 'newWearable', key, from, to, actions: [{ kind: 'same', edits }] }];
}
