import { SAME_LOAD_KG } from '@/domain/exercises/loads';
import type { LoadOffer } from '@/domain/lifting/loadOffers';
import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import { hasCycle, programOf } from '@/domain/lifting/programs';
import { isRaceNear, RACE_WEEK_PERCENT } from '@/domain/lifting/taper';
import { fromKg, roundTo, toKg, type Units, type WeightUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { liftNames, listText, shortName } from './lifting';
import { weightText } from './measures';
import type { OfferPhrases, OfferText } from './offers';

/** A training max or a 1RM is worked out, so its small decimals mean nothing. */
export const maxText = (kg: number, unit: WeightUnit): string =>
  weightText(toKg(roundTo(fromKg(kg, unit), 0.5), unit), unit);

export const loadText = (
  { program, kg }: Pick<LoadOrigin, 'program' | 'kg'>,
  unit: WeightUnit,
): string => (hasCycle(program) ? maxText : weightText)(kg, unit);

function startText({ program, exercise, kg, fromKg: from }: LoadOrigin, unit: WeightUnit): string {
  const { startShare, switchShare, startsFrom } = programOf(program);
  const other = startsFrom?.[exercise];
  if (other) {
    const percent = Math.round(other.share * 100);
    return t('programs.origin.startFrom', { percent, lift: shortName(other.lift) });
  }
  const share = kg > (from * (startShare + switchShare)) / 2 ? switchShare : startShare;
  return t('programs.origin.start', {
    percent: Math.round(share * 100),
    from: maxText(from, unit),
  });
}

function causeText(origin: LoadOrigin, unit: WeightUnit): string {
  const { program, cause, week, failures, taper } = origin;
  const load = loadText(origin, unit);
  if (taper === 'raceWeek') return t('programs.origin.light', { percent: RACE_WEEK_PERCENT, load });
  if (hasCycle(program)) {
    return t(origin.deload ? 'programs.origin.deload' : 'programs.origin.cycle', { week, load });
  }
  if (origin.provisional) return t('programs.origin.provisional');
  if (isRaceNear(taper) && origin.heaviestKg) return t('programs.origin.tapered');
  const limit = programOf(program).missesBeforeCut;
  if (failures > 0) return t('programs.origin.repeat', { failures, limit });
  if (cause === 'start') return startText(origin, unit);
  if (cause === 'cut' && origin.kg >= origin.fromKg - SAME_LOAD_KG) {
    return t('programs.origin.tooLightToCut', { limit });
  }
  return t(`programs.origin.${cause}`, { limit, from: weightText(origin.fromKg, unit) });
}

export function holdText({ hold, holdUntil }: Pick<LoadOrigin, 'hold' | 'holdUntil'>): string {
  if (holdUntil) return t('programs.origin.heldUntil', { date: dateText(holdUntil, 'short') });
  return t(hold === 'cycle' ? 'programs.origin.heldCycle' : 'programs.origin.held');
}

/** Where a load came from, in a sentence or two. */
export function originText(origin: LoadOrigin, unit: WeightUnit, usualKg?: number): string {
  const inCycle = hasCycle(origin.program);
  if (usualKg && !inCycle) return t('programs.origin.eased', { load: weightText(usualKg, unit) });
  return [
    causeText(origin, unit),
    origin.hold && holdText(origin),
    origin.provisional && inCycle && t('programs.origin.assumed'),
  ]
    .filter(Boolean)
    .join(' ');
}

function loadOfferText(offer: LoadOffer, _today: string, { weight }: Units): OfferText {
  const { kind, lifts, toKg: loads, until } = offer;
  const words = {
    lift: liftNames(lifts),
    load: listText(lifts.map((lift) => loadText(lift, weight))),
    to: listText(lifts.map((lift, at) => loadText({ ...lift, kg: loads[at] ?? 0 }, weight))),
    until: until && dateText(until, 'short'),
  };
  const answer = (name: 'hold' | 'cut'): { label: string; done: string } => ({
    label: t(`programs.offer.${name}.label`),
    done: t(`programs.offer.${name}.done`),
  });
  return {
    title: t(`programs.offer.${kind}`, words),
    message: t(`programs.offer.${kind}Body`, words),
    actions: { hold: answer('hold'), cut: answer('cut') },
    decline: t('programs.offer.carryOn'),
    lines: [],
  };
}

export const loadOfferPhrases = {
  layoff: loadOfferText,
  missedReps: loadOfferText,
  grind: loadOfferText,
  holdLegs: loadOfferText,
} satisfies Partial<OfferPhrases>;
