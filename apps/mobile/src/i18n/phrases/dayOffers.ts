import type { OfferOf } from '@/domain/offers/types';
import { t } from '@/i18n';

import { dateText } from './dates';
import { sessionName } from './day';
import { relativeDayText } from './dayState';
import { liftTitle } from './lifting';
import { distanceText } from './measures';
import type { OfferPhrases } from './offers';

const canMove = ({ actions }: OfferOf<string>): boolean =>
  actions.some(({ kind }) => kind === 'move');

const lineOf = (offer: OfferOf<string>): 'message' | 'noDay' =>
  canMove(offer) ? 'message' : 'noDay';

export const dayOfferPhrases = {
  unfinishedLift: ({ log }, today) => ({
    title: t('today.offer.unfinishedLift.title', {
      day: relativeDayText(log.date, today),
      name: liftTitle(log.prescribed ?? log.sets),
    }),
    message: t(`today.offer.unfinishedLift.${log.sets.length ? 'message' : 'noSets'}`),
    link: t('today.offer.unfinishedLift.open'),
  }),
  rest: ({ advice }) => ({
    title: t('today.offer.rest.title'),
    message: t(`today.offer.rest.${advice.kind}`, { ...advice }),
  }),
  keyRunEased: (offer) => {
    const canShorten = offer.actions.some(({ kind }) => kind === 'shorter');
    const line = !canShorten ? lineOf(offer) : canMove(offer) ? 'either' : 'shorter';
    return {
      title: t(`today.offer.keyRunEased.${line === 'noDay' ? 'noDayTitle' : 'title'}`, {
        name: sessionName(offer.session),
      }),
      message: t(`today.offer.keyRunEased.${line}`),
    };
  },
  redLongRun: (offer) => ({
    title: t('today.offer.redLongRun.title'),
    message: t(`today.offer.redLongRun.${lineOf(offer)}`),
  }),
  soreLegs: () => ({
    title: t('today.offer.soreLegs.title'),
    message: t('today.offer.soreLegs.message'),
  }),
  conflict: (offer, today) => ({
    title: t('today.offer.conflict.title', { name: sessionName(offer.session) }),
    message: t(`today.offer.conflict.${lineOf(offer)}`, {
      runDay: relativeDayText(offer.log.date, today),
    }),
    decline: t('today.offer.conflict.keep'),
  }),
  backToBack: ({ log, session }, today) => ({
    title: t('today.offer.backToBack.title', { name: sessionName(session) }),
    message: t('today.offer.backToBack.message', { runDay: relativeDayText(log.date, today) }),
    decline: t('today.offer.conflict.keep'),
  }),
  missed: (offer, today) => ({
    title: t('today.offer.missed.title', {
      day: relativeDayText(offer.session.date, today),
      name: sessionName(offer.session),
    }),
    message: t(`today.offer.missed.${lineOf(offer)}`),
    link: t('today.offer.didIt'),
  }),
  cap: ({ session, cause, longestKm }, today, units) => {
    const distance = distanceText(longestKm, units.distance);
    const basis = t(`today.offer.cap.${longestKm ? 'longest' : 'noRuns'}`, { distance });
    return {
      title: t('today.offer.cap.title', {
        day: session.date === today ? t('today.offer.today') : dateText(session.date, 'weekday'),
      }),
      message: `${t(`today.offer.cap.${cause}`)} ${basis}`,
      link: t('today.offer.cap.didIt'),
    };
  },
} satisfies Partial<OfferPhrases>;
