import type { CivilDate, LiftLog, RunLog } from '@rlt/records';

import type { DayLift, DayRun, DaySession } from '../day/types';
import type { Edit, Saved } from '../journal/journal';
import type { RestAdvice } from '../recovery/remarks';
import type { LongRunCap } from './longRunCap';

/** One thing that the athlete can say yes to. `shared` is the other sport's session on that day. */
export type Remedy = { edits: Edit[] } & (
  | { kind: 'move'; to: CivilDate; shared?: DaySession }
  | { kind: 'cut' | 'cap' | 'ease' | 'rest' | 'drop' }
);

export type Situation =
  | { kind: 'unfinishedLift'; log: Saved<LiftLog> }
  | { kind: 'rest'; advice: RestAdvice }
  | { kind: 'lostWorkout'; session: DayRun }
  | { kind: 'redLongRun'; session: DayRun }
  | { kind: 'soreLegs' }
  | { kind: 'conflict'; log: Saved<RunLog>; lift: DayLift }
  | { kind: 'backToBack'; log: Saved<RunLog>; session: DayRun }
  | { kind: 'missed'; session: DaySession }
  | ({ kind: 'cap' } & LongRunCap);

/** Nothing changes until a remedy's edits are saved. With no remedy, the offer only informs. */
export type Offer = Situation & {
  /** Names the offer in a day's list of those that were turned down. */
  key: string;
  remedies: Remedy[];
};
