import type { CivilDate } from '@rlt/records';

import type { Offer } from '@/domain/offers/offers';
import type { OfferAction } from '@/domain/offers/types';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { dayOfferPhrases } from './dayOffers';
import { loadOfferPhrases } from './loads';
import { weekdayOrToday, type OfferPhrase, type OfferPhrases, type OfferText } from './offers';
import { fitOfferPhrases } from './planFit';
import { recoveryOfferPhrases } from './recoveryOffers';
import { runningOfferPhrases } from './runningOffers';

const PHRASES: OfferPhrases = {
  ...dayOfferPhrases,
  ...loadOfferPhrases,
  ...fitOfferPhrases,
  ...recoveryOfferPhrases,
  ...runningOfferPhrases,
};

/** A move that makes a double day says so, as its preview lists only what changes. */
export function offerText(offer: Offer, today: CivilDate, units: Units): OfferText {
  const text = (PHRASES[offer.kind] as OfferPhrase<Offer['kind']>)(offer, today, units);
  return offer.actions.some((action) => action.isDouble)
    ? { ...text, message: `${text.message} ${t('today.offer.doubleDay')}` }
    : text;
}

const USUAL_ACTIONS = [
  'move',
  'cut',
  'cap',
  'ease',
  'rest',
  'drop',
  'shorter',
  'easeDay',
  'lighten',
] as const;

/** An action's button, and the toast once it is taken. */
export function actionText(
  text: OfferText,
  { kind, to }: OfferAction,
  today: CivilDate,
): { label: string; done: string } {
  const usual = USUAL_ACTIONS.find((each) => each === kind) ?? 'take';
  const day = to ? weekdayOrToday(to, today) : '';
  return (
    text.actions?.[kind] ?? {
      label: t(`today.offer.action.${usual}`, { day }),
      done: t(`today.offer.done.${usual}`, { day }),
    }
  );
}
