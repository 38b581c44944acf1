import type { CivilDate } from '@rlt/records';

/** Lifting progress folded from every log before a day, so that daily use reads only recent logs. */
export interface LiftCheckpoint {
  before: CivilDate;
}
