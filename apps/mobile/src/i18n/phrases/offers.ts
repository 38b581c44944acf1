import type { CivilDate } from '@rlt/records';

import { topSetOf } from '@/domain/day/liftSets';
import type { DaySession } from '@/domain/day/types';
import type { SessionDiff } from '@/domain/offers/preview';
import type { Offer, OfferAction } from '@/domain/offers/types';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { changeLines, joinWithDots, sessionName, sessionTitle, type ChangeLine } from './day';
import { relativeDayText } from './dayState';
import { distanceText, weightText } from './measures';

const weekdayOrToday = (date: CivilDate, today: CivilDate): string =>
  date === today ? t('today.offer.today') : dateText(date, 'weekday');

const actionDay = (action: OfferAction | undefined, today: CivilDate): string =>
  action?.kind === 'move' ? weekdayOrToday(action.to, today) : '';

export const actionLabel = (action: OfferAction, today: CivilDate): string =>
  t(`today.offer.action.${action.kind}`, { day: actionDay(action, today) });

export const actionDoneText = (action: OfferAction, today: CivilDate): string =>
  t(`today.offer.done.${action.kind}`, { day: actionDay(action, today) });

interface OfferText {
  title: string;
  message: string;
}

function causeText(offer: Offer, today: CivilDate, units: Units): OfferText {
  const move = offer.actions.find((action) => action.kind === 'move');
  const day = actionDay(move, today);
  const line = move ? 'message' : 'noDay';
  switch (offer.kind) {
    case 'unfinishedLift':
      return {
        title: t('today.offer.unfinishedLift.title', {
          day: relativeDayText(offer.log.date, today),
        }),
        message: t(`today.offer.unfinishedLift.${offer.log.sets.length ? 'message' : 'noSets'}`),
      };
    case 'rest':
      return {
        title: t('today.offer.rest.title'),
        message: t(`today.offer.rest.${offer.advice.kind}`, { ...offer.advice }),
      };
    case 'keyRunEased':
      return {
        title: t(move ? 'today.offer.keyRunEased.title' : 'today.offer.keyRunEased.noDayTitle'),
        message: t(`today.offer.keyRunEased.${line}`, { day }),
      };
    case 'redLongRun':
      return {
        title: t('today.offer.redLongRun.title'),
        message: t(`today.offer.redLongRun.${line}`),
      };
    case 'soreLegs':
      return { title: t('today.offer.soreLegs.title'), message: t('today.offer.soreLegs.message') };
    case 'conflict':
      return {
        title: t('today.offer.conflict.title'),
        message: t(`today.offer.conflict.${line}`, {
          runDay: relativeDayText(offer.log.date, today),
        }),
      };
    case 'backToBack':
      return {
        title: t('today.offer.backToBack.title'),
        message: t('today.offer.backToBack.message', {
          runDay: relativeDayText(offer.log.date, today),
        }),
      };
    case 'missed':
      return {
        title: t('today.offer.missed.title', {
          day: relativeDayText(offer.session.date, today),
          name: sessionName(offer.session),
        }),
        message: t(`today.offer.missed.${line}`, { day }),
      };
    case 'cap': {
      const distance = distanceText(offer.longestKm, units.distance);
      const basis = t(offer.longestKm ? 'today.offer.cap.longest' : 'today.offer.cap.noRuns', {
        distance,
      });
      return {
        title: t('today.offer.cap.title', { day: weekdayOrToday(offer.session.date, today) }),
        message: `${t(`today.offer.cap.${offer.cause}`)} ${basis}`,
      };
    }
  }
}

/** A move that makes a double day says so, as its preview lists only what changes. */
export function offerText(offer: Offer, today: CivilDate, units: Units): OfferText {
  const { title, message } = causeText(offer, today, units);
  const shared = offer.actions.find((action) => action.kind === 'move')?.shared;
  const double = shared && t('today.offer.doubleDay', { name: sessionName(shared) });
  return { title, message: double ? `${message} ${double}` : message };
}

/** The preview of one session: where it goes, that it is left out, or how it gets lighter. */
export function diffLines(
  { before, after }: SessionDiff,
  today: CivilDate,
  units: Units,
): ChangeLine[] {
  const day = relativeDayText(after.date, today);
  if (before.date !== after.date) {
    return [
      {
        label: sessionTitle(after, units),
        before: relativeDayText(before.date, today),
        after: day,
      },
    ];
  }
  const [was, now] = [before, after].map((session) =>
    session.cleared ? t('today.offer.cleared') : sessionTitle(session, units),
  ) as [string, string];
  const loads = after.kind === 'lift' ? changeLines(after, units) : [];
  if (was !== now || loads.length === 0) return [{ label: day, before: was, after: now }];
  return loads
    .filter(({ label }) => label !== t('today.session.extraSet'))
    .map((line) =>
      after.date === today ? line : { ...line, label: joinWithDots(day, line.label) },
    );
}

/** The same in one short line, for a list that covers many days. */
export function diffSummary({ before, after }: SessionDiff, units: Units): ChangeLine {
  const amount = (session: DaySession): string => {
    if (session.cleared) return t('today.offer.cleared');
    if (session.kind === 'lift') return weightText(topSetOf(session.sets)?.kg ?? 0, units.weight);
    const distance = distanceText(session.run.km, units.distance);
    const isEased = session.run.type !== session.planned.detail.type;
    return isEased ? t('running.step.easy', { distance }) : distance;
  };
  // Missed sessions hold the program back, so a lightened load is set against the one it came from.
  const isLightened =
    after.kind === 'lift' && after.reliefs.length > 0 && !after.cleared && !before.cleared;
  const was = isLightened ? { ...after, sets: after.prescribed } : before;
  const label = joinWithDots(dateText(after.date), sessionName(was));
  return { label, before: amount(was), after: amount(after) };
}
