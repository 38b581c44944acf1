import type { CivilDate, RaceDistance } from '@rlt/records';

import type { Edit } from '../records/recordSet';
import type { RaceDateProblem } from '../running/planDates';

export type BuildProblem =
  | { code: 'raceDate'; problem: RaceDateProblem }
  | { code: 'wrongDistance'; distance: RaceDistance }
  | { code: 'planTooLong'; weeks: number; weeksLeft: number }
  | { code: 'liftsPerWeek'; options: number[] }
  | { code: 'longRunOnDayOff'; weekday: number }
  | { code: 'tooFewRunDays' | 'tooFewLiftDays'; needed: number; left: number }
  | { code: 'keyRunsTooClose' }
  | { code: 'legDaysTooClose'; needed: number };

/** A conflict that the athlete's limits force on one weekday; `date` is the first such lift's. */
export interface BuildWarning {
  code: 'conflict';
  date: CivilDate;
  weeks: number;
}

export interface BuildSuccess {
  ok: true;
  edits: Edit[];
  warnings: BuildWarning[];
  /** What became of the sessions that the athlete had moved. */
  moves: { kept: number; dropped: number };
}

export type BuildOutcome = BuildSuccess | { ok: false; problem: BuildProblem };
