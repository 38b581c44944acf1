import { LIGHTER_WEEK } from '@/domain/day/easing';
import type { SessionDiff } from '@/domain/offers/preview';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { capitalized } from './capitalized';
import { sessionName, type ChangeLine } from './day';
import { relativeDayText } from './dayState';
import { distanceText, minutesText } from './measures';
import type { OfferPhrases } from './offers';
import { normalRangeText, readingText } from './recovery';

/** A week's changes as one line for each sport. */
function weekLines(changes: SessionDiff[], units: Units): ChangeLine[] {
  const km = (side: keyof SessionDiff): string =>
    distanceText(
      changes
        .map((diff) => diff[side])
        .reduce((sum, each) => sum + (each.kind === 'run' ? each.run.km : 0), 0),
      units.distance,
    );
  const percent = (share: number): string =>
    t('recoveryOffers.lighterWeek.percent', { percent: Math.round(share * 100) });
  const lines = {
    run: { label: t('recoveryOffers.lighterWeek.runs'), before: km('before'), after: km('after') },
    lift: {
      label: t('recoveryOffers.lighterWeek.loads'),
      before: percent(1),
      after: percent(LIGHTER_WEEK.load),
    },
  };
  return (['run', 'lift'] as const)
    .filter((kind) => changes.some(({ after }) => after.kind === kind))
    .map((kind) => lines[kind]);
}

export const recoveryOfferPhrases = {
  drained: ({ session }) => ({
    title: t('recoveryOffers.drained.title', { name: sessionName(session) }),
    message: t('recoveryOffers.drained.message'),
  }),
  lighterWeek: ({ weekMean, range, again, changes }, _today, units) => {
    const figures = t('recoveryOffers.lighterWeek.message', {
      mean: readingText('hrvMs', weekMean),
      range: normalRangeText('hrvMs', range),
    });
    return {
      title: t('recoveryOffers.lighterWeek.title'),
      message: again ? `${figures} ${t('recoveryOffers.lighterWeek.again')}` : figures,
      lines: weekLines(changes, units),
    };
  },
  repeatedLoss: ({ session, count, sleepMin }, today) => {
    const losses = t('recoveryOffers.repeatedLoss.message', {
      day: relativeDayText(session.date, today),
      name: sessionName(session).toLowerCase(),
      count,
    });
    const cause = sleepMin
      ? t('recoveryOffers.repeatedLoss.sleep', { sleep: minutesText(Math.round(sleepMin)) })
      : t('recoveryOffers.repeatedLoss.other');
    return {
      title: t('recoveryOffers.repeatedLoss.title'),
      message: `${losses} ${cause}`,
      link: t('recoveryOffers.repeatedLoss.link'),
    };
  },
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
      from: capitalized(from),
      to: capitalized(to),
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
