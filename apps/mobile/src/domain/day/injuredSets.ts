import type { PrescribedSet } from '@rlt/records';

import type { SessionConditions } from './conditions';
import type { AbsenceEffect } from './types';

/** The injury that bears on an exercise, under way or being ramped back from. */
export function injuryTo(exercise: string, { effectOn }: SessionConditions): AbsenceEffect | null {
  const effect = effectOn(exercise);
  return effect?.absence.reason === 'injured' ? effect : null;
}

/** The sets that no injury stops. Accessories alone are no session, so then there are none. */
export function uninjuredSets(
  sets: PrescribedSet[],
  conditions: SessionConditions,
): PrescribedSet[] {
  const kept = sets.filter(({ exercise }) => injuryTo(exercise, conditions)?.ramp !== null);
  if (kept.length === sets.length) return sets;
  return kept.some(({ role }) => role === 'work') ? kept : [];
}
