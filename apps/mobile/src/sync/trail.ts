// Each version says whose edits it holds, and each phone remembers its own. So a phone can tell
// which of them a version lacks, even after the server has taken them, and can make them again.
import type { RecordType } from '@rlt/records';

import { timeOf, type Entry, type Step } from '@/data/storage/shard';
import { carriedOver } from '@/domain/journal/merge';
import { differences, rewound } from '@/domain/journal/parts';

/** Only a push that crossed with ours can bury a sent edit, so the last few are enough. */
const SENT_STEPS_KEPT = 40;

type Lineage = Pick<Entry, 'holds' | 'trail'>;

export const marksOf = (steps: readonly Step[]): Record<string, number> =>
  Object.fromEntries(steps.map(({ by, at }) => [by, at]));

/** An unsent change of format 1 has no trail. It counts as having written the whole record. */
export function trailOf(entry: Entry | undefined): Step[] {
  if (!entry?.unsent || entry.holds) return entry?.trail ?? [];
  const isEdit = entry.unsent.floor < timeOf(entry) && !!entry.data;
  return isEdit ? [{ by: entry.deviceId, at: timeOf(entry), undo: [[[]]] }] : [];
}

/** A mirror is no edit of the athlete's, so it adds no step. */
export function lineageOf(version: Entry, previous: Entry | undefined, derived: boolean): Lineage {
  const trail = [...trailOf(previous)];
  const undo = derived ? [] : differences(previous?.data ?? null, version.data);
  const by = version.deviceId;
  const last = Math.max(previous?.holds?.[by] ?? 0, marksOf(trail)[by] ?? 0);
  if (undo.length > 0) trail.push({ by, at: Math.max(timeOf(version), last + 1), undo });
  return { holds: { ...previous?.holds, ...marksOf(trail) }, trail };
}

export const sentTrail = (trail: readonly Step[]): Step[] =>
  trail.slice(-SENT_STEPS_KEPT).map((step) => ({ ...step, sent: true }));

/** A version from an older app does not say what it holds, and is taken to hold all that was sent. */
export const stepsLacking = (local: Entry, { holds }: Entry): Step[] =>
  trailOf(local).filter(({ by, at, sent }) => (holds ? at > (holds[by] ?? 0) : !sent));

/** Whether `local` was built on everything that is in `remote`. */
export function isBuiltOn(local: Entry, remote: Entry): boolean {
  if (!remote.holds) return timeOf(remote) <= (local.unsent?.floor ?? timeOf(local));
  return Object.entries(remote.holds).every(([by, at]) => at <= (local.holds?.[by] ?? 0));
}

/** The remote data with the steps made again, each winning a clash only if it is the later. */
export function replayed(
  type: RecordType,
  steps: readonly Step[],
  local: Entry,
  remote: Entry,
): object | null {
  const states = [local.data];
  for (const { undo } of [...steps].reverse()) states.unshift(rewound(states[0] ?? null, undo));
  return steps.reduce((data, { by, at }, index) => {
    const revision = { before: states[index] ?? null, after: states[index + 1] ?? null };
    const isLater = at === timeOf(remote) ? by > remote.deviceId : at > timeOf(remote);
    return carriedOver(type, revision, data, isLater);
  }, remote.data);
}
