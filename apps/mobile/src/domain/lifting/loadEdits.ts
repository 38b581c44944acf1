import type { LiftProgramId, TrainingMax } from '@rlt/records';

import { SAME_LOAD_KG } from '../exercises/loads';
import { inCycleWeek } from './cycleProgress';
import type { Gym } from './gym';
import { hasCycle } from './programs';
import {
  impliedOneRepMax,
  releasedBy,
  startedAt,
  withLiftStates,
  type LiftProgress,
  type LiftState,
} from './progress';
import { loadKey } from './workouts';

function strengthAfterEdit(program: LiftProgramId, before: LiftState, kg: number): number {
  const implied = impliedOneRepMax(program, kg);
  if (hasCycle(program)) return implied;
  // A working load starts far below the 1RM, so only a cut in it says that strength has fallen.
  return kg < before.kg
    ? (before.oneRepMaxKg * kg) / before.kg
    : Math.max(before.oneRepMaxKg, implied);
}

function edited(program: LiftProgramId, max: TrainingMax, before?: LiftState): LiftState {
  const { kg, oneRepMaxKg = impliedOneRepMax(program, kg) } = max;
  if (!before) return { ...startedAt(max, kg, oneRepMaxKg), ...(max.order && { cause: 'edit' }) };
  const set = { ...before, kg, failures: 0 };
  if (max.oneRepMaxKg !== undefined) {
    return { ...set, cause: 'start', fromKg: oneRepMaxKg, oneRepMaxKg };
  }
  if (Math.abs(kg - before.kg) < SAME_LOAD_KG) {
    // A hold answers missed reps in a cycle; elsewhere failures still count towards the cut.
    return hasCycle(program) ? set : { ...set, failures: before.failures };
  }
  const strength = strengthAfterEdit(program, before, kg);
  return { ...set, cause: 'edit', fromKg: before.kg, oneRepMaxKg: strength };
}

/** Sets a lift's load and keeps its place in the program. */
export function afterMax(
  from: LiftProgress,
  program: LiftProgramId,
  max: TrainingMax,
  gym: Gym,
): LiftProgress {
  const progress = inCycleWeek(releasedBy(from, max.since ?? ''), max.cycle, program, gym);
  const { hold, holdUntil, since: touchedOn } = max;
  const state = edited(program, max, progress.lifts[loadKey(max)]);
  return withLiftStates(progress, [{ ...state, hold, holdUntil, touchedOn, grinding: false }]);
}
