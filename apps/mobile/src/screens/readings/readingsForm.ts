import { HRV_METHODS, LIMITS, type HealthDaily, type HrvMethod } from '@rlt/records';
import { z } from 'zod';

import {
  numberRule,
  optionalRule,
  integerRule,
  type FieldRule,
} from '@/components/forms/fieldRules';
import { readTypedSleep } from '@/domain/files/table/amounts';
import { isPlausibleReading, type ReadingField } from '@/domain/readings/types';
import { t } from '@/i18n';
import { clockText } from '@/i18n/phrases/measures';

export type ReadingsTexts = Record<ReadingField, string> & { hrvMethod: HrvMethod | null };
export type TypedReadings = Partial<Record<ReadingField, number>> & { hrvMethod: HrvMethod | null };

const sleepRule = (): FieldRule =>
  z
    .string()
    .transform((text) => readTypedSleep(text) ?? 0)
    .refine((minutes) => isPlausibleReading('sleepMin', minutes), t('recovery.form.sleepError'));

export const hrvRule = (): FieldRule => numberRule(LIMITS.hrvMs, t('recovery.unit.hrvMs'));

export const readingsRules = (): z.ZodType<TypedReadings, ReadingsTexts> =>
  z.object({
    hrvMs: optionalRule(hrvRule()),
    restingHr: optionalRule(integerRule(LIMITS.restingHr, t('recovery.unit.restingHr'))),
    sleepMin: optionalRule(sleepRule()),
    hrvMethod: z.enum(HRV_METHODS).nullable(),
  });

export const readingsTexts = (
  typed: HealthDaily | undefined,
  method?: HrvMethod,
): ReadingsTexts => ({
  hrvMs: String(typed?.hrvMs ?? ''),
  restingHr: String(typed?.restingHr ?? ''),
  // Hours and minutes are written as minutes and seconds are.
  sleepMin: typed?.sleepMin ? clockText(typed.sleepMin) : '',
  hrvMethod: (typed ? typed.hrvMethod : method) ?? null,
});
