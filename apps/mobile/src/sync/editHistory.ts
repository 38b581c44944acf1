// Each version says whose edits it holds, and each phone remembers its own. So a phone can tell
// which of them a version lacks, even after the server has taken them, and can make them again.
import type { RecordType } from '@rlt/records';

import { timeOf, type Entry, type LocalEdit } from '@/data/storage/shard';
import { mergeChange } from '@/domain/records/merge';
import { diffRecords, revertDiff } from '@/domain/records/diff';

/** Only a push that crossed with ours can overwrite a sent edit, so the last few are enough. */
const SENT_EDITS_KEPT = 40;

type EditHistory = Pick<Entry, 'lastEditByDevice' | 'localEdits'>;

export const lastEditTimesOf = (edits: readonly LocalEdit[]): Record<string, number> =>
  Object.fromEntries(edits.map(({ by, at }) => [by, at]));

/** An unsent change of format 1 has no edit history. It counts as having written the whole record. */
export function localEditsOf(entry: Entry | undefined): LocalEdit[] {
  if (!entry?.unsent || entry.lastEditByDevice) return entry?.localEdits ?? [];
  const isEdit = entry.unsent.floor < timeOf(entry) && !!entry.data;
  return isEdit ? [{ by: entry.deviceId, at: timeOf(entry), undo: [[[]]] }] : [];
}

/** A derived record is not the athlete's doing, so it adds no edit. */
export function editHistoryOf(
  version: Entry,
  previous: Entry | undefined,
  derived: boolean,
): EditHistory {
  const localEdits = [...localEditsOf(previous)];
  const undo = derived ? [] : diffRecords(previous?.data ?? null, version.data);
  const by = version.deviceId;
  const last = Math.max(
    previous?.lastEditByDevice?.[by] ?? 0,
    lastEditTimesOf(localEdits)[by] ?? 0,
  );
  if (undo.length > 0) localEdits.push({ by, at: Math.max(timeOf(version), last + 1), undo });
  return {
    lastEditByDevice: { ...previous?.lastEditByDevice, ...lastEditTimesOf(localEdits) },
    localEdits,
  };
}

/** No edit counts as later than the `version` that holds it, or it would beat edits made on top of it. */
export const markAsSent = (localEdits: readonly LocalEdit[], version: Entry): LocalEdit[] =>
  localEdits.slice(-SENT_EDITS_KEPT).map((edit) => ({
    ...edit,
    sent: true,
    ...(!edit.sent && edit.at > timeOf(version) && { sentAt: timeOf(version) }),
  }));

/** Edits of which a merge left nothing are not made again: they would bring back another phone's values. */
export const withOverruled = (
  localEdits: readonly LocalEdit[],
  overruled: readonly LocalEdit[],
): LocalEdit[] =>
  localEdits.map((edit) => (overruled.includes(edit) ? { ...edit, undo: [] } : edit));

/** A version from an older app does not say what it holds, and is taken to hold all that was sent. */
export const editsMissingFrom = (local: Entry, { lastEditByDevice }: Entry): LocalEdit[] =>
  localEditsOf(local).filter(({ by, at, sent }) =>
    lastEditByDevice ? at > (lastEditByDevice[by] ?? 0) : !sent,
  );

const unseenEditTimes = (local: Entry, remote: Entry): number[] =>
  Object.entries(remote.lastEditByDevice ?? {})
    .filter(([by, at]) => at > (local.lastEditByDevice?.[by] ?? 0))
    .map(([, at]) => at);

/** Whether `local` was built on everything that is in `remote`. */
export function isBuiltOn(local: Entry, remote: Entry): boolean {
  if (!remote.lastEditByDevice) return timeOf(remote) <= (local.unsent?.floor ?? timeOf(local));
  return unseenEditTimes(local, remote).length === 0;
}

/** When the last edit that only `remote` holds was made. Merges and derived records move its stamp on. */
function lastUnseenEditTime(local: Entry, remote: Entry): number {
  if (!remote.lastEditByDevice) return timeOf(remote);
  return Math.min(timeOf(remote), Math.max(0, ...unseenEditTimes(local, remote)));
}

/** The remote data with the edits made again, each winning a conflict only if it is the later. */
export function replayEdits(
  type: RecordType,
  edits: readonly LocalEdit[],
  local: Entry,
  remote: Entry,
): object | null {
  const states = [local.data];
  for (const { undo } of [...edits].reverse()) states.unshift(revertDiff(states[0] ?? null, undo));
  const theirs = lastUnseenEditTime(local, remote);
  return edits.reduce((data, { by, at, sentAt }, index) => {
    const revision = { before: states[index] ?? null, after: states[index + 1] ?? null };
    const ours = sentAt ?? at;
    const isLater = ours === theirs ? by > remote.deviceId : ours > theirs;
    return mergeChange(type, revision, data, isLater);
  }, remote.data);
}
