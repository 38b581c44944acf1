import type { ReactElement } from 'react';

import type { DayContext } from '@/domain/day/types';
import { offersFor } from '@/domain/offers/offers';
import type { Units } from '@/domain/units/units';

import { OfferNotice } from './OfferNotice';

/** More than this reads as a wall of notices. The rest come up as these are answered. */
const MAX_OFFERS = 2;

interface Props {
  context: DayContext;
  units: Units;
}

export function Offers({ context, units }: Props): ReactElement {
  const offers = offersFor(context, MAX_OFFERS);
  return (
    <>
      {offers.map((offer) => (
        <OfferNotice key={offer.key} context={context} offer={offer} units={units} />
      ))}
    </>
  );
}
