import type { RaceDistance } from '@rlt/records';

import type { PlanPosition } from '../schedule/position';
import { roundTo } from '../units/units';
import type { DayTargets } from './dayTargets';
import { KCAL_PER_G } from './targets';

/** The low end of the usual advice (7–10 and 10–12 g per kg), since few manage to eat more. */
const LOADING: Partial<Record<RaceDistance, { days: number; gPerKg: number }>> = {
  HM: { days: 1, gPerKg: 7 },
  M: { days: 2, gPerKg: 10 },
};

/** What to eat in place of the day's targets just before a long race. Null on any other day. */
export function carbLoading(position: PlanPosition | null, targets: DayTargets): DayTargets | null {
  const loading = position?.race && LOADING[position.race.distance];
  if (!loading || !position.daysToRace || position.daysToRace > loading.days) return null;
  const carbsG = Math.max(targets.carbsG, roundTo(loading.gPerKg * targets.weightKg, 10));
  return { ...targets, carbsG, kcal: targets.kcal + (carbsG - targets.carbsG) * KCAL_PER_G.carbs };
}
