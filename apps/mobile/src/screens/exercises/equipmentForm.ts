import { LIMITS, type Equipment } from '@rlt/records';
import { z } from 'zod';

import { integerRule, weightRule } from '@/components/forms/fieldRules';
import { USUAL_EQUIPMENT } from '@/domain/exercises/plates';
import { toKg, type WeightUnit } from '@/domain/units/units';
import { t } from '@/i18n';
import { weightFigure } from '@/i18n/phrases/measures';

const SIZES: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5, 0.25],
};

export const PAIRS = { min: 0, max: 12 };
/** A first list has no more of one size than a home gym would. */
const FIRST_PAIRS = 2;

export interface EquipmentAnswers {
  bar: string;
  pairs: string[];
}

interface EquipmentForm {
  /** The unit's usual plates and any others that are already listed, heaviest first. */
  sizesKg: number[];
  answers: EquipmentAnswers;
  schema: z.ZodType<Equipment, EquipmentAnswers>;
}

export function equipmentForm(own: Equipment | undefined, unit: WeightUnit): EquipmentForm {
  const { barKg, platesKg } = own ?? USUAL_EQUIPMENT[unit];
  const usualKg = SIZES[unit].map((size) => toKg(size, unit));
  const sizesKg = [...new Set([...usualKg, ...platesKg])].sort((a, b) => b - a);
  const pairs = sizesKg.map((size) => {
    const count = platesKg.filter((plate) => plate === size).length;
    return String(own ? count : Math.min(count, FIRST_PAIRS));
  });
  const schema = z
    .object({
      bar: weightRule(LIMITS.barKg, unit, barKg),
      pairs: z.array(
        z
          .string()
          .transform((text) => text.trim() || '0')
          .pipe(integerRule(PAIRS)),
      ),
    })
    .transform((typed) => ({
      barKg: typed.bar,
      platesKg: sizesKg.flatMap((size, row) => Array<number>(typed.pairs[row] ?? 0).fill(size)),
    }))
    .refine(
      ({ platesKg: { length } }) =>
        length >= LIMITS.platePairs.min && length <= LIMITS.platePairs.max,
      { path: ['pairs'], message: t('gym.equipment.count', LIMITS.platePairs) },
    );
  return { sizesKg, schema, answers: { bar: weightFigure(barKg, unit), pairs } };
}
