import { isChangeable } from '../day/choices';
import { trainingDayOn } from '../day/day';
import type { DayContext } from '../day/types';
import { plusDays } from '../time/civil';
import type { Offer } from './offers';

const isLiftedToday = (context: DayContext, exercise: string): boolean =>
  trainingDayOn(context, context.today)
    .sessions.filter(isChangeable)
    .some((each) => each.kind === 'lift' && each.sets.some((set) => set.exercise === exercise));

/** Whether tomorrow would be too late to answer it. */
export function isPressing(context: DayContext, offer: Offer): boolean {
  const { today } = context;
  if ('lifts' in offer) return offer.lifts.some(({ exercise }) => isLiftedToday(context, exercise));
  if (offer.kind === 'heldHrv') return offer.date === today;
  // A race clears the days after it.
  if (offer.kind === 'wasItARace') return offer.log.date === today;
  if (offer.kind === 'unfinishedLift') return offer.log.date === plusDays(today, -1);
  const { warns, session, actions } = offer;
  return !!warns || (actions.length > 0 && !!session && session.date <= today);
}
