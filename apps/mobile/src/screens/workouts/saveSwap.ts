import type { LiftPreferences, LiftProgramId } from '@rlt/records';

import { runPlanById } from '@/data/runPlans';
import { withSwap } from '@/domain/lifting/editWorkouts';
import { currentChoices } from '@/domain/running/changePlan';
import { useClock } from '@/store/clock';
import { useRecordStore } from '@/store/records';

import { saveChange } from '../plans/change/saveChange';

type Change = (program: LiftProgramId, preferences: LiftPreferences) => LiftPreferences;

/** Builds the calendar again, since what a lift holds decides which days it may fall on. */
export async function saveLifting(change?: Change): Promise<boolean> {
  const { records } = useRecordStore.getState();
  const current = currentChoices(records, runPlanById, useClock.getState().today);
  if (!current) return false;
  const { liftProgram, preferences = {} } = current;
  const changed = { ...preferences, ...change?.(liftProgram, preferences) };
  return saveChange({ ...current, preferences: changed }, current);
}

/** Swaps an exercise from today on, or with null leaves it out. */
export const saveSwap = (exercise: string, to: string | null): Promise<boolean> =>
  saveLifting((program, preferences) => withSwap(program, preferences, exercise, to));
