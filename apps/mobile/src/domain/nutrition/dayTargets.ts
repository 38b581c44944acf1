import type { CivilDate, NutritionTarget } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet } from '../records/recordSet';
import { bodyProfileOn } from './bodyProfile';
import { nutritionFor, PROTEIN_G_PER_KG, trainingKcal, type Workload } from './targets';

/** A day's targets, with the weight and the training that they were worked out from. */
export type DayTargets = Required<NutritionTarget>;

const targetsByDate = memoizeOne(
  (targets: RecordSet['NutritionTarget']) => new Map(targets.map((each) => [each.date, each])),
);

/** A past day keeps the target that was stored for it. Any other follows that day's profile. */
export function dayTargetsOn(
  { records, today }: { records: RecordSet; today: CivilDate },
  date: CivilDate,
  work: Workload,
): DayTargets | null {
  const [user] = records.User;
  if (!user) return null;
  const body = bodyProfileOn(user, date);
  const fresh = nutritionFor(body, date, work);
  const target = (date < today && targetsByDate(records.NutritionTarget).get(date)) || fresh;
  // A target of format 1 names no weight, but its protein shows when that was another.
  const likelyKg =
    target.proteinG === fresh.proteinG ? body.weightKg : target.proteinG / PROTEIN_G_PER_KG;
  const weightKg = target.weightKg ?? likelyKg;
  return { ...target, weightKg, trainingKcal: target.trainingKcal ?? trainingKcal(weightKg, work) };
}
