import type { RaceDistance } from '@rlt/records';

import type { PlanPosition } from '../schedule/position';
import { roundTo } from '../units/units';

const LOADING: Partial<Record<RaceDistance, { days: number; gPerKg: [number, number] }>> = {
  HM: { days: 1, gPerKg: [7, 10] },
  M: { days: 2, gPerKg: [10, 12] },
};

/** Grams of carbohydrate to aim for just before a long race. It is advice, and moves no target. */
export function carbLoading(
  position: PlanPosition | null,
  weightKg: number,
): { fromG: number; toG: number } | null {
  const loading = position?.race && LOADING[position.race.distance];
  if (!loading || !position.daysToRace || position.daysToRace > loading.days) return null;
  const [low, high] = loading.gPerKg;
  return { fromG: roundTo(low * weightKg, 10), toG: roundTo(high * weightKg, 10) };
}
