import type { CivilDate, NutritionTarget } from '@rlt/records';

import type { Journal } from '../journal/journal';
import { memoizeLast } from '../journal/memoize';
import { physiqueOn } from './physique';
import { nutritionFor, PROTEIN_G_PER_KG, trainingKcal, type Workload } from './targets';

/** A day's targets, with the weight and the training that they were worked out from. */
export type Fuel = Required<NutritionTarget>;

const targetsByDate = memoizeLast(
  (targets: Journal['NutritionTarget']) => new Map(targets.map((each) => [each.date, each])),
);

/** A past day keeps the target that was stored for it. Any other follows that day's profile. */
export function fuelOn(
  { journal, today }: { journal: Journal; today: CivilDate },
  date: CivilDate,
  work: Workload,
): Fuel | null {
  const [user] = journal.User;
  if (!user) return null;
  const body = physiqueOn(user, date);
  const fresh = nutritionFor(body, date, work);
  const target = (date < today && targetsByDate(journal.NutritionTarget).get(date)) || fresh;
  // A target of format 1 names no weight, but its protein shows when that was another.
  const likelyKg =
    target.proteinG === fresh.proteinG ? body.weightKg : target.proteinG / PROTEIN_G_PER_KG;
  const weightKg = target.weightKg ?? likelyKg;
  return { ...target, weightKg, trainingKcal: target.trainingKcal ?? trainingKcal(weightKg, work) };
}
