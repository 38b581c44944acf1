import type { LiftPreferences, LiftProgramId } from '@rlt/records';

import { FIVE_BY_FIVE } from './fiveByFive';
import { FIVE_THREE_ONE } from './fiveThreeOne';
import { ownProgram } from './own';
import type { LiftProgram } from './program';
import { SIMPLE_STRENGTH } from './simpleStrength';

export type { LiftProgram, Slot } from './program';

const PROGRAMS: Record<LiftProgramId, LiftProgram> = {
  '5/3/1': FIVE_THREE_ONE,
  '5x5': FIVE_BY_FIVE,
  RSS: SIMPLE_STRENGTH,
  own: ownProgram(),
};

export const DEFAULT_PROGRAM: LiftProgramId = '5/3/1';

/** The athlete writes this program's workouts, so its template needs their preferences. */
export const isOwnRoutine = (id: LiftProgramId): boolean => id === 'own';

export const programOf = (id: LiftProgramId, { routine }: LiftPreferences = {}): LiftProgram =>
  isOwnRoutine(id) && routine ? ownProgram(routine) : PROGRAMS[id];

export const hasCycle = (id: LiftProgramId): boolean => PROGRAMS[id].progression === 'cycle';
