import type { Interval } from '@/domain/readings/nights';
import type { HealthSamples } from '@/domain/readings/samples';
import type { HealthWorkout } from '@/domain/readings/workouts';

export type HealthPlatform = 'ios' | 'android';

/** A phone's health store, read only. It translates shapes and units, and decides nothing. */
export interface HealthReader {
  platform: HealthPlatform;
  /** How many days before today the store lets a newly allowed app read. */
  reachDays: number;
  isAvailable(): Promise<boolean>;
  /** Shows the system's prompt, if the system still will. */
  prompt(): Promise<void>;
  /** Whether anything may be read, once the prompt has been shown. */
  isAllowed(): Promise<boolean>;
  isAllowedInBackground(): Promise<boolean>;
  openSettings(): Promise<void>;
  readSamples(window: Interval): Promise<HealthSamples>;
  readRuns(window: Interval): Promise<HealthWorkout[]>;
}
