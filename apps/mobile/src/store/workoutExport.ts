import type { DayRun } from '@/domain/day/types';
import { t } from '@/i18n';
import { namedWorkouts } from '@/i18n/phrases/workoutFiles';
import { recordError } from '@/services/crash';
import { shareFile } from '@/services/files';

import { useRecordStore } from './records';
import { showToast } from './toast';

/** Hands runs to the system as FIT workouts. */
export async function exportWorkouts(runs: readonly DayRun[]): Promise<void> {
  try {
    // The library is large, so it stays out of start-up.
    const { workoutFile } = await import('@/services/workoutFile');
    await shareFile(workoutFile(namedWorkouts(useRecordStore.getState().records, runs)));
  } catch (error) {
    recordError(error);
    showToast({ message: t('coaching.file.failed'), failure: true });
  }
}
