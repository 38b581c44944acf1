import type {
  Absence,
  Adjustment,
  Band,
  CivilDate,
  LiftLog,
  PlannedLift,
  PlannedRun,
  PrescribedSet,
  ProgramPlace,
  Relief,
  RunDetail,
  RunLog,
  SessionLog,
} from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import type { LiftCheckpoint } from '../lifting/checkpoint';
import type { LoadOrigin } from '../lifting/loadOrigins';
import type { DayTargets } from '../nutrition/dayTargets';
import type { HealthAccess, Recovery } from '../recovery/types';
import type { PlanPosition } from '../schedule/position';

/** All that a day depends on. */
export interface DayContext {
  records: RecordSet;
  today: CivilDate;
  healthAccess: HealthAccess;
  /** Lifting progress from the logs that are older than the record set holds. */
  liftCheckpoint?: LiftCheckpoint;
}

/** How an absence affects one day: under way, or over and being ramped back from. */
export interface AbsenceEffect {
  absence: Saved<Absence>;
  /** Null during the absence itself. `day` counts from 1. */
  ramp: { day: number; days: number } | null;
}

export interface DayBand {
  /** What the day is adjusted for. */
  band: Band | null;
  /** A red day on which a shorter workout is still sensible. */
  isMild?: boolean;
  /** Red by the athlete's word, not by a score. */
  byFeel?: boolean;
}

interface DayEntry extends Pick<DayBand, 'byFeel'> {
  id: string;
  date: CivilDate;
  /** A cleared session is `skipped`, also when its day is still to come. */
  status: 'planned' | 'started' | 'done' | 'skipped';
  /** What is applied now: `none` after an undo. */
  adjustment: Adjustment;
  /** What the day's recovery asks for, undone or not. */
  suggested: Adjustment;
  /** `raced` is worked out from the race's log, and is never stored. */
  reliefs: (Relief | 'raced')[];
  /** An injury or a lighter week changes it. Logs keep these as the nearest `Relief`. */
  cause?: 'injured' | 'slump';
  /** Why the session was taken out of the day on purpose. */
  cleared?: Exclude<Absence['reason'], 'slump'> | 'rest' | 'raced';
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
  /** Where each prescribed load came from. */
  origins: LoadOrigin[];
  place: ProgramPlace;
  /** The sets to do. */
  sets: PrescribedSet[];
  /** Whether those hold heavy leg work. `planned` does not know the day's swaps. */
  lowerBody: boolean;
  /** Whether progression should ignore this session. */
  neutral: boolean;
  /** Why the green day's top set is better left out. */
  skipAdvised?: 'deload' | 'taper' | 'illness' | 'sore' | 'injured' | 'slump';
  log?: Saved<LiftLog>;
}

export type DaySession = DayRun | DayLift;

export interface TrainingDay extends DayBand {
  date: CivilDate;
  position: PlanPosition | null;
  /** Null for a day that is still to come. */
  recovery: Recovery | null;
  /** An injury is here only if it stops all training. */
  absenceEffect: AbsenceEffect | null;
  /** In the order in which to do them. */
  sessions: DaySession[];
  /** Logs that belong to no planned session. */
  extraLogs: Saved<SessionLog>[];
  nutrition: DayTargets | null;
}
