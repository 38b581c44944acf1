import type { Band } from '@rlt/records';

import type { ReadingField } from '../readings/types';

/** `unavailable` is a device with no health store, such as a browser. */
export type HealthAccess = 'notAsked' | 'granted' | 'denied' | 'unavailable';

/** In the reading's own unit. A reading at `middle` adds no points and takes none. */
export interface NormalRange {
  low: number;
  middle: number;
  high: number;
}

export interface ScoreInput {
  field: ReadingField;
  value: number;
  range: NormalRange;
  /** Above zero is better: 1 and -1 are the edges of the range. */
  z: number;
  /** Its share of the score, after any missing input's share was given out. */
  weight: number;
  /** Whole points. With the starting 50 and `capped`, they sum to the score. */
  points: number;
}

export interface ScoredRecovery {
  state: 'scored';
  score: number;
  band: Band;
  inputsUsed: number;
  inputs: ScoreInput[];
  /** The points that were cut, or given back, to stay within 0 to 100. */
  capped: number;
}

export type BuildingCause =
  | { kind: 'noHrv'; hasOtherReadings: boolean }
  | { kind: 'noHrvToday' | 'hrvUncounted' }
  | { kind: 'newWearable'; from: string; to: string; daysToFirstScore: number }
  | { kind: 'tooFewDays' | 'newMethod'; daysToFirstScore: number };

export interface BuildingRecovery {
  state: 'building';
  /** The n of "n/5 days". */
  days: number;
  cause: BuildingCause;
}

export type Recovery = ScoredRecovery | BuildingRecovery | { state: 'denied' };
