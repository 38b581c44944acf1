import type { CivilDate, WeekPreferences } from '@rlt/records';

import type { DayContext, DaySession } from '../day/types';
import type { Edit } from '../records/recordSet';

/** One way to take an offer. Its edits are previewed, saved with one tap, and undone together. */
export interface OfferAction {
  /** Unique within its offer. It picks the button's words. */
  kind: string;
  edits: Edit[];
  /** In place of edits: the plan is rebuilt from today, with these choices changed. */
  rebuild?: Partial<WeekPreferences>;
  /** The day that the session goes to. */
  to?: CivilDate;
  /** That day has a session of the other sport. */
  isDouble?: boolean;
}

/** A page that answers the offer: a session's logger, a log, or any other by its path. */
export type OfferLink =
  { to: 'session' | 'log'; id: string; kind: 'run' | 'lift' } | { to: 'page'; path: string };

/** What every offer has. A finder adds the figures that its words need. */
export interface OfferOf<Kind extends string> {
  kind: Kind;
  /** Names the offer in the list of those that were turned down. */
  key: string;
  /** The session that it is about, which its words name. None if it is about a day or the plan. */
  session?: DaySession;
  /** The best first. With none, the offer only informs. */
  actions: OfferAction[];
  link?: OfferLink;
  /** Turning it down carries a risk. */
  warns?: boolean;
  /** How many days it stays away once turned down; 7 if not given. */
  quietDays?: number;
  /** What turning it down saves, in place of a note of its key. */
  declineEdits?: Edit[];
}

export type OfferFinder = (context: DayContext) => OfferOf<string>[];
