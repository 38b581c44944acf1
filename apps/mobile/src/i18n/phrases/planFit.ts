import type { PlanAdvice, PlanCriteria } from '@/domain/running/choosePlan';
import type { Shortfall } from '@/domain/running/fit';
import type { DistanceUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { distanceText } from './measures';
import type { OfferPhrases } from './offers';
import { volumeText } from './plans';

export const planAdviceText = (
  { reason }: PlanAdvice,
  { preferences }: PlanCriteria,
  unit: DistanceUnit,
): string => t(`plans.choose.reason.${reason}`, { now: volumeText(preferences.weeklyKm, unit) });

export function shortfallText(shortfall: Shortfall, unit: DistanceUnit): string {
  const key = `plans.choose.shortfall.${shortfall.code}` as const;
  if (shortfall.code === 'fewerRuns') return t(key, shortfall);
  if (shortfall.code === 'lowStart') {
    return t(key, {
      km: volumeText(shortfall.km, unit),
      now: volumeText(shortfall.weeklyKm, unit),
    });
  }
  if (shortfall.code === 'shortFixedRuns') return t(key, { km: volumeText(shortfall.km, unit) });
  const { km, longKm } = shortfall.peak;
  return t(key, { km: volumeText(km, unit), long: distanceText(longKm, unit) });
}

export const fitOfferPhrases = {
  canBeFitted: () => ({
    title: t('plans.canBeFitted.title'),
    message: t('plans.canBeFitted.message'),
    link: t('plans.canBeFitted.link'),
  }),
} satisfies Partial<OfferPhrases>;
