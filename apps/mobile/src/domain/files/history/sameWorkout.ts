import type { LiftLog, RunLog, SessionLog } from '@rlt/records';

import { SAME_LOAD_KG } from '../../exercises/loads';

/** A run typed from memory is near the one that a watch measured. */
const NEAR = { typed: 0.15, measured: 0.02 };
/** The share of the shorter lift's sets that two copies of it have in common. */
const SHARED_SETS = 0.8;
const ZONE_STEP_MS = 30 * 60_000;
const START_SLACK_MS = 2 * 60_000;

const isNear = (a: number, b: number, share: number): boolean =>
  Math.abs(a - b) <= Math.max(a, b) * share;

function timeOf({ workout, startedAt, importId, run }: RunLog): [number, number] | undefined {
  if (workout) return [Date.parse(workout.start), Date.parse(workout.end)];
  if (!importId || !startedAt) return undefined;
  return [Date.parse(startedAt), Date.parse(startedAt) + run.durationSec * 1000];
}

function runLikeness(a: RunLog, b: RunLog): number {
  const [ofA, ofB] = [timeOf(a), timeOf(b)];
  if (!ofA || !ofB) {
    const isAlike =
      a.run.km && b.run.km
        ? isNear(a.run.km, b.run.km, NEAR.typed)
        : isNear(a.run.durationSec, b.run.durationSec, NEAR.typed);
    return a.date === b.date && isAlike ? 1 / (1 + Math.abs(a.run.km - b.run.km)) : 0;
  }
  const shared = Math.min(ofA[1], ofB[1]) - Math.max(ofA[0], ofB[0]);
  if (shared > Math.min(ofA[1] - ofA[0], ofB[1] - ofB[0]) / 2) return 2;
  // A file's clock time was read in the phone's zone, and the run may have been in another.
  const apart = Math.abs(ofA[0] - ofB[0]);
  const isZonesApart = (apart + START_SLACK_MS) % ZONE_STEP_MS <= 2 * START_SLACK_MS;
  const isSameEffort =
    isNear(a.run.km, b.run.km, NEAR.measured / 4) &&
    isNear(a.run.durationSec, b.run.durationSec, NEAR.measured);
  return isZonesApart && isSameEffort && apart <= 28 * ZONE_STEP_MS ? 1 : 0;
}

function liftLikeness(a: LiftLog, b: LiftLog): number {
  if (a.date !== b.date) return 0;
  const left = [...b.sets];
  for (const { exercise, reps, kg } of a.sets) {
    const index = left.findIndex(
      (set) =>
        set.exercise === exercise && set.reps === reps && Math.abs(set.kg - kg) < SAME_LOAD_KG,
    );
    if (index >= 0) left.splice(index, 1);
  }
  const shared = b.sets.length - left.length;
  return shared >= Math.min(a.sets.length, b.sets.length) * SHARED_SETS ? shared : 0;
}

/** Above 0 when two logs record one workout, and the higher the surer. */
export function likeness(a: SessionLog, b: SessionLog): number {
  if (a.kind === 'run') return b.kind === 'run' ? runLikeness(a, b) : 0;
  return b.kind === 'lift' ? liftLikeness(a, b) : 0;
}

/** Two rows of one file are one run only when two apps recorded it at the same time. */
export const isRecordedTwice = (a: SessionLog, b: SessionLog): boolean =>
  a.kind === 'run' && likeness(a, b) === 2;

/** No exercise is in both, nor do they begin alike, as a lift does whose names were matched anew. */
export function isOtherLift(a: LiftLog, b?: SessionLog): boolean {
  if (a.startedAt || b?.kind !== 'lift') return false;
  const exercises = new Set(b.sets.map(({ exercise }) => exercise));
  const [ofA, ofB] = [a.sets[0], b.sets[0]];
  const beginAlike = ofA?.reps === ofB?.reps && ofA?.kg === ofB?.kg;
  return !beginAlike && !a.sets.some(({ exercise }) => exercises.has(exercise));
}
