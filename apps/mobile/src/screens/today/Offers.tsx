import type { ReactElement } from 'react';

import type { DayContext, TrainingDay } from '@/domain/day/types';
import { offersFor } from '@/domain/offers/offers';
import type { Units } from '@/domain/units/units';

import { ProgressOffers } from '../maxes/ProgressOffers';
import { OfferNotice } from './OfferNotice';

/** More than this reads as a wall of notices. The rest come up as these are answered. */
const MAX_OFFERS = 2;

interface Props {
  context: DayContext;
  day: TrainingDay;
  units: Units;
}

export function Offers({ context, day, units }: Props): ReactElement {
  const offers = offersFor(context, MAX_OFFERS);
  const isTraining = day.position?.daysToRace !== null || day.sessions.length > 0;
  return (
    <>
      {offers.map((offer) => (
        <OfferNotice key={offer.key} context={context} offer={offer} units={units} />
      ))}
      {offers.length < MAX_OFFERS && isTraining && <ProgressOffers />}
    </>
  );
}
