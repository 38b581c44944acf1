import type { CivilDate, LiftLog, RunLog } from '@rlt/records';

import type { DayLift, DayRun, DaySession } from '../day/types';
import type { Edit, Saved } from '../records/recordSet';
import type { RestAdvice } from '../recovery/insights';
import type { LongRunCap } from './longRunCap';

/** An action that an offer proposes. `shared` is the other sport's session on that day. */
export type OfferAction = { edits: Edit[] } & (
  | { kind: 'move'; to: CivilDate; shared?: DaySession }
  | { kind: 'cut' | 'cap' | 'ease' | 'rest' | 'drop' }
);

export type OfferCause =
  | { kind: 'unfinishedLift'; log: Saved<LiftLog> }
  | { kind: 'rest'; advice: RestAdvice }
  | { kind: 'keyRunEased'; session: DayRun }
  | { kind: 'redLongRun'; session: DayRun }
  | { kind: 'soreLegs' }
  | { kind: 'conflict'; log: Saved<RunLog>; lift: DayLift }
  | { kind: 'backToBack'; log: Saved<RunLog>; session: DayRun }
  | { kind: 'missed'; session: DaySession }
  | ({ kind: 'cap' } & LongRunCap);

/** Nothing changes until an action's edits are saved. With no action, the offer only informs. */
export type Offer = OfferCause & {
  /** Names the offer in a day's list of those that were turned down. */
  key: string;
  actions: OfferAction[];
};
