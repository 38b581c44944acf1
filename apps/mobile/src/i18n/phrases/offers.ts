import type { CivilDate } from '@rlt/records';

import { topSetOf } from '@/domain/day/liftSets';
import type { DaySession } from '@/domain/day/types';
import type { Offer } from '@/domain/offers/offers';
import type { SessionDiff } from '@/domain/offers/preview';
import { mondayOf } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { changeLines, joinWithDots, sessionName, sessionTitle, type ChangeLine } from './day';
import { relativeDayText } from './dayState';
import { distanceText, weightText } from './measures';

/** An offer in words. Only `title` and `message` are needed. */
export interface OfferText {
  title: string;
  message: string;
  /** Each action's button and toast, by its kind, where the usual ones do not fit. */
  actions?: Record<string, { label: string; done: string }>;
  /** The button of the offer's link. */
  link?: string;
  decline?: string;
  /** Shown in place of the list of this week's sessions that would change. */
  lines?: ChangeLine[];
}

export type OfferPhrase<Kind extends Offer['kind']> = (
  offer: Extract<Offer, { kind: Kind }>,
  today: CivilDate,
  units: Units,
) => OfferText;

export type OfferPhrases = { [Kind in Offer['kind']]: OfferPhrase<Kind> };

/** A day of another week is given with its date, so that it is not taken for this week's. */
export function weekdayOrToday(date: CivilDate, today: CivilDate): string {
  if (date === today) return t('today.offer.today');
  return dateText(date, mondayOf(date) === mondayOf(today) ? 'weekday' : 'short');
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
  const [stopped] = after.cause === 'injured' && !after.cleared ? changeLines(after, units) : [];
  if (stopped && after.kind === 'lift') {
    return { ...stopped, label: joinWithDots(dateText(after.date), stopped.label) };
  }
  return { label, before: amount(was), after: amount(after) };
}
