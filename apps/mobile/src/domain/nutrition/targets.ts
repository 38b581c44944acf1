import type { CivilDate, NutritionTarget, Sex, User } from '@rlt/records';

import { roundTo } from '../units/units';

export type BodyProfile = Pick<User, 'sex' | 'birthYear' | 'heightCm' | 'weightKg'>;

export interface Workload {
  runKm: number;
  liftSets: number;
}

export const MINUTES_PER_SET = 2.5;

const SEX_TERM: Record<Sex, number> = { male: 5, female: -161, unspecified: -78 };
const ACTIVITY_FACTOR = 1.3;
const LIFT_KCAL_PER_MINUTE = 5;
export const PROTEIN_G_PER_KG = 1.8;
const FAT_SHARE = 0.25;
export const KCAL_PER_G = { protein: 4, carbs: 4, fat: 9 };

/** Mifflin-St Jeor. Only the birth year is known, so the age is the one reached that year. */
export function restingKcal(body: BodyProfile, date: CivilDate): number {
  const age = Number(date.slice(0, 4)) - body.birthYear;
  return 10 * body.weightKg + 6.25 * body.heightCm - 5 * age + SEX_TERM[body.sex];
}

export const trainingKcal = (weightKg: number, work: Workload): number =>
  weightKg * work.runKm + work.liftSets * MINUTES_PER_SET * LIFT_KCAL_PER_MINUTE;

export function nutritionFor(body: BodyProfile, date: CivilDate, work: Workload): NutritionTarget {
  const kcal = restingKcal(body, date) * ACTIVITY_FACTOR + trainingKcal(body.weightKg, work);
  const proteinG = body.weightKg * PROTEIN_G_PER_KG;
  const fatKcal = kcal * FAT_SHARE;
  const carbsKcal = kcal - fatKcal - proteinG * KCAL_PER_G.protein;
  const whole = (amount: number): number => Math.max(0, roundTo(amount, 1));
  return {
    date,
    kcal: whole(kcal),
    proteinG: whole(proteinG),
    carbsG: whole(carbsKcal / KCAL_PER_G.carbs),
    fatG: whole(fatKcal / KCAL_PER_G.fat),
  };
}
