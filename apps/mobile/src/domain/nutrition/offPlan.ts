import type { TrainingDay } from '../day/types';
import { roundTo } from '../units/units';
import { trainingKcal } from './targets';

/** Less than this is within the error of the formulas. */
const MIN_REPORTED_KCAL = 100;

/**
 * What the day's runs and extra sessions burned beyond the plan; negative for a run cut short.
 * It is advice, as the targets follow the plan. Null when the gap is too small to eat for.
 */
export function offPlanKcal({ sessions, extraLogs }: TrainingDay, weightKg: number): number | null {
  const work = { runKm: 0, liftSets: 0 };
  for (const log of extraLogs) {
    if (log.kind === 'run') work.runKm += log.run.km;
    else work.liftSets += log.sets.length;
  }
  for (const session of sessions) {
    if (session.kind === 'run' && session.log) work.runKm += session.log.run.km - session.run.km;
  }
  const kcal = trainingKcal(weightKg, work);
  return Math.abs(kcal) < MIN_REPORTED_KCAL ? null : roundTo(kcal, 10);
}
