import type { DayContext } from '../day/types';
import { findLift, type LogTarget } from '../logging/logTarget';
import { keyRunBefore } from '../schedule/overview';
import { exerciseOf } from './catalogue';

/** The rule that a swap would break, by bringing heavy leg work into a lift that has none. */
export function legWorkProblem(
  context: DayContext,
  target: LogTarget,
  exercise: string,
): 'legsNearRace' | 'legsAfterKeyRun' | undefined {
  const { records } = context;
  const { session } = findLift(context, target);
  if (!session || !exerciseOf(records, exercise).lowerBody) return undefined;
  if (session.lowerBody) return undefined;
  const { taper } = session.planned.detail;
  if (taper === 'upperOnly' || taper === 'raceWeek') return 'legsNearRace';
  return keyRunBefore(context, session.date) && 'legsAfterKeyRun';
}
