import { TRACKED_LIFTS, type PrescribedSet } from '@rlt/records';

import { SAME_LOAD_KG } from '../exercises/loads';
import { toKg, type WeightUnit } from '../units/units';

const BAR: Record<WeightUnit, number> = { kg: 20, lb: 45 };

export const isBelowBar = (
  set: Pick<PrescribedSet, 'exercise' | 'kg'>,
  unit: WeightUnit,
): boolean =>
  TRACKED_LIFTS.some((lift) => lift === set.exercise) &&
  set.kg < toKg(BAR[unit], unit) - SAME_LOAD_KG;
