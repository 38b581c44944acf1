import { LIMITS } from '@rlt/records';

import type { Interval } from './nights';

/** A run in the health store. */
export interface HealthWorkout {
  id: string;
  /** ISO 8601 instants. */
  start: string;
  end: string;
  /** 0 when the app that wrote it gave no distance. */
  km: number;
  durationSec: number;
  avgHr?: number;
}

/** A store gives 0 for a heart rate that it does not have. */
export const plausibleHeartRate = (bpm: number): number | undefined =>
  bpm >= LIMITS.avgHr.min && bpm <= LIMITS.avgHr.max ? Math.round(bpm) : undefined;

const intervalOf = (run: HealthWorkout): Interval => ({
  start: Date.parse(run.start),
  end: Date.parse(run.end),
});

/** Two runs are one when they share more than half of the shorter one's time. */
function isSameRun(a: Interval, b: Interval): boolean {
  const shared = Math.min(a.end, b.end) - Math.max(a.start, b.start);
  return shared > Math.min(a.end - a.start, b.end - b.start) / 2;
}

/** The order never depends on the store's, so that every read keeps the same copy of a run. */
const fullestFirst = (a: HealthWorkout, b: HealthWorkout): number =>
  Math.sign(b.km) - Math.sign(a.km) || b.durationSec - a.durationSec || (a.id < b.id ? -1 : 1);

/** Keeps one copy of a run that several apps recorded, with a heart rate if any has it. Oldest first. */
export function distinctRuns(runs: readonly HealthWorkout[]): HealthWorkout[] {
  const kept: { run: HealthWorkout; time: Interval }[] = [];
  for (const run of [...runs].sort(fullestFirst)) {
    const time = intervalOf(run);
    const twin = kept.find((other) => isSameRun(other.time, time));
    if (!twin) kept.push({ run, time });
    else if (run.avgHr && !twin.run.avgHr) twin.run = { ...twin.run, avgHr: run.avgHr };
  }
  return kept.sort((a, b) => a.time.start - b.time.start).map(({ run }) => run);
}
