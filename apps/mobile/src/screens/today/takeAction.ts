import { runPlanById } from '@/data/runPlans';
import type { DayContext } from '@/domain/day/types';
import type { OfferAction } from '@/domain/offers/types';
import { currentChoices } from '@/domain/running/changePlan';
import { saveWithUndo } from '@/store/records';

import { saveChange } from '../plans/change/saveChange';

/** Saves an offer's action, with Undo. A rebuild is worked out only now, as it takes a moment. */
export async function takeAction(
  { records, today }: DayContext,
  { edits, rebuild }: OfferAction,
  done: string,
): Promise<boolean> {
  if (!rebuild) return saveWithUndo(edits, done);
  const old = currentChoices(records, runPlanById, today);
  return (
    !!old &&
    saveChange({ ...old, preferences: { ...old.preferences, ...rebuild }, refits: true }, old)
  );
}
