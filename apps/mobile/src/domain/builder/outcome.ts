import type { CivilDate, RaceDistance, TuneUp } from '@rlt/records';

import type { LiftingProblem } from '../lifting/problems';
import type { Edit } from '../records/recordSet';
import type { Shortfall } from '../running/fit';
import type { RaceDateProblem } from '../running/planDates';

/** Wishes for the week, or tune-ups, that cannot all hold. */
export type WeekProblem =
  | {
      code: 'longRunOnDayOff' | 'fixedRunOnDayOff' | 'fixedRunOnLongRunDay' | 'twoFixedRuns';
      weekday: number;
    }
  | {
      code: 'twoLongRuns' | 'fixedRunByLongRun' | 'fixedRunsInARow';
      weekday: number;
      other: number;
    }
  | { code: 'tooManyFixedRuns' | 'tooManyLegDays' | 'gymDaysTooClose'; needed: number }
  | { code: 'tooFewGymDays' | 'tooFewSingleDays'; needed: number; left: number }
  | { code: 'weekTooFull' }
  | { code: 'tuneUpTooLong'; tuneUp: TuneUp }
  /** `date` is the nearest that would do. */
  | { code: 'tuneUpTooSoon' | 'tuneUpNearGoal' | 'tuneUpTooFar'; tuneUp: TuneUp; date: CivilDate };

export type BuildProblem =
  | LiftingProblem
  | { code: 'raceDate'; problem: RaceDateProblem }
  | { code: 'wrongDistance'; distance: RaceDistance }
  | { code: 'planTooLong'; weeks: number; weeksLeft: number }
  | { code: 'liftsPerWeek'; options: number[] }
  | WeekProblem
  | { code: 'tooFewRunDays' | 'tooFewLiftDays'; needed: number; left: number }
  | { code: 'tooFewRuns'; weeklyKm: number; needed: number }
  | { code: 'keyRunsTooClose' }
  | { code: 'legDaysTooClose'; needed: number };

/** A conflict that the athlete's limits force on one weekday; `date` is the first such lift's. */
export interface ConflictWarning {
  code: 'conflict';
  date: CivilDate;
  weeks: number;
}

/** `longTuneUp`: a race that is far longer than any run of the month before it. */
export type BuildWarning = ConflictWarning | { code: 'longTuneUp'; date: CivilDate };

export interface BuildSuccess {
  ok: true;
  edits: Edit[];
  warnings: BuildWarning[];
  shortfalls: Shortfall[];
  /** What became of the sessions that the athlete had moved. */
  moves: { kept: number; dropped: number };
}

export type BuildOutcome = BuildSuccess | { ok: false; problem: BuildProblem };
