import { HRV_METHODS, LIMITS, type HealthDaily, type HrvMethod } from '@rlt/records';
import { z } from 'zod';

import { numberRule, optionalRule, rule, wholeRule } from '@/components/forms/fieldRules';
import { readTypedSleep } from '@/domain/readings/csv/amounts';
import type { ReadingField } from '@/domain/readings/types';
import { t } from '@/i18n';
import { clockText } from '@/i18n/phrases/measures';

export type ReadingsTexts = Record<ReadingField, string> & { hrvMethod: HrvMethod | null };
export type TypedReadings = Partial<Record<ReadingField, number>> & { hrvMethod: HrvMethod | null };

export const readingsRules = (): z.ZodType<TypedReadings, ReadingsTexts> =>
  z.object({
    hrvMs: optionalRule(numberRule(LIMITS.hrvMs, t('recovery.unit.hrvMs'))),
    restingHr: optionalRule(wholeRule(LIMITS.restingHr, t('recovery.unit.restingHr'))),
    sleepMin: optionalRule(rule(readTypedSleep, LIMITS.sleepMin, t('recovery.form.sleepError'))),
    hrvMethod: z.enum(HRV_METHODS).nullable(),
  });

export const readingsTexts = (typed: HealthDaily | undefined, method?: HrvMethod): ReadingsTexts => ({
  hrvMs: String(typed?.hrvMs ?? ''),
  restingHr: String(typed?.restingHr ?? ''),
  // Hours and minutes are written as minutes and seconds are.
  sleepMin: typed?.sleepMin ? clockText(typed.sleepMin) : '',
  hrvMethod: (typed ? typed.hrvMethod : method) ?? null,
});
