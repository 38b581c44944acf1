import type { Limit } from '@rlt/records';
import { z } from 'zod';

import { readDuration, readNumber } from '@/domain/units/parseInput';
import {
  fromKg,
  fromKm,
  toKg,
  toKm,
  type DistanceUnit,
  type WeightUnit,
} from '@/domain/units/units';
import { t } from '@/i18n';
import { distanceFigure, weightFigure } from '@/i18n/phrases/measures';

/** Reads a field's text as a stored value, or fails with a message that names the limit. */
export type FieldRule<Value = number> = z.ZodType<Value, string>;

function rule(read: (text: string) => number | null, limit: Limit, message: string): FieldRule {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value !== null && value >= limit.min && value <= limit.max) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

const rangeText = ({ min, max }: Limit, unit?: string): { min: string; max: string } => ({
  min: String(min),
  max: unit ? t('common.amount', { value: max, unit }) : String(max),
});

export const numberRule = (limit: Limit, unit?: string): FieldRule =>
  rule(readNumber, limit, t('common.field.number', rangeText(limit, unit)));

export function integerRule(limit: Limit, unit?: string): FieldRule {
  const readWhole = (text: string): number | null => {
    const value = readNumber(text);
    return Number.isInteger(value) ? value : null;
  };
  return rule(readWhole, limit, t('common.field.whole', rangeText(limit, unit)));
}

export const durationRule = (limit: Limit): FieldRule =>
  rule(readDuration, limit, t('common.field.duration'));

interface Conversion {
  unit: string;
  toStored: (shown: number) => number;
  toShown: (stored: number) => number;
  /** What the field was filled with. Left unedited it keeps its exact value, so units never drift. */
  filled?: { text: string; stored: number };
}

export function convertedRule(limit: Limit, conversion: Conversion): FieldRule {
  const { unit, toStored, toShown, filled } = conversion;
  const read = (text: string): number | null => {
    if (filled && text === filled.text) return filled.stored;
    const shown = readNumber(text);
    return shown === null ? null : toStored(shown);
  };
  // Rounded inwards, so that the numbers which the message names are accepted.
  const shownLimit = {
    min: Math.ceil(toShown(limit.min) * 10) / 10,
    max: Math.floor(toShown(limit.max) * 10) / 10,
  };
  return rule(read, limit, t('common.field.number', rangeText(shownLimit, unit)));
}

/** Returns kg. */
export const weightRule = (limit: Limit, unit: WeightUnit, storedKg?: number): FieldRule =>
  convertedRule(limit, {
    unit: t(`common.unit.${unit}`),
    toStored: (weight) => toKg(weight, unit),
    toShown: (kg) => fromKg(kg, unit),
    filled:
      storedKg === undefined ? undefined : { text: weightFigure(storedKg, unit), stored: storedKg },
  });

/** Returns km. A stored distance is expected in the field to two decimals. */
export const distanceRule = (limit: Limit, unit: DistanceUnit, storedKm?: number): FieldRule =>
  convertedRule(limit, {
    unit: t(`common.unit.${unit}`),
    toStored: (distance) => toKm(distance, unit),
    toShown: (km) => fromKm(km, unit),
    filled:
      storedKm === undefined
        ? undefined
        : { text: distanceFigure(storedKm, unit, 0.01), stored: storedKm },
  });

/** Lets a field be left blank. */
export const optionalRule = (required: FieldRule): FieldRule<number | undefined> =>
  z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : text))
    .pipe(required.optional());
