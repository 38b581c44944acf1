import type { WorkoutEvidence } from '@/domain/offers/newPaces';
import type { DistanceUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { relativeDayText } from './dayState';
import { clockText, distanceText, paceFigure } from './measures';
import { weekdayOrToday, type OfferPhrases } from './offers';
import { zonePaceText } from './running';

function evidenceText({ log, check }: WorkoutEvidence, unit: DistanceUnit): string {
  const day = dateText(log.date, 'dayMonth');
  if (!check) return t('coaching.newPaces.cutShort', { day });
  if (check.side === 'onPace')
    return t('coaching.newPaces.effort', { day, effort: log.run.effort });
  const [pace, asked] = [paceFigure(check.pace, unit), paceFigure(check.asked, unit)];
  return t(`coaching.newPaces.${check.basis}`, { day, pace, asked });
}

const SHOWN_ZONES = [2, 4, 5] as const;

export const runningOfferPhrases = {
  newPaces: ({ direction, workouts, before, after }, _, units) => ({
    title: t(`coaching.newPaces.title.${direction}`),
    message: t(`coaching.newPaces.${direction}`, {
      evidence: workouts.map((each) => evidenceText(each, units.distance)).join(', '),
    }),
    lines: SHOWN_ZONES.map((zone) => ({
      label: t(`running.zone.z${zone}`),
      before: zonePaceText(zone, before, units),
      after: zonePaceText(zone, after, units),
    })),
    actions: {
      changePaces: { label: t('coaching.newPaces.take'), done: t('coaching.newPaces.done') },
    },
  }),
  wasItARace: ({ log, surprise }, today, units) => {
    const time = clockText(log.run.durationSec);
    const asked = t('coaching.wasItARace.message', {
      day: relativeDayText(log.date, today),
      distance: distanceText(log.run.km, units.distance),
      time,
    });
    const doubt =
      surprise &&
      t(`paces.secondLook.${surprise.direction}`, {
        time,
        expected: clockText(surprise.expectedSec),
      });
    return {
      title: t('coaching.wasItARace.title'),
      message: doubt ? `${asked} ${doubt}` : asked,
      actions: {
        countRace: { label: t('coaching.wasItARace.take'), done: t('coaching.wasItARace.done') },
      },
      link: t('coaching.wasItARace.check'),
      decline: t('coaching.wasItARace.decline'),
    };
  },
  refit: ({ direction, weeks, weeklyKm }, _, units) => {
    const km = (value = 0): string => distanceText(value, units.distance, 1);
    const [first, second] = weeks;
    return {
      title: t(`coaching.refit.title.${direction}`),
      message: t('coaching.refit.message', {
        first: km(first?.done),
        second: km(second?.done),
        firstAsked: km(first?.planned),
        secondAsked: km(second?.planned),
        week: km(weeklyKm),
      }),
      actions: { refit: { label: t('coaching.refit.take'), done: t('plans.change.applied') } },
    };
  },
  noRunsLogged: ({ weeklyKm }, _, units) => ({
    title: t('coaching.noRunsLogged.title'),
    message: t('coaching.noRunsLogged.message', {
      week: distanceText(weeklyKm, units.distance, 1),
    }),
    actions: { refit: { label: t('coaching.noRunsLogged.take'), done: t('plans.change.applied') } },
    decline: t('coaching.noRunsLogged.decline'),
  }),
  safeLongRun: ({ session, fullKm }, today, units) => {
    const full = distanceText(fullKm, units.distance);
    const day = weekdayOrToday(session.date, today);
    return {
      title: t('coaching.safeLongRun.title', {
        day: session.date === today ? day : t('coaching.safeLongRun.on', { day }),
      }),
      message: t('coaching.safeLongRun.message', {
        safe: distanceText(session.run.km, units.distance),
        full,
      }),
      lines: [],
      actions: {
        fullLength: {
          label: t('coaching.safeLongRun.take', { full }),
          done: t('coaching.safeLongRun.done'),
        },
      },
      decline: t('today.offer.gotIt'),
    };
  },
} satisfies Partial<OfferPhrases>;
