import type {
  Adjustment,
  CivilDate,
  LiftLog,
  NutritionTarget,
  PlannedLift,
  PlannedRun,
  PrescribedSet,
  RunDetail,
  RunLog,
  SessionLog,
} from '@rlt/records';

import type { Journal, Saved } from '../journal/journal';
import type { LiftCheckpoint } from '../lifting/checkpoint';
import type { HealthAccess, Recovery } from '../recovery/types';
import type { PlanPosition } from '../schedule/position';

/** All that a day depends on. */
export interface DayContext {
  journal: Journal;
  today: CivilDate;
  healthAccess: HealthAccess;
  /** Lifting progress from the logs that are older than the journal holds. */
  liftCheckpoint?: LiftCheckpoint;
}

interface DayEntry {
  id: string;
  date: CivilDate;
  status: 'planned' | 'started' | 'done' | 'skipped';
  /** What is applied now: `none` after an undo. */
  adjustment: Adjustment;
  /** What the day's recovery asks for, undone or not. */
  suggested: Adjustment;
}

export interface DayRun extends DayEntry {
  kind: 'run';
  planned: Saved<PlannedRun>;
  /** The run to do; `planned.detail` is the run before any adjustment. */
  run: RunDetail;
  log?: Saved<RunLog>;
}

export interface DayLift extends DayEntry {
  kind: 'lift';
  planned: Saved<PlannedLift>;
  /** The sets before any adjustment. */
  prescribed: PrescribedSet[];
  /** The sets to do. */
  sets: PrescribedSet[];
  /** Whether progression should ignore this session. */
  neutral: boolean;
  log?: Saved<LiftLog>;
}

export type DaySession = DayRun | DayLift;

export interface TrainingDay {
  date: CivilDate;
  position: PlanPosition | null;
  /** Null for a day that is still to come. */
  recovery: Recovery | null;
  /** In the order in which to do them. */
  sessions: DaySession[];
  /** Logs that belong to no planned session. */
  extraLogs: Saved<SessionLog>[];
  nutrition: NutritionTarget | null;
}
