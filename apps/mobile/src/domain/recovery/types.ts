import type { Band } from '@rlt/records';

/** `unavailable` is a device with no health store, such as a browser. */
export type HealthAccess = 'notAsked' | 'granted' | 'denied' | 'unavailable';

export interface ScoredRecovery {
  state: 'scored';
  score: number;
  band: Band;
  inputsUsed: number;
}

export interface BuildingRecovery {
  state: 'building';
  /** The n of "n/5 days". */
  days: number;
}

export type Recovery = ScoredRecovery | BuildingRecovery | { state: 'denied' };
