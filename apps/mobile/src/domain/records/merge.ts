import {
  RECORD_SCHEMAS,
  type Absence,
  type LiftLog,
  type LoggedSet,
  type RecordType,
} from '@rlt/records';

import type { Edit, RecordSet } from './recordSet';
import { isFieldTree, isSame, keysOf, toFieldTree, fromFieldTree, type FieldTree } from './diff';

/** A record before and after a change. Null where there is none. */
export interface Revision {
  before: object | null;
  after: object | null;
}

/** Each of these is a single decision or a computed value, so its fields are never mixed. */
const UNMERGEABLE_TYPES: readonly RecordType[] = [
  'Entitlement',
  'TrainingMax',
  'PlannedSession',
  'RecoveryScore',
  'NutritionTarget',
];

export const isMergeable = (type: RecordType): boolean => !UNMERGEABLE_TYPES.includes(type);

function mergedValue(before: unknown, after: unknown, other: unknown, wins: boolean): unknown {
  if (isSame(before, after)) return other;
  if (isSame(before, other)) return after;
  if (!isFieldTree(after) || !isFieldTree(other)) return wins ? after : other;
  const base = isFieldTree(before) ? before : {};
  const parts = keysOf(other, after).map((key) => [
    key,
    mergedValue(base[key], after[key], other[key], wins),
  ]);
  return Object.fromEntries(parts.filter(([, value]) => value !== undefined));
}

const kindOf = (record: object | null): unknown => (record as FieldTree | null)?.kind;
const isLift = (record: object | null): record is LiftLog => kindOf(record) === 'lift';

/** A planned set that was logged on both sides is one set. A typed one beats one that was filled in. */
function dedupeSets(sets: LoggedSet[]): LoggedSet[] {
  return sets.filter((set) => {
    const rivals = sets.filter(({ index }) => index !== undefined && index === set.index);
    return set === (rivals.find(({ id }) => id) ?? rivals[0] ?? set);
  });
}

function normalizeLiftLog(log: LiftLog): LiftLog | null {
  const sets = dedupeSets(log.sets);
  if (sets.every(({ at }) => at)) sets.sort((a, b) => Date.parse(a.at!) - Date.parse(b.at!));
  const skipped = log.skipped?.filter((skip) => !sets.some(({ index }) => index === skip));
  const isEmpty = sets.length === 0 && !(log.inProgress && skipped?.length);
  return isEmpty ? null : { ...log, sets, ...(skipped && { skipped }) };
}

function isValidMerge(type: RecordType, record: object): boolean {
  if (!RECORD_SCHEMAS[type].safeParse(record).success) return false;
  return type !== 'Absence' || (record as Absence).from <= (record as Absence).to;
}

/**
 * Carries a change over to `other`, a version of the record that was made without it. `wins` decides
 * only where both changed the same thing, or where the two changes make no sense together.
 */
export function mergeChange(
  type: RecordType,
  { before, after }: Revision,
  other: object | null,
  wins: boolean,
): object | null {
  if (isSame(before, after)) return other;
  // Making a record conflicts with its deletion elsewhere, as an edit does. A new lift's sets stay.
  if (!before && !other) return wins || isLift(after) ? after : null;
  if (isSame(before, other)) return after;
  // A newer app's version cannot be judged here, so it is never replaced whole.
  const isForeign = !!other && !RECORD_SCHEMAS[type].safeParse(other).success;
  const winner = wins && !isForeign ? after : other;
  // Deleting a lift deletes the sets that were seen in it, and no others.
  const deleted = isLift(before) ? { ...before, sets: [], skipped: [] } : null;
  const [ours, theirs] = [after ?? deleted, other ?? deleted];
  if (!isMergeable(type) || !ours || !theirs || kindOf(ours) !== kindOf(theirs)) return winner;

  const parts = mergedValue(
    toFieldTree(before ?? {}),
    toFieldTree(ours),
    toFieldTree(theirs),
    wins,
  );
  const record = fromFieldTree(parts as FieldTree);
  if (isForeign) return record;
  if (!isValidMerge(type, record)) return winner;
  return isLift(record) ? normalizeLiftLog(record) : record;
}

/** Changes the sets that the athlete was looking at, wherever they stand in the log by now. */
export function withSeenSets<Log extends LiftLog>(
  log: Log,
  seen: LoggedSet[],
  change: (log: Log) => Log,
): Log {
  const before = { ...log, sets: seen };
  const changed = mergeChange('SessionLog', { before, after: change(before) }, log, true);
  return (changed as Log | null) ?? { ...log, sets: [] };
}

/** The edits that undo a save and keep later changes. `replaced` is what the save overwrote. */
export function undoEditsOn(
  records: RecordSet,
  edits: readonly Edit[],
  replaced: readonly Edit[],
): Edit[] {
  return replaced.map((edit) => {
    const { type, id } = edit;
    const shown = records[type].find((record) => record.id === id);
    const done = edits.findLast((each) => each.type === type && each.id === id);
    if (!shown || !done) return edit;
    const { id: _, ...now } = shown;
    const data = mergeChange(type, { before: done.data, after: edit.data }, now, true);
    return { type, id, data } as Edit;
  });
}
