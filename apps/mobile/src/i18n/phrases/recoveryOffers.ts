import { t } from '@/i18n';

import { relativeDayText } from './dayState';
import type { OfferPhrases } from './offers';
import { readingText } from './recovery';

const wearableName = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);

export const recoveryOfferPhrases = {
  heldHrv: ({ date, hrvMs, highest }, today) => ({
    title: t('recoveryOffers.heldHrv.title', { hrv: readingText('hrvMs', hrvMs) }),
    message: t('recoveryOffers.heldHrv.message', {
      day: relativeDayText(date, today),
      highest: readingText('hrvMs', highest),
    }),
    actions: {
      confirm: {
        label: t('recoveryOffers.heldHrv.confirm'),
        done: t('recoveryOffers.heldHrv.confirmed'),
      },
    },
    link: t('recoveryOffers.heldHrv.correct'),
    decline: t('recoveryOffers.heldHrv.leaveOut'),
    lines: [],
  }),
  newWearable: ({ from, to }) => ({
    title: t('recoveryOffers.newWearable.title'),
    message: t('recoveryOffers.newWearable.message', {
      from: wearableName(from),
      to: wearableName(to),
    }),
    actions: {
      same: {
        label: t('recoveryOffers.newWearable.same'),
        done: t('recoveryOffers.newWearable.joined'),
      },
    },
    decline: t('recoveryOffers.newWearable.isNew'),
  }),
} satisfies Partial<OfferPhrases>;
