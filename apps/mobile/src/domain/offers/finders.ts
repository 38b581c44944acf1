import { loadOffers } from '../lifting/loadOffers';
import { capOffers, missedOffers, unfinishedOffers } from './missed';
import { heldHrvOffers, newWearableOffers } from './readings';
import { backToBackOffers, redDayOffers, restOffers } from './today';
import type { OfferFinder } from './types';
import { conflictOffers } from './unplanned';

/** The most urgent first. Each kind of offer has its words in `i18n/phrases/offerTexts`. */
export const OFFER_FINDERS = [
  unfinishedOffers,
  heldHrvOffers,
  restOffers,
  redDayOffers,
  backToBackOffers,
  conflictOffers,
  capOffers,
  missedOffers,
  newWearableOffers,
  loadOffers,
] satisfies OfferFinder[];
