import { loadOffers } from '../lifting/loadOffers';
import { fitOffers } from './fit';
import { capOffers, missedOffers, unfinishedOffers } from './missed';
import { repeatedLossOffers } from './losses';
import { drainedOffers, redDayOffers } from './redDay';
import { lighterWeekOffers } from './slump';
import { heldHrvOffers, newWearableOffers } from './readings';
import { backToBackOffers, restOffers } from './today';
import { safeLongRunOffers } from './longRunCap';
import { newPacesOffers } from './newPaces';
import { refitOffers } from './refit';
import type { OfferFinder } from './types';
import { conflictOffers } from './unplanned';
import { wasItARaceOffers } from './wasItARace';

/** The most urgent first. Each kind of offer has its words in `i18n/phrases/offerTexts`. */
export const OFFER_FINDERS = [
  heldHrvOffers,
  restOffers,
  drainedOffers,
  redDayOffers,
  backToBackOffers,
  conflictOffers,
  unfinishedOffers,
  lighterWeekOffers,
  wasItARaceOffers,
  refitOffers,
  safeLongRunOffers,
  capOffers,
  missedOffers,
  newPacesOffers,
  newWearableOffers,
  loadOffers,
  repeatedLossOffers,
  fitOffers,
] satisfies OfferFinder[];
